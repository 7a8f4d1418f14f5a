/** The rules of docs/protocol.md that can be checked from outside a motor. */
import { REFUSALS } from '../../src/motor/profile';

interface Rule {
  /** spec: the product's requirements fix it. assumed: it is our guess at what they leave open. */
  source: 'spec' | 'assumed';
  says: string;
  /** What the app does with a motor that departs from the rule, where it has an answer. */
  appCopes?: string;
}

const spec = (says: string): Rule => ({ source: 'spec', says });
const assumed = (says: string, appCopes?: string): Rule => ({ source: 'assumed', says, appCopes });

/** Checked by reading and subscribing, with nothing written. */
const READ_RULES = {
  'advertises-service': spec('The advertisement lists the service'),
  'firmware-tag': assumed('Manufacturer data, if any, is the company id and three bytes of version', 'shows no tag'),
  'quiet-when-connected': assumed('A connected motor does not advertise'),
  characteristics: spec('The service has the seven characteristics'),
  properties: spec('Each characteristic can be read, written or subscribed to as listed'),
  readable: spec('Faults, Counters, Config and Schedule give a value when read'),
  json: spec('Every message is UTF-8 JSON'),
  newline: spec('A message that is split into packets ends with a newline'),
  'report-on-subscription': assumed(
    'Status, Environment and Faults are sent on every subscription',
    'waits for a report',
  ),
  'status-fields': spec('Status has its five keys, with the listed types and words'),
  'environment-fields': assumed('Environment has the listed keys and types'),
  'charging-words': spec('The charging state is one of the three words'),
  'fault-fields': assumed('Faults is a list, of each code, when it was raised and whether it is acknowledged'),
  'counters-fields': assumed('Counters has the listed keys and types'),
  'config-fields': assumed('Config has the listed keys and types'),
  'schedule-fields': assumed('Schedule has its switch, and two times as HH:mm'),
  'utc-offset': assumed('Times carry a UTC offset', "reads them as the phone's local time"),
  'settings-in-range': spec('The settings are within their ranges'),
};

export const WRITE_RULES = {
  replies: assumed('Each message gets one reply', 'judges by reports and by reading back where there is none'),
  'replies-on-command': assumed('Replies come on Command', 'takes them from any subscribed characteristic'),
  'reply-fields': spec('A reply accepts, or refuses with an error word'),
  'reply-time': spec('A reply comes within 3 s'),
  'replies-agree': spec('A message that is obeyed is not refused'),
  'config-write': spec('Each Config setting can be written across its range, and changes no other'),
  'thermostat-write': spec('The setpoint and the hysteresis can be written across their ranges'),
  'report-on-change': assumed('Environment is sent within a minute of a change', 'asks for it again, where it can'),
  'schedule-write': spec('A written schedule reads back'),
  'range-refused': spec('A value outside its range is refused, or brought within it'),
  'whole-write': assumed('A write that is refused changes nothing'),
  'split-write': spec('A message that is written in several packets is taken whole'),
  'fragment-dropped': assumed('A fragment that a newline cuts off is dropped without a reply'),
  'unknown-field': spec(`An unknown field that is refused gets ${REFUSALS.unsupported}`),
  'unknown-command': assumed(`An unknown command gets ${REFUSALS.unsupported}`),
  'set-clock': spec('The clock can be set, with its UTC offset, and runs on'),
  'settings-hold': spec('Each setting holds, also after a reconnect'),
  'stays-at-rest': spec('With Auto and the schedule off, saving a setting moves nothing'),
};

export const MOVE_RULES = {
  moves: spec('Open and Close are obeyed from each state, from rest within 1 s, and the position follows'),
  stops: spec('Stop, from each state, ends a run short of its end within 3 s, and it stays ended'),
  reverses: spec('Open while closing, and Close while opening, reverse the motor'),
  'reaches-ends': spec('A run ends closed, or at the maximum opening'),
  'open-at-limit': assumed('At the maximum opening the state is open'),
  'position-limit': spec('The position keeps within the maximum opening, and the next move goes to a lowered one'),
  'status-rate': assumed('While moving, Status comes at 0.5 to 50 Hz, or at each new position'),
  'motor-current': spec('Status shows a current while moving, and none to speak of at rest'),
  counters: spec('Each run is counted and timed, and no counter falls'),
  'auto-switches': spec('Auto goes on and off from each state when asked, and only then'),
  'manual-ends-auto': spec('Open, Close and Stop switch Auto off, from each state'),
  'temperature-rule': spec('Auto opens and closes at the setpoint plus and minus half the hysteresis'),
  'schedule-moves': spec('The schedule opens and closes at its times, ahead of the temperature, unless it is off'),
  'schedule-without-auto': assumed(
    'The schedule runs with Auto off',
    'says that it does, so its screens are wrong for this motor. See docs/your-motor.md',
  ),
  'low-battery-blocks': spec(`Under the low-battery threshold, a move is refused with ${REFUSALS.lowBattery}`),
  'overcurrent-trips': spec('A current above the overcurrent threshold stops the run and lists a fault'),
  'overcurrent-code': assumed('That fault has the code that profile.ts gives it', 'would describe it wrongly'),
  'fault-blocks': assumed('An unacknowledged fault blocks Open and Close', 'disables those buttons itself'),
  'block-holds-auto': assumed(
    'Under a fault or on a low battery, switching Auto on moves nothing',
    'says that Auto waits, so its screens are wrong for this motor. See docs/your-motor.md',
  ),
  'stop-never-blocked': spec('Neither a low battery nor a fault gets Stop refused'),
  'fault-acknowledged': spec('A fault is cleared by acknowledging its code, and by no other command'),
};

export const RULES = { ...READ_RULES, ...WRITE_RULES, ...MOVE_RULES };

export type RuleName = keyof typeof RULES;

export const namesOf = (rules: Partial<typeof RULES>) => Object.keys(rules) as RuleName[];
