import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import type { Remark } from '@/hooks/useLoadWords';
import { space, type TextVariant } from '@/theme';
import { statusLooks } from '../status';

/** Words in a status's colour, behind its icon. A guess never gets the tick. */
export function StatusText({
  status,
  guessed,
  text,
  variant = 'captionStrong',
}: Remark & { variant?: TextVariant }) {
  const { tone, icon } = statusLooks[status];
  const glyph = guessed && status === 'green' ? CircleQuestionMark : icon;
  return (
    <Row style={styles.row}>
      <Icon glyph={glyph} tone={tone} size={variant === 'strong' ? 16 : 14} />
      <AppText variant={variant} tone={tone} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
