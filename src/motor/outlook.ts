import { celsius } from './format';
import type { MotorState } from './messages';
import { demandAt, distanceC, type TemperatureBand } from './thermostat';

export interface Situation {
  band: TemperatureBand;
  /** Whether the band is one that the motor does not hold yet. */
  isDraft: boolean;
  ambientC: number | null;
  autoMode: boolean | null;
  state: MotorState | undefined;
  positionPct: number | null;
  maxOpenPct: number | null;
  block: string | null;
}

export const describeBand = ({ opensAtC, closesAtC }: TemperatureBand) =>
  `Opens at ${celsius(opensAtC)}, closes at ${celsius(closesAtC)}`;

/** The end that the motor is at or heading for; null in between. */
function heading({ state, positionPct, maxOpenPct }: Situation): 'open' | 'close' | null {
  if (state === 'open' || state === 'opening') return 'open';
  if (state === 'closed' || state === 'closing' || positionPct === 0) return 'close';
  return positionPct !== null && positionPct === maxOpenPct ? 'open' : null;
}

/** What temperature will do to the motor next, in one line. */
export function outlook(situation: Situation): string {
  const { band, isDraft, ambientC, autoMode, state, block } = situation;
  if (block) return `Cannot move: ${block}`;
  if (ambientC === null) return 'Cannot follow temperature without a reading';
  if (autoMode === null || state === undefined || state === 'unknown') return "Waiting for the motor's state";

  const demand = demandAt(ambientC, band);
  const end = heading(situation);
  if (demand !== 'hold' && demand !== end) {
    if (!autoMode) return `Auto would ${demand} it now`;
    if (isDraft) return `Saving will ${demand} it now`;
    return demand === 'open' ? 'Warm enough to open now' : 'Cool enough to close now';
  }
  if (!autoMode) return 'Auto would not move it now';
  if (state === 'opening') return 'Opening now';
  if (state === 'closing') return 'Closing now';

  const opens = `Opens after another ${celsius(distanceC(band.opensAtC, ambientC))}`;
  const closes = `Closes after a drop of ${celsius(distanceC(band.closesAtC, ambientC))}`;
  const next = end === null ? `${opens}. ${closes}` : end === 'open' ? closes : opens;
  return demand === 'hold' ? `Holding. ${next}` : next;
}
