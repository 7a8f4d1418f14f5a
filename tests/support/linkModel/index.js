/**
 * Plays a sequence of taps and mishaps against the app's services, and checks the seven rules of docs/architecture.md
 * from outside: from the taps, the calls to the port, what the motor did, and what the state and notices show.
 */
import { encode } from '../../../src/motor/protocol/codec';
import { GROUP_CHANNELS } from '../../../src/motor/protocol/settings';
import { isLinkUp, isPending, isReady, isStopOwed, mayBeMoving, stopDoubtOf } from '../../../src/services/live/state';
import { MOTOR_ID, raiseFaults } from '../rig';
import { watchReplies } from './replyRule';
import { couldBeNoticed, hasOutlivedItsClaim, watchForThePast, wrongChannels } from './screenRule';
import { StopRule } from './stopRule';
import { OPERATION_MISHAPS, OTHER_ID, PACKET_MISHAPS, World } from './World';

export { scenarios } from './scenarios';

const CONVERGES_WITHIN_MS = 5000;
/** The longest that a mishap which has begun can go on for, short of a hang. */
const LONGEST_MISHAP_MS = 4000;
/** What has only just changed on the motor is still on its way. */
const IN_TRANSIT_MS = 1500;

function playerOf(world, everStored) {
  const { rig, mishaps, violate } = world;
  const { clock, live, actions } = rig;
  const stopRule = new StopRule(world);
  const wait = (ms) => clock.advance(ms, () => stopRule.check());
  const isSaving = { config: false, environment: false };
  let isConfigOnlyAccepted = false;
  let [saves, lastButton] = [0, null];

  async function untilQuiet() {
    for (let before = -1, turn = 0; before !== rig.operations.length || world.port.inFlight; turn++) {
      if (turn === 60) return violate(7, 'the app never stops asking');
      before = rig.operations.length;
      await wait(3000);
    }
  }

  const player = {
    wait,
    move(command) {
      const { state } = rig;
      if (state.unsupported.includes(command.startsWith('auto') ? 'auto' : command)) return;
      const tap = { command, atMs: clock.now() };
      const { taps } = world.port;
      if (isReady(state) && state.tapped !== command) taps.push(tap);
      stopRule.tappedMove(command);
      void actions.move(command);
      // A tap that is blocked does not take the place of an earlier one.
      if (rig.state.tapped === command) lastButton = command;
      else if (!tap.isSent && taps.at(-1) === tap) taps.pop();
    },
    stop() {
      if (!isLinkUp(rig.state)) return;
      const isRepeat = isPending(rig.state, 'stop') && lastButton === 'stop';
      const { port } = world;
      const askedBefore = port.stopsAsked;
      port.taps.forEach((tap) => (tap.isStopped = true));
      void actions.stop();
      lastButton = 'stop';
      if (port.stopsAsked > askedBefore) stopRule.tapped();
      else if (!isRepeat) violate(2, 'a Stop was swallowed');
    },
    async save(key) {
      if (!isReady(rig.state)) return;
      const id = rig.state.deviceId;
      const [kind, save] = key === 'setpointC' ? ['thermostat', 'saveThermostat'] : ['config', 'saveConfig'];
      const channel = GROUP_CHANNELS[kind];
      // A form takes no second Save while it says "Saving".
      if (isSaving[channel]) return;
      // Each save has its own value, and none makes Auto move the motor or trips it.
      const changes = { [key]: kind === 'thermostat' ? 23.5 + ++saves / 1000 : 9000 + ++saves };
      world.port.savesAsked.add(encode({ kind, changes }).text);
      isSaving[channel] = true;
      void actions[save](changes).then(({ fields: [{ fate }] }) => {
        isSaving[channel] = false;
        if (kind === 'config') isConfigOnlyAccepted ||= fate === 'accepted';
        if (fate === 'saved' && !everStored.has(`${id}${key}${changes[key]}`)) violate(4, `${key} looks saved`);
      });
    },
    refresh: () => void actions.refresh(),
    nextOperation: (how) => mishaps.operations.push(OPERATION_MISHAPS[how]),
    nextReply: (how) => mishaps.replies.push(PACKET_MISHAPS[how]),
    nextReport: (how) => mishaps.reports.push(PACKET_MISHAPS[how]),
    refuseNext: (err) => mishaps.refusals.push(err),
    dropNextStop: () => mishaps.droppedStops.push('silently'),
    warm(mishap) {
      if (mishap) player.nextReport(mishap);
      const { controller } = world.motor;
      world.aboutToChange('environment');
      controller.changeWorld({ ambientC: controller.lastAmbientC === 23.4 ? 23.6 : 23.4 });
    },
    restart() {
      world.motor.restart();
      for (const channel of ['status', 'environment', 'faults']) {
        world.forgotten.add(channel);
        world.aboutToChange(channel);
      }
    },
    faults(count) {
      ['status', 'faults'].forEach((channel) => world.aboutToChange(channel));
      raiseFaults(world.motor, count);
    },
    clearFaults() {
      ['status', 'faults'].forEach((channel) => world.aboutToChange(channel));
      world.motor.controller.faults.clear();
      world.motor.controller.review();
    },
    clockJump: (ms) => (clock.startWallMs += ms),
    drop: () => rig.radio.dropLinks(),
    reconnect() {
      void live.reconnect();
      return wait(8 * rig.radio.air.roundTripMs);
    },
    leave: () => stopRule.leave(() => void live.open(rig.state.deviceId === MOTOR_ID ? OTHER_ID : MOTOR_ID)),
    async background(ms) {
      world.isSuspended = true;
      rig.setAway(true);
      await wait(ms);
      rig.setAway(false);
      await wait(1);
      world.isSuspended = false;
    },
    async echoes() {
      await wait(0);
      const shown = () => [rig.state, live.history.store.getState(), rig.notices.length];
      const before = shown();
      world.echoes.splice(0).forEach((echo) => echo());
      await wait(0);
      if (shown().some((each, index) => each !== before[index])) violate(5, 'an earlier connection changed the screen');
    },
    async converge() {
      world.calm();
      await wait(LONGEST_MISHAP_MS);
      const wasMoving = mayBeMoving(rig.state);
      await wait(CONVERGES_WITHIN_MS);
      // A long read waits for the run to end, and until then the save is shown as only sent.
      const isConfigOpen = isConfigOnlyAccepted || isSaving.config;
      const awaitsReadBack = isConfigOpen && (wasMoving || mayBeMoving(rig.state) || world.port.inFlight !== null);
      const suspects = wrongChannels(world)
        .map(({ channel }) => channel)
        .filter((channel) => couldBeNoticed(world, channel) && (channel !== 'config' || !awaitsReadBack));
      await wait(IN_TRANSIT_MS);
      // While an operation hangs the link is not clean.
      if (clock.now() - world.port.inFlight?.atMs > LONGEST_MISHAP_MS) return;
      for (const { channel, words } of wrongChannels(world)) {
        // While it says "Saving", the screen makes no claim to the value.
        if (isSaving[channel]) continue;
        if (suspects.includes(channel) && couldBeNoticed(world, channel)) violate(7, words);
      }
    },

    /** Left in peace and refreshed, everything is true again, a Stop is confirmed, and leaving leaves nothing. */
    async finish() {
      world.calm();
      await wait(62_000);
      // On a slow link, a long read that hangs is given longer than that.
      await clock.until(() => !world.port.inFlight || !isLinkUp(rig.state), 60_000);
      await player.reconnect();
      await clock.until(() => isReady(rig.state), 60_000);
      await clock.result(actions.refresh(), 240_000);
      await player.echoes();
      await player.converge();
      if (hasOutlivedItsClaim(world)) await wait(4000);
      if (hasOutlivedItsClaim(world)) violate(7, 'a doubt about Stop has outlived the motion');
      // On the slowest link, one piece of a long fault list takes longer than a Stop is given.
      await untilQuiet();
      player.stop();
      await clock.until(() => !isStopOwed(rig.state) || stopDoubtOf(rig.state));
      const canTell = rig.freshness.status === 'current' && !world.unnoticeable.has('status');
      if (isStopOwed(rig.state) && canTell) violate(4, 'the last Stop was not confirmed');
      live.close();
      await clock.advance(100);
      if (rig.timers.pendingTimers > 0) violate(5, 'a timer was left behind');
    },
  };
  return player;
}

/** @returns each violation found, as "rule N at T ms: what happened" */
export async function play({ steps, ...setting }) {
  const world = new World(setting);
  const { everStored, endWatch } = watchReplies(world);
  const player = playerOf(world, everStored);
  watchForThePast(world);
  try {
    await world.rig.connect();
    for (const [kind, value] of steps) await player[kind](value);
    await player.finish();
  } finally {
    endWatch();
  }
  return world.violations;
}
