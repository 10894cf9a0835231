import type { FactsChange } from '@caravan/schema';
import { useRequest } from '@/hooks/useRequest';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppDispatch } from '@/store';
import { pitchApi } from '@/store/community/pitchApi';
import { showNotice } from '@/store/noticeSlice';

/** Sends what the user says about facts, and tells them what still waits for a second person. */
export function useFactAnswers(pitchId: string) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [changeFacts] = pitchApi.useChangeFactsMutation();
  const { busy, failure, run } = useRequest();
  const send = (facts: FactsChange, onSent?: () => void) =>
    run(async () => {
      const { suggestions } = await changeFacts({ pitchId, facts }).unwrap();
      const count = suggestions.filter(({ fact, isOwn }) => isOwn && fact in facts).length;
      dispatch(
        showNotice(count > 0 ? t('pitch.facts.suggested', { count }) : t('pitch.facts.saved')),
      );
      onSent?.();
    });
  return { send, busy, failure };
}
