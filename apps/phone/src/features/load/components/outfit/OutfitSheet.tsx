import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Choice } from '@/components/Choice';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/sheet/Sheet';
import { useCars } from '@/hooks/useCars';
import { useTranslation } from '@/hooks/useTranslation';
import type { SheetProps } from '../sheets/openSheet';
import { LimitsCard } from './LimitsCard';
import { OccupantsSheet } from './OccupantsSheet';
import { SwayCard } from './SwayCard';
import { useLoadSheet } from '../../hooks/useLoadSheet';
import { useOutfitWords } from '../../hooks/useOutfitWords';

const prompt = { compact: true, kind: 'outline', icon: Plus } as const;

/** Car and caravan together: their limits, the law, sway, and who rides along. */
export function OutfitSheet({ planner, show }: SheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { caravan, plan, items, load } = planner;
  const { car } = caravan;
  const cars = useCars();
  const outfitWords = useOutfitWords(caravan, load);
  const shareLoadSheet = useLoadSheet(planner, outfitWords);
  const [isSeating, setSeating] = useState(false);

  function openCar(carId?: string) {
    show();
    navigation.navigate('CarEditor', { caravanId: caravan.id, carId, planId: plan.id });
  }

  if (isSeating) return <OccupantsSheet planner={planner} onClose={() => setSeating(false)} />;
  return (
    <Sheet
      title={t('outfit.title')}
      subtitle={outfitWords.summary}
      onClose={() => show()}
      footer={<Button label={t('load.balance')} onPress={() => show({ kind: 'balance' })} />}
    >
      <LimitsCard planner={planner} outfitWords={outfitWords} />
      {!car && <Button {...prompt} label={t('outfit.crew.addCar')} onPress={() => openCar()} />}
      {car && !plan.occupants && (
        <Button {...prompt} label={t('outfit.crew.whoRides')} onPress={() => setSeating(true)} />
      )}
      <SwayCard caravan={caravan} items={items} />
      {outfitWords.lawNotes !== '' && (
        <AppText variant="small" tone="muted">
          {outfitWords.lawNotes}
        </AppText>
      )}
      {cars.length > 1 && (
        <Choice
          label={t('outfit.crew.whichCar')}
          value={car?.id}
          onChange={(carId) => planner.changePlan({ carId })}
          options={cars.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <View>
        <ListRow
          icon={Users}
          title={t('outfit.crew.occupants')}
          detail={outfitWords.crew}
          onPress={() => setSeating(true)}
        />
        {car && (
          <>
            <ListRow
              icon={CarFront}
              title={car.name}
              detail={t('outfit.crew.editCar')}
              onPress={() => openCar(car.id)}
            />
            <ListRow icon={Plus} title={t('outfit.crew.addCar')} onPress={() => openCar()} />
          </>
        )}
        <ListRow
          icon={Share}
          title={t('outfit.sheet.share')}
          detail={t('outfit.sheet.shareDetail')}
          onPress={() => void shareLoadSheet()}
        />
      </View>
    </Sheet>
  );
}
