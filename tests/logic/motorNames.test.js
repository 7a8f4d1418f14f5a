import { distinctNames, motorName } from '../../src/services/devices/names';
import FORMAT_1 from '../fixtures/devices-format-1.json';
import { createRig, memoryStorage } from '../support/rig';

const [{ id }] = FORMAT_1;

/** Starts the app on a stored list. */
async function start(storage) {
  const rig = createRig({ storage });
  await rig.clock.advance(0);
  const { devices } = rig.services;
  return {
    hear: (name) => devices.note([{ id, seenAtWallMs: 0, name }]),
    readConfig: (configName) => devices.note([{ id, seenAtWallMs: 0, configName }]),
    record: () => devices.store.getState().records[0],
  };
}
const storing = (advertisedName, nickname = advertisedName) =>
  memoryStorage(JSON.stringify([{ ...FORMAT_1[0], advertisedName, nickname }]));

test.each([
  ['Roof vent\0\0\0', 'Roof vent'],
  ['Roof\0ent 2', 'Roof'],
  ['  Roof vent \r\n', 'Roof vent'],
  ['Roof\nvent', 'Roof vent'],
  ['Roof vent\ufffd\ufffd', 'Roof vent'],
  ['\u202eRoof vent', 'Roof vent'],
  ['Serre d’été 🌱', 'Serre d’été 🌱'],
  ['\0', null],
  ['   ', null],
  ['\u200d\u2060\u00ad', null],
  ['\u3164 \u2800\ufe0f', null],
  ['\u{e0041}\u200e', null],
  ['👩\u200d🌾', '👩\u200d🌾'],
  [null, null],
])('a motor that sends the name %j is called %j', (sent, name) => {
  expect(motorName(sent)).toBe(name);
});

test.each([
  ['Roof vent\0\0', 'Roof vent\0\0', 'Roof vent', 'Roof vent'],
  ['\0', '\0', '', 'Motor 2A11'],
  ['Roof vent\0\0', 'Roof vent\0\0 north', 'Roof vent', 'Roof vent north'],
])(
  'a record stored with the names %j and %j opens whole',
  async (storedName, storedNickname, advertisedName, nickname) => {
    const app = await start(storing(storedName, storedNickname));
    expect(app.record()).toEqual({ ...FORMAT_1[0], advertisedName, nickname });
  },
);

test('a nickname stored with padding still follows the motor', async () => {
  const app = await start(storing('Roof vent\0\0'));
  await app.readConfig('Ridge\0');
  expect(app.record().nickname).toBe('Ridge');
});

test('a motor that advertises no name takes the one in its Config, and keeps it', async () => {
  const app = await start(storing('', 'Motor 2A11'));
  await app.readConfig('Coop door');
  await app.hear(null);
  await app.hear('\0');
  expect(app.record().nickname).toBe('Coop door');
});

test('an advertised name that is cut short never replaces the whole one, but Config may shorten it', async () => {
  const app = await start(storing('Greenhou'));
  await app.readConfig('Greenhouse north');
  await app.hear('Greenhou');
  expect(app.record().nickname).toBe('Greenhouse north');
  await app.readConfig('Greenhouse');
  expect(app.record().nickname).toBe('Greenhouse');
});

test('an old name that is still advertised does not undo a rename, even after the app restarts', async () => {
  const storage = storing('Roof vent');
  const first = await start(storage);
  await first.readConfig('Ridge');
  await first.hear('Roof vent');
  expect(first.record().nickname).toBe('Ridge');

  const second = await start(storage);
  await second.hear('Roof vent');
  expect(second.record().nickname).toBe('Ridge');
  await second.readConfig('Ridge');
  await second.readConfig('Gable');
  expect(second.record().nickname).toBe('Gable');
});

test('a rename made from another phone is taken from the advertisement', async () => {
  const app = await start(storing('Roof vent'));
  await app.readConfig('Roof vent');
  await app.hear('Ridge');
  expect(app.record().nickname).toBe('Ridge');
});

test('a chosen nickname outlasts every name that the motor gives', async () => {
  const app = await start(storing('Roof vent', 'My vent'));
  await app.readConfig('Ridge');
  await app.hear('Gable');
  expect(app.record().nickname).toBe('My vent');
});

test('only names that read alike get an id, and as much of it as they need', () => {
  const names = distinctNames([
    { id: 'C4:00:00:01:2A:11', nickname: 'Vent' },
    { id: 'C4:00:00:02:2A:11', nickname: 'Vent' },
    { id: 'C4:00:00:01:2B:18', nickname: 'vent' },
    { id: 'C4:00:00:03:2A:11', nickname: 'Door' },
  ]);
  expect([...names.values()]).toEqual(['Vent (00012A11)', 'Vent (00022A11)', 'vent (2B18)', 'Door']);
});
