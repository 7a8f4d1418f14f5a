/** What the motor says. `null` is "no reading"; `undefined` is a setting that the message does not offer at all. */
import * as v from 'valibot';

import { parseZonedTime } from './zonedTime';
import type { Channel } from './profile';

const reading = <S extends v.GenericSchema>(schema: S) => v.fallback(v.nullable(schema), null);
const setting = <S extends v.GenericSchema>(schema: S) => v.optional(reading(schema));
const between = (min: number, max: number) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));

const percent = between(0, 100);
const temperature = between(-60, 100);
const milliamps = between(0, 100_000);
const amount = between(0, Number.MAX_SAFE_INTEGER);
const count = v.pipe(amount, v.integer());
const timeOfDay = v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/));
const zonedTime = v.pipe(v.string(), v.transform(parseZonedTime));
const wiredInput = v.pipe(
  v.picklist([0, 1]),
  v.transform((level) => level === 1),
);

const STATES = ['opening', 'closing', 'stopped', 'open', 'closed', 'fault', 'unknown'] as const;

const status = v.pipe(
  v.custom<object>((json) => typeof json === 'object' && json !== null && 'st' in json && 'pos' in json),
  v.object({
    st: v.fallback(v.picklist(STATES), 'unknown'),
    pos: reading(percent),
    auto: reading(v.boolean()),
    mA: reading(milliamps),
    in: v.fallback(v.array(reading(wiredInput)), []),
  }),
  v.transform((wire) => ({
    state: wire.st,
    positionPct: wire.pos,
    autoMode: wire.auto,
    currentMa: wire.mA,
    inputOpen: wire.in[0] ?? null,
    inputClose: wire.in[1] ?? null,
  })),
);

const environment = v.object({
  ambientTempC: reading(temperature),
  setpointC: setting(temperature),
  hysteresisC: setting(between(0.01, 50)),
  batteryPct: reading(percent),
  charging: reading(v.picklist(['charging', 'idle', 'full'])),
});

const fault = v.object({
  code: v.pipe(v.number(), v.safeInteger()),
  raisedAt: reading(zonedTime),
  acknowledged: v.fallback(v.boolean(), false),
});

const faults = v.pipe(
  v.object({ faults: reading(v.array(reading(fault))) }),
  v.transform(({ faults: entries }) => ({
    entries: entries?.filter((entry) => entry !== null) ?? [],
    /** False when the list or one of its entries was unreadable, so that absence from it proves nothing. */
    complete: entries !== null && !entries.includes(null),
  })),
);

const counters = v.object({
  totalCycles: reading(count),
  openCycles: reading(count),
  closeCycles: reading(count),
  lastOpDurationS: reading(amount),
  totalRunS: reading(amount),
});

const config = v.object({
  name: setting(v.string()),
  deviceClock: setting(zonedTime),
  travelTimeS: setting(between(1, 86_400)),
  maxOpenPct: setting(between(1, 100)),
  overcurrentMa: setting(between(1, 100_000)),
  maxRunS: setting(between(1, 86_400)),
  lowBatteryPct: setting(percent),
});

const schedule = v.object({
  enabled: reading(v.boolean()),
  openTime: reading(timeOfDay),
  closeTime: reading(timeOfDay),
});

const reply = v.object({ ok: v.boolean(), err: reading(v.string()) });

const SCHEMAS = { command: reply, status, environment, faults, counters, config, schedule };

export type Incoming = { [C in Channel]: v.InferOutput<(typeof SCHEMAS)[C]> };
export type Reply = Incoming['command'];
export type Status = Incoming['status'];
export type Environment = Incoming['environment'];
export type Counters = Incoming['counters'];
export type Config = Incoming['config'];
export type Schedule = Incoming['schedule'];
export type Fault = v.InferOutput<typeof fault>;
export type MotorState = Status['state'];

/** The message in a JSON object, or null if the object is damaged. */
export function interpret<C extends Channel>(channel: C, json: object): Incoming[C] | null {
  const result = v.safeParse(SCHEMAS[channel], json);
  return result.success ? (result.output as Incoming[C]) : null;
}

export type Direction = 'opening' | 'closing';

export const isMoving = (state?: MotorState): state is Direction => state === 'opening' || state === 'closing';

/** An unknown state is neither moving nor at rest. */
export const isAtRest = (state?: MotorState) => state !== undefined && state !== 'unknown' && !isMoving(state);
