import type { CarFacts } from '@caravan/rules';
import type { Caravan } from '@caravan/schema';
import { heldCarId } from '@/hooks/useCars';
import { useRecords } from '@/hooks/useRecords';
import { editOf, type RecordChange } from '@/store/records';

/** The tongue load limit that a caravan holds was its last car's, so for the next it is a guess. */
const withLimitInDoubt = ({ estimates }: Caravan) => ({
  estimates: [...new Set([...estimates, 'carMaxTongueKg' as const])],
});

/** What happens to caravans when cars come and go. */
export function useCarChanges() {
  const caravans = useRecords('caravan');
  const firstCarId = useRecords('car')[0]?.id;
  const holds = (caravan: Caravan, carId: string) => caravan.towCar && heldCarId(caravan) === carId;
  return {
    hitch: (caravan: Caravan, carId: string, before: CarFacts | undefined): RecordChange =>
      editOf('caravan', caravan, { carId, ...(before && withLimitInDoubt(caravan)) }),

    /** Takes a car's figures off the caravan that held them, now that it is a record. */
    release: (carId: string): RecordChange[] =>
      caravans
        .filter((caravan) => holds(caravan, carId))
        .map((caravan) =>
          editOf('caravan', caravan, { towCar: null, carId: caravan.carId ?? carId }),
        ),

    remove: (carId: string): RecordChange[] => [
      { type: 'car', id: carId, data: null },
      ...caravans.flatMap((caravan) => {
        const isHeld = holds(caravan, carId);
        const isUsual =
          (caravan.carId ?? (caravan.towCar ? heldCarId(caravan) : firstCarId)) === carId;
        const fields = {
          ...(isHeld && { towCar: null }),
          ...(isUsual && { carId: null, ...withLimitInDoubt(caravan) }),
        };
        return isHeld || isUsual ? [editOf('caravan', caravan, fields)] : [];
      }),
    ],
  };
}
