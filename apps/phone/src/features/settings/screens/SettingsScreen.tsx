import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useEffect } from 'react';
import { Screen } from '@/components/Screen';
import { SyncProblems } from '@/components/SyncStatus';
import { useTranslation } from '@/hooks/useTranslation';
import { fetchProfile } from '@/services/account.service';
import { useAppDispatch, useAppSelector } from '@/store';
import { keepProfile } from '@/store/session';
import { AccountGroup } from '../components/AccountGroup';
import { DataGroup } from '../components/DataGroup';
import { DisplayGroup } from '../components/DisplayGroup';
import { Group, LinkRow } from '../components/Group';
import { LeaveGroup } from '../components/LeaveGroup';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const user = useAppSelector((state) => state.session.user);

  // The name or the staff flag may have changed elsewhere. Offline, the stored ones serve.
  useEffect(() => {
    fetchProfile()
      .then((profile) => dispatch(keepProfile(profile)))
      .catch(() => undefined);
  }, [dispatch]);

  if (!user) return null;
  return (
    <Screen title={t('settings.title')}>
      <SyncProblems />
      <AccountGroup user={user} />
      <DisplayGroup />
      <DataGroup />
      <Group title={t('settings.more')}>
        <LinkRow
          icon={ListChecks}
          title={t('checklists.defaults.title')}
          onPress={() => navigation.navigate('DefaultChecklists')}
        />
        {user.isModerator && (
          <LinkRow
            icon={ShieldCheck}
            title={t('moderation.title')}
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
        <LinkRow
          icon={EyeOff}
          title={t('moderation.notices.title')}
          onPress={() => navigation.navigate('Notices')}
        />
        <LinkRow
          icon={UserX}
          title={t('moderation.block.title')}
          onPress={() => navigation.navigate('BlockedAuthors')}
        />
        <LinkRow
          icon={BookOpen}
          title={t('settings.credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </Group>
      <LeaveGroup email={user.email} />
    </Screen>
  );
}
