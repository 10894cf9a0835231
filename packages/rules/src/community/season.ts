import type { OpenSpan, PitchFilters } from '@caravan/schema';

const monthNames = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Dates as the text of `facts.season`, in OpenStreetMap's notation: "Apr 01-Oct 31". */
export function seasonText(spans: readonly OpenSpan[]): string {
  const day = (monthDay: string) =>
    `${monthNames[Number(monthDay.slice(0, 2)) - 1] ?? ''} ${monthDay.slice(3)}`;
  return spans.map(({ from, to }) => `${day(from)}-${day(to)}`).join(',');
}

export const wholeYear: OpenSpan = { from: '01-01', to: '12-31' };

/** The same days, in spans that do not run across New Year. */
export function cutAtNewYear({ from, to }: OpenSpan): OpenSpan[] {
  return from <= to
    ? [{ from, to }]
    : [
        { ...wholeYear, to },
        { ...wholeYear, from },
      ];
}

/** The days of the year that a search needs a pitch to be open on. */
export function stayOf({ openOn, openUntil = openOn }: PitchFilters): OpenSpan | null {
  if (openOn === undefined || openUntil === undefined) return null;
  const span = { from: openOn.slice(5), to: openUntil.slice(5) };
  const newYears = Number(openUntil.slice(0, 4)) - Number(openOn.slice(0, 4));
  return newYears > (span.from > span.to ? 1 : 0) ? wholeYear : span;
}

/** Few seasons are known, so only a pitch that is known to be closed on one of the days fails. */
export function mayBeOpen(open: readonly OpenSpan[] | null, stay: OpenSpan): boolean {
  if (!open) return true;
  const spans = open.flatMap(cutAtNewYear);
  return cutAtNewYear(stay).every((days) =>
    spans.some(({ from, to }) => from <= days.from && days.to <= to),
  );
}
