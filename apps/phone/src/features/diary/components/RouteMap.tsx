import { thinRoute } from '@caravan/rules';
import type { LinePoint } from '@caravan/schema';
import { StyleSheet } from 'react-native';
import { PlaceMap, type MapMarker } from '@/components/map/PlaceMap';
import { useTranslation } from '@/hooks/useTranslation';
import { radius } from '@/theme';
import type { Stop } from '../journey';

interface Props {
  line: readonly LinePoint[];
  stops?: readonly Stop[];
  /** Fills a pane of its own, and so can take gestures. */
  fills?: boolean;
}

const mostPins = 40;

export function RouteMap({ line, stops, fills }: Props) {
  const { t } = useTranslation();
  const ends = thinRoute(line, 2).map((position, index): MapMarker => ({
    id: `end ${index}`,
    position,
    look: 'dot',
    label: t(index === 0 ? 'diary.route.first' : 'diary.route.last'),
  }));
  const pins = thinRoute(stops ?? [], mostPins).map((stop, index): MapMarker => ({
    id: `stop ${index}`,
    position: stop,
    look: 'pin',
    label: stop.name,
  }));
  return (
    <PlaceMap
      label={t('diary.route.map')}
      route={line}
      markers={[...ends, ...pins]}
      fit={[...line, ...(stops ?? [])]}
      still={!fills}
      style={[styles.map, fills ? styles.filling : styles.inline]}
    />
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radius.card },
  inline: { height: 220 },
  filling: { flex: 1 },
});
