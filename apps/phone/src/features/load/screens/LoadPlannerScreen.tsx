import { outfitOf } from '@caravan/rules';
import type { Caravan, ZoneCode } from '@caravan/schema';
import Layers from 'lucide-react-native/icons/layers';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { NoCaravan } from '@/components/NoCaravan';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useActiveCaravan } from '@/hooks/useActiveCaravan';
import { useIsWide } from '@/hooks/useIsWide';
import { useCaravanRecords } from '@/hooks/useOutfit';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { AdviceBar } from '../components/AdviceBar';
import { AdviceCard, ChangesCard } from '../components/AdviceCard';
import { LoadPanel } from '../components/LoadPanel';
import { PlanArea } from '../components/PlanArea';
import { SwayHint } from '../components/SwayHint';
import { useAdvice } from '../hooks/useAdvice';
import { useBalancing } from '../hooks/useBalancing';
import { useDrag } from '../hooks/useDrag';
import { usePlanner } from '../hooks/usePlanner';
import type { OpenSheet } from '../components/sheets/openSheet';
import { PlannerSheet } from '../components/sheets/PlannerSheet';

export function LoadPlannerScreen() {
  const { t } = useTranslation();
  const { caravan } = useActiveCaravan();
  if (caravan) return <LoadPlanner key={caravan.id} stored={caravan} />;
  return (
    <Screen title={t('load.title')}>
      <NoCaravan />
    </Screen>
  );
}

function LoadPlanner({ stored }: { stored: Caravan }) {
  const caravan = { ...outfitOf(useCaravanRecords(stored)), towCar: stored.towCar };
  const { t } = useTranslation();
  const isWide = useIsWide();
  const planner = usePlanner(caravan);
  const { advice, advised } = useAdvice(planner);
  const drag = useDrag();
  const [sheet, show] = useState<OpenSheet>();
  // What lies behind a sheet can wait for it.
  const shown = sheet ? advised : planner;
  const { plan, items, load } = shown;
  const openZone = (zone: ZoneCode) => show({ kind: 'zone', zone });
  const explain = () => show({ kind: 'why' });

  const { balance, proposal, isWorking, start, cancel } = useBalancing(planner);
  async function startBalancing() {
    const result = await start();
    if (result.obstacle || result.options.length === 0) show({ kind: 'balance' });
  }

  const action = { compact: true, style: styles.action };
  const actions = proposal ? (
    <Row wrap>
      <Button {...action} kind="outline" label={t('common.cancel')} onPress={cancel} />
      <Button
        {...action}
        label={t('load.balancing.applyAll')}
        onPress={() => planner.follow(proposal)}
      />
    </Row>
  ) : (
    <Row wrap>
      <Button
        {...action}
        kind="outline"
        icon={Plus}
        label={t('load.addItems')}
        onPress={() => show({ kind: 'zone' })}
      />
      <Button
        {...action}
        kind={
          advice[0]?.after.status !== 'green' && load.status !== 'green' ? 'primary' : 'outline'
        }
        label={t('load.balance')}
        busy={isWorking}
        onPress={() => void startBalancing()}
      />
    </Row>
  );
  const panel = (
    <LoadPanel {...{ caravan, load, drag }} proposedKg={proposal?.after.tongueKg} onWhy={explain} />
  );
  const area = <PlanArea planner={shown} {...{ drag, proposal }} onOpen={openZone} />;
  const bar = <AdviceBar planner={advised} {...{ advice, show }} balance={proposal && balance} />;
  const adviceInFull = proposal ? (
    <ChangesCard
      planner={planner}
      title={t('load.balancing.moves', { count: proposal.moves.length })}
      changes={proposal}
      isPreview
    />
  ) : items.length > 0 && advice.length > 0 ? (
    advice.map((one, index) => (
      <AdviceCard key={index} planner={advised} advice={one} onOpenZone={openZone} />
    ))
  ) : (
    bar
  );

  return (
    <Screen
      wide
      scroll={false}
      title={plan.name}
      subtitle={`${caravan.name} · ${t('load.items', { count: items.length })}`}
      actions={
        <>
          <IconButton
            icon={List}
            label={t('load.list.title')}
            onPress={() => show({ kind: 'list' })}
          />
          <IconButton
            icon={Layers}
            label={t('load.plans.title')}
            onPress={() => show({ kind: 'plans' })}
          />
        </>
      }
      footer={!isWide && actions}
    >
      {isWide ? (
        <View style={styles.columns}>
          <ScrollView style={styles.column} contentContainerStyle={[styles.stack, styles.padded]}>
            {area}
          </ScrollView>
          <View style={[styles.column, styles.side, styles.padded]}>
            <ScrollView contentContainerStyle={styles.stack}>
              {panel}
              {adviceInFull}
              <SwayHint planner={advised} />
            </ScrollView>
            {actions}
          </View>
        </View>
      ) : (
        <ScrollView contentContainerStyle={styles.stack}>
          {panel}
          {area}
          {bar}
        </ScrollView>
      )}
      {sheet && <PlannerSheet {...{ sheet, show, planner, advised, advice, balance }} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  stack: { flexGrow: 1, gap: space.sm },
  padded: { paddingVertical: space.sm },
  columns: { flex: 1, flexDirection: 'row', gap: space.lg },
  column: { flex: 1 },
  side: { maxWidth: 460, gap: space.sm },
});
