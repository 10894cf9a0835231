import { boundsContain, formatCoordinates, readCoordinates } from '@caravan/rules';
import type { Position } from '@caravan/schema';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { usePosition } from '@/hooks/usePosition';
import { useTranslation } from '@/hooks/useTranslation';
import type { PositionNeed } from '@/services/device/position.types';
import { radius, space, usePalette } from '@/theme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { TextField } from '../form/TextField';
import { type MapHandle, type MapView, PlaceMap } from '../map/PlaceMap';
import { useAccuracyWords } from './useAccuracyWords';

export interface PositionPickerProps {
  initial?: Position | null;
  confirmLabel?: string;
  onPick: (position: Position) => void;
  /** Takes the device's answer to "Use my location", which otherwise moves the pin. */
  onLocated?: () => void;
  /** Says at once why the device gave no position, not only after the user asks for it. */
  explainsProblem?: boolean;
  need?: PositionNeed;
}

const decimals = 5;

/** Takes a position from a tap on the map, typed coordinates or the device. Works offline. */
export function PositionPicker({
  initial,
  confirmLabel,
  onPick,
  onLocated,
  explainsProblem = false,
  need,
}: PositionPickerProps) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { border } = usePalette();
  const device = usePosition({ ask: false });
  const accuracyWords = useAccuracyWords();
  const map = useRef<MapHandle>(null);
  const view = useRef<MapView>(null);
  const write = (position: Position) => formatCoordinates(position, language, decimals);
  const [text, setText] = useState(initial ? write(initial) : '');
  const [fit, setFit] = useState(() => [initial ?? device.position].filter((at) => at !== null));
  const [isChecked, setChecked] = useState(false);
  const [hasAsked, setAsked] = useState(explainsProblem);

  const reading = readCoordinates(text);
  const pin = 'position' in reading ? reading.position : null;
  const isPinAtDevice = device.position !== null && text === write(device.position);
  const accuracy =
    isPinAtDevice && device.accuracyM !== undefined ? accuracyWords(device.accuracyM) : undefined;

  const type = (typed: string) => {
    setText(typed);
    setChecked(false);
    const read = readCoordinates(typed);
    if ('position' in read && view.current && !boundsContain(view.current.bounds, read.position))
      map.current?.centreOn(read.position);
  };
  const locate = async () => {
    const position = await device.locate(need);
    setAsked(true);
    if (!position) return;
    setText(write(position));
    setFit([position]);
    onLocated?.();
  };
  const submit = () => (pin ? onPick(pin) : setChecked(true));
  const height = Math.max(180, Math.min(420, useWindowDimensions().height * 0.32));

  return (
    <View style={styles.picker}>
      {hasAsked && device.problem && <Banner message={t(`map.problems.${device.problem}`)} />}
      {need === 'precise' && accuracy?.isVague && <Banner tone="warning" message={accuracy.text} />}
      <PlaceMap
        ref={map}
        label={t('map.pickerMap')}
        markers={pin ? [{ id: 'pin', position: pin, look: 'pin', label: t('map.pin') }] : undefined}
        here={device.source === 'device' ? device.position : null}
        fit={fit}
        onPress={(position) => setText(write(position))}
        onSettle={(settled) => (view.current = settled)}
        style={[styles.map, { height, borderColor: border }]}
      />
      <TextField
        label={t('map.coordinates')}
        hint={accuracy?.isVague === false ? accuracy.text : t('map.coordinatesHint')}
        error={
          'problem' in reading && (isChecked || 'readings' in reading)
            ? t(`map.coordinateProblems.${reading.problem}`)
            : undefined
        }
        value={text}
        onChangeText={type}
        onSubmitEditing={submit}
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
        enterKeyHint="done"
      />
      {'readings' in reading &&
        reading.readings
          .map(write)
          .map((meaning) => (
            <Button
              key={meaning}
              compact
              kind="outline"
              label={meaning}
              onPress={() => type(meaning)}
            />
          ))}
      <Button label={confirmLabel ?? t('map.usePosition')} onPress={submit} />
      <Button
        compact
        kind="quiet"
        icon={LocateFixed}
        label={t('map.useDevice')}
        busy={device.isLocating}
        onPress={() => void locate()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.md },
  map: { borderRadius: radius.card, borderWidth: 1 },
});
