/** What Bluetooth adds to a 16-bit or 32-bit UUID to make it a full one. */
const BLUETOOTH_BASE = '00001000800000805f9b34fb';

const digitsOf = (written: string) => written.trim().toLowerCase().replace(/^0x|-/g, '');

/** A UUID as phones give it: 128 bits, in lower case, with dashes. It may come in either case, short or long. */
export function fullUuid(written: string): string {
  const digits = digitsOf(written);
  const all = digits.length > 8 ? digits : digits.padStart(8, '0') + BLUETOOTH_BASE;
  return all.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** For a UUID that a person typed, where a slip would otherwise show only as a motor that is never found. */
export function typedUuid(written: string): string {
  if (/^([\da-f]{4}|[\da-f]{8}|[\da-f]{32})$/.test(digitsOf(written))) return fullUuid(written);
  throw new Error(`"${written}" is not a UUID, which has 4, 8 or 32 hexadecimal digits.`);
}

/** Four digits for a 16-bit UUID, and otherwise the full form. */
export function shortUuid(written: string): string {
  const full = fullUuid(written);
  return full === fullUuid(full.slice(4, 8)) ? full.slice(4, 8) : full;
}
