import { View, type ViewProps } from 'react-native';
import { radius, space, themed } from '@/theme';
import { Tappable } from './Tappable';

interface Props extends ViewProps {
  selected?: boolean;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
}

export function Card({ selected, onPress, style, ...props }: Props) {
  const styles = useStyles();
  const look = [styles.card, selected && styles.selected, style];
  return onPress ? (
    <Tappable onPress={onPress} style={look} {...props} />
  ) : (
    <View style={look} {...props} />
  );
}

const useStyles = themed(({ surface, border, accent }) => ({
  card: {
    padding: space.lg,
    gap: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: border,
    backgroundColor: surface,
  },
  selected: { borderWidth: 2, borderColor: accent, padding: space.lg - 1 },
}));
