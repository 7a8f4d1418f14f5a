/** The answer for a whole visit: what was found, which travel has been judged, and what to run next. */
import type { Direction } from '../protocol/messages';
import { movedPct, type RecordedRun } from './findings';
import { coveredPct, describeStretches, joined, lengthPct, stretchBetween, type Stretch } from './stretch';
import { visitFindingsOf, type VisitFinding } from './visitFindings';

export type { VisitFinding };

export interface Verdict {
  /** `partial` is nothing found so far, with more to run. Only `healthy` is an all-clear. */
  level: 'unknown' | 'partial' | 'healthy' | 'possible' | 'confirmed';
  headline: string;
  /** A sentence or two: the evidence, and which stretch has been judged. */
  detail: string;
  next: { action: 'open' | 'close'; text: string } | null;
  judged: Record<Direction, Stretch[]>;
  /** Confirmed first, then possible, then withdrawn. */
  findings: VisitFinding[];
}

const DIRECTIONS = ['opening', 'closing'] as const;
/** The seal and the end stop take up this much, where no current would be unusual. */
const END_ZONE_PCT = 6;
const JOIN_WITHIN_PCT = 3;
/** A direction is done when this share of the travel has been judged, or a share of it in a run from end to end. */
const DONE_SHARE = { pieced: 0.85, endToEnd: 0.2 };
const END_TO_END_SHARE = 0.9;

/** A run's judged travel, taken out to the ends that it came that close to. */
function judgedToEnds(run: RecordedRun, limitPct: number): Stretch[] {
  const travelled = stretchBetween(run.fromPct ?? 0, run.toPct ?? 0);
  const zonePct = END_ZONE_PCT + (run.positionStepPct ?? 1) - 1;
  return run.judged.map(({ fromPct, toPct }) => ({
    fromPct: travelled.fromPct <= 1 && fromPct <= zonePct ? 0 : fromPct,
    toPct: travelled.toPct >= limitPct - 1 && Math.abs(limitPct - toPct) <= zonePct ? limitPct : toPct,
  }));
}

/** The opening limit, which a motor that does not give the setting shows by where it calls itself open. */
function limitPctOf(runs: readonly RecordedRun[]): number {
  return runs[0]?.maxOpenPct ?? runs.find((run) => run.ending === 'open')?.toPct ?? 100;
}

/** The move that leads to a run in the wanted direction over this stretch, from where the motor stands. */
function moveFor(wanted: readonly Direction[], { fromPct, toPct }: Stretch, positionPct: number): Direction {
  const isAhead = { opening: positionPct <= fromPct, closing: positionPct >= toPct };
  const ready = wanted.find((direction) => isAhead[direction]);
  if (ready) return ready;
  if (wanted.length === 1) return wanted[0] === 'opening' ? 'closing' : 'opening';
  return positionPct <= (fromPct + toPct) / 2 ? 'opening' : 'closing';
}

function nextMove(direction: Direction, purpose: string): Verdict['next'] {
  const [action, verb] = direction === 'opening' ? (['open', 'Open'] as const) : (['close', 'Close'] as const);
  return { action, text: `${verb} it fully${purpose}.` };
}

/** What to run to see a finding again: either way for a place, the same way for the rest. */
function nextFor(finding: VisitFinding, positionPct: number, limitPct: number): Verdict['next'] {
  const { kind, status, stretch, directions, positionPct: atPct } = finding;
  const isStop = (kind === 'stall' || kind === 'fault') && atPct !== undefined;
  if (status === 'confirmed' && !isStop) return null;
  const wanted = kind === 'tightSpot' ? DIRECTIONS : directions;
  const place = isStop ? stretchBetween(atPct, atPct) : (stretch ?? { fromPct: 1, toPct: limitPct - 1 });
  const move = moveFor(wanted, place, positionPct);
  const verb = move === 'opening' ? 'Open' : 'Close';
  if (isStop)
    return { action: move === 'opening' ? 'open' : 'close', text: `Clear the cause, then run it again: ${verb}.` };
  const back = wanted.includes(move) ? '' : `, then ${move === 'opening' ? 'close' : 'open'} it`;
  return {
    action: move === 'opening' ? 'open' : 'close',
    text: `Run it again to confirm: ${verb.toLowerCase()} it fully${back}.`,
  };
}

