/** A Stop is owed until the motor has shown that it took it. */
import { isStopOwed, mayBeMoving, stopDoubtOf } from '../../src/services/live/state';
import { DIALECTS } from '../../src/simulator/dialect';
import { createRig, LOSE } from '../support/rig';

describe.each(Object.keys(DIALECTS))('on a %s motor', (name) => {
  async function connect(air) {
    const rig = await createRig({ air, motor: { dialect: DIALECTS[name], positionPct: 50 } }).connect();
    await rig.clock.advance(20 * rig.radio.air.roundTripMs + 4000);
    return rig;
  }

  /** Gives the moments, from now on, at which no doubt was shown. */
  function watchDoubt(rig) {
    const gaps = [];
    rig.live.store.subscribe((state) => stopDoubtOf(state) ?? gaps.push(rig.clock.now()));
    return gaps;
  }

  test.each([1000, 2500])('a Stop refused before a start %i ms late is not confirmed by the rest', async (startMs) => {
    const rig = await connect();
    rig.motor.controller.delays.startMs = startMs;
    void rig.actions.move('open');
    await rig.clock.advance(200);
    expect(mayBeMoving(rig.state)).toBe(true);
    rig.motor.quirks.refuseWith = 'BUSY';
    expect(await rig.tap('stop')).toBe(false);
    const gaps = watchDoubt(rig);
    await rig.clock.advance(6000);
    expect(rig.state.status.state).toBe('opening');
    expect(gaps).toEqual([]);
  });

  test('a Stop taken before a late start is confirmed, and nothing is said of the Open', async () => {
    const rig = await connect();
    rig.motor.controller.delays.startMs = 1000;
    void rig.actions.move('open');
    await rig.clock.advance(200);
    expect(await rig.tap('stop')).toBe(true);
    await rig.clock.advance(6000);
    expect(mayBeMoving(rig.state)).toBe(false);
    expect(rig.notices).toEqual([]);
  });

  test('the pause before reversing counts as moving, and confirms no Stop', async () => {
    const rig = await connect();
    rig.motor.controller.delays.reverseMs = 2000;
    await rig.tap('close');
    void rig.actions.move('open');
    await rig.clock.advance(200);
    expect(rig.state.status.state).toBe('stopped');
    expect(mayBeMoving(rig.state)).toBe(true);

    rig.motor.quirks.refuseWith = 'BUSY';
    expect(await rig.tap('stop')).toBe(false);
    const gaps = watchDoubt(rig);
    await rig.clock.advance(6000);
    expect(gaps).toEqual([]);
  });

  test('the doubt ends once the motor has run to its end and stayed there', async () => {
    const rig = await connect();
    await rig.tap('open');
    rig.motor.quirks.refuseWith = 'BUSY';
    await rig.tap('stop');
    await rig.clock.until(() => rig.state.status.state === 'open');
    expect(stopDoubtOf(rig.state)).toBe('unconfirmed');
    await rig.clock.advance(1750);
    expect(isStopOwed(rig.state)).toBe(false);
  });

  test('the doubt stays while Auto is still on', async () => {
    const rig = await connect();
    await rig.tap('autoOn');
    rig.motor.quirks.refuseWith = 'BUSY';
    expect(await rig.tap('stop')).toBe(false);
    await rig.clock.advance(60_000);
    expect(stopDoubtOf(rig.state)).toBe('unconfirmed');
  });

  test.each([true, false])(
    'a wired start just after a good Stop is no alarm, with the input shown: %s',
    async (isShown) => {
      const rig = await connect();
      await rig.tap('open');
      await rig.clock.advance(1000);
      expect(await rig.tap('stop')).toBe(true);
      await rig.clock.advance(500);
      if (!isShown) rig.motor.quirks.rewrite = (json) => json.replace('[1,0]', '[0,0]');
      rig.motor.controller.changeWorld({ inputOpen: true });
      await rig.clock.advance(5000);
      expect(rig.state.status.state).toBe('opening');
      expect(isStopOwed(rig.state)).toBe(false);
    },
  );

  test('the last tap wins on a slow link', async () => {
    const rig = await connect({ roundTripMs: 1000 });
    for (const command of ['open', 'close', 'open']) {
      void rig.actions.move(command);
      await rig.clock.advance(250);
    }
    await rig.clock.advance(6000);
    expect(rig.motor.controller.state).toBe('opening');
    expect(rig.notices).toEqual([]);
  });

  test.each([23, 64, 185, 517])(
    'at MTU %i, nothing that the app starts keeps a Stop past 3 round trips',
    async (mtu) => {
      for (let tapAtMs = 0; tapAtMs < 400; tapAtMs += 35) {
        const rig = await connect({ mtu });
        await rig.tap('open');
        // Listed, but not of a kind that halts it.
        const list = JSON.stringify(
          Array.from({ length: 200 }, (_, code) => ({ code: 100 + code, acknowledged: true })),
        );
        rig.motor.quirks.rewrite = (json, channel) => (channel === 'faults' ? list : json);
        void rig.actions.refresh();
        void rig.actions.readClock();
        await rig.clock.advance(tapAtMs);
        void rig.actions.stop();
        const waitedMs = await rig.clock.until(() => rig.commands.includes('stop'));
        expect((waitedMs + 15) / 30).toBeLessThanOrEqual(3);
      }
    },
  );
});

