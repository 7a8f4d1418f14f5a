import { readFileSync } from 'node:fs';

import { CHARACTERISTICS, describeFault, FAULT_CODES, firmwareTag, REFUSALS } from '../../src/motor/profile';
import { decode, decodeFaultsSoFar, encode } from '../../src/motor/protocol/codec';
import { parseJson } from '../../src/motor/protocol/wire/json';
import { parseZonedTime, toWireTime } from '../../src/motor/protocol/zonedTime';
import { describeRefusal } from '../../src/motor/wording/refusals';

const decoded = (channel, text) => decode(channel, parseJson(text));
const report = (channel, text) => decoded(channel, text).report;
const TEN_IN_BERLIN = { epochMs: Date.UTC(2027, 0, 6, 9), offsetMin: 60 };

test("the contract's examples are read in full", () => {
  expect(report('status', '{"st":"opening","pos":42,"auto":false,"mA":1830,"in":[0,1]}')).toEqual({
    state: 'opening',
    positionPct: 42,
    autoMode: false,
    currentMa: 1830,
    inputOpen: false,
    inputClose: true,
  });
  expect(
    report('faults', '{"faults":[{"code":12,"raisedAt":"2027-01-06T10:00:00+01:00","acknowledged":false}]}'),
  ).toEqual({
    complete: true,
    entries: [{ code: 12, raisedAt: TEN_IN_BERLIN, acknowledged: false }],
  });
  for (const [channel, text] of [
    ['environment', '{"ambientTempC":23.4,"setpointC":24,"hysteresisC":2,"batteryPct":87,"charging":"charging"}'],
    ['counters', '{"totalCycles":412,"openCycles":206,"closeCycles":206,"lastOpDurationS":28.4,"totalRunS":11700}'],
    [
      'config',
      '{"name":"Roof vent","travelTimeS":30,"maxOpenPct":100,"overcurrentMa":4000,"maxRunS":60,"lowBatteryPct":10}',
    ],
    ['schedule', '{"enabled":true,"openTime":"07:00","closeTime":"20:30"}'],
  ]) {
    expect(report(channel, text)).toEqual(JSON.parse(text));
  }
});

test.each([
  [{ kind: 'stop' }, 'command', '{"cmd":"stop"}'],
  [{ kind: 'autoOn' }, 'command', '{"cmd":"autoOn"}'],
  [{ kind: 'acknowledge', code: 12 }, 'command', '{"cmd":"ackFault","code":12}'],
  [
    { kind: 'setClock', time: TEN_IN_BERLIN },
    'command',
    '{"cmd":"setClock","deviceClock":"2027-01-06T10:00:00+01:00"}',
  ],
  [{ kind: 'thermostat', changes: { setpointC: 24.5 } }, 'command', '{"cmd":"write","setpointC":24.5}'],
  [{ kind: 'config', changes: { maxOpenPct: 60 } }, 'config', '{"maxOpenPct":60}'],
  [
    { kind: 'schedule', schedule: { enabled: true, openTime: '07:00', closeTime: '20:30' } },
    'schedule',
    '{"enabled":true,"openTime":"07:00","closeTime":"20:30"}',
  ],
])('%j is written as the contract says', (request, channel, text) =>
  expect(encode(request)).toEqual({ channel, text }),
);

