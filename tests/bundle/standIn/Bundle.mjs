import { readFileSync } from 'node:fs';
import { SourceMap } from 'node:module';
import vm from 'node:vm';

export const BUNDLE_NAME = 'app.bundle';

/** An exported bundle. It is compiled once for all its launches, as a phone's is compiled when the app is built. */
export class Bundle {
  #map;

  constructor(os, file) {
    this.os = os;
    this.file = file;
    this.script = new vm.Script(readFileSync(file, 'utf8'), { filename: BUNDLE_NAME });
  }

  /** The source file and line of a place in the bundle, whose line and column count from 0. */
  sourceOf(line, column) {
    this.#map ??= new SourceMap(JSON.parse(readFileSync(`${this.file}.map`, 'utf8')));
    const found = this.#map.findEntry(line, column);
    // The line that opens a module belongs to no source, so it takes the next line's.
    const { originalSource = '', originalLine = 0 } = found.originalSource
      ? found
      : this.#map.findEntry(line + 1, Infinity);
    return `${originalSource.replace(/^.*node_modules\/|^\//, '')}:${originalLine + 1}`;
  }

  /** Rewrites the places in a stack trace. */
  withSources(text) {
    return text.replace(new RegExp(`${BUNDLE_NAME}:(\\d+):(\\d+)`, 'g'), (_, line, column) =>
      this.sourceOf(line - 1, Number(column)),
    );
  }
}
