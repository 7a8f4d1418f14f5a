import moment from 'moment';

import { REFUSALS, type Channel } from '../../src/motor/profile';
import { SETTINGS, settingsIn, type Range } from '../../src/motor/protocol/settings';
import { within } from '../../src/motor/rules/limits';
import type { Findings } from './Findings';
import { hasUtcOffset } from './judgeMessages';
import { OperationFailed, WAIT_MS, type Probe } from './Probe';
import {
  autoMode,
  comesIntoPlace,
  runningClock,
  storedFields,
  thermostatFields,
  wholeConfig,
  type Restorer,
  type Setting,
} from './Restorer';
import type { RuleName } from './rules';
import { faultsOf, fieldsOf, isObject, type Json } from './traffic';

const REPLY_DUE_MS = 3_000;
const CLOCK_SHIFT_S = 90;
const SMALL_PACKET_BYTES = 8;
const UNUSED_FAULT_CODE = 9_999;

const isInRange = (value: unknown, range: Range): value is number => typeof value === 'number' && within(value, range);
const stepFrom = (value: number, step: number, { max }: Range) => (value + step <= max ? value + step : value - step);
const pick = (fields: Json, keys: string[]) =>
  Object.fromEntries(keys.filter((key) => key in fields).map((key) => [key, fields[key]]));

/** The checks that change settings, each by the smallest step. None of them moves the motor. */
export class WriteChecks {
  /** Null until the first message has shown whether this motor replies at all. */
  private replies: boolean | null = null;

  constructor(
    private readonly findings: Findings,
    private readonly probe: Probe,
    private readonly restorer: Restorer,
  ) {}

  async run(): Promise<void> {
    // With Auto on, a changed setpoint could move the motor.
    await this.attempt('replies', () => this.ask('command', autoMode(false).message()).then(() => null));
    await this.checkConfig();
    await this.checkScheduleAndClock();
    await this.checkThermostat();
    await this.checkRefusal('unknown-command', 'command', { cmd: 'noSuchCommand' });
    await this.attempt('faults-after-ack', async () => {
      const seen = this.probe.watch();
      await this.ask('command', { cmd: 'ackFault', code: UNUSED_FAULT_CODE });
      return !(await this.probe.until(() => seen.reports('faults').length > 0)) && 'nothing came on faults';
    });
    if (!this.replies)
      this.findings.skip(['replies-on-command', 'reply-fields', 'reply-time'], 'the motor sends no replies');
  }

  /** Judges a rule by the problem that the check gives, with the traffic of that check as evidence. */
  private async attempt(
    rule: RuleName,
    check: () => Promise<string | false | null | { skipped: string }>,
  ): Promise<void> {
    const seen = this.probe.watch();
    const outcome = await check().catch((error: unknown) => {
      if (!(error instanceof OperationFailed)) throw error;
      return `${error.message}: the motor gave a Bluetooth error or no response`;
    });
    if (outcome && typeof outcome === 'object') this.findings.skip([rule], outcome.skipped);
    else this.findings.judge(rule, outcome, seen.traffic());
  }

  /** Sends a message and judges its reply. @returns the reply, which is empty if none came */
  private async ask(channel: Channel, message: Json, send = () => this.probe.send(channel, message)): Promise<Json> {
    const { probe, findings } = this;
    const seen = probe.watch();
    await send();
    const sentAtMs = probe.clock.now();
    await probe.until(() => seen.replies().length > 0, this.replies === false ? 0 : WAIT_MS.latestReply);
    await probe.pause(WAIT_MS.settle);

    const replies = seen.replies();
    const [reply] = replies;
    this.replies ||= reply !== undefined;
    findings.judge('replies', replies.length !== 1 && `${replies.length} replies came`, seen.traffic());
    if (reply) {
      const delayMs = reply.atMs - sentAtMs;
      findings.judge(
        'reply-time',
        delayMs > REPLY_DUE_MS && `the reply took ${Math.round(delayMs)} ms`,
        seen.traffic(),
      );
      findings.judge(
        'replies-on-command',
        reply.channel !== 'command' && `it came on ${reply.channel}`,
        seen.traffic(),
      );
    }
    return fieldsOf(reply);
  }

  private async write(setting: Setting, send?: () => Promise<void>) {
    const reply = await this.ask(setting.channel, setting.message(), send);
    if (reply.err === REFUSALS.unsupported) return { skipped: 'the firmware lacks this setting' };
    return !(await comesIntoPlace(this.probe, setting)) && 'the motor does not show the new value';
  }

  private checkRefusal(rule: 'unknown-field' | 'unknown-command', channel: Channel, message: Json): Promise<void> {
    return this.attempt(rule, async () => {
      const { ok, err } = await this.ask(channel, message);
      if (ok === undefined) return { skipped: 'no reply came' };
      // The spec lets a firmware ignore an unknown field.
      if (ok && rule === 'unknown-field') return { skipped: 'the motor accepts unknown fields' };
      return err !== REFUSALS.unsupported && `the reply is not ${REFUSALS.unsupported}`;
    });
  }

