import { compareSway, packingDifferences, type Stowage } from '@caravan/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Choice } from '@/components/Choice';
import { Figure } from '@/components/Figure';
import { List } from '@/components/List';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/sheet/Sheet';
import { useLoadWords } from '@/hooks/useLoadWords';
import { usePlanLoads } from '@/hooks/useOutfit';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { StatusText } from '../StatusText';
import type { Planner } from '../../hooks/usePlanner';
import { statusLooks, swayTones } from '../../status';
import type { SheetProps } from './openSheet';

function PlanFigures({
  plan,
  caravan,
  items,
  load,
}: Pick<Planner, 'plan' | 'caravan' | 'items' | 'load'>) {
  const { t } = useTranslation();
  const words = useLoadWords();
  const { total, share, side } = words.figures(caravan, load);
  const car = words.tightest(load);
  const sway = compareSway(caravan, items, load).word;
  const figures = [
    [words.tongueTerm(caravan), words.tongue(caravan, load), statusLooks[load.tongueStatus].tone],
    [t('load.panel.total'), total, statusLooks[load.massStatus].tone],
    [t('load.panel.share'), share, statusLooks[load.shareStatus].tone],
    [t('load.panel.side'), side, statusLooks[load.sideStatus].tone],
    [car.label, car.text, car.status ? statusLooks[car.status].tone : 'muted'],
    [t('load.panel.sway'), t(`load.sway.${sway}`), swayTones[sway]],
  ] as const;
  return (
    <Card style={[styles.half, styles.figures]}>
      <AppText variant="strong" numberOfLines={1}>
        {plan.name}
      </AppText>
      {figures.map(([label, value, tone]) => (
        <Figure key={label} {...{ label, value, tone }} />
      ))}
      <StatusText {...words.verdict(caravan, load)} />
    </Card>
  );
}

/** The open plan beside another: their figures, then what is packed differently. */
export function CompareSheet({ planner, show }: SheetProps) {
  const { caravan, plan, plans, items } = planner;
  const { t } = useTranslation();
  const words = useLoadWords();
  const loadOf = usePlanLoads(planner.stored);
  const [otherId, setOtherId] = useState<string>();
  const others = plans.filter(({ id }) => id !== plan.id);
  const other = others.find(({ id }) => id === otherId) ?? others[0] ?? plan;
  const compared = loadOf(other);
  const differences = packingDifferences(items, compared.items);
  const stowage = ({ kg, zones }: Stowage) => (
    <AppText tone="muted" style={styles.half}>
      {zones.length > 0
        ? `${words.mass(kg)} · ${zones.map((zone) => words.place(caravan, zone)).join('; ')}`
        : '–'}
    </AppText>
  );

  const header = (
    <View style={styles.header}>
      {others.length > 1 && (
        <Choice
          label={t('load.plans.compareWith')}
          value={other.id}
          onChange={setOtherId}
          options={others.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <Row style={styles.pair}>
        <PlanFigures {...planner} />
        <PlanFigures {...compared} />
      </Row>
    </View>
  );
  return (
    <Sheet tall title={t('load.plans.compare')} onClose={() => show()}>
      <List
        tabIndex={0}
        data={differences}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={header}
        ListEmptyComponent={<AppText tone="muted">{t('load.plans.same')}</AppText>}
        renderItem={({ item: { name, first, second } }) => (
          <View accessible style={styles.difference}>
            <AppText variant="strong">{name}</AppText>
            <Row>
              {stowage(first)}
              {stowage(second)}
            </Row>
          </View>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.md },
  pair: { alignItems: 'stretch' },
  half: { flex: 1 },
  figures: { padding: space.md },
  difference: { paddingVertical: space.sm },
});
