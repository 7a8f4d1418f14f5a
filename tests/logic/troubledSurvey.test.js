/** The other side of the survey of healthy motors: on the same kinds of motor, real trouble is still told. */
import { FAULT_CODES, REFUSALS } from '../../src/motor/profile';
import { createDice, drawKind } from '../support/healthy/kinds';
import { onScreen, saveWarnings } from '../support/healthy/onScreen';
import { createRig, MOTOR_ID } from '../support/rig';

const KINDS = Number(process.env.VISITS ?? 8);
const FIRST_SEED = Number(process.env.SEED ?? 1);
const MINUTE_MS = 60_000;
/** Long enough for the slowest healthy motor to have shown that all is well. */
const TOLD_WITHIN_MS = 20_000;

/** A closed motor with a long travel, which has made one short run so that even a quiet one has reported. */
async function connect(dice) {
  const { motor, air } = drawKind(dice);
  const rig = createRig({ air, motor: { ...motor, positionPct: 0, settings: { travelTimeS: 120, maxRunS: 240 } } });
  void rig.live.open(MOTOR_ID);
  await rig.clock.advance(MINUTE_MS);
  rig.motor.controller.command('open');
  await rig.clock.advance(5_000);
  rig.motor.controller.command('stop');
  await rig.clock.advance(MINUTE_MS);
  return rig;
}

async function openFor(rig, ms) {
  void rig.actions.move('open');
  await rig.clock.advance(ms);
}

function isStatusTrueOrGrey(rig) {
  const { state, drive } = rig.motor.controller;
  const isTrue = onScreen(rig).chip === state && Math.abs(rig.state.status.positionPct - drive.positionPct) < 15;
  return isTrue || onScreen(rig).grey.includes('status');
}

/** Each makes trouble, and resolves whether the screen told of it. */
const TROUBLES = {
  async 'a dropped Stop is not confirmed'(rig, dice) {
    rig.motor.quirks.dropsStop = dice.oneOf('silently', 'afterOk');
    await openFor(rig, dice.between(100, 8_000));
    void rig.actions.stop();
    await rig.clock.advance(TOLD_WITHIN_MS);
    return onScreen(rig).header === 'Stop not confirmed' || !rig.commands.includes('open');
  },
  async 'a run that goes silent is true or grey'(rig, dice) {
    await openFor(rig, dice.between(8_000, 12_000));
    rig.motor.quirks.silent = true;
    await rig.clock.advance(TOLD_WITHIN_MS);
    return isStatusTrueOrGrey(rig);
  },
  async 'a restart during a run is true or grey, and the next run is shown'(rig, dice) {
    await openFor(rig, dice.between(8_000, 12_000));
    rig.motor.restart();
    await rig.clock.advance(TOLD_WITHIN_MS);
    if (!isStatusTrueOrGrey(rig)) return false;
    // The app reads everything again, which takes this long on the slowest link.
    await rig.clock.advance(MINUTE_MS);
    await openFor(rig, TOLD_WITHIN_MS);
    return onScreen(rig).header === 'Connected, opening';
  },
  async 'a run begun just after a restart is shown'(rig) {
    rig.motor.restart();
    await openFor(rig, TOLD_WITHIN_MS + 10_000);
    return onScreen(rig).header === 'Connected, opening';
  },
  async 'a refused Open is told'(rig) {
    rig.motor.quirks.refuseWith = REFUSALS.busy;
    await openFor(rig, TOLD_WITHIN_MS);
    return rig.notices.length === 1 && !onScreen(rig).mayBeMoving;
  },
  async 'an Open that is accepted and ignored is told'(rig) {
    rig.motor.quirks.adjust = () => ({ cmd: 'autoOff' });
    await openFor(rig, TOLD_WITHIN_MS);
    return rig.notices.length === 1;
  },
  async 'a Close that is ignored just after Open is told'(rig, dice) {
    rig.motor.controller.command('close');
    await rig.clock.advance(TOLD_WITHIN_MS);
    rig.motor.quirks.adjust = (message) => (message.cmd === 'close' ? { cmd: 'autoOff' } : message);
    await openFor(rig, dice.between(100, 2_500));
    void rig.actions.move('close');
    await rig.clock.advance(TOLD_WITHIN_MS);
    return rig.notices.length > 0 || !rig.commands.includes('open');
  },
  async 'a jam is shown, and blocks'(rig) {
    await openFor(rig, 8_000);
    rig.motor.controller.drive.mechanics.jammed = true;
    await rig.clock.advance(8_000);
    return onScreen(rig).chip === 'fault' && onScreen(rig).block !== null;
  },
  async 'a fault that stays is still present'(rig) {
    rig.motor.controller.raiseFault(FAULT_CODES.solarFailed, { persistent: true });
    await rig.clock.until(() => onScreen(rig).block !== null, TOLD_WITHIN_MS);
    void rig.actions.acknowledge(FAULT_CODES.solarFailed);
    await rig.clock.advance(TOLD_WITHIN_MS);
    return onScreen(rig).block !== null && onScreen(rig).stillPresent.length + rig.notices.length > 0;
  },
  async 'a Config that is accepted and ignored is not saved'(rig) {
    rig.motor.quirks.adjust = () => ({});
    const result = await rig.clock.result(rig.actions.saveConfig({ maxOpenPct: 60 }), MINUTE_MS);
    return saveWarnings(result).length === 1 && rig.state.config.maxOpenPct === 100;
  },
  async 'a motor that stays silent is asked at most 10 times a minute'(rig) {
    await openFor(rig, 10_000);
    rig.motor.quirks.silent = true;
    void rig.actions.stop();
    await rig.clock.advance(2 * MINUTE_MS);
    rig.operations.length = 0;
    await rig.clock.advance(20 * MINUTE_MS);
    return rig.operations.length <= 200;
  },
};

test.each(Object.keys(TROUBLES))(
  `%s, on ${KINDS} kinds of motor`,
  async (trouble) => {
    const untoldSeeds = [];
    for (let seed = FIRST_SEED; seed < FIRST_SEED + KINDS; seed++) {
      const dice = createDice(seed);
      if (!(await TROUBLES[trouble](await connect(dice), dice))) untoldSeeds.push(seed);
    }
    expect(untoldSeeds.join(' ')).toBe('');
  },
  60 * MINUTE_MS,
);
