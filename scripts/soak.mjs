import { randomInt } from 'node:crypto';

import { installPackages, tool } from './toolbox.mjs';

const SEED = process.env.SEED ?? String(randomInt(2 ** 30));

installPackages();
console.log(`Seed ${SEED}. Set SEED to repeat this run.`);
tool('jest', ['--verbose', 'tests/logic/model', 'tests/logic/mechanismSurvey', 'tests/logic/framing'], {
  SEED,
  SEQUENCES: '10000',
});
