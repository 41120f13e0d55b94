/** In display order. `upcoming` is neither done nor due now: its time has not come, or the restaurant is closed. */
export const DUE_STATUSES = ['overdue', 'due', 'upcoming', 'done'] as const;
export type DueStatus = (typeof DUE_STATUSES)[number];

export function isDueNow(status: DueStatus): boolean {
  return status === 'due' || status === 'overdue';
}
