import { DIALECTS } from '../../src/simulator/dialect';
import { EXIT_CODES } from '../../tools/check/checkMotor';
import { RULES } from '../../tools/check/rules';
import { createBluetoothRig } from './support/bluetoothRig';
import { all, hearing, notifying, reading, rewriting, withAbilities, withFaults } from './support/departures';

const stateOf = ({ motor: { controller }, clock }) => ({
  settings: { ...controller.settings },
  autoMode: controller.autoMode,
  isMoving: controller.drive.direction !== null,
  // A clock is read and set in whole seconds.
  isClockRight: Math.abs(controller.time.epochMs - clock.wallMs()) <= 2_000,
});

/** Auto and the schedule are on, and the temperature is inside the band, so that Auto leaves the motor at rest. */
const IN_SERVICE = {
  motor: { settings: { enabled: true, openTime: '03:17', closeTime: '03:43' } },
  prepare: (motor) => (motor.controller.autoMode = true),
};

describe('a motor that keeps to the protocol', () => {
  test.each([23, 517])('passes every check and is left as found, asking for MTU %i', async (mtu) => {
    const rig = await createBluetoothRig({ ...IN_SERVICE, mtu });
    const before = stateOf(rig);
    const { findings, broken, exitCode } = await rig.check('move');
    expect(broken).toEqual([]);
    expect(findings.named('unchecked')).toEqual(['long-read', ...(mtu === 23 ? [] : ['newline']), 'fault-fields']);
    expect(exitCode).toBe(EXIT_CODES.passed);
    expect(stateOf(rig)).toEqual(before);
  });

  test.each(
    [
      ['fully open', { positionPct: 100 }],
      ['above a lowered limit', { positionPct: 70, settings: { maxOpenPct: 60 } }],
      ['the quickest', { settings: { travelTimeS: 5 }, statusHz: 50 }],
      ['the slowest', { settings: { travelTimeS: 300, maxRunS: 600 }, statusHz: 2 }],
      ['without two settings or a tag', { firmware: null, lacks: ['hysteresisC', 'maxOpenPct'] }],
      ['gentle in starting and braking', { mechanics: { softStartMs: 2_000, brakingPct: 8, pressMs: 800 } }],
      ['slower than its travel time', { settings: { maxRunS: 200 }, mechanics: { slowness: 3 } }],
      ['coarse in its positions', { mechanics: { positionStepPct: 10 } }],
      ['coarse and slow', { settings: { travelTimeS: 300, maxRunS: 400 }, mechanics: { positionStepPct: 10 } }],
      ['coarse and half open', { positionPct: 42, mechanics: { positionStepPct: 10 } }],
      [
        'slow to start and to reverse',
        {},
        ({ controller }) => Object.assign(controller.delays, { startMs: 800, reverseMs: 4_000 }),
      ],
    ].map(([how, motor, prepare]) => ({ how, motor, prepare })),
  )('passes when it is $how', async ({ motor, prepare }) => {
    const rig = await createBluetoothRig({ motor, prepare });
    const before = stateOf(rig);
    const { output, findings } = await rig.check('move');
    expect(output.match(/^(FAIL|DIFFERS).*\n.*/gm)).toBeNull();
    await rig.clock.advance(5_000);
    expect(findings.named('kept')).toContain('stops');
    expect(stateOf(rig)).toEqual(before);
  });

  test('gets a line for every rule and no write at all unless that is asked for', async () => {
    const rig = await createBluetoothRig({ prepare: withFaults(200), mtu: 23 });
    const write = jest.spyOn(rig.motor, 'write');
    const { output, findings, broken } = await rig.check('read');
    expect(write).not.toHaveBeenCalled();
    expect(broken).toEqual([]);
    expect(findings.named('kept')).toEqual(expect.arrayContaining(['long-read', 'fault-fields', 'newline']));
    expect(output.match(/^(ok|skipped) /gm)).toHaveLength(Object.keys(RULES).length);
  });

  test('is not moved when only writing is asked for, even with the setpoint at the edge of the band', async () => {
    const rig = await createBluetoothRig({ ...IN_SERVICE, motor: { positionPct: 50, world: { ambientC: 23.1 } } });
    await rig.check('write');
    expect(rig.heard).toContainEqual({ cmd: 'write', setpointC: 24.5 });
    expect(rig.motor.controller.drive.positionPct).toBe(50);
  });

  test('keeps its faults, and is not moved under them', async () => {
    const rig = await createBluetoothRig({ prepare: withFaults(1) });
    const { output } = await rig.check('move');
    expect(output).toMatch(/skipped +spec +moves +Not checked: a fault is unacknowledged/);
    expect([...rig.motor.controller.faults.keys()]).toEqual([100]);
  });
});