describe('leaving just after a tap', () => {
  async function tapAndLeave(command, prepare = () => {}, motor = {}) {
    const rig = await createRig({ air: { roundTripMs: 400 }, motor }).connect();
    if (command === 'stop') await rig.tap('open');
    prepare(rig);
    void rig.actions.readClock();
    void (command === 'stop' ? rig.actions.stop() : rig.actions.move(command));
    rig.live.close();
    expect(rig.state.deviceId).toBeNull();
    await rig.clock.advance(4100);
    expect(rig.radio.connectedDevices).toEqual([]);
    expect(rig.timers.pendingTimers).toBe(0);
    return rig;
  }

  test.each(['open', 'autoOn', 'stop'])('still delivers %s, and says nothing', async (command) => {
    const rig = await tapAndLeave(command);
    expect(rig.commands.at(-1)).toBe(command);
    expect(rig.notices).toEqual([]);
  });

  test.each([
    ['stop', 'hangs', (rig) => (rig.interfere = () => 'hang'), 'Stop was not delivered'],
    ['open', 'hangs', (rig) => (rig.interfere = () => 'hang'), 'Open was not delivered'],
    ['stop', 'is dropped', (rig) => (rig.motor.quirks.dropsStop = 'silently'), 'Stop not confirmed'],
    ['open', 'is refused', (rig) => (rig.motor.quirks.refuseWith = 'BUSY'), 'Open refused'],
  ])('says so if %s %s', async (command, _, prepare, title) => {
    expect((await tapAndLeave(command, prepare)).notices).toEqual([expect.stringMatching(`^${title}: `)]);
  });

  test('does not pass off a Stop to a moving motor that gives no replies as taken', async () => {
    const rig = await tapAndLeave('stop', () => {}, { dialect: DIALECTS.minimal });
    expect(rig.notices).toEqual(['Stop not confirmed: The motor may still be moving.']);
  });

  test('sends no save that has not gone yet', async () => {
    const rig = await tapAndLeave('open', ({ actions }) => {
      void actions.move('autoOff');
      void actions.saveConfig({ maxOpenPct: 60 });
    });
    expect(rig.heard).toEqual([{ cmd: 'autoOff' }, { cmd: 'open' }]);
  });
});

test('a motor that accepts a Stop and starts all the same is doubted', async () => {
  const rig = await createRig().connect();
  rig.motor.controller.delays.startMs = 1000;
  void rig.actions.move('open');
  await rig.clock.advance(200);
  rig.motor.quirks.adjust = () => ({ cmd: 'autoOff' });
  await rig.tap('stop');
  await rig.clock.advance(3000);
  expect(stopDoubtOf(rig.state)).toBe('unconfirmed');
});

test('a later Open that the motor takes ends the doubt, and one that it refuses does not', async () => {
  const rig = await createRig().connect();
  await rig.tap('open');
  rig.motor.quirks.refuseWith = 'BUSY';
  await rig.tap('stop');
  await rig.tap('open');
  expect(stopDoubtOf(rig.state)).toBe('unconfirmed');
  rig.motor.quirks.refuseWith = null;
  await rig.tap('open');
  expect(stopDoubtOf(rig.state)).toBeNull();
});

test('a Stop cut off by the link stays in doubt until the next connection shows lasting rest', async () => {
  const rig = await createRig({ motor: { positionPct: 80 } }).connect();
  await rig.tap('open');
  void rig.actions.stop();
  rig.radio.dropLinks();
  void rig.actions.reconnect();
  await rig.clock.advance(3000);
  expect(stopDoubtOf(rig.state)).toBe('undelivered');
  await rig.clock.advance(5000);
  expect(stopDoubtOf(rig.state)).toBeNull();
});

