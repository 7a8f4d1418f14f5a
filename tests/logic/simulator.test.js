import { obey, reportOf } from '../../src/simulator/firmware';
import { MotorController } from '../../src/simulator/MotorController';
import { VirtualClock } from '../support/VirtualClock';

function bench(options) {
  const clock = new VirtualClock();
  const seen = [];
  const motor = new MotorController(clock, options, () => seen.push(reportOf(motor, 'status')));
  const states = () => seen.map(({ st }) => st).filter((state, index, all) => state !== all[index - 1]);
  return { clock, motor, seen, states };
}

test('it travels in its travel time, with a surge, to its limit, and counts the run', async () => {
  const { clock, motor, seen } = bench({ settings: { maxOpenPct: 60 } });
  motor.command('open');
  expect(await clock.until(() => motor.state === 'open')).toBeCloseTo(18_000, -2);
  expect(seen[0].mA).toBeGreaterThan(1.5 * seen[20].mA);
  expect(Math.max(...seen.map(({ pos }) => pos))).toBe(60);
  expect(motor.counters.openCycles).toBe(207);
  expect(motor.counters.lastOpDurationS).toBe(18);
});

test('the same seed gives the same run', async () => {
  const currents = async (seed) => {
    const { clock, motor, seen } = bench({ seed });
    motor.command('open');
    await clock.advance(2000);
    return seen.map(({ mA }) => mA);
  };
  expect(await currents(5)).toEqual(await currents(5));
  expect(await currents(5)).not.toEqual(await currents(6));
});

test('it stops before it reverses, and a Stop in the pause holds', async () => {
  const { clock, motor, states } = bench({ positionPct: 50 });
  for (const [action, ms] of [
    ['close', 1000],
    ['open', 1000],
    ['close', 100],
    ['stop', 2000],
  ]) {
    motor.command(action);
    await clock.advance(ms);
  }
  expect(states()).toEqual(['closing', 'stopped', 'opening', 'stopped']);
});

test('above a lowered limit, its next move closes to the limit', async () => {
  const { clock, motor } = bench({ positionPct: 100 });
  obey(motor, 'config', { maxOpenPct: 70 });
  motor.command('open');
  await clock.advance(20_000);
  expect(reportOf(motor, 'status')).toMatchObject({ st: 'open', pos: 70 });
});

test.each([
  [{ jammed: true }, 12],
  [{ slowness: 3 }, 10],
])('%j trips fault %i, which refuses motion until acknowledged', async (mechanics, code) => {
  const { clock, motor } = bench({ mechanics });
  motor.command('open');
  await clock.until(() => motor.state === 'fault', 61_000);
  expect([...motor.faults.keys()]).toEqual([code]);
  expect(obey(motor, 'command', { cmd: 'close' })).toBe('FAULT');
  obey(motor, 'command', { cmd: 'ackFault', code });
  expect(obey(motor, 'command', { cmd: 'close' })).toBeNull();
});

test('the schedule wins over temperature for its minute, and a wired input moves it', async () => {
  const { clock, motor, states } = bench({ settings: { enabled: true, openTime: '12:01' }, world: { ambientC: 5 } });
  motor.time = { epochMs: clock.wallMs(), offsetMin: 0 };
  motor.autoMode = true;
  await clock.advance(119_000);
  expect(states()).toEqual(['closed', 'opening', 'open']);
  await clock.advance(40_000);
  motor.autoMode = false;
  motor.changeWorld({ inputOpen: true });
  expect(states().slice(3)).toEqual(['closing', 'closed', 'opening']);
});

test('a write is applied whole or not at all', () => {
  const { motor } = bench({ world: { batteryPct: 8 } });
  expect(obey(motor, 'config', { maxOpenPct: 50, travelTimeS: 61 })).toBe('RANGE');
  expect(obey(motor, 'config', { maxOpenPct: 50, colour: 'red' })).toBe('UNSUPPORTED');
  expect(obey(motor, 'schedule', { enabled: true, openTime: '25:00' })).toBe('RANGE');
  expect(obey(motor, 'command', { cmd: 'stop', id: 1 })).toBe('UNSUPPORTED');
  expect(obey(motor, 'command', { cmd: 'open' })).toBe('LOW_BATT');
  expect(motor.settings.maxOpenPct).toBe(100);
});
