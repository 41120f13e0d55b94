import type {
  DeliveryResult,
  DishResult,
  RecallResults,
} from '@frimas/domain/traceability/searchRecall';
import type { LocalRecord } from '../../database/schema';
import type { recallFr } from '../../i18n/fr/recall';

type SectionName = keyof typeof recallFr.sections;

type ItemRow =
  | { kind: 'dish'; key: string; result: DishResult<LocalRecord<'dish'>> }
  | { kind: 'delivery'; key: string; result: DeliveryResult };

export type ResultRow =
  | ItemRow
  | { kind: 'section'; key: SectionName; itemCount: number }
  | { kind: 'noMatch' | 'scope'; key: string };

function createSection(key: SectionName, rows: ItemRow[]): ResultRow[] {
  return rows.length === 0
    ? []
    : [{ kind: 'section', key, itemCount: rows.length }, ...rows];
}

function createDeliveryRow(result: DeliveryResult): ItemRow {
  return { kind: 'delivery', key: result.delivery.id, result };
}

function isMatch({ result }: ItemRow): boolean {
  return result.reason === 'match';
}

function isPossible(row: ItemRow): boolean {
  return !isMatch(row);
}

/** Lists the matches, or a warning if there is none, then what may be affected. */
export function listResultRows(
  results: RecallResults<LocalRecord<'dish'>>,
): ResultRow[] {
  const dishRows = results.dishes.map((result): ItemRow => ({
    kind: 'dish',
    key: result.dish.id,
    result,
  }));
  const deliveryRows = results.deliveries.map(createDeliveryRow);
  const matchRows = [
    ...createSection('dishes', dishRows.filter(isMatch)),
    ...createSection('deliveries', deliveryRows.filter(isMatch)),
  ];
  const noMatchRow: ResultRow = { kind: 'noMatch', key: 'noMatch' };
  return [
    ...(matchRows.length > 0 ? matchRows : [noMatchRow]),
    ...createSection('possibleDishes', dishRows.filter(isPossible)),
    ...createSection('possibleDeliveries', deliveryRows.filter(isPossible)),
    ...createSection(
      'unverifiedDeliveries',
      results.unverifiedDeliveries.map(createDeliveryRow),
    ),
    { kind: 'scope', key: 'scope' },
  ];
}
