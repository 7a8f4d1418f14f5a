import { createContext } from 'react';

import { TIME_LIMITS } from '../services/timeLimits';

/** How far, in points, a gloved finger strays between the two halves of a double tap. */
const SAME_PLACE_PT = 40;

export interface Point {
  x: number;
  y: number;
}

/** One control with one meaning. A button whose words change becomes another target. */
export interface TapTarget {
  /** The tap that was recent when this target appeared. */
  appearedAfter: Tap | null;
}

interface Tap {
  target: TapTarget;
  point: Point | null;
  /** A dialog or screen has gone since, so anything may now be where the finger was. */
  uncovered: boolean;
}

/** Keeps the second half of a double tap off whatever the first half put under the finger. */
export class TapGuard {
  private recent: Tap | null = null;

  targetAppeared(): TapTarget {
    return { appearedAfter: this.recent };
  }

  coverRemoved(): void {
    if (this.recent) this.recent.uncovered = true;
  }

  /** A tap without a point, as from a screen reader, counts as being in the same place if its target is new. */
  isSecondTap(target: TapTarget, point: Point | null): boolean {
    const first = this.recent;
    if (!first || first.target === target) return false;
    if (point && first.point) return Math.hypot(point.x - first.point.x, point.y - first.point.y) <= SAME_PLACE_PT;
    return first.uncovered || target.appearedAfter === first;
  }

  tapped(target: TapTarget, point: Point | null): void {
    const tap = { target, point, uncovered: false };
    this.recent = tap;
    const forget = () => {
      if (this.recent === tap) this.recent = null;
    };
    // The half second starts once the tap's result has been rendered, which a slow phone takes its time over.
    setTimeout(() => setTimeout(forget, TIME_LIMITS.doubleTap), 0);
  }
}

export const TapGuardContext = createContext(new TapGuard());
