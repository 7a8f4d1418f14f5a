/** The rules that every message has to keep, stated strictly and apart from the app's lenient decoder. */
import * as v from 'valibot';

import { CHARGING_WORDS, KEYS, STATE_WORDS } from '../../../src/motor/profile';
import type { Findings } from '../Findings';
import type { Probe } from '../Probe';
import type { RuleName } from '../rules';
import { faultsOf, fieldsOf, isObject, isReply, type Received } from '../traffic';
import { rangeProblem, settingsOf, TIME_OF_DAY } from '../write/ranges';

const between = (min: number, max: number) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const amount = v.pipe(v.number(), v.minValue(0));
const count = v.pipe(amount, v.integer());
const percent = v.pipe(count, v.maxValue(100));
const level = v.picklist([0, 1]);
const timeOfDay = v.pipe(v.string(), v.regex(TIME_OF_DAY, 'not HH:mm'));
const dateTime = v.pipe(v.string(), v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d/, 'not an ISO 8601 time'));

type Name = keyof typeof KEYS;

/** An object with these values, each under the firmware's key for it. */
const withKeys = (values: Partial<Record<Name, v.GenericSchema>>) =>
  v.object(Object.fromEntries(Object.entries(values).map(([name, schema]) => [KEYS[name as Name], schema])));

const SHAPES = {
  'status-fields': withKeys({
    state: v.picklist(Object.values(STATE_WORDS)),
    positionPct: percent,
    autoMode: v.boolean(),
    // Some drivers sign the current by direction.
    currentMa: v.pipe(v.number(), v.integer()),
    inputs: v.strictTuple([level, level]),
  }),
  // A setting that the firmware lacks is left out.
  'environment-fields': withKeys({
    ambientTempC: v.nullable(between(-60, 100)),
    setpointC: v.optional(v.number()),
    hysteresisC: v.optional(v.number()),
    batteryPct: percent,
    charging: v.unknown(),
  }),
  'charging-words': withKeys({ charging: v.picklist(Object.values(CHARGING_WORDS)) }),
  'fault-fields': v.array(withKeys({ code: count, raisedAt: dateTime, acknowledged: v.boolean() })),
  'counters-fields': withKeys({
    totalCycles: count,
    openCycles: count,
    closeCycles: count,
    lastOpDurationS: amount,
    totalRunS: amount,
  }),
  'config-fields': v.pipe(
    v.partial(
      withKeys({
        name: v.string(),
        deviceClock: dateTime,
        travelTimeS: count,
        maxOpenPct: count,
        overcurrentMa: count,
        maxRunS: count,
        lowBatteryPct: count,
      }),
    ),
    v.check((config) => Object.keys(config).length > 0, 'none of the keys is there'),
  ),
  'schedule-fields': withKeys({ enabled: v.boolean(), openTime: timeOfDay, closeTime: timeOfDay }),
} satisfies Partial<Record<RuleName, v.GenericSchema>>;

export const hasUtcOffset = (time: string) => /T.*(Z|[+-]\d\d:?\d\d)$/.test(time);

function shapeProblem(schema: v.GenericSchema, value: unknown): string {
  const issues = v.safeParse(schema, value).issues ?? [];
  return issues
    .map((issue) => `${v.getDotPath(issue) ?? 'the message'}: ${issue.message}`)
    .slice(0, 3)
    .join('; ');
}

function replyProblem(message: Received): string | false {
  const { [KEYS.accepted]: accepted, [KEYS.error]: error } = fieldsOf(message);
  if (typeof accepted !== 'boolean') return `"${KEYS.accepted}" is neither true nor false`;
  return !accepted && typeof error !== 'string' && `the refusal has no "${KEYS.error}"`;
}

/** @param isAsFound whether the message is from before the check wrote anything, and so shows the motor's own settings */
function judgeMessage(findings: Findings, message: Received, isAsFound: boolean): void {
  const evidence = { traffic: () => [message] };
  const judge = (rule: RuleName, problem?: string | false) => void findings.judge(rule, problem, evidence);
  const judgeShape = (rule: keyof typeof SHAPES, value = message.value) =>
    judge(rule, shapeProblem(SHAPES[rule], value));
  const judgeOffset = (key: string, time: unknown) => {
    if (typeof time === 'string') judge('utc-offset', !hasUtcOffset(time) && `${key} has no offset`);
  };
  const { channel } = message;
  const fields = fieldsOf(message);

  judge('json', message.value === undefined && `a message on ${channel} does not parse`);
  if (message.value === undefined) return;
  if (isReply(message)) return judge('reply-fields', replyProblem(message));
  if (isAsFound && (channel === 'environment' || channel === 'config' || channel === 'schedule')) {
    judge('settings-in-range', rangeProblem(settingsOf(message)));
  }

  switch (channel) {
    case 'environment':
      if (KEYS.charging in fields) judgeShape('charging-words');
      return judgeShape('environment-fields');
    case 'faults': {
      const faults = faultsOf(message);
      if (!faults) return judge('fault-fields', `there is no list, bare or under "${KEYS.faults}"`);
      faults.filter(isObject).forEach((fault) => judgeOffset(KEYS.raisedAt, fault[KEYS.raisedAt]));
      return faults.length > 0 ? judgeShape('fault-fields', faults) : undefined;
    }
    case 'config':
      judgeOffset(KEYS.deviceClock, fields[KEYS.deviceClock]);
      return judgeShape('config-fields');
    case 'status':
    case 'counters':
    case 'schedule':
      return judgeShape(`${channel}-fields`);
  }
}

/** Judges everything that the motor has sent. */
export function judgeMessages(findings: Findings, probe: Probe): void {
  const firstSentMs = probe.sent[0]?.atMs ?? Infinity;
  const lastOnChannel = new Map(probe.received.map((message) => [message.channel, message]));
  probe.flushAbandoned();
  for (const message of probe.received) {
    judgeMessage(findings, message, message.atMs < firstSentMs);
    // The newline of a channel's very last notification may still have been on its way.
    const isOpenEnded = message === lastOnChannel.get(message.channel) && probe.isReceiving;
    if (message.wasSplit && !isOpenEnded) {
      const problem = message.lacksNewline && `none followed a message on ${message.channel}`;
      findings.judge('newline', problem, { traffic: () => [message] });
    }
  }
}
