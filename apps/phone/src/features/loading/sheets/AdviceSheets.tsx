import type { BalancePlan, Rearrangement, Recommendation } from '@caravan/rules';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Sheet } from '../../../components/sheet/Sheet';
import { useTranslation } from '../../../hooks/useTranslation';
import { AdviceCard, ChangesCard } from '../components/AdviceCard';
import { SwayHint } from '../components/SwayHint';
import { useLoadWords } from '../hooks/useLoadWords';
import { statusLooks } from '../status';
import type { SheetProps } from './open-sheet';

export function AdviceSheet({
  planner,
  show,
  advice,
}: SheetProps & { advice: readonly Recommendation[] }) {
  const { t } = useTranslation();
  const subtitle = useLoadWords().live(planner.caravan, planner.load);
  return (
    <Sheet title={t('loading.advice.title')} subtitle={subtitle} onClose={() => show()}>
      {advice.map((one, index) => (
        <AdviceCard
          key={index}
          planner={planner}
          advice={one}
          onApplied={show}
          onOpenZone={(zone) => show({ kind: 'zone', zone })}
        />
      ))}
      <SwayHint planner={planner} />
    </Sheet>
  );
}

export function BalanceSheet({ planner, show, balance }: SheetProps & { balance: BalancePlan }) {
  const { t } = useTranslation();
  const words = useLoadWords();
  const { obstacle, options, proven } = balance;

  function titleOf({ removals, moves, after }: Rearrangement) {
    if (!obstacle) return t('loading.balancing.moves', { count: moves.length });
    const mass = words.mass(planner.load.totalKg - after.totalKg);
    return t(`loading.balancing.${removals.length > 0 ? 'byTakingOut' : 'byMoving'}`, { mass });
  }

  return (
    <Sheet title={t('loading.balance')} onClose={() => show()}>
      {obstacle && <Banner tone="warning" message={t(`loading.balancing.obstacles.${obstacle}`)} />}
      {obstacle && !proven && <AppText tone="muted">{t('loading.balancing.unproven')}</AppText>}
      {!obstacle && options.length === 0 && (
        <Banner
          tone="good"
          icon={statusLooks.green.icon}
          message={t('loading.balancing.already')}
        />
      )}
      {options.map((option, index) => (
        <ChangesCard
          key={index}
          planner={planner}
          title={titleOf(option)}
          changes={option}
          onApplied={show}
        />
      ))}
    </Sheet>
  );
}
