/** What must hold of the link over any side of the port. */
import { isPending, stopDoubtOf } from '../../src/services/live/state';
import { LinkError } from '../../src/services/radio/port';
import { otherDevice } from '../../src/simulator/peripheral';
import { lateBy, LOSE, MOTOR_ID, once, textOf } from './rig';

function finding(createRig) {
  test("lists only the maker's motors, one row each, whatever the others are called", async () => {
    const rig = createRig({ others: () => [otherDevice('5A:00', 'Roof vent'), otherDevice('5A:01', null)] });
    rig.services.scanner.want('search');
    await rig.clock.advance(3000);
    expect([...rig.scan.nearby.values()]).toEqual([
      { id: MOTOR_ID, name: 'Roof vent', firmware: '1.4.2', rssi: expect.closeTo(-60, -1), silent: false },
    ]);
  });

  test('scans for 15 s', async () => {
    const rig = createRig();
    rig.services.scanner.want('search');
    await rig.clock.advance(14_900);
    expect(rig.scan.phase.kind).toBe('scanning');
    expect(rig.radio.activeScans).toBe(1);
    await rig.clock.advance(200);
    expect(rig.scan.phase.kind).toBe('done');
    expect(rig.radio.activeScans).toBe(0);
  });

  test.each([
    ['has no such service', () => [], "the motor's service"],
    ['lacks a characteristic', (all) => all.slice(0, -1), 'the Schedule characteristic'],
    [
      'takes no write',
      ([command, ...rest]) => [{ ...command, abilities: ['notify'] }, ...rest],
      '“write with response” on Command',
    ],
  ])('a device that advertises the service but %s is neither saved nor written to', async (_, spoil, lacks) => {
    const rig = createRig();
    rig.motor.characteristics = spoil(rig.motor.characteristics);
    void rig.live.open(MOTOR_ID);
    await rig.clock.advance(2000);
    expect(rig.state).toMatchObject({ phase: 'down', problem: 'notAMotor', lacks });
    expect(rig.operations).toEqual(['connect', 'discover']);
    expect(rig.storage.json).toBeNull();
    expect(rig.radio.connectedDevices).toEqual([]);
  });
}

