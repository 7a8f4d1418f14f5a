/** The byte port under MotorLink. It moves bytes and knows nothing of messages, order or time limits. */
import type { DiscoveredCharacteristic } from '../../motor/protocol/identity';
import type { Cancel } from '../clock';

export type RadioState = 'starting' | 'on' | 'off' | 'unauthorized' | 'unsupported';

export type Problem =
  | 'radioOff'
  | 'unsupported'
  | 'denied'
  | 'deniedForGood'
  | 'locationOff'
  | 'throttled'
  | 'unreachable'
  | 'notAMotor'
  /** A saved motor lacks a characteristic, on a phone that cannot be made to look again. */
  | 'staleServices'
  | 'pairingRefused'
  | 'pairingStale'
  | 'pairingTimedOut'
  /** The link or an operation failed while the pairing prompt was probably up. */
  | 'pairingUnfinished'
  | 'dropped'
  | 'stuck'
  /** One operation failed; the link may be fine. */
  | 'failed';

export const RADIO_PROBLEMS = {
  off: 'radioOff',
  unauthorized: 'deniedForGood',
  unsupported: 'unsupported',
} as const satisfies Record<Exclude<RadioState, 'on' | 'starting'>, Problem>;

export class LinkError extends Error {
  constructor(
    readonly problem: Problem,
    /** Whether the same call often works a moment later. */
    readonly isTransient = false,
  ) {
    super(problem);
    this.name = 'LinkError';
  }
}

export const problemOf = (error: unknown): Problem => (error instanceof LinkError ? error.problem : 'failed');

export interface Advertisement {
  id: string;
  serviceUuids: readonly string[];
  /** The name in this very advertisement. */
  localName: string | null;
  /** The name that the system remembers, which stays stale after a rename. */
  cachedName: string | null;
  manufacturerData: Uint8Array | null;
  rssi: number | null;
}

export type Purpose = 'scan' | 'connect';

export interface Permissions {
  /** Android 11 and older tie scanning to the location permission. */
  readonly scanNeedsLocation: boolean;
  /** Never prompts. */
  isGranted(purpose: Purpose): Promise<boolean>;
  request(purpose: Purpose): Promise<'granted' | 'denied'>;
}

/** One attempt to connect to one device, and the connection that it becomes. It is never used again once closed. */
export interface Gatt {
  /** @param options.refreshServices makes the system forget what it remembers of the device's services */
  connect(timeoutMs: number, options?: { refreshServices: boolean }): Promise<void>;
  /** Shorter round trips at the cost of the motor's battery, where the system offers the choice. */
  setFastRate?(isFast: boolean): void;
  /** The characteristics of the service; none if the device lacks it. */
  discover(): Promise<DiscoveredCharacteristic[]>;
  negotiateMtu(): Promise<number>;
  read(uuid: string): Promise<Uint8Array>;
  write(uuid: string, packet: Uint8Array): Promise<void>;
  /** Nothing signals that notifications are on. Neither callback is called after the cancel. */
  monitor(uuid: string, onPacket: (packet: Uint8Array) => void, onError: (error: LinkError) => void): Cancel;
  /** Also undoes a connect that succeeds later. Never rejects. */
  close(): Promise<void>;
}

export interface RadioPort {
  readonly permissions: Permissions;
  /** Android refuses a sixth scan within 30 s. */
  readonly limitsScanRate: boolean;
  readonly canRefreshServices?: boolean;
  /** False on iOS, which suspends the app a few seconds after it leaves the screen. */
  readonly hearsInBackground?: boolean;
  /** Gives the present state soon after the call, then each change. On iOS the first call raises the prompt. */
  watchState(listener: (state: RadioState) => void): Cancel;
  scan(serviceUuid: string, onFound: (found: Advertisement) => void, onError: (error: LinkError) => void): Cancel;
  device(id: string, serviceUuid: string, onDrop: () => void): Gatt;
}
