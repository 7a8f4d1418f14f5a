import type { DiscoveredCharacteristic } from '../motor/protocol/identity';

/** The phone, as a connected device sees it. */
export interface Peer {
  readonly mtu: number;
  /** The packets of one message. */
  notify(uuid: string, packets: Uint8Array[]): void;
}

/** Any Bluetooth device near the simulated phone. */
export interface Peripheral {
  readonly id: string;
  readonly name: string | null;
  readonly serviceUuid: string;
  readonly manufacturerData: Uint8Array | null;
  readonly characteristics: DiscoveredCharacteristic[];
  readonly rssi: number;
  readonly inRange: boolean;
  /** Between its advertisements, if that is long enough to matter. Bluetooth allows up to 10,240 ms. */
  readonly advertisingMs?: number | undefined;
  attach(peer: Peer | null): void;
  setNotifying(uuid: string, on: boolean): void;
  read(uuid: string): Uint8Array;
  write(uuid: string, packet: Uint8Array): void;
}

/** How long until a device that advertises rarely next does so. Its beat is its own, whenever a phone listens. */
export function untilAdvertisementMs({ advertisingMs, id }: Peripheral, nowMs: number): number {
  if (!advertisingMs) return 0;
  const phase = [...id].reduce((sum, character) => (31 * sum + character.charCodeAt(0)) % 1000, 0) / 1000;
  return advertisingMs - ((nowMs + Math.round(phase * advertisingMs)) % advertisingMs);
}

const HEART_RATE_SERVICE = '0000180d-0000-1000-8000-00805f9b34fb';

/** Another maker's device. It can be connected to, but has nothing of ours. */
export function otherDevice(id: string, name: string | null, serviceUuid = HEART_RATE_SERVICE): Peripheral {
  return {
    id,
    name,
    serviceUuid,
    manufacturerData: Uint8Array.of(0x4c, 0x00, 1, 2, 3),
    characteristics: [],
    rssi: -70,
    inRange: true,
    attach() {},
    setNotifying() {},
    read: () => new Uint8Array(),
    write() {},
  };
}
