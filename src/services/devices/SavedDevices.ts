import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Clock } from '../clock';
import { Emitter } from '../Emitter';
import type { Notice } from '../notices';
import { TIME_LIMITS } from '../timeLimits';
import { changesFrom, newRecord, toRecord, type DeviceNews, type DeviceRecord } from './records';

/** The one stored value: a JSON list of Device records. */
export interface DeviceStorage {
  read(): Promise<string | null>;
  write(json: string): Promise<void>;
}

interface SavedState {
  /** unreadable: storage failed or did not answer, which may pass. corrupt: it holds something that is not a list. */
  condition: 'loading' | 'fine' | 'unreadable' | 'corrupt';
  records: readonly DeviceRecord[];
  /** Entries that are not records. They stay in storage untouched. */
  skipped: number;
}

const UNREAD = 'The saved list could not be read, so it was left as it is.';
const UNWRITTEN = "The phone's storage refused the change. It may be full.";
const NOT_UPDATED = 'The Device list was not updated';

type Edit = (record: DeviceRecord) => Partial<DeviceRecord> | null;

const editing = (entries: unknown[], edit: Edit) =>
  entries.map((entry) => {
    const record = toRecord(entry);
    const changes = record && edit(record);
    // Spreading the stored entry keeps fields that a later version added.
    return changes ? { ...(entry as object), ...changes } : entry;
  });

function parseList(json: string | null): unknown[] | null {
  try {
    const stored: unknown = JSON.parse(json ?? '[]');
    return Array.isArray(stored) ? stored : null;
  } catch {
    return null;
  }
}

/** The saved motors. Changes take turns, and each starts from what storage holds, so none can undo another. */
export class SavedDevices {
  readonly store = createStore<SavedState>(() => ({ condition: 'loading', records: [], skipped: 0 }));
  /** The id of a motor whose record has been removed. */
  readonly forgotten = new Emitter<string>();
  private turn: Promise<unknown> = Promise.resolve();
  /** By id, the names that a motor's Config has replaced. It may go on advertising them. */
  private readonly outdatedNames = new Map<string, string[]>();
  private lastChangeFailed = false;

  constructor(
    private readonly storage: DeviceStorage,
    private readonly notices: Emitter<Notice>,
    private readonly clock: Clock,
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
    return this.change(this.isSaved(news.id) ? NOT_UPDATED : 'The motor was not saved', (entries) =>
      entries.some((entry) => toRecord(entry)?.id === news.id)
        ? this.withNews(entries, [news])
        : [...entries, newRecord({ ...news, name: news.name ?? cachedName })],
    );
  }

  /** Updates the motors that are saved, and ignores the rest. */
  async note(news: readonly DeviceNews[]): Promise<void> {
    await this.turn;
    if (news.some(({ id }) => this.isSaved(id))) await this.change(NOT_UPDATED, (all) => this.withNews(all, news));
  }

  rename(id: string, nickname: string): Promise<boolean> {
    return this.change('The new name was not saved', (entries) =>
      editing(entries, (record) => (record.id === id ? { nickname } : null)),
    );
  }

  async forget(id: string): Promise<boolean> {
    const without = (entries: unknown[]) => entries.filter((entry) => toRecord(entry)?.id !== id);
    const isForgotten = await this.change('The motor was not forgotten', without);
    if (isForgotten) this.forgotten.emit(id);
    return isForgotten;
  }

  /** Replaces a stored value that is not a list. Only for a person who has agreed to lose it. */
  startAfresh(): Promise<boolean> {
    return this.inTurn(() => this.write('The list was not reset', []));
  }

  private isSaved(id: string): boolean {
    return this.store.getState().records.some((record) => record.id === id);
  }

  private withNews(entries: unknown[], news: readonly DeviceNews[]): unknown[] {
    const byId = new Map(news.map((each) => [each.id, each]));
    return editing(entries, (record) => {
      const latest = byId.get(record.id);
      if (!latest) return null;
      const outdated = this.outdatedNames.get(record.id) ?? [];
      const changes = changesFrom(record, latest, outdated);
      if (latest.configName && changes.advertisedName !== record.advertisedName) {
        this.outdatedNames.set(record.id, [...new Set([...outdated, record.advertisedName])]);
      }
      return changes;
    });
  }

  private change(failure: string, edit: (entries: unknown[]) => unknown[]): Promise<boolean> {
    return this.inTurn(async () => {
      const entries = await this.readEntries();
      return entries ? this.write(failure, edit(entries)) : this.fail(failure, UNREAD);
    });
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = this.turn.then(work);
    this.turn = result.catch(() => {});
    return result;
  }

  /** Storage that never answers must not hold up every later change. */
  private inTime<T>(operation: Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      const cancel = this.clock.after(TIME_LIMITS.storage, () => reject(new Error('Storage did not answer')));
      operation.then(resolve, reject).finally(cancel);
    });
  }

  private async readEntries(): Promise<unknown[] | null> {
    const reading = this.storage.read().then(parseList);
    try {
      const entries = await this.inTime(reading);
      if (!entries) this.store.setState({ condition: 'corrupt' });
      return entries;
    } catch {
      this.store.setState({ condition: 'unreadable' });
      // A read that was only slow still brings the list.
      const showLate = (entries: unknown[] | null) =>
        entries && this.store.getState().condition === 'unreadable' && this.publish(entries);
      reading.then(showLate, () => {});
      return null;
    }
  }

  private async write(failure: string, entries: unknown[]): Promise<boolean> {
    try {
      await this.inTime(this.storage.write(JSON.stringify(entries)));
    } catch {
      return this.fail(failure, UNWRITTEN);
    }
    this.lastChangeFailed = false;
    this.publish(entries);
    return true;
  }

  /** A change that a person asked for is always reported. Routine updates, which follow every scan, only once. */
  private fail(title: string, detail: string): false {
    if (title !== NOT_UPDATED || !this.lastChangeFailed) this.notices.emit({ title, detail });
    this.lastChangeFailed = true;
    return false;
  }

  /** A record that has not changed stays the same object, so its row is not drawn again. */
  private publish(entries: unknown[]): void {
    const before = new Map(this.store.getState().records.map((record) => [record.id, record]));
    const readable = entries.map(toRecord).filter((record) => record !== null);
    const records = new Map<string, DeviceRecord>();
    for (const record of readable) {
      const known = before.get(record.id);
      if (!records.has(record.id)) records.set(record.id, known && shallow(known, record) ? known : record);
    }
    this.store.setState({
      condition: 'fine',
      records: [...records.values()],
      skipped: entries.length - readable.length,
    });
  }
}