function connecting(createRig) {
  test.each([23, 185, 517])('reads everything, opens and stops at MTU %i', async (mtu) => {
    const rig = await createRig({ air: { mtu } }).connect();
    expect(rig.state).toMatchObject({
      status: { state: 'closed', positionPct: 0 },
      environment: { ambientTempC: 23.4, batteryPct: 87 },
      config: { name: 'Roof vent', travelTimeS: 30 },
      schedule: { openTime: '07:00' },
      counters: { totalCycles: 412 },
      faults: [],
    });
    void rig.actions.move('open');
    await rig.clock.advance(3000);
    expect(await rig.clock.result(rig.actions.stop())).toBe(true);
    await rig.clock.advance(1000);
    expect(rig.state).toMatchObject({ status: { state: 'stopped', positionPct: 10 }, counters: { totalCycles: 413 } });
    expect(rig.commands).toEqual(['open', 'stop']);
    expect(rig.notices).toEqual([]);
    expect(rig.services.linkLog.snapshot()).toMatchObject({ mtu, dropped: 0 });
  });

  test('a motor that ends its short messages with a newline is understood too', async () => {
    const rig = createRig();
    rig.motor.quirks.newlineAfterShortMessages = true;
    await rig.connect();
    await rig.clock.result(rig.actions.move('open'));
    await rig.clock.advance(100);
    expect(rig.state.status.state).toBe('opening');
    expect(rig.notices).toEqual([]);
    expect(rig.services.linkLog.snapshot().dropped).toBe(0);
  });

  test.each([23, 517])('loads thirty faults, at MTU %i', async (mtu) => {
    const rig = createRig({ air: { mtu } });
    for (let code = 100; code < 130; code++) rig.motor.controller.raiseFault(code);
    await rig.connect();
    await rig.clock.result(rig.actions.refresh());
    expect(rig.state.faults).toHaveLength(30);
  });

  test.each([
    ['connect', 'hangs', 'unreachable', 27_100],
    ['connect', 'fails', 'unreachable', 100],
    ['discover', 'hangs', 'pairingTimedOut', 60_100],
    ['discover', 'fails', 'unreachable', 100],
    ['subscribe command', 'hangs', 'pairingTimedOut', 60_500],
    ['read faults', 'hangs', 'pairingTimedOut', 60_100],
    ['read faults', 'needs pairing', 'pairingRefused', 300],
    ['read config', 'hangs', 'pairingTimedOut', 60_400],
  ])('when %s %s, the attempt ends as %s in bounded time and leaves nothing', async (step, how, problem, withinMs) => {
    const rig = createRig();
    const failure = new LinkError(how === 'fails' ? 'failed' : 'pairingRefused');
    rig.interfere = once(step, how === 'hangs' ? 'hang' : failure);
    void rig.live.open(MOTOR_ID);
    await rig.clock.until(() => rig.state.problem, withinMs);
    await rig.clock.advance(100);
    expect(rig.state).toMatchObject({ phase: 'down', problem });
    expect(rig.radio.connectedDevices).toEqual([]);
    expect(rig.timers.pendingTimers).toBe(0);
  });

  const LATER_STEPS = ['mtu', 'subscribe command', 'subscribe status', 'read faults', 'subscribe environment'];
  const LAST_STEPS = ['read config', 'subscribe faults', 'read schedule', 'read counters'];

  test.each([...LATER_STEPS, ...LAST_STEPS])(
    'when %s fails, control still works and the rest follows by itself',
    async (step) => {
      const rig = createRig();
      rig.interfere = once(step, new LinkError('failed'));
      void rig.live.open(MOTOR_ID);
      await rig.clock.advance(4000);
      await rig.clock.result(rig.actions.move('open'));
      await rig.clock.advance(100);
      expect(rig.state.status.state).toBe('opening');
      expect(rig.notices).toEqual([]);

      expect(new Set(Object.values(rig.freshness))).toEqual(new Set(['current']));
    },
  );

  test.each(['discover', ...LATER_STEPS, ...LAST_STEPS])(
    'a drop during %s is survived by reconnecting',
    async (step) => {
      const rig = createRig();
      void rig.live.open(MOTOR_ID);
      await rig.clock.until(() => rig.operations.includes(step));
      rig.radio.dropLinks();
      await rig.clock.until(() => rig.state.phase === 'down', 100);
      void rig.live.reconnect();
      await rig.clock.advance(2000);
      expect(rig.state).toMatchObject({ phase: 'ready', problem: null, failures: 0, counters: { totalCycles: 412 } });
    },
  );

  test('pairing may take most of half a minute, and Open waits for it', async () => {
    const rig = createRig();
    rig.interfere = once('subscribe command', { delayMs: 25_000 });
    void rig.live.open(MOTOR_ID);
    await rig.clock.advance(20_000);
    await rig.actions.move('open');
    expect(rig.state.phase).toBe('up');
    await rig.clock.advance(7000);
    expect(rig.state.phase).toBe('ready');
    expect(rig.commands).toEqual([]);
  });

  test('switching Bluetooth off ends the connection and says why', async () => {
    const rig = await createRig().connect();
    rig.radio.setState('off');
    await rig.clock.advance(100);
    expect(rig.state).toMatchObject({ phase: 'down', problem: 'radioOff', status: { state: 'closed' } });
  });

  test('leaving disconnects and leaves no timer or scan', async () => {
    const rig = await createRig().connect();
    void rig.actions.move('open');
    await rig.clock.advance(500);
    void rig.actions.refresh();
    rig.live.close();
    await rig.clock.advance(100);
    expect(rig.radio.connectedDevices).toEqual([]);
    expect(rig.timers.pendingTimers).toBe(0);
    expect(rig.radio.activeScans).toBe(0);
    expect(rig.state).toMatchObject({ deviceId: null, status: null });
  });
}

