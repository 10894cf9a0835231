import { profileChangeSchema, type User } from '@caravan/schema';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormText } from '@/components/form/FormFields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/sheet/Sheet';
import { useRequest } from '@/hooks/useRequest';
import { useTranslation } from '@/hooks/useTranslation';
import { changeProfile } from '@/services/account.service';
import { useAppDispatch } from '@/store';
import { keepProfile } from '@/store/session';
import { Group, LinkRow } from './Group';

function DisplayNameSheet({ displayName, onClose }: { displayName: string; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useSchemaForm(profileChangeSchema, { displayName });
  const { busy, failure, run } = useRequest();
  const submit = () =>
    void form.handleSubmit((change) =>
      run(async () => {
        await dispatch(keepProfile(await changeProfile(change)));
        onClose();
      }),
    )();

  return (
    <Sheet
      title={t('settings.changeName')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={busy} onPress={submit} />}
    >
      <FormText
        form={form}
        name="displayName"
        label={t('settings.displayName')}
        hint={t('settings.displayNameHint')}
        autoComplete="nickname"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {failure && <Banner tone="bad" message={failure.message} />}
    </Sheet>
  );
}

export function AccountGroup({ user }: { user: User }) {
  const { t } = useTranslation();
  const [isRenaming, setRenaming] = useState(false);
  return (
    <Group title={t('settings.account')}>
      <ListRow icon={Mail} title={t('settings.email')} detail={user.email} />
      <LinkRow
        icon={UserRound}
        title={t('settings.displayName')}
        detail={user.displayName}
        onPress={() => setRenaming(true)}
      />
      {isRenaming && (
        <DisplayNameSheet displayName={user.displayName} onClose={() => setRenaming(false)} />
      )}
    </Group>
  );
}
