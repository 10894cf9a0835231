import { useWindowDimensions } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';

/** Whether a drawing goes beside its words. On an upright tablet it is larger between them. */
export function useIsSideBySide(): boolean {
  const { width, height } = useWindowDimensions();
  return useIsWide() && width > height;
}
