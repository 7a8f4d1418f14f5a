/** One ordinary visit to a healthy motor, in which nothing should worry the person. */
import { FAULT_CODES } from '../../../src/motor/profile';
import { MOTOR_ID } from '../rig';
import { Excuses } from './Excuses';
import { createDice, drawKind } from './kinds';
import { onAlarm, onScreen, saveWarnings } from './onScreen';
import { watchTruth } from './watchTruth';

const MINUTE_MS = 60_000;
const MOST_OPERATIONS_A_MINUTE = { inUse: 60, atRest: 10 };
/** A rest is measured once whatever came before it has had time to finish. */
const REST = { settlingMs: MINUTE_MS / 2, measuredMs: 4 * MINUTE_MS, remeasuredMs: 26 * MINUTE_MS };
const LONGEST_WAIT_MS = 2 * MINUTE_MS;
/** Behind the app's own operations, while the screen shows a run. Half a round trip more takes it to the motor. */
const STOP_WAITS_ROUND_TRIPS = 3;

/** What a person does. A visit has all of these, in any order. */
const ERRANDS = {
  async 'runs it both ways'(visit) {
    for (let run = 0; run < 3; run++) {
      await visit.tapToMove();
      await visit.untilAtRest();
    }
  },
  async 'stops a run'(visit) {
    await visit.tapToMove();
    await visit.wait(300, 6_000);
    await visit.tapStop();
  },
  async 'reverses a run'(visit) {
    const first = await visit.tapToMove();
    await visit.wait(1_000, 6_000);
    await visit.tap(first === 'open' ? 'close' : 'open');
    await visit.wait(1_000, 8_000);
  },
  'taps Stop, whatever the motor is doing': (visit) => visit.tapStop(),
  'taps Close, wherever the motor is': (visit) => visit.tap('close'),
  async 'lets Auto follow the weather'(visit) {
    await visit.tap('autoOn');
    await visit.wait(2_000, 6_000);
    visit.controller.changeWorld({ ambientC: visit.dice.oneOf(15, 23.6, 32) });
    await visit.wait(2_000, 12_000);
    await visit.tap('autoOff');
  },
  'saves a setpoint': (visit) => visit.save('saveThermostat', { setpointC: visit.dice.between(25, 28) }),
  'saves the schedule': (visit) => visit.save('saveSchedule', { enabled: true, closeTime: '23:47', openTime: '03:13' }),
  'saves Config': (visit) =>
    visit.save('saveConfig', visit.dice.oneOf({ overcurrentMa: 5000 }, { name: 'North roof vent', lowBatteryPct: 15 })),
  'syncs the clock'(visit) {
    const { controller } = visit;
    controller.time = { ...controller.time, epochMs: controller.time.epochMs - 5 * MINUTE_MS };
    return visit.finish(visit.rig.actions.syncClock());
  },
  async 'acknowledges a fault'(visit) {
    await visit.untilAtRest();
    await visit.until('the buttons to be free', () => onScreen(visit.rig).busyButtons.length === 0);
    visit.controller.raiseFault(FAULT_CODES.solarFailed);
    await visit.until('the fault to show', () => onScreen(visit.rig).block !== null);
    await visit.wait(1_000, 4_000);
    void visit.rig.actions.acknowledge(FAULT_CODES.solarFailed);
    await visit.until('the fault to go', () => onScreen(visit.rig).block === null);
  },
  'taps Refresh': (visit) => visit.finish(visit.rig.actions.refresh()),
  async 'stops a run just after Refresh or a save'(visit) {
    const { dice, rig } = visit;
    await visit.tapToMove();
    await visit.wait(2_000, 5_000);
    const isSave = onScreen(rig).current.includes('config') && dice.chance(0.5);
    const request = isSave ? rig.actions.saveConfig({ overcurrentMa: 4500 }) : rig.actions.refresh();
    await visit.wait(300, 3_000);
    await visit.tapStop();
    await visit.finish(request);
  },
  async 'pockets the phone'(visit) {
    const command = visit.dice.oneOf(visit.fartherEnd, visit.fartherEnd, 'close', null);
    if (command) await visit.tap(command);
    await visit.wait(500, 3_000);
    visit.rig.setAway(true);
    await visit.wait(1_000, 20_000);
    if (visit.dice.chance(0.5)) {
      await visit.untilAtRest();
      await visit.wait(20_000, MINUTE_MS);
      if (visit.rig.radio.connectedDevices.length > 0) visit.complain('the motor is held from a pocket');
    }
    visit.rig.setAway(false);
    await visit.untilReady();
  },
  'leaves it alone': (visit) => visit.rest(),
};

class GaveUp extends Error {}

export class Visit {
  /** What would have worried the person. */
  complaints = new Set();
  /** What was done and seen, for finding out why. */
  story = [];
  operationsAMinute = { inUse: 0, atRest: 0 };

  /** @param createRig gives a rig for a motor and an air, so that a visit can go through either phone's library */
  constructor(seed, createRig) {
    this.dice = createDice(seed);
    this.kind = drawKind(this.dice);
    this.rig = createRig(this.kind);
    this.clock = this.rig.clock;
    this.controller = this.rig.motor.controller;
    this.excuses = new Excuses(this.rig);
    this.watch();
  }

  async play() {
    try {
      await this.arrive();
      for (const [name, errand] of this.dice.shuffled(Object.entries(ERRANDS))) {
        this.note(name);
        await errand(this);
        await this.wait(2_000, 10_000);
      }
      await this.untilAtRest();
      await this.clock.advance(20_000);
    } catch (error) {
      if (!(error instanceof GaveUp)) throw error;
    }
    this.rig.live.close();
    await this.clock.advance(1_000);
    return this;
  }

