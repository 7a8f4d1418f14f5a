import { SETTINGS } from '../../src/motor/protocol/settings';
import type { Findings } from './Findings';
import { CheckEnded, WAIT_MS, type Probe } from './Probe';
import { autoMode, comesIntoPlace, storedFields, type Restorer } from './Restorer';
import { MOVE_RULES, namesOf } from './rules';
import { faultsOf, fieldsOf, isObject } from './traffic';

const REPORTED_WITHIN_MS = 1_000;
const RUN = { shortestMs: 1_500, pct: 3 };
/** The spec sets no limit on the pause before a reversal. */
const REVERSE_MS = 10_000;
const HOLD_MS = 1_000;
const STATUS_HZ = { min: 2, max: 50 };
/** Reports arrive in step with the connection interval, so a measured rate is a little off the motor's own. */
const RATE_TOLERANCE = 0.2;
const LIMIT_STEP_PCT = 4;

/** The checks that run the motor, a few seconds at a time. */
export class MoveChecks {
  constructor(
    private readonly findings: Findings,
    private readonly probe: Probe,
    private readonly restorer: Restorer,
  ) {}

  async run(): Promise<void> {
    const obstacle = this.obstacle() ?? (await this.checkMoveAndStop());
    if (obstacle) return this.findings.skip(namesOf(MOVE_RULES), obstacle);
    for (const check of [this.checkReverse, this.checkPositionLimit, this.checkAuto]) {
      const arisen = this.obstacle();
      if (arisen) return this.findings.skip(namesOf(MOVE_RULES), arisen);
      await check.call(this);
    }
  }

  private get positionPct(): number {
    return Number(this.probe.status.pos);
  }

  private get maxOpenPct(): number {
    return Number(fieldsOf(this.probe.latest('config')).maxOpenPct ?? 100);
  }

  /** Ample time for a tenth of full travel, which even a coarse position shows. */
  private get shortWayMs(): number {
    const travelTimeS = Number(fieldsOf(this.probe.latest('config')).travelTimeS) || 60;
    return WAIT_MS.report + travelTimeS * 1000 * 0.3;
  }

  private obstacle(): string | null {
    const { probe } = this;
    const { batteryPct } = fieldsOf(probe.latest('environment'));
    const faults = faultsOf(probe.latest('faults'));
    if (!faults) return 'the fault list could not be read';
    if (faults.some((fault) => !isObject(fault) || fault.acknowledged !== true)) return 'a fault is unacknowledged';
    return Number(batteryPct) < Number(fieldsOf(probe.latest('config')).lowBatteryPct) ? 'the battery is low' : null;
  }

  /** @returns whether the motor came to report the state */
  private async command(cmd: string, state: string, limitMs = WAIT_MS.report): Promise<boolean> {
    await this.probe.send('command', { cmd });
    return this.probe.until(() => this.probe.status.st === state, limitMs);
  }

  /** A motor that does not stop is not moved again. */
  private async stop(): Promise<void> {
    const { probe } = this;
    const seen = probe.watch();
    await probe.send('command', { cmd: 'stop' });
    const cameToRest = await probe.until(() => !probe.isMoving);
    // A mechanism coasts a little after the power is cut.
    if (cameToRest) await probe.pause(WAIT_MS.settle);
    const restPct = this.positionPct;
    const movedOn =
      !cameToRest || (await probe.until(() => probe.isMoving || Math.abs(this.positionPct - restPct) > 1, HOLD_MS));
    this.findings.judge('stops', movedOn && 'the motor still reports movement', seen.traffic());
    if (movedOn) throw new CheckEnded('the motor did not stop');
  }

