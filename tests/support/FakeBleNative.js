/**
 * Stands in for react-native-ble-plx's native module, on top of the simulated radio, with each system's habits:
 * what it rejects with, what it announces twice or late, and what it mixes up.
 */
import { Buffer } from 'node:buffer';

import { MOTOR_SERVICE_UUID } from '../../src/motor/profile';
import { channelOf } from '../../src/simulator/SimulatedMotor';

const STATES = {
  starting: 'Unknown',
  on: 'PoweredOn',
  off: 'PoweredOff',
  unauthorized: 'Unauthorized',
  unsupported: 'Unsupported',
};
const STATE_ERRORS = { starting: 103, off: 102, unauthorized: 101, unsupported: 100 };
const FAILURE_CODES = { write: 401, read: 402, subscribe: 403, mtu: 206, discover: 300, connect: 200 };
const CANCELLED = 2;
const TIMED_OUT = 3;
const DISCONNECTED = 201;
const NOT_CONNECTED = 205;
const ANDROID_OPERATION_LIMIT_MS = 30_000;
const DROP_AFTER_REFUSAL_MS = 3_000;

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

  /** It is given React Native's parts, so that it can also stand under an exported bundle. */
  constructor({ os, events }) {
    this.android = os === 'android';
    this.events = events;
  }

  /** Starts afresh on a radio. The library keeps hold of this object, so it is reused. */
  attach(radio, clock) {
    this.stopWatching?.();
    Object.assign(this, {
      radio,
      clock,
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
      /** The characteristics that the phone remembers of a device, which it gives in place of the true ones. */
      cachedServices: {},
      /** A PairingPrompt, for a motor that needs pairing. */
      pairing: null,
      priorities: [],
      /** Disconnect events come this long after the link has gone; never, if null. */
      disconnectEventMs: 5,
    });
    return this;
  }

  get listenerCount() {
    const events = ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'];
    return events.reduce((sum, event) => sum + this.events.listenerCount(event), 0);
  }

  addListener() {}
  removeListeners() {}

  createClient() {
    this.created++;
    this.stopWatching = this.radio.watchState((state) => this.events.emit('StateChangeEvent', STATES[state]));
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
      this.clock.after(1, () => this.events.emit('ScanEvent', [errorJson({ errorCode }), null]));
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
      this.events.emit('ScanEvent', [null, device]);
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
    link.turn = Promise.resolve();
    if (this.android && options?.refreshGatt === 'OnConnected') delete this.cachedServices[id];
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
    link.onLost?.();
    for (const [transaction, monitor] of this.monitors) {
      const errorCode = !this.android && this.radio.state === 'off' ? 102 : DISCONNECTED;
      this.events.emit('ReadEvent', [errorJson({ errorCode, ...error }), null, transaction]);
      if (this.android) monitor.resolve();
      else monitor.reject(failure({ errorCode: CANCELLED }));
    }
    this.monitors.clear();
    if (this.disconnectEventMs === null) return;
    this.clock.after(this.disconnectEventMs, () => this.events.emit('DisconnectionEvent', [null, { id: link.id }]));
  }

  async requestConnectionPriorityForDevice(id, priority) {
    if (this.android) this.priorities.push(['balanced', 'high', 'lowPower'][priority]);
    return { id };
  }

  async discoverAllServicesAndCharacteristicsForDevice(id) {
    const found = await this.operate('discover', null, (gatt) => gatt.discover());
    if (this.link) this.link.found = this.cachedServices[id] ?? found;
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
    return { id, mtu: await this.operate('mtu', null, (gatt) => gatt.negotiateMtu()) };
  }

  readCharacteristicForDevice(id, service, uuid) {
    // iOS has one callback for reads and notifications, so a read that fails ends the monitor as well.
    const iosMonitor = () => (this.android ? null : [...this.monitors.values()].find((each) => each.uuid === uuid));
    return new Promise((resolve, reject) => {
      // On iOS a notification that comes first is taken for the read's result, and the result for a notification.
      if (!this.android) this.pendingReads.set(uuid, resolve);
      this.operate('read', uuid, (gatt) => gatt.read(uuid))
        .then((value) => {
          if (this.android || this.pendingReads.delete(uuid)) resolve({ uuid, value: base64(value) });
          else iosMonitor()?.deliver(value);
        })
        .catch((error) => {
          reject(error);
          iosMonitor()?.fail(error);
        })
        .finally(() => this.pendingReads.delete(uuid));
    });
  }

  writeCharacteristicForDevice(id, service, uuid, value, withResponse) {
    if (!withResponse) this.misuses.push('a write without response');
    const packet = new Uint8Array(Buffer.from(value, 'base64'));
    return new Promise((resolve, reject) => {
      const write = { uuid, resolve: () => resolve({ uuid, value }) };
      this.writesInFlight.push(write);
      this.operate('write', uuid, (gatt) => gatt.write(uuid, packet))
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
      let isReadSettling = false;
      const deliver = (packet) => {
        const update = { uuid, value: base64(packet) };
        const read = this.pendingReads.get(uuid);
        const emit = () => this.events.emit('ReadEvent', [null, update, transaction]);
        if (this.pendingReads.delete(uuid)) {
          // The bridge keeps order, so the read's promise settles before the next packet is handed over.
          isReadSettling = true;
          this.clock.after(0, () => (isReadSettling = false));
          read(update);
        }
        // Android hands values over on another thread: after the write's result, and even after a remove.
        else if (this.android || isReadSettling) this.clock.after(0, emit);
        else emit();
      };
      const fail = (error) => this.monitors.delete(transaction) && reject(error);
      const monitor = { uuid, deliver, fail, resolve, reject };
      this.monitors.set(transaction, monitor);
      this.operate('subscribe', uuid, async (gatt) => {
        if (this.monitors.has(transaction)) {
          monitor.stop = gatt.monitor(uuid, deliver, (error) => fail(this.translate('subscribe', error)));
        }
      }).catch(fail);
    });
  }

  /** Turning notifications off is a descriptor write too, and waits its turn like any other operation. */
  async cancelTransaction(transaction) {
    const monitor = this.monitors.get(transaction);
    this.monitors.delete(transaction);
    monitor?.reject(failure({ errorCode: CANCELLED }));
    if (monitor && this.link)
      await this.operate('unsubscribe', monitor.uuid, async () => monitor.stop?.()).catch(() => {});
  }

  /** First in, first out, with no way to overtake. */
  async operate(kind, uuid, work) {
    const { link } = this;
    if (!link) throw failure({ errorCode: NOT_CONNECTED });
    this.throwPlanned(kind);
    const name = [kind, uuid && channelOf(uuid)].filter(Boolean).join(' ');
    const run = async () => {
      const answer = (await this.pairing?.pass(name)) ?? 'accept';
      if (answer !== 'accept') await this.refusePairing(link, kind, answer);
      return work(link.gatt).catch((error) => Promise.reject(this.translate(kind, error)));
    };
    const result = link.turn.then(() => this.withinLimit(link, run));
    link.turn = result.catch(() => {});
    return result;
  }

  /** Android ends any operation after 30 s, and both systems end it with the link. */
  withinLimit(link, run) {
    let cancelLimit;
    return new Promise((resolve, reject) => {
      link.onLost = () => reject(failure({ errorCode: DISCONNECTED }));
      if (this.android) {
        cancelLimit = this.clock.after(ANDROID_OPERATION_LIMIT_MS, () => reject(failure({ errorCode: TIMED_OUT })));
      }
      run().then(resolve, reject);
    }).finally(() => cancelLimit?.());
  }

  /** Only a read or a write says why on Android. A subscription gets no code, or no answer before the link drops. */
  async refusePairing(link, kind, answer) {
    const errorCode = FAILURE_CODES[kind];
    if (kind === 'discover' || kind === 'mtu' || (this.android && answer === 'refuseSilently')) {
      this.clock.after(DROP_AFTER_REFUSAL_MS, () => this.lose(link));
      await new Promise(() => {});
    }
    if (!this.android) throw failure({ errorCode, attErrorCode: 15 });
    throw failure({ errorCode, androidErrorCode: kind === 'subscribe' ? null : 137 });
  }

  translate(kind, { problem }) {
    if (problem === 'dropped') return failure({ errorCode: DISCONNECTED });
    const hasCode = problem === 'pairingRefused' && !(this.android && kind === 'subscribe');
    return failure({ errorCode: FAILURE_CODES[kind], attErrorCode: hasCode ? 5 : null });
  }

  throwPlanned(kind) {
    const planned = this.failNext[kind]?.shift();
    if (planned) throw failure(planned);
  }
}
