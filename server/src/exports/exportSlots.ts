import { ApiError } from '../http/ApiError';

/** Each export runs one query at a time, so these leave part of the connection pool to other requests. */
const MAX_EXPORT_COUNT = 6;
export const MAX_EXPORT_COUNT_PER_RESTAURANT = 4;
const RETRY_AFTER_SECONDS = 10;

interface ExportSlots {
  /** Returns the function that releases the slot. Throws `export_busy` when none is free. */
  acquireSlot(restaurantId: string): () => void;
}

/** Bounds the concurrent exports of one server instance. */
export function createExportSlots(): ExportSlots {
  const usedSlots = new Set<{ restaurantId: string }>();
  return {
    acquireSlot(restaurantId) {
      const restaurantSlotCount = [...usedSlots].filter(
        slot => slot.restaurantId === restaurantId,
      ).length;
      if (
        usedSlots.size >= MAX_EXPORT_COUNT ||
        restaurantSlotCount >= MAX_EXPORT_COUNT_PER_RESTAURANT
      ) {
        throw new ApiError(
          'export_busy',
          `at most ${MAX_EXPORT_COUNT} exports run at once, and ${MAX_EXPORT_COUNT_PER_RESTAURANT} per restaurant`,
          { 'retry-after': String(RETRY_AFTER_SECONDS) },
        );
      }
      const slot = { restaurantId };
      usedSlots.add(slot);
      return () => usedSlots.delete(slot);
    },
  };
}
