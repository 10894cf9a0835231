import type { Recommendation } from '@caravan/rules';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheet/Sheet';
import { useLoadWords } from '@/hooks/useLoadWords';
import { useTranslation } from '@/hooks/useTranslation';
import { isFineTuning } from '../../hooks/useAdvice';
import { AdviceCard } from '../advice/AdviceCard';
import type { SheetProps } from './openSheet';

export function AdviceSheet({
  planner,
  show,
  advice,
}: SheetProps & { advice: readonly Recommendation[] }) {
  const { t } = useTranslation();
  const [best] = advice;
  return (
    <Sheet
      title={t('load.advice.title')}
      subtitle={useLoadWords().live(planner.caravan, planner.load)}
      onClose={() => show()}
      footer={
        <Button
          kind="outline"
          label={t('load.balance')}
          onPress={() => show({ kind: 'balance' })}
        />
      }
    >
      {(!best || isFineTuning(best)) && (
        <AppText tone="muted">{t(`load.advice.${best ? 'fineTuning' : 'none'}`)}</AppText>
      )}
      {advice.map((one, rank) => (
        <AdviceCard key={rank} {...{ planner, show, rank }} advice={one} />
      ))}
    </Sheet>
  );
}
