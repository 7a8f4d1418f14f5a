import { readFileSync } from 'node:fs';

import { interpret } from '../../src/motor/messages';
import {
  CHARACTERISTICS,
  describeFault,
  describeRefusal,
  FAULT_CODES,
  firmwareTag,
  REFUSALS,
} from '../../src/motor/profile';
import { clockTrouble } from '../../src/motor/clockDrift';
import { parseZonedTime, toWireTime } from '../../src/motor/zonedTime';

const parse = (channel, text) => interpret(channel, JSON.parse(text));
const TEN_IN_BERLIN = { epochMs: Date.UTC(2027, 0, 6, 9), offsetMin: 60 };

test("the contract's examples are read in full", () => {
  expect(parse('status', '{"st":"opening","pos":42,"auto":false,"mA":1830,"in":[0,1]}')).toEqual({
    state: 'opening',
    positionPct: 42,
    autoMode: false,
    currentMa: 1830,
    inputOpen: false,
    inputClose: true,
  });
  expect(
    parse('faults', '{"faults":[{"code":12,"raisedAt":"2027-01-06T10:00:00+01:00","acknowledged":false}]}'),
  ).toEqual({
    complete: true,
    entries: [{ code: 12, raisedAt: TEN_IN_BERLIN, acknowledged: false }],
  });
  expect(parse('command', '{"ok":false,"err":"LOW_BATT"}')).toEqual({ ok: false, err: 'LOW_BATT' });
  for (const [channel, text] of [
    ['environment', '{"ambientTempC":23.4,"setpointC":24,"hysteresisC":2,"batteryPct":87,"charging":"charging"}'],
    ['counters', '{"totalCycles":412,"openCycles":206,"closeCycles":206,"lastOpDurationS":28.4,"totalRunS":11700}'],
    [
      'config',
      '{"name":"Roof vent","travelTimeS":30,"maxOpenPct":100,"overcurrentMa":4000,"maxRunS":60,"lowBatteryPct":10}',
    ],
    ['schedule', '{"enabled":true,"openTime":"07:00","closeTime":"20:30"}'],
  ]) {
    expect(parse(channel, text)).toEqual(JSON.parse(text));
  }
});

test('a missing, null or impossible value is no reading, and spoils no other', () => {
  expect(parse('status', '{"st":"dancing","pos":140,"auto":1,"mA":-5,"in":[1,7],"extra":{}}')).toEqual({
    state: 'unknown',
    positionPct: null,
    autoMode: null,
    currentMa: null,
    inputOpen: true,
    inputClose: null,
  });
  expect(parse('environment', '{"ambientTempC":-127,"setpointC":"24","batteryPct":0}')).toStrictEqual({
    ambientTempC: null,
    setpointC: null,
    batteryPct: 0,
    charging: null,
  });
  expect(parse('config', '{"deviceClock":"2027-01-06T10:00:00"}')).toStrictEqual({ deviceClock: null });
  expect(parse('schedule', '{"openTime":"24:00","closeTime":"00:00"}')).toEqual({
    enabled: null,
    openTime: null,
    closeTime: '00:00',
  });
});

test('a reply without a true or false ok is damaged', () => {
  expect(['{}', '{"ok":"true"}', '{"ok":null}'].map((text) => parse('command', text))).toEqual([null, null, null]);
});

test('only five bytes under the company id are a firmware tag', () => {
  const tags = [
    [255, 255, 1, 4, 2],
    [76, 0, 1, 4, 2],
    [255, 255, 1, 4],
    [255, 255, 1, 4, 2, 0],
  ];
  expect(tags.map((tag) => firmwareTag(Uint8Array.from(tag)))).toEqual(['1.4.2', null, null, null]);
});

test('unknown faults and refusals are shown as received', () => {
  expect([12, 77].map((code) => describeFault(code).description)).toEqual(['Overcurrent', 'Unknown fault 77']);
  expect(describeRefusal('constructor')).toBe('The motor said: constructor');
});

test('the protocol document has every identifier, fault and refusal of the profile', () => {
  const page = readFileSync(require.resolve('../../docs/protocol.md'), 'utf8');
  const faults = Object.values(FAULT_CODES).map((code) => `| ${code} | ${describeFault(code).description} |`);
  const wanted = [...Object.values(CHARACTERISTICS).map(({ uuid }) => uuid), ...faults, ...Object.values(REFUSALS)];
  expect(wanted.filter((text) => !page.includes(text))).toEqual([]);
});

describe('clocks', () => {
  test.each([
    '2027-01-06T10:00:00+01:00',
    '2027-01-06T10:00:00+05:45',
    '2027-01-06T23:59:59-03:30',
    '2027-07-01T00:00:00+00:00',
  ])('%s survives reading and writing', (text) => {
    expect(parseZonedTime(text).epochMs).toBe(Date.parse(text));
    expect(toWireTime(parseZonedTime(text))).toBe(text);
  });

  test('drift counts from more than 60 s, either way', () => {
    const off = (ms) => clockTrouble({ ...TEN_IN_BERLIN, epochMs: TEN_IN_BERLIN.epochMs + ms }, TEN_IN_BERLIN);
    expect([60_000, -60_000, 61_000, -300_000].map(off)).toEqual([
      null,
      null,
      "The motor's clock is 61 s ahead.",
      "The motor's clock is 5 min behind.",
    ]);
  });

  test('field case 11: the same instant at another offset is trouble', () => {
    expect(clockTrouble(parseZonedTime('2027-07-01T11:00:00+01:00'), parseZonedTime('2027-07-01T12:00:00+02:00'))).toBe(
      'The motor keeps another UTC offset, so its schedule runs 60 min late.',
    );
  });
});
