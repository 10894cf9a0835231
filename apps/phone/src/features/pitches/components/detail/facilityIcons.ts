import type { Facility } from '@caravan/schema';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Dog from 'lucide-react-native/icons/dog';
import Droplet from 'lucide-react-native/icons/droplet';
import Plug from 'lucide-react-native/icons/plug';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Toilet from 'lucide-react-native/icons/toilet';
import Trash from 'lucide-react-native/icons/trash';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import Wifi from 'lucide-react-native/icons/wifi';
import type { Glyph } from '@/components/Icon';

export const facilityIcons: Record<Facility, Glyph> = {
  power: Plug,
  water: Droplet,
  toilets: Toilet,
  showers: ShowerHead,
  waste: Trash,
  wifi: Wifi,
  dogs: Dog,
  pool: WavesLadder,
  wheelchair: Accessibility,
};
