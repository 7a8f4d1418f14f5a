import { phoneTime } from '../../src/motor/protocol/zonedTime';
import { summarise } from '../../src/motor/wording/summary';
import { allowingForSaves, factsOf } from '../../src/services/factsOf';
import { blockOf } from '../../src/services/live/state';
import { everyMix, knownOf, NOON_MS, twinOf } from '../support/motorMixes';

let mockIs24Hour = true;
jest.mock('../../src/motor/wording/timeOfDay', () => ({
  scheduleTime: (time) => (mockIs24Hour ? time : `${time} AM`),
}));

const ON = { enabled: true, openTime: '07:00', closeTime: '20:30' };
const USUAL = {
  ...{ state: 'closed', positionPct: 0, maxOpenPct: 100, autoMode: true },
  ...{ ambientC: 23.4, setpointC: 24, hysteresisC: 2, batteryPct: 87, lowBatteryPct: 10 },
  ...{ faults: [], listedFaults: [], unreadableFaults: 0, block: null },
  ...{ schedule: { ...ON, enabled: false }, motorTime: phoneTime(NOON_MS), phoneTime: phoneTime(NOON_MS) },
  ...{ isTemperatureUnread: false, isClockUnread: false, positionDisagrees: false, canSwitchAuto: true },
};
const OFF = { autoMode: false };
const OPEN = { state: 'open', positionPct: 100 };
const OPENING = { state: 'opening', positionPct: null };
const BEYOND_LIMIT = { ...OPEN, maxOpenPct: 60 };
const LOW_BATTERY = { batteryPct: 8, block: 'Battery 8 %, needs 10 %' };
const NO_READING = { ambientC: null, isTemperatureUnread: true };
const ahead = (minutes) => ({ motorTime: phoneTime(NOON_MS + minutes * 60_000) });

function faulted(...codes) {
  const faults = codes.map((code) => ({ code, acknowledged: false }));
  return { state: 'fault', positionPct: 34, faults, listedFaults: faults, block: 'A fault' };
}

/** Red words come after "!!", and amber ones after "!". */
function said(changes) {
  const { fault, warning, outlook } = summarise({ ...USUAL, ...changes });
  return [fault && `!! ${fault}.`, warning && `! ${warning.text}`, outlook].filter(Boolean).join(' ');
}

test.each([
  ['Closed. Auto opens it at 25.0 °C.', {}],
  ['Open. Auto closes it at 23.0 °C.', OPEN],
  ['Auto opens at 25.0 °C, closes at 23.0 °C.', { state: 'stopped', positionPct: 40 }],
  ['Closed. Auto will open it now.', { ambientC: 25 }],
  ['Closed. Auto aims for 24.0 °C.', { hysteresisC: null }],
  ['Closed. Auto may be on or off.', { autoMode: null }],
  ['Closed. Auto is off, so temperature will not open it.', OFF],
  ['Closed. Opens at 07:00. Auto is off, so temperature will not open it.', { ...OFF, schedule: ON }],
  ['Closed. Auto is off, so temperature will not open it.', { ...OFF, ambientC: 25, canSwitchAuto: false }],
  ['Closed. Auto is off. Turning Auto on would open it now.', { ...OFF, ambientC: 25 }],
  ['Auto is off. Turning Auto on would close it to 60 % now.', { ...OFF, ...BEYOND_LIMIT, ambientC: 25 }],
  ['Closed. Opens at 07:00, closes at 20:30. Auto can move it between the scheduled times.', { schedule: ON }],
  ['Opening. Closes at 20:30. Auto is off, so temperature will not close it.', { ...OFF, ...OPENING, schedule: ON }],
  ['Opening. Auto closes it at 23.0 °C.', { ...OPENING, ambientC: 25 }],
  ['Closed. Auto opens it at 25.0 °C.', ahead(60)],
  [
    'Closed. Opens at 07:00. Auto is off, so temperature will not open it.',
    { ...OFF, schedule: ON, ...ahead(24 * 60 + 0.9) },
  ],
  [
    '! Wrong clock: the schedule runs 1.5 h late. Auto can move it between the scheduled times.',
    { schedule: ON, ...ahead(-90) },
  ],
  ['! Battery 8 %, needs 10 % to start.', { ...LOW_BATTERY, schedule: ON }],
  ['! Battery 8 %, needs 10 % to start again.', { ...LOW_BATTERY, ...OPENING }],
  [
    '! Battery 8 %, needs 10 % to start. Turning Auto on would open it once charged.',
    { ...LOW_BATTERY, ...OFF, ambientC: 25 },
  ],
  ['! Auto has no temperature to follow.', NO_READING],
  ['!! Stopped: something may be blocking it.', faulted(12)],
  ['!! Something may be blocking it.', { ...faulted(12), ...OPENING }],
  ['!! Stopped: a run took too long. Auto will open it once the fault is cleared.', { ...faulted(10), ambientC: 25 }],
  ['!! The temperature sensor has failed.', { ...faulted(30), ...NO_READING }],
  ['!! Unknown fault 99, and other faults.', faulted(99, 12, 21)],
  ['!! Fault with an unreadable code.', { ...faulted(), unreadableFaults: 1 }],
  ['!! The motor reports a fault.', { state: 'fault' }],
])('%s', (expected, changes) => expect(said(changes)).toBe(expected));

