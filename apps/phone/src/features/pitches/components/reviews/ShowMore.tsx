import { useEffect } from 'react';
import { Button } from '@/components/Button';
import { ListEnd, loadMore, type PagedQuery } from '@/components/QueryStates';

interface Props {
  label: string;
  /** How many items the user has asked to see, and how many are at hand. */
  wanted: number;
  loaded: number;
  query: PagedQuery<unknown>;
  onPress: () => void;
}

/** Ends a list that grows a few items at a time, and loads pages until enough are there. */
export function ShowMore({ label, wanted, loaded, query, onPress }: Props) {
  useEffect(() => {
    if (wanted > loaded) loadMore(query);
  }, [wanted, loaded, query]);
  if (wanted > loaded) return <ListEnd query={query} />;
  if (wanted === loaded && !query.hasNextPage) return null;
  return <Button compact kind="quiet" label={label} onPress={onPress} />;
}
