/** Follows each finding through the runs of a visit, to confirm it or withdraw it. */
import type { Direction } from '../protocol/messages';
import { hasFinding, movedPct, tightTitle, type Finding, type RecordedRun } from './findings';
import { mean } from './statistics';
import { contains, coveredPct, lengthPct, overlapPct, stretchBetween, type Stretch } from './stretch';
import { riseOver } from './tightSpots';

export interface VisitFinding extends Finding {
  /** Stays the same for as long as the finding is followed. */
  id: string;
  status: 'confirmed' | 'possible' | 'withdrawn';
  /** For example "Tight at 62 %, both directions". */
  headline: string;
  directions: Direction[];
  runNumbers: number[];
  /** The later run that went the same way without it. */
  withdrawnByRun: number | null;
}

interface Sighting {
  finding: Finding;
  run: RecordedRun;
}

interface Trail {
  id: string;
  latest: Sighting;
  sightings: Sighting[];
  withdrawnByRun: number | null;
}

const STATUSES = ['confirmed', 'possible', 'withdrawn'];
const KINDS: Finding['kind'][] = [
  'stall',
  'noCurrent',
  'fault',
  'tightSpot',
  'heavier',
  'maxRun',
  'headroom',
  'travelTime',
];
const SAME_PLACE_PCT = 5;
/** How closely two rises must agree. Backlash and the delay of a report shift a place between the two directions. */
const ALIKE = { apartPct: 4, shareOfWidth: 0.2, timesWidth: 2, timesRise: 1.7 };
/** Where other rises come and go, as in wind, two can meet by chance and must agree better. */
const ALIKE_IN_WIND = { apartPct: 1, shareOfWidth: 0.1, timesWidth: 1.3, timesRise: 1.25 };
/** With more rises than this that did not come back, only a third sighting confirms. */
const MAX_STRAY_RISES = 1;
const SIGHTINGS_COMPARED = 4;
/** A rise has gone when less than this share of it is left. */
const GONE_SHARE = 0.45;
const COVERED_SHARE = 0.7;

const stepPctOf = ({ run }: Sighting) => run.positionStepPct ?? 1;
const apartPct = (a: Finding, b: Finding) => Math.abs((a.positionPct ?? 0) - (b.positionPct ?? 0));
const times = (a: number, b: number) => Math.max(a / b, b / a);

function isSameThing(earlier: Finding, later: Finding): boolean {
  if (earlier.kind !== later.kind) return false;
  if (earlier.kind === 'travelTime') return earlier.title === later.title;
  if (earlier.kind === 'headroom') return true;
  const overlaps = earlier.stretch && later.stretch && overlapPct(earlier.stretch, later.stretch) > 0;
  return overlaps || apartPct(earlier, later) <= SAME_PLACE_PCT;
}

function areAlike(a: Sighting, b: Sighting, limits: typeof ALIKE): boolean {
  const [one, other] = [a.finding, b.finding];
  if (!one.stretch || !other.stretch || !one.rise || !other.rise) return true;
  const slackPct = Math.max(stepPctOf(a), stepPctOf(b)) - 1;
  const [narrowPct = 0, widePct = 0] = [lengthPct(one.stretch), lengthPct(other.stretch)].sort((x, y) => x - y);
  // The same friction is a larger share of the lighter direction's load, so either measure of it may agree.
  const timesRise = Math.min(times(one.rise.share, other.rise.share), times(one.rise.extraMa, other.rise.extraMa));
  return (
    apartPct(one, other) <=
      Math.max(Math.min(limits.apartPct, 0.5 + 0.4 * widePct) + slackPct / 2, limits.shareOfWidth * widePct) &&
    widePct <= limits.timesWidth * (narrowPct + 1) + slackPct &&
    timesRise <= limits.timesRise
  );
}

/** Whether a later run went where the finding would have shown, and clearly did not show it. */
function rulesOut(run: RecordedRun, { finding, run: seenIn }: Sighting): boolean {
  const { kind, positionPct, stretch, rise } = finding;
  const covers = (part: Stretch) => coveredPct(part, run.judged) >= COVERED_SHARE * lengthPct(part);
  const travelled = stretchBetween(run.fromPct ?? 0, run.toPct ?? 0);
  const passed = positionPct === undefined || contains(travelled, positionPct + (run.direction === 'opening' ? 1 : -1));
  const gotClear = run.reachedEnd || Math.abs((run.toPct ?? 0) - (positionPct ?? 0)) > SAME_PLACE_PCT;
  switch (kind) {
    case 'tightSpot':
      return (
        !!stretch &&
        covers(stretch) &&
        run.judged.length > 0 &&
        !hasFinding(run, 'heavier') &&
        (riseOver(run.profile, stretch) ?? Infinity) < GONE_SHARE * (rise?.share ?? 0)
      );
    case 'heavier':
      return !!stretch && covers(stretch) && !run.tightSpots.some((spot) => overlapPct(spot.stretch, stretch) > 0);
    case 'stall':
    case 'fault':
      return (passed || (run.reachedEnd && positionPct === run.toPct)) && gotClear && movedPct(run) > 0;
    case 'headroom':
      return (
        run.overcurrentMa !== null &&
        run.judged.length > 0 &&
        gotClear &&
        contains(travelled, positionPct ?? travelled.toPct)
      );
    case 'noCurrent':
      return run.judged.length > 0 && run.highestMa !== null;
    case 'travelTime':
      return run.fullTravel !== null && run.travelTimeS !== null;
    case 'maxRun':
      // Only a run as long as the one that was cut short, or nearly was, shows that the time is enough.
      return run.reachedEnd && run.maxRunS !== null && movedPct(run) >= movedPct(seenIn) - SAME_PLACE_PCT;
  }
}

