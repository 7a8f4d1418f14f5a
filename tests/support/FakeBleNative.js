/**
 * Stands in for react-native-ble-plx's native module, on top of the simulated radio, with each system's habits:
 * what it rejects with, what it announces twice or late, and what it mixes up.
 */
import { Buffer } from 'node:buffer';

import { DeviceEventEmitter, Platform } from 'react-native';

import { MOTOR_SERVICE_UUID } from '../../src/motor/profile';

const STATES = {
  starting: 'Unknown',
  on: 'PoweredOn',
  off: 'PoweredOff',
  unauthorized: 'Unauthorized',
  unsupported: 'Unsupported',
};
const STATE_ERRORS = { starting: 103, off: 102, unauthorized: 101, unsupported: 100 };
const FAILURE_CODES = { write: 401, read: 402, monitor: 403, mtu: 206, discover: 300, connect: 200 };
const CANCELLED = 2;
const DISCONNECTED = 201;
const NOT_CONNECTED = 205;

const errorJson = (fields) =>
  JSON.stringify({ attErrorCode: null, iosErrorCode: null, androidErrorCode: null, reason: null, ...fields });
const failure = (fields) => new Error(errorJson(fields));
const base64 = (data) => data && Buffer.from(data).toString('base64');

export class FakeBleNative {
  ScanEvent = 'ScanEvent';
  ReadEvent = 'ReadEvent';
  StateChangeEvent = 'StateChangeEvent';
  DisconnectionEvent = 'DisconnectionEvent';
  RestoreStateEvent = 'RestoreStateEvent';

  /** Starts afresh on a radio. The library keeps hold of this object, so it is reused. */
  attach(radio, clock) {
    this.stopWatching?.();
    Object.assign(this, {
      radio,
      clock,
      android: Platform.OS === 'android',
      created: 0,
      scanStarts: [],
      stopScan: null,
      link: null,
      monitors: new Map(),
      pendingReads: new Map(),
      writesInFlight: [],
      /** What a careful caller never does. */
      misuses: [],
      /** Set by tests: the next native error of each kind of call, and the phone's own state. */
      failNext: {},
      locationOn: true,
      permitted: true,
      connectHangs: false,
      cancelIsIgnored: false,
      cachedNames: {},
      /** Disconnect events come this long after the link has gone; never, if null. */
      disconnectEventMs: 5,
    });
    return this;
  }

  get listenerCount() {
    const events = ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'];
    return events.reduce((sum, event) => sum + DeviceEventEmitter.listenerCount(event), 0);
  }

  addListener() {}
  removeListeners() {}

  createClient() {
    this.created++;
    this.stopWatching = this.radio.watchState((state) => DeviceEventEmitter.emit('StateChangeEvent', STATES[state]));
  }

  async state() {
    return STATES[this.radio.state];
  }

  async startDeviceScan(uuids, options) {
    if (this.stopScan) this.misuses.push('a scan started without a stop');
    const now = this.clock.now();
    const throttled = this.android && this.scanStarts.filter((at) => now - at < 30_000).length >= 5;
    const errorCode =
      STATE_ERRORS[this.radio.state] ??
      (this.android && (!this.permitted ? 101 : !this.locationOn ? 601 : throttled ? 600 : null));
    // A start resolves whatever happens; failures come through the listener.
    if (errorCode) {
      this.clock.after(1, () => DeviceEventEmitter.emit('ScanEvent', [errorJson({ errorCode }), null]));
      return;
    }
    this.scanStarts.push(now);
    this.scanFilter = uuids;
    const reported = new Set();
    this.stopScan = this.radio.scan(uuids[0], (found) => {
      if (!this.android && !options?.allowDuplicates && reported.has(found.id)) return;
      const device = {
        id: found.id,
        name: this.cachedNames[found.id] ?? null,
        localName: found.localName,
        serviceUUIDs: found.serviceUuids,
        manufacturerData: base64(found.manufacturerData),
        rssi: !this.android && !reported.has(found.id) ? 127 : found.rssi,
        mtu: 23,
      };
      reported.add(found.id);
      DeviceEventEmitter.emit('ScanEvent', [null, device]);
    });
  }

  async stopDeviceScan() {
    this.stopScan?.();
    this.stopScan = null;
  }

  async isDeviceConnected(id) {
    return this.link?.id === id && this.link.gatt.connected;
  }

  async connectToDevice(id, options) {
    if (STATE_ERRORS[this.radio.state]) throw failure({ errorCode: STATE_ERRORS[this.radio.state] });
    if (this.link && !this.cancelIsIgnored) this.misuses.push('a second connection was begun');
    const link = (this.link = { id, gatt: this.radio.device(id, MOTOR_SERVICE_UUID, () => this.lose(link)) });
    if (this.connectHangs) await new Promise(() => {});
    try {
      this.throwPlanned('connect');
      await link.gatt.connect(options?.timeout ?? 35_000);
      return { id, mtu: 23 };
    } catch (error) {
      const cancelled = link.gatt.closed;
      this.lose(link);
      // Android reports its own timeout as "cancelled".
      throw error.problem ? failure({ errorCode: cancelled || this.android ? CANCELLED : 3 }) : error;
    }
  }

