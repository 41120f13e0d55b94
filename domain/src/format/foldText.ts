const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Returns `text` in a form that ignores case, accents, ligatures, apostrophe style and repeated spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARK_PATTERN, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}
