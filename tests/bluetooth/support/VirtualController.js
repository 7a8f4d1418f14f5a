/**
 * The Bluetooth controllers of several hosts and the air between them, as far as the host controller interface (HCI)
 * shows it. Everything above that, from L2CAP to GATT, is each host stack's own.
 */
const PACKET = { command: 1, data: 2, event: 4 };
const EVENT = {
  disconnected: 0x05,
  encrypted: 0x08,
  commandComplete: 0x0e,
  commandStatus: 0x0f,
  packetsCompleted: 0x13,
  le: 0x3e,
};
const LE_EVENT = { connected: 0x01, advertisement: 0x02, keyWanted: 0x05 };
const COMMAND = {
  disconnect: 0x0406,
  readHostSupport: 0x0c6c,
  readVersion: 0x1001,
  readAddress: 0x1009,
  readBufferSize: 0x2002,
  readFeatures: 0x2003,
  setAdvertisement: 0x2008,
  setScanResponse: 0x2009,
  setAdvertising: 0x200a,
  setScanning: 0x200c,
  connect: 0x200d,
  cancelConnect: 0x200e,
  readFilterListSize: 0x200f,
  startEncryption: 0x2019,
  giveKey: 0x201a,
  readStates: 0x201c,
};
const STATUS = { ok: 0, unknownConnection: 0x02, timeout: 0x08, endedByPeer: 0x13 };
const REPORT = { connectable: 0, scanResponse: 4 };
const ROLE = { central: 0, peripheral: 1 };
const FRAGMENT = { continuing: 0x1000, firstFlushable: 0x2000 };
/** The smallest that a controller may have, so that most ATT packets are split into fragments. */
const BUFFER_BYTES = 27;
const BUFFERS = 8;
const ADVERTISING_MS = 100;
const RSSI = -55;

const uint16 = (value) => [value & 0xff, value >> 8];

export class VirtualController {
  hosts = [];
  /** The opcode of each ATT packet that has crossed. */
  attOpcodes = [];
  nextHandle = 0x40;

  constructor(clock) {
    this.clock = clock;
    const advertise = () => {
      this.cancelAdvertising = clock.after(ADVERTISING_MS, advertise);
      this.hosts.filter((host) => host.isAdvertising).forEach((host) => this.advertise(host));
    };
    advertise();
  }

  /** Adds a host, which gets its packets through `deliver`. */
  plugIn(deliver) {
    const host = { address: [this.hosts.length + 1, 0x2a, 0, 0x3e, 0x7c, 0xc4], link: null };
    host.send = (...bytes) => void Promise.resolve().then(() => host.isUnplugged || deliver(Buffer.from(bytes)));
    host.event = (code, ...bytes) => host.send(PACKET.event, code, bytes.length, ...bytes);
    this.hosts.push(host);
    return {
      write: (packet) => (packet[0] === PACKET.command ? this.obey(host, packet) : this.passOn(host, packet)),
      unplug: () => {
        Object.assign(host, { isUnplugged: true, isAdvertising: false, connectingTo: null });
        this.disconnect(host, STATUS.timeout);
      },
    };
  }

  /** As if the hosts had gone out of each other's range. */
  dropLinks() {
    this.hosts.forEach((host) => this.disconnect(host, STATUS.timeout));
  }

  close() {
    this.cancelAdvertising();
  }

