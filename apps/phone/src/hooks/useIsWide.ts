import { useWindowDimensions } from 'react-native';
import { size } from '@/theme';

/** Whether there is room for two columns: a tablet, or a phone on its side. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wideFrom;
}
