import { mayBeInEmptyMass } from '@caravan/rules';
import type { LoadItem, ZoneCode } from '@caravan/schema';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Choice } from '@/components/Choice';
import { confirmDiscard } from '@/components/form/discard';
import type { ListRef } from '@/components/List';
import { Sheet } from '@/components/sheet/Sheet';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { ItemFields, useItemForm } from '../ItemFields';
import { itemsIn, ZoneList, type ZoneEntry } from '../ZoneList';
import { useLoadWords } from '../../hooks/useLoadWords';
import type { Offer } from '../../offers';
import type { SheetProps } from './openSheet';

const blank = { name: '', massKg: null as unknown as number, qty: 1 };

/** Adds items, by hand or from the catalogue, and lists what the zone holds. */
export function ZoneSheet({ planner, show, zone }: SheetProps & { zone?: ZoneCode }) {
  const { t } = useTranslation();
  const words = useLoadWords();
  const { caravan, plan, items, load } = planner;
  const list = useRef<ListRef<ZoneEntry>>(null);
  const form = useItemForm(blank);
  const [query, massKg] = useWatch({ control: form.control, name: ['name', 'massKg'] });
  const [picked, setPicked] = useState<Offer>();
  const source = picked && query.includes(picked.name) ? picked : undefined;

  const count = itemsIn(zone, items).length;
  const [tab, setTab] = useState(count > 0 ? 'contents' : 'catalogue');
  const showsContents = tab === 'contents' && query === '';

  // Something new goes over the axle, on the lighter side, where it does the least harm.
  const target = zone ?? source?.zone ?? (load.sideKg > 0 ? 'Z5' : 'Z4');
  const clear = () => {
    form.reset(blank);
    setPicked(undefined);
  };
  const submit = useLatestCallback(
    () =>
      void form.handleSubmit((values) => {
        planner.addItem({ ...values, zone: target, pinned: source?.pinned });
        clear();
        if (zone) setTab('contents');
      })(),
  );

  const onPick = useLatestCallback((offer: Offer) => {
    setPicked(offer);
    form.reset({ name: offer.name, massKg: offer.massKg, qty: 1 });
    list.current?.scrollToOffset({ offset: 0, animated: false });
  });
  const onAdd = useLatestCallback((offer: Offer) => {
    if (offer.typical?.kind === 'water') return onPick(offer);
    const { name, massKg, pinned } = offer;
    planner.addItem({ name, massKg, pinned, qty: 1, zone: zone ?? offer.zone });
    if (query !== '') clear();
  });

  // A word typed only to search is no loss; a mass is.
  const isDirty = (massKg as number | null) !== null && massKg !== source?.massKg;
  async function openItem({ id }: LoadItem) {
    if (isDirty && !(await confirmDiscard())) return;
    show({ kind: 'item', itemId: id, back: { kind: 'zone', zone } });
  }
  const onOpen = useLatestCallback((item: LoadItem) => void openItem(item));

  const header = (
    <View style={styles.header}>
      <ItemFields
        form={form}
        placeholder={t('load.item.nameHint')}
        isWater={source?.typical?.kind === 'water'}
        onSubmit={submit}
      />
      {source?.typical && mayBeInEmptyMass(source.typical) && (
        <Banner tone="warning" message={t('load.item.countedTwice')} />
      )}
      <Button compact label={t('load.item.addTo', { zone: target })} onPress={submit} />
      {zone && query === '' && (
        <Choice
          hideLabel
          label={words.zone(caravan, zone)}
          value={tab}
          onChange={setTab}
          options={[
            { value: 'contents', label: t('load.item.inZone', { count }) },
            { value: 'catalogue', label: t('load.item.catalogue') },
          ]}
        />
      )}
    </View>
  );
  return (
    <Sheet
      tall
      dirty={isDirty}
      title={zone ? `${zone} · ${words.zone(caravan, zone)}` : t('load.addItems')}
      subtitle={words.live(caravan, load)}
      onClose={() => show()}
    >
      <ZoneList
        ref={list}
        planId={plan.id}
        header={header}
        {...{ items, zone, query, showsContents, onPick, onAdd, onOpen }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { gap: space.sm, paddingBottom: space.sm } });
