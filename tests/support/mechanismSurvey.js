import { seededRandom } from '../../src/simulator/random';
import { createVisit } from './mechanismVisit';

const PLACED_WITHIN_PCT = 5;

/** The ways in which a healthy motor differs from a smooth one. Each changes a trial, with values drawn at random. */
export const KINDS = {
  smooth: () => {},
  'presses against its stop': ({ mechanics }, draw) => (mechanics.pressMs = draw(200, 800)),
  'position in steps of 5': ({ mechanics }) => (mechanics.positionStepPct = 5),
  'soft start with a hump': ({ mechanics }, draw) => (mechanics.softStartMs = draw(1000, 2000)),
  'brakes and creeps': ({ mechanics }, draw) => (mechanics.brakingPct = draw(5, 12)),
  gusts: ({ mechanics }, draw) => (mechanics.gusts = draw(0.3, 0.6)),
  'opening limit 30, rising load': ({ mechanics, settings }, draw) => {
    settings.maxOpenPct = 30;
    settings.travelTimeS = Math.max(60, settings.travelTimeS);
    mechanics.loadSlope = draw(0.5, 1.5);
  },
  'hinged lid': ({ mechanics }) => (mechanics.hingedLid = true),
  'gear ripple': ({ mechanics }, draw) => (mechanics.gearRipple = { share: draw(0.05, 0.15), periodPct: draw(2, 15) }),
  'PWM ripple': ({ mechanics }, draw) => (mechanics.pwmRipple = draw(0.05, 0.15)),
  'current in steps of 50 or 100 mA': ({ mechanics }, draw) => (mechanics.currentStepMa = draw(0, 1) < 0.5 ? 50 : 100),
  'battery sag': ({ mechanics }, draw) => (mechanics.batterySag = draw(0.05, 0.12)),
  'lost reports': ({ mechanics }, draw) => (mechanics.lostReports = draw(0.05, 0.25)),
  'reports only on a change': ({ mechanics }) => (mechanics.reportsOnChange = true),
  "the app's thread stalls": (trial, draw) => (trial.busy = { share: draw(0, 1), ms: draw(500, 4000) }),
  'travel time of 5 to 10 s': (trial, draw) => {
    if (trial.settings.maxOpenPct === 100) trial.settings.travelTimeS = Math.round(draw(5, 10));
    trial.statusHz = draw(0, 1) < 0.5 ? 10 : 20;
  },
  'travel time of 300 s': (trial) => {
    trial.settings.travelTimeS = 300;
    trial.statusHz = Math.min(5, trial.statusHz);
  },
};

const isPlaced = (findings, { atPct, widthPct }) =>
  findings.some(
    ({ kind, positionPct }) =>
      kind === 'tightSpot' && Math.abs(positionPct - atPct) <= Math.max(PLACED_WITHIN_PCT, widthPct / 2),
  );

function plant({ mechanics }, tightPlace, secondTightPlace = null) {
  Object.assign(mechanics, { tightPlace, secondTightPlace });
  return (findings) => [tightPlace, secondTightPlace].every((place) => !place || isPlaced(findings, place));
}

/** What can be wrong. Each changes a trial, and returns the test of whether a run's findings name it. */
export const DEFECTS = {
  narrow: (trial, draw) =>
    plant(trial, {
      atPct: draw(0.2, 0.8) * trial.settings.maxOpenPct,
      widthPct: 0.08 * Math.max(60, trial.settings.maxOpenPct),
      rise: 0.4,
    }),
  wide: (trial, draw) => {
    const scale = trial.settings.maxOpenPct / 100;
    return plant(trial, { atPct: draw(40, 60) * scale, widthPct: draw(20, 40) * scale, rise: 0.4 });
  },
  paired: (trial, draw) => {
    const scale = trial.settings.maxOpenPct / 100;
    const place = (atPct) => ({ atPct: atPct * scale, widthPct: 8 * Math.max(0.5, scale), rise: 0.4 });
    return plant(trial, place(draw(22, 38)), place(draw(62, 78)));
  },
  jam: (trial, draw) => {
    const atPct = (trial.jamAtPct = draw(0.1, 0.9) * trial.settings.maxOpenPct);
    return (findings) =>
      findings.some(
        ({ kind, positionPct }) => kind === 'stall' && Math.abs(positionPct - atPct) <= 2 * PLACED_WITHIN_PCT,
      );
  },
  slow: (trial, draw) => {
    trial.mechanics.slowness = 1.4;
    trial.gap = { share: draw(0.1, 0.8), ms: draw(1500, 4000) };
    return (findings) => findings.some(({ kind }) => kind === 'travelTime');
  },
};

