/** Turns the reports of a run into a table by position: when it got there, how long it stayed and what it drew. */
import type { RunRecording } from './RunRecording';
import { differences, median, middleOf, slopesOf } from './statistics';
import type { Sample } from './trace';
import { REPORTS } from './tuning';

export interface ProfilePoint {
  positionPct: number;
  /** The mean of the readings at this position. */
  currentMa: number;
}

/** One position that the motor reported on its way. */
export interface Step extends ProfilePoint {
  /** Points of travel since the first step. */
  progressPct: number;
  /** Seconds into the run: of the first report here, of the last, and of the first at the next position. */
  arrivedS: number;
  lastSeenS: number;
  leftS: number;
  /** How many reports here gave a current. */
  readings: number;
  peakMa: number;
}

export const levelOf = (points: readonly ProfilePoint[]) => median(points.map((point) => point.currentMa));

export const hasCurrent = (step: Step) => step.readings > 0;

/** Seconds from the first report. Those that came in a bunch are spread over the time in which they were sent. */
export function sentTimesS(samples: readonly Sample[]): number[] {
  const arrivals = samples.map((sample) => sample.atMs);
  const intervals = differences(arrivals);
  const meanMs = ((arrivals.at(-1) ?? 0) - (arrivals[0] ?? 0)) / intervals.length;
  const queuedMs = Math.min(REPORTS.queuedWithinMs, meanMs / 2);
  const periodMs = median(intervals.filter((ms) => ms > queuedMs)) || 0;

  const sent: number[] = [];
  while (sent.length < arrivals.length) {
    const first = sent.length;
    let count = 1;
    while ((intervals[first + count - 1] ?? Infinity) <= queuedMs) count++;
    const arrivedMs = arrivals[first + count - 1] ?? 0;
    const beforeMs = arrivals[first - 1] ?? arrivedMs - count * periodMs;
    // The run may have ended long before its last bunch was let through.
    const apartMs = Math.min(first + count < arrivals.length ? Infinity : periodMs, (arrivedMs - beforeMs) / count);
    // Two reports together are common at the end of a real silence, which must not be shortened.
    for (let index = 0; index < count; index++) {
      sent.push(count > 2 ? beforeMs + (index + 1) * apartMs : (arrivals[first + index] ?? 0));
    }
  }
  return sent.map((ms) => (ms - (sent[0] ?? 0)) / 1000);
}

/** A position for every report, without any lone wild one. Empty if the motor gave none. */
export function positionsOf(samples: readonly Sample[]): number[] {
  let lastPct = samples.find((sample) => sample.positionPct !== null)?.positionPct;
  if (lastPct == null) return [];
  const all = samples.map(({ positionPct }) => (lastPct = Math.round(positionPct ?? lastPct ?? 0)));
  return all.map((pct, index) => middleOf(all[index - 1] ?? pct, pct, all[index + 1] ?? pct));
}

/** Spreads the reports of each coarse step over the travel that it stands for. */
export function finerPositions(positions: readonly number[]): number[] {
  const finer = [...positions];
  for (let from = 0, until = 0; from < positions.length; from = until) {
    const pct = positions[from] ?? 0;
    while (positions[until] === pct) until++;
    const stepPct = middleOf(0, pct - (positions[from - 1] ?? pct), (positions[until] ?? pct) - pct);
    for (let index = from; index < until; index++) {
      finer[index] = Math.round(pct + stepPct * ((index + 0.5 - from) / (until - from) - 0.5));
    }
  }
  return finer;
}

function withoutSpike(currentMa: number, before?: Sample, after?: Sample): number {
  if (before?.currentMa == null || after?.currentMa == null) return currentMa;
  const areClose = Math.abs((after.positionPct ?? 0) - (before.positionPct ?? 0)) < 2 * REPORTS.sparsePct;
  const aroundMa = Math.max(before.currentMa, after.currentMa);
  return areClose && currentMa > REPORTS.spikeTimes * aroundMa ? aroundMa : currentMa;
}

/** @param timesS one for each sample, and then one for the report that ended the run, if any did */
export function stepsOf(
  { samples, direction }: RunRecording,
  timesS: readonly number[],
  positions: readonly number[],
): Step[] {
  const sign = direction === 'opening' ? 1 : -1;
  const steps: Step[] = [];
  positions.forEach((positionPct, index) => {
    const atS = timesS[index] ?? 0;
    let step = steps.at(-1);
    const progressPct = sign * (positionPct - (steps[0]?.positionPct ?? positionPct));
    // After a reversal it may coast the old way at first. Its run starts where it turns.
    if (progressPct < 0 && steps.length === 1) step = void steps.pop();
    if (!step || progressPct > step.progressPct) {
      const times = { arrivedS: atS, lastSeenS: atS, leftS: atS };
      step = { positionPct, progressPct: Math.max(0, progressPct), ...times, readings: 0, currentMa: 0, peakMa: 0 };
      steps.push(step);
    }
    step.lastSeenS = atS;
    step.leftS = timesS[index + 1] ?? atS;

    const currentMa = samples[index]?.currentMa ?? null;
    if (currentMa === null) return;
    step.readings++;
    step.currentMa +=
      (withoutSpike(currentMa, samples[index - 1], samples[index + 1]) - step.currentMa) / step.readings;
    step.peakMa = Math.max(step.peakMa, currentMa);
  });
  return steps;
}

/** The usual time for one point of travel, which a slow start or a creep barely moves. Null if it moved too little. */
export function secondsPerPctOf(steps: readonly Step[]): number | null {
  if (steps.length < 4) return null;
  const paces = slopesOf(
    steps.slice(1),
    (step) => step.progressPct,
    (step) => step.arrivedS,
  );
  return median(paces) || null;
}
