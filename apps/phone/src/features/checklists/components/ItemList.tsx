import { checklistItemText, sectionsOf, toolOf } from '@caravan/rules';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { GrowingList, type GrowingListRef } from '@/components/GrowingList';
import { useActiveCaravan } from '@/hooks/useActiveCaravan';
import type { Checklist } from '@/hooks/useChecklist';
import { useFormat } from '@/hooks/useFormat';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useTranslation } from '@/hooks/useTranslation';
import { hapticTick } from '@/services/device/haptics.service';
import { space } from '@/theme';
import { saveItem, setTicked } from '../checklistEdits';
import { ItemRow, type ItemAction } from './ItemRow';

interface Props {
  ref: Ref<GrowingListRef>;
  header: ReactNode;
  checklist: Checklist;
  isEditing: boolean;
  onEdit: (itemId: string) => void;
}

/** The run's items under their sections. Editing shows the whole list. */
export function ItemList({ ref, header, checklist, isEditing, onEdit }: Props) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const navigation = useNavigation();
  const { caravan } = useActiveCaravan();
  const { items, asked, defaults, ticked } = checklist;
  const shown = isEditing ? items : asked;

  const onAction = useLatestCallback((action: ItemAction, index: number) => {
    const item = shown[index];
    if (!item) return;
    if (action === 'edit') return onEdit(item.id);
    if (action === 'level') return navigation.navigate('Level');
    if (action === 'dish') return navigation.navigate('Satellite');
    if (action === 'weigh') {
      if (caravan) return navigation.navigate('MeasureLoad', { caravanId: caravan.id });
      return navigation.navigate('CaravanEditor', {});
    }
    hapticTick();
    if (action === 'toggle') setTicked(checklist, item.id, !ticked.has(item.id));
    else saveItem(checklist, item, item, index + (action === 'up' ? -1 : 1));
  });

  const sections = sectionsOf(items, defaults);
  const rows = shown.map((item, index) => {
    const section = sections.get(item.id);
    return (
      <Fragment key={item.id}>
        {section && section !== sections.get(shown[index - 1]?.id ?? '') && (
          <AppText variant="label" tone="accent" role="heading" style={styles.section}>
            {t(`checklists.sections.${section}`)}
          </AppText>
        )}
        <ItemRow
          text={checklistItemText(item, language)}
          tool={toolOf(item.id, defaults)}
          index={index}
          isLast={index === shown.length - 1}
          isTicked={ticked.has(item.id)}
          isEditing={isEditing}
          onAction={onAction}
        />
      </Fragment>
    );
  });
  return <GrowingList ref={ref} header={header} rows={rows} />;
}

const styles = StyleSheet.create({ section: { marginTop: space.md } });
