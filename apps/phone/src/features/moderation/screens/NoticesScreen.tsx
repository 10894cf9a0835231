import type { Notice } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import { useEffect } from 'react';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { trustApi } from '@/store/community/trustApi';

function NoticeCard({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [markSeen] = trustApi.useMarkNoticeSeenMutation();
  const { id, seen, pitchId, categories, note, restoredAt } = notice;
  useEffect(() => {
    if (!seen) void markSeen(id);
  }, [id, seen, markSeen]);

  return (
    <Card>
      <AppText variant="label" tone="muted">
        {`${t(`moderation.targets.${notice.targetType}`)} · ${format.date(notice.hiddenAt)}`}
      </AppText>
      <AppText variant="heading">{notice.title}</AppText>
      {restoredAt ? (
        <Banner tone="good" icon={Eye} message={t('moderation.notices.restored')} />
      ) : (
        <AppText>{t(`moderation.notices.by.${notice.hiddenBy}`)}</AppText>
      )}
      {categories.length > 0 && (
        <AppText variant="strong">
          {t('moderation.notices.reasons', {
            reasons: categories.map((name) => t(`moderation.categories.${name}`)).join('; '),
          })}
        </AppText>
      )}
      {note !== '' && <AppText variant="strong">{t('moderation.note', { note })}</AppText>}
      {pitchId !== null && (
        <Button
          compact
          kind="outline"
          label={t('moderation.openPitch')}
          onPress={() => navigation.navigate('PitchDetail', { pitchId })}
        />
      )}
    </Card>
  );
}

export function NoticesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('moderation.notices.title')} scroll={false}>
      <PagedList
        query={trustApi.useNoticesInfiniteQuery(undefined)}
        keyOf={({ id }) => id}
        renderItem={(notice) => <NoticeCard notice={notice} />}
        empty={
          <EmptyState
            icon={Eye}
            title={t('moderation.notices.none')}
            message={t('moderation.notices.noneHelp')}
          />
        }
      />
    </Screen>
  );
}
