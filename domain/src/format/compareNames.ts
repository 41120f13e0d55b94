const nameCollator = new Intl.Collator('fr', { numeric: true });

/** Orders alphabetically, with `Frigo 2` before `Frigo 10`. */
export function compareNames(first: string, second: string): number {
  return nameCollator.compare(first, second);
}
