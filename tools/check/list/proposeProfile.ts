/** Turns a device's samples into lines for profile.ts, and says what they leave open. */
import {
  CHARACTERISTICS,
  CHARGING_WORDS,
  COMPANY_ID,
  KEYS,
  STATE_WORDS,
  type Ability,
  type Channel,
  type ReadingChannel,
} from '../../../src/motor/profile';
import { advertisesService } from '../../../src/motor/protocol/identity';
import { shortUuid } from '../../../src/motor/protocol/uuid';
import type { Advertisement } from '../../../src/services/radio/port';
import { fieldsOf, isObject, type Json } from '../traffic';
import { CLUES, matchKeys, type KeyName, type Match } from './matchKeys';
import type { SampledCharacteristic, SampledService } from './sampleDevice';

const CHANNELS = Object.keys(CHARACTERISTICS) as Channel[];
const READING_CHANNELS = Object.keys(CLUES) as ReadingChannel[];
/** One key could fit by chance. */
const LEAST_MATCHES = 2;

const quoted = (text: string) => `'${JSON.stringify(text).slice(1, -1).replaceAll("'", "\\'")}'`;

function canBe(channel: Channel, { abilities }: SampledCharacteristic): boolean {
  const needed: readonly Ability[] = CHARACTERISTICS[channel].abilities;
  return needed.every((ability) => abilities.includes(ability));
}

/** A list of entries, bare or under a key. Status has a list too, but of numbers and among other values. */
function faultListIn({ sample }: SampledCharacteristic): { key?: string; entries: unknown[] } | null {
  if (Array.isArray(sample?.value)) return { entries: sample.value };
  const fields = Object.entries(fieldsOf(sample));
  const isList = (value: unknown): value is unknown[] =>
    Array.isArray(value) && (fields.length === 1 || value.every(isObject));
  const [key, entries] = fields.find(([, value]) => isList(value)) ?? [];
  return isList(entries) ? { key, entries } : null;
}

function fieldsFor(channel: ReadingChannel, characteristic?: SampledCharacteristic): Json {
  if (channel !== 'faults') return fieldsOf(characteristic?.sample);
  return (characteristic && faultListIn(characteristic)?.entries.find(isObject)) ?? {};
}

type Assignment = Map<Channel, SampledCharacteristic>;

const isTaken = (assigned: Assignment, characteristic: SampledCharacteristic) =>
  [...assigned.values()].includes(characteristic);

/** Pairs channels with characteristics by how many keys match, best first. A tie is left open. */
function assignBySamples(assigned: Assignment, characteristics: SampledCharacteristic[]): void {
  const scoreOf = (channel: ReadingChannel, each: SampledCharacteristic) => {
    if (channel !== 'faults') return matchKeys(channel, fieldsOf(each.sample)).size;
    return faultListIn(each) ? LEAST_MATCHES : 0;
  };
  const fits = READING_CHANNELS.flatMap((channel) =>
    characteristics
      .filter((each) => canBe(channel, each))
      .map((each) => ({ channel, each, score: scoreOf(channel, each) })),
  ).sort((a, b) => b.score - a.score);
  const isOpen = ({ channel, each }: (typeof fits)[number]) => !assigned.has(channel) && !isTaken(assigned, each);

  for (const fit of fits.filter(({ score }) => score >= LEAST_MATCHES)) {
    const rivals = fits.filter((other) => other !== fit && (other.channel === fit.channel || other.each === fit.each));
    const isTied = rivals.some((rival) => rival.score === fit.score && isOpen(rival));
    if (isOpen(fit) && !isTied) assigned.set(fit.channel, fit.each);
  }
}

/** Gives a channel the one remaining characteristic with its properties, unless another channel could use that too. */
function assignByProperties(assigned: Assignment, characteristics: SampledCharacteristic[]): void {
  // Those that need two properties come first, since they can also do what the others need.
  const order = ['config', 'schedule', 'faults', 'command', 'counters', 'status', 'environment'] as const;
  const needsOf = (channel: Channel) => CHARACTERISTICS[channel].abilities;
  for (const channel of order.filter((each) => !assigned.has(each))) {
    const rivals = order.filter(
      (other) => other !== channel && !assigned.has(other) && needsOf(other).length >= needsOf(channel).length,
    );
    // Command often notifies too, but Status and Environment are never written.
    const isClaimed = (each: SampledCharacteristic) =>
      rivals.some((other) => canBe(other, each) && !(channel === 'command' && needsOf(other).length === 1));
    const [only, ...others] = characteristics.filter(
      (each) => !isTaken(assigned, each) && canBe(channel, each) && !isClaimed(each),
    );
    if (only && others.length === 0) assigned.set(channel, only);
  }
}

function assignChannels(characteristics: SampledCharacteristic[]): Assignment {
  const assigned: Assignment = new Map();
  assignBySamples(assigned, characteristics);
  // After the samples, so that a motor which has the profile's UUIDs in another order is not misread.
  for (const channel of CHANNELS.filter((each) => !assigned.has(each))) {
    const known = characteristics.find(({ uuid }) => uuid === CHARACTERISTICS[channel].uuid);
    if (known && canBe(channel, known) && !isTaken(assigned, known)) assigned.set(channel, known);
  }
  assignByProperties(assigned, characteristics);
  return assigned;
}

