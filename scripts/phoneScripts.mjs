/** The phones' production bundles as JavaScript: what a release build hands to the Hermes compiler. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { BUILD, exportApp } from './toolbox.mjs';

export const PHONES = ['android', 'ios'];
export const AS_SCRIPT = ['--no-bytecode', '--no-minify', '--source-maps'];
const NAME = 'phone-scripts';

export const exportPhoneScripts = (phones = PHONES, options) => exportApp(NAME, phones, AS_SCRIPT, options);

/** The path of one phone's bundle in an export. */
export function bundleFile(platform, folder = path.join(BUILD, NAME)) {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(folder, 'metadata.json'), 'utf8'));
  return path.join(folder, fileMetadata[platform].bundle);
}
