import { stepsOf, type LoadAssessment, type Recommendation } from '@caravan/rules';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Tappable } from '@/components/Tappable';
import { useLoadWords } from '@/hooks/useLoadWords';
import { useTranslation } from '@/hooks/useTranslation';
import { size, space } from '@/theme';
import { useAdviceWords } from '../../hooks/useAdviceWords';
import { useNextSteps } from '../../hooks/useNextSteps';
import type { Planner } from '../../hooks/usePlanner';
import type { useSteps } from '../../hooks/useSteps';
import { statusLooks } from '../../status';
import type { ShowSheet } from '../sheets/openSheet';

interface Props {
  planner: Planner;
  /** Without it, the card rests. */
  advice: Recommendation | undefined;
  steps: ReturnType<typeof useSteps>;
  show: ShowSheet;
}

interface Content {
  title: string;
  detail: string;
  after?: LoadAssessment;
  onRefuse?: () => void;
  action?: { label: string; kind?: 'outline'; onPress: () => void };
}

function useContent({ planner, advice, steps: { begun, take }, show }: Props): Content {
  const { t } = useTranslation();
  const { caravan, items, load } = planner;
  const words = useAdviceWords(caravan);
  const nextSteps = useNextSteps(planner);

  const next = begun?.open[0];
  if (begun && next) {
    const { steps, open, rest } = begun;
    const place = { number: steps.length - open.length + 1, count: steps.length };
    return {
      title: words.step(next).title,
      detail: t('load.steps.place', place),
      after: rest.after,
      action: { label: t('load.steps.done'), onPress: () => take(begun, [next]) },
    };
  }

  if (items.length === 0) {
    const action = { label: t('load.advice.kits'), onPress: () => show({ kind: 'kits' }) };
    const welcome = { title: t('load.advice.empty'), detail: t('load.advice.emptyDetail') };
    const isPastLimit = advice && load.verdict.status === 'red';
    return { ...(isPastLimit ? words.advice(advice, items) : welcome), action };
  }

  if (!advice) {
    const { key, status } = load.verdict;
    if (key in nextSteps) {
      const guess = key as keyof typeof nextSteps;
      const addPeople = {
        label: t('load.next.enterPeople'),
        onPress: () => show({ kind: 'outfit' }),
      };
      const step = guess === 'checkCar' && load.tightest ? addPeople : nextSteps[guess];
      const action = { ...step, kind: 'outline' } as const;
      return { title: t('load.advice.rests'), detail: t(`load.next.${guess}`), action };
    }
    const [mood, sheet] =
      status === 'green' ? (['rests', 'list'] as const) : (['stuck', 'outfit'] as const);
    return {
      title: t(`load.advice.${mood}`),
      detail: t(`load.advice.${mood}Detail`),
      action: {
        label: t(`load.advice.${mood}Action`),
        kind: 'outline',
        onPress: () => show({ kind: sheet }),
      },
    };
  }

  if (advice.kind === 'explain') {
    // A guessed limit is the likeliest cause of these two, and the quickest to put right.
    const mayBeLimit =
      caravan.doubts.limit && ['noGreenBand', 'emptyNoseHeavy'].includes(advice.obstacle);
    return { ...words.obstacle(advice), action: mayBeLimit ? nextSteps.checkLimit : undefined };
  }
  const { after } = advice;
  if (advice.kind === 'addAtFront') {
    const onPress = () => show({ kind: 'place', place: advice.zone });
    return {
      ...words.advice(advice, items),
      after,
      action: { label: t('load.advice.add'), onPress },
    };
  }
  if (advice.kind === 'move') {
    return {
      ...words.advice(advice, items),
      after,
      action: { label: t('load.apply'), onPress: () => planner.follow(advice) },
      onRefuse: () => stepsOf(caravan, items, advice).forEach((step) => planner.refuse(step)),
    };
  }
  // The full search may need fewer moves than the quick one behind this card.
  const action =
    advice.kind === 'plan'
      ? { label: t('load.balance'), onPress: () => show({ kind: 'balance' }) }
      : { label: t('load.advice.see'), onPress: () => show({ kind: 'steps' }) };
  return { ...words.advice(advice, items), after, action };
}

const leastWordsWidth = 130;

/** The one thing to do next, with the way to the rest. */
export function AdviceBar(props: Props) {
  const { planner, steps, show } = props;
  const { t } = useTranslation();
  const words = useLoadWords();
  const { fontScale } = useWindowDimensions();
  const { title, detail, after, action, onRefuse } = useContent(props);
  const figure = planner.load.massStatus === 'red' ? 'total' : 'tongue';
  const isEmpty = planner.items.length === 0 && planner.load.verdict.status !== 'red';
  return (
    <Card testID="advice-bar" style={styles.bar}>
      <Tappable
        testID="advice-words"
        style={[styles.words, { flexBasis: leastWordsWidth * fontScale }]}
        onPress={() => show({ kind: steps.begun ? 'steps' : isEmpty ? 'place' : 'advice' })}
      >
        <AppText variant="captionStrong">{title}</AppText>
        <AppText variant="small" tone="muted">
          {detail}
          {after && (
            <AppText variant="chip" tone={statusLooks[after.verdict.status].tone}>
              {` →\u00a0${words.figures(planner.caravan, after)[figure]}`}
            </AppText>
          )}
          {!isEmpty && (
            <AppText
              variant="chip"
              tone="accent"
            >{` ${t(`load.advice.${steps.begun ? 'see' : 'more'}`)}\u00a0›`}</AppText>
          )}
        </AppText>
      </Tappable>
      {action && (
        <Row style={styles.actions}>
          {onRefuse && (
            <IconButton icon={ThumbsDown} label={t('load.advice.notThat')} onPress={onRefuse} />
          )}
          <Button compact {...action} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  actions: { maxWidth: '100%', gap: space.xs },
  // Room for three lines, so that the plan keeps its size as the advice changes.
  words: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.target + 8,
    justifyContent: 'center',
  },
});
