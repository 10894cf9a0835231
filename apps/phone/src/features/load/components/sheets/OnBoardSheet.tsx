import type { FittingAboard } from '@caravan/rules';
import { useNavigation } from '@react-navigation/native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Choice } from '@/components/Choice';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/sheet/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useLoadWords } from '@/hooks/useLoadWords';
import { useTranslation } from '@/hooks/useTranslation';
import { fittingGlyph } from '../../glyphs';
import { StraysOffer } from '../StraysOffer';
import type { SheetProps } from './openSheet';

const mostBottles = 9;
// As a tank's own gauge reads.
const tankMarks = { '0': 0, '¼': 0.25, '½': 0.5, '¾': 0.75, '1': 1 };

function FittingRow({
  fitting,
  onLevel,
}: {
  fitting: FittingAboard;
  onLevel: (level: number) => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useLoadWords();
  const { kind, name, amount, kg, massKg } = fitting;
  const row = { icon: fittingGlyph(fitting), title: name };
  const isTank = kind === 'tank';
  if (kind !== 'gas' && !isTank) return <ListRow {...row} detail={words.mass(kg)} />;

  const step = isTank ? format.unit('volume').size : 1;
  const most = isTank ? massKg : Math.max(mostBottles, fitting.usual);
  const stepped = (by: number) =>
    Math.max(0, Math.min(most, (Math.round(amount / step) + by) * step));
  const litres = (volume: number) => format.quantity(volume, 'volume');
  const detail = isTank
    ? t('load.onBoard.level', { level: litres(amount), full: litres(massKg) })
    : `${t('load.onBoard.bottles', { count: amount })} · ${words.mass(kg)}`;
  return (
    <View>
      <ListRow
        {...row}
        detail={detail}
        actions={
          <>
            <IconButton
              repeatable
              icon={Minus}
              label={t('load.onBoard.less', { name })}
              disabled={amount <= 0}
              onPress={() => onLevel(stepped(-1))}
            />
            <IconButton
              repeatable
              icon={Plus}
              label={t('load.onBoard.more', { name })}
              disabled={amount >= most}
              onPress={() => onLevel(stepped(1))}
            />
          </>
        }
      />
      {isTank && (
        <Choice
          hideLabel
          label={name}
          value={amount}
          onChange={onLevel}
          options={Object.entries(tankMarks)
            .sort(([, a], [, b]) => a - b)
            .map(([mark, share]) => ({
              value: share * massKg,
              label:
                share === 0 ? t('load.onBoard.empty') : share === 1 ? t('load.onBoard.full') : mark,
            }))}
        />
      )}
    </View>
  );
}

/** What belongs to the caravan, with this plan's bottles and tank levels. */
export function OnBoardSheet({ planner, show }: SheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { caravan, load } = planner;
  const isSetByPlan = ({ kind }: FittingAboard) => Number(kind === 'gas' || kind === 'tank');
  const fittings = [...caravan.fittings].sort((a, b) => isSetByPlan(b) - isSetByPlan(a));
  const isBare = fittings.length === 0;
  return (
    <Sheet
      title={t('load.onBoard.title')}
      subtitle={useLoadWords().live(caravan, load)}
      onClose={() => show()}
      footer={
        <Button
          kind={isBare ? 'primary' : 'outline'}
          label={t(`load.onBoard.${isBare ? 'add' : 'edit'}`)}
          onPress={() => {
            show();
            navigation.navigate('Fittings', { caravanId: caravan.id });
          }}
        />
      }
    >
      <StraysOffer planner={planner} />
      <AppText variant="caption" tone="muted">
        {t('load.onBoard.about')}
      </AppText>
      {fittings.map((fitting) => (
        <FittingRow
          key={fitting.id}
          fitting={fitting}
          onLevel={(level) => planner.setLevel(fitting.id, level)}
        />
      ))}
    </Sheet>
  );
}
