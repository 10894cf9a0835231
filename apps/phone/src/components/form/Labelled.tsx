import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radius, size, space, usePalette } from '@/theme';
import { AppText } from '../AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A control with its label above, and its error and hint below. */
export function Labelled({
  label,
  hint,
  error,
  style,
  children,
}: Partial<FieldProps> & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <AppText variant="captionStrong" aria-hidden>
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? (
        <AppText variant="captionStrong" tone="bad" role="alert" aria-live="polite">
          {error}
        </AppText>
      ) : null}
      {hint ? (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** The box that every input sits in. */
export function useFieldBox(error: string | undefined, isFocused = false): StyleProp<ViewStyle> {
  const { surface, outline, accent, bad } = usePalette();
  const restingColor = isFocused ? accent : outline;
  return [
    styles.box,
    { backgroundColor: surface, borderColor: error ? bad : restingColor },
    isFocused && styles.focused,
  ];
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 1,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  focused: { borderWidth: 2, paddingHorizontal: space.md - 1, paddingVertical: 0 },
});
