import { createServices } from '../../src/services';
import { createSite } from '../../src/simulator/site';
import { createRig, memoryStorage } from '../support/rig';
import { VirtualClock } from '../support/VirtualClock';

async function runToEnd(clock, { actions, history }, command) {
  const { runCount } = history.store.getState();
  void actions.move(command);
  await clock.until(() => history.store.getState().runCount > runCount, 400_000);
  await clock.advance(1_000);
  return history.store.getState().verdict;
}

test.each([
  ['Roof vent', 'Runs freely'],
  ['Coop door', 'Tight at 62 %, both directions'],
  ['Skylight', 'Runs freely'],
])('the demo tests %s with an Open and a Close', async (name, headline) => {
  const clock = new VirtualClock();
  const { motors, radio } = createSite(clock);
  const { motor } = createServices({ port: radio, clock, storage: memoryStorage() });
  void motor.open(motors.find((it) => it.name === name).id);
  await clock.advance(5_000);
  expect(motor.history.store.getState().verdict).toMatchObject({ level: 'unknown', next: { action: 'open' } });
  expect((await runToEnd(clock, motor, 'open')).next.action).toBe('close');
  expect((await runToEnd(clock, motor, 'close')).headline).toBe(headline);
});

test.each([
  ['presses, starts softly and creeps', 20, { pressMs: 700, softStartMs: 1500, brakingPct: 8 }],
  ['reports in coarse steps and loses reports', 40, { positionStepPct: 5, currentStepMa: 100, lostReports: 0.2 }],
  ['is slow and reports only changes', 300, { reportsOnChange: true }],
  ['is slow and reports only steps of 5', 300, { reportsOnChange: true, positionStepPct: 5 }],
])('a healthy motor that %s is found healthy through the link', async (_, travelTimeS, mechanics) => {
  const { clock, live } = await createRig({ motor: { settings: { travelTimeS, maxRunS: 600 }, mechanics } }).connect();
  await runToEnd(clock, live, 'open');
  expect(await runToEnd(clock, live, 'close')).toMatchObject({ level: 'healthy', findings: [] });
});

test.each([12, 60, 300])('a jam is found on a motor of %i s that reports only changes', async (travelTimeS) => {
  const { clock, live, motor } = await createRig({
    motor: { settings: { travelTimeS, maxRunS: 600 }, mechanics: { reportsOnChange: true } },
  }).connect();
  const { drive } = motor.controller;
  void live.actions.move('open');
  await clock.until(() => drive.positionPct >= 40, 200_000);
  drive.mechanics.jammed = true;
  await clock.advance(5_000);
  expect(live.history.store.getState().verdict.findings[0]).toMatchObject({
    kind: 'stall',
    positionPct: expect.closeTo(40, -1),
  });
});

test('a position that runs backwards is said to disagree with the state, and gets no all-clear', async () => {
  const { clock, live } = await createRig({ motor: { quirks: { positionRunsBackwards: true } } }).connect();
  await runToEnd(clock, live, 'open');
  expect(await runToEnd(clock, live, 'close')).toMatchObject({ headline: 'Position and state disagree', next: null });
  expect(live.history.store.getState()).toMatchObject({ positionDisagrees: true, suggestions: [] });
});
