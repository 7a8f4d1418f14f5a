/** The rules of docs/protocol.md that can be checked from outside a motor. */

export interface Rule {
  /** spec: the product's requirements fix it. assumed: it is our guess at what they leave open. */
  source: 'spec' | 'assumed';
  says: string;
  /** What the app does with a motor that departs from the rule, where it has an answer. */
  appCopes?: string;
}

const spec = (says: string): Rule => ({ source: 'spec', says });
const assumed = (says: string, appCopes?: string): Rule => ({ source: 'assumed', says, appCopes });

/** Checked by reading and subscribing, with nothing written. */
export const READ_RULES = {
  'advertises-service': spec('The advertisement lists the service'),
  'firmware-tag': assumed('Manufacturer data, if any, is the company id and three bytes of version', 'shows no tag'),
  'quiet-when-connected': assumed('A connected motor does not advertise'),
  characteristics: spec('The service has the seven characteristics'),
  properties: spec('Each characteristic can be read, written or subscribed to as listed'),
  'command-notifies': assumed('Command can notify', 'takes replies from any subscribed characteristic'),
  readable: spec('Faults, Counters, Config and Schedule give a value when read'),
  'long-read': assumed('Further reads give the rest of a long value, of at most 16 KiB'),
  json: spec('Every message is UTF-8 JSON'),
  newline: spec('A message that is split into packets ends with a newline'),
  'no-padding': assumed('No NUL ends or pads a message', 'ignores NULs'),
  'report-on-subscription': assumed('Status, Environment and Faults are sent on subscription', 'waits for a report'),
  'report-on-resubscription': assumed('Subscribing again brings a fresh Status'),
  'status-fields': spec('Status has st, pos, auto, mA and in, with the listed types and words'),
  'environment-fields': assumed('Environment has the listed keys and types'),
  'charging-words': spec('charging is charging, idle or full'),
  'faults-wrapped': assumed('The fault list is under the key "faults"', 'takes a bare list too'),
  'fault-fields': assumed('Each fault has code, raisedAt and acknowledged'),
  'counters-fields': assumed('Counters has the listed keys and types'),
  'config-fields': assumed('Config has the listed keys and types'),
  'schedule-fields': assumed('Schedule has enabled, and two times as HH:mm'),
  'utc-offset': assumed('Times carry a UTC offset', "reads them as the phone's local time"),
  'settings-in-range': spec('The settings are within their ranges'),
};

export const WRITE_RULES = {
  replies: assumed('Each message gets one reply', 'judges by reports and by reading back where there is none'),
  'replies-on-command': assumed('Replies come on Command', 'takes them from any subscribed characteristic'),
  'reply-fields': spec('A reply is {"ok":true}, or {"ok":false} with an err'),
  'reply-time': spec('A reply comes within 3 s'),
  'config-write': spec('A Config write changes the fields that it names, and no other'),
  'split-write': assumed('A message is taken at its newline, however it is split'),
  'fragment-dropped': assumed('A fragment that a newline cuts off is dropped without a reply'),
  'unknown-field': spec('An unknown field that is refused gets UNSUPPORTED'),
  'unknown-command': assumed('An unknown command gets UNSUPPORTED'),
  'range-refused': assumed('A value outside its range is not stored, and gets RANGE'),
  'whole-write': assumed('A write is applied whole or not at all'),
  'schedule-write': spec('A written schedule reads back'),
  'set-clock': assumed('setClock sets the clock to within 2 s'),
  'thermostat-write': assumed('A written setpoint is reported in Environment'),
  'faults-after-ack': assumed('Faults is sent again after every ackFault'),
};

export const MOVE_RULES = {
  moves: spec('open or close is reported within 1 s, and the position follows'),
  'status-rate': assumed('Status comes at 2 to 50 Hz while moving'),
  stops: spec('stop brings the motor to rest, and the position holds'),
  reverses: spec('open while closing reverses the motor'),
  'position-limit': spec('open ends no higher than maxOpenPct'),
  'auto-switches': spec('autoOn and autoOff are reported in Status'),
  'manual-ends-auto': spec('stop switches Auto off'),
};

export const RULES = { ...READ_RULES, ...WRITE_RULES, ...MOVE_RULES };

export type RuleName = keyof typeof RULES;

export const namesOf = (rules: Partial<typeof RULES>) => Object.keys(rules) as RuleName[];
