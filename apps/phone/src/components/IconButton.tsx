import { StyleSheet } from 'react-native';
import { radius, usePalette, type Tone } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: Glyph;
  /** What a screen reader says. */
  label: string;
  tone?: Tone;
  filled?: boolean;
  /** Without ground and border, for use inside a row or field. */
  bare?: boolean;
}

export function IconButton({ icon, label, tone, filled, bare, style, ...props }: Props) {
  const { surface, border } = usePalette();
  return (
    <Tappable
      aria-label={label}
      style={[
        styles.button,
        !bare && { backgroundColor: surface, borderColor: border, borderWidth: 1 },
        style,
      ]}
      {...props}
    >
      <Icon glyph={icon} tone={tone} filled={filled} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
