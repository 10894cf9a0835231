import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radius, space, tint, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import { Row } from './Row';

interface Props {
  message: string;
  tone?: 'accent' | 'good' | 'warning' | 'bad';
  icon?: Glyph;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, tone = 'accent', icon, action }: Props) {
  const color = usePalette()[tone];
  const isProblem = tone === 'warning' || tone === 'bad';
  useAnnouncement(tone === 'bad' ? message : undefined);
  return (
    <Row
      wrap
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tint(color) }]}
    >
      <Row style={styles.content}>
        <Icon glyph={icon ?? (isProblem ? TriangleAlert : Info)} tone={tone} />
        <AppText variant="captionStrong" style={styles.message}>
          {message}
        </AppText>
      </Row>
      {action && <Button compact kind="outline" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.md, borderRadius: radius.control, justifyContent: 'flex-end' },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  message: { flex: 1 },
});
