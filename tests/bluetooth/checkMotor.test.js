/** The check against tables of faulty and of good firmware, with no Bluetooth stack between them. */
import { EXIT_CODES } from '../../tools/check/checkMotor';
import { RULES } from '../../tools/check/rules';
import { all, BARE, ignoring, later, rewriting, TRAVELS, withFaults, wrap } from './firmware/changes';
import { MOVE_FAULTS, READ_FAULTS, WRITE_FAULTS } from './firmware/faults';
import { GOOD_VARIANTS } from './firmware/goodVariants';
import { createBench, stateOf } from './support/runCheck';

async function check(variant, may) {
  const bench = createBench(variant);
  const before = stateOf(bench.firmware);
  const result = await bench.check(may, { motor: 'barn door', autoIsOn: before.auto });
  return { ...bench, ...result, before, after: stateOf(bench.firmware) };
}

const sent = ({ heard }, ...commands) => heard.filter(({ cmd }) => commands.includes(cmd));

describe('a planted fault is caught by name, and no other rule is blamed', () => {
  const faults = Object.entries({ read: READ_FAULTS, write: WRITE_FAULTS, move: MOVE_FAULTS }).flatMap(([may, table]) =>
    table.map((fault) => ({ ...fault, may })),
  );
  // Each rule's first fault and every fault of Stop are tried at both travels, and the others at the short one.
  const cases = faults.flatMap((fault) => {
    const [rule] = fault.rules;
    const isBoth = rule === 'stops' || faults.find(({ rules }) => rules[0] === rule) === fault;
    return (isBoth ? ['short', 'long'] : ['short']).map((travel) => ({ ...fault, travel }));
  });

  test.each(cases)('$rules.0: $what, $travel travel', async ({ rules, variant, may, travel }) => {
    const { broken, exitCode, output, before, after } = await check(all(TRAVELS[travel], variant), may);
    expect(broken.sort()).toEqual([...rules].sort());
    expect(output).toMatch(
      new RegExp(`^${RULES[rules[0]].source === 'spec' ? 'FAIL' : 'DIFFERS'} +\\w+ +${rules[0]} `, 'm'),
    );

    // Only a fault that cannot be acknowledged keeps a motor from being put back.
    expect({ ...after, faults: 0 }).toEqual({ ...before, faults: 0 });
    const breaksSpec = rules.some((rule) => RULES[rule].source === 'spec');
    const verdict = breaksSpec ? EXIT_CODES.breaksSpec : EXIT_CODES.differsFromAssumption;
    expect(exitCode).toBe(after.faults > before.faults ? EXIT_CODES.notRestored : verdict);
  });

  test('every rule has one', () => {
    expect(new Set(cases.map(({ rules }) => rules[0]))).toEqual(new Set(Object.keys(RULES)));
  });
});

describe('good firmware is not blamed, and is left as found', () => {
  test.each(GOOD_VARIANTS)('one that $what', async ({ variant, differs }) => {
    const { broken, findings, exitCode, output, before, after } = await check(variant, 'move');
    expect(broken.sort()).toEqual([...differs].sort());
    expect(findings.named('kept')).toEqual(
      expect.arrayContaining(['moves', 'stops', 'reverses', 'schedule-without-auto']),
    );
    expect(exitCode).toBe(differs.length > 0 ? EXIT_CODES.differsFromAssumption : EXIT_CODES.passed);
    expect(after).toEqual(before);
    expect(output).toContain('as they were found');
  });

  test.each([5, 300])(
    'with %i s of travel, every rule is checked within the bounds that were announced',
    async (travelTimeS) => {
      const { findings, output, firmware, clock } = await check({ startPct: 15, settings: { travelTimeS } }, 'move');
      const announced = (pattern) => Number(output.match(pattern)[1]);
      expect(findings.named('kept')).toEqual(Object.keys(RULES));
      expect(firmware.mechanism.highestPct).toBe(announced(/between closed and (\d+) % open/));
      expect(Math.abs(firmware.mechanism.positionPct - announced(/go back to about (\d+) %/))).toBeLessThan(10);
      expect(firmware.mechanism.starts / announced(/(\d+) starts/)).toBeCloseTo(1, 0.3);
      expect(clock.now() / 60_000 / (announced(/about (\d+) minutes/) + 1)).toBeCloseTo(1, 0.3);
      expect(output.indexOf('KEEP THE OPENING CLEAR')).toBeLessThan(output.indexOf('Switching Auto'));
    },
  );
});

