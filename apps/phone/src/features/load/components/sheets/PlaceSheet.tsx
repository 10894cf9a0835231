import { placeOf, usualPlace, type Place } from '@caravan/rules';
import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Choice } from '@/components/Choice';
import { confirmDiscard } from '@/components/form/discard';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/sheet/Sheet';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLoadWords } from '@/hooks/useLoadWords';
import type { PlanItem } from '@/hooks/useOutfit';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { habitsOf, type Offer } from '../../offers';
import { ItemAmounts, ItemName, useItemForm } from '../items/ItemFields';
import { PlaceList } from '../items/PlaceList';
import { StatusText } from '../StatusText';
import type { SheetProps } from './openSheet';

const blank = { name: '', massKg: null as unknown as number, qty: 1 };

/** Adds items, by hand or from the catalogue, and lists what the place holds. */
export function PlaceSheet({ planner, show, place }: SheetProps & { place?: Place }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useLoadWords();
  const { caravan, items, load } = planner;
  const form = useItemForm(blank);
  const [query, massKg] = useWatch({ control: form.control, name: ['name', 'massKg'] });
  const [picked, setPicked] = useState<Offer>();
  const [added, setAdded] = useState<string>();
  useAnnouncement(added);
  const [tab, setTab] = useState(place && load.placeKg[place] > 0 ? 'contents' : 'catalogue');

  const isNamed = query.trim() !== '';
  const source = picked && query.includes(picked.name) ? picked : undefined;
  const contents = place ? items.filter((item) => placeOf(caravan, item) === place) : [];
  const placeFor = (offer?: Offer) => place ?? usualPlace(caravan, load, offer);

  const clear = () => {
    form.reset(blank);
    setPicked(undefined);
    setAdded(undefined);
  };
  const submit = () =>
    void form.handleSubmit((values) => {
      const to = placeFor(source);
      planner.addItem({ ...(source && habitsOf(source)), ...values }, to);
      clear();
      if (place) setTab('contents');
      else setAdded(`${words.item(values)} → ${words.place(caravan, to)}`);
    })();

  function onPick(offer: Offer) {
    if (offer.isFitting) {
      show();
      return navigation.navigate('Fittings', { caravanId: caravan.id, add: offer.typical?.id });
    }
    setPicked(offer);
    form.reset({ name: offer.name, massKg: offer.massKg, qty: 1 });
  }
  // The search stays, so that a second tap adds one more of the same.
  function onAdd(offer: Offer) {
    planner.addItem(
      { ...habitsOf(offer), name: offer.name, massKg: offer.massKg, qty: 1 },
      placeFor(offer),
    );
  }

  // A word typed only to search is no loss; a mass is.
  const isDirty = isNamed && (massKg as number | null) !== null && massKg !== source?.massKg;
  async function openItem({ id }: PlanItem) {
    if (isDirty && !(await confirmDiscard())) return;
    show({ kind: 'item', itemId: id, back: { kind: 'place', place } });
  }

  const limitKg = [...caravan.zones, ...caravan.racks].find(({ code }) => code === place)?.limitKg;
  const header = place ? (
    <View style={styles.header}>
      <Choice
        hideLabel
        label={words.place(caravan, place)}
        value={tab}
        onChange={setTab}
        options={[
          { value: 'contents', label: t('load.item.inPlace', { count: contents.length }) },
          { value: 'catalogue', label: t('load.item.catalogue') },
        ]}
      />
      {limitKg ? (
        <AppText variant="caption" tone="muted">
          {t('load.item.holds', {
            mass: words.roundedUp(load.placeKg[place]),
            limit: words.mass(limitKg, 0),
          })}
        </AppText>
      ) : null}
    </View>
  ) : added ? (
    <StatusText status="green" text={added} />
  ) : undefined;
  // Below the matches, which would otherwise lie under the keyboard.
  const ownEntry = isNamed ? (
    <>
      <ItemAmounts form={form} onSubmit={submit} />
      <Button
        compact
        label={t(place ? 'load.item.addHere' : 'load.item.addTo', {
          place: words.place(caravan, placeFor(source)),
        })}
        onPress={submit}
      />
    </>
  ) : undefined;
  return (
    <Sheet
      tall
      dirty={isDirty}
      title={place ? words.place(caravan, place) : t('load.addItems')}
      subtitle={words.live(caravan, load)}
      onClose={() => show()}
    >
      <ItemName
        hideLabel
        form={form}
        placeholder={t('load.item.nameHint')}
        before={<Icon glyph={Search} tone="muted" />}
        after={
          query !== '' && <IconButton bare icon={X} label={t('common.clear')} onPress={clear} />
        }
      />
      <PlaceList
        contents={tab === 'contents' && !isNamed ? contents : undefined}
        isPicked={source !== undefined}
        header={isNamed ? undefined : header}
        footer={ownEntry}
        onOpen={(item) => void openItem(item)}
        {...{ planner, query, placeFor, onPick, onAdd }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { gap: space.sm, paddingBottom: space.sm } });
