import {
  groupCorrections,
  type CorrectableRecord,
} from '@frimas/domain/corrections/resolveCorrections';
import type { Delivery } from '@frimas/domain/records/delivery';
import type { Dish, Ingredient } from '@frimas/domain/records/dish';
import { compareDeliveries } from '@frimas/domain/traceability/deliveryOrder';
import { listDistinctNames } from '@frimas/domain/traceability/searchKey';
import { sql } from 'kysely';
import type { ColumnEncoding } from './columns';
import { buildEntryCondition } from './entryRows';
import type { Database } from './schema';
import { selectRows } from './selectRows';

const RECENT_DELIVERY_COUNT = 100;

export interface DeliverySuggestions {
  /** Those of recent deliveries, newest first, then those of the menu. */
  suppliers: string[];
  /** The menu's ingredients, then the products of recent deliveries. */
  products: string[];
  /** Each supplier's products: those of the menu, then those of recent deliveries. */
  suppliedProducts: { supplier: string; products: string[] }[];
}

type RecentDelivery = CorrectableRecord &
  Pick<Delivery, 'date' | 'supplier' | 'lines'>;

const RECENT_DELIVERY_COLUMNS: Record<keyof RecentDelivery, ColumnEncoding> = {
  id: 'scalar',
  amendsId: 'scalar',
  amendmentReason: 'scalar',
  isVoid: 'boolean',
  createdAt: 'scalar',
  receivedAt: 'scalar',
  date: 'scalar',
  supplier: 'scalar',
  lines: 'json',
};

/** Returns the current values of the recent deliveries that are not void, newest first. */
async function listRecentDeliveries(
  database: Database,
): Promise<RecentDelivery[]> {
  const condition = buildEntryCondition(
    'delivery',
    sql`rowid IN (SELECT rowid FROM delivery ORDER BY date DESC LIMIT ${RECENT_DELIVERY_COUNT})`,
  );
  const rows = await selectRows<RecentDelivery>(
    database,
    'delivery',
    RECENT_DELIVERY_COLUMNS,
    sql`WHERE ${condition}`,
  );
  return groupCorrections(rows)
    .sort(compareDeliveries)
    .map(({ current }) => current)
    .filter(({ isVoid }) => !isVoid);
}

async function listMenuIngredients(database: Database): Promise<Ingredient[]> {
  const dishes = await selectRows<Pick<Dish, 'ingredients'>>(
    database,
    'dish',
    { ingredients: 'json' },
    sql`WHERE archived = 0`,
  );
  return dishes.flatMap(({ ingredients }) => ingredients);
}

export async function loadDeliverySuggestions(
  database: Database,
): Promise<DeliverySuggestions> {
  const deliveries = await listRecentDeliveries(database);
  const ingredients = await listMenuIngredients(database);
  const allProducts = new Set<string>();
  const productsBySupplier = new Map<string, Set<string>>();

  function addProduct(supplier: string, product: string): void {
    const products = productsBySupplier.get(supplier) ?? new Set();
    productsBySupplier.set(supplier, products.add(product));
    allProducts.add(product);
  }

  for (const { supplier, name } of ingredients) {
    addProduct(supplier, name);
  }
  for (const { supplier, lines } of deliveries) {
    lines.forEach(({ product }) => addProduct(supplier, product));
  }
  return {
    suppliers: listDistinctNames(
      [...deliveries, ...ingredients].map(({ supplier }) => supplier),
    ),
    products: listDistinctNames([...allProducts]),
    suppliedProducts: [...productsBySupplier].map(([supplier, products]) => ({
      supplier,
      products: [...products],
    })),
  };
}
