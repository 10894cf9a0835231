// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- packages that compile this source need magvar's types too
/// <reference path="./magvar.d.ts" />
import { magneticField } from 'magvar';
import type { Position } from '@caravan/schema';

/** What to add to a magnetic bearing to make it true, by WMM2025. East is positive. */
export function declinationDeg({ lat, lon }: Position, instant: Date, altitudeKm = 0): number {
  return magneticField(lat, lon, altitudeKm, instant).declination;
}

/** The strength of the Earth's own field, in µT. */
export function earthFieldMicrotesla({ lat, lon }: Position, instant: Date): number {
  return magneticField(lat, lon, 0, instant).f / 1000;
}
