import { currencyIn, nightlyPriceOf, usualCurrency } from '@caravan/rules';
import type { Pitch } from '@caravan/schema';
import { useState } from 'react';
import { Choice } from '@/components/Choice';
import { NumberField } from '@/components/form/NumberField';
import { useTranslation } from '@/hooks/useTranslation';
import { usePlaces } from '../../hooks/useLandmarks';
import type { PitchQuery } from '../../hooks/usePitchQuery';

const priceRange = { min: 0, max: 100_000 };
/** Later rows may lie in far countries. */
const rowsAsked = 20;

const currencyOf = (pitch: Pitch) => nightlyPriceOf(pitch)?.currency ?? currencyIn(pitch.country);

/** Prices are not converted, so the limit has a currency: one of those in use where the list looks. */
export function PriceLimit({ query, rows }: { query: PitchQuery; rows: readonly Pitch[] }) {
  const { t } = useTranslation();
  const {
    choice: { maxPrice },
    changeChoice,
    scope,
    way,
  } = query;
  const [listed] = useState(() => [
    ...(maxPrice ? [maxPrice.currency] : []),
    ...rows.slice(0, rowsAsked).map(currencyOf),
  ]);
  const [chosen, choose] = useState(listed[0]);
  // Text that is no price yet stays in its field, and filters nothing.
  const [isMistyped, setMistyped] = useState(false);

  // The rows cannot tell of a currency that the limit hides.
  const needsPlaces = maxPrice !== null || listed.length === 0;
  const places = usePlaces(needsPlaces);
  const local = (way?.stops ?? (scope ? [scope.origin] : [])).flatMap((stop) => {
    const town = places?.nearestTown(stop);
    return town ? currencyIn(town.country) : [];
  });
  const currencies = [...new Set([...listed, ...local])];
  const currency = maxPrice?.currency ?? chosen ?? local[0] ?? usualCurrency;

  const setAmount = (amount: number | null) => {
    setMistyped(Number.isNaN(amount));
    changeChoice({
      maxPrice: amount === null || Number.isNaN(amount) ? null : { amount, currency },
    });
  };
  const setCurrency = (next: string) => {
    choose(next);
    if (maxPrice) changeChoice({ maxPrice: { ...maxPrice, currency: next } });
  };

  return (
    <>
      <NumberField
        label={t('pitches.filters.price')}
        hint={t('pitches.filters.priceHelp', { currency })}
        symbol={currency}
        range={priceRange}
        value={maxPrice?.amount ?? (isMistyped ? NaN : null)}
        onChange={setAmount}
      />
      {currencies.length > 1 && (
        <Choice
          hideLabel
          label={t('pitches.filters.currency')}
          options={currencies.map((value) => ({ value, label: value }))}
          value={currency}
          onChange={setCurrency}
        />
      )}
    </>
  );
}
