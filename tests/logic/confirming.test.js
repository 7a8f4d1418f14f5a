/** What does and does not show that the motor took a request. */
import { isStopOwed, offers, stopDoubtOf } from '../../src/services/live/state';
import { LinkError } from '../../src/services/radio/port';
import { DIALECTS } from '../../src/simulator/dialect';
import { fates, loaded, LOSE, once, unsubscriptions } from '../support/rig';

const FAILS = new LinkError('failed');
const NO_REPLIES = { ...DIALECTS.recommended, repliesOn: null };

const titles = (rig) => rig.notices.map((notice) => notice.split(':')[0]);
const replacing = (words, others) => ({ rewrite: (json) => json.replace(words, others) });

/** A closed motor that gives no replies and cannot be asked, and whose run has been seen. */
async function closedMinimalMotor() {
  const rig = await loaded({ motor: { dialect: DIALECTS.minimal, positionPct: 10 } });
  await rig.tap('close');
  await rig.clock.advance(10_000);
  return rig;
}

describe('a tap that changes nothing', () => {
  test.each([
    ['open', 100],
    ['close', 0],
  ])('is done for %s where the motor calls its end "stopped"', async (command, positionPct) => {
    const rig = await loaded({ motor: { positionPct, quirks: replacing(/"(open|closed)"/, '"stopped"') } });
    expect(await rig.tap(command)).toBe(true);
    expect(rig.operations).toEqual(['write command']);
  });

  test('is done by the last report of a motor that cannot be asked', async () => {
    const rig = await closedMinimalMotor();
    expect(await rig.tap('close')).toBe(true);
    expect(unsubscriptions(rig)).toEqual([]);
  });

  test('is not done by a report that a damaged one has followed', async () => {
    const rig = await closedMinimalMotor();
    rig.motor.notify('status', {});
    await rig.clock.advance(3000);
    expect(await rig.tap('close')).toBe(false);
    expect(titles(rig)).toEqual(['Close not confirmed']);
  });

  test('is not done by the last report of a motor that has stopped answering', async () => {
    const rig = await loaded({ motor: { dialect: NO_REPLIES, positionPct: 0 } });
    rig.motor.quirks.silent = true;
    expect(await rig.tap('close')).toBe(false);
    expect(titles(rig)).toEqual(['Close not confirmed']);
  });

  test('is not done while the reply that it is owed has not come', async () => {
    const rig = await loaded({ motor: { dialect: DIALECTS.quiet } });
    await rig.tap('autoOn');
    await rig.tap('autoOff');
    rig.motor.quirks.silent = true;
    await rig.tap('stop');
    expect(await rig.tap('stop')).toBe(false);
  });

  test('is not done if its write failed', async () => {
    const rig = await closedMinimalMotor();
    rig.interfere = once('write command', FAILS);
    expect(await rig.tap('close')).toBe(false);
    expect(titles(rig)).toEqual(['Close failed']);
  });

  test('brings no complaint from a motor that says ok and has never reported', async () => {
    const rig = await loaded({ motor: { dialect: DIALECTS.quiet, positionPct: 0 } });
    expect(await rig.tap('close')).toBe(true);
    expect(rig.notices).toEqual([]);
  });
});

describe('an Open', () => {
  test('is confirmed by a changing position under a state word that the app does not know', async () => {
    const rig = await loaded({ motor: { positionPct: 0, quirks: replacing('opening', 'raising') } });
    expect(await rig.tap('open')).toBe(true);
    expect(rig.state).toMatchObject({ status: { state: 'unknown' }, stillSinceMs: null });
  });

  test('that a reporting motor ignores had no effect, and puts no value in doubt', async () => {
    const rig = await loaded({ motor: { quirks: { heartbeatMs: 5000, adjust: () => ({ cmd: 'stop' }) } } });
    await rig.tap('open');
    await rig.clock.advance(5000, () => expect(rig.freshness.status).toBe('current'));
    expect(titles(rig)).toEqual(['Open had no effect']);
    expect(unsubscriptions(rig)).toEqual([]);
  });

  test('that gets no reply has the motor subscribed to again just once', async () => {
    const rig = await loaded({ motor: { dialect: DIALECTS.quiet, quirks: { silent: true } } });
    await rig.tap('open');
    await rig.clock.advance(10_000);
    expect(rig.count('unsubscribe command')).toBe(1);
  });

  test('that waits behind a slow read is given up after its 3 s, not after the read', async () => {
    const rig = await loaded();
    rig.interfere = once('read config', { delayMs: 4500 });
    void rig.actions.readClock();
    await rig.clock.advance(10);
    void rig.actions.move('open');
    await rig.clock.advance(3100);
    expect(titles(rig)).toEqual(['Open timed out']);
  });

  test('that is tapped as the phone is pocketed still reaches the motor', async () => {
    const rig = await loaded({ air: { roundTripMs: 400 } });
    void rig.actions.readClock();
    await rig.clock.advance(10);
    void rig.actions.move('open');
    rig.setAway(true);
    await rig.clock.advance(2000);
    expect(rig.commands).toEqual(['open']);
  });
});

