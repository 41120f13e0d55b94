const FORMULA_PATTERN = /^[\s=+\-@＝＋－＠]/;
const NUMBER_OR_DATE_PATTERN = /^(?=.*\d)[\d\s.,:/%$()+\-eE]+$/s;

/** Prefixes an apostrophe to text that a spreadsheet would run as a formula, or convert as it does `007` and `1/2`. */
export function escapeCellText(text: string): string {
  return FORMULA_PATTERN.test(text) || NUMBER_OR_DATE_PATTERN.test(text)
    ? `'${text}`
    : text;
}
