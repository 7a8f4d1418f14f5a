import { createStore } from 'zustand/vanilla';

import { findingsOf, type RecordedRun } from '../../motor/analysis/findings';
import { runsToKeep } from '../../motor/analysis/keptRuns';
import { measureRun, type Run, type Thresholds } from '../../motor/analysis/run';
import { LONGEST_STEP_PCT, type RunEnd } from '../../motor/analysis/runEnd';
import { RunRecording } from '../../motor/analysis/RunRecording';
import { suggestionsFrom, type Suggestion } from '../../motor/analysis/suggestions';
import { logTemperature, type TemperaturePoint } from '../../motor/analysis/temperatureLog';
import { Trace, type Sample } from '../../motor/analysis/trace';
import { verdictOf, type Verdict } from '../../motor/analysis/verdict';
import { profilesOf, type Profiles } from '../../motor/analysis/visitProfiles';
import { isAtRest, isMoving, type Status } from '../../motor/protocol/messages';
import type { Clock } from '../clock';

export interface HistoryState {
  /** Newest first: the latest, and older ones that are still evidence. */
  runs: readonly RecordedRun[];
  /** Every run of the visit, including those no longer kept. */
  runCount: number;
  verdict: Verdict;
  profiles: Profiles;
  suggestions: readonly Suggestion[];
  temperatures: readonly TemperaturePoint[];
}

function conclusionsFrom(all: readonly RecordedRun[], positionPct: number | null) {
  const verdict = verdictOf(all, positionPct);
  const runs = runsToKeep(all, verdict.findings);
  return {
    runs,
    runCount: all[0]?.number ?? 0,
    verdict,
    profiles: profilesOf(runs),
    suggestions: suggestionsFrom(runs),
  };
}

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

const MOTORS_KEPT = 12;

/** What a visit to one motor has seen, across reconnects. Bounded, and in memory only. */
export class History {
  readonly store = createStore<HistoryState>(() => ({ ...conclusionsFrom([], null), temperatures: [] }));
  /** The trace and the run under way change with every report, so they notify nobody: charts sample them. */
  private trace = new Trace();
  private recording: RunRecording | null = null;
  private last: Status | null = null;
  private thresholds: Thresholds = {};
  private thresholdsAtStart: Thresholds | null = null;

  private deviceId: string | null = null;
  /** The motors visited before this one, oldest first. */
  private readonly kept = new Map<string, HistoryState>();

  constructor(private readonly clock: Clock) {}

  lastMinute(nowMs: number): Sample[] {
    return this.trace.window(nowMs);
  }

  runUnderWay(): Run | null {
    return this.recording && this.measure(this.recording, null);
  }

  recordStatus(status: Status, thresholds: Thresholds | null): void {
    const { state, currentMa, positionPct } = status;
    const { last } = this;
    const sample = { atMs: this.clock.now(), currentMa, positionPct };
    this.last = status;
    this.thresholds = thresholds ?? this.thresholds;
    this.trace.add(sample, isAtRest(state));

    if (this.recording && this.recording.direction !== state) {
      this.endRun({ ending: isMoving(state) ? 'reversed' : state, report: sample });
    } else if (isAtRest(state) && positionPct !== last?.positionPct) this.reconsiderNextRun();
    if (!isMoving(state)) return;

    if (!this.recording) {
      const jumpPct = Math.abs((positionPct ?? 0) - (last?.positionPct ?? positionPct ?? 0));
      const sawStart = last !== null && last.state !== 'unknown' && jumpPct <= LONGEST_STEP_PCT;
      // A motor that reverses without a pause starts from where it turned.
      const origin = isMoving(last?.state) ? status : last;
      this.recording = new RunRecording(state, sawStart ? origin : null);
    }
    this.thresholdsAtStart ??= thresholds;
    this.recording.add(sample);
  }

  recordAmbient(ambientC: number | null): void {
    const { temperatures } = this.store.getState();
    this.store.setState({ temperatures: logTemperature(temperatures, { atMs: this.clock.now(), ambientC }) });
  }

  recordLinkLost(): void {
    this.endRun({ ending: 'linkLost', report: null });
    this.last = null;
    this.trace.interrupt(this.clock.now());
    this.recordAmbient(null);
    const [newest, ...older] = this.store.getState().runs;
    if (newest) this.store.setState({ runs: [{ ...newest, gapAfter: true }, ...older] });
  }

  /** Begins a visit, with the runs of this motor's last one if they are still kept. */
  open(deviceId: string): void {
    this.close();
    this.deviceId = deviceId;
    this.store.setState(this.kept.get(deviceId) ?? {});
    this.kept.delete(deviceId);
  }

  /** Ends the visit, and keeps its runs. */
  close(): void {
    this.recordLinkLost();
    const state = this.store.getState();
    if (this.deviceId !== null && state.runCount > 0) this.kept.set(this.deviceId, { ...state, temperatures: [] });
    for (const id of [...this.kept.keys()].slice(0, -MOTORS_KEPT)) this.kept.delete(id);
    this.deviceId = null;
    this.clear();
  }

  forget(deviceId: string): void {
    this.kept.delete(deviceId);
  }

  clear(): void {
    this.trace = new Trace();
    this.recording = this.last = this.thresholdsAtStart = null;
    this.thresholds = {};
    this.store.setState(this.store.getInitialState());
  }

  private measure(recording: RunRecording, end: RunEnd | null): Run {
    return measureRun(recording, end, this.thresholds, this.store.getState().runs);
  }

  /** What to run next depends on where the motor stands, and it may have moved unseen. */
  private reconsiderNextRun(): void {
    const { runs, verdict } = this.store.getState();
    const { next } = verdictOf(runs, this.last?.positionPct ?? null);
    if (next?.text !== verdict.next?.text) this.store.setState({ verdict: { ...verdict, next } });
  }

  private endRun(end: RunEnd): void {
    if (!this.recording) return;
    const run = this.measure(this.recording, end);
    const thresholds = unchanged(this.thresholdsAtStart ?? {}, this.thresholds);
    this.recording = this.thresholdsAtStart = null;
    const { runs, runCount } = this.store.getState();
    const recorded: RecordedRun = {
      ...run,
      ...thresholds,
      number: runCount + 1,
      endedAtWallMs: this.clock.wallMs(),
      findings: findingsOf(run, thresholds, runs),
      gapAfter: false,
    };
    this.store.setState(conclusionsFrom([recorded, ...runs], run.toPct));
  }
}
