import { memoize } from '../memoize';
import { getSearchKey } from './searchKey';

export interface Lot {
  product: string;
  supplier: string;
  lotOrOrigin: string;
}

/** The search keys of a product, its supplier and its lot. */
export type LotKeys = readonly string[];

export type LotKeysGetter = (lot: Lot) => LotKeys;

/** The returned function computes the key of each distinct text once. */
export function createLotKeysGetter(): LotKeysGetter {
  const getKey = memoize(getSearchKey);
  return ({ product, supplier, lotOrOrigin }) => [
    getKey(product),
    getKey(supplier),
    getKey(lotOrOrigin),
  ];
}
