import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useLoadWords } from '@/hooks/useLoadWords';
import { useTranslation } from '@/hooks/useTranslation';
import { itemGlyph } from '../../glyphs';
import type { Offer } from '../../offers';

interface Props {
  offer: Offer;
  placeName: string;
  packed: number;
  onPick: (offer: Offer) => void;
  onAdd: (offer: Offer) => void;
}

export const OfferRow = memo(function OfferRow({ offer, placeName, packed, onPick, onAdd }: Props) {
  const { name, massKg, typical } = offer;
  const { t } = useTranslation();
  const mass = useLoadWords().mass(massKg);
  const row = { icon: itemGlyph(offer), title: name, onPress: () => onPick(offer) };
  if (offer.isFitting) {
    return (
      <ListRow
        {...row}
        detail={t('load.item.fitting')}
        aside={<Icon glyph={ChevronRight} tone="muted" />}
      />
    );
  }
  return (
    <ListRow
      {...row}
      detail={`${typical ? t('load.item.typical', { mass }) : mass} · ${placeName}`}
      actions={
        <>
          {packed > 0 && (
            <View accessible role="img" aria-label={t('load.item.packed', { count: packed })}>
              <Badge tone="accent" label={`${packed} ×`} />
            </View>
          )}
          <IconButton
            repeatable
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
