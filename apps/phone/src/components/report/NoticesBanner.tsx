import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useTranslation } from '@/hooks/useTranslation';
import { trustApi } from '@/store/community/trustApi';
import { Banner } from '../Banner';
import { itemsOf } from '../QueryStates';

/** Home is passed between any two tools, which should not wake the radio each time. */
const freshMs = 60_000;

/** Tells an author that something of theirs was hidden or is back, until they have read it. */
export function NoticesBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notices = trustApi.useNoticesInfiniteQuery(undefined);
  useFocusEffect(
    useLatestCallback(() => {
      if (Date.now() - (notices.startedTimeStamp ?? Infinity) > freshMs) void notices.refetch();
    }),
  );

  const unseen = itemsOf(notices, ({ id }) => id).filter(({ seen }) => !seen);
  if (unseen.length === 0) return null;
  const hidden = unseen.filter(({ restoredAt }) => !restoredAt).length;
  const onPress = () => navigation.navigate('Notices');
  if (hidden === 0) {
    return (
      <Banner
        tone="good"
        icon={Eye}
        message={t('moderation.notices.unseenRestored', { count: unseen.length })}
        action={{ label: t('moderation.notices.see'), onPress }}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon={EyeOff}
      message={t('moderation.notices.unseen', { count: hidden })}
      action={{ label: t('moderation.notices.seeWhy'), onPress }}
    />
  );
}
