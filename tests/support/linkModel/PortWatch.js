/** Rules 1, 2, 3 and 5 as they show at the port: what is handed to the radio, and when. */
import { LinkError } from '../../../src/services/radio/port';
import { TIME_LIMITS } from '../../../src/services/timeLimits';
import { channelOf } from '../../../src/simulator/SimulatedMotor';
import { bytes, textOf } from '../rig';

const MOVES = ['open', 'close', 'autoOn', 'autoOff'];
const GHOST_READ = bytes('{"name":"Ghost","faults":[{"code":66}],"totalCycles":6}');
const GHOST_REPORT = bytes('{"st":"opening","pos":66,"ok":true,"batteryPct":6}');

/** Watches one connection. Once that is closed, whatever it still owed comes back later as `echoes`. */
export class PortWatch {
  inFlight = null;
  isClosed = false;
  isMidCommand = false;
  taps = [];
  stopsWaiting = 0;
  /** Stops that have been asked for, and that the radio has acknowledged. */
  stopsAsked = 0;
  stopsDelivered = 0;
  savesAsked = new Set();
  /** Operations that have worked, and so can no longer be held up by pairing. */
  proven = new Set();
  unprovenMonitors = [];
  lastWords = [];
  /** The app allows for a link as slow as it has seen this one to be. */
  slowestRoundTripMs = 0;

  constructor(gatt, onDrop, { clock, echoes, violate }) {
    Object.assign(this, { gatt, clock, echoes, violate });
    this.port = {
      connect: (ms) => gatt.connect(ms),
      discover: () => gatt.discover(),
      negotiateMtu: () => this.operate('negotiateMtu', 99),
      read: (uuid) => this.operate('read', GHOST_READ, uuid),
      write: (uuid, packet) => this.operate('write', undefined, uuid, packet),
      monitor: (uuid, onPacket, onError) => {
        this.checkOrder('monitor', channelOf(uuid), '');
        if (!this.proven.has(`monitor ${uuid}`)) this.unprovenMonitors.push(`monitor ${uuid}`);
        this.lastWords.push(
          () => onPacket(GHOST_REPORT),
          () => onError(new LinkError('dropped')),
        );
        return gatt.monitor(uuid, onPacket, onError);
      },
      close: () => {
        this.isClosed = true;
        echoes.push(...this.lastWords, onDrop);
        return gatt.close();
      },
    };
  }

  async operate(kind, echo, uuid, packet) {
    const [channel, text] = [uuid && channelOf(uuid), packet ? textOf(packet) : ''];
    const key = `${kind} ${channel}`;
    if (this.inFlight) this.violate(1, `${key} began while another operation was in flight`);
    this.checkOrder(kind, channel, text);
    this.inFlight = {
      atMs: this.clock.now(),
      key,
      isStop: text.includes('"stop"'),
      isRepeat: this.proven.has(key) && this.unprovenMonitors.length === 0,
    };
    try {
      const value = await this.gatt[kind](uuid, packet);
      [key, ...this.unprovenMonitors.splice(0)].forEach((each) => this.proven.add(each));
      if (this.inFlight.isStop) this.stopsDelivered++;
      const tookMs = Math.min(this.clock.now() - this.inFlight.atMs, TIME_LIMITS.longestRoundTrip);
      this.slowestRoundTripMs = Math.max(this.slowestRoundTripMs, tookMs);
      return value;
    } catch (error) {
      if (channel === 'command') this.isMidCommand = false;
      if (!this.isClosed) throw error;
      return new Promise((resolve) => this.echoes.push(() => resolve(echo)));
    } finally {
      this.inFlight = null;
    }
  }

  checkOrder(kind, channel, text) {
    const { violate } = this;
    const isCommand = kind === 'write' && channel === 'command';
    const continues = isCommand && this.isMidCommand && !text.startsWith('\n');
    if (isCommand) this.isMidCommand = !text.endsWith('\n');
    if (this.isClosed) violate(5, `${kind} on a closed connection`);

    const command = /^\n?\{"cmd":"(\w+)"\}\n$/.exec(text)?.[1];
    if (command && continues) violate(1, `${command} cut into another message`);
    if (command === 'stop') {
      if (this.stopsWaiting-- <= 0) violate(3, 'a Stop was sent twice, or carried over');
    } else if (this.stopsWaiting > 0 && !continues) violate(1, `${kind} ${channel} went ahead of a waiting Stop`);
    if (MOVES.includes(command)) this.checkTap(command);
  }

  checkTap(command) {
    const tap = this.taps.findLast((each) => each.command === command);
    if (!tap || tap.isSent) this.violate(3, `${command} was sent twice, or carried over`);
    else if (tap.isStopped && command !== 'autoOff') this.violate(2, `${command} was sent after a Stop`);
    else if (this.clock.now() - tap.atMs >= 3000) this.violate(3, `${command} was sent after its 3 s`);
    if (tap) tap.isSent = true;
  }
}
