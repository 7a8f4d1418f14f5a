/** How a run moved: when each report was really sent, the motor's report rate and position step, and its pace. */
import type { Direction } from '../protocol/messages';
import type { Slice } from './RunRecording';
import { median, sum, trendOf } from './statistics';

/** A slice of a run, timed from the run's start. */
export interface Moment {
  atS: number;
  untilS: number;
  reports: number;
  /** Points of travel since the first report. Never falls. */
  progressPct: number;
  readings: number;
  meanMa: number;
  peakMa: number;
}

/** The time for which one position was reported. */
export interface Dwell {
  progressPct: number;
  arrivedS: number;
  moments: Moment[];
}

export interface Motion {
  moments: Moment[];
  dwells: Dwell[];
  /** When the report that ended the run was sent, or else the last report. */
  endS: number;
  /** The usual time between reports. */
  periodS: number;
  /** It reported again while the position stayed the same, so silence means lost reports and not a standstill. */
  repeatsPosition: boolean;
  /** The smallest change of position; null when too few were seen. */
  stepPct: number | null;
  /** The usual time for one point of travel; null when it moved too little to tell. */
  secondsPerPct: number | null;
  /** Null when the motor gave no position. */
  positionAt: ((progressPct: number) => number) | null;
}

/** Reports that arrive closer than this, and well within their usual period, were waiting in a queue. */
const QUEUED = { withinMs: 30, shareOfPeriod: 0.4, minReports: 3 };
/** No motor reports this fast, so the whole run came out of a queue and its times mean nothing. */
const SHORTEST_PERIOD_S = 0.005;
const CLEAR_MOVE_PCT = 5;

function periodMsOf(slices: readonly Slice[]): number {
  const intervals = slices.slice(1).map((next, index) => {
    const { firstMs, reports } = slices[index] ?? next;
    return (next.firstMs - firstMs) / reports;
  });
  // A bunch at the very start hides the time that its reports took.
  const timed = slices.slice(
    Math.max(
      0,
      intervals.findIndex((ms) => ms > QUEUED.withinMs / 2),
    ),
  );
  const reports = sum(timed.slice(0, -1).map((slice) => slice.reports));
  const meanMs = ((timed.at(-1)?.firstMs ?? 0) - (timed[0]?.firstMs ?? 0)) / Math.max(1, reports);
  const spaced = intervals.filter((ms) => ms > Math.min(meanMs / 4, QUEUED.withinMs / 2));
  // Lost reports lengthen the mean, and reports that come in pairs lengthen the median.
  return spaced.length > 0 ? Math.min(meanMs, median(spaced)) : meanMs;
}

/** Spreads reports that arrived in a bunch, after the app was busy, back over the time in which they were sent. */
function sentTimesMs(slices: readonly Slice[], endMs: number, periodMs: number): number[] {
  const arrivals = [...slices.map((slice) => slice.firstMs), endMs];
  const queuedMs = Math.min(QUEUED.withinMs, QUEUED.shareOfPeriod * periodMs);
  const wasQueued = slices.map(
    ({ firstMs, reports }, index) => (arrivals[index + 1] ?? 0) - firstMs < queuedMs * reports,
  );

  // A bunch ends on time, unless the run ended while it waited.
  const lastOnTime = wasQueued.lastIndexOf(false);
  const waiting = sum(slices.slice(lastOnTime + 1).map((slice) => slice.reports));
  const before = slices[lastOnTime];
  const sent = [...arrivals];
  if (before && waiting >= QUEUED.minReports) {
    sent[slices.length] = Math.min(endMs, before.lastMs + (waiting + 1) * periodMs);
  }
  for (let index = slices.length - 1; index >= 0; index--) {
    const spreadMs = wasQueued[index] ? (slices[index]?.reports ?? 1) * periodMs : 0;
    sent[index] = Math.min(sent[index] ?? 0, (sent[index + 1] ?? 0) - spreadMs);
  }
  return sent;
}

const middleOf = (a: number, b: number, c: number) => Math.max(Math.min(a, b), Math.min(Math.max(a, b), c));

function dwellsOf(moments: readonly Moment[]): Dwell[] {
  const dwells: Dwell[] = [];
  let dwell: Dwell | undefined;
  for (const moment of moments) {
    if (dwell?.progressPct === moment.progressPct) dwell.moments.push(moment);
    else dwells.push((dwell = { progressPct: moment.progressPct, arrivedS: moment.atS, moments: [moment] }));
  }
  return dwells;
}

/** The median over many short stretches, which a slow start, a creep or a gap in the reports barely moves. */
const paceOf = (arrivals: readonly Dwell[]) =>
  (arrivals.length >= 3 &&
    trendOf(
      arrivals,
      (it) => it.progressPct,
      (it) => it.arrivedS,
    )) ||
  null;

/** @param endMs when the report that ended the run arrived, if one did */
export function motionOf(slices: readonly Slice[], direction: Direction, endMs: number | null): Motion {
  const periodMs = periodMsOf(slices);
  const sentMs = sentTimesMs(slices, endMs ?? slices.at(-1)?.lastMs ?? 0, periodMs);
  const startMs = sentMs[0] ?? 0;

  const firstPct = slices.find((slice) => slice.positionPct !== null)?.positionPct ?? null;
  const movedPct = slices.map(({ positionPct }) => (positionPct ?? firstPct ?? 0) - (firstPct ?? 0));
  const netPct = movedPct.at(-1) ?? 0;
  const sign = Math.abs(netPct) >= CLEAR_MOVE_PCT ? Math.sign(netPct) : direction === 'opening' ? 1 : -1;
  let progressPct = 0;
  const moments = slices.map(({ firstMs, lastMs, reports, readings, meanMa, peakMa }, index): Moment => {
    const here = movedPct[index] ?? 0;
    // One wild position must not count as travel.
    progressPct = Math.max(
      progressPct,
      sign * middleOf(movedPct[index - 1] ?? here, here, movedPct[index + 1] ?? here),
    );
    const atS = ((sentMs[index] ?? 0) - startMs) / 1000;
    const untilS = Math.min(atS + (lastMs - firstMs) / 1000, ((sentMs[index + 1] ?? 0) - startMs) / 1000);
    return { atS, untilS, reports, progressPct, readings, meanMa, peakMa };
  });

  // The run may begin and end between two steps, so the first and last dwell say nothing of step or pace.
  const dwells = dwellsOf(moments);
  const inner = dwells.slice(1, -1);
  const steps = inner.slice(1).map((dwell, index) => dwell.progressPct - (inner[index]?.progressPct ?? 0));
  const repeated = inner.filter((dwell) => dwell.moments.length > 1 || (dwell.moments[0]?.reports ?? 0) > 1);
  return {
    moments,
    dwells,
    endS: ((sentMs.at(-1) ?? 0) - startMs) / 1000,
    periodS: periodMs / 1000,
    repeatsPosition: repeated.length > inner.length / 10,
    stepPct: steps.length > 0 ? Math.min(...steps) : null,
    secondsPerPct: periodMs / 1000 >= SHORTEST_PERIOD_S ? paceOf(dwells.slice(1)) : null,
    positionAt: firstPct === null ? null : (progress) => firstPct + sign * progress,
  };
}
