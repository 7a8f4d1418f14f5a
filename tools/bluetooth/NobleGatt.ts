import type { Characteristic, ConnectOptions, Noble, Peripheral, Service } from '@stoprocent/noble';

import type { Ability } from '../../src/motor/profile';
import type { DiscoveredCharacteristic } from '../../src/motor/protocol/identity';
import { fullUuid } from '../../src/motor/protocol/uuid';
import { Alarm, type Cancel, type Clock } from '../../src/services/clock';
import { LinkError, type Gatt } from '../../src/services/radio/port';
import { correctMtu, listenForErrors } from './nobleInternals';

export const SMALLEST_MTU = 23;
/** Just Works asks nothing of a person, so it takes a second or two. */
const PAIRING_MS = 5_000;
/** How macOS and Windows word an error that pairing would cure. */
const PAIRING_ERROR = /authenticat|authori[sz]|encrypt|pair/i;

/** As on a phone, an indication counts as a notification. */
const ABILITIES: Record<string, Ability> = { read: 'read', write: 'write', notify: 'notify', indicate: 'notify' };

export interface ListedCharacteristic extends DiscoveredCharacteristic {
  /** In Bluetooth's own terms, which say more than the abilities. */
  properties: string[];
}

/** Gives noble's callback for an operation, whose Async twin leaks a listener whenever it does not settle. */
type Operation<T> = (done: (error?: Error | null, result?: T) => void, peripheral: Peripheral) => void;

/** One connection through noble. Operations take turns, so that an error from the motor belongs to the present one. */
export class NobleGatt implements Gatt {
  private peripheral: Peripheral | null = null;
  private services: Service[] | null = null;
  private characteristics: Characteristic[] = [];
  private isConnecting = false;
  private isClosed = false;
  private lastOperation: Promise<unknown> = Promise.resolve();
  private failOperation: ((error: LinkError) => void) | null = null;
  private reading: { characteristic: Characteristic; onValue(value: Buffer, error?: Error): void } | null = null;
  private readonly monitors = new Map<Characteristic, (packet: Uint8Array) => void>();
  private readonly pairingLimit: Alarm;

  constructor(
    private readonly noble: Noble,
    private readonly clock: Clock,
    private readonly id: string,
    private readonly serviceUuid: string,
    private readonly wantedMtu: number,
    private readonly onDrop: () => void,
  ) {
    this.pairingLimit = new Alarm(clock, () => this.failPairing());
  }

  async connect(timeoutMs: number): Promise<void> {
    const options: ConnectOptions & { mtu: number } = { mtu: this.wantedMtu };
    let cancelLimit: Cancel | undefined;
    this.isConnecting = true;
    const connected = this.noble.connectAsync(this.id, options).then((peripheral) => this.adopt(peripheral));
    try {
      await Promise.race([connected, new Promise((_, reject) => (cancelLimit = this.clock.after(timeoutMs, reject)))]);
    } catch {
      await this.close();
      throw new LinkError('unreachable');
    } finally {
      cancelLimit?.();
    }
  }

  async listServices(): Promise<string[]> {
    this.services ??= await this.inTurn<Service[]>((done, peripheral) => peripheral.discoverServices([], done));
    return this.services.map(({ uuid }) => fullUuid(uuid));
  }

  /** Later operations are on the characteristics of the service that was discovered last. */
  async discover(serviceUuid = this.serviceUuid): Promise<ListedCharacteristic[]> {
    const index = (await this.listServices()).indexOf(fullUuid(serviceUuid));
    const service = this.services?.[index];
    this.characteristics = service ? await this.inTurn((done) => service.discoverCharacteristics([], done)) : [];
    return this.characteristics.map((characteristic) => {
      characteristic.on('data', (value: Buffer, _isNotification: boolean, error?: Error) =>
        this.deliver(characteristic, value, error),
      );
      const { uuid, properties } = characteristic;
      const abilities = new Set(properties.flatMap((property) => ABILITIES[property] ?? []));
      return { uuid: fullUuid(uuid), properties, abilities: [...abilities] };
    });
  }

