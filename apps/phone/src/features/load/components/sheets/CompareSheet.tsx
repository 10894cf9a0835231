import { assessLoad, packingDifferences, shareAtEnds, type Stowage } from '@caravan/rules';
import type { Caravan, LoadItem } from '@caravan/schema';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Choice } from '@/components/Choice';
import { Figure } from '@/components/Figure';
import { List } from '@/components/List';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/sheet/Sheet';
import { useChildRecords } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { StatusText } from '../StatusText';
import { useLoadWords } from '../../hooks/useLoadWords';
import { statusLooks } from '../../status';
import type { SheetProps } from './openSheet';

function PlanFigures({
  caravan,
  name,
  items,
}: {
  caravan: Caravan;
  name: string;
  items: LoadItem[];
}) {
  const { t } = useTranslation();
  const words = useLoadWords();
  const load = assessLoad(caravan, items);
  const figures = [
    ['tongue', words.tongue(load), load.tongueStatus],
    ['total', words.total(caravan, load), load.massStatus],
    ['share', words.share(load), load.shareStatus],
    ['side', words.mass(load.imbalanceKg, 0), load.sideStatus],
  ] as const;
  return (
    <Card style={[styles.half, styles.figures]}>
      <AppText variant="strong" numberOfLines={1}>
        {name}
      </AppText>
      {figures.map(([key, value, status]) => (
        <Figure
          key={key}
          label={t(`load.panel.${key}`)}
          value={value}
          tone={statusLooks[status].tone}
        />
      ))}
      <Figure
        label={t('load.plans.ends')}
        value={`${Math.round(100 * shareAtEnds(caravan, items))}\u00a0%`}
      />
      <StatusText {...words.verdict(caravan, load)} />
    </Card>
  );
}

/** The open plan beside another: their figures, then what is packed differently. */
export function CompareSheet({ planner: { caravan, plan, plans, items }, show }: SheetProps) {
  const { t } = useTranslation();
  const words = useLoadWords();
  const others = plans.filter(({ id }) => id !== plan.id);
  const [otherId, setOtherId] = useState<string>();
  const other = others.find(({ id }) => id === otherId) ?? others[0] ?? plan;
  const otherItems = useChildRecords('loadItem', other.id);
  const differences = useMemo(() => packingDifferences(items, otherItems), [items, otherItems]);
  const stowage = ({ kg, zones }: Stowage) => (
    <AppText tone="muted" style={styles.half}>
      {zones.length > 0 ? `${words.mass(kg)} · ${zones.join(', ')}` : '–'}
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
        <PlanFigures caravan={caravan} name={plan.name} items={items} />
        <PlanFigures caravan={caravan} name={other.name} items={otherItems} />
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
