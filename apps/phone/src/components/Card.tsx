import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, usePalette } from '../theme';
import { Tappable } from './Tappable';

interface Props extends ViewProps {
  selected?: boolean;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
}

export function Card({ selected, onPress, style, ...props }: Props) {
  const { surface, border, accent } = usePalette();
  const look = [
    styles.card,
    { backgroundColor: surface, borderColor: selected ? accent : border },
    selected && styles.selected,
    style,
  ];
  return onPress ? (
    <Tappable onPress={onPress} style={look} {...props} />
  ) : (
    <View style={look} {...props} />
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.sm, borderRadius: radius.card, borderWidth: 1 },
  selected: { borderWidth: 2, padding: space.lg - 1 },
});
