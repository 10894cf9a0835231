import { ActivityIndicator } from 'react-native';
import { radius, size, space, themed, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const tones = { primary: 'onPrimary', outline: 'text', quiet: 'accent', danger: 'bad' } as const;

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  kind?: keyof typeof tones;
  icon?: Glyph;
  compact?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  compact,
  busy,
  onPress,
  style,
  ...props
}: Props) {
  const palette = usePalette();
  const tone = tones[kind];
  const styles = useStyles();
  return (
    <Tappable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, compact && styles.compact, styles[kind], style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon glyph={icon} tone={tone} />
      )}
      <AppText variant="strong" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themed(({ primary, outline, bad }) => ({
  button: {
    minHeight: size.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  primary: { backgroundColor: primary },
  outline: { borderColor: outline },
  quiet: {},
  danger: { borderColor: bad },
  compact: { minHeight: size.target, paddingHorizontal: space.md, borderRadius: radius.chip },
  label: { flexShrink: 1, textAlign: 'center' },
}));
