import { useEffect, useState } from 'react';
import { useTranslation } from '@/hooks/useTranslation';
import { loadKeptAccounts, type KeptAccount } from '@/services/storage/keptAccounts';
import { useAppDispatch, useAppSelector } from '@/store';
import { showNotice } from '@/store/noticeSlice';
import { eraseFromDevice } from '@/store/session';
import { Banner } from './Banner';
import { confirm } from './confirm';

/** Offers to remove what signed-out accounts have left on this device. */
export function KeptAccounts() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const ownId = useAppSelector(({ session }) => (session.user ?? session.lapsedUser)?.id);
  const [accounts, setAccounts] = useState<KeptAccount[]>([]);
  useEffect(() => {
    loadKeptAccounts().then(setAccounts, () => undefined);
  }, []);

  async function remove({ id, hint }: KeptAccount) {
    const agreed = await confirm({
      title: t('sync.kept.title', { hint }),
      message: t('sync.kept.effect'),
      action: t('sync.kept.action'),
    });
    if (!agreed) return;
    await eraseFromDevice(id)
      .then(loadKeptAccounts)
      .then(setAccounts, () => dispatch(showNotice(t('sync.kept.failed'))));
  }

  return accounts
    .filter(({ id }) => id !== ownId)
    .map((account) => (
      <Banner
        key={account.id}
        message={t('sync.kept.message', { hint: account.hint })}
        action={{ label: t('sync.kept.action'), onPress: () => void remove(account) }}
      />
    ));
}
