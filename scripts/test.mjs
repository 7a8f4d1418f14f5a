import { findBrowser } from './browser.mjs';
import { packageAll } from './packageAll.mjs';
import { installPackages, run, tool } from './toolbox.mjs';

installPackages();
await findBrowser();
run('node', ['scripts/lint.mjs']);
run('node', ['scripts/typecheck.mjs']);
tool('jest', []);
packageAll();
tool('playwright', ['test']);
