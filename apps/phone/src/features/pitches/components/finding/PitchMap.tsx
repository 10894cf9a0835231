import type { Pitch, PitchType } from '@caravan/schema';
import Caravan from 'lucide-react-native/icons/caravan';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import Tent from 'lucide-react-native/icons/tent';
import TreePine from 'lucide-react-native/icons/tree-pine';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import type { Glyph } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import type { MapInsets } from '@/components/map/map.types';
import { type MapMarker, PlaceMap } from '@/components/map/PlaceMap';
import { PositionPickerModal } from '@/components/position/PositionPickerModal';
import { useFormat } from '@/hooks/useFormat';
import { usePitchWords } from '@/hooks/usePitchWords';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import type { PitchFinder } from '../../hooks/usePitchFinder';
import { boundsInside, isCluster, type Spot, spotsFor } from '../../markers';

type Props = PitchFinder['mapProps'] & {
  insets: MapInsets;
  onSelect: () => void;
  onOpen: (pitch: Pitch) => void;
};

const typeIcons: Record<PitchType, Glyph> = { campsite: Tent, aire: Caravan, free: TreePine };

function useMarkers(found: Props['found'], view: Props['view'], selected: Props['selected']) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = usePitchWords();
  const unrated = words.reviews(0);
  const others = found && view ? spotsFor(found, view, selected?.id) : [];
  const spots = selected ? [...others, selected] : others;

  function markerOf(spot: Spot): MapMarker {
    const at = { id: spot.id, position: spot };
    if (isCluster(spot)) {
      const shown = format.number(spot.count);
      const text =
        spot.count < 1000
          ? shown
          : t('pitches.thousands', {
              shown: format.number(spot.count / 1000, spot.count < 10_000 ? 1 : 0),
            });
      return { ...at, look: 'cluster', text, label: t('pitches.cluster', { shown }) };
    }
    const rating = spot.reviewCount > 0 ? words.rating(spot.avgRating) : undefined;
    return {
      ...at,
      look: 'badge',
      icon: rating ? Star : typeIcons[spot.type],
      text: rating,
      label: [spot.name, rating ? t('pitches.rated', { rating }) : unrated].join(', '),
      selected: spot === selected,
    };
  }

  return { spots, markers: spots.map(markerOf) };
}

export const PitchMap = memo(function PitchMap({
  map,
  insets,
  onSelect,
  onOpen,
  ...finder
}: Props) {
  const { t } = useTranslation();
  const { selected, place, found, view, lookAt, selectMarker } = finder;
  const [isPicking, setPicking] = useState(false);
  const { spots, markers } = useMarkers(found, view, selected);

  const pressMarker = (id: string) => {
    const spot = spots.find((candidate) => candidate.id === id);
    const inside = spot && isCluster(spot) && view && boundsInside(spot, view.bounds);
    if (inside) finder.goTo(inside);
    else if (id === selected?.id) onOpen(selected);
    else {
      selectMarker(id);
      onSelect();
    }
  };

  const locate = async () => {
    const position = await place.locate();
    if (position) lookAt(null);
    else setPicking(true);
  };

  return (
    <>
      <PlaceMap
        ref={map}
        label={t('pitches.map')}
        start={finder.start}
        insets={insets}
        markers={markers}
        route={finder.route}
        here={place.position}
        onPress={() => selectMarker(undefined)}
        onMarkerPress={pressMarker}
        onSettle={finder.onSettle}
        controls={
          <IconButton
            icon={LocateFixed}
            label={t('pitches.nearMe')}
            tone={place.isLocating ? 'muted' : 'accent'}
            aria-busy={place.isLocating}
            onPress={() => void locate()}
          />
        }
        style={StyleSheet.absoluteFill}
      />
      {finder.offersAreaSearch && (
        <View style={[styles.offer, { top: insets.top }]}>
          <Button
            compact
            icon={Search}
            label={t('pitches.searchArea')}
            onPress={finder.searchThisArea}
          />
        </View>
      )}
      <PositionPickerModal
        explainsProblem
        visible={isPicking}
        initial={place.position}
        onPick={(position) => {
          place.choose(position);
          lookAt(null);
        }}
        onClose={() => setPicking(false)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  offer: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: space.xl * 2,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
