import type { BlockedAuthor } from '@caravan/schema';
import UserX from 'lucide-react-native/icons/user-x';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useRequest } from '@/hooks/useRequest';
import { useTranslation } from '@/hooks/useTranslation';
import { trustApi } from '@/store/community/trustApi';

function BlockedCard({ userId, displayName, blockedAt }: BlockedAuthor) {
  const { t } = useTranslation();
  const format = useFormat();
  const [setBlocked] = trustApi.useSetBlockedMutation();
  const { busy, failure, run } = useRequest();
  return (
    <Card>
      <ListRow
        title={displayName}
        detail={t('moderation.block.since', { date: format.date(blockedAt) })}
        actions={
          <Button
            compact
            kind="outline"
            label={t('moderation.block.undo')}
            aria-label={t('moderation.block.undoFor', { name: displayName })}
            busy={busy}
            onPress={() => void run(() => setBlocked({ userId, blocked: false }).unwrap())}
          />
        }
      />
      {failure && <Banner tone="bad" message={failure.message} />}
    </Card>
  );
}

export function BlockedAuthorsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('moderation.block.title')} scroll={false}>
      <PagedList
        query={trustApi.useBlocksInfiniteQuery(undefined)}
        keyOf={({ userId }) => userId}
        renderItem={(author) => <BlockedCard {...author} />}
        empty={
          <EmptyState
            icon={UserX}
            title={t('moderation.block.none')}
            message={t('moderation.block.noneHelp')}
          />
        }
      />
    </Screen>
  );
}
