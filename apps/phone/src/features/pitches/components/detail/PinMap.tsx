import type { Position } from '@caravan/schema';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { PlaceMap } from '@/components/map/PlaceMap';
import { useTranslation } from '@/hooks/useTranslation';
import { radius } from '@/theme';

/** A small map of one place, which a page scrolls past. */
export function PinMap({ lat, lon }: Position) {
  const { t } = useTranslation();
  const shown = useMemo(() => {
    const position = { lat, lon };
    const pin = { id: 'pitch', position, look: 'pin', label: t('pitch.title') } as const;
    return { fit: [position], markers: [pin] };
  }, [lat, lon, t]);
  return <PlaceMap still label={t('pitch.location.map')} style={styles.map} {...shown} />;
}

const styles = StyleSheet.create({ map: { height: 170, borderRadius: radius.chip } });