describe('it says only what it has seen', () => {
  test.each([10, 20])(
    'a motor with %i s of travel that ignores Stop is said to have run to its end',
    async (travelTimeS) => {
      const { output, firmware } = await check(
        all(ignoring('stop'), { settings: { travelTimeS, maxOpenPct: 40 } }),
        'move',
      );
      expect(output).toContain('Cut its power before you work on it.\nThe motor is at rest, open at 40 %.');
      expect(output).toMatch(/^skipped +spec +moves +Not checked/m);
      expect(sent(firmware, 'open', 'close', 'autoOn')).toEqual([{ cmd: 'open' }]);
    },
  );

  test('one that is still running when the check gives up gets a warning, and Auto is not put back on', async () => {
    const { output, exitCode, after } = await check(
      all(ignoring('stop'), { auto: true, startPct: 100, settings: { travelTimeS: 300 } }),
      'move',
    );
    expect(after).toMatchObject({ isUnderWay: true, auto: false });
    expect(output).toMatch(/THE MOTOR MAY STILL BE MOVING.* It was last closing at \d+ %/);
    expect(output).toContain('It should be: {"cmd":"autoOn"}');
    expect(exitCode).toBe(EXIT_CODES.notRestored);
  });

  test('runs too short to show a Stop prove nothing', async () => {
    const { findings, output, exitCode } = await check(
      all(ignoring('stop'), { settings: { travelTimeS: 5, maxOpenPct: 10 } }),
      'move',
    );
    expect(findings.verdictOn('stops')).toBe('unchecked');
    expect(output).toContain('Raise its maximum opening');
    expect(exitCode).toBe(EXIT_CODES.incomplete);
  });

  test('a setting that cannot be put back is named, with both values', async () => {
    const refusesItsOwn = wrap('isValid', (isValid, _firmware, key, value) => value !== 3_500 && isValid(key, value));
    const { output, exitCode, after } = await check(refusesItsOwn, 'write');
    expect(output).toContain(
      `left with {"overcurrentMa":${after.settings.overcurrentMa}}. It should be: {"overcurrentMa":3500}`,
    );
    expect(output).not.toContain('as they were found');
    expect(exitCode).toBe(EXIT_CODES.notRestored);
  });

  test('a motor that loses its own settings with the link is not said to have them', async () => {
    const forgets = wrap('disconnected', (disconnected, { settings, heard }) => {
      disconnected();
      if (heard.length > 0) settings.overcurrentMa = 2_000;
    });
    const { output, exitCode } = await check(forgets, 'write');
    expect(output).toContain('left with {"overcurrentMa":2000}. It should be: {"overcurrentMa":3500}');
    expect(exitCode).toBe(EXIT_CODES.notRestored);
  });

  test('a setting under a key that the profile lacks is left alone', async () => {
    const { firmware, output, before, after } = await check(rewriting('config', 'maxOpenPct', 'limit'), 'move');
    expect(firmware.heard.filter((message) => 'maxOpenPct' in message)).toEqual([]);
    expect(output).toContain('Maximum opening was not reported');
    expect(after).toEqual(before);
  });

  test('a failure shows what was sent and received, with control characters spelt out', async () => {
    const { output } = await check(rewriting('command', 'UNSUPPORTED', '\\u001b[2J\u009b'), 'write');
    expect(output).toContain('sent     config: {"noSuchField":1}\\n');
    expect(output).toContain('received command: {"ok":false,"err":"\\u001b[2J\\x9b"}');
  });
});

describe('it does no more than it may', () => {
  test('a plain run writes nothing, and has a line for every rule', async () => {
    const { firmware, output, broken } = await check(withFaults(40), 'read');
    expect([firmware.heard, broken]).toEqual([[], []]);
    expect(output.match(/^(ok|skipped) /gm)).toHaveLength(Object.keys(RULES).length);
  });

  test('--write moves nothing, even in Auto', async () => {
    const { firmware, exitCode } = await check({ auto: true, startPct: 50, settings: { enabled: true } }, 'write');
    expect(firmware.mechanism.starts).toBe(0);
    expect(exitCode).toBe(EXIT_CODES.passed);
  });

  test.each([
    ['a fault is unacknowledged', withFaults(1)],
    ['the battery is low', { batteryPct: 10 }],
    ['a wired input is active', { inputs: [0, 1] }],
    ['it does not know the word', ignoring('stop', undefined, 'UNSUPPORTED')],
  ])('--move moves nothing when %s', async (why, variant) => {
    const { firmware, output, exitCode, before, after } = await check(variant, 'move');
    expect(output).toContain(`the motor was not moved, because ${why}`);
    expect(sent(firmware, 'open', 'close', 'autoOn')).toEqual([]);
    expect(after).toEqual(before);
    expect(exitCode).toBe(EXIT_CODES.incomplete);
  });

  test('a real fault during a run ends the check, blames nothing and stays listed', async () => {
    const jams = wrap('watchCurrent', (_watch, firmware, runMs) => runMs > 3_000 && firmware.raise(12));
    const { output, broken, exitCode, after } = await check(jams, 'move');
    expect([broken, after.faults]).toEqual([[], 1]);
    expect(output).toContain('It raised fault 12 during the check');
    expect(exitCode).toBe(EXIT_CODES.incomplete);
  });

  test('a person at the wired switch ends the check, and is not blamed on the firmware', async () => {
    const press = (firmware) => {
      firmware.inputs = [1, 0];
      firmware.go('open');
    };
    const { broken, exitCode } = await check(
      { change: (firmware) => later(firmware, 12_000, () => press(firmware)) },
      'write',
    );
    expect([broken, exitCode]).toEqual([[], EXIT_CODES.incomplete]);
  });

  test('a quiet motor is not blamed for staying still on a low battery that it never reported', async () => {
    const { findings, output } = await check(all(BARE, { batteryPct: 8 }), 'move');
    expect(findings.broken('spec')).toEqual([]);
    expect(output).toContain('its battery may be low');
  });

  test('a quiet motor is not written to while the state of its Auto is unknown', async () => {
    const bench = createBench(BARE);
    const { output, exitCode } = await bench.check('move');
    expect(bench.firmware.heard).toEqual([]);
    expect(output).toContain('--auto on or --auto off');
    expect(exitCode).toBe(EXIT_CODES.incomplete);
  });
});
