/** Tells which of a firmware's keys is which, from one sample. A key is matched only if nothing else fits as well. */
import { KEYS, type ReadingChannel } from '../../../src/motor/profile';
import type { Json } from '../traffic';
import { TIME_OF_DAY } from '../write/ranges';

export type KeyName = keyof typeof KEYS;

interface Clue {
  value(value: unknown): boolean;
  /** Is tried on the key in lower case, with a space between its words. */
  key: RegExp;
}

const isNumber = (value: unknown) => typeof value === 'number';
const isSwitch = (value: unknown) => typeof value === 'boolean' || value === 0 || value === 1;
const isTimeOfDay = (value: unknown) => typeof value === 'string' && TIME_OF_DAY.test(value);
const isDate = (value: unknown) => typeof value === 'string' && /^\d{4}-\d\d-\d\d/.test(value);
const isText = (value: unknown) => typeof value === 'string' && !isDate(value) && !isTimeOfDay(value);
const number = (key: RegExp): Clue => ({ value: isNumber, key });

/** For Faults these are the keys of one entry. */
export const CLUES: Record<ReadingChannel, Partial<Record<KeyName, Clue>>> = {
  status: {
    state: { value: isText, key: /^(s|st|stat|state|status|motion|mode|phase)$|state/ },
    positionPct: number(/pos|percent|pct|^p$/),
    autoMode: { value: isSwitch, key: /auto/ },
    currentMa: number(/\bma\b|cur|amp/),
    inputs: { value: Array.isArray, key: /\bin|wire|switch/ },
  },
  environment: {
    ambientTempC: number(/^(?!.*(set|target|hyst)).*(amb|temp|air)/),
    setpointC: number(/set|target|\bsp\b/),
    hysteresisC: number(/hys|band/),
    batteryPct: number(/bat|\bsoc\b/),
    charging: { value: isText, key: /ch(ar)?g|solar/ },
  },
  faults: {
    code: number(/code|\bid\b|num/),
    raisedAt: { value: isDate, key: /\bat\b|time|raised|since/ },
    acknowledged: { value: isSwitch, key: /ack/ },
  },
  counters: {
    totalCycles: number(/^(?!.*(open|clos|run|time|sec|\bup|down)).*(tot|cyc|all)/),
    openCycles: number(/open|\bups?\b/),
    closeCycles: number(/clos|down/),
    lastOpDurationS: number(/last/),
    totalRunS: number(/^(?!.*last).*(run ?(s|time|secs?)\b|total run)/),
  },
  config: {
    name: { value: isText, key: /name|label/ },
    deviceClock: { value: isDate, key: /clock|rtc|time|now/ },
    travelTimeS: number(/travel|stroke/),
    maxOpenPct: number(/open|max pos/),
    overcurrentMa: number(/cur|\bma\b|\boc\b|amp/),
    maxRunS: number(/run|timeout|duration/),
    lowBatteryPct: number(/bat/),
  },
  schedule: {
    enabled: { value: isSwitch, key: /\ben|\bon\b|active/ },
    openTime: { value: isTimeOfDay, key: /open|\bup/ },
    closeTime: { value: isTimeOfDay, key: /clos|down/ },
  },
};

const wordsOf = (key: string) =>
  key
    .replace(/([a-z])([A-Z][a-z]|[A-Z]$)/g, '$1 $2')
    .replace(/[_-]/g, ' ')
    .toLowerCase();

export interface Match {
  key: string;
  /** What it rests on. A key that the profile already has needs no second look. */
  by: 'profile' | 'name' | 'type';
}

export function matchKeys(channel: ReadingChannel, fields: Json): Map<KeyName, Match> {
  const clues = Object.entries(CLUES[channel]) as [KeyName, Clue][];
  const matches = new Map<KeyName, Match>();
  const tests: Record<Match['by'], (name: KeyName, clue: Clue, key: string) => boolean> = {
    profile: (name, _clue, key) => key === KEYS[name],
    name: (_name, clue, key) =>
      clue.value(fields[key]) && [wordsOf(key), key.toLowerCase()].some((text) => clue.key.test(text)),
    // Most values are numbers, so being one does not tell which key it is.
    type: (_name, clue, key) => !isNumber(fields[key]) && clue.value(fields[key]),
  };

  for (const by of ['profile', 'name', 'type'] as const) {
    const freeKeys = Object.keys(fields).filter((key) => ![...matches.values()].some((match) => match.key === key));
    const fits = clues
      .filter(([name]) => !matches.has(name))
      .flatMap(([name, clue]) => freeKeys.filter((key) => tests[by](name, clue, key)).map((key) => ({ name, key })));
    for (const { name, key } of fits) {
      const hasRival = fits.some((other) => (other.name === name) !== (other.key === key));
      if (!hasRival) matches.set(name, { key, by });
    }
  }
  return matches;
}
