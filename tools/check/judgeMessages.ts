/** The rules that every message has to keep, stated strictly and apart from the app's lenient decoder. */
import * as v from 'valibot';

import { SETTINGS } from '../../src/motor/protocol/settings';
import { runTimeFits, within } from '../../src/motor/rules/limits';
import type { Findings } from './Findings';
import type { RuleName } from './rules';
import { faultsOf, fieldsOf, isObject, isReply, type Json, type Received } from './traffic';

const between = (min: number, max: number) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const amount = v.pipe(v.number(), v.minValue(0));
const count = v.pipe(amount, v.integer());
const percent = v.pipe(count, v.maxValue(100));
const level = v.picklist([0, 1]);
const timeOfDay = v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'not HH:mm'));
const dateTime = v.pipe(v.string(), v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d/, 'not an ISO 8601 time'));

const SHAPES = {
  'status-fields': v.object({
    st: v.picklist(['opening', 'closing', 'stopped', 'open', 'closed', 'fault']),
    pos: percent,
    auto: v.boolean(),
    mA: count,
    in: v.strictTuple([level, level]),
  }),
  // A setting that the firmware lacks is left out.
  'environment-fields': v.object({
    ambientTempC: v.nullable(between(-60, 100)),
    setpointC: v.optional(v.number()),
    hysteresisC: v.optional(v.number()),
    batteryPct: percent,
    charging: v.unknown(),
  }),
  'charging-words': v.object({ charging: v.picklist(['charging', 'idle', 'full']) }),
  'faults-wrapped': v.object({ faults: v.array(v.unknown()) }),
  'fault-fields': v.array(v.object({ code: count, raisedAt: dateTime, acknowledged: v.boolean() })),
  'counters-fields': v.object({
    totalCycles: count,
    openCycles: count,
    closeCycles: count,
    lastOpDurationS: amount,
    totalRunS: count,
  }),
  'config-fields': v.pipe(
    v.partial(
      v.object({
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
  'schedule-fields': v.object({ enabled: v.boolean(), openTime: timeOfDay, closeTime: timeOfDay }),
  'reply-fields': v.variant('ok', [
    v.object({ ok: v.literal(true) }),
    v.object({ ok: v.literal(false), err: v.string() }),
  ]),
} satisfies Partial<Record<RuleName, v.GenericSchema>>;

export const hasUtcOffset = (time: string) => /T.*(Z|[+-]\d\d:?\d\d)$/.test(time);

function rangeProblem(settings: Json): string | undefined {
  const { name, travelTimeS, maxRunS, openTime, closeTime } = settings;
  for (const [key, range] of Object.entries(SETTINGS)) {
    const value = settings[key];
    if (range.kind === 'number' && typeof value === 'number' && !within(value, range))
      return `${key} is outside ${range.min} to ${range.max}`;
  }
  if (typeof name === 'string' && !(within(name.length, SETTINGS.name) && /^[ -~]*$/.test(name))) {
    return `name is not ${SETTINGS.name.min} to ${SETTINGS.name.max} printable ASCII characters`;
  }
  if (typeof travelTimeS === 'number' && typeof maxRunS === 'number' && !runTimeFits({ travelTimeS, maxRunS })) {
    return 'maxRunS is under travelTimeS';
  }
  return openTime !== undefined && openTime === closeTime ? 'openTime and closeTime are the same' : undefined;
}

/** @param isAsFound whether the message is from before the check wrote anything, and so shows the motor's own settings */
export function judgeMessage(findings: Findings, message: Received, isAsFound: boolean): void {
  const judge = (rule: RuleName, problem?: string | false) => findings.judge(rule, problem, [message]);
  const judgeShape = (rule: keyof typeof SHAPES, value = message.value) => {
    const issues = v.safeParse(SHAPES[rule], value).issues ?? [];
    judge(
      rule,
      issues
        .map((issue) => `${v.getDotPath(issue) ?? 'the message'}: ${issue.message}`)
        .slice(0, 3)
        .join('; '),
    );
  };
  const judgeOffset = (time: unknown) => {
    if (typeof time === 'string') judge('utc-offset', !hasUtcOffset(time) && `${time} has no offset`);
  };
  const fields = fieldsOf(message);

  judge('no-padding', message.bytes.includes(0) && 'the message holds a NUL');
  judge('json', message.value === undefined && 'the bytes do not parse');
  if (message.value === undefined) return;
  if (isReply(message)) return judgeShape('reply-fields');
  if (isAsFound && ['environment', 'config', 'schedule'].includes(message.channel)) {
    judge('settings-in-range', rangeProblem(fields));
  }

  switch (message.channel) {
    case 'environment':
      if ('charging' in fields) judgeShape('charging-words');
      return judgeShape('environment-fields');
    case 'faults': {
      const faults = faultsOf(message) ?? [];
      if (faults.length > 0) judgeShape('fault-fields', faults);
      faults.filter(isObject).forEach((fault) => judgeOffset(fault.raisedAt));
      return judgeShape('faults-wrapped');
    }
    case 'config':
      judgeOffset(fields.deviceClock);
      return judgeShape('config-fields');
    case 'status':
    case 'counters':
    case 'schedule':
      return judgeShape(`${message.channel}-fields`);
  }
}
