import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  GROUP_CHANNELS,
  type ConfigSettings,
  type ScheduleSettings,
  type Settings,
  type ThermostatSettings,
} from '../../motor/protocol/settings';
import { CONFIG_FIELDS, matchesConfig, type ConfigField, type ConfigTexts } from '../../motor/rules/configRules';
import type { SettingValue } from '../../motor/wording/controls';
import type { MotorActions } from '../live/actions';
import { isSettled, type SavedField, type SaveResult } from '../live/saveResult';
import { isCurrent, offers, type LiveState } from '../live/state';
import { createConfigForm } from './ConfigForm';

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
  /** Only what differs from the motor's values. For Config it is a view of the form, which holds the texts. */
  edits: Edits[S];
  isSaving: boolean;
  /** What the last save sent, and any earlier values that still await their report. */
  sent: Partial<Settings>;
  /** The part of the last save's result that is still true. */
  result: SaveResult | null;
}

export type DraftsState = { [S in Subject]: Draft<S> };

type Key = keyof Settings;

export const SUBJECTS: readonly Subject[] = ['thermostat', 'schedule', 'config'];

const SAVES = { thermostat: 'saveThermostat', schedule: 'saveSchedule', config: 'saveConfig' } as const;

const NO_DRAFT = { edits: {}, isSaving: false, sent: {}, result: null };
const NO_DRAFTS: DraftsState = { thermostat: NO_DRAFT, schedule: NO_DRAFT, config: NO_DRAFT };

export const hasEdits = ({ edits }: Draft) => Object.keys(edits).length > 0;

const reportOf = (state: LiveState, subject: Subject): Partial<Record<Key, SettingValue>> | null =>
  state[GROUP_CHANNELS[subject]];

/** Whether the motor lacks this value and could take it. */
function isChange(state: LiveState, subject: Subject, key: Key, value: unknown): boolean {
  if (!offers(state, subject === 'schedule' ? subject : key)) return false;
  if (subject === 'config') return !matchesConfig(state.config, key as ConfigField, String(value));
  return value !== reportOf(state, subject)?.[key];
}

const isAccepted = ({ fate }: SavedField) => fate === 'accepted';

const acceptedFields = ({ result }: Draft) => result?.fields.filter(isAccepted) ?? [];

/** The values that the motor has taken and not yet reported. They outlast further edits and saves. */
export const acceptedValues = (draft: Draft): Partial<Settings> =>
  Object.fromEntries(acceptedFields(draft).map(({ key }) => [key, draft.sent[key]]));

/** What can still be said of a saved field once the motor has reported this value; null if nothing. */
function afterReport(field: SavedField, reported: SettingValue, sent: SettingValue): SavedField | null {
  if (field.fate === 'unsupported') return field;
  if (isSettled(field)) return reported === field.reported ? field : null;
  const fate = reported === sent ? 'saved' : reported == null ? 'unconfirmed' : 'kept';
  return { ...field, fate, reported };
}

/** The result with only these fields. Trouble on the way no longer matters once all of them are settled. */
function withFields(result: SaveResult | null, fields: SavedField[]): SaveResult | null {
  if (!result || fields.length === 0) return null;
  return { fields, trouble: fields.every(isSettled) ? null : result.trouble };
}

/** Unsaved edits, saves under way and their results. They last for one visit to a motor, across reconnects. */
export class Drafts {
  readonly store = createStore<DraftsState>(() => NO_DRAFTS);
  readonly configForm;
  private readonly onScreen = new Set<Subject>();
  private visit = 0;

  /** @param tellElsewhere given the result of a save that ends while its own place is not on screen */
  constructor(
    private readonly live: StoreApi<LiveState>,
    private readonly actions: MotorActions,
    private readonly tellElsewhere: (result: SaveResult, deviceId?: string) => void,
  ) {
    this.configForm = createConfigForm(
      () => live.getState().config,
      (texts) => this.recordEdits('config', texts),
    );
    live.subscribe((now, before) => {
      if (now.deviceId !== before.deviceId) return this.endVisit();
      for (const subject of SUBJECTS) {
        this.followEdits(subject, now, before);
        this.followResult(subject, now, before);
      }
    });
  }

  /** Changes nothing, and returns false, while the subject is being saved. */
  edit<S extends Subject>(subject: S, edits: Edits[S]): boolean {
    const draft = this.draftOf(subject);
    if (!draft.isSaving) this.setEdits(subject, { ...draft.edits, ...edits });
    return !draft.isSaving;
  }

  /** Puts values into the Config form as if they had been typed. */
  proposeConfig(values: Partial<ConfigSettings>): boolean {
    return this.edit('config', Object.fromEntries(Object.entries(values).map(([key, value]) => [key, String(value)])));
  }

  /** A save under way cannot be taken back, so its draft is left alone. */
  discard(subject: Subject): void {
    if (this.draftOf(subject).isSaving) return;
    this.setEdits(subject, {});
    this.dismissResult(subject);
  }