  /** noble exchanges the MTU as it connects, ahead of discovery. */
  async negotiateMtu(): Promise<number> {
    // macOS gives the size of a packet, which leaves out the 3 bytes of header.
    const systemMtu = (this.peripheral?.mtu ?? 0) + (process.platform === 'darwin' ? 3 : 0);
    return Math.max(SMALLEST_MTU, correctMtu(this.noble, this.id, this.wantedMtu) ?? systemMtu);
  }

  async read(uuid: string): Promise<Uint8Array> {
    const characteristic = this.characteristic(uuid);
    const value = await this.inTurn<Buffer>((done) => {
      this.reading = { characteristic, onValue: (read, error) => done(error, read) };
      characteristic.read();
    });
    return Uint8Array.from(value);
  }

  async write(uuid: string, packet: Uint8Array): Promise<void> {
    const characteristic = this.characteristic(uuid);
    await this.inTurn((done) => characteristic.write(Buffer.from(packet), false, done));
  }

  monitor(uuid: string, onPacket: (packet: Uint8Array) => void, onError: (error: LinkError) => void): Cancel {
    const characteristic = this.characteristic(uuid);
    let isCancelled = false;
    this.inTurn((done) => {
      if (!isCancelled) this.monitors.set(characteristic, onPacket);
      characteristic.subscribe(done);
    }).catch((error: LinkError) => isCancelled || onError(error));
    return () => {
      if (isCancelled) return;
      isCancelled = true;
      this.monitors.delete(characteristic);
      this.inTurn((done) => characteristic.unsubscribe(done)).catch(() => undefined);
    };
  }

  async close(): Promise<void> {
    this.isClosed = true;
    if (this.isConnecting) this.noble.cancelConnect(this.id);
    this.isConnecting = false;
    const { peripheral } = this;
    this.peripheral = null;
    await peripheral?.disconnectAsync().catch(() => undefined);
  }

  private async adopt(peripheral: Peripheral): Promise<void> {
    this.isConnecting = false;
    this.peripheral = peripheral;
    listenForErrors(this.noble, this.id, {
      refused: () => this.failOperation?.(new LinkError('failed')),
      pairing: () => this.pairingLimit.set(PAIRING_MS),
      paired: () => this.pairingLimit.clear(),
      pairingFailed: () => this.failPairing(),
    });
    peripheral.once('disconnect', () => {
      this.peripheral = null;
      // A motor may hang up on a pairing that is too weak for it.
      if (this.pairingLimit.isSet) this.failPairing();
      this.failOperation?.(new LinkError('dropped'));
      if (!this.isClosed) this.onDrop();
    });
    if (this.isClosed) await this.close();
  }

  private failPairing(): void {
    this.pairingLimit.clear();
    this.failOperation?.(new LinkError('pairingRefused'));
  }

  /**
   * noble's `isNotification` is of no use: on macOS the first value to arrive during a read is labelled as that read's
   * result, whichever characteristic it is from.
   */
  private deliver(characteristic: Characteristic, value: Buffer, error?: Error): void {
    const { reading } = this;
    if (reading?.characteristic === characteristic) reading.onValue(value, error);
    else if (!error) this.monitors.get(characteristic)?.(Uint8Array.from(value));
  }

  private characteristic(uuid: string): Characteristic {
    const found = this.characteristics.find((each) => fullUuid(each.uuid) === fullUuid(uuid));
    if (!found) throw new LinkError('failed');
    return found;
  }

  private inTurn<T>(operation: Operation<T>): Promise<T> {
    const result = this.lastOperation.then(() => this.run(operation));
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  private run<T>(operation: Operation<T>): Promise<T> {
    return new Promise<T>((resolve, reject) => {
      if (!this.peripheral) throw new LinkError('dropped');
      this.failOperation = reject;
      operation((error, result) => {
        this.reading = null;
        if (error) reject(new LinkError(PAIRING_ERROR.test(String(error)) ? 'pairingRefused' : 'failed'));
        else resolve(result as T);
      }, this.peripheral);
    }).finally(() => {
      this.failOperation = null;
      this.reading = null;
    });
  }
}
