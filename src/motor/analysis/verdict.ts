/** The answer for a whole visit: what was found, which travel has been tested, and what to run next. */
import { DIRECTIONS, type Direction } from '../protocol/messages';
import { findingHeadline, UNTESTED_WORDS } from '../wording/runWords';
import type { Evidence } from './evidence';
import { describeStretches, isCovered, stretchBetween, within, type Stretch } from './stretch';
import { RISE, TRAVEL } from './tuning';
import { hasGusts, visitFindingsOf, type VisitFinding } from './visitFindings';

export interface Verdict {
  /** `partial` is nothing found so far, with more to run. Only `healthy` is an all-clear. */
  level: 'unknown' | 'partial' | 'healthy' | 'fault' | 'possible' | 'confirmed';
  headline: string;
  /** The evidence for a finding, or else which travel has been tested. */
  detail: string;
  next: { action: 'open' | 'close'; text: string } | null;
  /** Confirmed first, then possible, then those no longer seen. */
  findings: VisitFinding[];
}

/** How the motor is at present. */
export interface Present {
  positionPct: number | null;
  maxOpenPct: number | null;
  hasFault: boolean;
  /** A fault has stopped the motor, perhaps unseen, and no run has passed its place since. */
  awaitsRun: boolean;
}

/** The move that leads to a run in a wanted direction over this stretch, from where the motor stands. */
function moveFor(wanted: readonly Direction[], { fromPct, toPct }: Stretch, positionPct: number) {
  const isAhead = { opening: positionPct <= fromPct, closing: positionPct >= toPct };
  const towardsStart = wanted.length === 1 ? wanted[0] === 'closing' : positionPct <= (fromPct + toPct) / 2;
  const direction = wanted.find((it) => isAhead[it]) ?? (towardsStart ? 'opening' : 'closing');
  const [action, back] = direction === 'opening' ? (['open', 'close'] as const) : (['close', 'open'] as const);
  return { action, back, isWanted: wanted.includes(direction) && isAhead[direction] };
}

/** What to run to see a finding again: either way for a new tight spot, the same way for the rest. */
function nextFor(finding: VisitFinding, positionPct: number, travel: Stretch): Verdict['next'] {
  const { kind, status, stretch, directions, positionPct: atPct } = finding;
  if (kind === 'positionReversed') return null;
  const wanted = kind === 'tightSpot' && finding.runNumbers.length === 1 ? DIRECTIONS : directions;
  const place = atPct === undefined || kind === 'heavier' ? travel : (stretch ?? stretchBetween(atPct, atPct));
  const { action, back, isWanted } = moveFor(wanted, place, positionPct);
  const purpose = status === 'confirmed' ? 'Once that is put right,' : 'To confirm it,';
  return { action, text: `${purpose} ${action} it fully${isWanted ? '' : `, then ${back} it`}.` };
}

function nextToTest(toDo: readonly Direction[], positionPct: number, travel: Stretch): Verdict['next'] {
  const { action, back, isWanted } = moveFor(toDo, travel, positionPct);
  const rest = isWanted && toDo.length === 1 ? ', without stopping' : `, then ${back} it`;
  return { action, text: `${action === 'open' ? 'Open' : 'Close'} it fully${rest}.` };
}

function describeTested(tested: Record<Direction, readonly Stretch[]>): string {
  const [opening, closing] = DIRECTIONS.map((direction) => describeStretches(tested[direction]));
  if (opening === closing) return `Tested both ways ${opening}.`;
  return `Tested ${[opening && `opening ${opening}`, closing && `closing ${closing}`].filter(Boolean).join(', and ')}.`;
}

/** Names the travel that was steady in some direction, since starting and stopping can hide a tight spot. */
function describeAllClear({ profiles, changes, trails }: Evidence, limitPct: number): string {
  const positions = [...profiles.opening, ...profiles.closing].map((point) => point.positionPct);
  const [lowPct, highPct] = [Math.min(...positions), Math.max(...positions)];
  const steady = {
    fromPct: lowPct <= RISE.sidePct ? 0 : lowPct,
    toPct: highPct >= limitPct - RISE.sidePct ? limitPct : highPct,
  };
  const ends = steady.toPct - steady.fromPct < limitPct ? ' Beyond that it is starting or stopping.' : '';
  const wind = hasGusts(changes, trails) ? ' The load comes and goes, as in gusts.' : '';
  return `Tested both ways ${describeStretches([steady])}.${ends}${wind} Current cannot show wear.`;
}

export function verdictOf(evidence: Evidence, present: Present): Verdict {
  const { runs, trails } = evidence;
  // A motor that does not give the setting shows its limit by where it calls itself open.
  const limitPct = present.maxOpenPct ?? (runs.find((run) => run.ending === 'open')?.toPct || 100);
  const whole = { fromPct: 0, toPct: limitPct };
  const travel = { fromPct: TRAVEL.samePlacePct, toPct: limitPct - TRAVEL.samePlacePct };
  const positionPct = present.positionPct ?? runs[0]?.toPct ?? 0;
  const findings = visitFindingsOf(trails);

  const [worst] = findings;
  if (worst && worst.status !== 'noLongerSeen') {
    const isOutOfReach = (worst.positionPct ?? 0) > limitPct + TRAVEL.samePlacePct;
    const detail = `${worst.text}.${isOutOfReach ? ' Raise the opening limit to test it again.' : ''}`;
    const next = isOutOfReach ? null : nextFor(worst, positionPct, travel);
    return { level: worst.status, headline: findingHeadline(worst), detail, next, findings };
  }

  const tested = { opening: within(whole, evidence.tested.opening), closing: within(whole, evidence.tested.closing) };
  const toDo = DIRECTIONS.filter((direction) => !isCovered(whole, tested[direction]));
  const isAnyTested = tested.opening.length + tested.closing.length > 0;
  const where = isAnyTested ? describeTested(tested) : '';
  if (present.hasFault) return { level: 'fault', headline: 'A fault is active', detail: where, next: null, findings };
  if (toDo.length === 0 && present.awaitsRun) {
    const next = nextToTest(DIRECTIONS, positionPct, travel);
    return { level: 'partial', headline: 'Not tested since the fault', detail: '', next, findings };
  }
  if (toDo.length === 0) {
    return {
      level: 'healthy',
      headline: 'Runs freely',
      detail: describeAllClear(evidence, limitPct),
      next: null,
      findings,
    };
  }

  const why = runs[0]?.untested;
  const detail = [where, why && (!isAnyTested || why !== 'short') ? UNTESTED_WORDS[why] : ''].filter(Boolean).join(' ');
  // Another run would not help if each direction that is left has failed to be tested from end to end.
  const isHopeless = toDo.every(
    (direction) => runs.find((run) => run.direction === direction && run.isWhole)?.untested,
  );
  const next = isHopeless ? null : nextToTest(toDo, positionPct, travel);
  if (isAnyTested) return { level: 'partial', headline: 'Nothing found so far', detail, next, findings };
  return { level: 'unknown', headline: isHopeless ? 'Cannot be tested' : 'Not tested yet', detail, next, findings };
}
