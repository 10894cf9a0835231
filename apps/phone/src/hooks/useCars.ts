import type { CarFacts } from '@caravan/rules';
import { carFigures, type Caravan } from '@caravan/schema';
import { derivedId } from '@/store/records';
import { useRecords } from './useRecords';
import { useTranslation } from './useTranslation';

/** The id of the car whose figures a caravan still holds itself, the same on every device. */
export const heldCarId = (caravan: Pick<Caravan, 'id'>): string => derivedId(caravan.id, 'tow-car');

/** The household's cars. Those that a caravan holds become records when they are first edited. */
export function useCars(): readonly CarFacts[] {
  const { t } = useTranslation();
  const stored = useRecords('car');
  const held = useRecords('caravan').flatMap((caravan) => {
    if (!caravan.towCar) return [];
    const id = heldCarId(caravan);
    const name = t('caravans.heldCar', { caravan: caravan.name.slice(0, 40) });
    // The editor asked for field G of the registration paper, which counts the driver.
    const includesDriver = caravan.region === 'europe';
    return stored.some((car) => car.id === id)
      ? []
      : [{ ...carFigures.parse(caravan.towCar), includesDriver, id, name }];
  });
  return held.length > 0 ? [...stored, ...held] : stored;
}
