import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const ROOT = path.dirname(require.resolve('../../package.json'));

/** Stands in for scripts/toolbox.mjs. Prebuild, which only writes text files, really runs; the build is only noted. */
const standInToolbox = (folder) => `
  import { execFileSync } from 'node:child_process';
  import { writeFileSync } from 'node:fs';
  export const ROOT = ${JSON.stringify(folder)};
  export const installPackages = () => {};
  export function tool(name, args, extra) {
    const env = { ...process.env, ...extra };
    if (args[0] === 'prebuild' && args.includes('--no-install')) {
      execFileSync(process.execPath, [${JSON.stringify(require.resolve('expo/bin/cli'))}, ...args], { env });
    } else {
      writeFileSync('build.json', JSON.stringify({ command: [name, ...args].join(' '), demo: env.MOTOR_DEMO }));
    }
  }`;

/** What generates the native projects, in a folder of its own, so that an owner's android/ and ios/ are left alone. */
export function copyProject(prefix = 'project-') {
  const folder = mkdtempSync(path.join(tmpdir(), prefix));
  const at = (...file) => path.join(folder, ...file);
  const read = (...file) => readFileSync(at(...file), 'utf8');
  for (const entry of [
    'package.json',
    'app.json',
    'app.config.js',
    'plugins',
    'src/assets',
    'scripts/buildPhone.mjs',
  ]) {
    cpSync(path.join(ROOT, entry), at(entry), { recursive: true });
  }
  writeFileSync(at('scripts/toolbox.mjs'), standInToolbox(folder));
  symlinkSync(path.join(ROOT, 'node_modules'), at('node_modules'), 'junction');

  /** Gives the script's errors, and the build that it would have run. */
  function buildPhone(args, env = {}) {
    rmSync(at('build.json'), { force: true });
    const { status, stderr } = spawnSync(process.execPath, ['scripts/buildPhone.mjs', ...args], {
      cwd: folder,
      encoding: 'utf8',
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    });
    return { status, stderr, build: existsSync(at('build.json')) ? JSON.parse(read('build.json')) : null };
  }
  return { at, read, buildPhone, remove: () => rmSync(folder, { recursive: true }) };
}
