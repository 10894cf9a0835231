import { useWindowDimensions } from 'react-native';

/** Below this height, at the usual size of text, the planner has to scroll. */
const roomyHeight = 740;

export function useIsTight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < roomyHeight * Math.max(1, fontScale - 0.2);
}
