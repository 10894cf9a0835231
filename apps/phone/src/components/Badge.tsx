import { StyleSheet } from 'react-native';
import { radius, space, tint, usePalette, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { Row } from './Row';

export function Badge({
  label,
  tone = 'muted',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}) {
  const color = usePalette()[tone];
  return (
    <Row style={[styles.badge, { backgroundColor: tint(color) }]}>
      {icon && <Icon glyph={icon} tone={tone} size={14} />}
      <AppText variant="captionStrong" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
