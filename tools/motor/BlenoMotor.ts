import type { Bleno, Characteristic, ConnectionHandle } from '@stoprocent/bleno';

import type { ControlledRadio } from '../../src/demo/demoControls';
import type { DiscoveredCharacteristic } from '../../src/motor/protocol/identity';
import { shortUuid } from '../../src/motor/protocol/uuid';
import type { Clock } from '../../src/services/clock';
import { Emitter } from '../../src/services/Emitter';
import type { RadioState } from '../../src/services/radio/port';
import type { Peripheral } from '../../src/simulator/peripheral';
import { advertisingData } from './advertisement';
import { NotificationQueue } from './NotificationQueue';

const SMALLEST_MTU = 23;
const HEADER_BYTES = 3;

/** All that belongs to one phone's connection, and is forgotten with it. */
interface Client {
  handle: ConnectionHandle;
  mtu: number;
  subscriptions: Map<string, NotificationQueue>;
  /** A long value is fetched piece by piece, and every piece has to come from the same value. */
  valuesBeingRead: Map<string, Buffer>;
}

/** Puts a simulated motor on the air, for one phone at a time. */
export class BlenoMotor implements ControlledRadio {
  /** What happens on the radio, in words. */
  readonly events = new Emitter<string>();
  state: RadioState = 'on';
  private client: Client | null = null;
  private advertising = false;

  /** @param ownsLink false on macOS and Windows, which control the link and advertisement. macOS reports no disconnect. */
  constructor(
    private readonly bleno: Bleno,
    private readonly motor: Peripheral,
    private readonly clock: Clock,
    private readonly ownsLink: boolean,
  ) {}

  /** The adapter has to be on. */
  async start(): Promise<void> {
    const { bleno, motor } = this;
    bleno.on('accept', (_address, handle) => this.clientFor(handle));
    bleno.on('mtuChange', (mtu) => this.client && (this.client.mtu = mtu));
    bleno.on('disconnect', (_address, handle) => handle === this.client?.handle && this.forgetClient());
    bleno.on('stateChange', (state) => {
      this.events.emit(state === 'poweredOn' ? 'The adapter is on again' : `The adapter cannot be used: ${state}`);
      this.advertising = false;
      this.forgetClient();
    });
    const characteristics = motor.characteristics.map((each) => this.serve(each));
    await bleno.setServicesAsync([new bleno.PrimaryService({ uuid: shortUuid(motor.serviceUuid), characteristics })]);
    this.updateAdvertising();
  }

  setState(state: RadioState): void {
    this.state = state;
    if (state !== 'on') this.dropLinks();
    this.updateAdvertising();
  }

  dropLinks(): void {
    if (this.client) this.bleno.disconnect(this.client.handle);
  }

  /** To be called when the motor goes in or out of range. */
  updateAdvertising(): void {
    const { bleno, motor } = this;
    const isTaken = this.client !== null && this.ownsLink;
    const wanted = this.state === 'on' && bleno.state === 'poweredOn' && motor.inRange && !isTaken;
    if (wanted === this.advertising) return;
    this.advertising = wanted;
    if (!wanted) return bleno.stopAdvertising();

    const started = (error?: Error | null) =>
      this.events.emit(
        error
          ? `Cannot advertise: ${error.message}. On Linux, first run: sudo systemctl stop bluetooth && sudo hciconfig hci0 up`
          : `Advertising as "${motor.name}"`,
      );
    // Built anew each time, so that a rename shows in the next scan.
    const { advertisement, scanResponse } = advertisingData(motor);
    if (this.ownsLink) bleno.startAdvertisingWithEIRData(advertisement, scanResponse, started);
    else bleno.startAdvertising(motor.name ?? '', [shortUuid(motor.serviceUuid)], started);
  }

  private serve({ uuid, abilities }: DiscoveredCharacteristic): Characteristic {
    const { bleno, motor } = this;
    const { RESULT_SUCCESS, RESULT_INVALID_OFFSET, RESULT_ATTR_NOT_LONG } = bleno.Characteristic;
    return new bleno.Characteristic({
      uuid: shortUuid(uuid),
      properties: abilities,
      onReadRequest: (handle, offset, respond) => {
        const { valuesBeingRead } = this.clientFor(handle);
        if (offset === 0) valuesBeingRead.set(uuid, Buffer.from(motor.read(uuid)));
        const value = valuesBeingRead.get(uuid);
        if (!value || offset > value.length) respond(RESULT_INVALID_OFFSET);
        else respond(RESULT_SUCCESS, value.subarray(offset));
      },
      onWriteRequest: (handle, data, offset, _withoutResponse, respond) => {
        this.clientFor(handle);
        respond(offset === 0 ? RESULT_SUCCESS : RESULT_ATTR_NOT_LONG);
        if (offset === 0) motor.write(uuid, Uint8Array.from(data));
      },
      onSubscribe: (handle, packetBytes, send) => {
        const client = this.clientFor(handle);
        // On macOS this is the only word of the MTU.
        client.mtu = packetBytes + HEADER_BYTES;
        if (!client.subscriptions.has(uuid)) client.subscriptions.set(uuid, new NotificationQueue(this.clock, send));
        motor.setNotifying(uuid, true);
      },
      onUnsubscribe: (handle) => {
        const { client } = this;
        if (client?.handle !== handle) return;
        client.subscriptions.get(uuid)?.close();
        client.subscriptions.delete(uuid);
        motor.setNotifying(uuid, false);
        if (!this.ownsLink && client.subscriptions.size === 0) this.forgetClient();
      },
    });
  }

  /** A request from another phone than the last starts afresh, whether or not the system announced it. */
  private clientFor(handle: ConnectionHandle): Client {
    if (this.client?.handle === handle) return this.client;
    this.client?.subscriptions.forEach((queue) => queue.close());
    const client: Client = { handle, mtu: SMALLEST_MTU, subscriptions: new Map(), valuesBeingRead: new Map() };
    this.client = client;
    this.motor.attach({
      get mtu() {
        return client.mtu;
      },
      notify: (uuid, packets) => client.subscriptions.get(uuid)?.add(packets),
    });
    this.events.emit('Connected');
    this.updateAdvertising();
    return client;
  }

  private forgetClient(): void {
    if (this.client) this.events.emit('Disconnected');
    this.client?.subscriptions.forEach((queue) => queue.close());
    this.client = null;
    this.motor.attach(null);
    // bleno is still handling the disconnect, and would start a second time and lose the result of ours.
    this.clock.after(0, () => this.updateAdvertising());
  }
}
