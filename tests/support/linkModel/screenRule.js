/** Rules 5 and 7: what is on show is this motor's, and is true or marked as old. */
import { isCurrent, isLinkUp, isStopOwed } from '../../../src/services/live/state';
import { NAMES } from './World';

const MAY_CHANGE_WITH_NO_LINK = /^(phase|problem|lacks|failures|waitingForPairing|isPaused|isInBackground)$/;

export function watchForThePast({ rig, violate }) {
  rig.live.store.subscribe((state, before) => {
    if (state.config && state.config.name !== NAMES[state.deviceId]) violate(5, `${state.config.name} is on show`);
    if (state.deviceId !== before.deviceId || isLinkUp(state) || isLinkUp(before)) return;
    const changed = Object.keys(state).filter(
      (key) => state[key] !== before[key] && !MAY_CHANGE_WITH_NO_LINK.test(key),
    );
    if (changed.length > 0) violate(5, `${changed} changed with no link`);
  });
}

/** For each channel, what the screen shows and what the motor holds. Position and current change too fast to compare. */
function comparisons({ rig: { state }, motor: { controller } }) {
  const { settings } = controller;
  // A list that says "at least" claims only its first faults.
  const faultsClaimed = state.isFaultListCut ? state.faults.length : Infinity;
  return {
    status: [
      [state.status?.state, state.status?.autoMode],
      [controller.state, controller.autoMode],
    ],
    environment: [
      [state.environment?.ambientTempC, state.environment?.setpointC],
      [controller.lastAmbientC, settings.setpointC],
    ],
    faults: [state.faults?.map(({ code }) => code), [...controller.faults.keys()].slice(0, faultsClaimed)],
    config: [state.config?.overcurrentMa, settings.overcurrentMa],
  };
}

/** The channels that are shown as current and are wrong, each with what it shows. */
export function wrongChannels(world) {
  return Object.entries(comparisons(world))
    .filter(([channel, [shown, truth]]) => isCurrent(world.rig.state, channel) && `${shown}` !== `${truth}`)
    .map(([channel, [shown, truth]]) => ({ channel, words: `${channel} shows ${shown}, not ${truth}` }));
}

/** A report that vanishes whole can be noticed only when the app has reason to expect it. */
export function couldBeNoticed(world, channel) {
  const isExpected = channel === 'status' && /^(opening|closing)$/.test(world.rig.state.status.state);
  // Until the first piece of a long read is in, the app has no more than it had.
  if (world.port.inFlight?.key === `read ${channel}` && !world.dialect.reportsOnSubscription) return false;
  // Subscribing again takes two round trips, and until then a restarted motor is as silent as before.
  if (world.rig.clock.now() - world.remindedAtMs[channel] <= 2 * world.rig.radio.air.roundTripMs) return false;
  return isExpected || !(world.unnoticeable.has(channel) || world.forgotten.has(channel));
}

/** "Stop not confirmed" must end once the motor has been reported still, with Auto off, for a good while. */
export function hasOutlivedItsClaim({ rig: { state }, motor: { controller } }) {
  return isStopOwed(state) && isCurrent(state, 'status') && !controller.isUnderWay && !state.status.autoMode;
}
