import { checkMotor } from '../../../tools/check/checkMotor';
import { VirtualClock } from '../../support/VirtualClock';
import { Firmware } from '../firmware/Firmware';
import { directPort } from './directPort';

const HOUR_MS = 3_600_000;

/** What the tools are given to work with, and what they have printed. */
export function surroundingsOf(port, clock) {
  const lines = [];
  const ending = new AbortController();
  return {
    surroundings: { port, clock, signal: ending.signal, print: (text) => lines.push(text) },
    interrupt: () => ending.abort(),
    printed: () => lines.join('\n'),
  };
}

export async function runCheck({ surroundings, printed }, may, options) {
  const { findings, exitCode } = await surroundings.clock.result(
    checkMotor({ ...surroundings, may, ...options }),
    HOUR_MS,
  );
  return { findings, exitCode, broken: findings.named('broken'), output: printed() };
}

/** All that the check has to leave as it was. */
export const stateOf = ({ settings, auto, mechanism, faultList, clockErrorMs, offsetMin }) => ({
  settings: { ...settings },
  auto,
  isUnderWay: mechanism.isUnderWay,
  faults: faultList.filter(({ acknowledged }) => !acknowledged).length,
  // A clock is read and set in whole seconds.
  isClockRight: Math.abs(clockErrorMs) <= 2_000,
  offsetMin,
});

/** A firmware with the check joined straight to it. @param variant its options, and a `change` to make to it */
export function createBench({ change, ...options } = {}) {
  const clock = new VirtualClock();
  const firmware = new Firmware(clock, options);
  const port = directPort(firmware, clock);
  const tools = surroundingsOf(port, clock);
  change?.(firmware);
  return { ...tools, clock, firmware, port, check: (may, checkOptions) => runCheck(tools, may, checkOptions) };
}
