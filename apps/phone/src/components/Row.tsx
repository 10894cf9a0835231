import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface Props extends ViewProps {
  wrap?: boolean;
  /** Pushes the children to both ends. */
  spread?: boolean;
}

export function Row({ wrap, spread, style, ...props }: Props) {
  return (
    <View style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
