/** The link's finer habits, each with the case that needs it. */
import { isCurrent, isKnownMoving, isStopOwed, mayBeMoving, stopDoubtOf } from '../../src/services/live/state';
import { TIME_LIMITS } from '../../src/services/timeLimits';
import { DIALECTS } from '../../src/simulator/dialect';
import {
  createRig,
  fates,
  lateBy,
  loaded,
  LOSE,
  MOTOR_ID,
  once,
  raiseFaults,
  unsubscriptions,
  uuidOf,
} from '../support/rig';

/** Fails if Status is grey at any moment of this time. */
const expectCurrentFor = (rig, ms) => rig.clock.advance(ms, () => expect(isCurrent(rig.state, 'status')).toBe(true));

describe('a subscription stays on', () => {
  test('during a run, whatever is refreshed or damaged', async () => {
    const rig = await loaded({ motor: { statusHz: 1 } });
    await rig.tap('open');
    await rig.clock.result(rig.actions.refresh());
    rig.tamper('status', ([packet]) => ({ packets: [packet.subarray(3)] }));
    await expectCurrentFor(rig, 5000);
    expect(unsubscriptions(rig)).toEqual([]);
  });

  test('when a command overtakes a Refresh, and its report is still to come', async () => {
    const rig = await loaded({ air: { roundTripMs: 200 }, motor: { delays: { startMs: 2500 } } });
    void rig.actions.refresh();
    expect(await rig.tap('open')).toBe(true);
    expect(unsubscriptions(rig)).not.toContain('unsubscribe status');
  });

  test('when a command overtakes the check of a long silence', async () => {
    const dialect = { ...DIALECTS.minimal, reportsOnSubscription: true };
    const rig = await loaded({ air: { roundTripMs: 1000 }, motor: { dialect, delays: { startMs: 2500 } } });
    await rig.clock.until(() => rig.count('subscribe status') === 1, 120_000);
    await rig.clock.until(() => rig.count('subscribe faults') === 1);
    await rig.clock.advance(TIME_LIMITS.restingSilence + 1500);
    expect(await rig.tap('open')).toBe(true);
    expect(rig.count('unsubscribe status')).toBe(1);
  });

  test('when a Stop has waited behind a long read, with a Refresh behind it', async () => {
    const motor = { dialect: DIALECTS.minimal, statusHz: 1, quirks: { statusOnTick: true } };
    const rig = await loaded({ air: { mtu: 23, roundTripMs: 300 }, motor });
    await rig.tap('autoOn');
    void rig.actions.readClock();
    void rig.actions.refresh();
    void rig.actions.stop();
    await rig.clock.until(() => !rig.motor.controller.autoMode);
    await rig.clock.advance(1000);
    expect(unsubscriptions(rig)).not.toContain('unsubscribe status');
  });

  test('when an acknowledgement has waited over 5 s for its turn', async () => {
    const motor = { dialect: DIALECTS.minimal, quirks: { clearDelayMs: 1000 } };
    const rig = await loaded({ air: { mtu: 23, roundTripMs: 1000 }, motor });
    rig.motor.controller.raiseFault(21);
    await rig.clock.advance(10_000);
    void rig.actions.refresh();
    await rig.clock.until(() => rig.count('subscribe environment') === 1);
    rig.interfere = once('write command', { delayMs: 3000 });
    await rig.clock.result(rig.actions.acknowledge(21));
    expect(rig.state.faults).toEqual([]);
    expect(unsubscriptions(rig)).not.toContain('unsubscribe faults');
  });

  test('while a long message is arriving, and is not read either', async () => {
    const rig = await loaded({ air: { mtu: 23, packetGapMs: 200 }, motor: { dialect: DIALECTS.quiet } });
    rig.motor.quirks.silent = true;
    raiseFaults(rig.motor, 12);
    rig.motor.quirks.silent = false;
    rig.motor.controller.raiseFault(12);
    await rig.clock.advance(1500);
    void rig.actions.refresh();
    void rig.actions.acknowledge(100);
    await rig.clock.advance(7500);
    expect(rig.operations.filter((name) => name.endsWith('faults'))).toEqual([]);
    await rig.clock.until(() => rig.state.faults.length >= 12);
  });
});

