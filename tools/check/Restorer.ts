import moment from 'moment';

import type { Channel } from '../../src/motor/profile';
import { WAIT_MS, type Probe } from './Probe';
import { fieldsOf, isReply, type Json } from './traffic';

const ATTEMPTS = 3;
const CLOCK_TOLERANCE_MS = 2_000;
/** Long enough for a move that began just before Stop to have been reported. */
const STOP_SETTLE_MS = 600;

/** A value that the check can write and then see again. */
export interface Setting {
  channel: Channel;
  message(): Json;
  /** The message for a motor as it is now, where that can be shorter. Null if there is nothing to send. */
  changes?(probe: Probe): Promise<Json | null>;
  isInPlace(probe: Probe): boolean | Promise<boolean>;
}

export const includesFields = (actual: Json, wanted: Json) =>
  Object.keys(wanted).every((key) => actual[key] === wanted[key]);

export const storedFields = (channel: 'config' | 'schedule', fields: Json): Setting => ({
  channel,
  message: () => fields,
  isInPlace: async (probe) => includesFields(await probe.readFields(channel), fields),
});

/** All of Config, of which only the fields that differ are written, since a firmware may refuse to write some. */
export const wholeConfig = (fields: Json): Setting => ({
  ...storedFields('config', fields),
  async changes(probe) {
    // A firmware may store a write a while after taking it, and until then looks unchanged.
    await probe.pause((probe.lastSent('config')?.atMs ?? -Infinity) + WAIT_MS.report - probe.clock.now());
    const now = await probe.readFields('config');
    const differing = Object.entries(fields).filter(([key, value]) => now[key] !== value);
    return differing.length > 0 ? Object.fromEntries(differing) : null;
  },
});

export const thermostatFields = (fields: Json): Setting => ({
  channel: 'command',
  message: () => ({ cmd: 'write', ...fields }),
  isInPlace: (probe) => includesFields(fieldsOf(probe.latest('environment')), fields),
});

export const autoMode = (isOn: boolean): Setting => ({
  channel: 'command',
  message: () => ({ cmd: isOn ? 'autoOn' : 'autoOff' }),
  isInPlace: (probe) => probe.status.auto === isOn,
});

/** A clock that showed `time` at `atMs`, and has run on since. */
export function runningClock(time: moment.Moment, atMs: number, now: () => number): Setting {
  const present = () => time.clone().add(now() - atMs, 'ms');
  return {
    channel: 'command',
    message: () => ({ cmd: 'setClock', deviceClock: present().add(500, 'ms').format('YYYY-MM-DDTHH:mm:ssZ') }),
    async isInPlace(probe) {
      const { deviceClock } = await probe.readFields('config');
      return Math.abs(Date.parse(String(deviceClock)) - present().valueOf()) <= CLOCK_TOLERANCE_MS;
    },
  };
}

export const comesIntoPlace = (probe: Probe, setting: Setting) =>
  probe.until(() => setting.isInPlace(probe), WAIT_MS.report, WAIT_MS.settle);

/** Remembers how the motor was found, and puts it back however the check ends. */
export class Restorer {
  private readonly originals = new Map<string, Setting>();

  /** @param autoWasOn is restored last, because Stop switches Auto off */
  constructor(
    private readonly probe: Probe,
    private readonly autoWasOn: boolean,
  ) {}

  /** To be called before the write that changes it. Settings go back in the reverse order. */
  remember(name: string, original: Setting): void {
    this.originals.set(name, original);
  }

  remembers(name: string): boolean {
    return this.originals.has(name);
  }

  /** Puts one setting back early, so that later checks meet the motor's own value. It is checked again at the end. */
  async putBack(name: string): Promise<void> {
    const original = this.originals.get(name);
    if (original) await this.put(original);
  }

  /** Stops the motor and restores it, over a new connection if need be. @returns what is still left to do */
  async restore(): Promise<string[]> {
    const { probe } = this;
    probe.signal = null;
    const left = new Map([...this.originals].reverse());
    let isStopped = false;
    let isAutoRestored = false;

    for (let attempt = 1; attempt <= ATTEMPTS; attempt++) {
      try {
        if (!probe.isConnected) await probe.connect();
        isStopped = await this.stop();
        for (const [name, setting] of left) if (await this.put(setting)) left.delete(name);
        // Auto could set the motor going, so it waits for a motor that is at rest and has its own settings again.
        if (isStopped && (left.size === 0 || !this.autoWasOn)) isAutoRestored = await this.restoreAuto();
        if (isAutoRestored && left.size === 0) break;
      } catch {
        // Whatever failed is still listed, and is tried again.
      }
      // A new connection also empties the motor's buffers of any half-sent message.
      await probe.disconnect();
    }

    if (!isAutoRestored) left.set('Auto', autoMode(this.autoWasOn));
    return [
      ...(isStopped
        ? []
        : ['THE MOTOR MAY STILL BE MOVING. Stop it with the app or its wired switch, or cut its power.']),
      ...[...left].map(
        ([name, setting]) => `${name} may not be as found. It should be: ${JSON.stringify(setting.message())}`,
      ),
    ];
  }

  /** @returns whether the motor is at rest */
  private async stop(): Promise<boolean> {
    const { probe } = this;
    const isNewConnection = !probe.isSubscribed;
    const seen = probe.watch();
    await probe.send('command', { cmd: 'stop' });
    if (isNewConnection) (['command', 'status', 'environment'] as const).forEach((channel) => probe.subscribe(channel));
    await probe.pause(isNewConnection ? WAIT_MS.report : STOP_SETTLE_MS);
    if (probe.status.auto === true) {
      // This firmware leaves Auto on, which would set the motor going again.
      await probe.send('command', autoMode(false).message());
      await probe.send('command', { cmd: 'stop' });
      await probe.pause(STOP_SETTLE_MS);
    }
    // A moving motor keeps reporting, so silence on a new connection outdates what the last one heard.
    return (isNewConnection && seen.reports('status').length === 0) || probe.until(() => !probe.isMoving);
  }

  private async restoreAuto(): Promise<boolean> {
    // A motor that reports only changes has nothing to say of an Auto that stayed off.
    if (!this.autoWasOn && this.probe.status.auto !== true) return true;
    return this.put(autoMode(this.autoWasOn));
  }

  private async put(setting: Setting): Promise<boolean> {
    const { probe } = this;
    const message = setting.changes ? await setting.changes(probe) : setting.message();
    if (!message) return true;
    const seen = probe.watch();
    const hasFragment = probe.lastSent(setting.channel)?.bytes.toString().endsWith('\n') === false;
    // The newline first clears any fragment that an interrupted check left behind.
    await probe.sendText(setting.channel, `${hasFragment ? '\n' : ''}${JSON.stringify(message)}\n`);
    await probe.pause(WAIT_MS.settle);
    // A late reply would be taken for the next message's.
    if (probe.received.some(isReply)) await probe.until(() => seen.replies().length > 0, WAIT_MS.latestReply);
    return comesIntoPlace(probe, setting);
  }
}
