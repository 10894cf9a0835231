import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { KeptAccounts } from '@/components/KeptAccounts';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppDispatch, type RootState } from '@/store';
import { selectUnsentPhotos } from '@/store/photos/photosSlice';
import { signOut } from '@/store/session';
import { syncNow } from '@/store/sync';
import { DeleteAccountSheet } from './DeleteAccountSheet';

const longestWaitMs = 3000;

const unsentIn = (state: RootState) =>
  state.sync.waiting + state.sync.refused.length + selectUnsentPhotos(state).length;

export function LeaveGroup({ email }: { email: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [isSending, setSending] = useState(false);
  const [isDeleting, setDeleting] = useState(false);

  async function askToSignOut() {
    setSending(true);
    // Also when nothing is waiting: a restored server may need this device's copy.
    await Promise.race([
      syncNow(),
      new Promise<void>((resolve) => setTimeout(resolve, longestWaitMs)),
    ]);
    setSending(false);
    const count = unsentIn(store.getState());
    const agreed = await confirm({
      title: count > 0 ? t('settings.signOut.unsentTitle', { count }) : t('settings.signOut.title'),
      message: t(count > 0 ? 'settings.signOut.unsentMessage' : 'settings.signOut.message'),
      action: t(count > 0 ? 'settings.signOut.anyway' : 'settings.signOut.action'),
    });
    // Data that the question promised to keep stays, even if all has been sent meanwhile.
    if (agreed) await dispatch(signOut({ keepsData: count + unsentIn(store.getState()) > 0 }));
  }

  return (
    <>
      <KeptAccounts />
      <Button
        kind="outline"
        icon={LogOut}
        label={t('settings.signOut.action')}
        busy={isSending}
        onPress={() => void askToSignOut()}
      />
      <Button kind="danger" label={t('settings.erase.open')} onPress={() => setDeleting(true)} />
      {isDeleting && <DeleteAccountSheet email={email} onClose={() => setDeleting(false)} />}
    </>
  );
}
