import { SETTINGS } from '../../../src/motor/protocol/settings';
import type { Stretch } from '../Probe';
import { commandOf, isBusy, type CommandName } from '../Replies';
import type { RuleName } from '../rules';
import type { Session } from '../session';
import { describeStatus, isMoving, numberOr, refusalOf, type Status } from '../traffic';
import { CheckEnded, seconds, WAIT_MS } from '../waiting';

export const WAYS = {
  opening: { command: 'open', endState: 'open', sign: 1, opposite: 'closing' },
  closing: { command: 'close', endState: 'closed', sign: -1, opposite: 'opening' },
} as const;

export type Direction = keyof typeof WAYS;

export const MOTION_MS = {
  /** The 3 s that Matter's window covering test allows a mechanism to coast, and time for the report of it. */
  coast: 3_500,
  /** The spec sets no limit on the pause before a reversal. */
  reverse: 10_000,
  /** The travel that a case needs ahead of it, so that a Stop which is ignored cannot pass for coasting. */
  room: 6_000,
};

/** The moves keep to about 10 s of travel. From 20 % the limit can still be lowered, and at 90 % an overshoot shows. */
const SPAN = { ms: 10_000, leastPct: 20, mostPct: 90 };

/** Moves the motor about between closed and a ceiling. A motor that does not do as it is told is not moved again. */
export class Driver {
  readonly travelMs: number;
  /** The motor's own maximum opening. */
  readonly limitPct: number;
  /** The maximum opening to work under. A low one keeps the runs short, and bounds them even if Stop fails. */
  readonly spanPct: number;
  /** The maximum opening that holds now. */
  ceilingPct: number;
  /** The longest that the motor has been seen to go on after a Stop. */
  coastMs = 0;
  /** Whether Auto has followed the temperature at once each time, so that standing still shows something. */
  isAutoPrompt: boolean | null = null;

  constructor(readonly session: Session) {
    const { settings } = session;
    this.travelMs = settings.number('travelTimeS', 60) * 1000;
    this.limitPct = this.ceilingPct = settings.number('maxOpenPct', SETTINGS.maxOpenPct.max);
    const wantedPct = Math.min(SPAN.mostPct, Math.max(SPAN.leastPct, Math.ceil(this.pctIn(SPAN.ms) / 10) * 10));
    this.spanPct = settings.obstacleTo('maxOpenPct') ? this.limitPct : Math.min(this.limitPct, wantedPct);
  }

  get status(): Status {
    return this.session.probe.status;
  }

  get roomPct(): number {
    return Math.min(this.ceilingPct, Math.max(4, this.pctIn(MOTION_MS.room)));
  }

  /** Ample for a tenth of full travel, which even a coarse position shows. */
  get patienceMs(): number {
    return 5_000 + this.msFor(35);
  }

  msFor(pct: number): number {
    return (pct / 100) * this.travelMs;
  }

  pctIn(ms: number): number {
    return (ms / this.travelMs) * 100;
  }

  /** How far the motor can still go in a direction. */
  leftPct(direction: Direction, { positionPct } = this.status): number {
    return direction === 'opening' ? this.ceilingPct - positionPct : positionPct;
  }

  /** The state alone is not believed, since a faulty firmware says open wherever it stops. */
  isAtEnd(direction: Direction): boolean {
    const slackPct = this.status.state === WAYS[direction].endState ? this.stepPct : 0;
    return !isMoving(this.status) && this.leftPct(direction) <= slackPct;
  }

  async setCeiling(maxOpenPct: number): Promise<void> {
    if (maxOpenPct !== this.ceilingPct) await this.session.settings.require({ maxOpenPct });
    this.ceilingPct = maxOpenPct;
  }

  fail(rule: RuleName, problem: string, seen: Stretch): never {
    this.session.findings.judge(rule, problem, seen);
    throw new CheckEnded('the motor did not do as it was told, so it was moved no further');
  }

  /** @returns whether the effect came in time */
  command(name: CommandName, hasEffect: () => boolean, limitMs: number): Promise<boolean> {
    this.session.mayBeMoving = true;
    return this.session.replies.tell(name, hasEffect, limitMs);
  }

  /** @returns whether it went on. A motor may be busy for the whole of a reversal */
  switchAutoOn(): Promise<boolean> {
    return this.command('autoOn', () => this.status.autoMode === true, MOTION_MS.reverse);
  }

  /** @returns whether the motor reported the move */
  tryToStart(direction: Direction, limitMs = MOTION_MS.reverse): Promise<boolean> {
    const seen = this.session.probe.watch();
    const hasStarted = () => seen.statuses().some(({ state }) => state === direction);
    return this.command(WAYS[direction].command, hasStarted, limitMs);
  }

