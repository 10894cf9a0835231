import type { FactName } from '@caravan/schema';
import Pencil from 'lucide-react-native/icons/pencil';
import { CheckRow } from '@/components/CheckRow';
import { IconButton } from '@/components/IconButton';
import { useFormat } from '@/hooks/useFormat';
import type { KnownPitch } from '@/hooks/usePitchCache';
import { useTranslation } from '@/hooks/useTranslation';
import { useFactWords } from '../../hooks/useFactWords';

interface Props {
  fact: FactName;
  pitch: KnownPitch;
  isConfirmed: boolean;
  onVerdict: (verdict: 'right' | 'wrong' | undefined) => void;
}

/** A fact with the day it was last confirmed, to tick or to correct. */
export function KnownFact({ fact, pitch, isConfirmed, onVerdict }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { label, value } = useFactWords();
  const at = pitch.confirmedAt?.[fact];
  const never = pitch.confirmedAt && t('pitch.facts.confirmed.never');
  return (
    <CheckRow
      title={`${label(fact)}: ${value(fact, pitch)}`}
      detail={at ? t('pitch.facts.confirmed.one', { date: format.date(at) }) : never}
      checked={isConfirmed}
      onChange={(isRight) => onVerdict(isRight ? 'right' : undefined)}
      actions={
        <IconButton
          bare
          icon={Pencil}
          label={t('pitch.facts.correct', { fact: label(fact) })}
          onPress={() => onVerdict('wrong')}
        />
      }
    />
  );
}
