/** Everything that CI runs. Two lines of stages run side by side, and each stage prints its output when it ends. */
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { findBrowser } from './browser.mjs';
import { installPackages, ROOT, start } from './toolbox.mjs';

const failed = [];

async function stage(name, command, ...args) {
  const startMs = performance.now();
  const { isSuccess, output } = await start(command, args);
  const seconds = Math.round((performance.now() - startMs) / 1000);
  console.log(`\n=== ${name}: ${isSuccess ? 'passed' : 'FAILED'} in ${seconds} s\n${output}`.trimEnd());
  if (!isSuccess) failed.push(name);
  return isSuccess;
}

const script = (name, file) => stage(name, 'node', `scripts/${file}`);
const tool = (name, ...args) => stage(name, 'npx', '--no', '--', ...args);

installPackages();
await findBrowser();
const bundleTests = readdirSync(path.join(ROOT, 'tests', 'bundle'))
  .filter((file) => file.endsWith('.test.mjs'))
  .map((file) => `tests/bundle/${file}`);

console.log('Running the checks and tests. This takes a few minutes.');
let exported;
/** The longest go first, so that neither line is left working alone at the end. */
const waiting = [
  () => (exported = script('Export', 'export.mjs')),
  () => tool('Jest', 'jest'),
  async () => (await exported) && tool('Browser', 'playwright', 'test'),
  async () => (await exported) && stage('Phone bundles', 'node', '--test', '--test-reporter=spec', ...bundleTests),
  () => script('Lint', 'lint.mjs'),
  () => script('Types', 'typecheck.mjs'),
];
async function runWaiting() {
  while (waiting.length > 0) await waiting.shift()();
}

await Promise.all([runWaiting(), runWaiting()]);
console.log(failed.length > 0 ? `\nFailed: ${failed.join(', ')}` : '\nAll passed.');
process.exitCode = failed.length > 0 ? 1 : 0;
