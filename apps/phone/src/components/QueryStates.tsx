import type { Page } from '@caravan/schema';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { failureOf } from '@/api/http';
import { useTranslation } from '@/hooks/useTranslation';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';

interface Query {
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** What a paged community query gives. */
export interface PagedQuery<Item> extends Query {
  currentData?: { pages: Page<Item>[] };
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

/** An item that moved while the pages were read is listed once. */
export function itemsOf<Item>(query: PagedQuery<Item>, keyOf: (item: Item) => string): Item[] {
  const items = query.currentData?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(items.map((item) => [keyOf(item), item])).values()];
}

export function loadMore(query: PagedQuery<unknown>): void {
  if (query.hasNextPage && !query.isFetching && !query.error) query.fetchNextPage();
}

/** Stands in for a screen's content until its query has answered. */
export function Pending({ query }: { query: Query }) {
  const { t } = useTranslation();
  if (query.isFetching || !query.error) return <Loading />;
  const { status, message } = failureOf(query.error);
  return (
    <EmptyState
      icon={CloudOff}
      title={t('moderation.notLoaded')}
      message={status === undefined ? `${message}. ${t('moderation.needsConnection')}` : message}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}

/** Ends a list: a spinner while more is coming, or why it did not come. */
export function ListEnd({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();
  if (query.isFetching) return query.hasNextPage || !query.currentData ? <Loading /> : null;
  if (!query.error) return null;
  const retry = () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());
  return (
    <Banner
      tone="warning"
      message={failureOf(query.error).message}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}
