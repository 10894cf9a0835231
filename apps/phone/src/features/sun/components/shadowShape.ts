import type { DialPoint } from '@/components/dial/geometry';

/** A rounded rectangle: the centres of its corners lie `across` and `along` from its middle. */
export interface Footprint {
  across: number;
  along: number;
  corner: number;
}

/**
 * The parallelogram between a footprint and its copy at `cast`, as a square of side 1 that is
 * turned by `inner`, stretched, and turned by `outer` (in radians). Android cannot skew a view.
 */
export function sweptBand(
  { across, along, corner }: Footprint,
  headingDeg: number,
  cast: DialPoint,
) {
  'worklet';
  const heading = (headingDeg * Math.PI) / 180;
  const sideways = Math.atan2(cast.y, cast.x) + Math.PI / 2;
  const side = Math.cos(sideways - heading) < 0 ? -across : across;
  const end = Math.sin(sideways - heading) < 0 ? -along : along;
  // The point of the outline that sticks out furthest to one side of the light.
  const edgeX = side * Math.cos(heading) - end * Math.sin(heading) + corner * Math.cos(sideways);
  const edgeY = side * Math.sin(heading) + end * Math.cos(heading) + corner * Math.sin(sideways);

  // The singular value decomposition of the matrix with the columns `cast` and twice the edge.
  const [turnX, turnY] = [cast.x / 2 + edgeY, cast.y / 2 - edgeX];
  const [mirrorX, mirrorY] = [cast.x / 2 - edgeY, cast.y / 2 + edgeX];
  const [turn, mirror] = [Math.atan2(turnY, turnX), Math.atan2(mirrorY, mirrorX)];
  return {
    outer: (turn + mirror) / 2,
    scaleX: Math.hypot(turnX, turnY) + Math.hypot(mirrorX, mirrorY),
    scaleY: Math.hypot(turnX, turnY) - Math.hypot(mirrorX, mirrorY),
    inner: (turn - mirror) / 2,
  };
}
