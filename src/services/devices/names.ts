/** Line breaks and other control characters. */
const CONTROLS = /[\u0001-\u001f\u007f-\u009f\u2028\u2029]+/g;
/** NUL, direction overrides, zero-width spaces, and the mark left by padding or a cut that is not valid UTF-8. */
const INVISIBLES = /[\u0000\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\ufffd]/g;
const SHORT_ID_LENGTH = 4;

/** Spaces, and characters that draw nothing by themselves: joiners, fillers, combining marks and the blank Braille cell. */
const NOTHING_TO_SEE = /^[\s\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]*$/u;

/** Text as one printable line. It is empty if there would be nothing to see. */
export function printable(text: string): string {
  const line = text.replace(INVISIBLES, '').replace(CONTROLS, ' ').trim();
  return NOTHING_TO_SEE.test(line) ? '' : line;
}

/** A name from a motor, or null if it has none. Firmware ends a name with NUL, and what follows is leftover memory. */
export const motorName = (sent: string | null | undefined) => printable(sent?.split('\0', 1)[0] ?? '') || null;

/** An advertisement may have no room for the name, or only for its start. Neither replaces a known name. */
export const fullerName = (known: string | null, heard: string | null) =>
  !heard || known?.startsWith(heard) ? known : heard;

/** The end of an id, which tells two motors of one name apart. */
export const shortId = (id: string, length = SHORT_ID_LENGTH) => id.replace(/[^0-9a-z]/gi, '').slice(-length);

export const nameOrId = (id: string, name: string | null | undefined) => name || `Motor ${shortId(id)}`;

/** Each motor's name by its id. Names that would read alike get as much of the id as it takes to differ. */
export function distinctNames(motors: readonly { id: string; nickname: string }[]): Map<string, string> {
  const names = new Map(motors.map(({ id, nickname }) => [id, nickname]));
  const asRead = (id: string) => names.get(id)?.toLowerCase().replace(/\s+/g, ' ');
  let alike = motors;
  for (const length of [SHORT_ID_LENGTH, 8, Infinity]) {
    const uses = new Map<string | undefined, number>();
    for (const { id } of alike) uses.set(asRead(id), (uses.get(asRead(id)) ?? 0) + 1);
    alike = alike.filter(({ id }) => uses.get(asRead(id)) !== 1);
    for (const { id, nickname } of alike) names.set(id, `${nickname} (${shortId(id, length)})`);
  }
  return names;
}
