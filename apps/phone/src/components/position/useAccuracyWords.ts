import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

/** Beyond this, a point may lie on the next campsite or the next road. */
const vagueBeyondM = 100;

/** How good a fix is, in words, and whether it is too vague to store unchecked. */
export function useAccuracyWords() {
  const { t } = useTranslation();
  const format = useFormat();
  return (accuracyM: number) => {
    const isVague = accuracyM > vagueBeyondM;
    const distance =
      accuracyM < 1000
        ? format.quantity(Math.max(1, accuracyM) * 1000, 'span', 0)
        : format.quantity(accuracyM / 1000, 'distance');
    return { isVague, text: t(isVague ? 'map.vague' : 'map.accuracy', { distance }) };
  };
}
