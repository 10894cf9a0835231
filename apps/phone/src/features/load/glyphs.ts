import { iconOf, type FittingAboard, type ItemIcon } from '@caravan/rules';
import Armchair from 'lucide-react-native/icons/armchair';
import Baby from 'lucide-react-native/icons/baby';
import Backpack from 'lucide-react-native/icons/backpack';
import Battery from 'lucide-react-native/icons/battery';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Cable from 'lucide-react-native/icons/cable';
import Coffee from 'lucide-react-native/icons/coffee';
import Cog from 'lucide-react-native/icons/cog';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Dices from 'lucide-react-native/icons/dices';
import Dog from 'lucide-react-native/icons/dog';
import Droplet from 'lucide-react-native/icons/droplet';
import Fan from 'lucide-react-native/icons/fan';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Hammer from 'lucide-react-native/icons/hammer';
import Lock from 'lucide-react-native/icons/lock';
import Package from 'lucide-react-native/icons/package';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Snowflake from 'lucide-react-native/icons/snowflake';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Sun from 'lucide-react-native/icons/sun';
import Table from 'lucide-react-native/icons/table';
import Tent from 'lucide-react-native/icons/tent';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Tv from 'lucide-react-native/icons/tv';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Utensils from 'lucide-react-native/icons/utensils';
import Volleyball from 'lucide-react-native/icons/volleyball';
import Wine from 'lucide-react-native/icons/wine';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Glyph } from '@/components/Icon';

const glyphs: Record<ItemIcon, Glyph> = {
  Armchair,
  Baby,
  Backpack,
  Battery,
  BedDouble,
  Bike,
  BookOpen,
  BriefcaseMedical,
  Cable,
  Coffee,
  Cog,
  CookingPot,
  Dices,
  Dog,
  Droplet,
  Fan,
  Flame,
  Footprints,
  Hammer,
  Lock,
  Package,
  Refrigerator,
  SatelliteDish,
  Shirt,
  ShoppingBasket,
  ShowerHead,
  Snowflake,
  SprayCan,
  Sun,
  Table,
  Tent,
  TriangleRight,
  Tv,
  Umbrella,
  Utensils,
  Volleyball,
  Wine,
  Wrench,
};

const fittingGlyphs = {
  gas: Flame,
  tank: Droplet,
  battery: Battery,
  drawbarRack: Bike,
  rearRack: Bike,
};

export const itemGlyph = ({ name }: { name: string }): Glyph => glyphs[iconOf(name)];

export function fittingGlyph({ kind, name }: Pick<FittingAboard, 'kind' | 'name'>): Glyph {
  if (kind !== 'equipment') return fittingGlyphs[kind];
  const icon = iconOf(name);
  return icon === 'Package' ? Cog : glyphs[icon];
}
