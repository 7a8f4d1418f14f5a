/** Settings that fit the latest clean run each way. */
import { DIRECTIONS } from '../protocol/messages';
import { SETTINGS } from '../protocol/settings';
import { clamp } from '../rules/limits';
import { milliamps, seconds } from '../wording/format';
import { isClean, type Evidence } from './evidence';
import { isMechanical, type RecordedRun } from './findings';
import type { Thresholds } from './run';
import { mean } from './statistics';
import { levelOf } from './steps';
import { SETTING } from './tuning';
import { hasGusts, withoutGusts } from './visitFindings';

export interface Suggestion {
  field: 'travelTimeS' | 'maxRunS' | 'overcurrentMa';
  value: number;
  reason: string;
}

/** The latest clean run each way, from end to end if there is one, under these settings of speed and reach. */
export function referenceRuns(runs: readonly RecordedRun[], { travelTimeS, maxOpenPct }: Thresholds): RecordedRun[] {
  const usable = runs.filter(
    (run) => isClean(run) && run.travelTimeS === (travelTimeS ?? null) && run.maxOpenPct === (maxOpenPct ?? null),
  );
  return DIRECTIONS.flatMap((direction) => {
    const own = usable.filter((run) => run.direction === direction);
    return own.find((run) => run.isWhole) ?? own[0] ?? [];
  });
}

export const fullTravelS = ({ fullTravel }: RecordedRun) =>
  Math.max(fullTravel?.overallS ?? 0, fullTravel?.cruisingS ?? 0);

/** A current of a start or an end stop, or 0 if the motor has shown that it overlooks it there. */
export const ifCounted = (currentMa: number | null, { overcurrentMa }: RecordedRun) =>
  currentMa === null || currentMa > (overcurrentMa ?? Infinity) ? 0 : currentMa;

function suggestTimes(runs: readonly RecordedRun[]): Suggestion[] {
  const times = runs.map((run) => `${seconds(fullTravelS(run))} ${run.direction}`).join(', ');
  const travelTimeS = clamp(Math.round(mean(runs.map(fullTravelS))), SETTINGS.travelTimeS);
  const longestS = Math.max(...runs.map((run) => Math.max(run.durationS, fullTravelS(run))));
  const maxRunS = clamp(Math.max(travelTimeS, Math.round(SETTING.durationTimes * longestS)), SETTINGS.maxRunS);
  return [
    { field: 'travelTimeS', value: travelTimeS, reason: `It takes ${times}.` },
    { field: 'maxRunS', value: maxRunS, reason: 'Allows for cold and a low battery.' },
  ];
}

/**
 * Clear of the running peak, and well under what a jam draws; null if the setting has no such value. It never clears
 * the current at an end stop, which is what a jam draws too.
 */
function suggestThreshold(runs: readonly RecordedRun[]): Suggestion | null {
  const loadMa = Math.max(...runs.map((run) => run.load?.currentMa ?? 0));
  const startMa = Math.max(...runs.map((run) => ifCounted(run.startMa, run)));
  // From the usual current, since the peak may itself be a short stall that made no finding.
  const highestMa = SETTING.highestThresholdTimes * Math.max(...runs.map((run) => levelOf(run.profile)));
  const [overLoadMa, overStartMa] = [SETTING.thresholdTimes * loadMa, SETTING.overStartTimes * startMa];
  const clearsStart = overStartMa > overLoadMa && overStartMa <= highestMa;
  const hundreds = Math.min(Math.round((clearsStart ? overStartMa : overLoadMa) / 100), Math.floor(highestMa / 100));
  const value = clamp(100 * hundreds, SETTINGS.overcurrentMa);
  if (value > highestMa || loadMa >= (1 - SETTING.nearLimit) * value) return null;
  const basis = clearsStart ? `starts at ${milliamps(startMa)}` : `runs at up to ${milliamps(loadMa)}`;
  return { field: 'overcurrentMa', value, reason: `It ${basis}.` };
}

const showsWholeLoad = (run: RecordedRun) => run.isWhole && !run.partial && !run.untested;

export function suggestionsFrom({ runs, trails, changes }: Evidence, thresholds: Thresholds): Suggestion[] {
  const standing = withoutGusts(trails).filter((trail) => trail.endedByRun === null);
  const measured = referenceRuns(runs, thresholds);
  if (measured.length === 0 || standing.some((trail) => isMechanical(trail.latest.finding))) return [];
  // A threshold fitted to one direction, to part of the travel or to a lull in the wind would trip on the rest.
  const knowsLoad = measured.filter(showsWholeLoad).length === DIRECTIONS.length && !hasGusts(changes, trails);
  const threshold = knowsLoad && standing.length === 0 ? suggestThreshold(measured) : null;
  return [...suggestTimes(measured), ...(threshold ? [threshold] : [])];
}
