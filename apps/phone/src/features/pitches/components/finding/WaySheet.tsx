import { type Position, searchLimits } from '@caravan/schema';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Choice } from '@/components/Choice';
import { SearchField } from '@/components/form/SearchField';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/sheet/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { longestPaste, useLandmarks, useTypingPause } from '../../hooks/useLandmarks';
import type { Landmark, Way } from '../../scope';
import { Suggestions } from './Suggestions';

interface Props {
  way: Way | null;
  user: Position | null;
  onChange: (way: Way | null) => void;
  onClose: () => void;
}

/** In the user's own unit. */
const reaches = { metric: [5, 10, 25, 50], imperial: [3, 5, 15, 30] };

export function WaySheet({ way, user, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const reachesKm = reaches[format.units].map((reach) => reach * format.unit('distance').size);
  const [stops, setStops] = useState(way?.stops ?? []);
  const [withinKm, setWithinKm] = useState(way?.withinKm ?? reachesKm[1] ?? 0);
  const [text, setText] = useState('');
  const [typed, setTyped] = useState('');
  useTypingPause(text.trim(), setTyped);
  const origin = stops.at(-1) ?? user;
  const landmarksFor = useLandmarks(origin, true);
  const places = text === '' ? [] : landmarksFor(typed, 4);

  const add = (stop: Landmark) => {
    setStops([...stops, stop]);
    setText('');
    setTyped('');
  };
  const submit = () => {
    const [first, otherReading] = landmarksFor(text.trim(), 1);
    if (first && !otherReading) add(first);
  };
  const finish = (chosen: Way | null) => {
    onChange(chosen);
    onClose();
  };
  const roleAt = (index: number) =>
    t(
      index === 0
        ? 'pitches.way.from'
        : index === stops.length - 1
          ? 'pitches.way.to'
          : 'pitches.way.via',
    );

  const footer = (
    <Button
      label={t('pitches.filters.show')}
      disabled={stops.length < 2}
      onPress={() => finish({ stops, withinKm })}
    />
  );

  return (
    <Sheet
      title={t('pitches.way.title')}
      subtitle={t('pitches.way.help')}
      onClose={onClose}
      footer={footer}
    >
      {stops.map((stop, index) => (
        <ListRow
          key={index}
          title={stop.name}
          detail={roleAt(index)}
          actions={
            <IconButton
              bare
              icon={X}
              label={t('pitches.way.remove', { name: stop.name })}
              onPress={() => setStops(stops.filter((_, other) => other !== index))}
            />
          }
        />
      ))}
      {stops.length < searchLimits.stops && (
        <SearchField
          hideLabel={false}
          label={t(
            stops.length === 0
              ? 'pitches.way.from'
              : stops.length === 1
                ? 'pitches.way.to'
                : 'pitches.way.then',
          )}
          placeholder={t('pitches.way.placeholder')}
          maxLength={longestPaste}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
        />
      )}
      {places.length > 0 && <Suggestions places={places} origin={origin} onChoose={add} />}
      {places.length === 0 && text !== '' && typed.length > 1 && (
        <AppText variant="caption" tone="muted">
          {t('pitches.way.noPlace')}
        </AppText>
      )}
      {user && text === '' && stops.length === 0 && (
        <ListRow
          icon={LocateFixed}
          title={t('pitches.way.here')}
          onPress={() => add({ ...user, name: t('pitches.way.here') })}
        />
      )}
      <Choice
        label={t('pitches.way.within')}
        options={reachesKm.map((value) => ({
          value,
          label: format.quantity(value, 'distance', 0),
        }))}
        value={withinKm}
        onChange={setWithinKm}
      />
      {way && (
        <Button compact kind="quiet" label={t('pitches.way.clear')} onPress={() => finish(null)} />
      )}
    </Sheet>
  );
}