  private async checkConfig(): Promise<void> {
    const { probe, findings } = this;
    const found = pick(fieldsOf(probe.latest('config')), settingsIn('config'));
    const { maxRunS, lowBatteryPct, travelTimeS } = found;
    const rules: RuleName[] = [
      'config-write',
      'split-write',
      'fragment-dropped',
      'range-refused',
      'whole-write',
      'unknown-field',
    ];
    if (!isInRange(maxRunS, { ...SETTINGS.maxRunS, min: Number(travelTimeS ?? 0) })) {
      return findings.skip(rules, 'Config has no valid maxRunS to change and put back');
    }
    const changed = { maxRunS: stepFrom(maxRunS, 1, SETTINGS.maxRunS) };
    const line = (fields: Json) => `${JSON.stringify(fields)}\n`;
    this.restorer.remember('Config', wholeConfig(found));

    await this.attempt('config-write', async () => {
      const problem = await this.write(storedFields('config', changed));
      const now = fieldsOf(probe.latest('config'));
      const spoilt = Object.keys(found).filter((key) => key !== 'maxRunS' && now[key] !== found[key]);
      return problem || (spoilt.length > 0 && `it also changed ${spoilt.join(', ')}`);
    });
    if (!findings.isKept('config-write')) {
      await this.restorer.putBack('Config');
      return findings.skip(rules, 'a plain Config write did not pass');
    }

    // Each write goes to the other of the two values, so that one which is ignored shows.
    const other = () => (fieldsOf(probe.latest('config')).maxRunS === maxRunS ? changed : { maxRunS });
    await this.attempt('split-write', () =>
      this.write(storedFields('config', other()), () => probe.sendText('config', line(other()), SMALL_PACKET_BYTES)),
    );
    await this.attempt('fragment-dropped', async () => {
      const seen = probe.watch();
      await probe.sendText('config', '{"maxRu');
      await probe.sendText('config', `\n${line(other())}`);
      const isTaken = await comesIntoPlace(probe, storedFields('config', other()));
      if (this.replies) await probe.until(() => seen.replies().length > 0, WAIT_MS.latestReply);
      await probe.pause(WAIT_MS.settle);
      if (!isTaken) return 'the message after it was lost';
      return findings.isKept('replies') && seen.replies().length > 1 && 'the fragment got a reply';
    });
    await this.checkRefusal('unknown-field', 'config', { noSuchField: 1 });

    if (!isInRange(lowBatteryPct, SETTINGS.lowBatteryPct))
      return findings.skip(rules, 'Config has no valid lowBatteryPct');
    await this.attempt('range-refused', async () => {
      const seen = probe.watch();
      const fields = { ...other(), lowBatteryPct: SETTINGS.lowBatteryPct.max + 1 };
      const { ok, err } = await this.ask('config', fields);
      const now = await probe.readFields('config');
      if (now.lowBatteryPct !== lowBatteryPct) return `lowBatteryPct became ${JSON.stringify(now.lowBatteryPct)}`;
      findings.judge(
        'whole-write',
        now.maxRunS === fields.maxRunS && 'only the valid field was applied',
        seen.traffic(),
      );
      return ok !== undefined && err !== REFUSALS.range && `the reply is not ${REFUSALS.range}`;
    });
    findings.skip(['whole-write'], 'no write was refused');
    await this.restorer.putBack('Config');
  }

  private async checkScheduleAndClock(): Promise<void> {
    const { probe, findings } = this;
    const found = pick(fieldsOf(probe.latest('schedule')), ['enabled', 'openTime', 'closeTime']);
    const times = [found.openTime, found.closeTime];
    if (
      typeof found.enabled !== 'boolean' ||
      times[0] === times[1] ||
      !times.every((time) => /^([01]\d|2[0-3]):[0-5]\d$/.test(String(time)))
    ) {
      return findings.skip(['schedule-write', 'set-clock'], 'the schedule as found could not be written back');
    }
    const switchedOff = storedFields('schedule', {
      enabled: false,
      openTime: found.closeTime,
      closeTime: found.openTime,
    });
    this.restorer.remember('Schedule', storedFields('schedule', found));
    await this.attempt('schedule-write', () => this.write(switchedOff));

    await this.attempt('set-clock', async () => {
      if (fieldsOf(probe.latest('schedule')).enabled !== false)
        return { skipped: 'a moved clock could set off the schedule' };
      if (faultsOf(probe.latest('faults'))?.some(isObject))
        return { skipped: 'setting the clock could clear a listed fault' };
      const { deviceClock } = await probe.readFields('config');
      const time = moment.parseZone(String(deviceClock), moment.ISO_8601, true);
      if (!time.isValid() || !hasUtcOffset(String(deviceClock)))
        return { skipped: 'the clock as found could not be set back' };
      const now = () => probe.clock.now();
      this.restorer.remember('The clock', runningClock(time, now(), now));
      return this.write(runningClock(time.clone().add(CLOCK_SHIFT_S, 's'), now(), now));
    });
  }

  private checkThermostat(): Promise<void> {
    return this.attempt('thermostat-write', async () => {
      const { setpointC } = fieldsOf(this.probe.latest('environment'));
      if (!isInRange(setpointC, SETTINGS.setpointC)) return { skipped: 'no setpoint was reported to put back' };
      if (this.probe.status.auto === true) return { skipped: 'Auto stayed on, so a new setpoint could move the motor' };
      this.restorer.remember('The setpoint', thermostatFields({ setpointC }));
      const problem = await this.write(
        thermostatFields({ setpointC: stepFrom(setpointC, SETTINGS.setpointC.step, SETTINGS.setpointC) }),
      );
      await this.restorer.putBack('The setpoint');
      return problem;
    });
  }
}