test('with no fault it is at most 20 words, and amber only when something will fail', () => {
  mockIs24Hour = false;
  const mixes = [
    [{}, OFF, { autoMode: null }],
    [{}, { schedule: ON }, { schedule: null }, { schedule: { ...ON, openTime: null } }],
    [{}, OPEN, OPENING, BEYOND_LIMIT, { state: 'stopped', positionPct: 40 }, { state: null, positionPct: null }],
    [{}, { ambientC: 17 }, { ambientC: 30 }, { hysteresisC: null }, { setpointC: null }],
    [{}, LOW_BATTERY, NO_READING, ahead(95), { motorTime: null, isClockUnread: true }, { positionDisagrees: true }].map(
      (trouble, index) => ({ ...trouble, isHealthy: index === 0 }),
    ),
  ].reduce((all, values) => all.flatMap((mix) => values.map((value) => ({ ...mix, ...value }))), [{}]);

  const onScreen = (mix) => said(mix).replace('! ', '') + (/clock/.test(said(mix)) ? ' Sync clock' : '');
  expect(mixes.map(onScreen).filter((text) => text.split(' ').length > 20)).toEqual([]);
  expect(mixes.filter((mix) => mix.isHealthy && said(mix).includes('!'))).toEqual([]);
  mockIs24Hour = true;
});

test('the temperatures that it names come true on the simulator', async () => {
  let checked = 0;
  for (const mix of everyMix().filter(({ autoMode, schedule }) => autoMode && schedule === 'off')) {
    const known = await knownOf(mix, ({ state, clock }) => ({ ...factsOf(state, clock.now()), block: blockOf(state) }));
    for (const [, move, tempC] of said(known).matchAll(/(open|close)s (?:it )?at ([\d.]+) °C/g)) {
      const { motor, firstMove } = twinOf(mix);
      const moveAt = (ambientC) => firstMove(() => motor.changeWorld({ ambientC }));
      expect([moveAt(Number(tempC) + (move === 'open' ? -0.1 : 0.1)), moveAt(Number(tempC))]).toEqual([null, move]);
      checked++;
    }
  }
  expect(checked).toBeGreaterThan(10);
});

test.each([
  ['Turning Auto on may open it now', { setpointC: 15 }, {}],
  ['will not open it', { setpointC: 23.5 }, {}],
  ['Turning Auto on may open it now', { lowBatteryPct: 5 }, { ...LOW_BATTERY, ambientC: 30 }],
  ['Turning Auto on may open it now', { maxOpenPct: 100 }, { ...OPEN, positionPct: 60, maxOpenPct: 60, ambientC: 30 }],
  ['Turning Auto on would close it to 60 % now', { maxOpenPct: 60 }, { ...OPEN, ambientC: 30 }],
])('"%s" allows for %j, saved and not yet reported back', (words, sent, changes) => {
  expect(said(allowingForSaves(sent, { ...USUAL, ...OFF, ...changes }))).toContain(words);
});
