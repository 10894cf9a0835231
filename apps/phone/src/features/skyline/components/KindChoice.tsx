import { obstacleKinds, type ObstacleKind } from '@caravan/rules';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';

interface Props {
  value: ObstacleKind;
  onChange: (kind: ObstacleKind) => void;
}

/** Tighter than a Choice, so that all four fit one row of a small phone. */
export function KindChoice({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Row wrap role="radiogroup" aria-label={t('skyline.kind')}>
      {obstacleKinds.map((kind) => (
        <Chip
          key={kind}
          role="radio"
          label={t(`skyline.kinds.${kind}`)}
          selected={kind === value}
          onPress={() => onChange(kind)}
          style={styles.chip}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, paddingHorizontal: space.xs } });
