import Columns from 'lucide-react-native/icons/columns-2';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/confirm';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/sheet/Sheet';
import { useLoadWords } from '@/hooks/useLoadWords';
import { usePlanLoads } from '@/hooks/useOutfit';
import { useTranslation } from '@/hooks/useTranslation';
import { dataOf } from '@/store/records';
import { space } from '@/theme';
import { ListHeading } from '../items/ItemRow';
import { StatusText } from '../StatusText';
import type { SheetProps } from './openSheet';

/** Leaves room for the words that mark a copy. */
const longestCopiedName = 50;

export function PlansSheet({ planner, show }: SheetProps) {
  const { t } = useTranslation();
  const words = useLoadWords();
  const { caravan, plan, plans, items } = planner;
  const loadOf = usePlanLoads(planner.stored);
  const isOnlyPlan = plans.length === 1;

  function duplicate() {
    const name = plan.name.slice(0, longestCopiedName).replace(/[\ud800-\udbff]$/, '');
    planner.createPlan(
      { ...dataOf<'loadPlan'>(plan), name: t('load.plans.copyName', { name }) },
      items.map((item) => ({ ...dataOf<'loadItem'>(item), packed: false })),
    );
    show();
  }
  // A caravan always has a plan, so its last one is emptied instead.
  async function remove() {
    const agreed = await confirm({
      title: t(`load.plans.${isOnlyPlan ? 'clearTitle' : 'deleteTitle'}`, { name: plan.name }),
      message: t('load.plans.deleteMessage'),
      action: t('common.delete'),
    });
    if (!agreed) return;
    if (isOnlyPlan) planner.deleteItems(items);
    else planner.deletePlan();
    show();
  }

  const action = { compact: true, kind: 'outline', style: styles.action } as const;
  return (
    <Sheet
      title={t('load.plans.title')}
      subtitle={caravan.name}
      onClose={() => show()}
      footer={
        <Button
          icon={Plus}
          label={t('load.plans.create')}
          onPress={() => show({ kind: 'newPlan' })}
        />
      }
    >
      <View role="radiogroup" aria-label={t('load.plans.title')} style={styles.plans}>
        {plans.map(loadOf).map(({ plan: { id, name }, caravan: outfit, items: contents, load }) => {
          const facts = [
            t('load.items', { count: contents.length }),
            words.figures(outfit, load).total,
          ];
          return (
            <Card
              key={id}
              role="radio"
              aria-checked={id === plan.id}
              selected={id === plan.id}
              style={styles.plan}
              onPress={() => {
                planner.open(id);
                show();
              }}
            >
              <AppText variant="strong">{name}</AppText>
              <AppText variant="caption" tone="muted">
                {facts.join(' · ')}
              </AppText>
              <StatusText {...words.verdict(outfit, load)} text={words.live(outfit, load)} />
            </Card>
          );
        })}
      </View>
      <ListHeading text={plan.name} />
      <Row wrap>
        <Button
          {...action}
          icon={Pencil}
          label={t('load.plans.rename')}
          onPress={() => show({ kind: 'rename' })}
        />
        <Button {...action} icon={Copy} label={t('load.plans.duplicate')} onPress={duplicate} />
        {!isOnlyPlan && (
          <>
            <Button
              {...action}
              icon={Columns}
              label={t('load.plans.compare')}
              onPress={() => show({ kind: 'compare' })}
            />
            <Button
              {...action}
              kind="danger"
              icon={Trash}
              label={t('common.delete')}
              onPress={() => void remove()}
            />
          </>
        )}
        {isOnlyPlan && items.length > 0 && (
          <Button
            {...action}
            kind="danger"
            icon={Trash}
            label={t('load.plans.clear')}
            onPress={() => void remove()}
          />
        )}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: '45%' },
  plans: { gap: space.sm },
  plan: { gap: 2, padding: space.md },
});
