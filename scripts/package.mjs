import path from 'node:path';

import { packageAll } from './packageAll.mjs';
import { installPackages, ROOT } from './toolbox.mjs';

installPackages();
const { phones, demo } = packageAll();
console.log();
for (const { platform, file } of phones) console.log(`${platform}: ${path.relative(ROOT, file)}`);
console.log(`demo: ${path.relative(ROOT, demo)}`);
