import { singly } from '../../motor/configRules';
import type { Control, SettingValue } from '../../motor/controls';
import { runTimeFits } from '../../motor/limits';
import type { ConfigSettings, ScheduleSettings, Settings, ThermostatSettings } from '../../motor/requests';
import { phoneTime, toWireTime } from '../../motor/zonedTime';
import type { Outcome } from '../link/outcome';
import type { Reports } from './Reports';
import type { SavedField, SaveResult } from './saveResult';
import { isUnsupported, troubleWith, type Session } from './Session';
import type { LiveState } from './state';

type Key = keyof Settings;
type Held = Partial<Record<Key, SettingValue>> | null;

interface Save {
  changes: Partial<Settings>;
  held(state: LiveState): Held;
  /** Sends the changes, and says how that went. */
  send(): Promise<Outcome[]>;
  /** Resolves true once the state holds what the motor has after the save. */
  readBack(): Promise<boolean>;
  /** The control that hides if the firmware lacks these settings, when it is not each one's own. */
  control?: Control;
}

const keysOf = (changes: Partial<Settings>) => Object.keys(changes) as Key[];

/** Saves settings. A reply never makes a value saved: only the motor reporting it does. */
export class SettingsWriter {
  constructor(
    private readonly session: Session,
    private readonly reports: Reports,
  ) {}

  saveThermostat(changes: Partial<ThermostatSettings>): Promise<SaveResult> {
    const held = (state: LiveState): Held => state.environment;
    const wanted: Partial<Settings> = changes;
    return this.save({
      changes,
      held,
      send: () => this.sendFields(changes, (some) => this.session.write('command', { cmd: 'write', ...some })),
      readBack: () =>
        this.reports.awaitReport('environment', (state) =>
          keysOf(changes).every((key) => held(state)?.[key] === wanted[key] || state.unsupported.includes(key)),
        ),
    });
  }

  saveConfig(changes: Partial<ConfigSettings>): Promise<SaveResult> {
    return this.save({
      changes,
      held: (state) => state.config,
      send: () => this.sendFields(changes, (some) => this.session.write('config', some)),
      readBack: () => this.reports.readConfig(),
    });
  }

  /** The motor takes only the whole schedule. */
  saveSchedule(whole: ScheduleSettings, changes: Partial<ScheduleSettings>): Promise<SaveResult> {
    return this.save({
      changes,
      control: 'schedule',
      held: (state) => state.schedule,
      send: async () => {
        const outcome = await this.session.write('schedule', whole);
        this.session.conclude('schedule', outcome);
        return [outcome];
      },
      readBack: () => this.reports.read('schedule'),
    });
  }

  async syncClock(): Promise<boolean> {
    const { session } = this;
    const stamp = () => ({ cmd: 'setClock' as const, deviceClock: toWireTime(phoneTime(session.life.wallMs())) });
    session.conclude('deviceClock', await session.write('command', stamp));
    if (await this.reports.readConfig()) return true;
    session.notify({ title: 'Clock not confirmed', detail: "The motor's clock could not be read back. Try again." });
    return false;
  }

  private async save({ changes, held, send, readBack, control }: Save): Promise<SaveResult> {
    const { session } = this;
    const before = held(session.state);
    const outcomes = await send();
    const confirmed = await readBack();
    const { ended } = session.life;
    const after = ended ? before : held(session.state);

    const fateOf = (key: Key): SavedField['fate'] => {
      if (ended) return 'unconfirmed';
      if (session.state.unsupported.includes(control ?? key)) return 'unsupported';
      if (after?.[key] === changes[key]) return 'saved';
      if (!confirmed || after?.[key] == null) return 'unconfirmed';
      return after[key] === before?.[key] ? 'kept' : 'adjusted';
    };
    if (ended) outcomes.unshift({ result: 'disconnected' });
    return {
      fields: keysOf(changes).map((key) => ({ key, fate: fateOf(key), held: after?.[key] })),
      trouble: outcomes.map((it) => (isUnsupported(it) ? null : troubleWith(it))).find(Boolean) ?? null,
    };
  }

  /** A refusal as unsupported does not name the field, so several are then sent one by one to find it. */
  private async sendFields<T extends Partial<Settings>>(
    changes: T,
    write: (some: T) => Promise<Outcome>,
  ): Promise<Outcome[]> {
    const { session } = this;
    const keys = keysOf(changes);
    if (keys.length > 1) {
      const outcome = await write(changes);
      if (!isUnsupported(outcome)) {
        session.report('Save', outcome);
        return [outcome];
      }
    }

    const outcomes: Outcome[] = [];
    let expected = { ...session.state.config };
    for (const key of singly(keys, (changes.travelTimeS ?? 0) > (expected.travelTimeS ?? 0))) {
      const one = { [key]: changes[key] } as T;
      if ((key === 'travelTimeS' || key === 'maxRunS') && !runTimeFits({ ...expected, ...one })) continue;
      const outcome = await write(one);
      session.conclude(key, outcome);
      outcomes.push(outcome);
      if (outcome.result === 'ok' || outcome.result === 'unproven') expected = { ...expected, ...one };
    }
    return outcomes;
  }
}
