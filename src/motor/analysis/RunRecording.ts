import type { Direction } from '../protocol/messages';
import type { Sample } from './trace';
import { REPORTS } from './tuning';

/** The reports of one run, in bounded memory however long it lasts. */
export class RunRecording {
  samples: Sample[] = [];
  dueToEndAtMs = Infinity;

  /** @param origin where the motor stood just before, if that was seen */
  constructor(
    readonly direction: Direction,
    readonly origin: { positionPct: number | null } | null,
  ) {}

  add(sample: Sample): void {
    this.samples.push(sample);
    if (this.samples.length > REPORTS.keptPerRun) {
      this.samples = this.samples.filter((_, index) => index < REPORTS.keptOfStart || index % 2 === 0);
    }
  }
}