  /** The edits that the motor has taken end. The others stay, to be saved again or discarded. */
  async save<S extends Subject>(subject: S, changes: Changes[S]): Promise<void> {
    if (this.draftOf(subject).isSaving) return;
    const { visit } = this;
    const deviceId = this.live.getState().deviceId ?? undefined;
    this.dismissResult(subject);
    this.update(subject, { isSaving: true, sent: { ...acceptedValues(this.draftOf(subject)), ...changes } });
    const result = await this.actions[SAVES[subject]](changes as Partial<Settings>);
    if (visit !== this.visit) {
      if (result) this.tellElsewhere(result, deviceId);
      return;
    }

    const taken: string[] = result?.fields.filter((it) => isSettled(it) || isAccepted(it)).map(({ key }) => key) ?? [];
    const edits = Object.entries(this.draftOf(subject).edits).filter(([key]) => !taken.includes(key));
    this.setEdits(subject, Object.fromEntries(edits));
    const earlier = acceptedFields(this.draftOf(subject)).filter(({ key }) => !(key in changes));
    this.update(subject, { isSaving: false, result: result && { ...result, fields: [...earlier, ...result.fields] } });
    this.tellIfOffScreen(subject);
  }

  /** Marks the subject's results as being on screen, until the returned function is called. */
  showResults(subject: Subject): () => void {
    this.onScreen.add(subject);
    return () => {
      this.onScreen.delete(subject);
      this.dismissSettledResult(subject);
    };
  }

  /** Fields that still await the motor's report stay, so that its answer can be told. */
  private dismissResult(subject: Subject): void {
    const draft = this.draftOf(subject);
    if (draft.result) this.update(subject, { result: withFields(draft.result, acceptedFields(draft)) });
  }

  /** A result that leaves nothing to do has served once the person has moved on. */
  private dismissSettledResult(subject: Subject): void {
    if (this.draftOf(subject).result?.fields.every(isSettled)) this.dismissResult(subject);
  }

  private tellIfOffScreen(subject: Subject): void {
    const { result } = this.draftOf(subject);
    if (!result || this.onScreen.has(subject)) return;
    this.tellElsewhere(result);
    this.dismissSettledResult(subject);
  }

  private setEdits(subject: Subject, edits: Draft['edits']): void {
    if (subject === 'config') this.configForm.fill(this.stillToSave(subject, edits) as Edits['config']);
    else this.recordEdits(subject, edits);
  }

  /** A new edit ends what was said of earlier saves. */
  private recordEdits(subject: Subject, entered: Draft['edits']): void {
    const edits = this.stillToSave(subject, entered);
    const earlier: Partial<Record<string, unknown>> = this.draftOf(subject).edits;
    this.update(subject, { edits });
    if (Object.entries(edits).every(([key, value]) => value === earlier[key])) return;
    SUBJECTS.forEach((each) => this.dismissSettledResult(each));
    this.dismissResult(subject);
  }

  /** Ends the edits that the motor now holds or cannot take, and brings its new values into the Config form. */
  private followEdits(subject: Subject, now: LiveState, before: LiveState): void {
    const { edits } = this.draftOf(subject);
    const someEnded = Object.keys(this.stillToSave(subject, edits)).length < Object.keys(edits).length;
    const hasNewValues =
      subject === 'config' && CONFIG_FIELDS.some((key) => now.config?.[key] !== before.config?.[key]);
    if (someEnded || hasNewValues) this.setEdits(subject, edits);
  }

  /** Keeps a result true to the motor's reports. Once those are out of date, it stops saying what the motor holds. */
  private followResult(subject: Subject, now: LiveState, before: LiveState): void {
    const { result, sent } = this.draftOf(subject);
    if (!result) return;
    const report = reportOf(now, subject);
    if (report && report !== reportOf(before, subject)) {
      const fields = result.fields.flatMap((field) => afterReport(field, report[field.key], sent[field.key]) ?? []);
      this.update(subject, { result: withFields(result, fields) });
      if (result.fields.some(isAccepted)) this.tellIfOffScreen(subject);
    } else if (isCurrent(before, GROUP_CHANNELS[subject]) && !isCurrent(now, GROUP_CHANNELS[subject])) {
      const unsettled = result.fields.filter((field) => !isSettled(field));
      this.update(subject, { result: withFields(result, unsettled) });
    }
  }

  private endVisit(): void {
    this.visit++;
    this.configForm.fill({});
    this.store.setState(NO_DRAFTS);
  }

  private stillToSave(subject: Subject, edits: Draft['edits']): Draft['edits'] {
    const state = this.live.getState();
    const accepted = acceptedValues(this.draftOf(subject));
    const entries = Object.entries(edits) as [Key, unknown][];
    // Until an accepted value is reported, the motor's last report says nothing of what it holds.
    const isToSave = ([key, value]: [Key, unknown]) =>
      key in accepted ? String(value) !== String(accepted[key]) : isChange(state, subject, key, value);
    return Object.fromEntries(entries.filter(isToSave));
  }

  private draftOf(subject: Subject): Draft {
    return this.store.getState()[subject];
  }

  private update(subject: Subject, changes: Partial<Draft>): void {
    this.store.setState({ [subject]: { ...this.draftOf(subject), ...changes } });
  }
}
