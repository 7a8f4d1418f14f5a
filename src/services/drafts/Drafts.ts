import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Settings, ConfigSettings, ThermostatSettings, ScheduleSettings } from '../../motor/protocol/settings';
import { matchesConfig, type ConfigField, type ConfigTexts } from '../../motor/rules/configRules';
import type { SettingValue } from '../../motor/wording/controls';
import type { MotorActions } from '../live/actions';
import { isSettled, type SavedField, type SaveResult } from '../live/saveResult';
import { isCurrent, offers, type LiveState } from '../live/state';

/** What can be saved, in the groups that each have one Save button. */
interface Changes {
  thermostat: Partial<ThermostatSettings>;
  schedule: Partial<ScheduleSettings>;
  config: Partial<ConfigSettings>;
}

export type Subject = keyof Changes;

/** Config is edited as text, which need not be a valid value. */
export type Edits = Omit<Changes, 'config'> & { config: Partial<ConfigTexts> };

export interface Draft<S extends Subject = Subject> {
  /** Only what differs from the motor's values. */
  edits: Edits[S];
  isSaving: boolean;
  /** What the last save sent. */
  sent: Partial<Settings>;
  /** The part of the last save's result that is still true. */
  result: SaveResult | null;
}

export type DraftsState = { [S in Subject]: Draft<S> };

type Key = keyof Settings;

export const SUBJECTS: readonly Subject[] = ['thermostat', 'schedule', 'config'];

const CHANNELS = { thermostat: 'environment', schedule: 'schedule', config: 'config' } as const;
const SAVES = { thermostat: 'saveThermostat', schedule: 'saveSchedule', config: 'saveConfig' } as const;

const NO_DRAFT = { edits: {}, isSaving: false, sent: {}, result: null };
const NO_DRAFTS: DraftsState = { thermostat: NO_DRAFT, schedule: NO_DRAFT, config: NO_DRAFT };

export const hasEdits = ({ edits }: Draft) => Object.keys(edits).length > 0;

const reportOf = (state: LiveState, subject: Subject): Partial<Record<Key, SettingValue>> | null =>
  state[CHANNELS[subject]];

/** Whether the motor lacks this value and could take it. */
function isChange(state: LiveState, subject: Subject, key: Key, value: unknown): boolean {
  if (!offers(state, subject === 'schedule' ? subject : key)) return false;
  if (subject === 'config') return !matchesConfig(state.config, key as ConfigField, String(value));
  return value !== reportOf(state, subject)?.[key];
}

/** What can still be said of a saved field once the motor has reported this value; null if nothing. */
function afterReport(field: SavedField, reported: SettingValue, sent: SettingValue): SavedField | null {
  if (field.fate === 'unsupported') return field;
  if (isSettled(field)) return reported === field.reported ? field : null;
  if (reported === sent) return null;
  return { ...field, fate: reported == null ? 'unconfirmed' : 'kept', reported };
}

/** Unsaved edits, saves under way and their results. They last for one visit to a motor, across reconnects. */
export class Drafts {
  readonly store = createStore<DraftsState>(() => NO_DRAFTS);
  private readonly onScreen = new Set<Subject>();
  private visit = 0;

  /** @param tellElsewhere given the result of a save that ends while its own place is not on screen */
  constructor(
    private readonly live: StoreApi<LiveState>,
    private readonly actions: MotorActions,
    private readonly tellElsewhere: (result: SaveResult) => void,
  ) {
    live.subscribe((now, before) => {
      if (now.deviceId === before.deviceId) return SUBJECTS.forEach((subject) => this.follow(subject, now, before));
      this.visit++;
      this.store.setState(NO_DRAFTS);
    });
  }

  /** Changes nothing, and returns false, while the subject is being saved. */
  edit<S extends Subject>(subject: S, edits: Edits[S]): boolean {
    const draft = this.draftOf(subject);
    if (draft.isSaving) return false;
    SUBJECTS.forEach((each) => this.dismissSettledResult(each));
    this.update(subject, { edits: this.stillToSave(subject, { ...draft.edits, ...edits }), result: null });
    return true;
  }

  /** Puts values into the Config form as if they had been typed. */
  proposeConfig(values: Partial<ConfigSettings>): boolean {
    return this.edit('config', Object.fromEntries(Object.entries(values).map(([key, value]) => [key, String(value)])));
  }

  /** A save under way cannot be taken back, so its draft is left alone. */
  discard(subject: Subject): void {
    if (!this.draftOf(subject).isSaving) this.update(subject, NO_DRAFT);
  }

  dismissResult(subject: Subject): void {
    this.update(subject, { result: null });
  }

  /** The edits on which the motor has had the last word end; the others stay, to be saved again or discarded. */
  async save<S extends Subject>(subject: S, changes: Changes[S]): Promise<void> {
    if (this.draftOf(subject).isSaving) return;
    const { visit } = this;
    this.update(subject, { isSaving: true, sent: changes, result: null });
    const result = await this.actions[SAVES[subject]](changes as Partial<Settings>);

    const isShown = visit === this.visit && this.onScreen.has(subject);
    if (result && !isShown) this.tellElsewhere(result);
    if (visit !== this.visit) return;
    const settledKeys: string[] = result?.fields.filter(isSettled).map(({ key }) => key) ?? [];
    const edits = Object.entries(this.draftOf(subject).edits).filter(([key]) => !settledKeys.includes(key));
    // A result that was told elsewhere is kept only to explain the edits that remain.
    const kept = isShown || edits.length > 0 ? result : null;
    this.update(subject, { isSaving: false, edits: Object.fromEntries(edits), result: kept });
  }

  /** Marks the subject's results as being on screen, until the returned function is called. */
  showResults(subject: Subject): () => void {
    this.onScreen.add(subject);
    return () => {
      this.onScreen.delete(subject);
      this.dismissSettledResult(subject);
    };
  }

  /** A result that leaves nothing to do has served once the person has moved on. */
  private dismissSettledResult(subject: Subject): void {
    if (this.draftOf(subject).result?.fields.every(isSettled)) this.dismissResult(subject);
  }

  /** Ends the edits that the motor now holds, and the parts of a result that its reports have made untrue. */
  private follow(subject: Subject, now: LiveState, before: LiveState): void {
    const draft = this.draftOf(subject);
    const edits = this.stillToSave(subject, draft.edits);
    if (Object.keys(edits).length < Object.keys(draft.edits).length) this.update(subject, { edits });
    if (!draft.result) return;

    const report = reportOf(now, subject);
    let { fields } = draft.result;
    if (report && report !== reportOf(before, subject)) {
      fields = fields.flatMap((field) => afterReport(field, report[field.key], draft.sent[field.key]) ?? []);
    } else if (isCurrent(before, CHANNELS[subject]) && !isCurrent(now, CHANNELS[subject])) {
      fields = fields.filter((field) => !isSettled(field));
    } else return;
    const trouble = fields.every(isSettled) ? null : draft.result.trouble;
    this.update(subject, { result: fields.length > 0 ? { fields, trouble } : null });
  }

  private stillToSave(subject: Subject, edits: Draft['edits']): Draft['edits'] {
    const state = this.live.getState();
    const entries = Object.entries(edits).filter(([key, value]) => isChange(state, subject, key as Key, value));
    return Object.fromEntries(entries);
  }

  private draftOf(subject: Subject): Draft {
    return this.store.getState()[subject];
  }

  private update(subject: Subject, changes: Partial<Draft>): void {
    this.store.setState({ [subject]: { ...this.draftOf(subject), ...changes } });
  }
}
