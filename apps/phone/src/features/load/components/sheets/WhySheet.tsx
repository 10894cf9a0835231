import { massOf, placeOf, tongueTerms } from '@caravan/rules';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/sheet/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useLoadWords } from '@/hooks/useLoadWords';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { useNextSteps } from '../../hooks/useNextSteps';
import type { SheetProps } from './openSheet';

const amount = (text: string) => <AppText variant="strong">{text}</AppText>;

/** The tongue load as a sum, term by term, with what is still a guess. */
export function WhySheet({ planner, show }: SheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useLoadWords();
  const { weighNose, checkLimit } = useNextSteps(planner, () => show());
  const { caravan, items, load } = planner;
  const { doubts, weighedOn, axleToCouplingMm } = caravan;
  const { band } = load;
  const distance = (mm: number) => format.quantity(Math.abs(mm), 'span', 2);

  const fitted = caravan.fitted
    .filter(({ massKg }) => massKg !== 0)
    .map(({ id, massKg, xMm }) => {
      const title = caravan.fittings.find((fitting) => fitting.id === id)?.name;
      return {
        id,
        title: title ?? t('load.why.included'),
        place: t('load.onBoard.title'),
        kg: massKg,
        xMm,
      };
    });
  const packed = tongueTerms(caravan, items);

  function termRow(of: (typeof fitted | typeof packed)[number]) {
    const { title, place, kg } =
      'item' in of
        ? {
            title: words.item(of.item),
            place: words.place(caravan, placeOf(caravan, of.item)),
            kg: massOf(of.item),
          }
        : of;
    const { xMm } = of;
    const tongueKg = (kg * xMm) / axleToCouplingMm;
    const lever = t(`load.why.${xMm === 0 ? 'over' : xMm > 0 ? 'ahead' : 'behind'}`, {
      mass: words.mass(Math.abs(kg)),
      distance: distance(xMm),
    });
    const term = `${tongueKg < 0 ? '−' : '+'} ${words.mass(Math.abs(tongueKg))}`;
    return <ListRow title={title} detail={`${place} · ${lever}`} aside={amount(term)} />;
  }

  const facts = [
    band.hasGreen
      ? t('load.why.band', { from: words.mass(band.leastKg), to: words.mass(band.nearKg) })
      : t('load.why.noGreen'),
    !doubts.limit && t(`load.why.limits.${band.limitedBy}`, { mass: words.mass(band.limitKg) }),
    load.finding === 'belowLegal' &&
      t('load.why.legalMinimum', { mass: words.mass(band.legalMinimumKg ?? 0) }),
    weighedOn && t('load.why.measured', { date: format.date(weighedOn) }),
    t('load.why.centre'),
  ];
  const header = (
    <View style={styles.header}>
      {doubts.tongueKg > 0 && (
        <Banner message={t('load.why.estimated', { mass: words.roundedUp(doubts.tongueKg) })} />
      )}
      {doubts.limit && <Banner message={t('load.why.assumed')} action={checkLimit} />}
      <AppText>{t('load.why.rule', { length: distance(axleToCouplingMm) })}</AppText>
      <AppText tone="muted">{facts.filter(Boolean).join(' ')}</AppText>
      <ListRow title={t('load.why.empty')} aside={amount(words.mass(caravan.emptyTongueKg))} />
    </View>
  );
  return (
    <Sheet
      tall
      title={t('load.why.title', { mass: words.tongue(caravan, load) })}
      subtitle={words.verdict(caravan, load).text}
      onClose={() => show()}
      footer={<Button compact {...weighNose} />}
    >
      <List
        tabIndex={0}
        // As a row, the tall header counts towards the view, and fewer rows are drawn unseen.
        data={['header' as const, ...fitted, ...packed]}
        keyExtractor={(row) => (row === 'header' ? row : ('item' in row ? row.item : row).id)}
        getItemType={(row) => typeof row}
        ListFooterComponent={
          <ListRow
            title={words.tongueTerm(caravan)}
            aside={amount(`= ${words.mass(load.tongueKg)}`)}
          />
        }
        renderItem={({ item: row }) => (row === 'header' ? header : termRow(row))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md } });
