import type { Caravan } from '@caravan/schema';

const DRAWBAR_MM = 1200;
const AWNING_MM = 2000;
/** From the tail to the coupling, in the dial's units. */
const DRAWN_LENGTH = 140;
const MOST_UNITS_PER_MM = 0.024;

/** A caravan's measures on the dial, pointing north with the middle of its body at the centre. */
export function caravanShape(
  { lengthMm, widthMm }: Pick<Caravan, 'lengthMm' | 'widthMm'> = { lengthMm: 5600, widthMm: 2300 },
) {
  const unitsPerMm = Math.min(MOST_UNITS_PER_MM, DRAWN_LENGTH / (lengthMm + DRAWBAR_MM));
  const halfWidth = (widthMm * unitsPerMm) / 2;
  const halfLength = (lengthMm * unitsPerMm) / 2;
  const corner = Math.min(halfWidth, halfLength) * 0.45;
  const coupling = -halfLength - DRAWBAR_MM * unitsPerMm;
  return {
    unitsPerMm,
    halfWidth,
    halfLength,
    corner,
    coupling,
    awningDepth: AWNING_MM * unitsPerMm,
    body: {
      x: -halfWidth,
      y: -halfLength,
      width: 2 * halfWidth,
      height: 2 * halfLength,
      rx: corner,
    },
    drawbar: `M${-halfWidth * 0.5},${-halfLength}L0,${coupling}L${halfWidth * 0.5},${-halfLength}`,
  };
}

export type CaravanShape = ReturnType<typeof caravanShape>;
