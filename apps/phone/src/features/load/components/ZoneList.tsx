import { isAboard, massOf } from '@caravan/rules';
import type { LoadItem, ZoneCode } from '@caravan/schema';
import { useDeferredValue, useState, type ReactElement, type Ref } from 'react';
import { AppText } from '@/components/AppText';
import { List, type ListRef } from '@/components/List';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { offerKey, offerRows, ownOffers, type Offer } from '../offers';
import { ItemRow, ListHeading } from './ItemRow';
import { OfferRow } from './OfferRow';

export type ZoneEntry = string | Offer | LoadItem;

interface Props {
  ref: Ref<ListRef<ZoneEntry>>;
  planId: string;
  items: readonly LoadItem[];
  zone: ZoneCode | undefined;
  query: string;
  showsContents: boolean;
  header: ReactElement;
  onPick: (offer: Offer) => void;
  onAdd: (offer: Offer) => void;
  onOpen: (item: LoadItem) => void;
}

export const itemsIn = (zone: ZoneCode | undefined, items: readonly LoadItem[]) =>
  items.filter((item) => item.zone === zone && isAboard(item));

function countAboard(items: readonly LoadItem[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const item of items.filter(isAboard))
    counts.set(offerKey(item), (counts.get(offerKey(item)) ?? 0) + item.qty);
  return counts;
}

const keyOf = (entry: ZoneEntry) =>
  typeof entry === 'string' ? entry : 'key' in entry ? entry.key : entry.id;
const kindOf = (entry: ZoneEntry) =>
  typeof entry === 'string' ? 'heading' : 'key' in entry ? 'offer' : 'item';

/** What a zone holds, or what can be added to it. */
export function ZoneList(props: Props) {
  const { ref, planId, zone, query, showsContents, header, onPick, onAdd, onOpen } = props;
  const { t } = useTranslation();
  const { language } = useFormat();
  const items = useDeferredValue(props.items);
  const everPacked = useRecords('loadItem');
  // Taken once, so that the rows do not reshuffle under the finger with each item added.
  const [own] = useState(() => ownOffers(everPacked, language));
  const offers = offerRows({ query, own, ownHeading: t('load.item.own'), planId, language });
  const contents = itemsIn(zone, items).sort((a, b) => massOf(b) - massOf(a));
  const packed = countAboard(items);

  return (
    <List<ZoneEntry>
      ref={ref}
      data={showsContents ? contents : offers}
      keyExtractor={keyOf}
      getItemType={kindOf}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <AppText tone="muted">{t(`load.item.${showsContents ? 'emptyZone' : 'noMatch'}`)}</AppText>
      }
      renderItem={({ item: entry }) =>
        typeof entry === 'string' ? (
          <ListHeading text={entry} />
        ) : 'key' in entry ? (
          <OfferRow
            offer={entry}
            zone={zone ?? entry.zone}
            packed={packed.get(entry.key) ?? 0}
            onPick={onPick}
            onAdd={onAdd}
          />
        ) : (
          <ItemRow item={entry} onPress={() => onOpen(entry)} />
        )
      }
    />
  );
}
