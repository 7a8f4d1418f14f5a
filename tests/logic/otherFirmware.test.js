/** A firmware with other UUIDs, keys, words and fault codes, for which only the profile and the codec are replaced. */
import { describeFault } from '../../src/motor/profile';
import { ambientOf, blockOf } from '../../src/services/live/state';
import { OtherMotor } from '../support/otherFirmware/OtherMotor';
import { createRig } from '../support/rig';

jest.mock('../../src/motor/profile', () => require('../support/otherFirmware/profile'));
jest.mock('../../src/motor/protocol/codec', () => require('../support/otherFirmware/codec'));

async function connect() {
  let other;
  const rig = createRig({ air: { mtu: 23 }, others: (clock) => [(other = new OtherMotor(clock))] });
  rig.motor.inRange = false;
  rig.services.scanner.want('search');
  await rig.clock.advance(1000);
  void rig.live.open([...rig.scan.nearby.keys()][0]);
  await rig.clock.advance(3000);
  return { rig, other };
}

test('it is found, read and driven', async () => {
  const { rig, other } = await connect();
  expect(rig.state).toMatchObject({
    status: { state: 'closed', positionPct: 0, autoMode: false },
    environment: { ambientTempC: 23.4, batteryPct: 87 },
    config: { name: 'Roof vent', travelTimeS: 30 },
    schedule: { openTime: '07:00' },
    counters: { totalCycles: 412 },
  });
  expect(await rig.tap('open')).toBe(true);
  await rig.clock.advance(3000);
  expect(await rig.tap('stop')).toBe(true);
  expect(rig.state.status).toMatchObject({ state: 'stopped', positionPct: 10 });
  expect(other.heard).toEqual(['{"do":"UP"}', '{"do":"HALT"}']);
});

test('its settings are saved, wherever it keeps them', async () => {
  const { rig, other } = await connect();
  const results = [
    await rig.clock.result(rig.actions.saveThermostat({ setpointC: 26 })),
    await rig.clock.result(rig.actions.saveConfig({ maxOpenPct: 60 })),
    await rig.clock.result(rig.actions.saveSchedule({ enabled: true })),
  ];
  expect(results.flatMap(({ fields }) => fields.map(({ fate }) => fate))).toEqual(['saved', 'saved', 'saved']);
  expect(other.controller.settings).toMatchObject({ setpointC: 26, maxOpenPct: 60, enabled: true });
});

test('its faults and refusals have their meanings', async () => {
  const { rig, other } = await connect();
  other.controller.changeWorld({ ambientC: null });
  await rig.clock.advance(500);
  expect(blockOf(rig.state)).toBe('Fault 706 needs acknowledging');
  expect(describeFault(706).description).toBe('Probe open');
  expect(ambientOf(rig.state)).toBeNull();

  other.controller.changeWorld({ ambientC: 20 });
  await rig.clock.result(rig.actions.acknowledge(706));
  other.isBusy = true;
  await rig.tap('open');
  expect(rig.notices).toEqual(['Open refused: The motor is busy. Try again shortly.']);
});
