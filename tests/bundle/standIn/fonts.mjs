/** The widths and heights of letters, from the font files that ship with the app. */
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const SYSTEM_FONT = 'Roboto_400Regular';
const PACKAGES = { Roboto: 'roboto', SpaceMono: 'space-mono' };
const ICONS = { widthOf: () => 1, lineHeight: 1 };

/** The glyph of each character, from a TrueType character map of format 4. */
function readGlyphs(map) {
  const glyphs = new Map();
  const columnBytes = map.readUInt16BE(6);
  for (let at = 0; at < columnBytes; at += 2) {
    const last = map.readUInt16BE(14 + at);
    const [first, delta, offset] = [1, 2, 3].map((column) => map.readUInt16BE(16 + column * columnBytes + at));
    for (let code = first; code <= last && code < 0xffff; code++) {
      const glyph = offset === 0 ? code : map.readUInt16BE(16 + 3 * columnBytes + at + offset + 2 * (code - first));
      glyphs.set(code, (glyph + delta) & 0xffff);
    }
  }
  return glyphs;
}

/** Sizes are shares of the font size. A character that the font lacks is taken to be square. */
function readFont(file) {
  const bytes = readFileSync(file);
  const table = (name) => bytes.subarray(bytes.readUInt32BE(bytes.indexOf(name) + 8));
  const [head, header, metrics, maps] = ['head', 'hhea', 'hmtx', 'cmap'].map(table);
  const unitsPerEm = head.readUInt16BE(18);
  const lastMetric = header.readUInt16BE(34) - 1;
  const eachMap = Array.from({ length: maps.readUInt16BE(2) }, (_, i) => maps.subarray(maps.readUInt32BE(8 + 8 * i)));
  const glyphs = readGlyphs(eachMap.find((map) => map.readUInt16BE(0) === 4));
  return {
    lineHeight: (header.readInt16BE(4) - header.readInt16BE(6)) / unitsPerEm,
    widthOf(character) {
      const glyph = glyphs.get(character.codePointAt(0));
      return glyph ? metrics.readUInt16BE(4 * Math.min(glyph, lastMetric)) / unitsPerEm : 1;
    },
  };
}

const fonts = new Map([['material-community', ICONS]]);

/** Any family that the app does not ship is measured as Roboto. */
export function fontOf(family = SYSTEM_FONT) {
  if (!fonts.has(family)) {
    const [name, weight] = family.split('_');
    const file = Object.hasOwn(PACKAGES, name) && `@expo-google-fonts/${PACKAGES[name]}/${weight}/${family}.ttf`;
    fonts.set(family, file ? readFont(require.resolve(file)) : fontOf(SYSTEM_FONT));
  }
  return fonts.get(family);
}