test('an unknown state with a changing position counts as moving until the position holds', async () => {
  const rig = await createRig({ motor: { settings: { travelTimeS: 300, maxRunS: 600 } } }).connect();
  rig.motor.quirks.rewrite = (json) => json.replace(/opening|stopped/, 'homing');
  rig.motor.controller.command('open');
  await rig.clock.until(() => mayBeMoving(rig.state), 2000);
  await rig.clock.advance(10_000, () => expect(mayBeMoving(rig.state)).toBe(true));
  expect(await rig.tap('stop')).toBe(true);
  expect(mayBeMoving(rig.state)).toBe(false);
});

describe('a schedule saved just before a Stop', () => {
  async function saveThenStop(openTime, stopAfterMs) {
    const rig = await createRig({ air: { mtu: 23 } }).connect();
    rig.motor.controller.time = { epochMs: rig.clock.wallMs(), offsetMin: 0 };
    await rig.clock.result(rig.actions.readClock());
    const saving = rig.actions.saveSchedule({ enabled: true, openTime });
    await rig.clock.advance(stopAfterMs);
    void rig.actions.stop();
    const result = await rig.clock.result(saving);
    await rig.clock.advance(3000);
    return { rig, result };
  }

  test.each([0, 60, 100, 130, 160])('for this very minute does not start the motor after it, %i ms in', async (ms) => {
    const { rig, result } = await saveThenStop('12:00', ms);
    expect(rig.motor.controller.isUnderWay).toBe(false);
    expect(result.fields[0].fate).toBe(rig.motor.controller.settings.enabled ? 'saved' : 'kept');
  });

  test('for another time is saved', async () => {
    expect((await saveThenStop('15:00', 100)).result.fields).toMatchObject([{ fate: 'saved' }, { fate: 'saved' }]);
  });
});

test('the doubt over a Stop whose one Status is lost ends by itself', async () => {
  const rig = await createRig().connect();
  await rig.tap('autoOn');
  rig.tamper('status', LOSE);
  await rig.tap('stop');
  await rig.clock.advance(2000);
  expect(rig.state.status.autoMode).toBe(false);
  expect(isStopOwed(rig.state)).toBe(false);
});

test('the doubt over a refused Stop ends although the run that it feared came and went unseen', async () => {
  const rig = await createRig().connect();
  rig.motor.controller.delays.startMs = 1000;
  void rig.actions.move('open');
  await rig.clock.advance(200);
  rig.motor.quirks.refuseWith = 'BUSY';
  await rig.tap('stop');
  rig.radio.dropLinks();
  await rig.clock.advance(60_000);
  void rig.actions.reconnect();
  await rig.clock.advance(1000);
  expect(stopDoubtOf(rig.state)).toBe('unconfirmed');
  await rig.clock.advance(4000);
  expect(stopDoubtOf(rig.state)).toBeNull();
});

test('a long pause before reversing is no failure of the tap, and counts as moving', async () => {
  const rig = await createRig({ motor: { positionPct: 50 } }).connect();
  rig.motor.controller.delays.reverseMs = 5000;
  await rig.tap('open');
  const reversing = rig.actions.move('close');
  await rig.clock.advance(6000, () => expect(mayBeMoving(rig.state)).toBe(true));
  expect(await reversing).toBe(true);
  expect(rig.notices).toEqual([]);
});

test('the pause of a reversal that a wired input began confirms no refused Stop', async () => {
  const rig = await createRig({ motor: { positionPct: 50 } }).connect();
  rig.motor.controller.delays.reverseMs = 3000;
  await rig.tap('open');
  rig.motor.controller.changeWorld({ inputClose: true });
  rig.motor.quirks.refuseWith = 'BUSY';
  await rig.tap('stop');
  await rig.clock.advance(6000, () => expect(stopDoubtOf(rig.state)).toBe('unconfirmed'));
});

describe('on a motor that gives no replies and cannot be asked', () => {
  const connect = () => createRig({ motor: { dialect: DIALECTS.minimal, positionPct: 90 } }).connect();

  test('reaching the end confirms no Stop', async () => {
    const rig = await connect();
    await rig.tap('open');
    await rig.clock.advance(2500);
    rig.motor.quirks.refuseWith = 'BUSY';
    expect(await rig.tap('stop')).toBe(false);
  });

  test.each([
    ['a Stop', (rig) => rig.tap('stop')],
    ['a silence', (rig) => rig.clock.advance(2000)],
  ])('a run that ended while the link was down is no longer said to go on after %s', async (_, settle) => {
    const rig = await connect();
    await rig.tap('open');
    rig.radio.dropLinks();
    await rig.clock.advance(5000);
    void rig.actions.reconnect();
    await rig.clock.advance(2000);
    expect(mayBeMoving(rig.state)).toBe(true);
    await settle(rig);
    expect(mayBeMoving(rig.state)).toBe(false);
  });
});
