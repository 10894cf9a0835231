import { type CarFacts, outfitOf } from '@caravan/rules';
import type { Caravan } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import Car from 'lucide-react-native/icons/car';
import Plus from 'lucide-react-native/icons/plus';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useCaravanRecords } from '@/hooks/useOutfit';
import { useTranslation } from '@/hooks/useTranslation';
import { changeRecords } from '@/store/records';
import { useCarChanges } from '../../hooks/useCarChanges';

export function CarList({ caravan }: { caravan: Caravan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const records = useCaravanRecords(caravan);
  const usual = outfitOf(records).car;
  const { hitch } = useCarChanges();
  const open = (carId?: string) =>
    navigation.navigate('CarEditor', { caravanId: caravan.id, carId });
  const summaryOf = (car: CarFacts) =>
    (['towingLimitKg', 'maxTongueKg', 'gvmKg'] as const)
      .flatMap((name) => {
        const kg = car[name];
        return kg
          ? t(`caravans.cars.summary.${name}`, { mass: format.quantity(kg, 'mass', 0) })
          : [];
      })
      .join(' · ') || t('caravans.cars.noFigures');

  return (
    <Screen
      title={t('caravans.cars.title')}
      subtitle={caravan.name}
      footer={<Button icon={Plus} label={t('caravans.cars.add')} onPress={() => open()} />}
    >
      {records.cars.length === 0 && (
        <EmptyState
          icon={Car}
          title={t('caravans.cars.none')}
          message={t('caravans.cars.noneHelp')}
        />
      )}
      {records.cars.map((car) => (
        <Card key={car.id} selected={car.id === usual?.id}>
          <ListRow
            icon={Car}
            title={car.name}
            detail={summaryOf(car)}
            onPress={() => open(car.id)}
          />
          {car.id === usual?.id ? (
            <Badge tone="accent" label={t('caravans.cars.usual')} />
          ) : (
            <Button
              compact
              kind="outline"
              label={t('caravans.cars.makeUsual')}
              onPress={() => changeRecords([hitch(caravan, car.id, usual)])}
            />
          )}
        </Card>
      ))}
    </Screen>
  );
}