describe('a read', () => {
  test('that began before a save does not pass for what the motor made of it', async () => {
    const rig = await loaded({ air: { mtu: 23 } });
    rig.motor.controller.settings.overcurrentMa = 3000;
    void rig.actions.readClock();
    await rig.clock.advance(10);
    const saving = rig.actions.saveConfig({ overcurrentMa: 5000 });
    void rig.actions.move('open');
    expect(fates(await rig.clock.result(saving))).toEqual(['accepted']);
  });

  test('gives way to what has been notified meanwhile', async () => {
    const rig = await loaded({ air: { mtu: 23 }, motor: { dialect: DIALECTS.quiet } });
    raiseFaults(rig.motor, 4);
    await rig.clock.advance(2000);
    void rig.actions.refresh();
    await rig.clock.until(() => rig.operations.includes('read faults'));
    await rig.clock.advance(60);
    rig.motor.controller.raiseFault(12);
    await rig.clock.advance(2000);
    expect(rig.state.faults).toHaveLength(5);
  });

  test('is not spoilt by a reply that comes on its channel meanwhile', async () => {
    const dialect = { ...DIALECTS.minimalReadable, repliesOn: 'status' };
    const rig = await loaded({ air: { mtu: 23 }, motor: { dialect } });
    rig.interfere = (name) => void (name === 'read status' && rig.motor.notify('status', { ok: true }));
    await rig.clock.result(rig.actions.refresh());
    expect(rig.notices).toEqual([]);
  });

  test('that begins with the rest of an earlier one starts again, and counts no damage', async () => {
    const rig = createRig({ motor: { dialect: DIALECTS.quiet } });
    raiseFaults(rig.motor, 8);
    await rig.connect();
    await rig.clock.advance(3000);
    expect(rig.state.faults).toHaveLength(8);
    expect(rig.services.linkLog.snapshot().dropped).toBe(0);
  });

  test('goes during a run if it is known to be short', async () => {
    const rig = await loaded({ air: { mtu: 100 } });
    await rig.tap('open');
    await rig.clock.result(rig.actions.readClock(), 1000);
    expect(rig.count('read config')).toBe(1);
  });

  test('that is long waits for the run to end, and a save meanwhile is accepted', async () => {
    const rig = await loaded({ air: { mtu: 23 } });
    await rig.tap('open');
    expect(fates(await rig.clock.result(rig.actions.saveConfig({ maxRunS: 90 }), 7000))).toEqual(['accepted']);
    expect(fates(await rig.clock.result(rig.actions.saveSchedule({ enabled: true }), 7000))).toEqual(['accepted']);
    expect(rig.operations.filter((name) => name.startsWith('read'))).toEqual([]);
    await rig.clock.advance(20_000);
    expect(rig.state).toMatchObject({ config: { maxRunS: 90 }, schedule: { enabled: true } });
  });

  test('of a long fault list is not repeated at rest', async () => {
    const rig = createRig({ motor: { dialect: DIALECTS.quiet } });
    raiseFaults(rig.motor, 30);
    await rig.connect();
    await rig.clock.advance(5000);
    rig.operations.length = 0;
    await rig.clock.advance(120_000);
    expect(rig.count('read faults')).toBe(0);
  });

  test('does not wait for ever for a motor that fell silent during a run', async () => {
    const rig = await loaded({ air: { mtu: 23 }, motor: { dialect: DIALECTS.quiet } });
    await rig.tap('open');
    rig.motor.quirks.silent = true;
    void rig.actions.readClock();
    await rig.clock.until(() => rig.count('read config') > 0, 60_000);
  });

  test('is all that is repeated while a moving motor stays silent', async () => {
    const rig = await loaded({ air: { mtu: 23 }, motor: { dialect: DIALECTS.minimalReadable } });
    await rig.tap('open');
    rig.motor.quirks.silent = true;
    await rig.clock.advance(20_000);
    expect(rig.count('unsubscribe status')).toBe(1);
    expect(rig.state.status.positionPct).toBeGreaterThan(40);
  });

  test('that only shows a subscription to have got through is a short one, and none during a run', async () => {
    const rig = createRig({ air: { mtu: 23 }, motor: { dialect: DIALECTS.quiet } });
    raiseFaults(rig.motor, 4);
    await rig.connect();
    expect(rig.count('read faults')).toBe(2);

    const moving = createRig({ air: { mtu: 23 }, motor: { dialect: DIALECTS.quiet } });
    moving.motor.controller.command('open');
    void moving.live.open(MOTOR_ID);
    await moving.clock.until(() => isKnownMoving(moving.state));
    moving.operations.length = 0;
    await moving.clock.advance(5000);
    expect(moving.operations.filter((name) => name.startsWith('read'))).toEqual([]);
  });
});