describe('a value that can mean only one thing is read', () => {
  test.each([
    ...['"23.4"', '" 23.4 "', '"+23.4"', '"23,4"', '"23.4C"', '"23.4 °C"', '"2.34e1"', '+23.4', '023.4'].map((it) => [
      it,
      23.4,
    ]),
    ['"-5"', -5],
    ['-.5', -0.5],
    ['23.', 23],
    ['0x10', 16],
  ])('the temperature %s', (raw, value) => {
    expect(decoded('environment', `{"ambientTempC":${raw}}`)).toMatchObject({
      report: { ambientTempC: value },
      unread: [],
    });
  });

  test.each([
    ...['1', '"1"', '"true"', '"ON"', '"yes"', 'True'].map((it) => [it, true]),
    ...['0', '"0"', '"False"', '"off"', 'FALSE'].map((it) => [it, false]),
  ])('the switch %s', (raw, value) => {
    expect(report('status', `{"st":"open","pos":"100%","auto":${raw},"mA":"0 mA","in":[${raw},0],}`)).toEqual({
      state: 'open',
      positionPct: 100,
      autoMode: value,
      currentMa: 0,
      inputOpen: value,
      inputClose: false,
    });
  });

  test.each([
    ['OPENING', 'opening'],
    [' Closed ', 'closed'],
    ['opened', 'open'],
    ['error', 'fault'],
  ])('the state %j', (word, state) => expect(report('status', `{"st":"${word}","pos":0}`).state).toBe(state));

  test.each([
    ['"NOT_CHARGING"', 'idle'],
    ['"Full"', 'full'],
    ['true', 'charging'],
  ])('charging as %s', (raw, value) => expect(report('environment', `{"charging":${raw}}`).charging).toBe(value));

  test.each([
    ['24:00', '00:00'],
    ['7:05', '07:05'],
    ['7:5', '07:05'],
    ['07:05:00', '07:05'],
    ['0705', '07:05'],
    ['7.05', '07:05'],
    ['7:05 pm', '19:05'],
    ['12 AM', '00:00'],
  ])('the time %s', (raw, time) => expect(report('schedule', `{"closeTime":"${raw}"}`).closeTime).toBe(time));

  test.each([
    '2027-01-06 10:00:00+01:00',
    '2027-01-06T10:00:00.000+0100',
    '2027-01-06t10:00+01',
    '2027-1-6 10:0:0+01:00',
    '2027/01/06 10:00:00 +01:00',
  ])('the clock %s', (raw) => expect(report('config', `{"deviceClock":"${raw}"}`).deviceClock).toEqual(TEN_IN_BERLIN));

  test("a clock with no offset, as the phone's local time", () => {
    const local = new Date(2027, 0, 6, 10);
    const clock = {
      epochMs: local.getTime(),
      offsetMin: expect.closeTo(-local.getTimezoneOffset()),
      offsetAssumed: true,
    };
    expect(report('config', '{"deviceClock":"2027-01-06T10:00:00"}').deviceClock).toEqual(clock);
    expect(report('config', `{"deviceClock":${local.getTime() / 1000}}`).deviceClock).toEqual(clock);
  });

  test('a current with a sign, as its size', () => {
    expect(report('status', '{"st":"closing","pos":40,"mA":-1830}').currentMa).toBe(1830);
  });

  test.each([
    [102, 100],
    [-1, 0],
    [255, null],
    [-100, null],
  ])('a position or a charge of %s, as %s', (sent, read) => {
    expect(report('status', `{"st":"stopped","pos":${sent}}`).positionPct).toBe(read);
    expect(report('environment', `{"batteryPct":${sent}}`).batteryPct).toBe(read);
  });

  test('a name up to its NUL', () => expect(report('config', '{"name":"Vent\\u0000 door"}').name).toBe('Vent'));

  test.each(['[{"code":12}]', '[12]', '["12"]', '{"faults":[{"code":"0x0C","acknowledged":0}]}'])(
    'the fault list %s',
    (text) => {
      expect(report('faults', text)).toEqual({
        complete: true,
        entries: [{ code: 12, raisedAt: null, acknowledged: false }],
      });
    },
  );
});

describe('any other value is no reading, names its cause, and spoils no other', () => {
  test.each([
    ['nan', 'nan', 'is not a number of °C'],
    ['-nan(ind)', '-nan(ind)', 'is not a number of °C'],
    ['Infinity', 'Infinity', 'is not a number of °C'],
    ['ovf', 'ovf', 'is not a number of °C'],
    ['""', '', 'is not a number of °C'],
    ['"74 F"', '74 F', 'is not a number of °C'],
    ['true', 'true', 'is not a number of °C'],
    ['"1,234"', '1,234', 'could be either of two numbers'],
    ['-127', '-127', 'is outside -60 to 100 °C'],
  ])('the temperature %s', (raw, sent, cause) => {
    expect(decoded('environment', `{"ambientTempC":${raw},"batteryPct":8}`)).toStrictEqual({
      kind: 'report',
      report: { ambientTempC: null, batteryPct: 8, charging: null },
      unread: [`Temperature: the motor sent “${sent}”, which ${cause}.`],
    });
  });

  test.each(['420', '"7"', '"24:01"', '"13:00 pm"', '"07:60"'])('the time %s', (raw) => {
    expect(decoded('schedule', `{"openTime":${raw},"closeTime":"00:00"}`)).toMatchObject({
      report: { openTime: null, closeTime: '00:00' },
      unread: [expect.stringContaining('is not a time of day')],
    });
  });

  test.each(['86400', '"06/01/2027 10:00"', '"2027-01-06"', '"2027-02-30T10:00:00Z"'])('the clock %s', (raw) => {
    expect(decoded('config', `{"deviceClock":${raw}}`).unread).toEqual([
      expect.stringContaining('is not a date and time'),
    ]);
  });

  test('a Status of odd values', () => {
    expect(report('status', '{"st":"close","pos":140,"auto":2,"mA":"5 V","in":[1,7],"extra":{}}')).toEqual({
      state: 'unknown',
      positionPct: null,
      autoMode: null,
      currentMa: null,
      inputOpen: true,
      inputClose: null,
    });
  });

  test('words inside text stay as they are', () => {
    expect(report('config', '{"name":"nan, True,}","maxRunS":nan}')).toEqual({ name: 'nan, True,}', maxRunS: null });
  });

  test.each(['[{"code":12},{"code":"x"}]', '{"code":12}'])('the fault list %s rules out no other fault', (text) => {
    expect(report('faults', text)).toMatchObject({ complete: false, entries: [{ code: 12 }] });
  });
});