/** A sample shows one word of each table, and not which of them it is. */
function wordsSeen(fields: (channel: ReadingChannel) => Json, matches: Map<KeyName, Match>): string[] {
  const valueOf = (channel: ReadingChannel, name: KeyName) => fields(channel)[matches.get(name)?.key ?? ''];
  const words = [
    [
      'STATE_WORDS',
      STATE_WORDS,
      valueOf('status', 'state'),
      ` at position ${String(valueOf('status', 'positionPct'))}`,
    ],
    ['CHARGING_WORDS', CHARGING_WORDS, valueOf('environment', 'charging'), ''],
  ] as const;
  return words.map(([table, known, word, where]) => {
    if (typeof word !== 'string') return `${table}: none was seen.`;
    const isKnown = (Object.values(known) as string[]).includes(word);
    return `${table}: only ${quoted(word)} was seen${where}, which the profile ${isKnown ? 'has' : 'LACKS'}.`;
  });
}

function companyLines({ manufacturerData }: Advertisement): string[] {
  if (manufacturerData?.length !== COMPANY_ID.length + 3) return [];
  const id = [...manufacturerData.subarray(0, COMPANY_ID.length)];
  const bytes = id.map((byte) => `0x${byte.toString(16).padStart(2, '0')}`).join(', ');
  return String(id) === String(COMPANY_ID) ? [] : ['', `export const COMPANY_ID = [${bytes}] as const;`];
}

export function proposeProfile(found: Advertisement, services: SampledService[]): string[] {
  const [best] = services
    .map(({ uuid, characteristics }) => ({ uuid, channels: assignChannels(characteristics) }))
    .filter(({ channels }) => [...channels.values()].some(({ sample }) => typeof sample?.value === 'object'))
    .sort((a, b) => b.channels.size - a.channels.size);
  if (!best) return ["No service here gave JSON that looks like a motor's, so there is nothing to propose."];

  const { channels } = best;
  const fields = (channel: ReadingChannel) => fieldsFor(channel, channels.get(channel));
  const matches = new Map(READING_CHANNELS.flatMap((channel) => [...matchKeys(channel, fields(channel))]));
  const faults = channels.get('faults');
  const listKey = faults && faultListIn(faults)?.key;
  if (listKey) matches.set('faults', { key: listKey, by: listKey === KEYS.faults ? 'profile' : 'type' });

  const uuidLine = (channel: Channel) => {
    const uuid = channels.get(channel)?.uuid;
    return `  ${channel}: ${quoted(shortUuid(uuid ?? CHARACTERISTICS[channel].uuid))},${uuid ? '' : ' // not found'}`;
  };
  const keyLine = (name: KeyName) => {
    const { key = KEYS[name], by } = matches.get(name) ?? {};
    const comment = by
      ? { profile: '', name: ' // guessed from its name', type: ' // guessed from its type' }[by]
      : ' // not seen';
    return `  ${name}: ${quoted(key)},${comment}`;
  };
  const openKeys = READING_CHANNELS.flatMap((channel) => {
    const names = (Object.keys(CLUES[channel]) as KeyName[]).filter((name) => !matches.has(name));
    const matched = [...matchKeys(channel, fields(channel)).values()].map(({ key }) => key);
    const spare = Object.keys(fields(channel)).filter((key) => !matched.includes(key));
    const hint = spare.length > 0 ? ` Its other keys are ${spare.map(quoted).join(', ')}.` : '';
    return names.length > 0 ? `The keys for ${names.join(', ')} in ${channel}.${hint}` : [];
  });
  const unknown = [
    ...CHANNELS.filter((channel) => !channels.has(channel)).map((channel) => `Which characteristic is ${channel}.`),
    ...openKeys,
    ...wordsSeen(fields, matches),
    'The keys command, accepted and error, COMMAND_WORDS and REFUSALS, which show only when a message is written.',
    'What each of FAULT_CODES means, and whether the units are %, mA, s and °C.',
  ];

  return [
    'Put these in place of the same tables in src/motor/profile.ts:',
    '',
    'const UUIDS = {',
    `  service: ${quoted(shortUuid(best.uuid))},`,
    ...CHANNELS.map(uuidLine),
    '};',
    '',
    'export const KEYS = {',
    ...(Object.keys(KEYS) as KeyName[]).map(keyLine),
    '} as const;',
    ...companyLines(found),
    '',
    'What the samples could not tell:',
    ...unknown.map((line) => `- ${line}`),
    ...(advertisesService(found.serviceUuids, best.uuid)
      ? []
      : [
          '',
          'THE MOTOR DOES NOT ADVERTISE THIS SERVICE. The app finds only a motor that does, so the firmware has to add it.',
        ]),
  ];
}
