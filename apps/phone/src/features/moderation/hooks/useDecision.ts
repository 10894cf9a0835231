import type { Decision, ModerationCase } from '@caravan/schema';
import { useRequest } from '@/hooks/useRequest';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppDispatch } from '@/store';
import { trustApi } from '@/store/community/trustApi';
import { showNotice } from '@/store/noticeSlice';

export function useDecision({ targetType, targetId }: ModerationCase, onDone?: () => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [send] = trustApi.useDecideMutation();
  const { busy, failure, run } = useRequest();
  const decide = (action: Decision['action'], note = '') =>
    void run(async () => {
      await send({ targetType, targetId, action, note }).unwrap();
      dispatch(showNotice(t(`moderation.decided.${action}`)));
      onDone?.();
    });
  return { busy, failure, decide };
}
