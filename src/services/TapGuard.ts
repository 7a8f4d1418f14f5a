import { TIME_LIMITS } from './timeLimits';

/** How far, in points, a gloved finger strays between the two halves of a double tap. */
const SAME_PLACE_PT = 40;

export interface Point {
  x: number;
  y: number;
}

/** One control with one meaning. A button whose words change becomes another target. */
export interface TapTarget {
  isStop: boolean;
  /** The tap that was recent when this target appeared. */
  appearedAfter: Tap | null;
}

interface Tap {
  target: TapTarget;
  /** A key press or a screen reader's tap has none. */
  point: Point | null;
  /** A dialog or screen has gone since, so anything may now be where the finger was. */
  removedCover?: true;
  openedMotor?: true;
}

/** Keeps the second half of a double tap off whatever the first half put under the finger. */
export class TapGuard {
  private recent: Tap | null = null;

  newTarget(isStop: boolean): TapTarget {
    return { isStop, appearedAfter: this.recent };
  }

  coverRemoved(): void {
    if (this.recent) this.recent.removedCover = true;
  }

  motorOpened(): void {
    if (this.recent) this.recent.openedMotor = true;
  }

  /** Whether the target should act on this tap. One that is ignored does not prolong the wait. */
  accept(target: TapTarget, point: Point | null): boolean {
    if (this.isSecondHalf(target, point)) return false;
    const tap = (this.recent = { target, point });
    const forget = () => {
      if (this.recent === tap) this.recent = null;
    };
    // The half second starts once the tap's result has been rendered, which a slow phone takes its time over.
    setTimeout(() => setTimeout(forget, TIME_LIMITS.doubleTap), 0);
    return true;
  }

  private isSecondHalf(target: TapTarget, point: Point | null): boolean {
    const first = this.recent;
    if (!first || first.target === target) return false;
    // A Stop may be meant at once after any tap, except the one that brought the motor's screen into view.
    if (target.isStop && !first.openedMotor) return false;
    if (point && first.point) return Math.hypot(point.x - first.point.x, point.y - first.point.y) <= SAME_PLACE_PT;
    return first.removedCover ?? target.appearedAfter === first;
  }
}
