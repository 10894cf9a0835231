import type { LoadStatus } from '@caravan/rules';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { space, type TextVariant } from '@/theme';
import { statusLooks } from '../status';

interface Props {
  status: LoadStatus;
  text: string;
  variant?: TextVariant;
}

/** Words in a status's colour, behind its icon. */
export const StatusText = memo(function StatusText({
  status,
  text,
  variant = 'captionStrong',
}: Props) {
  const { tone, icon } = statusLooks[status];
  return (
    <Row style={styles.row}>
      <Icon glyph={icon} tone={tone} size={variant === 'strong' ? 17 : 14} />
      <AppText variant={variant} tone={tone} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { gap: space.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
