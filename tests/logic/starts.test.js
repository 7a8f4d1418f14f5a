/** Every kind of write, acted out on the simulator. None may start the motor unless startAfter said so. */
import { encode } from '../../src/motor/protocol/codec';
import { settingsIn } from '../../src/motor/protocol/settings';
import { phoneTime } from '../../src/motor/protocol/zonedTime';
import { startAfter } from '../../src/motor/rules/startAfter';
import { factsOf } from '../../src/services/factsOf';
import { obey } from '../../src/simulator/firmware';
import { everyMix, knownOf, NOON_MS, twinOf } from '../support/motorMixes';
import { createRig } from '../support/rig';

const schedule = (changes) => ({
  kind: 'schedule',
  schedule: { enabled: true, openTime: '07:00', closeTime: '20:30', ...changes },
});
const setClock = (hours) => ({ kind: 'setClock', time: phoneTime(NOON_MS + hours * 3_600_000) });
const config = (changes) => ({ kind: 'config', changes });

const REQUESTS = [
  ...['open', 'close', 'stop', 'autoOn', 'autoOff'].map((kind) => ({ kind })),
  ...[12, 21, 30].map((code) => ({ kind: 'acknowledge', code })),
  ...[{ setpointC: 15 }, { setpointC: 30 }, { hysteresisC: 0.5 }, { setpointC: 23.5, hysteresisC: 10 }].map(
    (changes) => ({ kind: 'thermostat', changes }),
  ),
  ...[{ name: 'Ridge' }, { travelTimeS: 6 }, { overcurrentMa: 5000 }, { maxRunS: 90 }].map(config),
  ...[{ maxOpenPct: 30 }, { maxOpenPct: 90 }, { lowBatteryPct: 5 }, { lowBatteryPct: 9 }, { lowBatteryPct: 50 }].map(
    config,
  ),
  config({ maxOpenPct: 90, lowBatteryPct: 5 }),
  ...[{}, { enabled: false }, { openTime: '12:00' }, { closeTime: '12:00' }].map(schedule),
  ...[0, 1, -5, 8.5].map(setClock),
];

/** The groups of facts that one report brings. */
const REPORTS = [
  ['state', 'positionPct', 'autoMode'],
  ['ambientC', 'setpointC', 'hysteresisC', 'batteryPct'],
  ['maxOpenPct', 'lowBatteryPct', 'motorTime'],
];

/** The same facts with each value, each report and all of them missing. */
function withGaps(facts) {
  const names = Object.keys(facts);
  return [...names.map((name) => [name]), ...REPORTS, names].map((missing) => ({
    ...facts,
    ...Object.fromEntries(missing.map((name) => [name, null])),
  }));
}

/** The first move that a request brings about: at once, and once the motor has been freed of every block. */
function actOut(mix, request) {
  const twin = twinOf(mix);
  const { channel, text } = encode(request);
  obey(twin.motor, channel, JSON.parse(text));
  const now = twin.firstMove();
  return { now, later: now ? null : twin.firstMove(twin.unblock) };
}

test('the requests tried cover every Config setting', () => {
  const tried = REQUESTS.flatMap(({ kind, changes }) => (kind === 'config' ? Object.keys(changes) : []));
  expect(new Set(tried)).toEqual(new Set(settingsIn('config')));
});

