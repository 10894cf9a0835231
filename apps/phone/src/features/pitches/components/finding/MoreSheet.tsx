import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Route from 'lucide-react-native/icons/route';
import { Divider } from 'react-native-paper';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/sheet/Sheet';
import { useTranslation } from '@/hooks/useTranslation';
import type { KeptAreas } from '../../hooks/useKeptAreas';
import type { PitchFinder } from '../../hooks/usePitchFinder';
import { OfflineAreas } from './OfflineAreas';

interface Props {
  finder: PitchFinder;
  kept: KeptAreas;
  onAdd: () => void;
  onClose: () => void;
}

export function MoreSheet({ finder, kept, onAdd, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const close = (then?: () => void) => {
    kept.dismiss();
    onClose();
    then?.();
  };
  return (
    <Sheet title={t('pitches.title')} onClose={() => close()}>
      <ListRow
        icon={Bookmark}
        title={t('pitch.lists.title')}
        detail={t('pitch.lists.help')}
        onPress={() => close(() => navigation.navigate('SavedLists'))}
      />
      <ListRow
        icon={MapPinPlus}
        title={t('pitches.add')}
        detail={t('pitches.addHelp')}
        onPress={() => close(onAdd)}
      />
      <ListRow
        icon={Route}
        title={t('pitches.sharedTrips')}
        detail={t('pitches.sharedTripsHelp')}
        onPress={() => close(() => navigation.navigate('SharedTrips'))}
      />
      <Divider />
      {finder.view && (
        <OfflineAreas
          kept={kept}
          bounds={finder.view.bounds}
          onShow={(bounds) => close(() => finder.goTo(bounds))}
        />
      )}
    </Sheet>
  );
}
