import { radius, themed, type Tone } from '@/theme';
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
  const styles = useStyles();
  return (
    <Tappable aria-label={label} style={[styles.button, !bare && styles.framed, style]} {...props}>
      <Icon glyph={icon} tone={tone} filled={filled} />
    </Tappable>
  );
}

const useStyles = themed(({ surface, border }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  framed: { backgroundColor: surface, borderColor: border, borderWidth: 1 },
}));
