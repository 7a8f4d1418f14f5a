/** Pairing and the other things that hold up a connection, over the real library. */
import { PROBLEMS } from '../../src/components/common/problems';
import { conditionOf } from '../../src/components/DeviceFrame/connectionWords';
import { isCurrent, isReady, mayBeMoving } from '../../src/services/live/state';
import { DIALECTS } from '../../src/simulator/dialect';
import { PairingPrompt } from '../support/PairingPrompt';
import { createPhoneRig, isAndroid, native } from '../support/phone';
import { memoryStorage, MOTOR_ID } from '../support/rig';

afterEach(() => expect(native.misuses).toEqual([]));

const SUBSCRIPTIONS = ['subscribe command', 'subscribe status', 'subscribe environment', 'subscribe faults'];
const STEPS = ['discover', 'mtu', 'read faults', ...SUBSCRIPTIONS, 'read config', 'read schedule', 'read counters'];
const SAVED = JSON.stringify([{ id: MOTOR_ID, nickname: 'Roof vent' }]);

/** @param asDialog Android shows its prompt over the app, or else as a notification, which the app cannot notice */
function needingPairing({ asDialog = false, motor, ...prompt }) {
  const rig = createPhoneRig({ motor });
  const onShown = (isShown) => asDialog && rig.setAway(isShown);
  native.pairing = new PairingPrompt(rig.clock, { afterMs: 20_000, ...prompt, onShown });
  void rig.live.open(MOTOR_ID);
  return rig;
}
const isLoaded = (rig) => isReady(rig.state) && Object.values(rig.freshness).every((kind) => kind === 'current');

test.each(STEPS)('a person may take 20 s over a prompt raised by %s, and is told what is awaited', async (at) => {
  const rig = needingPairing({ at });
  await rig.clock.advance(6000);
  expect(conditionOf(rig.state).words).toBe('Waiting for pairing');
  await rig.clock.until(() => isLoaded(rig), 16_000);
  expect(conditionOf(rig.state).words).toBe('Connected');
  expect(rig.count('connect')).toBe(1);
});

test.each(['write command', 'write config'])('a prompt raised by the first %s keeps the link', async (at) => {
  const rig = needingPairing({ at });
  await rig.clock.until(() => isLoaded(rig));
  void rig.actions.move('autoOn');
  const saving = rig.actions.saveConfig({ maxOpenPct: 60 });
  await rig.clock.advance(5000);
  expect(rig.state.waitingForPairing).toBe(true);
  expect((await rig.clock.result(saving)).fields).toMatchObject([{ fate: 'saved' }]);
  expect(rig.count('connect')).toBe(1);
});

test.each(['mtu', 'read faults', 'subscribe status', 'read config', 'write command'])(
  'a Stop behind a prompt raised by %s is shown as not yet delivered within 3 s, and then goes',
  async (at) => {
    const rig = needingPairing({ at });
    await rig.clock.advance(2000);
    void rig.actions.stop();
    await rig.clock.advance(3000);
    expect(conditionOf(rig.state).words).toBe('Stop not yet delivered');
    await rig.clock.advance(22_000);
    expect(rig.commands).toEqual(['stop']);
    expect(conditionOf(rig.state).words).toBe('Connected');
  },
);

describe.each(['recommended', 'minimal'])('on a %s motor', (name) => {
  test.each([300, 700, 1500, 5000])(
    'an Open tapped %i ms into a prompt for a subscription never runs late',
    async (ms) => {
      const rig = needingPairing({ at: 'subscribe environment', motor: { dialect: DIALECTS[name] } });
      await rig.clock.until(() => native.pairing.shown);
      await rig.clock.advance(ms);
      void rig.actions.move('open');
      await rig.clock.advance(25_000);
      expect(rig.commands).toEqual([]);
      expect(rig.notices).toEqual(['Open timed out: The link was too slow, so it was not sent.']);
    },
  );
});

const REFUSALS = isAndroid
  ? [
      { answer: 'refuse', asDialog: false },
      { answer: 'refuse', asDialog: true, afterMs: 400 },
      { answer: 'refuseSilently', asDialog: false },
      { answer: 'refuseSilently', asDialog: true },
    ]
  : [{ answer: 'refuse' }];

describe.each(REFUSALS)('refused as %j', (how) => {
  test.each(STEPS)('at %s, it is put down to pairing and not asked for again', async (at) => {
    const rig = needingPairing({ at, afterMs: 4000, ...how });
    await rig.clock.advance(15_000);
    [true, false].forEach(rig.setAway);
    await rig.clock.advance(60_000);
    const { title, remedy } = PROBLEMS[rig.state.problem];
    expect(title).toMatch(/^Pairing/);
    expect(remedy).not.toMatch(/closer/);
    expect(native.pairing.shown).toBe(1);
  });
});

