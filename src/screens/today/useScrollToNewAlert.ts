import { useFocusEffect } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type RefObject } from 'react';

/** Returns the ref of a list that scrolls to the top when `alertCount` has grown and its screen has focus. */
export function useScrollToNewAlert<Row>(
  alertCount: number,
): RefObject<FlashListRef<Row> | null> {
  const listRef = useRef<FlashListRef<Row>>(null);
  const previousCount = useRef(alertCount);

  useFocusEffect(
    useCallback(() => {
      if (alertCount > previousCount.current) {
        listRef.current?.scrollToTop();
      }
      previousCount.current = alertCount;
    }, [alertCount]),
  );
  return listRef;
}