  async arrive() {
    const { dice, controller, rig } = this;
    await this.wait(0, 2_000);
    if (dice.chance(0.3)) controller.command(this.fartherEnd);
    await this.wait(0, 3_000);
    this.note('connects');
    void rig.live.open(MOTOR_ID);
    await this.until('the link', () => onScreen(rig).header.startsWith('Connected'));
    if (controller.isUnderWay && dice.chance(0.5)) {
      await this.wait(0, 2_000);
      await this.tapStop();
    }
    await this.untilReady();
    await this.wait(500, 5_000);
  }

  get fartherEnd() {
    return this.controller.drive.positionPct < 50 ? 'open' : 'close';
  }

  async tap(command) {
    this.note(`  taps ${command}`);
    this.excuses.tapped(command);
    void this.rig.actions.move(command);
    await this.clock.advance(0);
  }

  async tapToMove() {
    const command = this.fartherEnd;
    await this.tap(command);
    return command;
  }

  async tapStop() {
    const { rig } = this;
    const { chip, current, busyButtons } = onScreen(rig);
    const stopsHeard = () => rig.commands.filter((command) => command === 'stop').length;
    const before = stopsHeard();
    this.note('  taps stop');
    this.excuses.tapped('stop');
    void rig.actions.stop();
    // A second tap is ignored while the first is pending.
    if (busyButtons.includes('stop')) return;

    const tookMs = await this.until('Stop to reach the motor', () => stopsHeard() > before);
    const { roundTripMs, jitter, unsubscribeMs } = rig.radio.air;
    const allowedMs = (STOP_WAITS_ROUND_TRIPS + 0.5) * roundTripMs * (1 + jitter) + unsubscribeMs + 1;
    const showedRun = current.includes('status') && (chip === 'opening' || chip === 'closing');
    if (showedRun && tookMs > allowedMs) this.complain('Stop waited over 3 round trips');
  }

  /** A form can be saved only once it has loaded. */
  async save(action, changes) {
    const form = { saveConfig: 'config', saveSchedule: 'schedule' }[action];
    if (form) await this.until(`${form} to load`, () => onScreen(this.rig).current.includes(form));
    const result = await this.finish(this.rig.actions[action](changes));
    saveWarnings(result).forEach((fate) => this.complain(`${action}: ${fate}`));
  }

  async rest() {
    const { rig, clock } = this;
    await this.untilAtRest();
    await clock.advance(REST.settlingMs);
    const [fromMs, before] = [clock.now(), rig.operations.length];
    const operationsAMinute = () => ((rig.operations.length - before) * MINUTE_MS) / (clock.now() - fromMs);
    await clock.advance(REST.measuredMs);
    // Operations come in bursts, so a short measure can be one burst too high.
    if (operationsAMinute() > MOST_OPERATIONS_A_MINUTE.atRest) await clock.advance(REST.remeasuredMs);
    this.operationsAMinute.atRest = operationsAMinute();
    if (this.operationsAMinute.atRest > MOST_OPERATIONS_A_MINUTE.atRest) this.complain('radio: too busy at rest');
    const { busyButtons, mayBeMoving } = onScreen(rig);
    if (busyButtons.length > 0 || mayBeMoving) this.complain('wrong: still busy after a long rest');
  }

  wait(leastMs, mostMs) {
    return this.clock.advance(this.dice.between(leastMs, mostMs));
  }

  untilReady() {
    return this.until('the app to be ready', () => onScreen(this.rig).isReady);
  }

  /** Waits long enough for a command to have reached the motor, and then for any run to end. */
  async untilAtRest() {
    await this.clock.advance(4_000);
    await this.until('the run to end', () => !this.controller.isUnderWay);
    await this.wait(1_000, 4_000);
  }

  async finish(promise) {
    let isDone = false;
    void promise.finally(() => (isDone = true));
    await this.until('a request to end', () => isDone);
    return promise;
  }

  /** @returns how long it took */
  async until(what, test) {
    const deadlineMs = this.clock.now() + LONGEST_WAIT_MS;
    const tookMs = await this.clock.until(() => test() || this.clock.now() > deadlineMs, Infinity);
    if (test()) return tookMs;
    this.complain(`gave up waiting for ${what}`);
    throw new GaveUp();
  }

  watch() {
    const { rig, clock } = this;
    onAlarm(rig, (alarm) => this.excuses.cover(alarm) || this.complain(alarm));
    watchTruth(rig, (complaint) => this.complain(complaint));

    const lastMinute = [];
    rig.interfere = (operation, handed) => {
      this.excuses.began(handed);
      this.note(`    radio: ${operation}`);
      lastMinute.push(clock.now());
      while (lastMinute[0] <= clock.now() - MINUTE_MS) lastMinute.shift();
      this.operationsAMinute.inUse = Math.max(this.operationsAMinute.inUse, lastMinute.length);
      if (lastMinute.length > MOST_OPERATIONS_A_MINUTE.inUse) this.complain('radio: too busy in use');
    };

    let told = '';
    clock.watch(() => {
      const { header, chip } = onScreen(rig);
      const now = `    motor: ${this.controller.state}; chip: ${chip}; header: ${header}${rig.isAway ? '; away' : ''}`;
      if (now !== told) this.note((told = now));
    });
  }

  complain(complaint) {
    if (this.complaints.has(complaint)) return;
    this.complaints.add(complaint);
    this.note(`!! ${complaint}`);
  }

  note(what) {
    this.story.push(`${(this.clock.now() / 1000).toFixed(2).padStart(7)} ${what}`);
  }
}
