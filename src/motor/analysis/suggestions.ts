import { SETTINGS } from '../protocol/settings';
import { clamp } from '../rules/limits';
import { milliamps, seconds } from '../wording/format';
import { hasFinding, type RecordedRun } from './findings';
import { watchedPeakMa, wentThrough } from './runWarnings';
import { highest, mean } from './statistics';

export interface Suggestion {
  field: 'travelTimeS' | 'maxRunS' | 'overcurrentMa';
  value: number;
  reason: string;
}

/** Room for a cold day and a low battery. */
const MARGIN = { duration: 1.5, running: 1.3, startOrStop: 1.1 };
const CURRENT_STEP_MA = 100;

const fullTravelS = (run: RecordedRun) => run.fullTravel?.overallS ?? 0;

function suggestTravelTime(timed: readonly RecordedRun[]): Suggestion {
  const times = timed.map((run) => `${seconds(fullTravelS(run))} ${run.direction}`).join(' and ');
  const value = clamp(Math.round(mean(timed.map(fullTravelS))), SETTINGS.travelTimeS);
  return { field: 'travelTimeS', value, reason: `At the measured pace, 0 to 100 % takes ${times}.` };
}

function suggestMaxRun(runs: readonly RecordedRun[], travelTimeS: number): Suggestion {
  const longestS = Math.max(...runs.map((run) => Math.max(run.durationS, fullTravelS(run))));
  const wantedS = Math.max(travelTimeS, Math.ceil(MARGIN.duration * longestS));
  const value = clamp(wantedS, SETTINGS.maxRunS);
  const margin = value < wantedS ? 'The most allowed' : 'Half as much again, for cold and a low battery';
  return { field: 'maxRunS', value, reason: `The slowest whole travel takes ${seconds(longestS)}. ${margin}.` };
}

function suggestOvercurrent(runs: readonly RecordedRun[]): Suggestion | null {
  const heaviest = highest(runs, (run) => (run.isSettled ? (run.peakMa ?? 0) : 0));
  if (!heaviest?.peakMa || hasFinding(heaviest, 'noCurrent')) return null;
  const runningMa = MARGIN.running * heaviest.peakMa;
  const startOrStopMa = Math.max(...runs.map(watchedPeakMa));
  const wantedMa = Math.max(runningMa, MARGIN.startOrStop * startOrStopMa);
  const roundedMa = Math.ceil(wantedMa / CURRENT_STEP_MA) * CURRENT_STEP_MA;
  const value = clamp(roundedMa, SETTINGS.overcurrentMa);

  const basis =
    wantedMa > runningMa
      ? `10 % above the ${milliamps(startOrStopMa)} drawn while starting or stopping, which the motor may count`
      : `30 % above the running peak of ${milliamps(heaviest.peakMa)}`;
  const reason = value === roundedMa ? `${basis}.` : `The nearest allowed to ${basis}.`;
  const caution = hasFinding(heaviest, 'tightSpot', 'heavier')
    ? ' That run met extra load: free it and measure again.'
    : '';
  return { field: 'overcurrentMa', value, reason: reason + caution };
}

/** Settings that fit the measured runs, and each other. @param runs newest first */
export function suggestionsFrom(runs: readonly RecordedRun[]): Suggestion[] {
  const measured = runs.filter(wentThrough);
  const timed = (['opening', 'closing'] as const).flatMap(
    (direction) => measured.find((run) => run.direction === direction && run.fullTravel) ?? [],
  );
  if (timed.length === 0) return [];
  const travelTime = suggestTravelTime(timed);
  // One direction may be far lighter, and a threshold fitted to it would trip the other.
  const overcurrent = timed.length === 2 ? suggestOvercurrent(measured) : null;
  return [travelTime, suggestMaxRun(measured, travelTime.value), ...(overcurrent ? [overcurrent] : [])];
}
