import { massOf, type Place } from '@caravan/rules';
import { useState, type ReactElement, type Ref } from 'react';
import { AppText } from '@/components/AppText';
import { List, type ListRef } from '@/components/List';
import { useFormat } from '@/hooks/useFormat';
import { useLoadWords } from '@/hooks/useLoadWords';
import type { PlanItem } from '@/hooks/useOutfit';
import { useRecords } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import type { Planner } from '../../hooks/usePlanner';
import { offerKey, offerRows, ownOffers, type Offer } from '../../offers';
import { ItemRow, ListHeading } from './ItemRow';
import { OfferRow } from './OfferRow';

export type PlaceEntry = string | Offer | PlanItem;

interface Props {
  ref: Ref<ListRef<PlaceEntry>>;
  planner: Planner;
  /** What the place holds. Without it, the list offers what can be added. */
  contents: readonly PlanItem[] | undefined;
  query: string;
  header: ReactElement;
  placeFor: (offer: Offer) => Place;
  onPick: (offer: Offer) => void;
  onAdd: (offer: Offer) => void;
  onOpen: (item: PlanItem) => void;
}

function countTaken(items: readonly PlanItem[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const item of items.filter(({ place }) => place !== 'home'))
    counts.set(offerKey(item), (counts.get(offerKey(item)) ?? 0) + item.qty);
  return counts;
}

const keyOf = (entry: PlaceEntry) =>
  typeof entry === 'string' ? entry : 'key' in entry ? entry.key : entry.id;
const kindOf = (entry: PlaceEntry) =>
  typeof entry === 'string' ? 'heading' : 'key' in entry ? 'offer' : 'item';

/** What a place holds, or what can be added to it. */
export function PlaceList(props: Props) {
  const { ref, planner, contents, query, header, placeFor, onPick, onAdd, onOpen } = props;
  const { caravan, plan, items } = planner;
  const { t } = useTranslation();
  const { language } = useFormat();
  const words = useLoadWords();
  const everPacked = useRecords('loadItem');
  // Taken once, so that the rows do not reshuffle under the finger with each item added.
  const [own] = useState(() => ownOffers(everPacked, language));
  const offers = offerRows({
    query,
    own,
    headings: { own: t('load.item.own'), fittings: t('load.onBoard.title') },
    planId: plan.id,
    language,
  });
  const taken = countTaken(items);

  return (
    <List<PlaceEntry>
      ref={ref}
      data={contents ? [...contents].sort((a, b) => massOf(b) - massOf(a)) : offers}
      keyExtractor={keyOf}
      getItemType={kindOf}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <AppText tone="muted">{t(`load.item.${contents ? 'emptyPlace' : 'noMatch'}`)}</AppText>
      }
      renderItem={({ item: entry }) =>
        typeof entry === 'string' ? (
          <ListHeading text={entry} />
        ) : 'key' in entry ? (
          <OfferRow
            offer={entry}
            placeName={words.place(caravan, placeFor(entry))}
            packed={taken.get(entry.key) ?? 0}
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
