import { facilities, pitchTypes, type Pitch } from '@caravan/schema';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { Chip } from '@/components/Chip';
import { Choice } from '@/components/Choice';
import { Labelled } from '@/components/form/Labelled';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/sheet/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { usePitchWords } from '@/hooks/usePitchWords';
import { useTranslation } from '@/hooks/useTranslation';
import { countOf, noFilters, toggled } from '../../filters';
import type { PitchQuery } from '../../hooks/usePitchQuery';
import { PriceLimit } from './PriceLimit';

const ratings = [3, 4, 4.5];
const officialStars = [2, 3, 4];

interface Props {
  query: PitchQuery;
  rows: readonly Pitch[];
  onClose: () => void;
}

export function FilterSheet({ query, rows, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = usePitchWords();
  const { choice, changeChoice } = query;
  const footer = <Button label={t('pitches.filters.show')} onPress={onClose} />;

  return (
    <Sheet title={t('pitches.filters.title')} onClose={onClose} footer={footer}>
      <CheckRow
        title={t('pitches.filters.fits')}
        detail={
          words.outfitM === undefined
            ? t('pitches.filters.fitsWithoutCaravan')
            : t('pitches.filters.fitsHelp', { length: words.length(words.outfitM) })
        }
        checked={choice.fits}
        onChange={(fits) => changeChoice({ fits })}
      />
      <Labelled label={t('pitches.filters.type')}>
        <Row wrap>
          {pitchTypes.map((type) => (
            <Chip
              key={type}
              label={words.type(type)}
              selected={choice.type.includes(type)}
              onPress={() => changeChoice({ type: toggled(choice.type, type) })}
              style={styles.chip}
            />
          ))}
        </Row>
      </Labelled>
      <Choice
        label={t('pitches.filters.rating')}
        options={[
          { value: null, label: t('pitches.filters.anyRating') },
          ...ratings.map((value) => ({
            value,
            label: t('pitches.filters.stars', { rating: format.number(value, 1) }),
          })),
        ]}
        value={choice.minRating}
        onChange={(minRating) => changeChoice({ minRating })}
      />
      <Choice
        label={t('pitches.filters.officialStars')}
        options={[
          { value: null, label: t('pitches.filters.anyRating') },
          ...officialStars.map((value) => ({
            value,
            label: t('pitches.filters.stars', { rating: value }),
          })),
        ]}
        value={choice.minStars}
        onChange={(minStars) => changeChoice({ minStars })}
      />
      <Labelled label={t('pitches.filters.facilities')} hint={t('pitches.filters.facilitiesHelp')}>
        <Row wrap>
          {facilities.map((facility) => (
            <Chip
              key={facility}
              label={words.facility(facility)}
              selected={choice.facilities.includes(facility)}
              onPress={() => changeChoice({ facilities: toggled(choice.facilities, facility) })}
              style={styles.chip}
            />
          ))}
        </Row>
      </Labelled>
      <PriceLimit query={query} rows={rows} />
      <Button
        compact
        kind="quiet"
        label={t('pitches.filters.clear')}
        disabled={countOf(choice) === 0}
        onPress={() => changeChoice(noFilters)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1 } });
