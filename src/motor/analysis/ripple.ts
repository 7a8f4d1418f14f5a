/** Takes out the regular swing that a gear or a lead screw gives the current, so that a tight spot shows through it. */
import { averager } from './averager';
import type { ProfilePoint } from './loadProfile';
import { median, quantile, sum } from './statistics';

/** The swing is measured against the mean of this many points on either side. */
const LEVEL_REACH_PCT = 13;
const MIN = { points: 20, turns: 2.5, swing: 0.035 };
/** A wave must account for this share of the unevenness. A few tight spots in a row account for far less. */
const MIN_EXPLAINED = 0.4;
/** Swings are capped at this many times the usual one, so that a tight spot does not bend the wave. */
const CAP = 1.8;
const TRIALS_PER_TURN = 5;
const CALMER_SHARE = 0.35;
const MAX_RESTLESSNESS_LEFT = 0.75;

/** The strength of one frequency in a series, by Goertzel's recurrence. */
function powerAt(series: Float64Array, radians: number): number {
  const factor = 2 * Math.cos(radians);
  let last = 0;
  let before = 0;
  for (let index = 0; index < series.length; index++) {
    const next = (series[index] ?? 0) + factor * last - before;
    before = last;
    last = next;
  }
  return last * last + before * before - factor * last * before;
}

/** How much the calmer part of a profile changes over a distance, beyond its slope. */
function restlessness(profile: readonly ProfilePoint[], points: number): number {
  const changes = profile.slice(points).map(({ currentMa }, index) => currentMa - (profile[index]?.currentMa ?? 0));
  const slopeMa = median(changes);
  return quantile(
    changes.map((changeMa) => Math.abs(changeMa - slopeMa)),
    CALMER_SHARE,
  );
}

export function withoutRipple(profile: readonly ProfilePoint[]): readonly ProfilePoint[] {
  if (profile.length < MIN.points) return profile;
  const average = averager(profile);
  const swings = profile.map(({ positionPct, currentMa }) => {
    const levelMa = average(positionPct - LEVEL_REACH_PCT, positionPct + LEVEL_REACH_PCT).currentMa;
    return levelMa > 0 ? currentMa / levelMa - 1 : 0;
  });
  const usual = median(swings.map(Math.abs));
  if (usual < MIN.swing) return profile;

  const firstPct = profile[0]?.positionPct ?? 0;
  const series = new Float64Array((profile.at(-1)?.positionPct ?? 0) - firstPct + 1);
  const capped = swings.map((swing) => Math.max(-CAP * usual, Math.min(CAP * usual, swing)));
  profile.forEach(({ positionPct }, index) => (series[positionPct - firstPct] = capped[index] ?? 0));

  let best = { radians: 0, power: 0 };
  for (let turns = MIN.turns; turns < profile.length / 2 - 0.5; turns += 1 / TRIALS_PER_TURN) {
    const radians = (2 * Math.PI * turns) / series.length;
    const power = powerAt(series, radians);
    if (power > best.power) best = { radians, power };
  }
  if ((2 * best.power) / profile.length < MIN_EXPLAINED * sum(capped.map((swing) => swing * swing))) return profile;

  // The local mean follows a slow wave a little, which changes how large the wave looks.
  const halfWindow = best.radians * (LEVEL_REACH_PCT + 0.5);
  const scale = 2 / profile.length / (1 - Math.sin(halfWindow) / halfWindow);
  const part = (wave: (radians: number) => number) =>
    scale * sum(profile.map(({ positionPct }, index) => (capped[index] ?? 0) * wave(best.radians * positionPct)));
  const [cosine, sine] = [part(Math.cos), part(Math.sin)];
  const wave = profile.map(
    ({ positionPct }) => cosine * Math.cos(best.radians * positionPct) + sine * Math.sin(best.radians * positionPct),
  );
  const evened = profile.map((point, index) => ({
    ...point,
    currentMa: point.currentMa / Math.max(0.5, 1 + (wave[index] ?? 0)),
  }));
  // Two tight spots can look like a wave, but taking that wave out would unsettle the calm travel around them.
  const quarterTurn = Math.max(1, Math.round((Math.PI / 2 / best.radians) * (profile.length / series.length)));
  return restlessness(evened, quarterTurn) <= MAX_RESTLESSNESS_LEFT * restlessness(profile, quarterTurn)
    ? evened
    : profile;
}