  async start(direction: Direction): Promise<void> {
    // On a short travel, coasting can use up all the room that was made.
    if (this.isAtEnd(direction)) await this.runToEnd(WAYS[direction].opposite);
    const seen = this.session.probe.watch();
    const before = describeStatus(this.status);
    if (await this.tryToStart(direction)) return;
    const refusal = refusalOf(seen.replies().at(-1));
    const outcome = refusal ? `was refused with ${refusal}` : `brought no report of ${direction}`;
    this.fail('moves', `when ${before}, ${WAYS[direction].command} ${outcome}`, seen);
  }

  /** Waits on a run for as long as its position keeps going the right way. */
  async follow(direction: Direction, isFarEnough: () => boolean): Promise<void> {
    const { probe } = this.session;
    const isOver = () => isFarEnough() || !isMoving(this.status);
    while (!isOver()) {
      const seen = probe.watch();
      const leftPct = this.leftPct(direction);
      const hasAdvanced = () => this.leftPct(direction) < leftPct;
      if (await probe.until(() => isOver() || hasAdvanced(), this.patienceMs)) continue;
      // At an end the position may not change for a whole travel time. A timed run presses on against the end stop,
      // and a firmware that caps its position at the limit may really be coming down from far above it.
      const isAtAnEnd = leftPct <= 0 || leftPct >= this.ceilingPct;
      if (isAtAnEnd && (await probe.until(() => isOver() || hasAdvanced(), this.travelMs))) continue;
      const problem = `after ${seconds(probe.clock.now() - seen.fromMs)} of ${direction} it is ${describeStatus(this.status)}`;
      this.fail('moves', problem, seen);
    }
  }

  /** Sends Stop, and waits until the motor is at rest, with Auto off and every reply in. */
  async halt(): Promise<void> {
    const { probe, replies } = this.session;
    const seen = probe.watch();
    const before = describeStatus(this.status);
    const restsAtMs = isMoving(this.status) ? seen.fromMs + this.coastMs : 0;
    const isAtRest = () => !isMoving(this.status);
    if (this.status.autoMode) await this.command('autoOff', () => !this.status.autoMode, WAIT_MS.store);
    await this.command('stop', isAtRest, MOTION_MS.coast);
    if (isAtRest()) {
      await replies.settle();
      // A run that had not yet been reported looked like rest, and a busy motor has to be told again.
      if (isBusy(seen.replies().at(-1))) await replies.ask('command', commandOf('stop'));
      if (await probe.until(isAtRest, MOTION_MS.coast)) return probe.pause(restsAtMs - probe.clock.now());
    }
    this.fail('stops', `after a Stop when ${before}, it went on ${describeStatus(this.status)}`, seen);
  }

  /** Runs until at most this much travel is left in a direction, which for none is all the way to its end. */
  async runUntilLeft(direction: Direction, wantedLeftPct: number): Promise<void> {
    const { probe, findings, replies } = this.session;
    const { command, endState } = WAYS[direction];
    const isFarEnough = () => wantedLeftPct > 0 && this.leftPct(direction) <= wantedLeftPct;
    const isThere = () => this.isAtEnd(direction) && this.status.state !== 'stopped';
    const isMovingOrThere = () => isMoving(this.status) || isThere();
    if (isFarEnough() || isThere()) return;
    const seen = probe.watch();
    // Near the end, a run may be over between two reports, or not be needed.
    if (this.leftPct(direction) > Math.max(this.stepPct, this.pctIn(WAIT_MS.report))) await this.start(direction);
    else await this.command(command, isMovingOrThere, MOTION_MS.reverse);
    do {
      await this.follow(direction, isFarEnough);
      if (isFarEnough()) return this.halt();
      await probe.until(isMovingOrThere, MOTION_MS.coast);
    } while (isMoving(this.status));

    if (!this.isAtEnd(direction)) {
      const rule = seen.statuses().some(isMoving) ? 'reaches-ends' : 'moves';
      this.fail(rule, `after ${command}, it ended ${describeStatus(this.status)}`, seen);
    }
    const wrongState = this.status.state !== endState && `at the end it is ${describeStatus(this.status)}`;
    findings.judge('reaches-ends', direction === 'closing' && wrongState, seen);
    if (direction === 'opening') findings.judge('open-at-limit', wrongState, seen);
    await replies.settle();
  }

  runToEnd(direction: Direction): Promise<void> {
    return this.runUntilLeft(direction, 0);
  }

  /** Moves the other way, if need be, until there is this much travel ahead in a direction. */
  async makeRoom(direction: Direction, pct = this.roomPct): Promise<void> {
    if (this.leftPct(direction) < pct) await this.runUntilLeft(WAYS[direction].opposite, this.ceilingPct - pct);
  }

  /** How far off a reported position may be: the smallest step that it has been seen to take, from 2 to 10 %. */
  get stepPct(): number {
    const { statuses } = this.session.probe;
    let smallestPct = 10;
    for (let index = 1; index < statuses.length && smallestPct > 2; index++) {
      const pct = Math.abs(numberOr(statuses[index]?.positionPct) - numberOr(statuses[index - 1]?.positionPct));
      if (pct > 0) smallestPct = Math.min(smallestPct, pct);
    }
    return Math.max(2, smallestPct);
  }
}
