import type { Caravan } from '@caravan/schema';
import type { ReactNode } from 'react';
import { NoCaravan } from '@/components/NoCaravan';
import { Screen } from '@/components/Screen';
import { useRecord } from '@/hooks/useRecords';

interface Props {
  caravanId: string;
  title: string;
  children: (caravan: Caravan) => ReactNode;
}

/** A screen about one caravan, which another device may have deleted. */
export function WithCaravan({ caravanId, title, children }: Props) {
  const caravan = useRecord('caravan', caravanId);
  if (caravan) return children(caravan);
  return (
    <Screen title={title}>
      <NoCaravan />
    </Screen>
  );
}
