import { distanceKm } from '@caravan/rules';
import type { Position } from '@caravan/schema';
import Building from 'lucide-react-native/icons/building';
import MapPin from 'lucide-react-native/icons/map-pin';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { View } from 'react-native';
import { ListRow } from '@/components/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { usePitchWords } from '@/hooks/usePitchWords';
import { useTranslation } from '@/hooks/useTranslation';
import type { Suggestion } from '../../hooks/useLandmarks';

const icons = { town: Building, lake: Waves, position: MapPin };

interface Props {
  places: Suggestion[];
  /** The distance from here tells places of one name apart. */
  origin: Position | null;
  onChoose: (place: Suggestion) => void;
}

export function Suggestions({ places, origin, onChoose }: Props) {
  const words = usePitchWords();
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View>
      {places.map((place) => (
        <ListRow
          key={`${place.lat},${place.lon}`}
          icon={icons[place.kind]}
          title={place.name}
          detail={[
            t(`pitches.landmarks.${place.kind}`),
            place.country && format.country(place.country),
            origin && words.distance(distanceKm(origin, place)),
          ]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => onChoose(place)}
        />
      ))}
    </View>
  );
}