  async cancelDeviceConnection(id) {
    const link = this.link?.id === id ? this.link : null;
    const wasConnected = link?.gatt.connected;
    if (link && (wasConnected || !this.cancelIsIgnored)) this.lose(link);
    if (this.android ? !link : !wasConnected) throw failure({ errorCode: this.android ? NOT_CONNECTED : CANCELLED });
    return { id };
  }

  /** Ends the link. Every monitor gets an error, iOS sends a second, and the event follows, naming no attempt. */
  lose(link = this.link, error = {}) {
    if (this.link !== link) return;
    this.link = null;
    void link.gatt.close();
    for (const [transaction, monitor] of this.monitors) {
      const errorCode = !this.android && this.radio.state === 'off' ? 102 : DISCONNECTED;
      DeviceEventEmitter.emit('ReadEvent', [errorJson({ errorCode, ...error }), null, transaction]);
      if (this.android) monitor.resolve();
      else monitor.reject(failure({ errorCode: CANCELLED }));
    }
    this.monitors.clear();
    if (this.disconnectEventMs === null) return;
    this.clock.after(this.disconnectEventMs, () =>
      DeviceEventEmitter.emit('DisconnectionEvent', [null, { id: link.id }]),
    );
  }

  async requestConnectionPriorityForDevice(id) {
    return { id };
  }

  async discoverAllServicesAndCharacteristicsForDevice(id) {
    const found = await this.operate('discover', (gatt) => gatt.discover());
    if (this.link) this.link.found = found;
    return { id };
  }

  async servicesForDevice() {
    return this.link?.found.length > 0 ? [{ uuid: MOTOR_SERVICE_UUID }] : [];
  }

  async characteristicsForDevice() {
    if (!this.link?.found.length) throw failure({ errorCode: this.link ? 302 : NOT_CONNECTED });
    return this.link.found.map(({ uuid, abilities }) => ({
      uuid,
      isReadable: abilities.includes('read'),
      isWritableWithResponse: abilities.includes('write'),
      isNotifiable: abilities.includes('notify'),
      isIndicatable: false,
    }));
  }

  async requestMTUForDevice(id) {
    return { id, mtu: await this.operate('mtu', (gatt) => gatt.negotiateMtu()) };
  }

  readCharacteristicForDevice(id, service, uuid) {
    const monitor = [...this.monitors.values()].find((each) => each.uuid === uuid);
    if (monitor) this.misuses.push('a read of a characteristic that is subscribed');
    return new Promise((resolve, reject) => {
      // On iOS a notification that comes first is taken for the read's result, and the result for a notification.
      if (!this.android) this.pendingReads.set(uuid, resolve);
      this.operate('read', (gatt) => gatt.read(uuid))
        .then((value) => {
          if (this.android || this.pendingReads.delete(uuid)) resolve({ uuid, value: base64(value) });
          else monitor?.deliver(value);
        }, reject)
        .finally(() => this.pendingReads.delete(uuid));
    });
  }

  writeCharacteristicForDevice(id, service, uuid, value, withResponse) {
    if (!withResponse) this.misuses.push('a write without response');
    const packet = new Uint8Array(Buffer.from(value, 'base64'));
    return new Promise((resolve, reject) => {
      const write = { uuid, resolve: () => resolve({ uuid, value }) };
      this.writesInFlight.push(write);
      this.operate('write', (gatt) => gatt.write(uuid, packet))
        // On iOS, overlapping writes to one characteristic all resolve on the first acknowledgement.
        .then(
          () =>
            this.writesInFlight
              .filter((it) => (this.android ? it === write : it.uuid === uuid))
              .forEach((it) => it.resolve()),
          reject,
        )
        .finally(() => (this.writesInFlight = this.writesInFlight.filter((it) => it !== write)));
    });
  }

  monitorCharacteristicForDevice(id, service, uuid, transaction) {
    return new Promise((resolve, reject) => {
      if (!this.link) throw failure({ errorCode: NOT_CONNECTED });
      this.throwPlanned('monitor');
      const deliver = (packet) => {
        const update = { uuid, value: base64(packet) };
        const read = this.pendingReads.get(uuid);
        const emit = () => DeviceEventEmitter.emit('ReadEvent', [null, update, transaction]);
        if (this.pendingReads.delete(uuid)) read(update);
        // Android hands values over on another thread: after the write's result, and even after a remove.
        else if (this.android) this.clock.after(0, emit);
        else emit();
      };
      const stop = this.link.gatt.monitor(uuid, deliver, (error) => {
        this.monitors.delete(transaction);
        reject(this.translate('monitor', error));
      });
      this.monitors.set(transaction, { uuid, deliver, stop, resolve, reject });
    });
  }

  async cancelTransaction(transaction) {
    const monitor = this.monitors.get(transaction);
    this.monitors.delete(transaction);
    monitor?.stop();
    monitor?.reject(failure({ errorCode: CANCELLED }));
  }

  async operate(kind, work) {
    if (!this.link) throw failure({ errorCode: NOT_CONNECTED });
    this.throwPlanned(kind);
    return work(this.link.gatt).catch((error) => Promise.reject(this.translate(kind, error)));
  }

  translate(kind, { problem }) {
    if (problem === 'dropped') return failure({ errorCode: DISCONNECTED });
    return failure({ errorCode: FAILURE_CODES[kind], attErrorCode: problem === 'pairingRefused' ? 5 : null });
  }

  throwPlanned(kind) {
    const planned = this.failNext[kind]?.shift();
    if (planned) throw failure(planned);
  }
}
