import { itemFor, leadingTo, planBalance, recommend, stepsOf } from '@caravan/rules';
import type { Obstacle, Rearrangement, Step } from '@caravan/rules';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Choice } from '@/components/Choice';
import { List } from '@/components/List';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/sheet/Sheet';
import { useLoadWords } from '@/hooks/useLoadWords';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { useAdviceWords } from '../../hooks/useAdviceWords';
import { useIsTight } from '../../hooks/useIsTight';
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

function waysFrom(caravan: Planner['caravan'], items: Planner['items'], source: Source): Ways {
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

/** A hook of its own, so that the search is repeated only when the load changes. */
function useWays({ caravan, items }: Planner, source: Source | undefined) {
  const [chosen, choose] = useState(0);
  const found: Ways = source === undefined ? { ways: [] } : waysFrom(caravan, items, source);
  return { ...found, way: found.ways[chosen] ?? found.ways[0], choose };
}

/** More fill the screen, and go into a list. */
const fewSteps = 5;

/** Steps to tick off at the caravan. Each tick makes its move in the plan, so the figures stay true. */
export function StepsSheet({ planner, show, source }: SheetProps & { source: Source }) {
  const { t } = useTranslation();
  const { caravan, items, load } = planner;
  const words = useLoadWords();
  const adviceWords = useAdviceWords(caravan);
  const isTight = useIsTight();
  const { begun, keep, take } = useSteps(planner);
  // Held here too, so that the list stays in view with its last tick.
  const [held, hold] = useState(begun?.steps);

  const ongoing = held && progressOf(planner, held);
  const { ways, way, choose, obstacle, isUnproven } = useWays(
    planner,
    ongoing ? undefined : source,
  );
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
  const outcome = isOpen && <Outcome caravan={caravan} after={progress.rest.after} />;
  const footer = isOpen && (
    <View style={styles.footer}>
      {!isTight && outcome}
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
    </View>
  );
  const hindrance = obstacle && adviceWords.obstacle(obstacle);
  const header = (
    <View style={styles.header}>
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
      {isTight && outcome}
      {isOpen && (
        <AppText variant="caption" tone="muted">
          {t(`load.steps.${way?.name === 'steadiest' ? 'steadiestHint' : 'hint'}`)}
        </AppText>
      )}
    </View>
  );
  const steps = progress?.steps ?? [];
  const isLong = steps.length > fewSteps;
  const stepRow = (step: Step) =>
    progress ? (
      <StepRow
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
    ) : null;
  return (
    <Sheet
      tall={isLong}
      title={t(source === 'balance' ? 'load.balance' : 'load.steps.title')}
      subtitle={words.live(caravan, load)}
      onClose={() => show()}
      footer={footer}
    >
      {isLong ? (
        <List data={steps} ListHeaderComponent={header} renderItem={({ item }) => stepRow(item)} />
      ) : (
        <View>
          {header}
          {steps.map((step, index) => (
            <Fragment key={index}>{stepRow(step)}</Fragment>
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  header: { gap: space.md, paddingBottom: space.md },
  footer: { gap: space.md, paddingTop: space.sm },
});
