import { createStore } from 'zustand/vanilla';

import { NO_EVIDENCE, withRun, type Evidence } from '../../motor/analysis/evidence';
import { afterRun, withFaults, type LoggedFault } from '../../motor/analysis/faultLog';
import type { NumberedRun, RecordedRun } from '../../motor/analysis/findings';
import { endingOf, measureRun, profileSoFar, type RunEnd, type Thresholds } from '../../motor/analysis/run';
import { RunRecording } from '../../motor/analysis/RunRecording';
import { withSettings, type SettingsSeen } from '../../motor/analysis/settingsSeen';
import type { ProfilePoint } from '../../motor/analysis/steps';
import { referenceRuns, suggestionsFrom, type Suggestion } from '../../motor/analysis/suggestions';
import { logTemperature, type TemperaturePoint } from '../../motor/analysis/temperatureLog';
import { Trace, type Sample } from '../../motor/analysis/trace';
import { REPORTS, TRAVEL, VISIT } from '../../motor/analysis/tuning';
import { verdictOf, type Verdict } from '../../motor/analysis/verdict';
import { isAtRest, isMoving, type Status } from '../../motor/protocol/messages';
import type { Clock } from '../clock';
import type { LiveState } from './state';

/** What is remembered of a motor between visits. */
interface Memory extends Evidence {
  faultLog: readonly LoggedFault[];
  settingsSeen: SettingsSeen;
}

export interface HistoryState extends Memory {
  verdict: Verdict;
  suggestions: readonly Suggestion[];
  /** The latest clean run each way under the present settings, which suggestions and warnings rest on. */
  cleanRuns: readonly RecordedRun[];
  /** A run's position went against its state, and no later run has put that right. */
  positionDisagrees: boolean;
  temperatures: readonly TemperaturePoint[];
}

const FOLLOWED = ['faults', 'unreadableFaults', 'config', 'environment', 'schedule'] as const;
type Followed = Pick<LiveState, (typeof FOLLOWED)[number]>;

const NO_MEMORY: Memory = { ...NO_EVIDENCE, faultLog: [], settingsSeen: {} };
const NOTHING_READ: Followed = { faults: null, unreadableFaults: 0, config: null, environment: null, schedule: null };

/** A setting that changed during a run says nothing about that run. */
function unchanged(atStart: Thresholds, atEnd: Thresholds): Required<Thresholds> {
  const value = (key: keyof Thresholds) => ((atStart[key] ?? atEnd[key]) === atEnd[key] ? (atEnd[key] ?? null) : null);
  return {
    travelTimeS: value('travelTimeS'),
    overcurrentMa: value('overcurrentMa'),
    maxRunS: value('maxRunS'),
    maxOpenPct: atEnd.maxOpenPct ?? null,
  };
}

/** What the visits to a motor have seen, across reconnects. Bounded, and in memory only. */
export class History {
  readonly store;
  private deviceId: string | null = null;
  /** The motors visited before this one, oldest first. */
  private readonly kept = new Map<string, HistoryState>();
  /** The trace and the run under way change with every report, so they notify nobody: charts sample them. */
  private trace = new Trace();
  private recording: RunRecording | null = null;
  private last: Status | null = null;
  private live = NOTHING_READ;
  private thresholds: Thresholds = {};
  private thresholdsAtStart: Thresholds | null = null;
  /** A run that ended in a fault, and what was known before it, while the motor has not said which fault. */
  private unexplained: { run: NumberedRun; before: Evidence } | null = null;

  constructor(private readonly clock: Clock) {
    this.store = createStore<HistoryState>(() => ({ ...this.concluded(NO_MEMORY), temperatures: [] }));
  }

  /** Begins a visit, with what is remembered of this motor. */
  open(deviceId: string): void {
    this.close();
    this.deviceId = deviceId;
    this.remember(this.kept.get(deviceId) ?? {});
    this.kept.delete(deviceId);
  }

  close(): void {
    this.recordLinkLost();
    const state = this.store.getState();
    if (this.deviceId !== null && state.runCount > 0) this.kept.set(this.deviceId, { ...state, temperatures: [] });
    for (const id of [...this.kept.keys()].slice(0, -VISIT.motorsKept)) this.kept.delete(id);
    this.deviceId = null;
    this.trace = new Trace();
    this.live = NOTHING_READ;
    this.thresholds = {};
    this.store.setState(this.store.getInitialState());
  }

  forget(deviceId: string): void {
    this.kept.delete(deviceId);
  }

  lastMinute(nowMs: number): Sample[] {
    return this.trace.window(nowMs);
  }

  profileUnderWay(): ProfilePoint[] | null {
    return this.recording && profileSoFar(this.recording);
  }