describe('a report that only happens to follow subscribing again', () => {
  test('does not let the next operation go early', async () => {
    const rig = await loaded({ air: { roundTripMs: 400 }, motor: { dialect: DIALECTS.quiet } });
    rig.motor.controller.changeWorld({ inputClose: true });
    void rig.actions.refresh();
    await rig.clock.until(() => rig.operations.includes('subscribe status'));
    rig.motor.controller.changeWorld({ inputClose: false });
    await rig.clock.advance(700);
    expect(rig.operations.at(-1)).toBe('subscribe status');
  });

  test('is not taken for a habit of answering', async () => {
    const rig = await loaded({ motor: { dialect: DIALECTS.quiet } });
    await rig.clock.advance(2000);
    void rig.actions.refresh();
    await rig.clock.until(() => rig.operations.includes('subscribe faults'));
    await rig.clock.advance(100);
    rig.motor.controller.changeWorld({ ambientC: null, batteryPct: 50 });
    await rig.clock.advance(500);
    await expectCurrentFor(rig, 120_000);
  });
});

describe('silence during a run is measured against', () => {
  test("the motor's own rhythm", async () => {
    const rig = await loaded({ motor: { statusHz: 0.5 } });
    await rig.tap('open');
    await rig.clock.advance(5000);
    rig.tamper('status', lateBy(1500));
    await expectCurrentFor(rig, 8000);
  });

  test('the time that one step of position takes', async () => {
    const rig = await loaded({ motor: { statusHz: 1 / 3, settings: { travelTimeS: 300, maxRunS: 600 } } });
    await rig.tap('open');
    await expectCurrentFor(rig, 10_000);
  });
});

test('a motor that reports only every fifth percent is given the time for that', async () => {
  const mechanics = { reportsOnChange: true, positionStepPct: 5 };
  const rig = await loaded({ motor: { mechanics, settings: { travelTimeS: 300, maxRunS: 600 } } });
  await rig.tap('open');
  await rig.clock.until(() => rig.state.status.positionPct > 0);
  await expectCurrentFor(rig, 60_000);
});

test('one slow write does not make a later tap wait out its time behind a subscription', async () => {
  const rig = await loaded();
  rig.interfere = once('write command', { delayMs: 2000 });
  await rig.tap('stop');
  void rig.actions.refresh();
  expect(await rig.tap('open')).toBe(true);
  expect(rig.notices).toEqual([]);
});

describe('a reply', () => {
  test("has its 3 s from when the write left the system's queue", async () => {
    const rig = await loaded({ motor: { delays: { startMs: 2500 }, quirks: { replyDelayMs: 1500 } } });
    rig.interfere = once('write command', { delayMs: 2000 });
    expect(await rig.tap('open')).toBe(true);
    expect(rig.notices).toEqual([]);
  });

  test('is missed after 3 s also while an earlier one is owed', async () => {
    const rig = await loaded();
    await rig.tap('stop');
    rig.tamper('command', LOSE);
    await rig.tap('autoOn');
    rig.motor.quirks.silent = true;
    await rig.clock.result(rig.actions.move('open'), 3500);
    expect(rig.notices).toEqual([expect.stringMatching(/^Open timed out/)]);
  });

  test('is heard again after the motor has forgotten only that subscription', async () => {
    const rig = await loaded();
    rig.motor.setNotifying(uuidOf('command'), false);
    await rig.tap('autoOn');
    await rig.clock.advance(6000);
    rig.motor.quirks.refuseWith = 'BUSY';
    await rig.tap('open');
    expect(rig.notices).toEqual([expect.stringMatching(/^Open refused/)]);
  });

  test('that was promised and has never come is waited for only once', async () => {
    const rig = createRig({ motor: { dialect: { ...DIALECTS.recommended, repliesOn: null } } });
    rig.motor.characteristics[0].abilities = ['write', 'notify'];
    await rig.connect();
    await rig.tap('autoOn');
    await rig.clock.advance(10_000);
    expect(await rig.clock.result(rig.actions.move('open'), 500)).toBe(true);
  });

  test('that was not promised still outranks a read that gives back the write', async () => {
    const quirks = { readsBackLastWrite: true, refuseWith: 'RANGE', replyDelayMs: 300 };
    const rig = await loaded({ motor: { dialect: DIALECTS.repliesOnStatus, quirks } });
    expect(fates(await rig.clock.result(rig.actions.saveConfig({ maxOpenPct: 60 })))).toEqual(['kept']);
  });
});

