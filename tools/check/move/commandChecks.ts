/** Each command from each state: what it does to the motion, and what it does to Auto. */
import type { Step } from '../session';
import { describeStatus, isMoving, refusalOf } from '../traffic';
import { MOTION_MS, WAYS, type Direction, type Driver } from './Driver';
import { checkStop, HOLD_MS } from './stopCheck';

type Manual = 'open' | 'close' | 'stop';

const MANUAL: Manual[] = ['stop', 'open', 'close'];
const DIRECTIONS = { open: 'opening', close: 'closing' } as const;
/** Long enough for a command that stops or turns the motor by mistake to show. */
const WATCH_MS = 1_000;

/** How this motor reverses, once that has been seen. */
interface Reversal {
  takesMs: number;
  reportsRest: boolean;
}

interface Start {
  /** Follows the name of a command. */
  situation: string;
  /** The way that the motor is going, or is about to. */
  heading: Direction | null;
  /** Whether it stands with a run still to begin. */
  isWaiting?: boolean;
  arrange(driver: Driver, reversal: Reversal): Promise<void>;
}

async function goMidway(driver: Driver): Promise<void> {
  const pct = Math.min(driver.roomPct, driver.ceilingPct * 0.4);
  await driver.makeRoom('opening', pct);
  await driver.makeRoom('closing', pct);
}

const atEnd = (direction: Direction): Start => ({
  situation: `when ${WAYS[direction].endState}`,
  heading: null,
  arrange: (driver) => driver.runToEnd(direction),
});

const stopped: Start = {
  situation: 'when stopped',
  heading: null,
  async arrange(driver) {
    await goMidway(driver);
    await driver.session.probe.pause(WATCH_MS);
  },
};

const running = (direction: Direction): Start => ({
  situation: `while ${direction}`,
  heading: direction,
  async arrange(driver) {
    await driver.makeRoom(direction);
    await driver.start(direction);
  },
});

/** A firmware may take a moment to start, in which it is still at rest. */
const starting: Start = {
  situation: 'straight after Open',
  heading: 'opening',
  isWaiting: true,
  async arrange(driver) {
    await driver.makeRoom('opening');
    await driver.command('open', () => true, 0);
  },
};

const pausing = (direction: Direction): Start => ({
  situation: `in the pause before it reverses to ${direction}`,
  heading: direction,
  isWaiting: true,
  async arrange(driver, { reportsRest }) {
    const { opposite, command } = WAYS[direction];
    await goMidway(driver);
    await driver.start(opposite);
    await driver.command(command, () => !reportsRest || driver.status.state !== opposite, MOTION_MS.reverse);
  },
});

/** In the order that needs the least travel. Every command is tried from every one. */
const STARTS: Start[] = [
  atEnd('closing'),
  running('opening'),
  stopped,
  running('closing'),
  pausing('opening'),
  pausing('closing'),
  atEnd('opening'),
];

/** Open when open, and Close when closed. A firmware may press against the end, but must not leave it. */
async function checkStaysAtEnd(driver: Driver, command: 'open' | 'close', { situation }: Start): Promise<void> {
  const { probe, findings } = driver.session;
  const direction = DIRECTIONS[command];
  const seen = probe.watch();
  const hasLeft = () => driver.status.state === WAYS[direction].opposite || driver.leftPct(direction) > driver.stepPct;
  const didLeave = await driver.command(command, hasLeft, HOLD_MS.short);
  findings.judge('moves', didLeave && `after ${command} ${situation}, it is ${describeStatus(driver.status)}`, seen);
  await driver.halt();
}

