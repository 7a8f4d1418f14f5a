import { installPackages, tool } from './toolbox.mjs';

installPackages();
// Expo stops watching files when CI is set.
tool('expo', ['start', '--web', '--localhost', ...process.argv.slice(2)], { CI: 'false' });
