import { createStore } from 'zustand/vanilla';

import type { Emitter } from '../Emitter';
import type { Notice } from '../notices';
import { changesFrom, newRecord, toRecord, type DeviceNews, type DeviceRecord } from './records';

/** The one stored value: a JSON list of Device records. */
export interface DeviceStorage {
  read(): Promise<string | null>;
  write(json: string): Promise<void>;
}

interface SavedState {
  /** unreadable: storage failed, which may pass. corrupt: it holds something that is not a list. */
  condition: 'loading' | 'fine' | 'unreadable' | 'corrupt';
  records: readonly DeviceRecord[];
  /** Entries that are not records. They stay in storage untouched. */
  skipped: number;
}

type Edit = (record: DeviceRecord) => Partial<DeviceRecord> | null;

const editing = (edit: Edit) => (entries: unknown[]) =>
  entries.map((entry) => {
    const record = toRecord(entry);
    const changes = record && edit(record);
    // Spreading the stored entry keeps fields that a later version added.
    return changes ? { ...(entry as object), ...changes } : entry;
  });

/** The saved motors. Changes take turns, and each starts from what storage holds, so none can undo another. */
export class SavedDevices {
  readonly store = createStore<SavedState>(() => ({ condition: 'loading', records: [], skipped: 0 }));
  private turn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: DeviceStorage,
    private readonly notices: Emitter<Notice>,
  ) {}

  async load(): Promise<void> {
    await this.inTurn(async () => {
      const entries = await this.readEntries();
      if (entries) this.publish(entries);
    });
  }

  /**
   * A motor that is saved already keeps its record and nickname.
   * @param cachedName the system's name for it, which is better than none for a new record
   */
  add(news: DeviceNews, cachedName: string | null = null): Promise<boolean> {
    return this.change('The motor was not saved', (entries) =>
      entries.some((entry) => toRecord(entry)?.id === news.id)
        ? editing((record) => (record.id === news.id ? changesFrom(record, news) : null))(entries)
        : [...entries, newRecord({ ...news, name: news.name ?? cachedName })],
    );
  }

  /** Updates the motors that are saved, and ignores the rest. */
  async note(news: readonly DeviceNews[]): Promise<void> {
    const byId = new Map(news.map((each) => [each.id, each]));
    await this.turn;
    if (!this.store.getState().records.some(({ id }) => byId.has(id))) return;
    const edit: Edit = (record) => {
      const latest = byId.get(record.id);
      return latest ? changesFrom(record, latest) : null;
    };
    await this.change('The Device list was not updated', editing(edit));
  }

  rename(id: string, nickname: string): Promise<boolean> {
    return this.change(
      'The new name was not saved',
      editing((record) => (record.id === id ? { nickname } : null)),
    );
  }

  forget(id: string): Promise<boolean> {
    return this.change('The motor was not forgotten', (entries) => entries.filter((it) => toRecord(it)?.id !== id));
  }

  /** Replaces a stored value that is not a list. Only for a person who has agreed to lose it. */
  startAfresh(): Promise<boolean> {
    return this.inTurn(() => this.write('The list was not reset', []));
  }

  private change(failure: string, edit: (entries: unknown[]) => unknown[]): Promise<boolean> {
    return this.inTurn(async () => {
      const entries = await this.readEntries();
      if (entries) return this.write(failure, edit(entries));
      this.notices.emit({ title: failure, detail: 'The saved list could not be read, so it was left as it is.' });
      return false;
    });
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = this.turn.then(work);
    this.turn = result;
    return result;
  }

  private async readEntries(): Promise<unknown[] | null> {
    let condition: SavedState['condition'] = 'unreadable';
    try {
      const json = await this.storage.read();
      condition = 'corrupt';
      const stored: unknown = JSON.parse(json ?? '[]');
      if (Array.isArray(stored)) return stored as unknown[];
    } catch {
      // The condition says how far it got.
    }
    this.store.setState({ condition });
    return null;
  }

  private async write(failure: string, entries: unknown[]): Promise<boolean> {
    try {
      await this.storage.write(JSON.stringify(entries));
    } catch {
      this.notices.emit({ title: failure, detail: "The phone's storage refused the change. It may be full." });
      return false;
    }
    this.publish(entries);
    return true;
  }

  private publish(entries: unknown[]): void {
    const records = entries.map(toRecord).filter((record) => record !== null);
    this.store.setState({ condition: 'fine', records, skipped: entries.length - records.length });
  }
}
