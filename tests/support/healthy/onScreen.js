/** What a person would see on the device screens, made from the selectors that those screens use. */
import { conditionOf } from '../../../src/components/DeviceFrame/connectionWords';
import {
  blockOf,
  hasReadProblem,
  isCurrent,
  isPending,
  isReady,
  isStillPresent,
  mayBeMoving,
} from '../../../src/services/live/state';
import { buildReport } from '../../../src/services/report';

export const CHANNELS = ['status', 'environment', 'faults', 'counters', 'config', 'schedule'];

const BUTTONS = ['open', 'close', 'stop', 'auto'];

/** The survey looks at every instant, and most change nothing. */
const looks = new WeakMap();

export function onScreen({ state, live }) {
  const history = live.history.store.getState();
  if (looks.get(state)?.history !== history) looks.set(state, { history, look: lookOf(state, history) });
  return looks.get(state).look;
}

function lookOf(state, history) {
  const { words, tone } = conditionOf(state);
  const hasValues = CHANNELS.filter((channel) => state[channel] !== null);
  return {
    header: words,
    isHeaderAlarming: tone !== 'plain' || state.problem !== null,
    isReady: isReady(state),
    chip: state.status?.state ?? null,
    current: hasValues.filter((channel) => isCurrent(state, channel)),
    grey: hasValues.filter((channel) => !isCurrent(state, channel)),
    /** Channels with a box that says that their values could not be read. */
    unreadable: CHANNELS.filter(
      (channel) => hasReadProblem(state, channel) && state.freshness[channel].kind !== 'waiting',
    ),
    block: blockOf(state),
    stillPresent: (state.faults ?? []).map(({ code }) => code).filter((code) => isStillPresent(state, code)),
    findings: history.verdict.findings.map(({ kind }) => kind),
    busyButtons: BUTTONS.filter((button) => isPending(state, button)),
    mayBeMoving: mayBeMoving(state),
  };
}

/** The fields that a save's result warns of. */
export const saveWarnings = (result) =>
  result?.fields.filter(({ fate }) => fate !== 'saved' && fate !== 'accepted').map(({ fate }) => fate) ?? ['no link'];

export function sharedReport({ state, live, clock }) {
  const motor = { name: 'Roof vent', id: state.deviceId, firmware: null };
  const history = live.history.store.getState();
  return buildReport({ motor, live: state, history, link: null, nowMs: clock.now(), wallMs: clock.wallMs() }).text;
}

/**
 * Tells of everything that would worry a person, for as long as it shows: toasts, warnings, findings, and values that
 * go grey. Nobody looks while the app is in the background, and values may be grey while it loads them again.
 */
export function onAlarm(rig, raise) {
  const loaded = new Set();
  rig.services.notices.on(({ title, tone = 'warning' }) => tone === 'good' || raise(`toast: ${title}`));
  rig.clock.watch(() => {
    if (rig.isAway) return loaded.clear();
    const { header, isHeaderAlarming, current, grey, unreadable, stillPresent, findings } = onScreen(rig);
    if (isHeaderAlarming) raise(`header: ${header}`);
    grey.filter((channel) => loaded.has(channel)).forEach((channel) => raise(`grey: ${channel}`));
    current.forEach((channel) => loaded.add(channel));
    unreadable.forEach((channel) => raise(`could not read: ${channel}`));
    stillPresent.forEach(() => raise('fault: Condition still present'));
    findings.forEach((kind) => raise(`finding: ${kind}`));
  });
}

/** @returns a list that grows by each new alarm */
export function watchForAlarms(rig) {
  const alarms = [];
  onAlarm(rig, (alarm) => alarms.includes(alarm) || alarms.push(alarm));
  return alarms;
}
