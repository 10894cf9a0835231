import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Tone } from '@/theme';
import { AppText } from '../AppText';

const STEADY_MS = 700;
const NARROW_BELOW = 380;

/** The words once they have stopped changing, so that a screen reader does not chase every degree. */
function useSpoken(words: string): string | undefined {
  const [spoken, setSpoken] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSpoken(words), STEADY_MS);
    return () => clearTimeout(timer);
  }, [words]);
  useAnnouncement(spoken);
  return spoken;
}

/** The large answer above a dial. */
export function Headline({ words, detail, tone }: { words: string; detail: string; tone?: Tone }) {
  const isNarrow = useWindowDimensions().width < NARROW_BELOW;
  return (
    <View>
      <View role="status" aria-live="polite" aria-label={useSpoken(words)} style={styles.unseen} />
      <AppText
        testID="headline"
        variant={isNarrow ? 'narrowHero' : 'hero'}
        tone={tone}
        style={styles.centred}
      >
        {words}
      </AppText>
      <AppText variant="caption" tone="muted" style={[styles.centred, styles.detail]}>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1 },
  centred: { textAlign: 'center' },
  // Two lines, so that the dial does not jump when the words change.
  detail: { minHeight: 36 },
});
