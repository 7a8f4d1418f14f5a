/** A check that ends early leaves the motor stopped and as found, or says what is left. */
import { EXIT_CODES } from '../../tools/check/checkMotor';
import { all, BARE, IN_SERVICE, later, wrap } from './firmware/changes';
import { createBench, stateOf } from './support/runCheck';

/** EVERY_MESSAGE=1 tries an ending after each of the check's messages, and not only a spread of them. */
const STRIDE = process.env.EVERY_MESSAGE ? 1 : 37;

const FIRMWARES = {
  usual: IN_SERVICE,
  bare: all(IN_SERVICE, BARE),
  slow: all(IN_SERVICE, { storeMs: 2_500, replyMs: 1_000, startMs: 900, reverseMs: 3_000, coastMs: 1_500 }),
};
const ENDINGS = { 'Ctrl+C': ({ interrupt }) => interrupt(), 'a lost link': ({ port }) => port.dropLink() };

/** Runs the check, and acts as the motor hears the message that is asked for. */
async function checkUntil(variant, isLast, act) {
  const listening = wrap('obey', (obey, firmware, channel, message) => {
    if (isLast(message, firmware.heard.length)) later(firmware, 0, () => act(bench));
    return obey(channel, message);
  });
  const bench = createBench(all(variant, listening));
  const before = stateOf(bench.firmware);
  return { ...bench, before, ...(await bench.check('move', { autoIsOn: before.auto })) };
}

const cases = Object.keys(ENDINGS).flatMap((ending) => Object.keys(FIRMWARES).map((kind) => ({ ending, kind })));

test.each(cases.map((each, index) => ({ ...each, first: 1 + ((index * 5) % STRIDE) })))(
  '$ending at any point, on a $kind firmware',
  async ({ ending, kind, first }) => {
    let last = first;
    for (; ; last += STRIDE) {
      const { firmware, clock, before, output, findings } = await checkUntil(
        FIRMWARES[kind],
        (_message, count) => count === last,
        ENDINGS[ending],
      );
      if (firmware.heard.length < last) break;
      await clock.advance(10_000);
      expect({ last, ...stateOf(firmware), blamed: findings.broken('spec') }).toEqual({ last, ...before, blamed: [] });
      expect({ last, end: output.slice(-300) }).toEqual({ last, end: expect.stringContaining('as they were found') });
    }
    expect(last).toBeGreaterThan(200);
  },
);

test('Ctrl+C during a run sends Stop at once', async () => {
  let wasStopped;
  const interruptRun = ({ interrupt, firmware }) => {
    interrupt();
    later(firmware, 100, () => (wasStopped ??= !firmware.mechanism.isUnderWay));
  };
  const { output, exitCode } = await checkUntil({}, ({ cmd }) => cmd === 'open', interruptRun);
  expect(wasStopped).toBe(true);
  expect(output).toMatch(/^skipped +spec +stops/m);
  expect(exitCode).toBe(EXIT_CODES.incomplete);
});

const goOutOfRange = ({ port }) => {
  port.isInRange = false;
  port.dropLink();
};

test('a motor that goes out of range during a run gets a list of what is left to do', async () => {
  const { output, exitCode } = await checkUntil(IN_SERVICE, ({ cmd }) => cmd === 'open', goOutOfRange);
  expect(output).toContain('THE MOTOR MAY STILL BE MOVING');
  expect(output).toMatch(/The config may not be as found. It should be: .*"maxOpenPct":100/);
  expect(output).toContain('It should be: {"enabled":true,"openTime":"06:30","closeTime":"21:15"}');
  expect(output).toContain('It should be: {"cmd":"autoOn"}');
  expect(exitCode).toBe(EXIT_CODES.notRestored);
});

test('one that goes before it was asked to move gets no warning of movement', async () => {
  const { output, exitCode } = await checkUntil({}, ({ name }) => name === 'M', goOutOfRange);
  expect(output).not.toContain('MOVING');
  expect(output).toMatch(/It should be: \{"name":"Barn door"/);
  expect(exitCode).toBe(EXIT_CODES.notRestored);
});
