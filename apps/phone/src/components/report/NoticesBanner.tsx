import { useFocusEffect, useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useCallback } from 'react';
import { useTranslation } from '@/hooks/useTranslation';
import { trustApi } from '@/store/community/trustApi';
import { Banner } from '../Banner';
import { itemsOf } from '../QueryStates';

/** Tells an author that something of theirs was hidden, until they have read why. */
export function NoticesBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notices = trustApi.useNoticesInfiniteQuery(undefined);
  const { refetch } = notices;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  const count = itemsOf(notices, ({ id }) => id).filter(({ seen }) => !seen).length;
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      icon={EyeOff}
      message={t('moderation.notices.unseen', { count })}
      action={{
        label: t('moderation.notices.seeWhy'),
        onPress: () => navigation.navigate('Notices'),
      }}
    />
  );
}
