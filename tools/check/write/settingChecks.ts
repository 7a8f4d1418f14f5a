/** Each setting at both ends of its range, just past them, and across a reconnect. */
import { REFUSALS } from '../../../src/motor/profile';
import { SETTINGS, settingsIn, type SettingGroup, type SettingName } from '../../../src/motor/protocol/settings';
import { isRefused } from '../Replies';
import type { RuleName } from '../rules';
import { batteryPctOf, type Session } from '../session';
import { numberOr, refusalOf } from '../traffic';
import { groupOf } from './MotorSettings';
import { describeValues, namesIn, only, stepOf, type Values } from './ranges';

interface Row {
  /** In turn, each of which the motor has to take. */
  valid: Values[];
  /** None of which it should store. */
  invalid: Values[];
  /** Written first where the motor has it, so that a rule between two settings is not in the way. */
  given?: Values;
}

type NumberName = Exclude<SettingName, 'name' | 'enabled' | 'openTime' | 'closeTime'>;

function bothEnds(name: NumberName): Row {
  const { min, max } = SETTINGS[name];
  const each = (...values: number[]) => values.map((value) => ({ [name]: value }));
  return { valid: each(min, max), invalid: each(min - stepOf(name), max + stepOf(name)) };
}

const TABLE: Record<SettingGroup, Row[]> = {
  config: [
    {
      valid: [{ name: 'M' }, { name: 'Vent "A" \\ {1}, 50%!' }],
      invalid: [{ name: '' }, { name: 'Twenty-one characters' }, { name: 'Serre é' }],
    },
    { ...bothEnds('travelTimeS'), given: { maxRunS: SETTINGS.maxRunS.max } },
    { ...bothEnds('maxRunS'), given: { travelTimeS: SETTINGS.travelTimeS.min } },
    {
      valid: [{ travelTimeS: 40, maxRunS: 40 }],
      invalid: [{ maxRunS: 39 }, { travelTimeS: 41 }],
    },
    bothEnds('maxOpenPct'),
    bothEnds('overcurrentMa'),
    bothEnds('lowBatteryPct'),
  ],
  thermostat: [
    bothEnds('setpointC'),
    bothEnds('hysteresisC'),
    { valid: [{ setpointC: -0.5, hysteresisC: 2.5 }], invalid: [] },
  ],
  schedule: [
    {
      valid: [
        { openTime: '00:00', closeTime: '23:59' },
        { openTime: '22:08', closeTime: '09:05' },
      ],
      invalid: [{ openTime: '12:00', closeTime: '12:00' }, { openTime: '25:00' }, { closeTime: '12:60' }],
    },
  ],
};

const writeRuleOf = (values: Values): RuleName => `${groupOf(values)}-write`;

/** Writes values that the spec allows, and judges what the motor makes of them. @returns whether it took them */
export async function checkWrite(
  { probe, findings, replies, settings }: Session,
  values: Values,
  { rule = writeRuleOf(values), packetBytes }: { rule?: RuleName; packetBytes?: number } = {},
): Promise<boolean> {
  const skip = () => {
    const obstacle = settings.obstacleTo(...namesIn(values));
    if (obstacle) findings.skip(rule, obstacle);
    return obstacle;
  };
  if (skip()) return false;
  if (settings.holds(values)) return true;

  const seen = probe.watch();
  const before = settings.present;
  const { sent, isInPlace } = await settings.put(values, packetBytes);
  const refusal = refusalOf(sent.reply);
  if (refusal === REFUSALS.unsupported) {
    findings.skip(rule, skip() ?? `${describeValues(values)} got ${refusal}`);
    return false;
  }
  const shown = describeValues(only(settings.present, namesIn(values)));
  const outcome = isRefused(sent) ? `was refused with ${refusal ?? 'a Bluetooth error'}` : `reads back as ${shown}`;
  if (!findings.judge(rule, !isInPlace && `${describeValues(values)} ${outcome}`, seen)) return false;

  replies.judgeObeyed(sent);
  const spoilt = namesIn(settings.differencesFrom({ ...before, ...values }));
  const sideEffect = `${describeValues(values)} also brought ${describeValues(only(settings.present, spoilt))}`;
  findings.judge(rule, spoilt.length > 0 && sideEffect, seen);
  return true;
}

