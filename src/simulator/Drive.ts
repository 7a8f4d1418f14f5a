import type { Direction } from '../motor/protocol/messages';
import { loadAt, SMOOTH_MECHANICS, type Mechanics } from './mechanics';
import type { Random } from './random';

/** Firmware overlooks the current for at least this long after a start. */
const INRUSH = { factor: 0.9, decayMs: 120, overlookedMs: 500 };
const SOFT_START_HUMP = 1.2;
/** Locked-rotor current, and how fast a jam or the end stop builds up to it. */
const STALL = { factor: 3.2, jamBuildMs: 900, pressBuildMs: 250 };
const BRAKING = { ms: 400, creepSpeed: 0.4, rebound: 0.8 };
const GUST = { meanPauseMs: 15_000, minMs: 800, maxMs: 3_000 };
const SAG_MS = 8_000;
const PWM_RADIANS_PER_MS = 0.7317;

/** Rises from 0 to 1 and falls back while the share goes from 0 to 1. */
const arch = (share: number) => (share > 0 && share < 1 ? Math.sin(Math.PI * share) : 0);

/** The physics of one run: where the opening is, what current the motor draws, and what it reports of that. */
export class Drive {
  readonly mechanics: Mechanics;
  direction: Direction | null = null;
  currentMa = 0;
  runMs = 0;
  /** Whether the latest step sends a Status report that arrives. */
  isStepReported = true;
  private jammedMs = 0;
  private brakedMs = 0;
  private pressedMs: number | null = null;
  private coasting: { fromMs: number; lengthMs: number } | null = null;
  private gust = { startMs: 0, lengthMs: 0, share: 0 };

  constructor(
    public positionPct: number,
    mechanics: Partial<Mechanics>,
    private readonly random: Random,
  ) {
    this.mechanics = { ...SMOOTH_MECHANICS, ...mechanics };
  }

  get reportedPct(): number {
    const { positionStepPct } = this.mechanics;
    return Math.min(100, Math.round(this.positionPct / positionStepPct) * positionStepPct);
  }

  /** False while a high current is expected: when starting, and when pressing against the end stop. */
  get watchesCurrent(): boolean {
    return this.runMs > Math.max(INRUSH.overlookedMs, this.mechanics.softStartMs) && this.pressedMs === null;
  }

  start(direction: Direction): void {
    this.direction = direction;
    this.runMs = this.jammedMs = this.brakedMs = 0;
    this.pressedMs = this.coasting = null;
    this.gust = { startMs: 0, lengthMs: 0, share: 0 };
    this.isStepReported = true;
    this.currentMa = this.draw();
  }

  /** Lets its speed and its current fall evenly to nothing, from this time into the run. */
  coast(fromMs: number, lengthMs: number): void {
    this.coasting = { fromMs, lengthMs };
  }

  halt(): void {
    this.direction = null;
    this.currentMa = 0;
    this.isStepReported = true;
  }

  /** @returns whether the target has been reached, and any pressing against it is over */
  advance(ms: number, travelTimeS: number, targetPct: number): boolean {
    const { jammed, slowness, brakingPct, pressMs, lostReports, reportsOnChange } = this.mechanics;
    const reportedBefore = this.reportedPct;
    const leftPct = Math.abs(targetPct - this.positionPct);
    this.runMs += ms;
    this.jammedMs = jammed ? this.jammedMs + ms : 0;
    this.brakedMs = leftPct < brakingPct ? this.brakedMs + ms : 0;
    // It cruises faster to make up for the creep, so that the travel time stays that of the whole way.
    const cruise = 1 + (brakingPct / 100) * (1 / BRAKING.creepSpeed - 1);
    const stepPct = jammed ? 0 : (ms * cruise * this.speed()) / (travelTimeS * slowness * 10);
    const arrived = leftPct <= stepPct + 1e-9;
    this.positionPct = arrived ? targetPct : this.positionPct + Math.sign(targetPct - this.positionPct) * stepPct;
    this.pressedMs = arrived ? (this.pressedMs ?? -ms) + ms : null;
    this.currentMa = this.draw();

    const isLost = lostReports > 0 && this.random.next() < lostReports;
    this.isStepReported = !isLost && (!reportsOnChange || this.reportedPct !== reportedBefore);
    return this.pressedMs !== null && this.pressedMs >= pressMs;
  }

  /** The share of its speed and current that coasting has left it. */
  private momentum(): number {
    const { coasting, runMs } = this;
    return coasting ? Math.max(0, 1 - (runMs - coasting.fromMs) / coasting.lengthMs) : 1;
  }

  private sag(): number {
    return this.mechanics.batterySag * (1 - Math.exp(-this.runMs / SAG_MS));
  }

  /** As a share of the cruising speed. */
  private speed(): number {
    const { softStartMs } = this.mechanics;
    const ramp = softStartMs > 0 ? Math.min(1, this.runMs / softStartMs) : 1;
    const braked = 1 - (1 - BRAKING.creepSpeed) * Math.min(1, this.brakedMs / BRAKING.ms);
    return ramp * braked * (1 - this.sag()) * this.momentum();
  }

  private wind(): number {
    const { mechanics, random, runMs } = this;
    if (mechanics.gusts === 0) return 0;
    if (runMs >= this.gust.startMs + this.gust.lengthMs) {
      this.gust = {
        startMs: runMs - GUST.meanPauseMs * Math.log(1 - random.next()),
        lengthMs: GUST.minMs + random.next() * (GUST.maxMs - GUST.minMs),
        // Wind hinders more often than it helps.
        share: mechanics.gusts * (1.5 * random.next() - 0.5),
      };
    }
    return this.gust.share * arch((runMs - this.gust.startMs) / this.gust.lengthMs);
  }

  private draw(): number {
    const { mechanics, runMs } = this;
    const { runningMa, noise, softStartMs, pwmRipple, currentStepMa } = mechanics;
    let load = loadAt(mechanics, this.positionPct, this.direction === 'opening');
    load *= (1 + this.wind()) * (1 + this.sag() / 2);
    // Braking takes the current to nothing, and it overshoots as the creep begins.
    const braking = this.brakedMs / BRAKING.ms;
    load *= 1 - arch(braking) + BRAKING.rebound * arch(braking - 1);

    if (softStartMs === 0) load += INRUSH.factor * Math.exp(-runMs / INRUSH.decayMs);
    else load = load * Math.min(1, (3 * runMs) / softStartMs) + SOFT_START_HUMP * arch(runMs / softStartMs);

    const blocked = Math.max(this.jammedMs / STALL.jamBuildMs, (this.pressedMs ?? 0) / STALL.pressBuildMs);
    load += (STALL.factor - load) * Math.min(1, blocked);
    load *= (1 + pwmRipple * Math.sin(runMs * PWM_RADIANS_PER_MS)) * this.momentum();
    const measuredMa = Math.max(0, runningMa * (load + noise * this.random.gaussian()));
    return Math.round(measuredMa / currentStepMa) * currentStepMa;
  }
}
