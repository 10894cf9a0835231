import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type Glyph } from '@/components/Icon';
import { themed } from '@/theme';
import type { Disc } from '../../tokenLayout';

interface Props extends Disc {
  /** Without one, the token shows `text`. */
  glyph?: Glyph;
  text?: string;
  look: 'loose' | 'fixed' | 'advised' | 'lifted';
  testID?: string;
}

/** A thing on the plan. Memoised by hand, as the compiler does not look into a mapped list. */
export const Token = memo(function Token({ x, y, size, glyph, text, look, testID }: Props) {
  const looks = useLooks();
  const disc = { left: x - size / 2, top: y - size / 2, width: size, height: size };
  return (
    <View testID={testID} style={[styles.token, looks[look], disc]}>
      {glyph ? (
        <Icon glyph={glyph} tone={tones[look]} size={Math.round(size * 0.6)} />
      ) : (
        <AppText variant="credit" maxFontSizeMultiplier={1}>
          {text}
        </AppText>
      )}
    </View>
  );
});

const tones = { loose: 'text', fixed: 'muted', advised: 'onPrimary', lifted: 'muted' } as const;

const useLooks = themed(({ isDark, border, surface, outline, background, primary, accent }) => ({
  loose: {
    backgroundColor: isDark ? `${outline}CC` : surface,
    borderColor: isDark ? surface : outline,
  },
  fixed: { backgroundColor: isDark ? background : border, borderColor: border },
  advised: { backgroundColor: primary, borderColor: accent, borderWidth: 2 },
  lifted: { borderColor: outline, borderStyle: 'dashed' },
}));

const styles = StyleSheet.create({
  token: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 99,
    borderWidth: 1,
  },
});
