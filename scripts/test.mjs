/** Everything that CI runs. The stages run side by side, and each prints its output when it ends. */
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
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
/** With no workers: Jest warns of one that takes half a second to exit, as a large one does on a busy machine. */
const jest = (project) => tool(`Jest, ${project}`, 'jest', '--runInBand', '--selectProjects', project);

installPackages();
await findBrowser();
const bundleTests = readdirSync(path.join(ROOT, 'tests', 'bundle'))
  .filter((file) => file.endsWith('.test.mjs'))
  .map((file) => `tests/bundle/${file}`);

console.log('Running the checks and tests. This takes a few minutes.');
const exported = script('Export', 'export.mjs');
/** The longest go first, so that none is left working alone at the end. */
const waiting = [
  async () => (await exported) && tool('Browser', 'playwright', 'test'),
  () => jest('ios'),
  () => jest('android'),
  () => jest('logic'),
  async () => (await exported) && stage('Phone bundles', 'node', '--test', '--test-reporter=spec', ...bundleTests),
  () => jest('bluetooth'),
  () => script('Lint', 'lint.mjs'),
  () => script('Types', 'typecheck.mjs'),
];
async function runWaiting() {
  while (waiting.length > 0) await waiting.shift()();
}

await Promise.all(Array.from({ length: availableParallelism() }, runWaiting));
console.log(failed.length > 0 ? `\nFailed: ${failed.join(', ')}` : '\nAll passed.');
process.exitCode = failed.length > 0 ? 1 : 0;
