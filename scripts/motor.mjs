import { installPackages, runTypeScript } from './toolbox.mjs';

installPackages();
runTypeScript('tools/motor/main.ts');
