/**
 * What Node or a browser has, and the Hermes of this React Native lacks, besides the iterator helpers. The linter
 * refuses these in the app, and the tests run the phone bundles without them.
 */
exports.MISSING_FROM_HERMES = [
  'Array.fromAsync',
  'Array.prototype.toSorted',
  'Atomics',
  'Intl.DisplayNames',
  'Intl.DurationFormat',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Iterator',
  'Map.groupBy',
  'Object.groupBy',
  'SharedArrayBuffer',
  'WebAssembly',
];
