import { advertisesService } from '../../src/motor/protocol/identity';
import { shortUuid, typedUuid } from '../../src/motor/protocol/uuid';

const SHORT_IN_FULL = '0000ffe0-0000-1000-8000-00805f9b34fb';
const LONG = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';

test.each([
  ['FFE0', SHORT_IN_FULL],
  ['0xffe0', SHORT_IN_FULL],
  ['0000FFE0', SHORT_IN_FULL],
  ['12AB34CD', '12ab34cd-0000-1000-8000-00805f9b34fb'],
  [LONG.toUpperCase(), LONG],
  [` ${LONG.replaceAll('-', '')} `, LONG],
])('"%s" is the UUID %s', (written, full) => {
  expect(typedUuid(written)).toBe(full);
  expect(advertisesService([written], full)).toBe(true);
  expect(advertisesService([full], written)).toBe(true);
  expect(advertisesService([written], 'ffe1')).toBe(false);
});

test.each(['', 'FFE', 'FFEO', LONG.slice(1)])('"%s" is refused as a UUID', (written) => {
  expect(() => typedUuid(written)).toThrow('is not a UUID');
});

test('only a 16-bit UUID has a short form', () => {
  expect([SHORT_IN_FULL, 'ae0', '12ab34cd', LONG].map(shortUuid)).toEqual([
    'ffe0',
    '0ae0',
    '12ab34cd-0000-1000-8000-00805f9b34fb',
    LONG,
  ]);
});
