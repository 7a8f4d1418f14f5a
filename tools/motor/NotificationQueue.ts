import { KEYS } from '../../src/motor/profile';
import { Alarm, type Clock } from '../../src/services/clock';

/** About what a phone takes from one characteristic at a 30 ms connection interval. */
const PACE = { packets: 3, everyMs: 30 };

const isStatusReport = (packets: Uint8Array[]) => Buffer.concat(packets).toString().startsWith(`{"${KEYS.state}"`);

/**
 * Paces one subscription's packets. bleno never says that the radio is behind, and its own queue has no limit, so an
 * unpaced stream of reports would reach a slow phone ever later, with the answer to Stop at the back.
 */
export class NotificationQueue {
  private readonly waiting: Uint8Array[][] = [];
  private restOfMessage: Uint8Array[] = [];
  private readonly nextBurst: Alarm;

  constructor(
    clock: Clock,
    private readonly send: (packet: Buffer) => void,
  ) {
    this.nextBurst = new Alarm(clock, () => this.sendBurst());
  }

  add(packets: Uint8Array[]): void {
    // A Status that has not begun to go out is outdated by the next.
    const outdated = isStatusReport(packets) ? this.waiting.findIndex(isStatusReport) : -1;
    if (outdated >= 0) this.waiting.splice(outdated, 1);
    this.waiting.push([...packets]);
    // Never at once: the response to the write or subscription that caused this has to go first.
    if (!this.nextBurst.isSet) this.nextBurst.set(0);
  }

  close(): void {
    this.nextBurst.clear();
  }

  private sendBurst(): void {
    for (let sent = 0; sent < PACE.packets; sent++) {
      if (this.restOfMessage.length === 0) this.restOfMessage = this.waiting.shift() ?? [];
      const packet = this.restOfMessage.shift();
      if (!packet) return;
      this.send(Buffer.from(packet));
      this.nextBurst.set(PACE.everyMs);
    }
  }
}
