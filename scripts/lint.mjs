import { installPackages, tool } from './toolbox.mjs';

const named = process.argv.slice(2);
const paths = named.length > 0 ? named : ['.'];

installPackages();
tool('eslint', ['--max-warnings', '0', '--no-warn-ignored', ...paths]);
tool('prettier', ['--check', '--ignore-unknown', ...paths]);
