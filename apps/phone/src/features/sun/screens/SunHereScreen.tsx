import type { ScreenProps } from '@/hooks/screenProps';
import { useActiveCaravan } from '@/hooks/useActiveCaravan';
import { SunOrientation } from '../components/SunOrientation';

export function SunHereScreen({ route: { params } }: ScreenProps<'SunHere'>) {
  const { caravan } = useActiveCaravan();
  return <SunOrientation position={params.position} caravan={caravan} />;
}
