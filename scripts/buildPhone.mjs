/** Builds the app, or its demo, from a newly generated native project, and installs it on a connected phone. */
import { rmSync } from 'node:fs';
import path from 'node:path';

import { installPackages, ROOT, tool } from './toolbox.mjs';

const RELEASE_ARGS = { android: ['--variant', 'release'], ios: ['--configuration', 'Release'] };
const FLAGS = ['--demo', '--dev'];

function refuse(reason) {
  console.error(reason);
  process.exit(1);
}

const [platform, ...flags] = process.argv.slice(2);
if (!Object.hasOwn(RELEASE_ARGS, platform) || flags.some((flag) => !FLAGS.includes(flag))) {
  refuse('Usage: npm run android|ios [-- --demo] [--dev]');
}
if (platform === 'ios' && /\s/.test(ROOT)) {
  refuse(`An iOS build cannot run from a path with a space. Move the project out of "${ROOT}".`);
}

// Without the "--" before it, npm keeps the flag and passes it on as a variable.
const isDemo = flags.includes('--demo') || process.env.npm_config_demo === 'true';
// Set either way, so that a value left in the shell or in a .env file decides nothing.
const env = { MOTOR_DEMO: isDemo ? '1' : '0' };
console.log(`Building ${isDemo ? 'the demo, with simulated motors,' : 'the real app'} for ${platform}.`);

installPackages();
// An old project holds the last build's app id, and Gradle would reuse its bundle.
rmSync(path.join(ROOT, platform), { recursive: true, force: true });
tool('expo', ['prebuild', '--platform', platform, '--no-install'], env);
tool('expo', [`run:${platform}`, '--device', ...(flags.includes('--dev') ? [] : RELEASE_ARGS[platform])], env);
