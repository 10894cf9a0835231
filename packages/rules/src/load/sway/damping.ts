import { EigenvalueDecomposition, Matrix } from 'ml-matrix';

/** A car and trailer as the linear single-track model sees them, in kg, m, s and N/rad. */
export interface SwayOutfit {
  carKg: number;
  /** Each yaw inertia is about that body's own centre of mass. */
  carInertia: number;
  /** These three are from the car's centre of mass, and positive. */
  frontAxleM: number;
  rearAxleM: number;
  hitchM: number;
  trailerKg: number;
  trailerInertia: number;
  hitchToCentreM: number;
  centreToAxleM: number;
  /** The cornering stiffness of a whole axle. */
  frontStiffness: number;
  rearStiffness: number;
  trailerStiffness: number;
  speedMs: number;
}

/** The rates of the car's side speed v and yaw rate r, the trailer's yaw rate s and the hitch angle. */
function rates(outfit: SwayOutfit, v: number, r: number, s: number, angle: number): number[] {
  const { carKg, carInertia, trailerKg, trailerInertia, speedMs } = outfit;
  const { frontAxleM: a, rearAxleM: b, hitchM: d, hitchToCentreM: e, centreToAxleM: h } = outfit;
  const front = (-outfit.frontStiffness * (v + a * r)) / speedMs;
  const rear = (-outfit.rearStiffness * (v - b * r)) / speedMs;
  const trailer = -outfit.trailerStiffness * ((v - d * r - (e + h) * s) / speedMs + angle);

  // The trailer's side acceleration is `free` less `give` times the hitch's force.
  const turning = a * front - b * rear;
  const free =
    (front + rear) / carKg - (d * turning) / carInertia + (e * h * trailer) / trailerInertia;
  const give = 1 / carKg + (d * d) / carInertia + (e * e) / trailerInertia;
  const hitch = (trailerKg * free - trailer) / (1 + trailerKg * give);
  return [
    (front + rear - hitch) / carKg - speedMs * r,
    (turning + d * hitch) / carInertia,
    (e * hitch - h * trailer) / trailerInertia,
    r - s,
  ];
}

/** The damping ratio of the least damped motion. Below zero, a swing grows. */
export function swayDamping(outfit: SwayOutfit): number {
  // This is the system's matrix transposed, which has the same eigenvalues.
  const system = new Matrix([
    rates(outfit, 1, 0, 0, 0),
    rates(outfit, 0, 1, 0, 0),
    rates(outfit, 0, 0, 1, 0),
    rates(outfit, 0, 0, 0, 1),
  ]);
  // The decomposition would never end on a figure that is missing or zero.
  if (!Number.isFinite(system.sum())) return NaN;
  const { realEigenvalues, imaginaryEigenvalues } = new EigenvalueDecomposition(system);
  return Math.min(
    ...realEigenvalues.map((real, n) => -real / Math.hypot(real, imaginaryEigenvalues[n] ?? 0)),
  );
}