function commanding(createRig) {
  test('Stop reaches the motor while the rest is still loading', async () => {
    const rig = createRig({ air: { mtu: 23 } });
    rig.motor.controller.command('open');
    void rig.live.open(MOTOR_ID);
    await rig.clock.until(() => rig.state.phase === 'up');
    expect(await rig.clock.result(rig.actions.stop())).toBe(true);
    expect(rig.operations.slice(0, 4)).toEqual(['connect', 'discover', 'mtu', 'write command']);
    expect(stopDoubtOf(rig.state)).toBeNull();
    expect(rig.notices).toEqual([]);
  });

  test('with notifications slow to start, the first reply is not lost', async () => {
    const rig = createRig();
    rig.interfere = (name) => (name.startsWith('subscribe') ? { delayMs: 800 } : undefined);
    rig.motor.quirks.refuseWith = 'BUSY';
    void rig.live.open(MOTOR_ID);
    await rig.clock.until(() => rig.state.phase === 'ready');
    await rig.clock.result(rig.actions.move('open'));
    expect(rig.notices).toEqual(['Open refused: The motor is busy. Try again shortly.']);
  });

  test('a write that is acknowledged but never answered times out at 3 s', async () => {
    const rig = await createRig().connect();
    rig.motor.quirks.silent = true;
    void rig.actions.move('open');
    await rig.clock.advance(2999);
    void rig.actions.move('open');
    expect(isPending(rig.state, 'open')).toBe(true);
    expect(rig.notices).toEqual([]);
    await rig.clock.advance(1);
    expect(rig.notices).toEqual(['Open timed out: No reply within 3 s. The motor may still have acted.']);
    await rig.clock.advance(10_000);
    expect(rig.state.status.state).toBe('closed');
    expect(rig.commands).toEqual(['open']);
  });

  test('Stop goes next, and the Open that waited is never sent', async () => {
    const rig = await createRig({ air: { roundTripMs: 400 } }).connect();
    rig.operations.length = 0;
    void rig.actions.refresh();
    await rig.clock.advance(100);
    void rig.actions.move('open');
    await rig.clock.advance(100);
    void rig.actions.stop();
    await rig.clock.advance(15_000);
    expect(rig.operations.slice(0, 3)).toEqual(['unsubscribe command', 'subscribe command', 'write command']);
    expect(rig.commands).toEqual(['stop']);
    expect(rig.notices).toEqual([]);
  });

  test('Stop goes between the packets of a Config save, but after the rest of a Command message', async () => {
    const rig = await createRig({ air: { mtu: 23 } }).connect();
    const packets = [];
    rig.interfere = (name, { packet }) => void (packet && packets.push(textOf(packet)));

    const config = rig.actions.saveConfig({ travelTimeS: 40, overcurrentMa: 5000 });
    await rig.clock.advance(1);
    void rig.actions.stop();
    expect((await rig.clock.result(config)).fields.map(({ fate }) => fate)).toEqual(['saved', 'saved']);
    expect(packets.splice(0)).toEqual(['{"travelTimeS":40,"o', '{"cmd":"stop"}\n', 'vercurrentMa":5000}\n']);

    void rig.actions.saveThermostat({ setpointC: 25 });
    await rig.clock.advance(1);
    void rig.actions.stop();
    await rig.clock.advance(1000);
    expect(packets).toEqual(['{"cmd":"write","setp', 'ointC":25}\n', '{"cmd":"stop"}\n']);
  });

  test('Stop does not wait for a reply, and is not swallowed after a newer Open', async () => {
    const rig = await createRig().connect();
    rig.tamper('command', lateBy(2000), 9);
    for (const tap of ['stop', 'stop', 'open', 'stop']) {
      void (tap === 'stop' ? rig.actions.stop() : rig.actions.move(tap));
      await rig.clock.advance(50);
    }
    expect(rig.commands).toEqual(['stop', 'stop']);
    await rig.clock.advance(10_000);
    expect(rig.commands).toEqual(['stop', 'stop']);
    expect(stopDoubtOf(rig.state)).toBeNull();
  });

  test('an Open that has waited 3 s is not sent, but a Stop still is', async () => {
    const rig = await createRig().connect();
    for (const tap of [() => rig.actions.move('open'), () => rig.actions.stop()]) {
      rig.interfere = once('read config', { delayMs: 4000 });
      void rig.actions.readClock();
      await rig.clock.advance(10);
      void tap();
      await rig.clock.advance(12_000);
    }
    expect(rig.commands).toEqual(['stop']);
    expect(rig.notices).toEqual([
      'Open timed out: The link was too slow, so it was not sent.',
      'Stop timed out: It has not reached the motor yet, and is still waiting to go.',
    ]);
  });

  test('an operation unsettled for 5 s ends the connection, and the Stop behind it is not carried over', async () => {
    const rig = await createRig().connect();
    rig.motor.controller.command('open');
    rig.interfere = once('read config', 'hang');
    void rig.actions.readClock();
    await rig.clock.advance(10);
    void rig.actions.stop();
    await rig.clock.advance(4990);
    expect(rig.state).toMatchObject({ phase: 'down', problem: 'stuck' });
    expect(stopDoubtOf(rig.state)).toBe('undelivered');
    void rig.live.reconnect();
    await rig.clock.advance(3000);
    expect(rig.state.phase).toBe('ready');
    expect(rig.commands).toEqual([]);
  });

  test.each([
    ['refused', (quirks) => (quirks.refuseWith = 'UNSUPPORTED')],
    ['unanswered', (quirks) => (quirks.silent = true)],
  ])('a Stop that is %s is in doubt until the motor reports rest, and is never hidden', async (_, misbehave) => {
    const rig = await createRig().connect();
    rig.motor.controller.command('open');
    await rig.clock.advance(500);
    misbehave(rig.motor.quirks);
    expect(await rig.clock.result(rig.actions.stop())).toBe(false);
    await rig.clock.advance(5000);
    expect(stopDoubtOf(rig.state)).toBe('unconfirmed');
    expect(rig.state.unsupported).toEqual([]);
    rig.motor.quirks.silent = false;
    rig.motor.controller.command('stop');
    await rig.clock.until(() => stopDoubtOf(rig.state) === null, 5000);
  });

  test('a late ok does not make a refused save look saved', async () => {
    const rig = await createRig().connect();
    rig.tamper('command', lateBy(3500));
    await rig.clock.result(rig.actions.move('autoOn'));
    rig.motor.quirks.refuseWith = 'UNSUPPORTED';
    const { fields } = await rig.clock.result(rig.actions.saveThermostat({ setpointC: 30 }));
    expect(fields).toEqual([{ key: 'setpointC', fate: 'unsupported', reported: 24 }]);
  });

  test('after a lost reply, commands are judged by reports until the link is back in step', async () => {
    const rig = await createRig().connect();
    rig.tamper('command', LOSE);
    await rig.clock.result(rig.actions.move('autoOn'));
    await rig.clock.result(rig.actions.move('open'));
    expect(rig.state.status.state).toBe('opening');
    expect(rig.notices).toEqual([]);

    await rig.clock.advance(6000);
    rig.motor.quirks.refuseWith = 'E_<b>77</b>';
    await rig.clock.result(rig.actions.move('close'));
    expect(rig.notices[0]).toBe('Close refused: The motor said: E_<b>77</b>');
  });

  test('after a failed write, the next message starts with a newline and the fragment is dropped', async () => {
    const rig = await createRig({ air: { mtu: 23 } }).connect();
    const packets = [];
    rig.interfere = (name, { packet }) =>
      packet && packets.push(textOf(packet)) === 2 ? new LinkError('failed') : undefined;
    await rig.clock.result(rig.actions.saveThermostat({ setpointC: 25 }));
    await rig.clock.result(rig.actions.stop());
    expect(packets[2]).toBe('\n{"cmd":"stop"}\n');
    expect(rig.heard).toEqual([{ cmd: 'stop' }]);
  });

  test('a torn report changes nothing, is counted, and is asked for again', async () => {
    const rig = await createRig({ air: { mtu: 23 } }).connect();
    rig.tamper('environment', (packets) => ({ packets: packets.slice(0, -1) }));
    rig.motor.controller.changeWorld({ ambientC: 30 });
    await rig.clock.advance(900);
    expect(rig.state.environment.ambientTempC).toBe(23.4);
    await rig.clock.advance(900);
    expect(rig.state.environment.ambientTempC).toBe(30);
    expect(rig.services.linkLog.snapshot().dropped).toBe(1);
  });
}

export function linkContract(createRig) {
  describe('finding', () => finding(createRig));
  describe('connecting', () => connecting(createRig));
  describe('commanding', () => commanding(createRig));
}
