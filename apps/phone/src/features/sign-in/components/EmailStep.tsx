import { codeRequestSchema, type CodeReply } from '@caravan/schema';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sun from 'lucide-react-native/icons/sun';
import Weight from 'lucide-react-native/icons/weight';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormText } from '@/components/form/FormFields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { KeptAccounts } from '@/components/KeptAccounts';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useRequest } from '@/hooks/useRequest';
import { useTranslation } from '@/hooks/useTranslation';
import { askForCode } from '@/services/signIn.service';

interface Props {
  email: string;
  onSent: (email: string, reply: CodeReply) => void;
  /** Given when signing in again, where the app works on without it. */
  onCancel?: (() => void) | undefined;
}

export function EmailStep({ email, onSent, onCancel }: Props) {
  const { t } = useTranslation();
  const form = useSchemaForm(codeRequestSchema, { email });
  const { busy, failure, run } = useRequest();
  const submit = () =>
    void form.handleSubmit((entered) =>
      run(async () => onSent(entered.email, await askForCode(entered.email))),
    )();

  return (
    <Screen
      title={t('common.appName')}
      footer={
        <Button
          label={t(failure ? 'common.retry' : 'signIn.sendCode')}
          busy={busy}
          onPress={submit}
        />
      }
    >
      <AppText variant="hero">{t('signIn.promise')}</AppText>
      <FormText
        form={form}
        name="email"
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      {failure && <Banner tone="bad" message={failure.message} />}
      {onCancel && <Button kind="outline" label={t('sync.notNow')} onPress={onCancel} />}
      <KeptAccounts />
      <Card>
        <ListRow icon={Weight} title={t('signIn.load')} detail={t('signIn.loadDetail')} />
        <ListRow icon={Sun} title={t('signIn.sun')} detail={t('signIn.sunDetail')} />
        <ListRow icon={MapPin} title={t('signIn.pitches')} detail={t('signIn.pitchesDetail')} />
      </Card>
    </Screen>
  );
}