async function checkInvalid({ probe, findings, settings }: Session, values: Values): Promise<void> {
  const group = groupOf(values);
  const seen = probe.watch();
  const before = settings.present;
  const sent = await settings.send(values);
  await probe.pause(sent.atMs + settings.slowestMs[group] * 1.5 - probe.clock.now());
  await settings.look(group);

  const displaced = only(settings.differencesFrom(before), settingsIn(group));
  const isChanged = namesIn(displaced).length > 0;
  const leak = `${describeValues(values)} was refused, but brought ${describeValues(only(settings.present, namesIn(displaced)))}`;
  findings.judge('range-refused', settings.holds(values) && `${describeValues(values)} was stored`, seen);
  if (isRefused(sent)) findings.judge('whole-write', isChanged && leak, seen);
  // A bad value that stayed could make the motor refuse later good ones.
  if (isChanged) await settings.put(displaced);
}

/** A threshold above the battery's level could raise a fault, which only `--move` sets out to do. */
function isAboveBattery(session: Session, { lowBatteryPct }: Values): boolean {
  const batteryPct = batteryPctOf(session);
  const safePct = Number.isNaN(batteryPct) ? numberOr(session.settings.found.lowBatteryPct) : batteryPct;
  return numberOr(lowBatteryPct) > safePct;
}

async function checkRow(session: Session, { given, valid, invalid }: Row): Promise<void> {
  const { findings, settings } = session;
  if (given && !settings.obstacleTo(...namesIn(given))) await checkWrite(session, given);
  let areAllTaken = true;
  for (const values of valid) {
    // If the motor would not take the given value, it may be right to refuse this one.
    const isBlocked = given && !settings.holds(only(given, namesIn(settings.found)));
    if (isBlocked) findings.skip(writeRuleOf(values), `${describeValues(values)} needs ${describeValues(given)}`);
    else if (isAboveBattery(session, values)) {
      findings.skip('config-write', `${describeValues(values)}, which the battery may be under`);
    } else areAllTaken = (await checkWrite(session, values)) && areAllTaken;
  }
  if (!areAllTaken) return;
  for (const values of invalid.filter((each) => !isAboveBattery(session, each))) await checkInvalid(session, values);
}

export async function checkRanges(session: Session, group: SettingGroup): Promise<void> {
  const { settings } = session;
  for (const row of TABLE[group]) await checkRow(session, row);
  if (group !== 'config' || settings.obstacleTo('maxOpenPct', 'overcurrentMa')) return;
  // One good value beside a bad one.
  await checkInvalid(session, { overcurrentMa: 4_200, maxOpenPct: SETTINGS.maxOpenPct.max + 2 });
}

/** A value next to the one that was found, so that a motor which goes back to that one shows it. */
export function nextTo(name: SettingName, found: unknown): unknown {
  const setting = SETTINGS[name];
  switch (setting.kind) {
    case 'switch':
      return false;
    case 'timeOfDay':
      return String(found).replace(/\d$/, (digit) => String(Number(digit) ^ 1));
    case 'text':
      return found === 'Under check' ? 'Being checked' : 'Under check';
    case 'number': {
      const step = stepOf(name);
      // The longest run goes up and all else down, which keeps it above the travel time.
      const goesUp = name === 'maxRunS' ? found !== setting.max : found === setting.min;
      return numberOr(found) + (goesUp ? step : -step);
    }
  }
}

/** Leaves every setting of a group a step away from how it was found. */
export async function changeSlightly(session: Session, group: SettingGroup): Promise<void> {
  const { settings } = session;
  const names = settingsIn(group).filter((name) => !settings.obstacleTo(name));
  const values: Values = Object.fromEntries(names.map((name) => [name, nextTo(name, settings.found[name])]));
  const pair = only(values, ['travelTimeS', 'maxRunS']);
  const writes = group === 'schedule' ? [values] : [pair, ...names.map((name) => only(values, [name]))];
  for (const each of writes) if (namesIn(each).length > 0) await checkWrite(session, each);
}
