/** Rules 1 and 6: a Stop goes at once, and is owed until the motor has taken it or has nothing left to stop. */
import { isLinkUp, isReady, isStopOwed, stopDoubtOf } from '../../../src/services/live/state';

const STUCK_AFTER_MS = 5000;
const LAST_COMMANDS_MS = 4000;
/** A motor may coast, and its reports take a while, so it is known to defy a Stop only this long after delivery. */
const DEFIANCE_SHOWS_MS = 3500;

export class StopRule {
  /** The latest Stop, while no later command has reached the motor. */
  stop = null;

  constructor(world) {
    this.world = world;
    world.onHeard = (command, err) => {
      if (command === 'stop' && this.stop) this.stop.isTaken ||= !err && world.port.stopsWaiting === 0;
      else if (this.stop?.laterTaps.includes(command) && !err) this.stop = null;
    };
    world.rig.live.store.subscribe((state, before) => {
      const { stopsAsked, stopsDelivered, stopsWaiting } = world.port ?? {};
      const isCutOff =
        state.deviceId !== null &&
        isLinkUp(before) &&
        !isLinkUp(state) &&
        stopsWaiting > 0 &&
        stopsDelivered < stopsAsked;
      if (isCutOff && stopDoubtOf(state) !== 'undelivered') world.violate(1, 'an undelivered Stop went unsaid');
    });
  }

  tapped() {
    this.stop = {
      atMs: this.world.rig.clock.now(),
      sinceMs: this.world.rig.clock.now(),
      isTaken: false,
      laterTaps: [],
    };
  }

  tappedMove(command) {
    if (command !== 'autoOff') this.stop?.laterTaps.push(command);
  }

  /** A later command replaces the Stop also when it fails, if the motor is doing what it asks anyway. */
  isDoing(command) {
    const { state, autoMode } = this.world.motor.controller;
    return { open: state === 'opening', close: state === 'closing', autoOn: autoMode }[command];
  }

  /** Whether the motor would go on moving, or start, although the person has tapped Stop. */
  get isDefied() {
    return this.stop !== null && !this.stop.isTaken && this.world.motor.controller.isUnderWay;
  }

  /** With every Status lost without a trace, the app has nothing to tell a moving motor from a still one by. */
  get isBlind() {
    const { unnoticeable, forgotten, dialect } = this.world;
    return !dialect.repliesOn && (unnoticeable.has('status') || forgotten.has('status'));
  }

  check() {
    const { rig, port, violate, isSuspended } = this.world;
    const { state } = rig;
    if (this.stop?.laterTaps.some((command) => this.isDoing(command))) this.stop = null;
    if (this.isDefied && !isStopOwed(state) && !this.isBlind) violate(6, 'a Stop that was not taken is no longer owed');
    if ((this.isBlind || !this.world.motor.controller.isUnderWay) && !isStopOwed(state)) this.stop = null;
    if (!isLinkUp(state)) return;

    if (port.stopsWaiting > 0 && !port.inFlight) violate(1, 'Stop is waiting while the radio is idle');
    // What a restarted motor does shows only once the app has subscribed again, which rule 7 sees to.
    const isUnheard = !this.world.motor.subscribed.has('status');
    const isOnItsWay = port.inFlight?.isStop || port.stopsWaiting > 0 || !isReady(state);
    if (this.stop && (isOnItsWay || isUnheard)) this.stop.sinceMs = rig.clock.now();
    if (isSuspended) return;
    const isUndelivered = port.stopsDelivered < port.stopsAsked && port.stopsWaiting > 0;
    const [sinceMs, allowedMs] = isUndelivered
      ? [this.stop?.atMs, 3001]
      : [this.stop?.sinceMs, DEFIANCE_SHOWS_MS + 2 * port.slowestRoundTripMs];
    // Until its reports get through, a motor that runs on looks like one that has stopped and reports slowly.
    const awaitsReports = !isUndelivered && rig.clock.now() < this.world.statusHeldUntilMs;
    const isOverdue = this.isDefied && rig.clock.now() - sinceMs > allowedMs && !awaitsReports;
    if (isOverdue && !stopDoubtOf(state) && !this.isBlind) violate(1, 'an unconfirmed Stop went unsaid');
    const isShortRepeat = port.inFlight?.isRepeat && port.inFlight.key.startsWith('write');
    if (isShortRepeat && rig.clock.now() - port.inFlight.atMs > STUCK_AFTER_MS) violate(1, 'a stuck write was let be');
  }

  /** Leaves the motor, by a way that asks no question. By the time that the next one is reached, all has been said. */
  async leave(act) {
    const { rig, violate, motor, port } = this.world;
    const { stop } = this;
    const isUnsaid = this.isDefied && !this.isBlind && stopDoubtOf(rig.state) === null;
    const noticesBefore = rig.notices.length;
    act();
    await rig.clock.until(() => port.isClosed, LAST_COMMANDS_MS);
    const isStillDefied = isUnsaid && this.stop && !stop.isTaken && motor.controller.isUnderWay;
    if (isStillDefied && rig.notices.length === noticesBefore) violate(6, 'leaving dropped a Stop silently');
    this.stop = null;
  }
}
