import { buildReport } from '../../src/services/report';
import { createRig, MOTOR_ID } from '../support/rig';

function reportOf({ services, state, timers }, { name = 'Coop door', withLinkLog = false } = {}) {
  return buildReport({
    motor: { name, id: MOTOR_ID, firmware: '1.3.0' },
    live: state,
    history: services.motor.history.store.getState(),
    link: withLinkLog ? services.linkLog.snapshot() : null,
    nowMs: timers.now(),
    wallMs: timers.wallMs(),
  }).text;
}

async function run(rig, command, ms = 14_000) {
  void rig.actions.move(command);
  await rig.clock.advance(ms);
}

const connected = (motor) => createRig({ motor: { settings: { travelTimeS: 12 }, ...motor } }).connect();

test('a report names the motor and gives its verdict, faults, settings, counters and runs', async () => {
  const rig = await connected({ mechanics: { tightPlace: { atPct: 62, widthPct: 8, rise: 0.55 } } });
  await run(rig, 'open');
  await run(rig, 'close');
  rig.motor.controller.raiseFault(21);
  await rig.clock.advance(1000);

  const text = reportOf(rig);
  expect(text).toContain(`Motor report: Coop door\nID: ${MOTOR_ID}\nFirmware: 1.3.0\n`);
  expect(text).toMatch(/^NOW: Tight at 6[1-3] %, both directions$/m);
  expect(text).toMatch(/^- Fault 21: Solar charging failed\. Raised \d{4}-/m);
  expect(text).toMatch(/^SETTINGS\n(.+\n)*Travel time: 12 s\n(.+\n)*Overcurrent threshold: 4000 mA$/m);
  expect(text).toMatch(/^Total run time: \d+ s \(3 h \d+ min\)$/m);
  expect(text).toMatch(/^RUNS SEEN: 2\nRun 1, .*Opening, 0 % to 100 %\n(.+\n)+Run 2, .*Closing/m);
  expect(text).not.toMatch(/LINK LOG|undefined|null|NaN|\.\./);
});

test('the Link log is added when wanted, oldest first, to the millisecond and with damage', async () => {
  const rig = await connected();
  await run(rig, 'open', 500);
  rig.services.linkLog.damaged('status', '{"st":\0', 'not JSON');

  const log = reportOf(rig, { withLinkLog: true }).split('LINK LOG')[1];
  expect(log).toMatch(/^\d\d:\d\d:\d\d\.\d{3} sent command \{"cmd":"open"\}\n(.+\n)*.+received command \{"ok":true\}/m);
  expect(log).toMatch(/received status \{"st":\\x00 \(Damaged: not JSON\)\n$/);
});

test('values from before a lost link are marked as last known', async () => {
  const rig = await connected();
  expect(reportOf(rig)).not.toContain('last known');
  rig.motor.inRange = false;
  rig.radio.dropLinks();
  await rig.clock.advance(1000);
  expect(reportOf(rig)).toMatch(
    /^Active faults: 0 \(last known\)\n.*^Battery: \d+ % \(last known\)$.*^Setpoint: [^\n]+ \(last known\)$/ms,
  );
});

test('what was never read is not reported as fine', () => {
  const text = reportOf(createRig());
  expect(text).toContain('Active faults: not read');
  expect(text).toContain('SETTINGS\nNot read.');
  expect(text).not.toMatch(/undefined|null|NaN/);
});

test('a setting that the firmware lacks is left out', async () => {
  const text = reportOf(await connected({ lacks: ['maxOpenPct'] }));
  expect(text).toContain('Travel time');
  expect(text).not.toContain('Maximum opening');
});

test.each(['\n', '\r', '\u2028', '\u2029', '\u0085', '\u202e'])(
  "a motor's name can neither add a line nor turn the text round with %j",
  (character) => {
    const text = reportOf(createRig(), { name: `x${character}NOW: Runs freely` });
    expect(text.match(/^NOW/gm)).toHaveLength(1);
    expect(text.split('\n')[0]).toMatch(/^Motor report: x[ -~]+NOW: Runs freely$/);
  },
);

test('it opens with what was found, what was changed and how the motor is now', async () => {
  const rig = await connected();
  const { mechanics } = rig.motor.controller.drive;
  await run(rig, 'open', 7_200);
  mechanics.jammed = true;
  await rig.clock.advance(3_000);
  expect(reportOf(rig)).toMatch(/^NOW: Tripped at \d+ %, opening$/m);

  mechanics.jammed = false;
  void rig.actions.acknowledge(12);
  await rig.clock.advance(2_000);
  await run(rig, 'close');
  expect(reportOf(rig)).toContain('Fault 12 was acknowledged. No run has passed its place since.');
  void rig.actions.saveConfig({ overcurrentMa: 2700 });
  await rig.clock.advance(2_000);
  await run(rig, 'open');
  await run(rig, 'close');

  const [, found, changed, now] = reportOf(rig).split('\n\n');
  expect(found).toMatch(/^FOUND\nFault 12: Overcurrent, opening at \d+ %\.\nTripped .+ No longer seen, since run 3\.$/);
  expect(changed).toBe('CHANGED\nOvercurrent threshold: from 4000 mA to 2700 mA');
  expect(now).toMatch(/^NOW: Runs freely\n.+\nActive faults: 0\nMotor: closed/);
});

test('a fault with an unreadable code is reported, and a cut list is not taken for whole', async () => {
  const { services, state, timers } = await connected();
  const faults = [{ code: 21, raisedAt: null, acknowledged: false }];
  const text = reportOf({ services, timers, state: { ...state, faults, unreadableFaults: 1, isFaultListCut: true } });
  expect(text).toMatch(/^Active faults: at least 2\n- Fault 21.+\n- Fault with an unreadable code\.$/m);
});
