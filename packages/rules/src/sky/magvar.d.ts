declare module 'magvar' {
  /** WMM2025. `declination` is in degrees and `f`, the total field, in nT. */
  export function magneticField(
    lat: number,
    lon: number,
    altitudeKm: number,
    when: Date,
  ): { declination: number; f: number };
}
