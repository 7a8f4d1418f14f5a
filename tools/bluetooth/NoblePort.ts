import type { Noble, Peripheral } from '@stoprocent/noble';

import { fullUuid } from '../../src/motor/protocol/uuid';
import type { Cancel, Clock } from '../../src/services/clock';
import {
  LinkError,
  type Advertisement,
  type Permissions,
  type RadioPort,
  type RadioState,
} from '../../src/services/radio/port';
import { NobleGatt } from './NobleGatt';

const LARGEST_MTU = 517;

const STATES: Record<string, RadioState> = {
  poweredOn: 'on',
  poweredOff: 'off',
  unauthorized: 'unauthorized',
  unsupported: 'unsupported',
};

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
        serviceUuids: (advertisement.serviceUuids ?? []).map(fullUuid),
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

  /** @param wantedMtu is ignored by macOS and Windows */
  device(id: string, serviceUuid: string, onDrop: () => void, wantedMtu = this.wantedMtu): NobleGatt {
    return new NobleGatt(this.noble, this.clock, id, serviceUuid, wantedMtu, onDrop);
  }
}
