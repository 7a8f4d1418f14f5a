import type { Direction } from '../motor/messages';
import type { Random } from './random';

export interface TightPlace {
  atPct: number;
  widthPct: number;
  /** 0.4 is 40 % more current. */
  rise: number;
}

/** The mechanism that the motor drives, and what can be wrong with it. */
export interface Mechanics {
  runningMa: number;
  /** Standard deviation, as a share of the running current. */
  noise: number;
  /** How much longer than the configured travel time it really takes. */
  slowness: number;
  tightPlace: TightPlace | null;
  jammed: boolean;
}

const SURGE = { factor: 0.9, decayMs: 120 };
/** Locked-rotor current, and how fast a jam builds up to it. */
const STALL = { factor: 3.2, buildMs: 900 };
const SEAL = { belowPct: 3, rise: 0.15 };

/** The physics of one run: where the opening is and what current the motor draws. */
export class Drive {
  direction: Direction | null = null;
  currentMa = 0;
  runMs = 0;
  private jammedMs = 0;

  constructor(
    public positionPct: number,
    readonly mechanics: Mechanics,
    private readonly random: Random,
  ) {}

  start(direction: Direction): void {
    this.direction = direction;
    this.runMs = this.jammedMs = 0;
    this.currentMa = this.draw();
  }

  halt(): void {
    this.direction = null;
    this.currentMa = 0;
  }

  /** @returns whether the target has been reached */
  advance(ms: number, travelTimeS: number, targetPct: number): boolean {
    const { jammed, slowness } = this.mechanics;
    this.runMs += ms;
    this.jammedMs = jammed ? this.jammedMs + ms : 0;
    const stepPct = jammed ? 0 : ms / (travelTimeS * slowness * 10);
    const arrived = Math.abs(targetPct - this.positionPct) <= stepPct + 1e-9;
    this.positionPct = arrived ? targetPct : this.positionPct + Math.sign(targetPct - this.positionPct) * stepPct;
    this.currentMa = this.draw();
    return arrived;
  }

  private draw(): number {
    const { runningMa, noise, tightPlace } = this.mechanics;
    // A hinged vent is heaviest to lift near closed, and its weight helps it back down.
    const lift = Math.cos((this.positionPct / 100) * (Math.PI / 2));
    let load = this.direction === 'opening' ? 0.85 + 0.25 * lift : 0.8 - 0.12 * lift;
    if (this.direction === 'closing' && this.positionPct < SEAL.belowPct) load *= 1 + SEAL.rise;
    if (tightPlace) {
      // Full strength across its width, fading over a point at either edge.
      const inside = tightPlace.widthPct / 2 + 0.5 - Math.abs(this.positionPct - tightPlace.atPct);
      load *= 1 + tightPlace.rise * Math.min(1, Math.max(0, inside));
    }
    load += SURGE.factor * Math.exp(-this.runMs / SURGE.decayMs);
    load += (STALL.factor - load) * Math.min(1, this.jammedMs / STALL.buildMs);
    return Math.max(0, Math.round(runningMa * (load + noise * this.random.gaussian())));
  }
}
