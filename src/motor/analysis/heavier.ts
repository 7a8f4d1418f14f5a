/** Compares a run with earlier runs the same way, which shows a drag that has no bump. */
import type { ProfilePoint } from './loadProfile';
import type { Run } from './run';
import { median } from './statistics';
import { lengthPct } from './stretch';
import type { Rise } from './tightSpots';

export interface HeavierStretch extends Rise {
  /** It takes in nearly all the travel that could be compared. */
  isWholeRun: boolean;
}

/** Temperature and battery voltage move the current of a healthy motor by less than this. */
const MIN_RISE = { wholeRun: 0.25, stretch: 0.3, eachPoint: 0.18, ma: 50 };
const MIN = { lengthPct: 15, shortRunPct: 6, shareOfRun: 0.4, points: 3 };
const WHOLE_SHARE = 0.85;
const LONGEST_GAP_PCT = 26;
const RUNS_COMPARED = 3;

/** The current at each whole percent, filled in between readings. */
function filledIn(profile: readonly ProfilePoint[]): (number | undefined)[] {
  const currents: number[] = [];
  profile.forEach((point, index) => {
    const next = profile[index + 1] ?? point;
    const gapPct = next.positionPct - point.positionPct;
    currents[point.positionPct] = point.currentMa;
    for (let pct = 1; pct < gapPct && gapPct <= LONGEST_GAP_PCT; pct++) {
      currents[point.positionPct + pct] = point.currentMa + ((next.currentMa - point.currentMa) * pct) / gapPct;
    }
  });
  return currents;
}

/** Each point of a profile against the usual current there. @param earlier newest first */
function comparedWith(profile: readonly ProfilePoint[], earlier: readonly Run[]) {
  const baselines = earlier.map((run) => filledIn(run.profile));
  return profile.flatMap(({ positionPct, currentMa }) => {
    const before: number[] = [];
    for (const currents of baselines) {
      const earlierMa = currents[positionPct];
      if (earlierMa !== undefined && before.push(earlierMa) === RUNS_COMPARED) break;
    }
    // Of two runs the heavier counts, since a helping wind may have made the other light.
    const usualMa = before.sort((a, b) => a - b)[Math.floor(before.length / 2)];
    return usualMa ? [{ positionPct, share: currentMa / usualMa - 1, extraMa: currentMa - usualMa }] : [];
  });
}

export function findHeavierStretch(run: Run, earlier: readonly Run[]): HeavierStretch | null {
  const compared = comparedWith(run.profile, earlier);
  // The stretch with the most evidence. Each point's say is capped, so that a short burst cannot carry a long stretch.
  let best = { from: 0, to: 0, evidence: 0 };
  let [from, evidence] = [0, 0];
  compared.forEach(({ share }, index) => {
    if (evidence <= 0) [from, evidence] = [index, 0];
    evidence += Math.min(share - MIN_RISE.eachPoint, MIN_RISE.eachPoint);
    if (evidence > best.evidence) best = { from, to: index + 1, evidence };
  });

  const points = compared.slice(best.from, best.to);
  if (points.length < MIN.points) return null;
  const stretch = { fromPct: points[0]?.positionPct ?? 0, toPct: points.at(-1)?.positionPct ?? 0 };
  const share = median(points.map((point) => point.share));
  const extraMa = median(points.map((point) => point.extraMa));
  const runPct = (run.profile.at(-1)?.positionPct ?? 0) - (run.profile[0]?.positionPct ?? 0);
  const isAllCompared = points.length >= WHOLE_SHARE * compared.length;
  const isWholeRun = isAllCompared && points.length >= 0.6 * run.profile.length && lengthPct(stretch) >= MIN.lengthPct;
  const neededPct = Math.min(MIN.lengthPct, Math.max(MIN.shortRunPct, MIN.shareOfRun * runPct));
  const isLong = lengthPct(stretch) >= neededPct;
  const stands = share >= (isWholeRun ? MIN_RISE.wholeRun : MIN_RISE.stretch);
  if (!isLong || !stands || extraMa < Math.max(MIN_RISE.ma, 1.05 * run.currentStepMa)) return null;
  return { positionPct: Math.round((stretch.fromPct + stretch.toPct) / 2), stretch, share, extraMa, isWholeRun };
}