function follow(runs: readonly RecordedRun[]): Trail[] {
  const trails: Trail[] = [];
  for (const run of [...runs].reverse()) {
    const standing = trails.filter((trail) => trail.withdrawnByRun === null);
    run.findings.forEach((finding, index) => {
      const latest = { finding, run };
      const trail = standing.find((it) => it.latest.run !== run && isSameThing(it.latest.finding, finding));
      if (trail) trail.sightings.push((trail.latest = latest));
      else trails.push({ id: `${run.number}.${index}`, latest, sightings: [latest], withdrawnByRun: null });
    });
    for (const trail of standing) {
      const sameWay = trail.sightings.findLast((sighting) => sighting.run.direction === run.direction);
      if (sameWay && sameWay.run !== run && rulesOut(run, sameWay)) trail.withdrawnByRun = run.number;
    }
  }
  return trails;
}

/** Rises that were seen once, at a place that another run judged too. They show that the load varies by itself. */
function countStrays(trails: readonly Trail[], runs: readonly RecordedRun[]): number {
  return trails.filter(({ sightings, latest: { finding, run } }) => {
    const judgedThere = (other: RecordedRun) =>
      other !== run && other.judged.some((part) => contains(part, finding.positionPct ?? NaN));
    return sightings.length === 1 && finding.rise !== undefined && runs.some(judgedThere);
  }).length;
}

function isConfirmed({ latest: { finding, run }, sightings }: Trail, strays: number): boolean {
  // What stopped the motor is a fact at once. Wind or a low battery can cause the rest for one run.
  if (finding.kind === 'stall' && run.standstill?.isEvident) return true;
  if (finding.kind === 'noCurrent' || (finding.kind === 'maxRun' && run.ranOutOfTime)) return true;
  if (!finding.rise || sightings.length < 2) return sightings.length > 1;

  const latest = sightings.slice(-SIGHTINGS_COMPARED);
  const pairs = latest.flatMap((one, index) => latest.slice(index + 1).map((other) => [one, other] as const));
  const alike = (limits: typeof ALIKE) => pairs.filter(([one, other]) => areAlike(one, other, limits)).length;
  if (strays === 0) return sightings.length > 2 || finding.kind === 'heavier' || alike(ALIKE) > 0;
  if (sightings.length === 2) return strays <= MAX_STRAY_RISES && alike(ALIKE_IN_WIND) > 0;
  return alike(ALIKE) >= latest.length - 1;
}

function summarise(trail: Trail, strays: number): VisitFinding {
  const { id, sightings, withdrawnByRun } = trail;
  const finding = { ...trail.latest.finding };
  if (finding.kind === 'tightSpot') {
    const middle = (of: (it: Finding) => number | undefined) =>
      Math.round(mean(sightings.map((it) => of(it.finding) ?? 0)));
    finding.positionPct = middle((it) => it.positionPct);
    finding.stretch = { fromPct: middle((it) => it.stretch?.fromPct), toPct: middle((it) => it.stretch?.toPct) };
    finding.title = tightTitle(finding.positionPct, finding.stretch);
  }
  const directions = (['opening', 'closing'] as const).filter((way) =>
    sightings.some(({ run }) => run.direction === way),
  );
  const status = withdrawnByRun !== null ? 'withdrawn' : isConfirmed(trail, strays) ? 'confirmed' : 'possible';
  const seen = `${finding.title}, ${directions.length > 1 ? 'both directions' : directions[0]}`;
  const prefix = { confirmed: '', possible: 'Possible: ', withdrawn: 'Withdrawn: ' }[status];
  const isFact = status === 'possible' && (finding.kind === 'stall' || finding.kind === 'fault');
  const headline = prefix && !isFact ? prefix + seen.charAt(0).toLowerCase() + seen.slice(1) : seen;
  return {
    ...finding,
    id,
    status,
    headline,
    directions,
    runNumbers: sightings.map(({ run }) => run.number),
    withdrawnByRun,
  };
}

/** Confirmed findings first, then possible, then withdrawn, each the gravest first. @param runs newest first */
export function visitFindingsOf(runs: readonly RecordedRun[]): VisitFinding[] {
  const trails = follow(runs);
  const strays = countStrays(trails, runs);
  return trails
    .map((trail) => summarise(trail, strays))
    .sort(
      (a, b) =>
        STATUSES.indexOf(a.status) - STATUSES.indexOf(b.status) ||
        KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind) ||
        (b.rise?.share ?? 0) - (a.rise?.share ?? 0),
    );
}
