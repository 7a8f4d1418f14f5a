import { statSync } from 'node:fs';
import path from 'node:path';

import { exportDemo } from './exportDemo.mjs';
import { exportPhones } from './phoneBundles.mjs';
import { installPackages, ROOT, run, tool } from './toolbox.mjs';

const [given = '', ...runnerOptions] = process.argv.slice(2);
// npm runs scripts from the project's folder, and keeps the caller's in INIT_CWD.
const file = [process.env.INIT_CWD ?? ROOT, ROOT]
  .map((folder) => path.resolve(folder, given))
  .find((each) => statSync(each, { throwIfNoEntry: false })?.isFile());

if (!file || !/\.(test\.m?js|spec\.mjs)$/.test(file)) {
  if (given) console.error(`${given} is not a test file.`);
  console.error('Usage: npm run test:file -- <a .test.js, .test.mjs or .spec.mjs file> [options for its runner]');
  process.exit(1);
}

installPackages();
const relative = path.relative(ROOT, file).replaceAll(path.sep, '/');
// Browser and bundle tests run on an export, which has to hold the latest edits.
if (file.endsWith('.spec.mjs')) {
  exportDemo();
  tool('playwright', ['test', relative, ...runnerOptions]);
} else if (file.endsWith('.test.mjs')) {
  exportPhones();
  run('node', ['--test-reporter=spec', ...runnerOptions, relative]);
} else {
  tool('jest', ['--runTestsByPath', relative, ...runnerOptions]);
}
