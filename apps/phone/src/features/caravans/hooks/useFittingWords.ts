import { fittingKg, includableKinds, isRack, type Outfit, zoneName } from '@caravan/rules';
import type { Fitting, FittingKind, FittingSpot, ZoneCode } from '@caravan/schema';
import Battery from 'lucide-react-native/icons/battery';
import Bike from 'lucide-react-native/icons/bike';
import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Glyph } from '@/components/Icon';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

export const fittingIcons: Record<FittingKind, Glyph> = {
  gas: Flame,
  tank: Droplet,
  battery: Battery,
  equipment: Wrench,
  drawbarRack: Bike,
  rearRack: Bike,
};

/** Water is spoken of by volume. */
export const quantityOf = (kind: FittingKind) => (kind === 'tank' ? 'volume' : 'mass');

export function useFittingWords({ zones, included }: Outfit) {
  const { t } = useTranslation();
  const format = useFormat();

  function spot(code: FittingSpot): string {
    const zone = zones.find((other) => other.code === code);
    if (zone) return zoneName(zone, format.language);
    return t(`caravans.fittings.spots.${code as Exclude<FittingSpot, ZoneCode>}`);
  }

  function detail({ kind, usual, massKg, limitKg, xMm, spot: code }: Fitting): string {
    const size = format.quantity(massKg, quantityOf(kind));
    if (isRack(kind)) {
      if (!limitKg) return t('caravans.fittings.noLimit');
      return t('caravans.fittings.carries', { mass: format.quantity(limitKg, 'mass') });
    }
    const distance = format.quantity(Math.abs(xMm ?? 0), 'length');
    const where =
      xMm === null
        ? spot(code)
        : t(`caravans.fittings.${xMm < 0 ? 'behind' : 'ahead'}`, { distance });
    if (kind === 'tank') return `${format.amount(usual, 'volume')} / ${size} · ${where}`;
    return usual === 1 ? where : `${usual} × ${size} · ${where}`;
  }

  const parts = includableKinds.flatMap((kind) => {
    const kg = included?.[kind];
    const amount = format.quantity(kg ?? 0, quantityOf(kind));
    return kg ? `${t(`caravans.included.kinds.${kind}`)} ${amount}` : [];
  });
  return {
    spot,
    detail,
    mass: (fitting: Fitting) => format.quantity(fittingKg(fitting, fitting.usual), 'mass'),
    included: parts.join(' · ') || t(`caravans.included.${included ? 'nothing' : 'unanswered'}`),
  };
}
