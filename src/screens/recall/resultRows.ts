import type {
  DeliveryResult,
  DishResult,
} from '@frimas/domain/traceability/searchRecall';
import type { RecallPage } from '../../database/recallSearch';
import type { LocalRecord } from '../../database/schema';
import type { recallFr } from '../../i18n/fr/recall';

type SectionName = keyof typeof recallFr.sections;

type NoticeKind = 'noMatch' | 'olderMatches' | 'loadOlder' | 'scope';

type ItemRow =
  | { kind: 'dish'; key: string; result: DishResult<LocalRecord<'dish'>> }
  | { kind: 'delivery'; key: string; result: DeliveryResult };

export type ResultRow =
  | ItemRow
  | { kind: 'section'; key: SectionName; itemCount: number; isPartial: boolean }
  | { kind: NoticeKind; key: string };

function createSection(
  key: SectionName,
  rows: ItemRow[],
  isPartial = false,
): ResultRow[] {
  return rows.length === 0
    ? []
    : [{ kind: 'section', key, itemCount: rows.length, isPartial }, ...rows];
}

function createNotice(kind: NoticeKind, isShown = true): ResultRow[] {
  return isShown ? [{ kind, key: kind }] : [];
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
export function listResultRows(page: RecallPage): ResultRow[] {
  const { hasOlder } = page;
  const dishRows = page.dishes.map((result): ItemRow => ({
    kind: 'dish',
    key: result.dish.id,
    result,
  }));
  const deliveryRows = page.deliveries.map(createDeliveryRow);
  const matchRows = [
    ...createSection('dishes', dishRows.filter(isMatch)),
    ...createSection(
      'deliveries',
      deliveryRows.filter(isMatch),
      hasOlder.matches,
    ),
  ];
  return [
    ...createNotice('noMatch', matchRows.length === 0),
    ...createNotice('olderMatches', hasOlder.matches),
    ...matchRows,
    ...createSection('possibleDishes', dishRows.filter(isPossible)),
    ...createSection(
      'possibleDeliveries',
      deliveryRows.filter(isPossible),
      hasOlder.supplierDeliveries,
    ),
    ...createSection(
      'unverifiedDeliveries',
      page.unverifiedDeliveries.map(createDeliveryRow),
      hasOlder.unverifiedDeliveries,
    ),
    ...createNotice('loadOlder', Object.values(hasOlder).includes(true)),
    ...createNotice('scope'),
  ];
}
