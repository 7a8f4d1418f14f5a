import { REFUSALS } from './profile';

export const STATES = ['closed', 'open', 'closing', 'opening', 'stopped', 'fault'];
export const VERBS = { open: 'UP', close: 'DOWN', stop: 'HALT', autoOn: 'ROAM', autoOff: 'STAY' };
export const KEYS = {
  environment: { ambientTempC: 't', setpointC: 'sp', hysteresisC: 'hy', batteryPct: 'soc' },
  counters: { totalCycles: 'n', openCycles: 'nu', closeCycles: 'nd', lastOpDurationS: 'last', totalRunS: 'sum' },
  config: { name: 'id', travelTimeS: 'tt', maxOpenPct: 'lim', overcurrentMa: 'oc', maxRunS: 'to', lowBatteryPct: 'lb' },
  schedule: { enabled: 'on', openTime: 'up', closeTime: 'down' },
};

export const toWire = (values, keys) =>
  Object.fromEntries(Object.entries(keys).flatMap(([name, key]) => (name in values ? [[key, values[name]]] : [])));
export const fromWire = (json, keys) =>
  toWire(json, Object.fromEntries(Object.entries(keys).map((pair) => pair.reverse())));

const toFault = (code) => ({ code, raisedAt: null, acknowledged: false });

function reportOf(channel, json) {
  if (channel === 'faults') return { entries: json.alarms.map(toFault), complete: true };
  if (channel !== 'status') return fromWire(json, KEYS[channel]);
  const [state, positionPct, autoMode, currentMa] = json.m;
  return { state: STATES[state], positionPct, autoMode, currentMa, inputOpen: null, inputClose: null };
}

export function decode(channel, json) {
  if (!('rc' in json)) return { kind: 'report', report: reportOf(channel, json), unread: [] };
  const reason = Object.keys(REFUSALS).find((each) => REFUSALS[each] === json.rc);
  return { kind: 'reply', reply: { refusal: reason ? { reason, said: json.rc } : null } };
}

export const decodeFaultsSoFar = (start) => (start.match(/\d+(?=,)/g) ?? []).map(Number).map(toFault);

/** Its thermostat is written through Config, not Command. */
export function encode({ kind, code, changes, schedule }) {
  const [channel, json] = {
    acknowledge: () => ['command', { clear: code }],
    thermostat: () => ['config', toWire(changes, KEYS.environment)],
    config: () => ['config', toWire(changes, KEYS.config)],
    schedule: () => ['schedule', toWire(schedule, KEYS.schedule)],
  }[kind]?.() ?? ['command', { do: VERBS[kind] }];
  return { channel, text: JSON.stringify(json) };
}