describe('a Stop', () => {
  test('is in doubt as soon as Auto has had its time to go off, and no sooner', async () => {
    const rig = await loaded({ motor: { quirks: { dropsStop: 'afterOk' } } });
    await rig.tap('autoOn');
    void rig.actions.stop();
    await rig.clock.advance(2000);
    expect(stopDoubtOf(rig.state)).toBeNull();
    await rig.clock.advance(1000);
    expect(stopDoubtOf(rig.state)).toBe('unconfirmed');
  });

  test('with no reply is not confirmed at once by a motor that was at rest anyway', async () => {
    const motor = { dialect: NO_REPLIES, delays: { startMs: 1000 }, quirks: { heartbeatMs: 200 } };
    const rig = await loaded({ motor });
    rig.motor.controller.command('open');
    rig.motor.quirks.dropsStop = 'silently';
    expect(await rig.tap('stop')).toBe(false);
  });

  test('is in doubt as soon as a moving motor that said ok has been silent too long', async () => {
    const rig = await loaded({ motor: { quirks: { dropsStop: 'afterOk' } } });
    await rig.tap('open');
    rig.tamper('status', LOSE, Infinity);
    void rig.actions.stop();
    await rig.clock.advance(3000);
    expect(stopDoubtOf(rig.state)).toBe('unconfirmed');
  });

  test('with no reply stays owed for a while after the motor has reached its end', async () => {
    const rig = await loaded({ motor: { dialect: NO_REPLIES, positionPct: 90, quirks: { dropsStop: 'silently' } } });
    await rig.tap('open');
    void rig.actions.stop();
    await rig.clock.until(() => rig.state.status.state === 'open');
    await rig.clock.advance(500);
    expect(isStopOwed(rig.state)).toBe(true);
  });

  test('stays in doubt while an Open before it may still start', async () => {
    const rig = await loaded({ motor: { positionPct: 0, delays: { startMs: 2500 } } });
    void rig.actions.move('open');
    await rig.clock.advance(100);
    rig.motor.quirks.refuseWith = 'BUSY';
    await rig.tap('stop');
    await rig.clock.advance(4000, () => expect(stopDoubtOf(rig.state)).toBe('unconfirmed'));
  });

  test('that follows a lost reply holds up no later tap', async () => {
    const rig = await loaded();
    rig.tamper('command', LOSE);
    void rig.actions.move('open');
    await rig.clock.advance(100);
    void rig.actions.stop();
    await rig.clock.advance(100);
    void rig.actions.move('close');
    await rig.clock.advance(100);
    expect(rig.commands).toEqual(['open', 'stop', 'close']);
  });

  test('of a motor that is known to be still needs no word on leaving', async () => {
    const rig = await closedMinimalMotor();
    void rig.actions.stop();
    rig.live.close();
    await rig.clock.advance(5000);
    expect({ last: rig.commands.at(-1), notices: rig.notices }).toEqual({ last: 'stop', notices: [] });
  });
});

describe('a schedule', () => {
  const save = (rig) => rig.clock.result(rig.actions.saveSchedule({ openTime: '06:00' }));

  test('is not sent if the rest of it cannot be read afresh', async () => {
    const rig = await loaded();
    rig.interfere = once('read schedule', FAILS);
    expect((await save(rig)).trouble).toMatch(/could not be read/);
    expect(rig.heard).toEqual([]);
  });

  test('is not sent with a guess at its switch', async () => {
    const rig = await loaded({ motor: { quirks: replacing('"enabled":false', '"enabled":2') } });
    expect((await save(rig)).trouble).toMatch(/Set the switch too/);
    expect(rig.heard).toEqual([]);
  });

  test('that a Stop cut short does not spoil the next', async () => {
    const rig = await loaded({ air: { mtu: 23 } });
    const dueNow = rig.actions.saveSchedule({ enabled: true, openTime: '12:00' });
    await rig.clock.until(() => rig.operations.includes('write schedule'));
    await rig.tap('stop');
    expect((await dueNow).trouble).toMatch(/after your Stop/);
    expect(fates(await save(rig))).toEqual(['saved']);
  });
});

test('a setpoint is read back where Environment comes rarely but can be read', async () => {
  const rig = await loaded({ motor: { dialect: DIALECTS.minimalReadable, quirks: { environmentEveryMs: 60_000 } } });
  expect(fates(await rig.clock.result(rig.actions.saveThermostat({ setpointC: 26 })))).toEqual(['saved']);
});

describe('the clock', () => {
  test('is waited for where the motor is slow to set it', async () => {
    const rig = await loaded({ motor: { quirks: replacing('T12:', 'T09:') } });
    rig.clock.after(2000, () => (rig.motor.quirks.rewrite = null));
    await rig.clock.result(rig.actions.syncClock());
    expect(rig.clock.wallMs() - rig.state.config.deviceClock.epochMs).toBeLessThan(2000);
  });

  test('is not confirmed if it cannot be read back', async () => {
    const rig = await loaded();
    rig.interfere = (name) => (name === 'read config' ? FAILS : undefined);
    rig.clock.startWallMs += 3_600_000;
    expect(await rig.clock.result(rig.actions.syncClock())).toBe(false);
    expect(titles(rig)).toEqual(['Clock not confirmed']);
  });

  test('is not set after a Stop if the new time would start the motor, and that is said', async () => {
    const rig = await loaded();
    await rig.clock.result(rig.actions.saveSchedule({ enabled: true, openTime: '13:00' }));
    rig.clock.startWallMs += 3_600_000;
    void rig.actions.readClock();
    await rig.clock.advance(10);
    void rig.actions.syncClock();
    await rig.tap('stop');
    expect({ sent: rig.commands, said: titles(rig) }).toEqual({ sent: ['stop'], said: ['Clock not set'] });
  });

  test('is hidden once the firmware has refused it as unsupported', async () => {
    const rig = await loaded({ motor: { quirks: { refusesToWrite: ['setClock'] } } });
    await rig.clock.result(rig.actions.syncClock());
    expect(offers(rig.state, 'deviceClock')).toBe(false);
  });
});
