/** The check through noble, against the tests' own firmware on ble-host and against the simulator on bleno. */
import { DIALECTS } from '../../src/simulator/dialect';
import { EXIT_CODES } from '../../tools/check/checkMotor';
import { all, ignoring, IN_SERVICE, TRAVELS, withFaults, withProperties, wrap } from './firmware/changes';
import { createBleHostRig, createBluetoothRig } from './support/bluetoothRig';
import { stateOf } from './support/runCheck';

const INDICATING = withProperties({
  command: ['write', 'indicate'],
  status: ['indicate'],
  environment: ['indicate'],
  faults: ['read', 'indicate'],
});

async function expectPass(rig, may) {
  const before = stateOf(rig.firmware);
  const { broken, exitCode, output } = await rig.check(may);
  expect({ broken, end: output.split('\n').slice(-4) }).toMatchObject({ broken: [] });
  expect(exitCode).toBe(EXIT_CODES.passed);
  expect(stateOf(rig.firmware)).toEqual(before);
}

test('a firmware on ble-host passes every rule', async () => {
  await expectPass(await createBleHostRig(IN_SERVICE), 'move');
});

test('so does one that indicates, and refuses with a Bluetooth error too, at the smallest MTU', async () => {
  await expectPass(await createBleHostRig(all(INDICATING, { refusesWithAttError: true, mtu: 23 })), 'write');
});

test('a fault list that its server cuts at 512 bytes is no departure', async () => {
  await expectPass(await createBleHostRig(withFaults(20)), 'read');
});

test('one that ignores Stop fails', async () => {
  const rig = await createBleHostRig(all(TRAVELS.short, ignoring('stop')));
  expect(await rig.check('move')).toMatchObject({ broken: ['stops'], exitCode: EXIT_CODES.breaksSpec });
});

test('one whose link drops during a run is stopped and restored over a new one', async () => {
  const dropping = wrap('go', (go, _firmware, end) => {
    rig.controller.dropLinks();
    return go(end);
  });
  const rig = await createBleHostRig(all(IN_SERVICE, dropping, { settings: { travelTimeS: 60 } }));
  const before = stateOf(rig.firmware);
  const { output } = await rig.check('move');
  expect(output).toMatch(/the link dropped.\nThe motor is at rest, stopped at \d %/);
  expect(stateOf(rig.firmware)).toEqual(before);
});

test('notifications are not lost where the first value during any read is labelled as its result, as on macOS', async () => {
  const reportsDuringReads = wrap('read', (read, firmware, channel) => {
    firmware.report('status');
    return read(channel);
  });
  const rig = await createBleHostRig(all(reportsDuringReads, { mtu: 23 }));
  const bindings = rig.noble._bindings;
  const [read, emit] = [bindings.read.bind(bindings), bindings.emit.bind(bindings)];
  let isReadPending = false;
  bindings.read = (...args) => {
    isReadPending = true;
    read(...args);
  };
  bindings.emit = (event, ...args) => {
    if (event !== 'read') return emit(event, ...args);
    const isNotification = args[4] && !isReadPending;
    isReadPending = false;
    return emit(event, ...args.slice(0, 4), isNotification);
  };
  await expectPass(rig, 'write');
});

describe('pairing', () => {
  test('a motor that is content with Just Works is checked', async () => {
    await expectPass(await createBleHostRig({ security: { reads: 'encrypted', writes: 'encrypted' } }), 'write');
  });

  test('one that guards only its settings is put back in Auto, and gets advice', async () => {
    const rig = await createBleHostRig({
      auto: true,
      security: { writes: 'encrypted-mitm', except: 'command', pairing: 'refuse' },
    });
    const { output, exitCode } = await rig.check('move');
    expect(output).toMatch(/passkey[^]*as they were found/);
    expect([rig.firmware.auto, exitCode]).toEqual([true, EXIT_CODES.incomplete]);
  });

  const cases = ['reads', 'writes'].flatMap((guarded) => [
    [guarded, 'encrypted-mitm', 'accept'],
    [guarded, 'encrypted-mitm-sc', 'refuse'],
    [guarded, 'encrypted-mitm', 'hang up'],
    [guarded, 'encrypted-mitm', 'ignore'],
  ]);

  test.each(cases)(
    'one whose %s are %s, and which will %s, gets advice within seconds',
    async (guarded, level, pairing) => {
      const rig = await createBleHostRig({ ...IN_SERVICE, security: { [guarded]: level, pairing } });
      const { output, broken, exitCode } = await rig.check('move');
      expect(output).toMatch(/not with a passkey or Secure Connections.*\nNothing was written to the motor.$/);
      expect([broken, exitCode]).toEqual([[], EXIT_CODES.incomplete]);
      expect(rig.clock.now()).toBeLessThan(15_000);
    },
  );
});

describe('the simulator on bleno', () => {
  test('passes every rule', async () => {
    const rig = await createBluetoothRig({
      motor: { statusHz: 3, settings: { travelTimeS: 12 }, world: { batteryPct: 40 } },
    });
    const { findings, exitCode } = await rig.check('move');
    expect([findings.named('broken'), findings.named('unchecked'), exitCode]).toEqual([[], [], EXIT_CODES.passed]);
  });

  test('with only what the spec asks, differs only from assumptions', async () => {
    const rig = await createBluetoothRig({ motor: { dialect: DIALECTS.minimal }, mtu: 23 });
    const { findings, exitCode } = await rig.check('write', { autoIsOn: false });
    expect(findings.named('kept')).toContain('config-write');
    expect(exitCode).toBe(EXIT_CODES.differsFromAssumption);
  });
});

describe('choosing the motor', () => {
  test('two motors in range need a choice, which picks one', async () => {
    const rig = await createBleHostRig();
    await rig.addMotor({ settings: { name: 'Coop door' } });
    const unchosen = await rig.check('read');
    expect(unchosen.output).toMatch(/Choose with --motor <id>: "Barn door" \(\w+\), "Coop door"/);
    expect(unchosen.exitCode).toBe(EXIT_CODES.incomplete);
    expect((await rig.check('read', { motor: 'C4:7C:3E:00:2A:03' })).output).toContain('Connected to "Coop door"');
  });

  test('hearing no motor points to --list', async () => {
    const { output, exitCode } = await (await createBleHostRig({ advertisesService: false })).check('read');
    expect(output).toMatch(/A motor must advertise its service.*check-motor -- --list/);
    expect(exitCode).toBe(EXIT_CODES.incomplete);
  });
});
