import moment, { type Moment } from 'moment';

import { KEYS } from '../../../src/motor/profile';
import type { Probe } from '../Probe';
import { hasUtcOffset } from '../read/judgeMessages';
import { commandOf, isRefused, type Replies } from '../Replies';
import { fieldsOf, type Received, type Sent } from '../traffic';
import { WAIT_MS } from '../waiting';

/** The spec's 2 s, and one more because a clock is set and read in whole seconds. */
const TOLERANCE_MS = 3_000;

/** A clock that runs on from some moment. */
export type Time = () => Moment;

/** The motor's real-time clock. */
export class MotorClock {
  /** Null if the motor's clock could not be set back to what it showed. */
  readonly found: Time | null;
  wasSet = false;

  constructor(
    private readonly probe: Probe,
    private readonly replies: Replies,
  ) {
    this.found = hasUtcOffset(this.text) ? this.timeIn(probe.latest('config')) : null;
  }

  /** As the motor last gave it. */
  get text(): string {
    return String(fieldsOf(this.probe.latest('config'))[KEYS.deviceClock]);
  }

  /** Null if the motor gives no time that can be read. One without an offset keeps its hours and minutes. */
  async read(): Promise<Time | null> {
    return this.timeIn((await this.probe.read('config')).message);
  }

  async shows(time: Time): Promise<boolean> {
    const shown = await this.read();
    return shown !== null && Math.abs(shown().diff(time())) <= TOLERANCE_MS;
  }

  async set(time: Time): Promise<{ sent: Sent; isInPlace: boolean }> {
    const { probe } = this;
    this.wasSet = true;
    const sent = await this.replies.ask('command', () => this.messageFor(time));
    while (!(await this.shows(time))) {
      if (isRefused(sent) || probe.clock.now() > sent.atMs + WAIT_MS.store) return { sent, isInPlace: false };
      await probe.pause(WAIT_MS.settle * 2);
    }
    return { sent, isInPlace: true };
  }

  messageFor(time: Time) {
    return commandOf('setClock', { [KEYS.deviceClock]: time().add(500, 'ms').format('YYYY-MM-DDTHH:mm:ssZ') });
  }

  private timeIn(config?: Received): Time | null {
    const shown = moment.parseZone(String(fieldsOf(config)[KEYS.deviceClock]), moment.ISO_8601, true);
    if (!config || !shown.isValid()) return null;
    return () => shown.clone().add(this.probe.clock.now() - config.atMs, 'ms');
  }
}