describe('a run', () => {
  test('too short for any Status to show it moving is still counted', async () => {
    const rig = await loaded({ motor: { statusHz: 0.5, positionPct: 99, quirks: { statusOnTick: true } } });
    await rig.tap('open');
    await rig.clock.advance(1000);
    expect(rig.state.counters.totalCycles).toBe(413);
  });

  test('that was asked for just before the link dropped is still awaited by the next connection', async () => {
    const rig = await loaded({ motor: { delays: { startMs: 2500 } } });
    void rig.actions.move('open');
    await rig.clock.advance(100);
    rig.radio.dropLinks();
    void rig.actions.reconnect();
    await rig.clock.advance(5000, () => expect(mayBeMoving(rig.state)).toBe(true));
  });

  test('that is about to start is not called off by the Status from before it', async () => {
    const rig = await loaded({ motor: { dialect: DIALECTS.minimalReadable, delays: { startMs: 1000 } } });
    void rig.actions.move('open');
    await rig.clock.advance(200);
    rig.motor.quirks.refuseWith = 'BUSY';
    expect(await rig.tap('close')).toBe(false);
  });

  test('down to a lowered limit confirms an Open', async () => {
    const rig = await loaded({ motor: { positionPct: 90, settings: { maxOpenPct: 20 } } });
    expect(await rig.tap('open')).toBe(true);
    expect(rig.state.status.state).toBe('closing');
  });
});

describe('a Stop', () => {
  test('to a motor that gives no replies is taken as soon as it halts part of the way', async () => {
    const rig = await loaded({ motor: { dialect: DIALECTS.minimal } });
    await rig.tap('open');
    await rig.clock.advance(2000);
    expect(await rig.clock.result(rig.actions.stop(), 200)).toBe(true);
  });

  test('sent before a slow set-up has ended is judged once it has', async () => {
    const rig = createRig({ motor: { dialect: DIALECTS.quiet } });
    rig.interfere = once('read faults', { delayMs: 15_000 });
    void rig.live.open(MOTOR_ID);
    await rig.clock.until(() => rig.state.phase === 'up');
    expect(await rig.tap('stop')).toBe(true);
    expect(rig.notices).toEqual([]);
  });

  test('is not defied by the run that a later tap starts, although no Status showed the rest between', async () => {
    const rig = await loaded({ motor: { positionPct: 50, quirks: { replyDelayMs: 1000 } } });
    await rig.tap('open');
    rig.tamper('status', LOSE);
    void rig.actions.stop();
    await rig.clock.advance(2000);
    void rig.actions.move('close');
    await rig.clock.advance(5000, () => expect(stopDoubtOf(rig.state)).toBeNull());
    expect(rig.notices).toEqual([]);
  });

  test('before a start is not defied by the run that a wired input starts', async () => {
    const rig = await loaded({ motor: { delays: { startMs: 1000 } } });
    void rig.actions.move('open');
    await rig.clock.advance(200);
    await rig.tap('stop');
    rig.motor.controller.changeWorld({ inputOpen: true });
    await rig.clock.advance(10_000, () => expect(isStopOwed(rig.state)).toBe(false));
    expect(rig.state.status.state).toBe('opening');
  });

  test('that is dropped by a motor which gives no replies is not confirmed by a Status from before it restarted', async () => {
    const rig = await loaded({ motor: { dialect: DIALECTS.minimalReadable, quirks: { dropsStop: 'silently' } } });
    rig.motor.restart();
    rig.motor.controller.command('open');
    expect(await rig.tap('stop')).toBe(false);
    expect(stopDoubtOf(rig.state)).toBe('unconfirmed');
  });

  test('that a silent motor never answered stays in doubt, although its last Status was at rest', async () => {
    const rig = await loaded({ air: { roundTripMs: 400 } });
    rig.motor.quirks.silent = true;
    await rig.tap('stop');
    await rig.clock.advance(20_000, () => expect(stopDoubtOf(rig.state)).toBe('unconfirmed'));
  });
});

test('stored values are read again once a motor that had stopped answering is back', async () => {
  const rig = await loaded();
  rig.motor.quirks.silent = true;
  await rig.clock.advance(60_000);
  rig.motor.controller.settings.maxRunS = 99;
  rig.motor.quirks.silent = false;
  await rig.clock.advance(60_000);
  expect(rig.state.config.maxRunS).toBe(99);
});
