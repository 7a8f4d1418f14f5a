import path from 'node:path';

import { exportDemo } from './exportDemo.mjs';
import { bundleFile, HAS_COMPILER, PHONES } from './phoneBundles.mjs';
import { exportApp, installPackages, ROOT } from './toolbox.mjs';

installPackages();
// Asking for source maps keeps the debugging tables out of the bytecode, as a release build does.
const folder = exportApp('phones', PHONES, HAS_COMPILER ? ['--source-maps'] : ['--no-bytecode']);
for (const platform of PHONES) console.log(`${platform}: ${path.relative(ROOT, bundleFile(platform, folder))}`);
console.log(`demo: ${path.relative(ROOT, exportDemo())}`);