const ignoring = (cmd, when = () => true) =>
  hearing((text, controller) => (when(controller) ? text.replace(`"${cmd}"`, '"autoOff"') : text));
const readsOnlyTheStart = reading('faults', () => `{"faults":[${'{"code":1},'.repeat(60)}`.slice(0, 512));
const onController = (change) => (motor) => change(motor.controller);
const beforeObeying = (change) =>
  hearing((text, controller) => {
    change(text, controller);
    return text;
  });
const keepsAutoOn = onController((controller) => {
  const command = controller.command.bind(controller);
  controller.command = (action) => (action === 'stop' && controller.autoMode ? undefined : command(action));
});
function subscribesOnlyOnce(motor) {
  const setNotifying = motor.setNotifying.bind(motor);
  const subscribed = new Set();
  motor.setNotifying = (uuid) => {
    if (!subscribed.has(uuid)) setNotifying(uuid, true);
    subscribed.add(uuid);
  };
}
const ignoresLimit = hearing((text, controller) => {
  if (text.includes('"open"') && controller.settings.maxOpenPct < 100) controller.settings.maxOpenPct += 20;
  return text;
});

describe('a planted departure is caught by name, and no other rule is blamed', () => {
  test.each(
    [
      ['characteristics', 'read', withAbilities('counters', null)],
      ['properties', 'read', withAbilities('config', ['read'])],
      ['command-notifies', 'read', withAbilities('command', ['write'])],
      ['firmware-tag', 'read', (motor) => (motor.manufacturerData = Uint8Array.of(0xff, 0xff, 1))],
      ['readable', 'read', reading('counters', () => '')],
      ['long-read', 'read', readsOnlyTheStart],
      ['json', 'read', rewriting('environment', '23.4', 'nan')],
      ['newline', 'read', rewriting('status', '\n', ''), 23],
      ['no-padding', 'read', rewriting('status', /$/, '\0')],
      ['report-on-subscription', 'read', notifying('environment', () => {})],
      ['report-on-resubscription', 'read', subscribesOnlyOnce],
      ['status-fields', 'read', rewriting('status', '"closed"', '"CLOSED"')],
      ['environment-fields', 'read', rewriting('environment', '23.4', '"23.4"')],
      ['charging-words', 'read', rewriting('environment', ':"charging"', ':"yes"')],
      ['faults-wrapped', 'read', reading('faults', () => '[]')],
      ['fault-fields', 'read', all(withFaults(1), rewriting('faults', '"code"', '"id"'))],
      ['counters-fields', 'read', reading('counters', (text) => text.replace('totalCycles', 'cycles'))],
      ['config-fields', 'read', reading('config', (text) => text.replace('4000', '"4000"'))],
      ['schedule-fields', 'read', reading('schedule', (text) => text.replace('20:30', '24:00'))],
      ['utc-offset', 'read', reading('config', (text) => text.replace(/[+-]\d\d:\d\d"/, '"'))],
      ['settings-in-range', 'read', onController(({ settings }) => (settings.overcurrentMa = 20_000))],
      ['replies', 'write', notifying('command', (text, send) => [text, text].forEach((each) => send(each)))],
      ['replies-on-command', 'write', notifying('command', (text, send) => send(text, 'status'))],
      ['reply-fields', 'write', rewriting('command', 'true', '1')],
      ['reply-time', 'write', notifying('command', (text, send, clock) => clock.after(4_000, () => send(text)))],
      [
        'config-write',
        'write',
        beforeObeying((text, { settings }) => text.includes('61') && (settings.overcurrentMa = 500)),
      ],
      ['split-write', 'write', hearing((text) => (text === '{"maxRun' ? '{"maxRunS":61}\n' : text))],
      ['fragment-dropped', 'write', hearing((text) => (text === '{"maxRu' ? '{"noSuchField":1}' : text))],
      ['unknown-field', 'write', hearing((text) => text.replace('"noSuchField":1', '"maxRunS":1'))],
      ['unknown-command', 'write', ignoring('noSuchCommand')],
      ['range-refused', 'write', hearing((text) => text.replace(':51', ':50'))],
      [
        'whole-write',
        'write',
        beforeObeying((text, { settings }) => text.includes(':51') && (settings.maxRunS = JSON.parse(text).maxRunS)),
      ],
      ['schedule-write', 'write', hearing((text) => text.replace('"openTime":"20:30"', '"openTime":"20:00"'))],
      ['set-clock', 'write', hearing((text) => (text.includes('setClock') ? '{"cmd":"autoOff"}\n' : text))],
      ['thermostat-write', 'write', hearing((text) => text.replace('24.5', '24'))],
      ['faults-after-ack', 'write', hearing((text) => (text.includes('ackFault') ? '{"cmd":"autoOff"}\n' : text))],
      ['moves', 'move', ignoring('open')],
      ['status-rate', 'move', onController((controller) => (controller.statusHz = 1))],
      ['reverses', 'move', ignoring('open', ({ state }) => state === 'closing')],
      ['position-limit', 'move', ignoresLimit],
      ['auto-switches', 'move', ignoring('autoOn')],
      ['manual-ends-auto', 'move', keepsAutoOn],
    ].map(([rule, may, prepare, mtu]) => ({ rule, may, prepare, mtu })),
  )('$rule', async ({ rule, may, prepare, mtu }) => {
    const rig = await createBluetoothRig({ prepare, mtu });
    const before = stateOf(rig);
    const { broken, exitCode, output } = await rig.check(may);
    const breaksSpec = RULES[rule].source === 'spec';
    expect(broken).toEqual([rule]);
    expect(output).toMatch(new RegExp(`^${breaksSpec ? 'FAIL +spec' : 'DIFFERS +assumed'} +${rule} `, 'm'));
    expect(exitCode).toBe(breaksSpec ? EXIT_CODES.breaksSpec : EXIT_CODES.differsFromAssumption);
    expect(stateOf(rig)).toEqual(before);
  });

  test('advertises-service, on a motor that is chosen by name', async () => {
    const rig = await createBluetoothRig();
    const flagsOnly = Buffer.of(2, 1, 6);
    rig.bleno.startAdvertisingWithEIRData(flagsOnly, Buffer.from('\x0a\x09Roof vent'));
    expect((await rig.check('read', { motor: 'roof vent' })).broken).toEqual(['advertises-service']);
  });

  test('quiet-when-connected', async () => {
    const rig = await createBluetoothRig();
    rig.bleno.stopAdvertising = () => {};
    expect((await rig.check('read')).broken).toEqual(['quiet-when-connected']);
  });

  test('stops, with a warning and no further move', async () => {
    const rig = await createBluetoothRig({
      prepare: ignoring('stop'),
      motor: { settings: { travelTimeS: 120, maxRunS: 200 } },
    });
    const { broken, exitCode, output } = await rig.check('move');
    expect(broken).toEqual(['stops']);
    expect(output).toContain('THE MOTOR MAY STILL BE MOVING');
    expect(exitCode).toBe(EXIT_CODES.notRestored);
    expect(rig.heard.filter(({ cmd }) => ['open', 'close', 'autoOn'].includes(cmd))).toEqual([{ cmd: 'open' }]);
  });

  test('a failure shows what was sent and received, with control characters spelt out', async () => {
    const rig = await createBluetoothRig({ prepare: rewriting('command', 'UNSUPPORTED', '\\u001b[2J\u009b') });
    const { output } = await rig.check('write');
    expect(output).toContain('sent     config: {"noSuchField":1}\\n');
    expect(output).toContain('received command: {"ok":false,"err":"\\u001b[2J\\x9b"}');
  });
});

describe('a motor with only what the spec asks', () => {
  const withoutReplies = [
    'command-notifies',
    'report-on-subscription',
    'faults-wrapped',
    'replies',
    'faults-after-ack',
  ];

  describe.each([23, 517])('asking for MTU %i', (mtu) => {
    test.each([
      ['repliesOnStatus', ['command-notifies', 'faults-wrapped', 'replies-on-command']],
      ['minimal', withoutReplies],
      ['minimalReadable', withoutReplies],
    ])('%s breaks only assumptions, and is still moved, stopped and restored', async (dialect, differences) => {
      const rig = await createBluetoothRig({
        ...IN_SERVICE,
        motor: { ...IN_SERVICE.motor, dialect: DIALECTS[dialect] },
        mtu,
      });
      const before = stateOf(rig);
      const { findings, broken, exitCode } = await rig.check('move', { autoIsOn: true });
      expect(broken).toEqual(differences);
      expect(findings.named('kept')).toEqual(
        expect.arrayContaining(['config-write', 'moves', 'stops', 'position-limit']),
      );
      expect(exitCode).toBe(EXIT_CODES.differsFromAssumption);
      expect(stateOf(rig)).toEqual(before);
    });

    test('a NUL after every message breaks only that assumption', async () => {
      const rig = await createBluetoothRig({ prepare: ({ quirks }) => (quirks.rewrite = (json) => `${json}\0`), mtu });
      expect((await rig.check('move')).broken).toEqual(['no-padding']);
    });
  });

  test('is not blamed for staying still on a low battery that it never reported', async () => {
    const rig = await createBluetoothRig({
      motor: { dialect: DIALECTS.minimal, world: { batteryPct: 8, sunny: false } },
    });
    const { findings } = await rig.check('move', { autoIsOn: false });
    expect(findings.broken('spec')).toEqual([]);
    expect(findings.named('unchecked')).toContain('moves');
  });

  test('is not written to while the state of its Auto is unknown', async () => {
    const rig = await createBluetoothRig({ motor: { dialect: DIALECTS.minimal } });
    const { output, exitCode } = await rig.check('move');
    expect(rig.heard).toEqual([]);
    expect(output).toContain('--auto on or --auto off');
    expect(exitCode).toBe(EXIT_CODES.incomplete);
  });
});

describe('a check that ends early leaves the motor stopped and as found', () => {
  const cases = ['interrupted', 'cut off'].flatMap((how) =>
    ['recommended', 'minimal'].map((dialect) => ({ how, dialect })),
  );

  test.each(cases)('when it is $how after any of its messages to a $dialect firmware', async ({ how, dialect }) => {
    const options = { ...IN_SERVICE, motor: { ...IN_SERVICE.motor, dialect: DIALECTS[dialect] } };
    const whole = await createBluetoothRig(options);
    await whole.check('move', { autoIsOn: true });
    expect(whole.heard.length).toBeGreaterThan(25);

    for (let last = 1; last <= whole.heard.length; last++) {
      const rig = await createBluetoothRig({ ...options, mtu: last % 2 ? 23 : 517 });
      const before = stateOf(rig);
      const ending = new AbortController();
      const end = how === 'interrupted' ? () => ending.abort() : () => rig.controller.dropLinks();
      rig.motor.heard.on(() => rig.heard.length === last && end());
      const { output } = await rig.check('move', { signal: ending.signal, autoIsOn: true });
      await rig.clock.advance(1_000);
      expect({ last, ...stateOf(rig) }).toEqual({ last, ...before });
      expect(output).toContain('as they were found');
    }
  });

  test('when the motor stores a write only after the interruption', async () => {
    const rig = await createBluetoothRig({ prepare: ({ quirks }) => (quirks.applyDelayMs = 1_500) });
    const before = stateOf(rig);
    const ending = new AbortController();
    rig.motor.heard.on(({ channel }) => channel === 'config' && ending.abort());
    await rig.check('write', { signal: ending.signal });
    await rig.clock.advance(5_000);
    expect(stateOf(rig)).toEqual(before);
  });

  test('or says what is left to do when the motor has gone', async () => {
    const rig = await createBluetoothRig(IN_SERVICE);
    rig.motor.heard.on(({ message }) => message.cmd === 'open' && rig.radio.setState('off'));
    const { output, exitCode } = await rig.check('move');
    expect(output).toContain('THE MOTOR MAY STILL BE MOVING');
    expect(output).toContain('It should be: {"enabled":true,"openTime":"03:17","closeTime":"03:43"}');
    expect(output).toContain('It should be: {"cmd":"autoOn"}');
    expect(exitCode).toBe(EXIT_CODES.notRestored);
  });
});

describe('choosing the motor', () => {
  test('two motors in range need a choice, which picks one', async () => {
    const rig = await createBluetoothRig();
    await rig.addMotor({ settings: { name: 'Coop door' } });
    const unchosen = await rig.check('read');
    expect(unchosen.output).toMatch(/Choose with --motor <id>: "Roof vent" \(\w+\), "Coop door"/);
    expect(unchosen.exitCode).toBe(EXIT_CODES.incomplete);
    expect((await rig.check('read', { motor: 'C4:7C:3E:00:2A:03' })).output).toContain('Connected to "Coop door"');
  });

  test('no motor in range gives advice', async () => {
    const rig = await createBluetoothRig();
    rig.radio.setState('off');
    const { output, exitCode } = await rig.check('read');
    expect(output).toContain('not connected to a phone');
    expect(exitCode).toBe(EXIT_CODES.incomplete);
  });
});
