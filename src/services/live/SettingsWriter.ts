import type { Request } from '../../motor/protocol/requests';
import { GROUP_CHANNELS, type ScheduleSettings, type SettingGroup, type Settings } from '../../motor/protocol/settings';
import { phoneTime } from '../../motor/protocol/zonedTime';
import { runTimeFits, scheduleError } from '../../motor/rules/limits';
import { CONTROL_LABELS, type Control, type SettingValue } from '../../motor/wording/controls';
import type { Outcome } from '../link/delivery';
import { commandFor } from './commands';
import type { Readings } from './Readings';
import type { RequestTracker } from './RequestTracker';
import type { SavedField, SaveResult } from './saveResult';
import type { Session } from './Session';
import { isAcknowledging, isCurrent, type LiveState } from './state';
import { cannotTakeEffect, isUnsupported, troubleNotice, troubleWith, unsupportedNotice } from './trouble';

type Key = keyof Settings;

const keysOf = (changes: Partial<Settings>) => Object.keys(changes) as Key[];
const valueOf = (state: LiveState, group: SettingGroup, key: Key) =>
  (state[GROUP_CHANNELS[group]] as Partial<Record<Key, SettingValue>> | null)?.[key];

const STOP_CAME_FIRST = 'It would have moved the motor after your Stop, so it was not sent.';

/** Saves settings, sets the clock and acknowledges faults, and says what the motor made of each. */
export class SettingsWriter {
  /** One at a time, since the motor sends its whole list after each. */
  private lastAcknowledgement: Promise<void> = Promise.resolve();

  constructor(
    private readonly session: Session,
    private readonly readings: Readings,
    private readonly requests: RequestTracker,
  ) {}

  /** A refusal as unsupported does not name the field, so several are then sent one by one to find it. */
  async save(kind: 'thermostat' | 'config', changes: Partial<Settings>): Promise<SaveResult> {
    const together = await this.write(kind, changes, { kind, changes });
    if (!together.hasUnknownField) return together;

    // In this order the maximum run duration covers the travel time after each write.
    const raisesTravelTime = (changes.travelTimeS ?? 0) > (this.session.state.config?.travelTimeS ?? 0);
    const first = raisesTravelTime ? 'maxRunS' : 'travelTimeS';
    const results = new Map<Key, SaveResult>();
    for (const key of keysOf(changes).sort((a, b) => Number(b === first) - Number(a === first))) {
      const one = { [key]: changes[key] };
      const fits =
        (key !== 'travelTimeS' && key !== 'maxRunS') || runTimeFits({ ...this.session.state.config, ...one });
      if (fits) results.set(key, await this.write(kind, one, { kind, changes: one }));
    }
    return {
      fields: together.fields.map((field) => results.get(field.key)?.fields[0] ?? field),
      trouble: [...results.values()].find(({ trouble }) => trouble)?.trouble ?? null,
    };
  }

  /** The motor takes only a whole schedule, so the fields that were not edited are read afresh first. */
  async saveSchedule(changes: Partial<ScheduleSettings>): Promise<SaveResult> {
    const { session } = this;
    const stopBefore = this.requests.latestStop;
    // During a run the read could hold up a Stop, so this connection's earlier one has to do.
    const mustNotRead = session.isRunUnderWay && isCurrent(session.state, 'schedule');
    const isFresh = mustNotRead || (await this.readings.watches.schedule.check());
    const notSent = (trouble: string) => ({ fields: this.fieldsOf('schedule', changes, () => 'kept'), trouble });
    if (!isFresh) return notSent("The motor's schedule could not be read, so nothing was sent.");

    const { enabled = null, openTime = null, closeTime = null } = { ...session.state.schedule, ...changes };
    if (enabled === null) return notSent('The motor does not say whether its schedule is on. Set the switch too.');
    const error = scheduleError(openTime, closeTime);
    if (error || openTime === null || closeTime === null) return notSent(error ?? '');

    const request: Request = { kind: 'schedule', schedule: { enabled, openTime, closeTime } };
    const mayStartMotor = commandFor(request).mayStartMotor(request, session.state, session.life.now());
    if (mayStartMotor && this.requests.latestStop !== stopBefore) return notSent(STOP_CAME_FIRST);
    return this.write('schedule', changes, request);
  }

