import { readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { exportApp } from './toolbox.mjs';

/**
 * Exports the web demo so that it runs from any folder of any static server. Expo writes addresses from the server's
 * root, and puts fonts under a folder called node_modules, which some hosts refuse to serve.
 */
export function exportDemo() {
  const folder = exportApp('demo', ['web']);
  renameSync(path.join(folder, 'assets', 'node_modules'), path.join(folder, 'assets', 'packages'));
  for (const file of readdirSync(folder, { recursive: true }).filter((each) => /\.(html|js)$/.test(each))) {
    const text = readFileSync(path.join(folder, file), 'utf8')
      .replaceAll('"/assets/node_modules/', '"./assets/packages/')
      .replace(/"\/(_expo\/static\/|favicon\.ico)/g, '"./$1');
    writeFileSync(path.join(folder, file), text);
  }
  return folder;
}
