import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Tone } from '@/theme';
import { AppText } from '../AppText';

const STEADY_MS = 700;
/** More would push the dial out of view. */
const MOST_HINT_SCALE = 1.4;

/** Says the words of the screen in view once they hold still, so as not to chase every degree. */
function Spoken({ words }: { words: string }) {
  const navigation = useContext(NavigationContext);
  const [spoken, setSpoken] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => {
      if (navigation?.isFocused() !== false) setSpoken(words);
    }, STEADY_MS);
    return () => clearTimeout(timer);
  }, [words, navigation]);
  useAnnouncement(spoken);
  return <View role="status" aria-live="polite" aria-label={spoken} style={styles.unseen} />;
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
      <Spoken words={words} />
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
          maxFontSizeMultiplier={MOST_HINT_SCALE}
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
