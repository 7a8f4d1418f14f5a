/** From a motor that nothing here knows to the app driving it, by changing profile.ts alone. */
import { readFileSync } from 'node:fs';

import { transformSync } from '@babel/core';

import { list } from '../../tools/check/list/list';
import { all, withFaults, withProperties, wrap } from './firmware/changes';
import { OTHER_MAKER } from './firmware/otherMaker';
import { createBleHostRig } from './support/bluetoothRig';

const PROFILE = require.resolve('../../src/motor/profile');
const TABLES = [
  /const UUIDS = \{[^]*?\n\};/,
  /export const KEYS = \{[^]*?\n\} as const;/,
  /export const COMPANY_ID = .*/,
];

async function listed(variant, motor) {
  const rig = await createBleHostRig(variant);
  const exitCode = await rig.settled(list(rig.surroundings, motor));
  return { ...rig, exitCode, output: rig.printed() };
}

/** Makes every module that is loaded from here on see this text as profile.ts. */
function installProfile(source) {
  const { code } = transformSync(source, { filename: PROFILE });
  jest.resetModules();
  jest.doMock(PROFILE, () => {
    const exports = {};
    const load = (name) => require(name.replace(/^\./, '../../src/motor'));
    new Function('exports', 'require', code)(exports, load);
    return exports;
  });
}

afterEach(() => jest.dontMock(PROFILE));

test('--list shows what is advertising', async () => {
  const { output, exitCode } = await listed(OTHER_MAKER);
  expect(output).toContain('"Barn door" (c47c3e002a02), -55 dBm\n  advertises ffa0\n  manufacturer data 5900030100');
  expect(exitCode).toBe(0);
});

test('for one device it shows each characteristic with a sample, and writes nothing', async () => {
  const { output, firmware } = await listed({ ...OTHER_MAKER, mtu: 23 }, 'barn door');
  expect(output).toContain('Service ffa0\n  ffa7  write, notify\n');
  expect(output).toContain(
    '  ffa1  notify\n    {"motion":"down","position":0,"autoRun":false,"current":0,"wired":[0,0]}',
  );
  expect(output).toContain("The keys for maxOpenPct in config. Its other keys are 'limit'.");
  expect(output).toContain("STATE_WORDS: only 'down' was seen at position 0, which the profile LACKS.");
  expect([firmware.heard, firmware.buffers, firmware.mechanism.starts]).toEqual([[], {}, 0]);
});

test('a check before the profile is filled in blames nothing, and points to --list', async () => {
  const rig = await createBleHostRig(OTHER_MAKER);
  const { output, broken, exitCode } = await rig.check('move', { motor: 'barn door' });
  expect(output).toMatch(/Reading…\nThe check did not finish: the device has none of the profile's UUIDs.*--list/);
  expect([broken, exitCode, rig.firmware.heard]).toEqual([[], 3, []]);
});

test('a motor that fits the profile gets no guesses', async () => {
  const { output } = await listed(withFaults(1), 'barn door');
  expect(output).not.toMatch(/guessed|not found|The keys for|LACKS|COMPANY_ID/);
});

test('it does not guess between two silent characteristics, and says when the service is not advertised', async () => {
  const { output } = await listed(
    all(OTHER_MAKER, { reportsOnSubscription: false, advertisesService: false }),
    'barn door',
  );
  expect(output).toContain('- Which characteristic is status.\n- Which characteristic is environment.');
  expect(output).toContain("command: 'ffa7',\n");
  expect(output).toContain('DOES NOT ADVERTISE THIS SERVICE');
});

test('keys that mean nothing still give the characteristics, and no number is guessed at', async () => {
  const numbered = wrap('encode', (encode, _firmware, value) =>
    encode(Object.fromEntries(Object.values(value).map((each, index) => [`k${index}`, each]))),
  );
  const variant = all({ uuids: OTHER_MAKER.uuids }, numbered, withProperties({ command: ['write'] }));
  const { output } = await listed(variant, 'barn door');
  for (const [channel, uuid] of Object.entries(variant.uuids))
    expect(output).toContain(`${channel}: '${uuid.toLowerCase()}',\n`);
  expect(output).toContain("state: 'k0', // guessed from its type");
  expect(output).toContain("The keys for positionPct, currentMa in status. Its other keys are 'k1', 'k3'.");
});

test('a motor that wants a passkey gets advice', async () => {
  const { output, exitCode } = await listed({ security: { reads: 'encrypted-mitm' } }, 'barn door');
  expect([output, exitCode]).toEqual([expect.stringContaining('passkey'), 3]);
});

test('with the proposal and the words that only the maker knows, the check passes and the app opens and stops it', async () => {
  const { output, firmware, port, clock, settled, surroundings, powerOn } = await listed(OTHER_MAKER, 'barn door');
  const proposed = TABLES.reduce(
    (source, table) => source.replace(table, output.match(table)[0]),
    readFileSync(PROFILE, 'utf8'),
  );
  installProfile(
    proposed
      .replace("maxOpenPct: 'maxOpenPct'", "maxOpenPct: 'limit'")
      .replace("command: 'cmd'", "command: 'do'")
      .replace("open: 'open',\n  close: 'close',\n  stop: 'stop'", "open: 'UP',\n  close: 'DOWN',\n  stop: 'HALT'")
      .replace("open: 'open',\n  closed: 'closed'", "open: 'up',\n  closed: 'down'"),
  );

  const { checkMotor } = require('../../tools/check/checkMotor');
  const settingsBefore = { ...firmware.settings };
  const { findings, exitCode } = await settled(checkMotor({ ...surroundings, may: 'move' }));
  expect([findings.named('broken'), findings.named('unchecked'), exitCode]).toEqual([[], [], 0]);
  expect(firmware.settings).toEqual(settingsBefore);

  const { createServices } = require('../../src/services');
  const { memoryStorage } = require('../support/rig');
  const { scanner, motor } = createServices({ port, clock, storage: memoryStorage() });
  const stopScan = scanner.want('search');
  await clock.until(() => scanner.store.getState().nearby.size > 0);
  const [row] = scanner.store.getState().nearby.values();
  stopScan();
  expect(row).toMatchObject({ name: 'Barn door', firmware: '3.1.0' });

  const state = () => motor.store.getState();
  void motor.open(row.id);
  await clock.until(() => state().status?.state === 'closed' && state().config?.maxOpenPct === 100);
  void motor.actions.move('open');
  await clock.until(() => state().status.state === 'opening' && state().status.positionPct >= 20);
  void motor.actions.stop();
  await clock.advance(3_000);
  expect(firmware.mechanism.isUnderWay).toBe(false);
  expect(state().status).toMatchObject({ state: 'stopped', positionPct: Math.round(firmware.mechanism.positionPct) });

  // The simulator follows the same file, and is as good a motor for the check under it.
  const { SimulatedMotor } = require('../../src/simulator/SimulatedMotor');
  const { BlenoMotor } = require('../../tools/motor/BlenoMotor');
  await new BlenoMotor(await powerOn('bleno'), new SimulatedMotor(clock, { id: 'unused' }), clock, true).start();
  expect((await settled(checkMotor({ ...surroundings, may: 'write', motor: 'Roof vent' }))).exitCode).toBe(0);
});
