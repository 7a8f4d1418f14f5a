/** The phones' production bundles, made in a release build's two steps: JavaScript, then Hermes bytecode. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { BUILD, exportApp, ROOT, run } from './toolbox.mjs';

export const PHONES = ['android', 'ios'];
/** A release build does not minify what it hands to the Hermes compiler. */
export const AS_JAVASCRIPT = ['--no-bytecode', '--no-minify', '--source-maps'];

const COMPILERS = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' };
/** The Hermes compiler is not published for Linux on Arm. */
export const HAS_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

/** The path of one phone's bundle in an export. */
export function bundleFile(platform, folder = path.join(BUILD, 'bundles')) {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(folder, 'metadata.json'), 'utf8'));
  return path.join(folder, fileMetadata[platform].bundle);
}

/** Writes build/bundles, which the tests and the benchmark run. */
export const exportPhones = (phones = PHONES) => exportApp('bundles', phones, AS_JAVASCRIPT);

/** Compiles an exported bundle, and gives the path of its bytecode. */
export function compile(platform) {
  const compiler = path.join(ROOT, 'node_modules', 'hermes-compiler', 'hermesc', COMPILERS[process.platform]);
  const file = path.join(BUILD, 'bundles', `${platform}.hbc`);
  // Asking for a source map keeps the debugging tables out of the bytecode, as both release builds do.
  run(compiler, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', file, bundleFile(platform)]);
  return file;
}
