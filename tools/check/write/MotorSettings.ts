import { REFUSALS } from '../../../src/motor/profile';
import {
  GROUP_CHANNELS,
  SETTINGS,
  settingsIn,
  type SettingGroup,
  type SettingName,
} from '../../../src/motor/protocol/settings';
import type { Probe } from '../Probe';
import { commandOf, isRefused, type Replies } from '../Replies';
import { numberOr, refusalOf, type Sent } from '../traffic';
import { CheckEnded, WAIT_MS } from '../waiting';
import { describeValues, isAllowed, namesIn, onTheWire, only, pairProblem, settingsOf, type Values } from './ranges';

export const GROUPS = Object.keys(GROUP_CHANNELS) as SettingGroup[];

export const groupOf = (values: Values) => SETTINGS[namesIn(values)[0] ?? 'name'].group;

/** The only way in which the check changes a setting. It changes none whose first value it could not put back. */
export class MotorSettings {
  readonly found: Values;
  /** The longest that a write to each group has taken to show. */
  readonly slowestMs: Record<SettingGroup, number> = { config: 0, thermostat: 0, schedule: 0 };
  /** The last write to each group that the motor did not refuse, for as long as it has not been seen in place. */
  readonly unconfirmed = new Map<SettingGroup, { values: Values; atMs: number }>();
  private readonly unsupported = new Set<SettingName>();

  constructor(
    private readonly probe: Probe,
    private readonly replies: Replies,
  ) {
    this.found = this.present;
  }

  /** As the motor last gave them. */
  get present(): Values {
    return Object.assign({}, ...GROUPS.map((group) => settingsOf(this.probe.latest(GROUP_CHANNELS[group])))) as Values;
  }

  number(name: SettingName, otherwise = NaN): number {
    return numberOr(this.present[name], otherwise);
  }

  /** Why one of these settings has to be left alone, or null. A schedule is written whole. */
  obstacleTo(...names: SettingName[]): string | null {
    const { found } = this;
    for (const name of names.flatMap((each) => (SETTINGS[each].group === 'schedule' ? settingsIn('schedule') : each))) {
      const { label, group } = SETTINGS[name];
      const canWrite = group === 'thermostat' || this.probe.can(group, 'write');
      if (!(name in found)) return `${label} was not reported`;
      if (!canWrite || this.unsupported.has(name)) return `${label} cannot be written`;
      if (!isAllowed(name, found[name]) || pairProblem(only(found, settingsIn(group)))) {
        return `${label} could not be put back as it was found`;
      }
    }
    return null;
  }

  /** Sends changes to one group, and does not wait for them to show. */
  async send(changes: Values, packetBytes?: number): Promise<Sent> {
    const group = groupOf(changes);
    const values = group === 'schedule' ? { ...only(this.present, settingsIn(group)), ...changes } : changes;
    const earlier = this.unconfirmed.get(group);
    this.unconfirmed.set(group, { values: changes, atMs: this.probe.clock.now() });
    const sent = await (group === 'thermostat'
      ? this.replies.ask('command', commandOf('thermostat', onTheWire(values)), packetBytes)
      : this.replies.ask(group, onTheWire(values), packetBytes));

    if (!isRefused(sent)) this.unconfirmed.set(group, { values: changes, atMs: sent.atMs });
    else if (earlier) this.unconfirmed.set(group, earlier);
    else this.unconfirmed.delete(group);
    const isLacking = refusalOf(sent.reply) === REFUSALS.unsupported && namesIn(changes).length === 1;
    if (isLacking) namesIn(changes).forEach((name) => this.unsupported.add(name));
    return sent;
  }

  /** Sends changes to one group, and waits to see them from the motor. */
  async put(changes: Values, packetBytes?: number): Promise<{ sent: Sent; isInPlace: boolean }> {
    const sent = await this.send(changes, packetBytes);
    return { sent, isInPlace: await this.comeIntoPlace(changes, sent) };
  }

  /** For a change that the check cannot safely go on without. */
  async require(changes: Values): Promise<void> {
    if (this.holds(changes) && !this.unconfirmed.has(groupOf(changes))) return;
    if (!(await this.put(changes)).isInPlace) throw new CheckEnded(`the motor did not take ${describeValues(changes)}`);
  }

  async comeIntoPlace(changes: Values, sent: Sent): Promise<boolean> {
    const { probe } = this;
    const group = groupOf(changes);
    const waitedMs = () => probe.clock.now() - sent.atMs;
    // Some motors send Environment only once a minute, so wait for a report from well after the write.
    const isReportDue = () => (probe.latest(GROUP_CHANNELS[group])?.atMs ?? 0) < sent.atMs + WAIT_MS.report;
    const mayStillShow = () => !isRefused(sent) && waitedMs() < (isReportDue() ? WAIT_MS.slowLoop : WAIT_MS.store);

    if (group !== 'thermostat' || !this.holds(changes)) await this.look(group);
    while (!this.holds(changes)) {
      if (!mayStillShow()) return false;
      await probe.pause(WAIT_MS.settle * 2);
      await this.look(group);
    }
    this.slowestMs[group] = Math.max(this.slowestMs[group], waitedMs());
    this.unconfirmed.delete(group);
    return true;
  }

  holds(values: Values): boolean {
    const { present } = this;
    return namesIn(values).every((name) => present[name] === values[name]);
  }

  /** Gets a group afresh. @returns whether the motor gave it */
  async look(group: SettingGroup): Promise<boolean> {
    if (group === 'thermostat') return this.probe.refresh('environment');
    return this.probe.can(group, 'read') && (await this.probe.read(group)).message?.value !== undefined;
  }

  /** The settings that are not as in `earlier`, with their values there. */
  differencesFrom(earlier: Values): Values {
    const { present } = this;
    return only(
      earlier,
      namesIn(earlier).filter((name) => JSON.stringify(present[name]) !== JSON.stringify(earlier[name])),
    );
  }
}