  async syncClock(): Promise<boolean> {
    const { session } = this;
    const sent = await this.requests.carryOut(() => ({ kind: 'setClock', time: phoneTime(session.life.wallMs()) }));
    const { outcome } = sent;
    if (sent.isConfirmed) return true;
    if (outcome?.result === 'withdrawn') session.notify({ title: 'Clock not set', detail: STOP_CAME_FIRST });
    else if (!this.tellTrouble('deviceClock', outcome) && session.state.freshness.config.kind === 'overdue') {
      session.notify({ title: 'Clock not confirmed', detail: "The motor's clock could not be read back. Try again." });
    }
    return sent.isChecked;
  }

  acknowledge(code: number): Promise<void> {
    const { session } = this;
    if (isAcknowledging(session.state, code)) return this.lastAcknowledgement;
    session.set({ acknowledging: [...session.state.acknowledging, code] });
    return (this.lastAcknowledgement = this.lastAcknowledgement.then(async () => {
      const { outcome, isConfirmed, isChecked } = await this.requests.carryOut(() => ({ kind: 'acknowledge', code }));
      const isTaken = isConfirmed || (!this.tellTrouble('ackFault', outcome) && isChecked);
      const { acknowledging, acknowledged } = session.state;
      session.set({
        acknowledging: acknowledging.filter((each) => each !== code),
        acknowledged: isTaken ? [...acknowledged, code] : acknowledged,
      });
    }));
  }

  /** @returns whether there was any */
  private tellTrouble(control: Control, outcome: Outcome | null): boolean {
    const label = CONTROL_LABELS[control];
    const notice = isUnsupported(outcome) ? unsupportedNotice(label) : troubleNotice(label, outcome);
    if (isUnsupported(outcome)) this.session.hide(control);
    if (notice) this.session.notify(notice);
    return !!notice;
  }

  private async write(group: SettingGroup, changes: Partial<Settings>, request: Request) {
    const { session } = this;
    const before = session.state;
    const noteRefused = (values?: object) =>
      session.set({ refusedWrites: { ...session.state.refusedWrites, [group]: values } });
    noteRefused(undefined);
    const { outcome, isConfirmed, hasNewReport, isChecked } = await this.requests.carryOut(() => request);
    if (outcome?.result === 'rejected') noteRefused(request.kind === 'schedule' ? request.schedule : changes);
    const [firstKey, ...otherKeys] = keysOf(changes);
    const control = group === 'schedule' ? group : otherKeys.length === 0 && firstKey;
    if (isUnsupported(outcome) && control) session.hide(control);

    const whyWithdrawn = session.life.ended ? 'The connection ended before it was sent.' : STOP_CAME_FIRST;
    const trouble = outcome?.result === 'withdrawn' ? whyWithdrawn : troubleWith(outcome)?.detail;
    const fateOf = (key: Key): SavedField['fate'] => {
      const [was, is] = [valueOf(before, group, key), valueOf(session.state, group, key)];
      if (cannotTakeEffect(outcome)) return isUnsupported(outcome) && control ? 'unsupported' : 'kept';
      if (is === changes[key]) return 'saved';
      if (hasNewReport && is != null && was != null && is !== was) return 'adjusted';
      if (is != null && isChecked) return 'kept';
      return trouble || session.state.freshness[GROUP_CHANNELS[group]].kind === 'overdue' ? 'unconfirmed' : 'accepted';
    };
    return {
      fields: this.fieldsOf(group, changes, fateOf),
      trouble: isConfirmed || isUnsupported(outcome) ? null : (trouble ?? null),
      hasUnknownField: isUnsupported(outcome) && !control,
    };
  }

  private fieldsOf(group: SettingGroup, changes: Partial<Settings>, fateOf: (key: Key) => SavedField['fate']) {
    return keysOf(changes).map((key) => ({
      key,
      fate: fateOf(key),
      reported: valueOf(this.session.state, group, key),
    }));
  }
}
