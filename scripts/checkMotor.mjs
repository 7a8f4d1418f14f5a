import { installPackages, runTypeScript } from './toolbox.mjs';

installPackages();
runTypeScript('tools/check/main.ts');
