import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';

interface Props {
  icon: Glyph;
  title: string;
  /** What to do next. */
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: Props) {
  return (
    <View style={styles.state}>
      <Icon glyph={icon} tone="accent" size={40} />
      <AppText variant="heading" style={styles.words}>
        {title}
      </AppText>
      <AppText tone="muted" style={styles.words}>
        {message}
      </AppText>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  words: { textAlign: 'center', maxWidth: 420 },
});
