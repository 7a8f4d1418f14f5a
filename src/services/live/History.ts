import { createStore } from 'zustand/vanilla';

import { findingsOf, type RecordedRun, type Thresholds } from '../../motor/analysis/findings';
import { LONGEST_STEP_PCT, RunTally, type Run, type RunEnding } from '../../motor/analysis/run';
import { suggestionsFrom, type Suggestion } from '../../motor/analysis/suggestions';
import { logTemperature, type TemperaturePoint } from '../../motor/analysis/temperatureLog';
import { Trace, type Sample } from '../../motor/analysis/trace';
import { verdictOf, type Verdict } from '../../motor/analysis/verdict';
import { profilesOf, type Profiles } from '../../motor/analysis/visitProfiles';
import { isAtRest, isMoving, type Status } from '../../motor/messages';
import type { Clock } from '../clock';

const RUNS_KEPT = 20;

export type { RecordedRun };

export interface HistoryState {
  /** Newest first. */
  runs: readonly RecordedRun[];
  /** Every run of the visit, including those no longer kept. */
  runCount: number;
  verdict: Verdict;
  profiles: Profiles;
  suggestions: readonly Suggestion[];
  temperatures: readonly TemperaturePoint[];
}

const conclusionsFrom = (runs: readonly RecordedRun[]) => ({
  runs,
  runCount: runs[0]?.number ?? 0,
  verdict: verdictOf(runs),
  profiles: profilesOf(runs),
  suggestions: suggestionsFrom(runs),
});

/** What a visit to one motor has seen, across reconnects. Bounded, and in memory only. */
export class History {
  readonly store = createStore<HistoryState>(() => ({ ...conclusionsFrom([]), temperatures: [] }));
  /** The trace and the run under way change with every report, so they notify nobody: charts sample them. */
  private trace = new Trace();
  private tally: RunTally | null = null;
  private last: Status | null = null;
  private thresholds: Thresholds = {};

  constructor(private readonly clock: Clock) {}

  lastMinute(nowMs: number): Sample[] {
    return this.trace.window(nowMs);
  }

  runUnderWay(): Run | null {
    return this.tally?.soFar() ?? null;
  }

  recordStatus(status: Status, thresholds: Thresholds | null): void {
    const { state, currentMa, positionPct } = status;
    const sample = { atMs: this.clock.now(), currentMa, positionPct };
    this.thresholds = thresholds ?? {};
    this.trace.add(sample, isAtRest(state));

    if (this.tally?.direction !== state) this.endRun(isMoving(state) ? 'reversed' : state, sample);
    if (isMoving(state)) {
      const { last } = this;
      const jumpPct = Math.abs((positionPct ?? 0) - (last?.positionPct ?? positionPct ?? 0));
      const sawStart = last !== null && last.state !== 'unknown' && jumpPct <= LONGEST_STEP_PCT;
      // A motor that reverses without a pause starts from where it turned.
      const origin = isMoving(last?.state) ? status : last;
      (this.tally ??= new RunTally(state, sample.atMs, sawStart ? origin : null)).add(sample);
    }
    this.last = status;
  }

  recordAmbient(ambientC: number | null): void {
    const { temperatures } = this.store.getState();
    this.store.setState({ temperatures: logTemperature(temperatures, { atMs: this.clock.now(), ambientC }) });
  }

  recordLinkLost(): void {
    this.endRun('linkLost', null);
    this.last = null;
    this.trace.interrupt(this.clock.now());
    this.recordAmbient(null);
    const [newest, ...older] = this.store.getState().runs;
    if (newest) this.store.setState({ runs: [{ ...newest, gapAfter: true }, ...older] });
  }

  clear(): void {
    this.trace = new Trace();
    this.tally = this.last = null;
    this.store.setState(this.store.getInitialState());
  }

  private endRun(ending: RunEnding, last: Sample | null): void {
    const run = this.tally?.finish(ending, last);
    this.tally = null;
    if (!run) return;
    const { runs } = this.store.getState();
    const recorded: RecordedRun = {
      ...run,
      number: (runs[0]?.number ?? 0) + 1,
      endedAtWallMs: this.clock.wallMs(),
      overcurrentMa: this.thresholds.overcurrentMa ?? null,
      findings: findingsOf(run, this.thresholds),
      gapAfter: false,
    };
    this.store.setState(conclusionsFrom([recorded, ...runs].slice(0, RUNS_KEPT)));
  }
}
