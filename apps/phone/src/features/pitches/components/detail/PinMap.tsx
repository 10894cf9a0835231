import type { Position } from '@caravan/schema';
import { StyleSheet } from 'react-native';
import { PlaceMap } from '@/components/map/PlaceMap';
import { useTranslation } from '@/hooks/useTranslation';
import { radius } from '@/theme';

export const pinMapHeight = 170;

/** A small map of one place, which a page scrolls past. */
export function PinMap({ lat, lon }: Position) {
  const { t } = useTranslation();
  const position = { lat, lon };
  const pin = { id: 'pitch', position, look: 'pin', label: t('pitch.title') } as const;
  return (
    <PlaceMap
      still
      label={t('pitch.location.map')}
      style={styles.map}
      fit={[position]}
      markers={[pin]}
    />
  );
}

const styles = StyleSheet.create({ map: { height: pinMapHeight, borderRadius: radius.chip } });
