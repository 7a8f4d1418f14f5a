export interface TightPlace {
  atPct: number;
  widthPct: number;
  /** 0.4 is 40 % more current. */
  rise: number;
}

/** The mechanism that the motor drives, how the motor measures it, and what can be wrong with it. */
export interface Mechanics {
  runningMa: number;
  /** Standard deviation, as a share of the running current. */
  noise: number;
  /** How much longer than the configured travel time it really takes. */
  slowness: number;
  tightPlace: TightPlace | null;
  secondTightPlace: TightPlace | null;
  jammed: boolean;
  /** How the opening load changes from closed to open: 0.3 ends 30 % higher. */
  loadSlope: number;
  /** A heavy lid, whose weight bears on the motor most when it lies flat. */
  hingedLid: boolean;
  /** How long it presses against the end stop before it stops. */
  pressMs: number;
  /** How long it takes to reach its speed, with a hump of current on the way. */
  softStartMs: number;
  /** How far from the end it brakes, to creep the rest. */
  brakingPct: number;
  /** The most that a gust adds to the load or takes from it, as a share. */
  gusts: number;
  /** A load that swings with each turn of a gear. */
  gearRipple: { share: number; periodPct: number } | null;
  /** How far a reading is off, as a share, by where in the PWM cycle it is taken. */
  pwmRipple: number;
  /** The share of its speed that a weak battery loses during a run. The current rises a little with it. */
  batterySag: number;
  positionStepPct: number;
  currentStepMa: number;
  /** The share of the reports on the way that never arrive. */
  lostReports: number;
  /** While moving, it reports only when the position changes. */
  reportsOnChange: boolean;
}

export const SMOOTH_MECHANICS: Mechanics = {
  runningMa: 1800,
  noise: 0.025,
  slowness: 1,
  tightPlace: null,
  secondTightPlace: null,
  jammed: false,
  loadSlope: 0,
  hingedLid: false,
  pressMs: 0,
  softStartMs: 0,
  brakingPct: 0,
  gusts: 0,
  gearRipple: null,
  pwmRipple: 0,
  batterySag: 0,
  positionStepPct: 1,
  currentStepMa: 1,
  lostReports: 0,
  reportsOnChange: false,
};

const SEAL = { belowPct: 3, rise: 0.15 };

/** Full strength across its width, fading over a point at either edge. */
function rubbing(place: TightPlace | null, positionPct: number): number {
  if (!place) return 1;
  const inside = place.widthPct / 2 + 0.5 - Math.abs(positionPct - place.atPct);
  return 1 + place.rise * Math.min(1, Math.max(0, inside));
}

/** The steady load at a position, as a share of the running current. */
export function loadAt(mechanics: Mechanics, positionPct: number, opening: boolean): number {
  const { hingedLid, loadSlope, gearRipple, tightPlace, secondTightPlace } = mechanics;
  // A vent is heaviest to lift near closed, and its weight helps it back down.
  const lift = Math.cos((positionPct / 100) * (Math.PI / 2));
  const [up, down] = hingedLid ? [0.5 + 0.8 * lift, 0.6 - 0.3 * lift] : [0.85 + 0.25 * lift, 0.8 - 0.12 * lift];
  const seal = !opening && positionPct < SEAL.belowPct ? 1 + SEAL.rise : 1;
  const gear = gearRipple ? 1 + gearRipple.share * Math.sin((2 * Math.PI * positionPct) / gearRipple.periodPct) : 1;
  const friction = rubbing(tightPlace, positionPct) * rubbing(secondTightPlace, positionPct);
  return (opening ? up : down) * (1 + (loadSlope * positionPct) / 100) * seal * gear * friction;
}
