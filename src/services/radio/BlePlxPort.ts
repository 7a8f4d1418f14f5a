/** The real side of the port, and the only file that imports react-native-ble-plx. */
import { decode, encode } from 'base-64';
import { Platform } from 'react-native';
import {
  BleManager,
  ConnectionPriority,
  ScanMode,
  type Characteristic,
  type State,
  type Subscription,
} from 'react-native-ble-plx';

import type { Ability } from '../../motor/profile';
import type { DiscoveredCharacteristic } from '../../motor/protocol/identity';
import type { Cancel } from '../clock';
import { toLinkError } from './bleErrors';
import { phonePermissions } from './permissions';
import type { Advertisement, Gatt, LinkError, RadioPort, RadioState } from './port';

const LARGEST_MTU = 517;

const RADIO_STATES: Record<`${State}`, RadioState> = {
  Unknown: 'starting',
  Resetting: 'starting',
  PoweredOn: 'on',
  PoweredOff: 'off',
  Unauthorized: 'unauthorized',
  Unsupported: 'unsupported',
};

const toBytes = (base64: string | null) => Uint8Array.from(decode(base64 ?? ''), (char) => char.charCodeAt(0));
const toBase64 = (bytes: Uint8Array) => encode(String.fromCharCode(...bytes));
const ignore = () => {};
const rethrow = (error: unknown): never => {
  throw toLinkError(error);
};

function describe(found: Characteristic): DiscoveredCharacteristic {
  const can: Record<Ability, boolean> = {
    read: found.isReadable,
    write: found.isWritableWithResponse,
    notify: found.isNotifiable || found.isIndicatable,
  };
  return { uuid: found.uuid, abilities: (Object.keys(can) as Ability[]).filter((ability) => can[ability]) };
}

class BlePlxGatt implements Gatt {
  closed = false;
  private dropWatch: Subscription | null = null;

  constructor(
    private readonly manager: BleManager,
    readonly id: string,
    private readonly service: string,
    private readonly onDrop: () => void,
    /** Whether a newer attempt now wants the same device, which a cancel of ours would cut off. */
    private readonly isSuperseded: () => boolean,
  ) {}

  async connect(timeoutMs: number, { refreshServices = false } = {}): Promise<void> {
    // The MTU is asked for separately: as a connect option, its failure fails the whole connect on Android.
    const options = { timeout: timeoutMs, ...(refreshServices && { refreshGatt: 'OnConnected' as const }) };
    await this.manager.connectToDevice(this.id, options).catch(rethrow);
    if (this.closed) return this.close();

    // The event names no attempt, and may be the late echo of an earlier one, so it is checked before it is believed.
    this.dropWatch = this.manager.onDeviceDisconnected(this.id, async () => {
      const stillUp = await this.manager.isDeviceConnected(this.id).catch(() => false);
      if (!stillUp && !this.closed) this.onDrop();
    });
  }

  /** Sets Android's connection interval. iOS ignores it. */
  setFastRate(isFast: boolean): void {
    const priority = isFast ? ConnectionPriority.High : ConnectionPriority.Balanced;
    if (this.dropWatch) this.manager.requestConnectionPriorityForDevice(this.id, priority).catch(ignore);
  }

  async discover(): Promise<DiscoveredCharacteristic[]> {
    const device = await this.manager.discoverAllServicesAndCharacteristicsForDevice(this.id).catch(rethrow);
    if (!device.serviceUUIDs?.includes(this.service.toLowerCase())) return [];
    return (await this.manager.characteristicsForDevice(this.id, this.service).catch(rethrow)).map(describe);
  }

  async negotiateMtu(): Promise<number> {
    return (await this.manager.requestMTUForDevice(this.id, LARGEST_MTU).catch(rethrow)).mtu;
  }

  async read(uuid: string): Promise<Uint8Array> {
    return toBytes((await this.manager.readCharacteristicForDevice(this.id, this.service, uuid).catch(rethrow)).value);
  }

  async write(uuid: string, packet: Uint8Array): Promise<void> {
    await this.manager
      .writeCharacteristicWithResponseForDevice(this.id, this.service, uuid, toBase64(packet))
      .catch(rethrow);
  }

  monitor(uuid: string, onPacket: (packet: Uint8Array) => void, onError: (error: LinkError) => void): Cancel {
    // Values and errors go on arriving for a while after a remove or a first error.
    let listening = true;
    const subscription = this.manager.monitorCharacteristicForDevice(this.id, this.service, uuid, (error, update) => {
      if (!listening) return;
      if (!error) return onPacket(toBytes(update?.value ?? null));
      listening = false;
      onError(toLinkError(error));
    });
    return () => {
      listening = false;
      subscription.remove();
    };
  }

  async close(): Promise<void> {
    this.closed = true;
    this.dropWatch?.remove();
    // Both systems reject a cancel when there is nothing to cancel, and iOS also when it works.
    if (!this.isSuperseded()) await this.manager.cancelDeviceConnection(this.id).catch(ignore);
  }
}

export class BlePlxPort implements RadioPort {
  readonly permissions = phonePermissions;
  readonly limitsScanRate = Platform.OS === 'android';
  readonly canRefreshServices = Platform.OS === 'android';
  readonly hearsInBackground = Platform.OS === 'android';
  private madeManager: BleManager | null = null;
  private newest: BlePlxGatt | null = null;

  /** Made on first need, because making it raises the iOS permission prompt. */
  private get manager(): BleManager {
    return (this.madeManager ??= new BleManager());
  }

  watchState(listener: (state: RadioState) => void): Cancel {
    const subscription = this.manager.onStateChange((state) => listener(RADIO_STATES[state]), true);
    return () => subscription.remove();
  }

  scan(serviceUuid: string, onFound: (found: Advertisement) => void, onError: (error: LinkError) => void): Cancel {
    let scanning = true;
    const stop = () => {
      if (scanning) this.manager.stopDeviceScan().catch(ignore);
      scanning = false;
    };
    // An error ends the native scan but leaves the library's listener attached until a stop.
    const fail = (error: unknown) => {
      if (!scanning) return;
      stop();
      onError(toLinkError(error));
    };
    this.manager
      .startDeviceScan([serviceUuid], { allowDuplicates: true, scanMode: ScanMode.LowLatency }, (error, device) => {
        if (error) return fail(error);
        if (!device || !scanning) return;
        onFound({
          id: device.id,
          serviceUuids: device.serviceUUIDs ?? [],
          localName: device.localName,
          cachedName: device.name,
          manufacturerData: device.manufacturerData ? toBytes(device.manufacturerData) : null,
          // iOS gives 127 for "not available".
          rssi: device.rssi !== null && device.rssi < 0 ? device.rssi : null,
        });
      })
      .catch(fail);
    return stop;
  }

  device(id: string, serviceUuid: string, onDrop: () => void): Gatt {
    const isSuperseded = () => this.newest?.id === id && !this.newest.closed;
    return (this.newest = new BlePlxGatt(this.manager, id, serviceUuid, onDrop, isSuperseded));
  }
}
