import { runKindsOf } from '@caravan/rules';
import type { RunKind } from '@caravan/schema';
import { Choice } from '@/components/Choice';
import type { Checklist } from '@/hooks/useChecklist';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useTranslation } from '@/hooks/useTranslation';
import { setRunKind } from '../checklistEdits';

export function RunKindChoice({ checklist }: { checklist: Checklist }) {
  const { t } = useTranslation();
  const choose = useLatestCallback((chosen: RunKind) => setRunKind(checklist, chosen));
  const { list, kind } = checklist;
  return (
    <Choice
      hideLabel
      paired
      label={t('checklists.kind')}
      hint={kind === 'overnight' ? t('checklists.overnightHint') : undefined}
      options={runKindsOf(list).map((value) => ({ value, label: t(`checklists.kinds.${value}`) }))}
      value={kind}
      onChange={choose}
    />
  );
}