test.each(['command', 'status', 'environment', 'faults'])('a reply is a reply on %s', (channel) => {
  expect(decoded(channel, '{"ok":true}')).toEqual({ kind: 'reply', reply: { refusal: null } });
  expect(decoded(channel, '{"ok":0,"err":"low_batt"}').reply).toEqual({
    refusal: { reason: 'lowBattery', said: 'low_batt' },
  });
});

test('a Status with an ok in it is only a Status', () => {
  expect(decoded('status', '{"ok":true,"st":"open","pos":100}').kind).toBe('report');
});

test.each([
  ['command', '{"ok":null}', 'it lacks a true or false “ok”'],
  ['status', '{"st":"open"}', 'it lacks “st” or “pos”'],
  ['status', '[]', 'it lacks “st” or “pos”'],
  ['faults', '{"faults":null}', 'it lacks a list'],
  ['environment', '{"temp":20}', 'it lacks every key that it should have'],
])('on %s, %s is damaged', (channel, text, cause) =>
  expect(decoded(channel, text)).toEqual({ kind: 'damaged', cause }),
);

test.each([
  ['{"faults":[{"code":12,"raisedAt":null},{"code":1', [12]],
  ['[{"code":12,"acknowledged":tr', []],
  ['[{"raisedAt":1799229600,"co', []],
  ['[12, 10,2', [12, 10]],
])('the start %s holds the faults %j', (start, codes) => {
  expect(decodeFaultsSoFar(start).map(({ code }) => code)).toEqual(codes);
});

test.each([
  [[255, 255, 1, 4, 2], '1.4.2'],
  [[76, 0, 1, 4, 2], null],
  [[255, 255, 1, 4], null],
  [[255, 255, 1, 4, 2, 0], null],
])('the manufacturer data %j is the firmware tag %j', (data, tag) =>
  expect(firmwareTag(Uint8Array.from(data))).toBe(tag),
);

test('unknown faults and refusals are shown as received', () => {
  expect(describeFault(77).description).toBe('Unknown fault 77');
  const { refusal } = decoded('command', '{"ok":false,"err":"constructor"}').reply;
  expect(describeRefusal(refusal)).toBe('The motor said: constructor');
});

test('the protocol document has every identifier, fault and refusal of the profile', () => {
  const page = readFileSync(require.resolve('../../docs/protocol.md'), 'utf8');
  const faults = Object.values(FAULT_CODES).map((code) => `| ${code} | ${describeFault(code).description} |`);
  const wanted = [...Object.values(CHARACTERISTICS).map(({ uuid }) => uuid), ...faults, ...Object.values(REFUSALS)];
  expect(wanted.filter((text) => !page.includes(text))).toEqual([]);
});

test.each([
  '2027-01-06T10:00:00+01:00',
  '2027-01-06T10:00:00+05:45',
  '2027-01-06T23:59:59-03:30',
  '2027-07-01T00:00:00+00:00',
])('the time %s survives reading and writing', (text) => {
  expect(parseZonedTime(text).epochMs).toBe(Date.parse(text));
  expect(toWireTime(parseZonedTime(text))).toBe(text);
});
