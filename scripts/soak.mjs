import { randomInt } from 'node:crypto';

import { installPackages, tool } from './toolbox.mjs';

const SEED = process.env.SEED ?? String(randomInt(2 ** 30));
const soak = (files, sizes) => tool('jest', ['--verbose', ...files], { SEED, ...sizes });

installPackages();
console.log(`Seed ${SEED}. Set SEED to repeat this run.`);
soak(['tests/logic/model', 'tests/logic/mechanismSurvey', 'tests/logic/framing', 'tests/logic/healthySurvey'], {
  SEQUENCES: '10000',
  PACKETS: '1000000',
  VISITS: '2000',
});
soak(['tests/phone/healthySurvey'], { VISITS: '300' });
