import path from 'node:path';

import { exportDemo } from './exportDemo.mjs';
import { bundleFile, HAS_COMPILER, PHONES } from './phoneBundles.mjs';
import { exportApp, installPackages, ROOT } from './toolbox.mjs';

installPackages();
const folder = exportApp('phones', PHONES, HAS_COMPILER ? [] : ['--no-bytecode']);
for (const platform of PHONES) console.log(`${platform}: ${path.relative(ROOT, bundleFile(platform, folder))}`);
console.log(`demo: ${path.relative(ROOT, exportDemo())}`);
