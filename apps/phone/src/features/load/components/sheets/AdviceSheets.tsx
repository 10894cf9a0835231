import type { BalancePlan, Rearrangement, Recommendation } from '@caravan/rules';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Sheet } from '@/components/sheet/Sheet';
import { useTranslation } from '@/hooks/useTranslation';
import { AdviceCard, ChangesCard } from '../AdviceCard';
import { SwayHint } from '../SwayHint';
import { useLoadWords } from '../../hooks/useLoadWords';
import { statusLooks } from '../../status';
import type { SheetProps } from './openSheet';

export function AdviceSheet({
  planner,
  show,
  advice,
}: SheetProps & { advice: readonly Recommendation[] }) {
  const { t } = useTranslation();
  const subtitle = useLoadWords().live(planner.caravan, planner.load);
  return (
    <Sheet title={t('load.advice.title')} subtitle={subtitle} onClose={() => show()}>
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
    if (!obstacle) return t('load.balancing.moves', { count: moves.length });
    const mass = words.mass(planner.load.totalKg - after.totalKg);
    return t(`load.balancing.${removals.length > 0 ? 'byTakingOut' : 'byMoving'}`, { mass });
  }

  return (
    <Sheet title={t('load.balance')} onClose={() => show()}>
      {obstacle && <Banner tone="warning" message={t(`load.balancing.obstacles.${obstacle}`)} />}
      {obstacle && !proven && <AppText tone="muted">{t('load.balancing.unproven')}</AppText>}
      {!obstacle && options.length === 0 && (
        <Banner tone="good" icon={statusLooks.green.icon} message={t('load.balancing.already')} />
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
