import { itemFor, leadingTo, planBalance, recommend, stepsOf } from '@caravan/rules';
import type { Obstacle, Rearrangement, Step } from '@caravan/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Choice } from '@/components/Choice';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/sheet/Sheet';
import { useLoadWords } from '@/hooks/useLoadWords';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { useAdviceWords } from '../../hooks/useAdviceWords';
import type { Planner } from '../../hooks/usePlanner';
import { progressOf, useSteps, type Progress } from '../../hooks/useSteps';
import { Outcome } from '../advice/Outcome';
import { StepRow } from '../advice/StepRow';
import type { SheetProps } from './openSheet';

/** A recommendation by its rank, or "Balance for me". */
type Source = number | 'balance';

interface Ways {
  ways: { name: 'fewest' | 'moving' | 'lighter' | 'steadiest'; changes: Rearrangement }[];
  obstacle?: Obstacle | null;
  isUnproven?: boolean;
}

function waysFrom({ caravan, items }: Planner, source: Source): Ways {
  if (source !== 'balance') {
    const all = recommend(caravan, items);
    const advice = all[source] ?? all[0];
    if (advice?.kind === 'explain') return { ways: [], obstacle: advice };
    return { ways: advice && 'moves' in advice ? [{ name: 'fewest', changes: advice }] : [] };
  }
  const { obstacle, proven, options, steadiest } = planBalance(caravan, items);
  const ways: Ways['ways'] = options.map((changes) => {
    const lightens = changes.removals.length + changes.drains.length > 0;
    return { name: lightens ? 'lighter' : obstacle ? 'moving' : 'fewest', changes };
  });
  if (steadiest) ways.push({ name: 'steadiest', changes: steadiest });
  return { ways, obstacle, isUnproven: obstacle !== null && !proven };
}

const mostRows = 40;

/** Steps to tick off at the caravan. Each tick makes its move in the plan, so the figures stay true. */
export function StepsSheet({ planner, show, source }: SheetProps & { source: Source }) {
  const { t } = useTranslation();
  const { caravan, items, load } = planner;
  const words = useLoadWords();
  const adviceWords = useAdviceWords(caravan);
  const { begun, keep, take } = useSteps(planner);
  // Held here too, so that the list stays in view with its last tick.
  const [held, hold] = useState(begun?.steps);
  const [chosen, choose] = useState(0);

  const ongoing = held && progressOf(planner, held);
  const { ways, obstacle, isUnproven }: Ways = ongoing ? { ways: [] } : waysFrom(planner, source);
  const way = ways[chosen] ?? ways[0];
  const progress = ongoing ?? (way && progressOf(planner, stepsOf(caravan, items, way.changes)));

  function begin(next?: Progress) {
    hold(next?.steps);
    keep(next);
  }
  function tick(of: Progress, step: Step, isDone: boolean) {
    begin(of);
    if (isDone) return take(of, [step]);
    if (step.kind === 'drain') return planner.refill(step.fittingId, step.kg);
    const item = itemFor(caravan, items, step, 'to');
    if (item) planner.moveItem(item, step.from, step.qty);
  }
  function redirect({ steps }: Progress, step: Step, to: 'car' | 'home') {
    const changed = steps.map((one) =>
      one === step && one.kind === 'carry' ? leadingTo(caravan, items, one, to) : one,
    );
    begin(progressOf(planner, changed));
  }

  const isOpen = progress !== undefined && progress.open.length > 0;
  const action = { compact: true, style: styles.action };
  const footer = isOpen && (
    <>
      <View style={styles.outcome}>
        <Outcome caravan={caravan} after={progress.rest.after} />
      </View>
      <Row wrap>
        <Button
          {...action}
          kind="outline"
          label={t(ongoing ? 'load.steps.discard' : 'load.steps.later')}
          onPress={() => {
            keep(ongoing ? undefined : progress);
            show();
          }}
        />
        <Button
          {...action}
          label={t('load.steps.applyAll')}
          onPress={() => {
            take(progress, progress.open);
            show();
          }}
        />
      </Row>
    </>
  );
  const hindrance = obstacle && adviceWords.obstacle(obstacle);
  return (
    <Sheet
      title={t(source === 'balance' ? 'load.balance' : 'load.steps.title')}
      subtitle={words.live(caravan, load)}
      onClose={() => show()}
      footer={footer}
    >
      {hindrance && (
        <Banner
          tone="warning"
          message={way ? hindrance.title : `${hindrance.title}. ${hindrance.detail}.`}
        />
      )}
      {isUnproven && <AppText tone="muted">{t('load.steps.unproven')}</AppText>}
      {ways.length > 1 && (
        <Choice
          hideLabel
          label={t('load.balance')}
          value={way}
          onChange={(one) => choose(ways.findIndex((other) => other === one))}
          options={ways.map((value) => ({ value, label: t(`load.steps.ways.${value.name}`) }))}
        />
      )}
      {!hindrance && !isOpen && (
        <Banner tone="good" message={t(`load.steps.${progress ? 'allDone' : 'already'}`)} />
      )}
      {isOpen && (
        <AppText variant="caption" tone="muted">
          {t(`load.steps.${way?.name === 'steadiest' ? 'steadiestHint' : 'hint'}`)}
        </AppText>
      )}
      <View>
        {progress?.steps.slice(0, mostRows).map((step, index) => (
          <StepRow
            key={index}
            caravan={caravan}
            step={step}
            isDone={!progress.open.includes(step)}
            onTick={(isDone) => tick(progress, step, isDone)}
            onRedirect={(to) => redirect(progress, step, to)}
            onRefuse={() => {
              planner.refuse(step);
              begin();
            }}
          />
        ))}
      </View>
      {progress && progress.steps.length > mostRows && (
        <AppText tone="muted">
          {t('load.steps.more', { count: progress.steps.length - mostRows })}
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 }, outcome: { paddingTop: space.md } });
