import {
  checkTowing,
  isLimitAssumed,
  isTongueEstimated,
  massOf,
  tongueTerms,
} from '@caravan/rules';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/sheet/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { StatusText } from '../StatusText';
import { SwayHint } from '../SwayHint';
import { useLoadWords } from '../../hooks/useLoadWords';
import type { SheetProps } from './openSheet';

/** The tongue load as a sum, item by item. */
const amount = (text: string) => <AppText variant="strong">{text}</AppText>;

function Terms({ planner }: Pick<SheetProps, 'planner'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useLoadWords();
  const { caravan, items, load } = planner;
  const { band } = load;
  const terms = tongueTerms(caravan, items);
  const distance = (mm: number) => format.quantity(Math.abs(mm), 'span', 2);

  const header = (
    <View style={styles.header}>
      <AppText>{t('load.why.rule', { length: distance(caravan.axleToCouplingMm) })}</AppText>
      <AppText tone="muted">
        {band.hasGreen
          ? t('load.why.band', {
              from: words.mass(band.leastKg),
              to: words.mass(band.nearKg),
              limit: words.mass(band.limitKg),
            })
          : t('load.notes.noGreen', { mass: words.mass(band.limitKg) })}{' '}
        {t('load.why.centre')}{' '}
        {caravan.measurement &&
          t('load.why.measured', { date: format.date(caravan.measurement.date) })}
      </AppText>
      {isTongueEstimated(caravan) && <Banner message={t('load.why.estimated')} />}
      {isLimitAssumed(caravan) && <Banner message={t('load.why.assumed')} />}
      <SwayHint planner={planner} />
      {checkTowing(caravan, load.totalKg).map((check) => (
        <StatusText key={check.rule} {...words.towing(check)} />
      ))}
      <ListRow title={t('load.why.empty')} aside={amount(words.mass(caravan.emptyTongueKg))} />
    </View>
  );
  return (
    <List
      tabIndex={0}
      data={terms}
      keyExtractor={({ item }) => item.id}
      ListHeaderComponent={header}
      renderItem={({ item: { item, xMm, tongueKg } }) => (
        <ListRow
          title={words.item(item)}
          detail={`${item.zone} · ${t(
            `load.why.${xMm === 0 ? 'over' : xMm > 0 ? 'ahead' : 'behind'}`,
            {
              mass: words.mass(massOf(item)),
              distance: distance(xMm),
            },
          )}`}
          aside={amount(`${tongueKg < 0 ? '−' : '+'} ${words.mass(Math.abs(tongueKg))}`)}
        />
      )}
    />
  );
}

export function WhySheet({ planner, show }: SheetProps) {
  const { t } = useTranslation();
  const words = useLoadWords();
  const { load } = planner;
  return (
    <Sheet
      tall
      title={t('load.why.title', { mass: words.tongue(load) })}
      onClose={() => show()}
      footer={
        <ListRow title={t('load.panel.tongue')} aside={amount(`= ${words.mass(load.tongueKg)}`)} />
      }
    >
      <Terms planner={planner} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md } });