/** One motor of these kinds, with values drawn at random. Each call of `run` takes it to its other end. */
export function drawMotor(kinds, defect, random) {
  const draw = (from, to) => from + random.next() * (to - from);
  const runningMa = draw(600, 2500);
  const trial = {
    statusHz: [2, 5, 10, 20][Math.floor(draw(0, 4))],
    settings: { travelTimeS: Math.round(draw(20, 90)), maxOpenPct: 100, overcurrentMa: Math.round(2.6 * runningMa) },
    mechanics: { runningMa, noise: draw(0.02, 0.05) },
  };
  kinds.forEach((kind) => KINDS[kind](trial, draw));
  trial.mechanics.brakingPct = ((trial.mechanics.brakingPct ?? 0) * trial.settings.maxOpenPct) / 100;
  const isNamed = defect && DEFECTS[defect](trial, draw);

  const { statusHz, settings, mechanics, jamAtPct } = trial;
  let opens = draw(0, 1) < 0.5;
  const seed = Math.floor(draw(0, 2 ** 31));
  const visit = createVisit({ seed, statusHz, settings, mechanics, positionPct: opens ? 0 : settings.maxOpenPct });
  const runMs = settings.travelTimeS * settings.maxOpenPct * 10;
  const span = (it) => it && [it.share * runMs, it.share * runMs + it.ms];
  const options = { jamAtPct, gap: span(trial.gap), busy: span(trial.busy) };
  function run(more) {
    opens = !opens;
    return visit.run(opens ? 'closing' : 'opening', { ...options, ...more });
  }
  return { visit, run, isNamed };
}

/** Runs a motor once, or in wind twice. */
function isTestedRightly(kinds, defect, random) {
  const { visit, run, isNamed } = drawMotor(kinds, defect, random);
  const { findings } = run();
  if (isNamed) return isNamed(findings);
  if (!visit.mechanics.gusts) return findings.length === 0;
  run();
  return visit.verdict.level !== 'confirmed';
}

/** After four runs in gusts: how many of so many free mechanisms are cleared, and how many tight spots confirmed. */
export function windSurvey(trials, seed) {
  const random = seededRandom(seed);
  const count = (defect, isRight) =>
    Array.from({ length: trials }).filter(() => {
      const { visit, run, isNamed } = drawMotor(['gusts'], defect, random);
      for (let runs = 0; runs < 4; runs++) run();
      return isRight(visit.verdict, isNamed);
    }).length;
  return {
    cleared: count(null, ({ level }) => level === 'healthy'),
    confirmed: count('narrow', ({ findings }, isNamed) => isNamed(findings.filter((it) => it.status === 'confirmed'))),
  };
}

export const PAIRS = Object.keys(KINDS)
  .slice(1)
  .flatMap((kind, index, all) => all.slice(index + 1).map((other) => [kind, other]));

/** How many of so many trials came out wrong, for a healthy motor and for each defect. */
export function survey(kinds, trials, seed) {
  const random = seededRandom(
    [...kinds.join()].reduce((hash, letter) => Math.imul(hash, 31) + letter.charCodeAt(0), seed),
  );
  const wrong = (defect) => Array.from({ length: trials }).filter(() => !isTestedRightly(kinds, defect, random)).length;
  return { healthy: wrong(null), ...Object.fromEntries(Object.keys(DEFECTS).map((defect) => [defect, wrong(defect)])) };
}
