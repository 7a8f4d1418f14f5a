import { installPackages, tool } from './toolbox.mjs';

installPackages();
tool('tsc', ['--noEmit']);
tool('tsc', ['--noEmit', '--project', 'tools']);