  obey(host, packet) {
    const opcode = packet.readUInt16LE(1);
    const given = packet.subarray(4);
    const complete = (...result) => host.event(EVENT.commandComplete, 1, ...uint16(opcode), STATUS.ok, ...result);
    const begun = () => host.event(EVENT.commandStatus, STATUS.ok, 1, ...uint16(opcode));
    const remember = (changes) => {
      Object.assign(host, changes);
      complete();
    };
    switch (opcode) {
      case COMMAND.readVersion:
        return complete(8, 0, 0, 8, 0xff, 0xff, 0, 0);
      case COMMAND.readAddress:
        return complete(...host.address);
      case COMMAND.readBufferSize:
        return complete(...uint16(BUFFER_BYTES), BUFFERS);
      case COMMAND.readFeatures:
        return complete(...Array(8).fill(0));
      case COMMAND.readHostSupport:
        return complete(1, 0);
      case COMMAND.setAdvertisement:
        return remember({ advertisement: given.subarray(1, 1 + given[0]) });
      case COMMAND.setScanResponse:
        return remember({ scanResponse: given.subarray(1, 1 + given[0]) });
      case COMMAND.setAdvertising:
        return remember({ isAdvertising: given[0] === 1 });
      case COMMAND.setScanning:
        return remember({ isScanning: given[0] === 1 });
      case COMMAND.connect:
        host.connectingTo = given.subarray(6, 12);
        return begun();
      case COMMAND.cancelConnect:
        complete();
        if (host.connectingTo) host.event(EVENT.le, LE_EVENT.connected, STATUS.unknownConnection, ...Array(17).fill(0));
        host.connectingTo = null;
        return undefined;
      case COMMAND.disconnect:
        begun();
        return this.disconnect(host, STATUS.endedByPeer);
      case COMMAND.readFilterListSize:
        return complete(8);
      case COMMAND.readStates:
        return complete(...Array(8).fill(0xff));
      case COMMAND.startEncryption:
        begun();
        return host.link?.peer.event(EVENT.le, LE_EVENT.keyWanted, ...given.subarray(0, 12));
      case COMMAND.giveKey:
        complete(...given.subarray(0, 2));
        return [host, host.link.peer].forEach((each) =>
          each.event(EVENT.encrypted, STATUS.ok, ...given.subarray(0, 2), 1),
        );
      default:
        return complete();
    }
  }

  advertise(advertiser) {
    for (const host of this.hosts) {
      const report = (type, data) =>
        host.event(EVENT.le, LE_EVENT.advertisement, 1, type, 0, ...advertiser.address, data.length, ...data, RSSI);
      if (host.isScanning) {
        report(REPORT.connectable, advertiser.advertisement);
        report(REPORT.scanResponse, advertiser.scanResponse);
      }
      if (host.connectingTo?.equals(Buffer.from(advertiser.address))) return this.connect(host, advertiser);
    }
    return undefined;
  }

  connect(central, peripheral) {
    const handle = this.nextHandle++;
    const timing = [...uint16(24), ...uint16(0), ...uint16(500), 0];
    const join = (host, role, peer) => {
      host.link = { handle, peer };
      host.event(EVENT.le, LE_EVENT.connected, STATUS.ok, ...uint16(handle), role, 0, ...peer.address, ...timing);
    };
    central.connectingTo = null;
    peripheral.isAdvertising = false;
    join(peripheral, ROLE.peripheral, central);
    join(central, ROLE.central, peripheral);
  }

  disconnect(host, reason) {
    if (!host.link) return;
    const { handle, peer } = host.link;
    for (const each of [host, peer]) {
      each.link = null;
      each.event(EVENT.disconnected, STATUS.ok, ...uint16(handle), reason);
    }
  }

  passOn(host, packet) {
    const { link } = host;
    const header = packet.readUInt16LE(1);
    if (link?.handle !== (header & 0x0fff)) return;
    const isFirst = !(header & FRAGMENT.continuing);
    if (isFirst) this.attOpcodes.push(packet[9]);
    const flags = isFirst ? FRAGMENT.firstFlushable : FRAGMENT.continuing;
    // A little time on the air lets other things happen between the steps of an operation.
    this.clock.after(1, () => {
      if (host.link !== link) return;
      link.peer.send(PACKET.data, ...uint16(link.handle | flags), ...packet.subarray(3));
      host.event(EVENT.packetsCompleted, 1, ...uint16(link.handle), ...uint16(1));
    });
  }
}
