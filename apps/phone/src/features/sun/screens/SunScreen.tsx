import { dateField } from '@caravan/schema';
import { z } from 'zod';
import { AwaitingPosition } from '@/components/dial/AwaitingPosition';
import { usePlace } from '@/components/dial/usePlace';
import { PositionButton } from '@/components/position/PositionButton';
import { usePreference } from '@/hooks/usePreference';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { SunOrientation } from '../components/SunOrientation';

const datesSchema = z.object({ from: dateField, to: dateField, pickedOn: dateField });

export function SunScreen() {
  const { t } = useTranslation();
  const place = usePlace();
  const today = useToday();
  const [picked, pick] = usePreference('sunDates', datesSchema);
  if (!place) return <AwaitingPosition title={t('sun.title')} />;
  const stillStands = picked && (picked.to >= today || picked.pickedOn === today);
  return (
    <SunOrientation
      place={place}
      dates={stillStands ? picked : undefined}
      onDates={(dates) => pick(dates && { ...dates, pickedOn: today })}
      action={<PositionButton iconOnly />}
    />
  );
}
