import { findBrowser } from './browser.mjs';
import { packageAll } from './packageAll.mjs';
import { installPackages, tool } from './toolbox.mjs';

installPackages();
await findBrowser();
tool('eslint', ['--max-warnings', '0', '.']);
tool('prettier', ['--check', '.']);
tool('tsc', ['--noEmit']);
tool('jest', []);
packageAll();
tool('playwright', ['test']);
