import { createServices } from '../../src/services';
import { isCurrent, isDown, isReady, isStopOwed } from '../../src/services/live/state';
import { DIALECTS } from '../../src/simulator/dialect';
import { memoryStorage } from '../support/rig';
import { createBluetoothRig } from './support/bluetoothRig';

const ATT = { exchangeMtu: 0x02, readBlob: 0x0c, discoverServices: 0x10, notification: 0x1b };

/** The app's services over noble, with the motor found by scanning and opened. */
async function openApp(options) {
  const rig = await createBluetoothRig(options);
  const { clock, port } = rig;
  const { scanner, motor, notices } = createServices({ port, clock, storage: memoryStorage() });
  const state = () => motor.store.getState();
  const until = (isTrue) => clock.until(() => isTrue(state()), 60_000);
  const shown = [];
  notices.on(({ title }) => shown.push(title));

  async function find(name) {
    const found = () => [...scanner.store.getState().nearby.values()].find((each) => each.name === name);
    const stopScan = scanner.want('search');
    await until(found);
    const row = found();
    stopScan();
    return row;
  }

  const row = await find(rig.motor.name);
  void motor.open(row.id);
  await until((now) => isReady(now) && now.counters && now.config && isCurrent(now, 'faults'));
  return { ...rig, row, find, state, until, shown, actions: motor.actions, close: () => motor.close() };
}

describe.each([23, 517])('the app over bleno and noble, asking for MTU %i', (mtu) => {
  test('finds, opens, stops, configures and refreshes a motor', async () => {
    const { row, state, until, actions, settled, motor, clock, controller, shown } = await openApp({ mtu });
    expect(row).toMatchObject({ name: 'Roof vent', firmware: '1.4.2' });

    expect(await settled(actions.move('open'))).toBe(true);
    await until(({ status }) => status.state === 'opening' && status.positionPct >= 10);
    expect(await settled(actions.stop())).toBe(true);
    await clock.advance(2_000);
    expect(state().status).toMatchObject({
      state: 'stopped',
      positionPct: Math.round(motor.controller.drive.positionPct),
    });

    await settled(actions.saveConfig({ name: 'North vent', maxOpenPct: 60 }));
    await settled(actions.saveThermostat({ setpointC: 26.5 }));
    await settled(actions.saveSchedule({ openTime: '06:15' }));
    expect(motor.controller.settings).toMatchObject({
      name: 'North vent',
      maxOpenPct: 60,
      setpointC: 26.5,
      openTime: '06:15',
    });
    expect(state()).toMatchObject({
      config: { maxOpenPct: 60 },
      environment: { setpointC: 26.5 },
      schedule: { openTime: '06:15' },
    });

    motor.controller.counters.totalCycles = 9_000;
    await settled(actions.refresh());
    expect(state().counters.totalCycles).toBe(9_000);
    expect(controller.attOpcodes).toEqual(
      expect.arrayContaining([ATT.exchangeMtu, ATT.discoverServices, ATT.notification]),
    );
    expect(shown.filter((title) => !/saved/i.test(title))).toEqual([]);
  });

  test('loads a fault list that takes several long reads', async () => {
    const prepare = (motor) => {
      for (let code = 100; code < 140; code++) motor.controller.raiseFault(code);
    };
    const { state, controller } = await openApp({ mtu, prepare });
    expect(state().faults).toHaveLength(40);
    expect(controller.attOpcodes).toContain(ATT.readBlob);
  });

  test('gets live reports again after the motor drops the link in the middle of a run', async () => {
    const { until, actions, settled, radio, state } = await openApp({ mtu });
    await settled(actions.move('open'));
    radio.dropLinks();
    await until(isDown);
    await settled(actions.reconnect());
    await until(({ status }) => status?.positionPct >= 20);
    expect(await settled(actions.stop())).toBe(true);
    await until(({ status }) => status.state === 'stopped');
    expect(isStopOwed(state())).toBe(false);
  });
});

test.each(['repliesOnStatus', 'minimal', 'minimalReadable'])('the app drives a %s firmware', async (dialect) => {
  const { actions, settled, until, motor, shown } = await openApp({ mtu: 23, motor: { dialect: DIALECTS[dialect] } });
  expect(await settled(actions.move('open'))).toBe(true);
  await until(({ status }) => status?.positionPct >= 10);
  expect(await settled(actions.stop())).toBe(true);
  await until(({ status }) => status.state === 'stopped');
  await settled(actions.saveConfig({ maxOpenPct: 60 }));
  expect(motor.controller.settings.maxOpenPct).toBe(60);
  expect(shown.filter((title) => !/saved/i.test(title))).toEqual([]);
});

test('a renamed motor advertises its new name, of the longest length, once the phone has left', async () => {
  const { actions, settled, close, find } = await openApp();
  await settled(actions.saveConfig({ name: 'Greenhouse ridge 20c' }));
  close();
  expect(await find('Greenhouse ridge 20c')).toMatchObject({ firmware: '1.4.2' });
});

test('reports that outrun the radio are thinned, so that the end of a run does not arrive behind a backlog', async () => {
  const { actions, settled, clock, state, motor } = await openApp({ mtu: 23, motor: { statusHz: 50 } });
  await settled(actions.move('open'));
  await clock.until(() => motor.controller.state === 'open', 60_000);
  await clock.advance(200);
  expect(state().status.state).toBe('open');
});

test('the motor says that it is advertising again after the phone has left', async () => {
  const { radio, close, clock } = await openApp();
  const events = [];
  radio.events.on((text) => events.push(text));
  close();
  await clock.advance(1_000);
  expect(events).toEqual(['Disconnected', 'Advertising as "Roof vent"']);
});

test('where the system controls the advertisement, the motor has no tag and is still driven', async () => {
  const { row, actions, settled, until } = await openApp({ ownsLink: false });
  expect(row).toMatchObject({ name: 'Roof vent', firmware: null });
  expect(await settled(actions.move('open'))).toBe(true);
  await until(({ status }) => status.state === 'open');
});
