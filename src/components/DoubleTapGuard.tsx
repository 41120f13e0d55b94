import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Intercepts touches just after it mounts, so that the second tap of a double tap misses the newly shown buttons. */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setIsActive(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  return isActive ? (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
