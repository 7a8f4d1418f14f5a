/** Another maker's way of saying the same things: 16-bit UUIDs, and keys and words of its own. */
import { all, wrap } from './changes';

const KEYS = {
  ...{ st: 'motion', pos: 'position', auto: 'autoRun', mA: 'current', in: 'wired' },
  ...{ ambientTempC: 'temp', setpointC: 'target', hysteresisC: 'band', batteryPct: 'battery', charging: 'solar' },
  ...{ faults: 'alarms', totalCycles: 'cycles', openCycles: 'opens', closeCycles: 'closes' },
  ...{ lastOpDurationS: 'last_run', totalRunS: 'run_secs', name: 'label', deviceClock: 'rtc', travelTimeS: 'travel' },
  ...{ maxOpenPct: 'limit', overcurrentMa: 'max_current', maxRunS: 'timeout', lowBatteryPct: 'min_battery' },
  ...{ enabled: 'active', openTime: 'open_at', closeTime: 'close_at', cmd: 'do' },
};
const COMMANDS = { UP: 'open', DOWN: 'close', HALT: 'stop' };
const STATES = { closed: 'down', open: 'up' };
const OWN_KEYS = Object.fromEntries(Object.entries(KEYS).map(([usual, own]) => [own, usual]));

const renamed = (fields, keys) =>
  Object.fromEntries(Object.entries(fields).map(([key, value]) => [keys[key] ?? key, value]));

export const OTHER_MAKER = all(
  {
    manufacturerData: [0x59, 0x00, 3, 1, 0],
    uuids: {
      service: 'FFA0',
      command: 'FFA7',
      status: 'FFA1',
      environment: 'FFA2',
      faults: 'FFA3',
      counters: 'FFA4',
      config: 'FFA5',
      schedule: '0AA6',
    },
  },
  wrap('encode', (encode, _firmware, value) => encode(renamed({ ...value, st: STATES[value.st] ?? value.st }, KEYS))),
  wrap('decode', (decode, _firmware, line) => {
    const message = decode(line);
    if (!message) return null;
    // It knows none of the placeholders that it has its own names for.
    const isForeign = Object.keys(message).some((key) => key in KEYS) || Object.values(COMMANDS).includes(message.do);
    return isForeign
      ? { cmd: 'unknown' }
      : renamed({ ...message, ...(message.do in COMMANDS && { do: COMMANDS[message.do] }) }, OWN_KEYS);
  }),
);
