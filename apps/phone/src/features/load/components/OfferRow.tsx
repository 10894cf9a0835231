import { mayBeInEmptyMass } from '@caravan/rules';
import type { ZoneCode } from '@caravan/schema';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useTranslation } from '@/hooks/useTranslation';
import { useLoadWords } from '../hooks/useLoadWords';
import type { Offer } from '../offers';

interface Props {
  offer: Offer;
  zone: ZoneCode;
  packed: number;
  onPick: (offer: Offer) => void;
  onAdd: (offer: Offer) => void;
}

export const OfferRow = memo(function OfferRow({ offer, zone, packed, onPick, onAdd }: Props) {
  const { name, massKg, typical } = offer;
  const { t } = useTranslation();
  const mass = useLoadWords().mass(massKg);
  const facts = [
    typical ? t('load.item.typical', { mass }) : mass,
    zone,
    typical && mayBeInEmptyMass(typical) && t('load.item.mayBeCounted'),
  ];
  return (
    <ListRow
      title={name}
      detail={facts.filter(Boolean).join(' · ')}
      onPress={() => onPick(offer)}
      actions={
        <>
          {packed > 0 && (
            <View accessible role="img" aria-label={t('load.item.packed', { count: packed })}>
              <Badge tone="accent" label={`${packed} ×`} />
            </View>
          )}
          <IconButton
            icon={Plus}
            tone="accent"
            label={t('load.item.addOne', { name })}
            onPress={() => onAdd(offer)}
          />
        </>
      }
    />
  );
});
