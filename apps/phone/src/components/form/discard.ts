import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { i18n } from '@/i18n';
import { confirm } from '../confirm';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    action: i18n.t('common.discard.action'),
  });
}

/** Asks before a screen with unsaved input is left. Call the result before leaving after a save. */
export function useDiscardGuard(isDirty: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const mayLeave = useRef(false);
  usePreventRemove(isDirty, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (mayLeave.current) return leave();
    void confirmDiscard().then((agreed) => {
      if (!agreed) return;
      onDiscard?.();
      leave();
    });
  });
  return () => {
    mayLeave.current = true;
  };
}
