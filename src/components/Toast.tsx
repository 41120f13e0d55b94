import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../theme/colors';
import {
  ANIMATION_DURATION_MS,
  radii,
  shadows,
  sizes,
  spacing,
} from '../theme/layout';
import { Icon } from './Icon';
import { Text } from './Text';

type ToastTone = 'success' | 'warning' | 'danger';
type ShowToast = (message: string, tone?: ToastTone) => void;

const DURATIONS_MS = { success: 2000, warning: 3000, danger: 5000 };
const ICONS = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a short message over every screen. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) {
    throw new Error('useToast requires a ToastProvider');
  }
  return showToast;
}

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{
    message: string;
    tone: ToastTone;
  } | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    const timeoutId = setTimeout(
      () => setToast(null),
      DURATIONS_MS[toast.tone],
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.overlay, { top: insets.top + spacing.xs }]}>
          <Animated.View
            role="status"
            entering={FadeInUp.duration(ANIMATION_DURATION_MS)}
            style={[styles.toast, { backgroundColor: colors[toast.tone] }]}
          >
            <Icon name={ICONS[toast.tone]} color="onPrimary" />
            <Text
              variant="detailStrong"
              color="onPrimary"
              style={styles.message}
            >
              {toast.message}
            </Text>
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...shadows.raised,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  message: { flex: 1 },
});