test('an Open that the system holds behind the prompt counts as a run to come', async () => {
  const rig = needingPairing({ at: 'write command' });
  await rig.clock.until(() => isLoaded(rig));
  await rig.tap('open');
  await rig.clock.advance(20_000, () => expect(mayBeMoving(rig.state)).toBe(true));
  expect(rig.state.status.state).toBe('opening');
});

test('a first Stop that hangs as the reports stop is a lost link, not pairing', async () => {
  const rig = await createPhoneRig().connect();
  rig.motor.controller.command('open');
  await rig.clock.advance(1000);
  rig.motor.quirks.silent = true;
  rig.interfere = () => 'hang';
  void rig.actions.stop();
  await rig.clock.advance(5000);
  expect(rig.state.problem).toBe('stuck');
});

test('a first write that fails only after a while is not put down to pairing', async () => {
  const rig = await createPhoneRig().connect();
  rig.interfere = () => 'hang';
  void rig.actions.move('open');
  await rig.clock.advance(4000);
  rig.radio.dropLinks();
  await rig.clock.advance(100);
  expect(rig.state.problem).toBe('dropped');
});

test('a prompt that nobody answers ends the attempt, within what the system allows', async () => {
  const rig = needingPairing({ at: 'read faults', afterMs: 600_000 });
  const tookMs = await rig.clock.until(() => rig.state.problem, 61_000);
  expect(rig.state.problem).toBe('pairingTimedOut');
  expect(Math.round(tookMs / 1000)).toBe(isAndroid ? 30 : 60);
});

describe('a saved motor whose table the phone remembers from an older firmware', () => {
  async function open(prepare = () => {}) {
    const rig = createPhoneRig({ storage: memoryStorage(SAVED) });
    native.cachedServices[MOTOR_ID] = rig.motor.characteristics.slice(0, -1);
    prepare(rig);
    await rig.clock.advance(10);
    void rig.live.open(MOTOR_ID);
    await rig.clock.advance(5000);
    return rig;
  }

  if (isAndroid) {
    test('is looked at afresh, once', async () => {
      expect((await open()).state).toMatchObject({ phase: 'ready', failures: 0 });
      const rig = await open(({ motor }) => motor.characteristics.pop());
      expect(rig.state).toMatchObject({ problem: 'notAMotor', lacks: 'the Schedule characteristic' });
      expect(rig.count('connect')).toBe(2);
    });
  } else {
    test('gets the advice to forget it in Settings', async () => {
      const { state } = await open();
      expect(PROBLEMS[state.problem].remedy).toMatch(/Forget the motor in the phone's Bluetooth settings/);
    });
  }
});

if (isAndroid) {
  test.each(STEPS)("Android's own dialog, raised by %s, is not leaving", async (at) => {
    const rig = needingPairing({ at, asDialog: true });
    await rig.clock.advance(21_000);
    await rig.clock.until(() => isLoaded(rig), 3000);
    expect(rig.count('connect')).toBe(1);
  });

  test('a subscription that fails at once with no code is tried once more, and then put down to pairing', async () => {
    const rig = needingPairing({ at: 'subscribe status', answer: 'refuse', afterMs: 0 });
    await rig.clock.advance(60_000);
    expect(rig.state.problem).toBe('pairingUnfinished');
    expect(native.pairing.shown).toBe(2);
  });

  test.each([
    ['the system gives up', (rig) => rig.clock.advance(30_100)],
    [
      'the link drops over it',
      async (rig) => {
        await rig.clock.advance(20_000);
        rig.radio.dropLinks();
        await rig.clock.advance(100);
        void rig.actions.reconnect();
      },
    ],
    [
      'the person gives up and reconnects',
      async (rig) => {
        await rig.clock.advance(4000);
        rig.actions.cancelConnecting();
        void rig.actions.reconnect();
      },
    ],
  ])('an MTU request that never settles is left out once %s', async (_, giveUp) => {
    const rig = createPhoneRig();
    rig.interfere = (name) => (name === 'mtu' ? 'hang' : undefined);
    void rig.live.open(MOTOR_ID);
    await giveUp(rig);
    await rig.clock.until(() => isCurrent(rig.state, 'config'), 2000);
    expect(await rig.tap('open')).toBe(true);
    expect(rig.count('mtu')).toBe(1);
    expect(rig.services.linkLog.snapshot().mtu).toBe(23);
  });
}
