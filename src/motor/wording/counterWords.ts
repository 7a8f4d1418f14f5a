import { longSeconds, seconds, withUnit } from './format';

const plain = (value: number | null | undefined) => withUnit(value, '');

/** Each counter's label, key and format, as the screen and the report show it. */
export const COUNTERS = [
  ['Total cycles', 'totalCycles', plain],
  ['Open cycles', 'openCycles', plain],
  ['Close cycles', 'closeCycles', plain],
  ['Last operation', 'lastOpDurationS', seconds],
  ['Total run time', 'totalRunS', longSeconds],
] as const;
