import { KEYS } from '../../../src/motor/profile';
import type { Session } from '../session';
import { fieldsOf, numberOr } from '../traffic';
import type { Direction } from './Driver';

const COUNTERS = ['totalCycles', 'openCycles', 'closeCycles', 'totalRunS', 'lastOpDurationS'] as const;

type Counters = Record<(typeof COUNTERS)[number], number>;

interface CountedRun {
  direction: Direction;
  /** How long it took, at least and at most. */
  leastS: number;
  mostS: number;
  /** The counters before the opening run, and on either side of this one. */
  first: Counters;
  before: Counters;
  after: Counters;
}

export async function readCounters({ probe }: Session): Promise<Counters> {
  const fields = probe.can('counters', 'read') ? fieldsOf((await probe.read('counters')).message) : {};
  return Object.fromEntries(COUNTERS.map((name) => [name, numberOr(fields[KEYS[name]])])) as Counters;
}

export function judgeCounters({ probe, findings }: Session, run: CountedRun): void {
  const { direction, leastS, mostS, first, before, after } = run;
  const evidence = { traffic: () => probe.received.filter(({ channel }) => channel === 'counters').slice(-2) };
  const lasted = (durationS: number) => durationS >= leastS * 0.8 - 1.5 && durationS <= mostS * 1.2 + 1.5;
  const rise = (name: keyof Counters) => after[name] - before[name];
  const isRight: Record<keyof Counters, boolean> = {
    openCycles: rise('openCycles') === Number(direction === 'opening'),
    closeCycles: rise('closeCycles') === Number(direction === 'closing'),
    // The spec leaves open whether a cycle is one run or a pair of them.
    totalCycles:
      [0, 1].includes(rise('totalCycles')) && (direction === 'opening' || after.totalCycles > first.totalCycles),
    totalRunS: lasted(rise('totalRunS')),
    lastOpDurationS: lasted(after.lastOpDurationS),
  };
  for (const name of COUNTERS) {
    const change = `${KEYS[name]} went from ${before[name]} to ${after[name]} over ${mostS.toFixed(1)} s of ${direction}`;
    if (Number.isNaN(rise(name))) findings.skip('counters', `${KEYS[name]} was not reported`);
    else findings.judge('counters', !isRight[name] && change, evidence);
  }
}

/** Over everything that was read, on any connection. */
export async function checkCountersHold(session: Session): Promise<void> {
  await readCounters(session);
  const reads = session.probe.received.filter(({ channel }) => channel === 'counters');
  reads.slice(1).forEach((read, index) => {
    const previous = reads[index] ?? read;
    const hasFallen = (key: string) => numberOr(fieldsOf(read)[key]) < numberOr(fieldsOf(previous)[key]);
    const fallen = COUNTERS.filter((name) => name !== 'lastOpDurationS')
      .map((name) => KEYS[name])
      .filter(hasFallen);
    if (fallen.length > 0) {
      session.findings.judge('counters', `${fallen.join(', ')} fell`, { traffic: () => [previous, read] });
    }
  });
}
