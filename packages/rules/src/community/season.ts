import type { OpenSpan } from '@caravan/schema';

const monthNames = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Dates as the text of `facts.season`, in OpenStreetMap's notation: "Apr 01-Oct 31". */
export function seasonText(spans: readonly OpenSpan[]): string {
  const day = (monthDay: string) =>
    `${monthNames[Number(monthDay.slice(0, 2)) - 1] ?? ''} ${monthDay.slice(3)}`;
  return spans.map(({ from, to }) => `${day(from)}-${day(to)}`).join(',');
}
