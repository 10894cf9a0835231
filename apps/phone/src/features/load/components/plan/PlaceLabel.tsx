import type { Place } from '@caravan/rules';
import Car from 'lucide-react-native/icons/car';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import type { Rect } from '@/components/floor-plan/planFrame';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { radius, space, usePalette, type Tone } from '@/theme';
import type { PlanPlace } from '../../planPlaces';

interface Props {
  at: PlanPlace;
  title: string;
  /** Where it is; during a drag, what speaks against it. */
  note: string;
  noteTone: Tone;
  /** Its mass; during a drag, the tongue load that a drop gives. */
  figure: string;
  tone: Tone;
  code?: string;
  onOpen: (place: Place) => void;
}

const box = ({ x, y, width, height }: Rect) => ({ left: x, top: y, width, height });
const narrowWidth = 100;
// The plan cannot grow sideways, and each place's sheet has the same words at full size.
const small = { maxFontSizeMultiplier: 1.1 };

/** A place's name and mass beside the plan. */
export const PlaceLabel = memo(function PlaceLabel({
  at,
  title,
  note,
  noteTone,
  figure,
  tone,
  code,
  onOpen,
}: Props) {
  const palette = usePalette();
  const { place, area, label, isLeft } = at;
  const isCar = place === 'car';
  const isNarrow = label.width < narrowWidth;
  const side = isLeft && styles.towardsPlan;
  const framed = { borderColor: palette.border, backgroundColor: palette.surface };

  return (
    <>
      {place.endsWith('Rack') && (
        <View style={[styles.rack, box(area), { borderColor: palette.outline }]} />
      )}
      <Tappable
        testID={`zone-${place}`}
        onPress={() => onOpen(place)}
        style={[styles.label, box(label), isCar && [styles.car, framed]]}
      >
        {isCar && !isNarrow && <Icon glyph={Car} tone="muted" />}
        <View>
          <AppText
            {...small}
            variant={isNarrow ? 'tab' : 'chip'}
            style={[styles.name, side]}
            numberOfLines={3}
          >
            {title}
          </AppText>
          {note !== '' && (
            <AppText {...small} variant="note" tone={noteTone} style={side}>
              {note}
            </AppText>
          )}
          <AppText {...small} variant="strong" tone={tone} style={side}>
            {figure}
            {code && <AppText {...small} variant="note" tone="muted">{` ${code}`}</AppText>}
          </AppText>
        </View>
      </Tappable>
    </>
  );
});

const styles = StyleSheet.create({
  label: { position: 'absolute', justifyContent: 'center' },
  name: { lineHeight: 15 },
  towardsPlan: { textAlign: 'right' },
  car: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  rack: {
    position: 'absolute',
    borderWidth: 1.5,
    borderRadius: radius.badge,
    pointerEvents: 'none',
  },
});