test('no write starts the motor unannounced, and what is announced comes true', async () => {
  const wrong = [];
  const counts = { started: 0, certain: 0 };
  for (const mix of everyMix()) {
    const facts = await knownOf(mix, (rig) => factsOf(rig.state, rig.clock.now()));
    // A run that a fault cut short may have further to go than its rounded position shows.
    const isPlain = mix.schedule !== 'due' && !['jam', 'twoFaults', 'sensor'].includes(mix.block);
    for (const request of REQUESTS) {
      const { now, later } = actOut(mix, request);
      const start = startAfter(request, facts);
      const isAtOnce = (said) => said !== null && said.heldBy === null;
      const check = (rule, holds) => holds || wrong.push(JSON.stringify({ rule, mix, request, start, now, later }));

      check('announced', !now || isAtOnce(start));
      check(
        'announced with values missing',
        !now || withGaps(facts).every((some) => isAtOnce(startAfter(request, some))),
      );
      if (request.kind === 'autoOn')
        check('announced under a block', !later || mix.schedule === 'due' || start !== null);
      if (start?.isCertain && start.cause !== 'command') {
        check('comes true', JSON.stringify(start.move) === JSON.stringify(start.heldBy ? later : now));
        counts.certain++;
      }
      const isTimed = request.kind === 'setClock' || Object.values(request.schedule ?? {}).includes('12:00');
      if (isPlain && !isTimed) check('no false alarm', !!now || !isAtOnce(start));
      if (now) counts.started++;
    }
  }
  expect(wrong.slice(0, 5)).toEqual([]);
  expect(Math.min(counts.started, counts.certain)).toBeGreaterThan(300);
}, 60_000);

describe('a request that is still on its way counts', () => {
  async function hotAndBlocked({ autoMode, codes }) {
    const rig = createRig({ motor: { world: { ambientC: 30 } }, air: { roundTripMs: 400 } });
    codes.forEach((code) => rig.motor.controller.raiseFault(code));
    rig.motor.controller.autoMode = autoMode;
    await rig.connect();
    return {
      rig,
      ifAcknowledged: () => startAfter({ kind: 'acknowledge', code: 12 }, factsOf(rig.state, rig.clock.now())),
    };
  }

  test('the acknowledgement of another fault', async () => {
    const { rig, ifAcknowledged } = await hotAndBlocked({ autoMode: true, codes: [12, 21] });
    expect(ifAcknowledged()).toMatchObject({ heldBy: 'fault' });
    void rig.actions.acknowledge(21);
    expect(ifAcknowledged()).toMatchObject({ move: 'open', heldBy: null });
  });

  test('Auto being turned on', async () => {
    const { rig, ifAcknowledged } = await hotAndBlocked({ autoMode: false, codes: [12] });
    expect(ifAcknowledged()).toBeNull();
    void rig.actions.move('autoOn');
    expect(ifAcknowledged()).toMatchObject({ move: 'open', heldBy: null });
  });
});

test('an ordinary clock sync starts nothing, but one that skips a scheduled time may', async () => {
  const mix = { autoMode: true, schedule: 'on', block: 'none', ambientC: 23.4, position: { at: 100 } };
  const facts = await knownOf(mix, (rig) => factsOf(rig.state, rig.clock.now()));
  expect(startAfter(setClock(1), facts)).toBeNull();
  expect(startAfter(setClock(10), facts)).toMatchObject({ cause: 'schedule', move: 'close', isCertain: false });
});

test('a wired switch that is still held may start it once the fault has gone', async () => {
  const mix = { autoMode: false, schedule: 'off', block: 'jam', ambientC: 23.4, position: { at: 40 } };
  const facts = await knownOf(mix, async (rig) => {
    rig.motor.controller.changeWorld({ inputOpen: true });
    await rig.clock.advance(500);
    return factsOf(rig.state, rig.clock.now());
  });
  expect(startAfter({ kind: 'acknowledge', code: 12 }, facts)).toMatchObject({ cause: 'wiredSwitch', move: 'open' });
});

test('a motor that still says "open" under a raised limit may open further', async () => {
  const mix = { autoMode: false, schedule: 'off', block: 'none', ambientC: 27, position: { at: 100 } };
  const facts = await knownOf(mix, (rig) => factsOf(rig.state, rig.clock.now()));
  expect(startAfter({ kind: 'autoOn' }, { ...facts, positionPct: 98 })).toBeNull();
  expect(startAfter({ kind: 'autoOn' }, { ...facts, positionPct: 60 })).toMatchObject({
    move: 'open',
    isCertain: false,
  });
});
