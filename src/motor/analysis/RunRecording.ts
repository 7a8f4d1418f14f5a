import type { Direction } from '../protocol/messages';
import { GAP_MS, type Sample } from './trace';

/** The spike as a motor is switched on is over within this time, and every firmware overlooks it. */
export const SURGE_MS = 500;

/** One report, or in a long run a few in a row that gave the same position. */
export interface Slice {
  firstMs: number;
  lastMs: number;
  reports: number;
  /** The latest position known. */
  positionPct: number | null;
  /** How many of the reports gave a current. */
  readings: number;
  meanMa: number;
  peakMa: number;
}

const SLICES_KEPT = 320;

function merged(a: Slice, b: Slice): Slice {
  const readings = a.readings + b.readings;
  return {
    firstMs: a.firstMs,
    lastMs: b.lastMs,
    reports: a.reports + b.reports,
    positionPct: a.positionPct ?? b.positionPct,
    readings,
    meanMa: readings > 0 ? (a.meanMa * a.readings + b.meanMa * b.readings) / readings : 0,
    peakMa: Math.max(a.peakMa, b.peakMa),
  };
}

const commonDivisor = (a: number, b: number): number => (b === 0 ? a : commonDivisor(b, a % b));

/** The reports of one run, in bounded memory however long it lasts. */
export class RunRecording {
  slices: Slice[] = [];
  /** Every current so far was a multiple of this. */
  currentStepMa = 0;
  private reportsPerSlice = 1;

  /** @param origin where the motor was just before, if the start was seen */
  constructor(
    readonly direction: Direction,
    readonly origin: { positionPct: number | null } | null,
  ) {}

  add({ atMs, currentMa, positionPct }: Sample): void {
    this.currentStepMa = commonDivisor(Math.round(currentMa ?? 0), this.currentStepMa);
    this.append({
      firstMs: atMs,
      lastMs: atMs,
      reports: 1,
      positionPct: positionPct === null ? (this.slices.at(-1)?.positionPct ?? null) : Math.round(positionPct),
      readings: currentMa === null ? 0 : 1,
      meanMa: currentMa ?? 0,
      peakMa: currentMa ?? 0,
    });
    if (this.slices.length > SLICES_KEPT) this.halveDetail();
  }

  /** Changes of position, silences and the surge keep slices of their own, because the phases are found from them. */
  private append(slice: Slice): void {
    const { slices } = this;
    const last = slices.at(-1);
    const fits =
      last?.positionPct === slice.positionPct &&
      last.reports + slice.reports <= this.reportsPerSlice &&
      slice.firstMs - last.lastMs <= GAP_MS &&
      (slice.firstMs - (slices[0]?.firstMs ?? 0) < SURGE_MS || last.firstMs - (slices[0]?.firstMs ?? 0) >= SURGE_MS);
    if (fits) slices[slices.length - 1] = merged(last, slice);
    else slices.push(slice);
  }

  private halveDetail(): void {
    const detailed = this.slices;
    this.slices = [];
    this.reportsPerSlice *= 2;
    detailed.forEach((slice) => this.append(slice));
    if (this.slices.length < SLICES_KEPT || this.reportsPerSlice < 8) return;
    // A position that flickers leaves nothing alike to merge.
    this.slices = this.slices.flatMap((slice, index, all) => {
      const next = all[index + 1];
      return index % 2 === 1 ? [] : [next ? merged(slice, next) : slice];
    });
  }
}
