import { facilities, pitchTypes } from '@caravan/schema';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { Chip } from '@/components/Chip';
import { Choice } from '@/components/Choice';
import { Labelled } from '@/components/form/Labelled';
import { NumberField } from '@/components/form/NumberField';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/sheet/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { usePitchWords } from '@/hooks/usePitchWords';
import { useTranslation } from '@/hooks/useTranslation';
import { countOf, noFilters, toggled } from '../../filters';
import type { PitchQuery } from '../../hooks/usePitchQuery';

const ratings = [3, 4, 4.5];

const officialStars = [2, 3, 4];
const priceRange = { min: 0, max: 100_000 };

interface Props {
  query: PitchQuery;
  /** That of the country which the list is about. */
  localCurrency: string;
  onClose: () => void;
}

export function FilterSheet({ query: { choice, changeChoice }, localCurrency, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = usePitchWords();
  const [currency] = useState(choice.maxPrice?.currency ?? localCurrency);
  // Text that is no price yet stays in its field, and filters nothing.
  const [isMistyped, setMistyped] = useState(false);
  const setPrice = (amount: number | null) => {
    setMistyped(Number.isNaN(amount));
    changeChoice({
      maxPrice: amount === null || Number.isNaN(amount) ? null : { amount, currency },
    });
  };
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
            />
          ))}
        </Row>
      </Labelled>
      <NumberField
        label={t('pitches.filters.price')}
        hint={t('pitches.filters.priceHelp')}
        symbol={currency}
        range={priceRange}
        value={choice.maxPrice?.amount ?? (isMistyped ? NaN : null)}
        onChange={setPrice}
      />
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
