import { useState } from 'react';
import type { ScreenProps } from '@/hooks/screenProps';
import { SunOrientation } from '../components/SunOrientation';
import type { Dates } from '../sunPlan';

/** The sun at a pitch of the directory, wherever the phone is. */
export function SunHereScreen({ route: { params } }: ScreenProps<'SunHere'>) {
  const { from, to } = params;
  const [dates, setDates] = useState<Dates | undefined>(
    from === undefined ? undefined : { from, to: to ?? from },
  );
  return <SunOrientation place={params} dates={dates} onDates={setDates} />;
}
