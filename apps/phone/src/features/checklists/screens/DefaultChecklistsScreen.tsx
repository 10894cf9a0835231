import { alteredDefaults } from '@caravan/rules';
import { checklistNames, type ChecklistName } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/confirm';
import { Screen } from '@/components/Screen';
import { useTranslation } from '@/hooks/useTranslation';
import { restoreDefaults } from '../checklistEdits';
import { useSeededChecklist } from '../hooks/useSeededChecklist';

export function DefaultChecklistsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('checklists.defaults.title')}
      footer={
        <Button
          kind="outline"
          label={t('checklists.defaults.open')}
          onPress={() => navigation.navigate('Checklists')}
        />
      }
    >
      <AppText tone="muted">{t('checklists.defaults.explanation')}</AppText>
      {checklistNames.map((list) => (
        <DefaultsCard key={list} list={list} />
      ))}
    </Screen>
  );
}

function DefaultsCard({ list }: { list: ChecklistName }) {
  const { t } = useTranslation();
  const checklist = useSeededChecklist(list);
  const name = t(`checklists.lists.${list}`);
  const total = checklist.defaults.length;
  const altered = alteredDefaults(checklist.defaults, checklist.items).length;

  async function restore() {
    const agreed = await confirm({
      title: t('checklists.defaults.restoreTitle', { name }),
      message: t('checklists.defaults.restoreMessage'),
      action: t('checklists.defaults.restoreAction'),
    });
    if (agreed) restoreDefaults(checklist);
  }

  return (
    <Card>
      <AppText variant="heading" role="heading">
        {name}
      </AppText>
      <AppText aria-live="polite">
        {altered === 0
          ? t('checklists.defaults.unchanged', { total })
          : t('checklists.defaults.altered', { count: altered, total })}
      </AppText>
      {altered > 0 && (
        <Button
          label={t('checklists.defaults.restore')}
          aria-label={`${t('checklists.defaults.restore')}: ${name}`}
          onPress={() => void restore()}
        />
      )}
    </Card>
  );
}
