import { checklistItemText } from '@caravan/rules';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import type { Checklist } from '@/hooks/useChecklist';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { settleLateTicks } from '../checklistEdits';

/** Ticks that another device made in a run that has been left. Only the user knows if they hold. */
export function LateTicks({ checklist }: { checklist: Checklist }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { asked, ticked, late } = checklist;
  const missing = asked.filter(
    ({ id }) => !ticked.has(id) && late.some(({ itemId }) => itemId === id),
  );
  if (missing.length === 0) return null;
  const names = missing.map((item) => checklistItemText(item, language)).join(', ');
  return (
    <>
      <Banner
        message={t('checklists.late.message', { count: missing.length, names })}
        action={{
          label: t('checklists.late.take'),
          onPress: () => settleLateTicks(checklist, missing),
        }}
      />
      <Button
        compact
        kind="quiet"
        label={t('checklists.late.drop')}
        onPress={() => settleLateTicks(checklist, [])}
      />
    </>
  );
}
