import { isAboard, massOf, mayBeInEmptyMass } from '@caravan/rules';
import type { LoadItem, ZoneCode } from '@caravan/schema';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Choice } from '../../../components/Choice';
import { confirmDiscard } from '../../../components/form/discard';
import { Sheet } from '../../../components/sheet/Sheet';
import { useFormat } from '../../../hooks/useFormat';
import type { RootState } from '../../../store';
import { space } from '../../../theme';
import { ItemFields, useItemForm } from '../components/ItemFields';
import { ItemRow, ListHeading } from '../components/ItemRow';
import { OfferRow } from '../components/OfferRow';
import { useLoadWords } from '../hooks/useLoadWords';
import { useOpened } from '../hooks/useOpened';
import { offerKey, offerRows, ownOffers, type Offer } from '../offers';
import type { SheetProps } from './open-sheet';

type ListEntry = string | Offer | LoadItem;

const blank = { name: '', massKg: null as unknown as number, qty: 1 };
const noJumpingToKeepPlace = { disabled: true };

/** Adds items, by hand or from the catalogue, and lists what the zone holds. */
export function ZoneSheet({ planner, show, zone }: SheetProps & { zone?: ZoneCode }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const words = useLoadWords();
  const { caravan, plan, items, load } = planner;
  const list = useRef<FlashListRef<ListEntry>>(null);
  const form = useItemForm(blank);
  const [query, massKg] = useWatch({ control: form.control, name: ['name', 'massKg'] });
  const [picked, setPicked] = useState<Offer>();
  const source = picked && query.includes(picked.name) ? picked : undefined;

  // Taken once, so that the rows do not reshuffle under the finger with each item added.
  const store = useStore<RootState>();
  const isOpen = useOpened();
  const own = useMemo(
    () =>
      isOpen ? ownOffers(Object.values(store.getState().records.tables.loadItem), language) : [],
    [isOpen, language, store],
  );
  const ownHeading = t('loading.item.own');
  const offers = useMemo(
    () => (isOpen ? offerRows({ query, own, ownHeading, planId: plan.id, language }) : []),
    [isOpen, query, own, ownHeading, plan.id, language],
  );
  const { contents, packed } = useMemo(() => {
    const aboard = items.filter(isAboard);
    const packed = new Map<string, number>();
    for (const item of aboard)
      packed.set(offerKey(item), (packed.get(offerKey(item)) ?? 0) + item.qty);
    const inZone = aboard.filter((item) => item.zone === zone);
    return { contents: inZone.sort((a, b) => massOf(b) - massOf(a)), packed };
  }, [items, zone]);
  const [tab, setTab] = useState(contents.length > 0 ? 'contents' : 'catalogue');
  const showsContents = tab === 'contents' && query === '';

  // Something new goes over the axle, on the lighter side, where it does the least harm.
  const target = zone ?? source?.zone ?? (load.sideKg > 0 ? 'Z5' : 'Z4');
  const clear = () => {
    form.reset(blank);
    setPicked(undefined);
  };
  const submit = () =>
    void form.handleSubmit((values) => {
      planner.addItem({ ...values, zone: target, pinned: source?.pinned });
      clear();
      if (zone) setTab('contents');
    })();

  function pick(offer: Offer) {
    setPicked(offer);
    form.reset({ name: offer.name, massKg: offer.massKg, qty: 1 });
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }
  function addAtOnce(offer: Offer) {
    if (offer.typical?.kind === 'water') return pick(offer);
    const { name, massKg, pinned } = offer;
    planner.addItem({ name, massKg, pinned, qty: 1, zone: zone ?? offer.zone });
    if (query !== '') clear();
  }
  // Handlers that never change, so that adding one item redraws one row.
  const latest = useRef({ pick, addAtOnce });
  useLayoutEffect(() => {
    latest.current = { pick, addAtOnce };
  });
  const onPick = useCallback((offer: Offer) => latest.current.pick(offer), []);
  const onAdd = useCallback((offer: Offer) => latest.current.addAtOnce(offer), []);

  // A word typed only to search is no loss; a mass is.
  const isDirty = (massKg as number | null) !== null && massKg !== source?.massKg;
  async function openItem({ id }: LoadItem) {
    if (isDirty && !(await confirmDiscard())) return;
    show({ kind: 'item', itemId: id, back: { kind: 'zone', zone } });
  }

  const header = (
    <View style={styles.header}>
      <ItemFields
        form={form}
        placeholder={t('loading.item.nameHint')}
        isWater={source?.typical?.kind === 'water'}
        onSubmit={submit}
      />
      {source?.typical && mayBeInEmptyMass(source.typical) && (
        <Banner tone="warning" message={t('loading.item.countedTwice')} />
      )}
      <Button compact label={t('loading.item.addTo', { zone: target })} onPress={submit} />
      {zone && query === '' && (
        <Choice
          hideLabel
          label={words.zone(caravan, zone)}
          value={tab}
          onChange={setTab}
          options={[
            { value: 'contents', label: t('loading.item.inZone', { count: contents.length }) },
            { value: 'catalogue', label: t('loading.item.catalogue') },
          ]}
        />
      )}
    </View>
  );
  return (
    <Sheet
      tall
      dirty={isDirty}
      title={zone ? `${zone} · ${words.zone(caravan, zone)}` : t('loading.addItems')}
      subtitle={words.live(caravan, load)}
      onClose={() => show()}
    >
      <FlashList<ListEntry>
        ref={list}
        data={isOpen && showsContents ? contents : offers}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={noJumpingToKeepPlace}
        keyExtractor={(entry) =>
          typeof entry === 'string' ? entry : 'key' in entry ? entry.key : entry.id
        }
        getItemType={(entry) =>
          typeof entry === 'string' ? 'heading' : 'key' in entry ? 'offer' : 'item'
        }
        ListHeaderComponent={header}
        ListEmptyComponent={
          !isOpen ? null : (
            <AppText tone="muted">
              {t(`loading.item.${showsContents ? 'emptyZone' : 'noMatch'}`)}
            </AppText>
          )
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
            <ItemRow item={entry} onPress={() => void openItem(entry)} />
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { gap: space.sm, paddingBottom: space.sm } });
