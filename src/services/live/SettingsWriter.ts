import type { Request } from '../../motor/protocol/requests';
import type { Settings, ConfigSettings, ThermostatSettings, ScheduleSettings } from '../../motor/protocol/settings';
import { phoneTime } from '../../motor/protocol/zonedTime';
import { clockTrouble, countedOn } from '../../motor/rules/clockDrift';
import { singly } from '../../motor/rules/configRules';
import { runTimeFits, scheduleError } from '../../motor/rules/limits';
import { isScheduleDue } from '../../motor/rules/scheduleTiming';
import type { SettingValue } from '../../motor/wording/controls';
import { readBack, type ReadBack } from './readBack';
import type { Readings } from './Readings';
import type { SavedField, SaveResult } from './saveResult';
import { isUnsupported, troubleWith, type Session } from './Session';
import type { LiveState } from './state';

type Key = keyof Settings;
type Source = 'environment' | 'config' | 'schedule';

const keysOf = (changes: Partial<Settings>) => Object.keys(changes) as Key[];
const valueOf = (state: LiveState, source: Source, key: Key) =>
  (state[source] as Partial<Record<Key, SettingValue>> | null)?.[key];

const STOP_CAME_FIRST = 'It would have moved the motor after your Stop, so it was not sent.';

/** Saves settings, and says of each what the motor made of it. */
export class SettingsWriter {
  constructor(
    private readonly session: Session,
    private readonly readings: Readings,
  ) {}

  saveThermostat(changes: Partial<ThermostatSettings>): Promise<SaveResult> {
    return this.saveFields('environment', changes, (some) => ({ kind: 'thermostat', changes: some }));
  }

  saveConfig(changes: Partial<ConfigSettings>): Promise<SaveResult> {
    return this.saveFields('config', changes, (some) => ({ kind: 'config', changes: some }));
  }

  /** The motor takes only a whole schedule, so the fields that were not edited are read afresh first. */
  async saveSchedule(changes: Partial<ScheduleSettings>): Promise<SaveResult> {
    const { session } = this;
    const stopsBefore = session.stopsTapped;
    const isFresh = await this.readings.schedule.ask({ byPerson: true });
    const notSent = (trouble: string) => ({ fields: this.fieldsOf('schedule', changes, () => 'kept'), trouble });
    if (!isFresh) return notSent("The motor's schedule could not be read, so nothing was sent.");

    const { enabled = null, openTime = null, closeTime = null } = { ...session.state.schedule, ...changes };
    if (enabled === null) return notSent('The motor does not say whether its schedule is on. Set the switch too.');
    const error = scheduleError(openTime, closeTime);
    if (error || openTime === null || closeTime === null) return notSent(error ?? '');

    const schedule = { enabled, openTime, closeTime };
    const mayStartMotor = isScheduleDue(schedule, this.motorTime);
    if (mayStartMotor && session.stopsTapped > stopsBefore) return notSent(STOP_CAME_FIRST);
    return this.write('schedule', changes, { kind: 'schedule', schedule }, mayStartMotor);
  }

  async syncClock(): Promise<boolean> {
    const { session } = this;
    const now = () => phoneTime(session.life.wallMs());
    const { outcome, hasEffect, isKnown } = await readBack(session, {
      sent: session.send(() => ({ kind: 'setClock', time: now() }), {
        mayStartMotor: isScheduleDue(session.state.schedule, now()),
      }),
      watch: this.readings.config,
      hasEffect: () => !!this.motorTime && !clockTrouble(this.motorTime, now()),
    });
    if (isUnsupported(outcome) && isKnown) session.hide('deviceClock');
    else if (outcome?.result === 'withdrawn') session.notify({ title: 'Clock not set', detail: STOP_CAME_FIRST });
    else if (troubleWith(outcome) && !hasEffect) session.explain('Clock sync', outcome);
    else if (!isKnown) {
      session.notify({ title: 'Clock not confirmed', detail: "The motor's clock could not be read back. Try again." });
    }
    return isKnown;
  }

  private get motorTime() {
    const { config, configAtMs } = this.session.state;
    return config?.deviceClock ? countedOn(config.deviceClock, this.session.life.now() - configAtMs) : null;
  }

  /** A refusal as unsupported does not name the field, so several are then sent one by one to find it. */
  private async saveFields<T extends Partial<Settings>>(
    source: Source,
    changes: T,
    toRequest: (some: T) => Request,
  ): Promise<SaveResult> {
    const together = await this.write(source, changes, toRequest(changes));
    if (!together.hasUnknownField) return together;

    const results = new Map<Key, SaveResult>();
    const raisesTravelTime = (changes.travelTimeS ?? 0) > (this.session.state.config?.travelTimeS ?? 0);
    for (const key of singly(keysOf(changes), raisesTravelTime)) {
      const one = { [key]: changes[key] } as T;
      const fits =
        (key !== 'travelTimeS' && key !== 'maxRunS') || runTimeFits({ ...this.session.state.config, ...one });
      if (fits) results.set(key, await this.write(source, one, toRequest(one)));
    }
    return {
      fields: together.fields.map((field) => results.get(field.key)?.fields[0] ?? field),
      trouble: [...results.values()].find(({ trouble }) => trouble)?.trouble ?? null,
    };
  }

  private async write(source: Source, changes: Partial<Settings>, request: Request, mayStartMotor = false) {
    const { session } = this;
    const before = session.state;
    const keys = keysOf(changes);
    const isWanted = (state: LiveState, key: Key) => valueOf(state, source, key) === changes[key];
    const hasChanged = (state: LiveState, key: Key) => valueOf(state, source, key) !== valueOf(before, source, key);
    const result: ReadBack = await readBack(session, {
      sent: session.send(request, { mayStartMotor }),
      watch: this.readings[source],
      hasEffect: (state) => keys.every((key) => isWanted(state, key) || hasChanged(state, key)),
    });

    const { outcome, hasEffect, isKnown } = result;
    const isRefusedAsUnknown = isUnsupported(outcome) && isKnown && !hasEffect;
    const control = source === 'schedule' ? source : keys.length === 1 ? keys[0] : undefined;
    if (isRefusedAsUnknown && control) session.hide(control, { quietly: true });

    const fateOf = (key: Key): SavedField['fate'] => {
      if (isRefusedAsUnknown && control) return 'unsupported';
      if (!isKnown || valueOf(session.state, source, key) == null) return 'unconfirmed';
      if (isWanted(session.state, key)) return 'saved';
      return hasChanged(session.state, key) ? 'adjusted' : 'kept';
    };
    const trouble = outcome?.result === 'withdrawn' ? STOP_CAME_FIRST : troubleWith(outcome)?.detail;
    return {
      fields: this.fieldsOf(source, changes, fateOf),
      trouble: hasEffect || isRefusedAsUnknown ? null : (trouble ?? null),
      hasUnknownField: isRefusedAsUnknown && !control,
    };
  }

  private fieldsOf(source: Source, changes: Partial<Settings>, fateOf: (key: Key) => SavedField['fate']): SavedField[] {
    return keysOf(changes).map((key) => ({
      key,
      fate: fateOf(key),
      reported: valueOf(this.session.state, source, key),
    }));
  }
}
