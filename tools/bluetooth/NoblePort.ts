import type { Characteristic, ConnectOptions, Noble, Peripheral } from '@stoprocent/noble';

import type { DiscoveredCharacteristic } from '../../src/motor/protocol/identity';
import type { Cancel, Clock } from '../../src/services/clock';
import {
  LinkError,
  type Advertisement,
  type Gatt,
  type Permissions,
  type RadioPort,
  type RadioState,
} from '../../src/services/radio/port';
import { usesRawHci } from './adapter';

const SMALLEST_MTU = 23;
/** noble takes the motor's own limit for the agreed MTU, which is true only if it has asked for at least as much. */
const LARGEST_MTU = 517;

const STATES: Record<string, RadioState> = {
  poweredOn: 'on',
  poweredOff: 'off',
  unauthorized: 'unauthorized',
  unsupported: 'unsupported',
};

const withoutDashes = (uuid: string) => uuid.replaceAll('-', '').toLowerCase();
const withDashes = (uuid: string) => uuid.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12})$/, '$1-$2-$3-$4-$5');

class NobleGatt implements Gatt {
  private peripheral: Peripheral | null = null;
  private characteristics: Characteristic[] = [];
  private connecting = false;
  private closed = false;
  /** noble skips a subscribe while its unsubscribe is under way, so these take turns. */
  private subscriptionChanges: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly noble: Noble,
    private readonly clock: Clock,
    private readonly id: string,
    private readonly serviceUuid: string,
    private readonly wantedMtu: number,
    private readonly onDrop: () => void,
  ) {}

  async connect(timeoutMs: number): Promise<void> {
    const options: ConnectOptions & { mtu: number } = { mtu: this.wantedMtu };
    let cancelLimit: Cancel | undefined;
    this.connecting = true;
    const connected = this.noble.connectAsync(this.id, options).then((peripheral) => {
      this.connecting = false;
      this.peripheral = peripheral;
      peripheral.once('disconnect', () => {
        this.peripheral = null;
        if (!this.closed) this.onDrop();
      });
      if (this.closed) return this.close();
    });
    try {
      await Promise.race([connected, new Promise((_, reject) => (cancelLimit = this.clock.after(timeoutMs, reject)))]);
    } catch {
      await this.close();
      throw new LinkError('unreachable');
    } finally {
      cancelLimit?.();
    }
  }

  async discover(): Promise<DiscoveredCharacteristic[]> {
    this.characteristics = await this.operate(async (peripheral) => {
      const [service] = await peripheral.discoverServicesAsync([withoutDashes(this.serviceUuid)]);
      return service ? service.discoverCharacteristicsAsync([]) : [];
    });
    return this.characteristics.map(({ uuid, properties }) => ({
      uuid: withDashes(uuid),
      abilities: (['read', 'write', 'notify'] as const).filter((ability) => properties.includes(ability)),
    }));
  }

  /** noble exchanges the MTU as it connects, ahead of discovery. */
  async negotiateMtu(): Promise<number> {
    const reported = this.peripheral?.mtu ?? 0;
    // macOS gives the size of a packet, which leaves out the 3 bytes of header.
    const headerBytes = process.platform === 'darwin' && !usesRawHci() ? 3 : 0;
    return Math.max(SMALLEST_MTU, reported + headerBytes);
  }

  read(uuid: string): Promise<Uint8Array> {
    return this.operate(async () => Uint8Array.from(await this.characteristic(uuid).readAsync()));
  }

  write(uuid: string, packet: Uint8Array): Promise<void> {
    return this.operate(() => this.characteristic(uuid).writeAsync(Buffer.from(packet), false));
  }

  monitor(uuid: string, onPacket: (packet: Uint8Array) => void, onError: (error: LinkError) => void): Cancel {
    let cancelled = false;
    const onData = (data: Buffer, isNotification: boolean) => {
      if (isNotification && !cancelled) onPacket(Uint8Array.from(data));
    };
    const inTurn = (change: (characteristic: Characteristic) => Promise<void>) => {
      this.subscriptionChanges = this.subscriptionChanges
        .then(() => this.operate(() => change(this.characteristic(uuid))))
        .catch((error: LinkError) => cancelled || onError(error));
    };
    inTurn((characteristic) => characteristic.on('data', onData).subscribeAsync());
    return () => {
      if (cancelled) return;
      cancelled = true;
      inTurn((characteristic) => characteristic.off('data', onData).unsubscribeAsync());
    };
  }

  async close(): Promise<void> {
    this.closed = true;
    if (this.connecting) this.noble.cancelConnect(this.id);
    this.connecting = false;
    const { peripheral } = this;
    this.peripheral = null;
    await peripheral?.disconnectAsync().catch(() => undefined);
  }

  private characteristic(uuid: string): Characteristic {
    const found = this.characteristics.find((each) => each.uuid === withoutDashes(uuid));
    if (!found) throw new LinkError('failed');
    return found;
  }

  private async operate<T>(operation: (peripheral: Peripheral) => Promise<T>): Promise<T> {
    if (!this.peripheral) throw new LinkError('dropped');
    try {
      return await operation(this.peripheral);
    } catch {
      throw new LinkError(this.peripheral ? 'failed' : 'dropped');
    }
  }
}

/** A computer's own Bluetooth as a side of the byte port. */
export class NoblePort implements RadioPort {
  readonly limitsScanRate = false;
  readonly permissions: Permissions = {
    scanNeedsLocation: false,
    isGranted: async () => true,
    request: async () => 'granted',
  };

  constructor(
    private readonly noble: Noble,
    private readonly clock: Clock,
    private readonly wantedMtu = LARGEST_MTU,
  ) {}

  watchState(listener: (state: RadioState) => void): Cancel {
    const tell = () => listener(STATES[this.noble.state] ?? 'starting');
    const cancelFirst = this.clock.after(0, tell);
    this.noble.on('stateChange', tell);
    return () => {
      cancelFirst();
      this.noble.removeListener('stateChange', tell);
    };
  }

  /** Hears every device, so that a motor which leaves the service out of its advertisement can be told so. */
  scan(_serviceUuid: string, onFound: (found: Advertisement) => void, onError: (error: LinkError) => void): Cancel {
    const onDiscover = ({ id, advertisement, rssi }: Peripheral) =>
      onFound({
        id,
        serviceUuids: (advertisement.serviceUuids ?? []).map(withDashes),
        localName: advertisement.localName ?? null,
        cachedName: null,
        manufacturerData: advertisement.manufacturerData ? Uint8Array.from(advertisement.manufacturerData) : null,
        rssi: rssi < 0 ? rssi : null,
      });
    this.noble.on('discover', onDiscover);
    this.noble.startScanningAsync([], true).catch(() => onError(new LinkError('failed')));
    return () => {
      this.noble.removeListener('discover', onDiscover);
      this.noble.stopScanning();
    };
  }

  device(id: string, serviceUuid: string, onDrop: () => void): Gatt {
    return new NobleGatt(this.noble, this.clock, id, serviceUuid, this.wantedMtu, onDrop);
  }
}
