export type KeypadKey =
  | `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}`
  | 'minus'
  | 'decimal'
  | 'backspace';

// A second decimal or a fourth digit is displayed and refused, rather than silently dropped.
const MAX_UNSIGNED_LENGTH = 6;

/** Returns `text`, which uses the ASCII minus and point, after a press of `key`. */
export function applyKey(text: string, key: KeypadKey): string {
  const sign = text.startsWith('-') ? '-' : '';
  const unsignedText = text.slice(sign.length);

  if (key === 'backspace') {
    return text.slice(0, -1);
  }
  if (key === 'minus') {
    return sign ? unsignedText : `-${text}`;
  }
  if (unsignedText.length >= MAX_UNSIGNED_LENGTH) {
    return text;
  }
  if (key === 'decimal') {
    return text.includes('.') ? text : `${sign}${unsignedText || '0'}.`;
  }
  return unsignedText === '0' ? sign + key : text + key;
}
