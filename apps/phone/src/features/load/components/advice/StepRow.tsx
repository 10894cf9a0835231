import type { Outfit, Step } from '@caravan/rules';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { Choice } from '@/components/Choice';
import { Row } from '@/components/Row';
import { useTranslation } from '@/hooks/useTranslation';
import { space, themed } from '@/theme';
import { useAdviceWords } from '../../hooks/useAdviceWords';

interface Props {
  caravan: Outfit;
  step: Step;
  isDone: boolean;
  onTick: (isDone: boolean) => void;
  onRedirect: (to: 'car' | 'home') => void;
  onRefuse: () => void;
}

const leastWordsWidth = 165;

export function StepRow({ caravan, step, isDone, onTick, onRedirect, onRefuse }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const words = useAdviceWords(caravan).step(step);
  const leavesCaravan =
    step.kind === 'carry' && step.from !== 'car' && (step.to === 'car' || step.to === 'home');
  const refuse = (
    <Button compact kind="quiet" label={t('load.advice.notThat')} onPress={onRefuse} />
  );
  return (
    <View testID="step" style={styles.step}>
      <Row wrap style={styles.line}>
        <View style={[styles.words, { flexBasis: leastWordsWidth * fontScale }]}>
          <CheckRow
            {...words}
            tone={isDone ? 'muted' : undefined}
            checked={isDone}
            onChange={onTick}
          />
        </View>
        {!isDone && !leavesCaravan && refuse}
      </Row>
      {!isDone && leavesCaravan && (
        <Row wrap spread style={styles.choices}>
          <Choice
            hideLabel
            label={t('load.steps.whereTo', { name: step.name })}
            value={step.to as 'car' | 'home'}
            onChange={onRedirect}
            options={(['car', 'home'] as const).map((value) => ({
              value,
              label: t(`load.steps.${value}`),
            }))}
          />
          {refuse}
        </Row>
      )}
    </View>
  );
}

const useStyles = themed(({ border }) => ({
  step: {
    paddingVertical: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: border,
  },
  line: { gap: 0, justifyContent: 'flex-end' },
  words: { flexGrow: 1, flexShrink: 1 },
  choices: { paddingLeft: space.xl + space.md, paddingBottom: space.xs, gap: 0 },
}));
