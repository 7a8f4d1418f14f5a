import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { exportDemo } from './exportDemo.mjs';
import { exportApp } from './toolbox.mjs';

const PHONES = ['android', 'ios'];

/** What went into one phone's bundle, from its source map, which is then removed. */
function inspect(folder, platform) {
  const { bundle } = JSON.parse(readFileSync(path.join(folder, 'metadata.json'), 'utf8')).fileMetadata[platform];
  const file = path.join(folder, bundle);
  const { sources } = JSON.parse(readFileSync(`${file}.map`, 'utf8'));
  rmSync(`${file}.map`);
  const has = (pattern) => sources.some((source) => pattern.test(source));
  return {
    platform,
    file,
    hasRadio: has(/BlePlxPort/),
    hasSimulator: has(/(^|\/)src\/(simulator|demo)\//),
    iconFonts: sources.filter((source) => /vector-icons.*\.ttf/.test(source)).length,
  };
}

/** Writes build/phones, and fails if a phone's bundle holds what it must not. */
export function packagePhones(options) {
  const folder = exportApp('phones', PHONES, ['--source-maps'], options);
  const phones = PHONES.map((platform) => inspect(folder, platform));
  const wrong = phones.find(({ hasRadio, hasSimulator, iconFonts }) => !hasRadio || hasSimulator || iconFonts !== 1);
  if (wrong)
    throw new Error(`A phone bundle needs the real radio, no simulator and one icon font: ${JSON.stringify(wrong)}`);
  return phones;
}

export const packageAll = () => ({ phones: packagePhones(), demo: exportDemo() });
