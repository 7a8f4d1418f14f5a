import { printable } from '../../src/motor/wording/format';

test.each([
  ['a\u0000b\nc\u0085', 'a\\x00b\\x0ac\\x85'],
  ['one\u2028two\u2029', 'one\\u2028two\\u2029'],
  ['\u202eevil\u202c \u2066x\u2069 \u200f\u061c', '\\u202eevil\\u202c \\u2066x\\u2069 \\u200f\\u061c'],
  ['Serre n° 2, שלום', 'Serre n° 2, שלום'],
])('text from a motor stays on one line and in order: %j', (text, shown) => {
  expect(printable(text)).toBe(shown);
});
