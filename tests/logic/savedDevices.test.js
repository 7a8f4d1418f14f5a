import { SavedDevices } from '../../src/services/devices/SavedDevices';
import { Emitter } from '../../src/services/Emitter';
import FORMAT_1 from '../fixtures/devices-format-1.json';
import { createRig, memoryStorage, MOTOR_ID } from '../support/rig';
import { VirtualClock } from '../support/VirtualClock';

const [FIRST, SECOND] = FORMAT_1;

async function opened(stored) {
  const rig = createRig({ storage: memoryStorage(typeof stored === 'string' ? stored : JSON.stringify(stored)) });
  await rig.clock.advance(0);
  const { devices } = rig.services;
  return { rig, devices, shown: () => devices.store.getState(), stored: () => JSON.parse(rig.storage.json) };
}

// Every released format keeps its sample here, unedited.
test('a list stored in format 1 opens whole, and opening writes nothing', async () => {
  const { rig, shown } = await opened(FORMAT_1);
  expect(shown()).toEqual({ condition: 'fine', records: FORMAT_1, skipped: 0 });
  expect(rig.storage.writes).toBe(0);
});

test('overlapping changes lose nothing, however slow storage is', async () => {
  const { rig, devices, stored } = await opened(FORMAT_1);
  const { write } = rig.storage;
  let delayMs = 400;
  rig.storage.write = (json) => new Promise((resolve) => rig.clock.after((delayMs /= 2), () => resolve(write(json))));
  await rig.clock.result(
    Promise.all([
      devices.rename(FIRST.id, 'South'),
      devices.add({ id: 'new', name: 'Door', seenAtWallMs: 0 }),
      devices.note([{ id: FIRST.id, batteryPct: 40, seenAtWallMs: 0 }]),
      devices.forget(SECOND.id),
    ]),
  );
  expect(stored()).toMatchObject([
    { nickname: 'South', lastBatteryPct: 40 },
    { id: 'new', nickname: 'Door' },
  ]);
});

test('bad entries and unknown fields are kept through a change', async () => {
  const { devices, shown, stored } = await opened([
    null,
    { ...FIRST, later: [1] },
    { no: 'id' },
    { id: 'bare', lastBatteryPct: 'x' },
  ]);
  expect(shown()).toMatchObject({ skipped: 2, records: [FIRST, { nickname: 'Motor bare', lastBatteryPct: null }] });
  await devices.rename(FIRST.id, 'South');
  expect(stored()).toEqual([
    null,
    { ...FIRST, nickname: 'South', later: [1] },
    { no: 'id' },
    { id: 'bare', lastBatteryPct: 'x' },
  ]);
});

test.each(['[{"id":"a","nick', '{"devices":[]}'])('%s is never overwritten unasked', async (json) => {
  const { rig, devices, shown, stored } = await opened(json);
  await rig.connect();
  expect(rig.storage.json).toBe(json);
  expect(shown().condition).toBe('corrupt');
  expect(rig.notices).toEqual([expect.stringMatching(/^The motor was not saved/)]);
  await devices.startAfresh();
  expect(stored()).toEqual([]);
});

test('a failed read writes nothing, and the next change finds the list whole', async () => {
  const { rig, devices, stored } = await opened(FORMAT_1);
  jest.spyOn(rig.storage, 'read').mockRejectedValueOnce(new Error('busy'));
  expect(await devices.forget(FIRST.id)).toBe(false);
  expect(rig.storage.writes).toBe(0);
  await devices.forget(SECOND.id);
  expect(stored()).toEqual([FIRST]);
});

test('a failed write is reported, and the list shows what is stored', async () => {
  const { rig, devices, shown } = await opened(FORMAT_1);
  jest.spyOn(rig.storage, 'write').mockRejectedValueOnce(new Error('full'));
  await devices.rename(FIRST.id, 'South');
  expect(shown().records).toEqual(FORMAT_1);
  expect(rig.notices).toEqual([expect.stringMatching(/^The new name was not saved/)]);
});

test('adding a saved motor again keeps its record, and a long visit writes only a few times', async () => {
  const { rig, stored } = await opened([{ ...FIRST, id: MOTOR_ID }]);
  await rig.connect();
  void rig.actions.move('open');
  for (let batteryPct = 80; batteryPct >= 50; batteryPct--) {
    rig.motor.controller.changeWorld({ batteryPct });
    await rig.clock.advance(1000);
  }
  rig.live.close();
  await rig.clock.advance(10);
  expect(stored()).toMatchObject([{ nickname: FIRST.nickname, addedAt: FIRST.addedAt, lastBatteryPct: 50 }]);
  expect(rig.storage.writes).toBeLessThanOrEqual(4);
});

test.each([
  ['Roof vent', 'Ridge'],
  ['My vent', 'My vent'],
])('after the motor is renamed in Config, the nickname %s becomes %s', async (nickname, expected) => {
  const { rig, stored } = await opened([{ ...FIRST, id: MOTOR_ID, nickname }]);
  await rig.connect();
  await rig.clock.result(rig.actions.saveConfig({ name: 'Ridge' }));
  expect(stored()).toMatchObject([{ advertisedName: 'Ridge', nickname: expected }]);
});

test('a read that hangs is given up, and its late answer still brings the list', async () => {
  let answer;
  const clock = new VirtualClock();
  const devices = new SavedDevices({ read: () => new Promise((resolve) => (answer = resolve)) }, new Emitter(), clock);
  const { store } = devices;
  await clock.result(devices.load());
  expect(store.getState().condition).toBe('unreadable');
  answer(JSON.stringify(FORMAT_1));
  await clock.advance(0);
  expect(store.getState()).toMatchObject({ condition: 'fine', records: FORMAT_1 });
});

test.each(['read', 'write'])('a %s that hangs holds up no later change', async (operation) => {
  const clock = new VirtualClock();
  const storage = memoryStorage(JSON.stringify(FORMAT_1));
  const devices = new SavedDevices(storage, new Emitter(), clock);
  jest.spyOn(storage, operation).mockReturnValueOnce(new Promise(() => {}));
  const results = await clock.result(Promise.all([devices.forget(FIRST.id), devices.forget(SECOND.id)]));
  expect(results).toEqual([false, true]);
  expect(JSON.parse(storage.json)).toEqual([FIRST]);
});

test('full storage is reported once for scans and visits, and each time for a rename', async () => {
  const { rig, devices } = await opened([{ ...FIRST, id: MOTOR_ID }]);
  jest.spyOn(rig.storage, 'write').mockRejectedValue(new Error('full'));
  const release = rig.services.scanner.want('presence');
  await rig.clock.advance(120_000);
  release();
  await rig.connect();
  expect(rig.notices).toEqual([expect.stringMatching(/^The Device list was not updated/)]);
  await devices.rename(MOTOR_ID, 'South');
  await devices.rename(MOTOR_ID, 'South');
  expect(rig.notices).toHaveLength(3);
});

test('a motor stored twice is listed once', async () => {
  const { shown } = await opened([FIRST, SECOND, FIRST]);
  expect(shown()).toEqual({ condition: 'fine', records: FORMAT_1, skipped: 0 });
});
