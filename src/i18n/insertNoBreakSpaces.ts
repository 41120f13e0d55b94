export interface Catalog {
  [key: string]: string | Catalog;
}

const NO_BREAK_SPACE = '\u00a0';

/** Returns `catalog` with the no-break spaces of Quebec French: after `«`, and before `:`, `»`, `%` and `°`. */
export function insertNoBreakSpaces(catalog: Catalog): Catalog {
  return Object.fromEntries(
    Object.entries(catalog).map(([key, value]) => [
      key,
      typeof value === 'string'
        ? value
            .replace(/ (?=[:»%°])/g, NO_BREAK_SPACE)
            .replace(/« /g, `«${NO_BREAK_SPACE}`)
        : insertNoBreakSpaces(value),
    ]),
  );
}
