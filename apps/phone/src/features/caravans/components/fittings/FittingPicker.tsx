import { type Outfit, usualFitting, usualFittings } from '@caravan/rules';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Choice } from '@/components/Choice';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/sheet/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { fittingIcons, quantityOf } from '../../hooks/useFittingWords';
import type { FittingStart } from './FittingSheet';

const groups = {
  gas: ['gas'],
  water: ['tank'],
  equipment: ['equipment', 'battery'],
  racks: ['drawbarRack', 'rearRack'],
} as const;
type Group = keyof typeof groups;

interface Props {
  outfit: Outfit;
  onPick: (start: FittingStart) => void;
  onClose: () => void;
}

export function FittingPicker({ outfit, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [group, setGroup] = useState<Group>('gas');
  const usual = usualFittings
    .map((entry) => usualFitting(entry, outfit.region, format.language))
    .filter(({ kind }) => groups[group].some((other) => other === kind))
    .filter(({ kind }) => !outfit.racks.some(({ code }) => code === kind));
  const model = usual.find(({ kind }) => kind === groups[group][0]);

  return (
    <Sheet
      tall
      title={t('caravans.fittings.add')}
      subtitle={t('caravans.fittings.typical')}
      onClose={onClose}
      footer={
        group !== 'racks' &&
        model && (
          <Button
            kind="outline"
            icon={Plus}
            label={t('caravans.fittings.other')}
            onPress={() => onPick({ ...model, name: '', catalogueId: null, massKg: undefined })}
          />
        )
      }
    >
      <Choice
        hideLabel
        label={t('caravans.fittings.kind')}
        options={(Object.keys(groups) as Group[]).map((value) => ({
          value,
          label: t(`caravans.fittings.groups.${value}`),
        }))}
        value={group}
        onChange={setGroup}
      />
      <List
        key={group}
        data={usual}
        keyExtractor={({ name }) => name}
        ListEmptyComponent={<AppText tone="muted">{t('caravans.fittings.bothRacks')}</AppText>}
        renderItem={({ item }) => (
          <ListRow
            icon={fittingIcons[item.kind]}
            title={item.name}
            aside={
              <AppText tone="muted">{format.quantity(item.massKg, quantityOf(item.kind))}</AppText>
            }
            onPress={() => onPick(item)}
          />
        )}
      />
    </Sheet>
  );
}
