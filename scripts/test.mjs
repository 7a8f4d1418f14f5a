import { readdirSync } from 'node:fs';

import { findBrowser } from './browser.mjs';
import { exportDemo } from './exportDemo.mjs';
import { exportPhones } from './phoneBundles.mjs';
import { installPackages, run, tool } from './toolbox.mjs';

installPackages();
await findBrowser();
run('node', ['scripts/lint.mjs']);
run('node', ['scripts/typecheck.mjs']);
tool('jest', []);
exportPhones();
exportDemo();
run('node', [
  '--test',
  ...readdirSync('tests/bundle')
    .filter((it) => it.endsWith('.test.mjs'))
    .map((it) => `tests/bundle/${it}`),
]);
tool('playwright', ['test']);
