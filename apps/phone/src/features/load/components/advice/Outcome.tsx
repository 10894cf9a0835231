import type { LoadAssessment, Outfit } from '@caravan/rules';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { useLoadWords } from '@/hooks/useLoadWords';
import { useTranslation } from '@/hooks/useTranslation';
import { StatusText } from '../StatusText';

/** The verdict and the figures that following advice would give. */
export function Outcome({ caravan, after }: { caravan: Outfit; after: LoadAssessment }) {
  const { t } = useTranslation();
  const words = useLoadWords();
  const { total, side } = words.figures(caravan, after);
  const tongue = words.tongue(caravan, after);
  return (
    <View testID="outcome">
      <AppText variant="caption" tone="muted">
        {t('load.advice.result', { tongue, total, side })}
      </AppText>
      <StatusText {...words.verdict(caravan, after)} />
    </View>
  );
}
