import type { ObstacleKind } from '@caravan/rules';
import Building from 'lucide-react-native/icons/building';
import Mountain from 'lucide-react-native/icons/mountain';
import Shrub from 'lucide-react-native/icons/shrub';
import Trash from 'lucide-react-native/icons/trash';
import Trees from 'lucide-react-native/icons/trees';
import { useState } from 'react';
import { Button } from '@/components/Button';
import type { SkylinePart } from '@/components/dial/useSkyline';
import type { Glyph } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useTranslation } from '@/hooks/useTranslation';

const icons: Record<ObstacleKind, Glyph> = {
  trees: Trees,
  hedge: Shrub,
  building: Building,
  hill: Mountain,
};

/** The dial shows them all, and the one to correct is mostly the newest. */
const LATEST = 4;

interface Props {
  skyline: SkylinePart[];
  onEdit: (index: number) => void;
  onRemove: (part: SkylinePart) => void;
}

export function ObstacleList({ skyline, onEdit, onRemove }: Props) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const isFolded = !showsAll && skyline.length > LATEST + 1;
  return (
    <>
      {(isFolded ? skyline.slice(0, LATEST) : skyline).map((part, index) => {
        const [name, detail] = [t(`skyline.kinds.${part.kind}`), t('skyline.extent', part)];
        return (
          <ListRow
            key={skyline.length - index}
            icon={icons[part.kind]}
            title={name}
            detail={detail}
            onPress={() => onEdit(index)}
            actions={
              <IconButton
                bare
                icon={Trash}
                label={t('skyline.remove', { name, detail })}
                onPress={() => onRemove(part)}
              />
            }
          />
        );
      })}
      {isFolded && (
        <Button
          compact
          kind="quiet"
          label={t('skyline.showAll', { parts: skyline.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
