import { massOf, type Place } from '@caravan/rules';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { List, type ListRef } from '@/components/List';
import { useFormat } from '@/hooks/useFormat';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useLoadWords } from '@/hooks/useLoadWords';
import type { PlanItem } from '@/hooks/useOutfit';
import { useRecords } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import type { Planner } from '../../hooks/usePlanner';
import { offerRows, type Offer } from '../../offers';
import { ItemRow, ListHeading, ListRule } from './ItemRow';
import { OfferRow } from './OfferRow';

type PlaceEntry = string | Offer | PlanItem;

interface Props {
  planner: Planner;
  /** What the place holds. Without it, the list offers what can be added. */
  contents: readonly PlanItem[] | undefined;
  query: string;
  /** An offer is being filled in, so that others would be in the way. */
  isPicked: boolean;
  header: ReactElement | undefined;
  footer: ReactElement | undefined;
  placeFor: (offer: Offer) => Place;
  onPick: (offer: Offer) => void;
  onAdd: (offer: Offer) => void;
  onOpen: (item: PlanItem) => void;
}

const countTaken = (items: readonly PlanItem[], { name, massKg }: Offer) =>
  items
    .filter((item) => item.massKg === massKg && item.name === name && item.place !== 'home')
    .reduce((count, { qty }) => count + qty, 0);

const keyOf = (entry: PlaceEntry) =>
  typeof entry === 'string' ? entry : 'key' in entry ? entry.key : entry.id;
const kindOf = (entry: PlaceEntry) =>
  typeof entry === 'string' ? 'heading' : 'key' in entry ? 'offer' : 'item';

/** What a place holds, or what can be added to it. */
export function PlaceList(props: Props) {
  const { planner, contents, query, isPicked, header, footer, placeFor } = props;
  const { caravan, plan, items } = planner;
  const onPick = useLatestCallback(props.onPick);
  const onAdd = useLatestCallback(props.onAdd);
  const onOpen = useLatestCallback(props.onOpen);
  const { t } = useTranslation();
  const { language } = useFormat();
  const words = useLoadWords();
  const everyItem = useRecords('loadItem');
  // Taken once, so that the rows do not reshuffle under the finger with each item added.
  const [everPacked] = useState(everyItem);
  const list = useRef<ListRef<PlaceEntry>>(null);
  useEffect(() => {
    if (query !== '') list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const headings = { own: t('load.item.own'), fittings: t('load.onBoard.title') };
  const rows = contents
    ? [...contents].sort((a, b) => massOf(b) - massOf(a))
    : isPicked
      ? []
      : offerRows({ query, everPacked, headings, planId: plan.id, language });
  const remark =
    rows.length > 0 ? footer && 'orOwn' : contents ? 'emptyPlace' : !isPicked && 'noMatch';

  return (
    <List<PlaceEntry>
      ref={list}
      data={rows}
      keyExtractor={keyOf}
      ItemSeparatorComponent={ListRule}
      getItemType={kindOf}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View style={styles.footer}>
          {remark && <AppText tone="muted">{t(`load.item.${remark}`)}</AppText>}
          {footer}
        </View>
      }
      renderItem={({ item: entry }) =>
        typeof entry === 'string' ? (
          <ListHeading text={entry} />
        ) : 'key' in entry ? (
          <OfferRow
            offer={entry}
            placeName={words.place(caravan, placeFor(entry))}
            packed={countTaken(items, entry)}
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

const styles = StyleSheet.create({ footer: { gap: space.sm, paddingTop: space.xs } });
