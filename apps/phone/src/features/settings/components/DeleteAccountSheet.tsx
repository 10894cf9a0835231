import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { Sheet } from '@/components/sheet/Sheet';
import { useRequest } from '@/hooks/useRequest';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppDispatch } from '@/store';
import { showNotice } from '@/store/noticeSlice';
import { deleteAccount } from '@/store/session';

export function DeleteAccountSheet({ email, onClose }: { email: string; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isUnderstood, setUnderstood] = useState(false);
  const { busy, failure, run } = useRequest();
  const erase = () =>
    void run(async () => {
      await dispatch(deleteAccount());
      dispatch(showNotice(t('settings.erase.done')));
    });

  return (
    <Sheet
      title={t('settings.erase.title')}
      subtitle={email}
      onClose={onClose}
      footer={
        <>
          {failure && <Banner tone="bad" message={failure.message} />}
          <Button
            kind="danger"
            label={t('settings.erase.action')}
            disabled={!isUnderstood}
            busy={busy}
            onPress={erase}
          />
        </>
      }
    >
      <AppText>{t('settings.erase.removed')}</AppText>
      <AppText>{t('settings.erase.kept')}</AppText>
      <AppText tone="muted">{t('settings.erase.exportFirst')}</AppText>
      <CheckRow
        title={t('settings.erase.understood')}
        checked={isUnderstood}
        onChange={setUnderstood}
      />
    </Sheet>
  );
}