function describeJudged(judged: Verdict['judged']): string {
  const [opening, closing] = DIRECTIONS.map((direction) => describeStretches(judged[direction]));
  if (opening === closing) return opening ? `Judged both ways ${opening}.` : '';
  return `Judged ${[opening && `opening ${opening}`, closing && `closing ${closing}`].filter(Boolean).join(', and ')}.`;
}

function whyUnjudged(run: RecordedRun | undefined, limitPct: number): string {
  if (!run) return 'Run it from end to end, both ways.';
  if (run.fromPct === null) return 'The motor reported no position, so its travel cannot be judged.';
  if (run.highestMa === null && run.isSettled) return 'The motor reported no current, so its travel cannot be judged.';
  if (movedPct(run) >= limitPct / 2) return 'Too few reports came on the way to judge it.';
  return 'The runs so far were too short to judge.';
}

/**
 * @param runs newest first
 * @param positionPct where the motor stands
 */
export function verdictOf(runs: readonly RecordedRun[], positionPct: number | null): Verdict {
  const limitPct = limitPctOf(runs);
  const whole = { fromPct: 0, toPct: limitPct };
  const findings = visitFindingsOf(runs);
  // A run whose finding was withdrawn by a run the other way has not shown its own direction to be healthy.
  const doubted = findings
    .filter((it) => it.status === 'withdrawn' && it.directions.length > 1)
    .flatMap((it) => it.runNumbers);
  const counted = (direction: Direction) =>
    runs.filter((run) => run.direction === direction && !doubted.includes(run.number));
  const along = (direction: Direction) =>
    joined(
      counted(direction).flatMap((run) => judgedToEnds(run, limitPct)),
      JOIN_WITHIN_PCT,
    );
  const judged = { opening: along('opening'), closing: along('closing') };
  const standPct = positionPct ?? runs[0]?.toPct ?? 0;

  const toDo = DIRECTIONS.filter((direction) => {
    const ranEndToEnd = counted(direction).some((run) => !run.partial && movedPct(run) >= END_TO_END_SHARE * limitPct);
    return coveredPct(whole, judged[direction]) < (ranEndToEnd ? DONE_SHARE.endToEnd : DONE_SHARE.pieced) * limitPct;
  });
  const move = moveFor(toDo, { fromPct: END_ZONE_PCT, toPct: limitPct - END_ZONE_PCT }, standPct);
  const back = move === 'opening' ? 'close' : 'open';
  const purpose = toDo.length === 1 && toDo[0] === move ? ' to finish the check' : `, then ${back} it`;
  const next = toDo.length > 0 ? nextMove(move, purpose) : null;
  const where = describeJudged(judged);

  const [worst, ...others] = findings.filter((finding) => finding.status !== 'withdrawn');
  if (worst) {
    const more = others.length > 0 ? `${others.length} more ${others.length === 1 ? 'finding' : 'findings'}.` : '';
    return {
      level: worst.status === 'confirmed' ? 'confirmed' : 'possible',
      headline: worst.headline,
      detail: [`${worst.text}.`, more, where].filter(Boolean).join(' '),
      next: nextFor(worst, standPct, limitPct) ?? next,
      judged,
      findings,
    };
  }

  const seen = joined([...judged.opening, ...judged.closing], JOIN_WITHIN_PCT).filter((part) => lengthPct(part) > 0);
  const common = { next, judged, findings };
  if (seen.length === 0)
    return { level: 'unknown', headline: 'Not judged yet', detail: whyUnjudged(runs[0], limitPct), ...common };
  if (next) return { level: 'partial', headline: 'Nothing found so far', detail: where, ...common };
  return { level: 'healthy', headline: `Healthy ${describeStretches(seen)}`, detail: where, ...common };
}
