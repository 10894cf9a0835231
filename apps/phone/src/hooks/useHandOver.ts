import { handOver } from '@/services/device/handOver.service';
import { useAppDispatch } from '@/store';
import { showNotice } from '@/store/noticeSlice';
import { useTranslation } from './useTranslation';

/** Opens the phone's maps app, dialler or browser, and says so if there is none. */
export function useHandOver() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const telling =
    <Target>(action: keyof typeof handOver, open: (target: Target) => Promise<unknown>) =>
    (target: Target) =>
      void open(target).catch(() => dispatch(showNotice(t(`pitch.handOver.failed.${action}`))));
  return {
    navigate: telling('navigate', handOver.navigate),
    call: telling('call', handOver.call),
    browse: telling('browse', handOver.browse),
  };
}