async function checkGoes(driver: Driver, command: 'open' | 'close', start: Start, reversal: Reversal): Promise<void> {
  const { probe, findings, replies } = driver.session;
  const direction = DIRECTIONS[command];
  const opposes = start.heading === WAYS[direction].opposite;
  const rule = opposes ? 'reverses' : 'moves';
  const turnsARun = opposes && !start.isWaiting;
  if (turnsARun) {
    // Let it get away from the end first, or a motor that merely stops would seem to have reversed back to that end.
    await driver.follow(WAYS[direction].opposite, () => driver.leftPct(direction) >= driver.roomPct / 4);
  }
  const seen = probe.watch();
  // The right state may be showing from before the command, so wait long enough for a wrong effect to appear.
  const mayShowAlready = start.isWaiting || start.heading === direction;
  const watchMs = mayShowAlready ? WATCH_MS + (start.isWaiting ? reversal.takesMs : 0) : 0;
  const goes = () =>
    probe.clock.now() >= seen.fromMs + watchMs && (driver.status.state === direction || driver.isAtEnd(direction));

  if (!(await driver.command(command, goes, watchMs + MOTION_MS.reverse))) {
    const refusal = refusalOf(seen.replies().at(-1));
    const outcome = `${refusal ? `it replied ${refusal} and is` : 'it is'} ${describeStatus(driver.status)}`;
    findings.judge(rule, `after ${command} ${start.situation}, ${outcome}`, seen);
    return driver.halt();
  }
  const sent = seen.sent().at(-1);
  if (turnsARun) {
    reversal.takesMs = Math.max(reversal.takesMs, probe.clock.now() - seen.fromMs);
    reversal.reportsRest ||= seen.statuses().some((status) => !isMoving(status));
  }
  const furthestPct = () => Math.max(...seen.statuses().map((status) => driver.leftPct(direction, status)));
  await driver.follow(direction, () => driver.leftPct(direction) < furthestPct());
  findings.judge(rule, false);
  await driver.halt();
  if (sent && !mayShowAlready) replies.judgeObeyed(sent);
}

async function checkMotion(driver: Driver, start: Start, command: Manual, reversal: Reversal): Promise<void> {
  const { probe, findings } = driver.session;
  const { situation, heading, isWaiting } = start;
  await start.arrange(driver, reversal);
  const seen = probe.watch();
  const holdMs = heading && !isWaiting ? HOLD_MS.usual : HOLD_MS.short + reversal.takesMs;
  if (command === 'stop') await checkStop(driver, { situation, heading, holdMs });
  else if (heading === null && driver.isAtEnd(DIRECTIONS[command])) await checkStaysAtEnd(driver, command, start);
  else await checkGoes(driver, command, start, reversal);
  const cameOn = seen.statuses().some(({ autoMode }) => autoMode);
  if (cameOn) findings.judge('auto-switches', `after ${command} ${situation}, Auto came on`, seen);
}

/** Auto may set the motor going, by the temperature, so only Auto itself is judged here. */
async function checkEndsAuto(driver: Driver, { situation }: Start, command: Manual | 'autoOff'): Promise<void> {
  const { probe, findings } = driver.session;
  const seen = probe.watch();
  const isOn = await driver.switchAutoOn();
  if (!findings.judge('auto-switches', !isOn && `${situation}, Auto did not go on`, seen)) return;
  const isOff = await driver.command(command, () => driver.status.autoMode === false, MOTION_MS.reverse);
  const rule = command === 'autoOff' ? 'auto-switches' : 'manual-ends-auto';
  findings.judge(rule, !isOff && `after ${command} ${situation}, Auto stayed on`, seen);
}

/** The app sends Auto on without knowing whether it is on already, to a motor that has not reported yet. */
async function checkAutoOnTwice(driver: Driver): Promise<void> {
  const { probe, findings } = driver.session;
  const seen = probe.watch();
  if (await driver.switchAutoOn()) {
    const wentOff = await driver.command('autoOn', () => driver.status.autoMode === false, HOLD_MS.short);
    findings.judge('auto-switches', wentOff && 'a second autoOn switched Auto off', seen);
  }
  await driver.halt();
}

async function checkEachCommand(driver: Driver, start: Start, reversal: Reversal): Promise<void> {
  for (const command of MANUAL) await checkMotion(driver, start, command, reversal);
  const changesNoMotion = start.heading ? WAYS[start.heading].command : 'stop';
  for (const command of MANUAL) {
    await start.arrange(driver, reversal);
    await checkEndsAuto(driver, start, command);
    // The motor is still in the same state, which saves it a start.
    if (command === changesNoMotion) await checkEndsAuto(driver, start, 'autoOff');
    await driver.halt();
  }
}

/** A step for each state, in which every command is tried from it. */
export function commandSteps(driver: Driver): Step[] {
  const reversal: Reversal = { takesMs: 0, reportsRest: false };
  return [
    [`A Stop ${starting.situation}`, () => checkMotion(driver, starting, 'stop', reversal)],
    ...STARTS.map((start): Step => [
      `Each command ${start.situation}`,
      () => checkEachCommand(driver, start, reversal),
    ]),
    ['Auto on, twice', () => checkAutoOnTwice(driver)],
  ];
}
