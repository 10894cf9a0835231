import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Tone } from '@/theme';
import { AppText } from '../AppText';

const STEADY_MS = 700;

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

interface Props {
  words: string;
  detail: string;
  tone?: Tone;
  /** A second small line. A warning takes its place. */
  hint?: string;
  warning?: string;
}

/** The large answer above a dial. */
export function Headline({ words, detail, tone, hint, warning }: Props) {
  return (
    <View style={styles.room}>
      <View role="status" aria-live="polite" aria-label={useSpoken(words)} style={styles.unseen} />
      <AppText testID="headline" variant="narrowHero" tone={tone} style={styles.centred}>
        {words}
      </AppText>
      <AppText testID="headline-detail" variant="caption" tone="muted" style={styles.centred}>
        {detail}
      </AppText>
      {(warning ?? hint) !== undefined && (
        <AppText
          variant={warning ? 'captionStrong' : 'caption'}
          tone={warning ? 'warning' : 'muted'}
          style={styles.centred}
        >
          {warning ?? hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Three lines, so that the dial does not jump when the words change.
  room: { minHeight: 74 },
  unseen: { position: 'absolute', width: 1, height: 1 },
  centred: { textAlign: 'center' },
});
