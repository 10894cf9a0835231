import { highestRampMm, planLevelling, type Tilt } from '@caravan/rules';
import type { Caravan } from '@caravan/schema';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { usePaced, type Paced } from '@/components/dial/paced';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

/** The next thing to do, large, and what follows it. */
export function LevelAdvice({ written, caravan }: { written: Paced<Tilt>; caravan: Caravan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const tilt = usePaced(written, (shown) => shown);
  const { wheel, coupling } = planLevelling(caravan, tilt);
  const [step, nextStep] = [
    wheel && { action: t(`level.raiseWheel.${wheel.side}`), mm: wheel.raiseMm },
    coupling && { action: t(`level.coupling.${coupling.direction}`), mm: coupling.byMm },
  ].flatMap((found) =>
    found ? [{ action: found.action, height: format.quantity(found.mm, 'length') }] : [],
  );
  const action = step?.action ?? t('level.nothingToRaise');
  const isTooHigh = wheel !== null && wheel.raiseMm > highestRampMm;
  useAnnouncement(action);

  return (
    <View testID="level-advice" style={styles.advice}>
      {/* Only the words are announced: the height changes many times a second. */}
      <AppText variant="heading" aria-live="polite" style={styles.words}>
        {action}
      </AppText>
      <AppText
        variant="hero"
        tone={isTooHigh ? 'warning' : step ? 'text' : 'good'}
        style={styles.words}
      >
        {step?.height ?? t('level.isLevel')}
      </AppText>
      {isTooHigh ? (
        <AppText variant="captionStrong" tone="warning" style={styles.words}>
          {t('level.tooHigh', { most: format.quantity(highestRampMm, 'length') })}
        </AppText>
      ) : (
        <AppText variant="caption" tone="muted" style={styles.words}>
          {nextStep ? t('level.then', nextStep) : t('level.steadiesLast')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  advice: { minHeight: 88, justifyContent: 'center' },
  words: { textAlign: 'center' },
});