  /** Takes the faults and the settings from the live state. It is cheap to call when they have not changed. */
  follow(live: Followed): void {
    const before = this.live;
    const isSame = (key: keyof Followed) => live[key] === before[key];
    if (FOLLOWED.every(isSame)) return;
    this.live = live;
    this.thresholds = live.config ?? this.thresholds;
    const seen = this.store.getState().settingsSeen;
    const settingsSeen = withSettings(seen, { ...live.config, ...live.environment, ...live.schedule });
    if (settingsSeen !== seen || !isSame('config')) this.remember({ settingsSeen });
    if (!isSame('faults') || !isSame('unreadableFaults')) this.takeFaults();
  }

  recordStatus(status: Status, thresholds: Thresholds | null): void {
    const { state, currentMa, positionPct } = status;
    const { last } = this;
    const sample = { atMs: this.clock.now(), currentMa, positionPct };
    this.last = status;
    this.thresholds = thresholds ?? this.thresholds;
    this.trace.add(sample, isAtRest(state));

    if (this.recording && this.recording.direction !== state) {
      this.endRun({ ending: endingOf(this.recording.direction, state), report: sample });
    } else if (isAtRest(state) && (positionPct !== last?.positionPct || state !== last.state)) this.remember({});
    if (!isMoving(state)) return;

    if (!this.recording) {
      const jumpPct = Math.abs((positionPct ?? 0) - (last?.positionPct ?? positionPct ?? 0));
      const sawStart = last !== null && last.state !== 'unknown' && jumpPct <= REPORTS.longestGapPct;
      // A motor that reverses without a pause starts from where it turned.
      const origin = isMoving(last?.state) ? status : last;
      this.recording = new RunRecording(state, sawStart ? origin : null);
      this.unexplained = null;
    }
    // It has halted and started again between two reports, which would pass for a tight spot or a slow run.
    if (sample.atMs > this.recording.dueToEndAtMs) this.recording = new RunRecording(state, null);
    this.thresholdsAtStart ??= thresholds;
    this.recording.add(sample);
  }

  /** The motor has been told to halt the run under way, and then to start another. */
  expectRestart(): void {
    if (this.recording) this.recording.dueToEndAtMs = this.clock.now() + TRAVEL.longestCoastS * 1000;
  }

  recordAmbient(ambientC: number | null): void {
    const { temperatures } = this.store.getState();
    this.store.setState({ temperatures: logTemperature(temperatures, { atMs: this.clock.now(), ambientC }) });
  }

  recordLinkLost(): void {
    this.endRun({ ending: 'linkLost', report: null });
    this.last = this.unexplained = null;
    this.trace.interrupt(this.clock.now());
    this.recordAmbient(null);
    const [newest, ...older] = this.store.getState().runs;
    if (newest) this.store.setState({ runs: [{ ...newest, gapAfter: true }, ...older] });
  }

  private endRun(end: RunEnd): void {
    if (!this.recording) return;
    const before = this.store.getState();
    const run: NumberedRun = {
      ...measureRun(this.recording, end, this.thresholds),
      ...unchanged(this.thresholdsAtStart ?? {}, this.thresholds),
      faultCodes: [],
      number: before.runCount + 1,
      endedAtWallMs: this.clock.wallMs(),
      gapAfter: false,
    };
    this.recording = this.thresholdsAtStart = null;
    if (end.ending === 'fault') this.unexplained = { run, before };
    this.remember({ ...withRun(before, run), faultLog: afterRun(before.faultLog, run) });
    this.takeFaults();
  }

  /** The fault list and the Status that ends a run come in either order, so faults wait until the run has ended. */
  private takeFaults(): void {
    const { faults } = this.live;
    if (!faults || this.recording) return this.remember({});
    const { unexplained } = this;
    const place = unexplained && { direction: unexplained.run.direction, positionPct: unexplained.run.toPct };
    const faultLog = withFaults(this.store.getState().faultLog, faults, place);
    const faultCodes = faults.filter((fault) => !fault.acknowledged).map((fault) => fault.code);
    if (!unexplained || faultCodes.length === 0) return this.remember({ faultLog });
    this.unexplained = null;
    this.remember({ ...withRun(unexplained.before, { ...unexplained.run, faultCodes }), faultLog });
  }

  private remember(changes: Partial<Memory>): void {
    this.store.setState(this.concluded({ ...this.store.getState(), ...changes }));
  }

  /** The memory, with what follows from it for the motor as it is at present. */
  private concluded(memory: Memory): Omit<HistoryState, 'temperatures'> {
    const { live, last, thresholds } = this;
    const verdict = verdictOf(memory, {
      positionPct: last?.positionPct ?? null,
      maxOpenPct: thresholds.maxOpenPct ?? null,
      awaitsRun: memory.faultLog.some((entry) => entry.awaitsRun),
      hasFault: last?.state === 'fault' || (live.faults?.length ?? 0) + live.unreadableFaults > 0,
    });
    return {
      ...memory,
      verdict,
      suggestions: suggestionsFrom(memory, thresholds),
      cleanRuns: referenceRuns(memory.runs, thresholds),
      positionDisagrees: verdict.findings.some((it) => it.kind === 'positionReversed' && it.status !== 'noLongerSeen'),
    };
  }
}