  /** @returns why the motor cannot be moved, if it cannot */
  private async checkMoveAndStop(): Promise<string | null> {
    const { probe, findings } = this;
    const seen = probe.watch();
    const startedAtMs = probe.clock.now();
    let [cmd, state] = this.positionPct > this.maxOpenPct / 2 ? ['close', 'closing'] : ['open', 'opening'];
    const wasPositionKnown = !Number.isNaN(this.positionPct);
    let started = await this.command(cmd, state);
    // A motor that has reported nothing yet may be fully open.
    if (!started && !wasPositionKnown) started = await this.command((cmd = 'close'), (state = 'closing'));
    const delayMs =
      probe.clock.now() - (seen.traffic().findLast(({ direction }) => direction === 'sent')?.atMs ?? startedAtMs);
    if (!started) {
      const { err } = fieldsOf(seen.replies().at(-1));
      await probe.send('command', { cmd: 'stop' });
      if (typeof err === 'string') return `the motor refused ${cmd} with ${err}`;
      if (!probe.latest('environment')) return 'the motor did not move, and has not said whether its battery is low';
      findings.judge('moves', `the motor never reported ${state}`, seen.traffic());
      return 'the motor did not report a move';
    }

    const fromPct = this.positionPct;
    const run = probe.watch();
    const runFromMs = probe.clock.now();
    const progressPct = () => (this.positionPct - fromPct) * (cmd === 'open' ? 1 : -1);
    await probe.until(() => !probe.isMoving, RUN.shortestMs);
    await probe.until(() => !probe.isMoving || Math.abs(progressPct()) >= RUN.pct, this.shortWayMs);
    const hz = (run.reports('status').length * 1000) / (probe.clock.now() - runFromMs);
    const isRateOff = hz < STATUS_HZ.min * (1 - RATE_TOLERANCE) || hz > STATUS_HZ.max * (1 + RATE_TOLERANCE);
    if (probe.isMoving) findings.judge('status-rate', isRateOff && `it came at ${hz.toFixed(1)} Hz`, run.traffic());
    findings.judge(
      'moves',
      delayMs > REPORTED_WITHIN_MS && `${state} was reported after ${delayMs} ms`,
      seen.traffic(),
    );
    findings.judge('moves', !(progressPct() > 0) && `pos went from ${fromPct} to ${this.positionPct}`, seen.traffic());
    await this.stop();
    return null;
  }

  private async checkReverse(): Promise<void> {
    if (this.positionPct >= this.maxOpenPct) return this.findings.skip(['reverses'], 'the motor is above maxOpenPct');
    const seen = this.probe.watch();
    if (await this.command('close', 'closing')) {
      const reversed = await this.command('open', 'opening', REVERSE_MS);
      this.findings.judge('reverses', !reversed && 'the motor never reported opening', seen.traffic());
    } else this.findings.skip(['reverses'], 'the motor did not start closing');
    await this.stop();
  }

  /** Sets a limit close to where the motor is, and never above the installer's own. */
  private async checkPositionLimit(): Promise<void> {
    const { probe, findings } = this;
    const { maxOpenPct } = fieldsOf(probe.latest('config'));
    if (typeof maxOpenPct !== 'number' || !this.restorer.remembers('Config')) {
      return findings.skip(['position-limit'], 'Config has no maxOpenPct to change and put back');
    }
    const nearby =
      this.positionPct + (this.positionPct + LIMIT_STEP_PCT < maxOpenPct ? LIMIT_STEP_PCT : -LIMIT_STEP_PCT);
    const limitPct = Math.min(maxOpenPct, Math.max(SETTINGS.maxOpenPct.min, Math.round(nearby)));
    const limit = storedFields('config', { maxOpenPct: limitPct });
    const seen = probe.watch();
    await probe.send('config', limit.message());
    if (!(await comesIntoPlace(probe, limit)))
      return findings.skip(['position-limit'], 'the motor did not take a new maxOpenPct');

    const ceilingPct = Math.max(limitPct, this.positionPct);
    const run = probe.watch();
    const hasEnded = () => run.reports('status').some((each) => fieldsOf(each).st !== 'stopped') && !probe.isMoving;
    await probe.send('command', { cmd: 'open' });
    await probe.until(() => this.positionPct > ceilingPct || hasEnded(), this.shortWayMs);
    const endPct = this.positionPct;
    const isCutShort = probe.status.st === 'fault' || (probe.isMoving && endPct <= ceilingPct) || endPct < limitPct - 1;
    if (isCutShort) findings.skip(['position-limit'], 'the run did not reach the limit');
    else
      findings.judge(
        'position-limit',
        endPct > limitPct && `pos is ${endPct} with a limit of ${limitPct}`,
        seen.traffic(),
      );
    await this.stop();
    await this.restorer.putBack('Config');
  }

  private async checkAuto(): Promise<void> {
    const { probe, findings } = this;
    const seen = probe.watch();
    const switchAuto = async (isOn: boolean) => {
      await probe.send('command', autoMode(isOn).message());
      const followed = await probe.until(() => probe.status.auto === isOn);
      findings.judge('auto-switches', !followed && `auto did not become ${isOn}`, seen.traffic());
      return followed;
    };
    if ((await switchAuto(true)) && (await switchAuto(false)) && (await switchAuto(true))) {
      const manual = probe.watch();
      await probe.send('command', { cmd: 'stop' });
      const ended = await probe.until(() => probe.status.auto === false);
      findings.judge('manual-ends-auto', !ended && 'auto stayed true', manual.traffic());
    } else findings.skip(['manual-ends-auto'], 'Auto could not be switched');
  }
}
