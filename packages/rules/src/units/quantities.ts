import type { UnitSystem } from '@caravan/schema';

export interface DisplayUnit {
  symbol: string;
  /** How many stored units make one of these. */
  size: number;
  /** The most decimals worth showing. */
  decimals: number;
}

const unit = (symbol: string, size: number, decimals: number): DisplayUnit => ({
  symbol,
  size,
  decimals,
});

// Values are always stored in metric units and converted only for display, so they never drift.
const displayUnits = {
  /** Stored in kg. */
  mass: { metric: unit('kg', 1, 1), imperial: unit('lb', 0.45359237, 1) },
  /** Stored in mm; for dimensions and heights. */
  length: { metric: unit('mm', 1, 0), imperial: unit('in', 25.4, 1) },
  /** Stored in mm; for the length of an outfit or a pitch. */
  span: { metric: unit('m', 1000, 1), imperial: unit('ft', 304.8, 0) },
  /** Stored in km. */
  distance: { metric: unit('km', 1, 1), imperial: unit('mi', 1.609344, 1) },
  /** Stored in litres. */
  volume: { metric: unit('l', 1, 1), imperial: unit('US gal', 3.785411784, 1) },
} satisfies Record<string, Record<UnitSystem, DisplayUnit>>;

export type Quantity = keyof typeof displayUnits;

export function displayUnit(quantity: Quantity, system: UnitSystem): DisplayUnit {
  return displayUnits[quantity][system];
}

/** What is stored for a value in the user's unit. */
export const storedValue = (shown: number, size: number, integer = false): number =>
  integer ? Math.round(shown * size) : Number((shown * size).toFixed(6));

const roundSteps = [1, 0.5, 0.25, 0.1, 0.01, 0.001];

/** The roundest value that would be stored as this one, so that 3000 miles come back as 3000. */
export function typedValue(stored: number, size: number, integer = false): number {
  const nearest = (step: number) => Number((Math.round(stored / size / step) * step).toFixed(3));
  const candidates = roundSteps.map(nearest);
  return candidates.find((value) => storedValue(value, size, integer) === stored) ?? nearest(0.01);
}
