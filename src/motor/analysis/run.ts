import type { Direction, MotorState } from '../messages';
import { lengthPct, stretchBetween, type Stretch } from './stretch';
import { GAP_MS, type Sample } from './trace';

export const SURGE_MS = 500;
/** Under this the motor is not being driven; its electronics alone draw a little. */
export const NO_CURRENT_MA = 50;
/** More than the fastest motor covers between two reports: a longer step means that reports were missed. */
export const LONGEST_STEP_PCT = 12;

export type RunEnding = Exclude<MotorState, Direction> | 'reversed' | 'linkLost';

/** The mean running current seen at one whole percent of travel. */
export interface ProfilePoint {
  positionPct: number;
  currentMa: number;
  readings: number;
}

export interface Run {
  direction: Direction;
  fromPct: number | null;
  toPct: number | null;
  durationS: number;
  /** The highest current of the first 500 ms; null when the start was not seen. */
  surgeMa: number | null;
  /** Mean, peak and readings leave the surge out. */
  meanMa: number | null;
  peakMa: number | null;
  peakAtPct: number | null;
  readings: number;
  /** The longest time for which current flowed while the position stood still. */
  stall: { durationS: number; atPct: number } | null;
  profile: ProfilePoint[];
  /** The travel that was seen well enough to find a tight spot in. Empty for a nudge. */
  judged: Stretch[];
  /** The highest current while pressing against the end stop; null if it did not press. */
  pressMa: number | null;
  /** Null while the run goes on. */
  ending: RunEnding | null;
  /** Its start, its end or a stretch in between went unseen. */
  partial: boolean;
}

/** Sums a run up report by report, in constant memory however long it lasts. */
export class RunTally {
  private readonly sums = new Map<number, { totalMa: number; readings: number }>();
  private readonly run: Run;
  private totalMa = 0;
  private lastMs: number;
  private stillSince: Sample | null = null;

  /** @param restingAt where the motor was just before, if the start was seen */
  constructor(
    readonly direction: Direction,
    private readonly startMs: number,
    private readonly restingAt: { positionPct: number | null } | null,
  ) {
    this.lastMs = startMs;
    this.run = {
      direction,
      fromPct: restingAt?.positionPct ?? null,
      toPct: null,
      durationS: 0,
      surgeMa: null,
      meanMa: null,
      peakMa: null,
      peakAtPct: null,
      readings: 0,
      stall: null,
      profile: [],
      judged: [],
      pressMa: null,
      ending: null,
      partial: restingAt === null,
    };
  }

  add(sample: Sample): void {
    this.advance(sample);
    this.watchForStall(sample);
    const { run } = this;
    const { currentMa, positionPct } = sample;
    if (currentMa === null) return;

    if (sample.atMs - this.startMs < SURGE_MS) {
      // A run joined late may still be in its surge, so these readings never count as running current.
      if (this.restingAt) run.surgeMa = Math.max(run.surgeMa ?? 0, currentMa);
      return;
    }
    run.readings++;
    this.totalMa += currentMa;
    if (currentMa > (run.peakMa ?? -1)) {
      run.peakMa = currentMa;
      run.peakAtPct = positionPct;
    }
    if (positionPct === null) return;
    const sum = this.sums.get(Math.round(positionPct)) ?? { totalMa: 0, readings: 0 };
    this.sums.set(Math.round(positionPct), { totalMa: sum.totalMa + currentMa, readings: sum.readings + 1 });
  }

  /** @param last the report that ended the run, if one did */
  finish(ending: RunEnding, last: Sample | null): Run {
    if (last) this.advance(last);
    this.run.ending = ending;
    this.run.partial ||= ending === 'linkLost' || ending === 'unknown';
    return this.soFar();
  }

  soFar(): Run {
    const profile = [...this.sums]
      .map(([positionPct, { totalMa, readings }]) => ({ positionPct, currentMa: totalMa / readings, readings }))
      .sort((a, b) => a.positionPct - b.positionPct);
    const seen = stretchBetween(profile[0]?.positionPct ?? 0, profile.at(-1)?.positionPct ?? 0);
    const judged = lengthPct(seen) >= 20 ? [seen] : [];
    return { ...this.run, profile, judged, meanMa: this.run.readings > 0 ? this.totalMa / this.run.readings : null };
  }

  private advance({ atMs, positionPct }: Sample): void {
    if (atMs - this.lastMs > GAP_MS) {
      this.run.partial = true;
      this.stillSince = null;
    }
    this.lastMs = atMs;
    this.run.durationS = (atMs - this.startMs) / 1000;
    this.run.fromPct ??= positionPct;
    this.run.toPct = positionPct ?? this.run.toPct;
  }

  private watchForStall(sample: Sample): void {
    if (sample.positionPct === null || (sample.currentMa ?? 0) < NO_CURRENT_MA) {
      this.stillSince = null;
      return;
    }
    if (this.stillSince?.positionPct !== sample.positionPct) this.stillSince = sample;
    const durationS = (sample.atMs - this.stillSince.atMs) / 1000;
    if (durationS > (this.run.stall?.durationS ?? 0)) this.run.stall = { durationS, atPct: sample.positionPct };
  }
}

/** The share of the overcurrent threshold that a current leaves unused; negative if it is over. */
export function headroomPct(peakMa: number | null, overcurrentMa: number | null | undefined): number | null {
  return peakMa === null || overcurrentMa == null ? null : ((overcurrentMa - peakMa) / overcurrentMa) * 100;
}
