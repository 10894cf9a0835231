import { verifyRequestSchema, type CodeReply } from '@caravan/schema';
import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormText } from '@/components/form/FormFields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Screen } from '@/components/Screen';
import { useRequest } from '@/hooks/useRequest';
import { useTranslation } from '@/hooks/useTranslation';
import { askForCode, redeemCode } from '@/services/signIn.service';
import { useAppDispatch } from '@/store';
import { showNotice } from '@/store/noticeSlice';
import { beginSession } from '@/store/session';

interface Props {
  email: string;
  delivery: CodeReply['delivery'];
  onChangeEmail: () => void;
}

export function CodeStep({ email, delivery, onChangeEmail }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useSchemaForm(verifyRequestSchema, { email, code: '' });
  const { busy, failure, run } = useRequest();
  const [lastTried, setLastTried] = useState<'submit' | 'resend'>('submit');

  const submit = () =>
    void form.handleSubmit((request) => {
      setLastTried('submit');
      return run(async () => dispatch(beginSession(await redeemCode(request))));
    })();
  const resend = () =>
    void run(async () => {
      setLastTried('resend');
      await askForCode(email);
      form.resetField('code');
      dispatch(showNotice(t('signIn.resent')));
    });
  const retry = { label: t('common.retry'), onPress: { submit, resend }[lastTried] };

  return (
    <Screen
      title={t('signIn.enterCode')}
      subtitle={email}
      footer={<Button label={t('signIn.signIn')} busy={busy} onPress={submit} />}
    >
      <Banner message={t(`signIn.delivery.${delivery}`)} />
      <FormText
        form={form}
        name="code"
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {failure && (
        <Banner tone="bad" message={failure.message} action={failure.status ? undefined : retry} />
      )}
      <Button kind="quiet" label={t('signIn.resend')} disabled={busy} onPress={resend} />
      <Button kind="quiet" label={t('signIn.changeEmail')} onPress={onChangeEmail} />
    </Screen>
  );
}
