import path from 'node:path';

import { exportDemo } from './exportDemo.mjs';
import { bundleFile, compile, exportPhones, HAS_COMPILER, PHONES } from './phoneBundles.mjs';
import { installPackages, ROOT } from './toolbox.mjs';

installPackages();
exportPhones();
for (const platform of PHONES) {
  console.log(`${platform}: ${path.relative(ROOT, HAS_COMPILER ? compile(platform) : bundleFile(platform))}`);
}
console.log(`demo: ${path.relative(ROOT, exportDemo())}`);
