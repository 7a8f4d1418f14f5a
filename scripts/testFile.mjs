import { statSync } from 'node:fs';
import path from 'node:path';

import { exportDemo } from './exportDemo.mjs';
import { installPackages, ROOT, tool } from './toolbox.mjs';

const [given = '', ...runnerOptions] = process.argv.slice(2);
// npm runs scripts from the project's folder, and keeps the caller's in INIT_CWD.
const file = [process.env.INIT_CWD ?? ROOT, ROOT]
  .map((folder) => path.resolve(folder, given))
  .find((each) => statSync(each, { throwIfNoEntry: false })?.isFile());

if (!file || !/\.(test\.js|spec\.mjs)$/.test(file)) {
  if (given) console.error(`${given} is not a test file.`);
  console.error('Usage: npm run test:file -- <a .test.js or .spec.mjs file> [options for Jest or Playwright]');
  process.exit(1);
}

installPackages();
const relative = path.relative(ROOT, file).replaceAll(path.sep, '/');
if (file.endsWith('.spec.mjs')) {
  // Browser tests run on the exported demo, which has to hold the latest edits.
  exportDemo();
  tool('playwright', ['test', relative, ...runnerOptions]);
} else {
  tool('jest', ['--runTestsByPath', relative, ...runnerOptions]);
}
