/** Each string, so that it is stepped over; each bare word or number; and each comma that ends a list or an object. */
const TOKENS = /"(?:[^"\\]|\\.)*"|[\w.+#()-]+|,(?=\s*[\]}])/g;

/** What printf, Arduino's print and MicroPython's repr write where JSON has another spelling or none. */
const NEARLY_JSON =
  /^([+-]?(nan(\(\w*\))?|inf(inity)?|ovf)|true|false|0x[\da-f]+|\+[\d.]+|-?0\d[\d.]*|-?\.\d+|-?\d+\.)$/i;

function mend(token: string): string {
  if (token === ',') return '';
  if (/^(none|null)$/i.test(token)) return 'null';
  // As text it reaches the schemas, which read it or say why not.
  return NEARLY_JSON.test(token) && token !== 'true' && token !== 'false' ? `"${token}"` : token;
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Undefined if it is not JSON, even allowing for how firmware prints numbers and switches. */
export const parseJson = (text: string): unknown => parse(text) ?? parse(text.replace(TOKENS, mend));
