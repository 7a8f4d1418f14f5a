const SHORT_FORMS: Record<string, string> = { '\n': '\\n', '\r': '\\r', '\0': '\\0' };

/** Spells out control characters, so that a device's text shows whole and cannot drive the terminal. */
export const printable = (text: string) =>
  text.replace(
    /\p{Cc}/gu,
    (control) => SHORT_FORMS[control] ?? `\\x${control.charCodeAt(0).toString(16).padStart(2, '0')}`,
  );
