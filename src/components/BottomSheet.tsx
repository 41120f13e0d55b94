import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { colors } from '../theme/colors';
import {
  ANIMATION_DURATION_MS,
  contentColumn,
  radii,
  sizes,
  spacing,
} from '../theme/layout';
import { DiscardChangesDialog } from './form/DiscardChangesDialog';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { ModalOverlay } from './ModalOverlay';
import { Text } from './Text';

const INITIAL_OFFSET_PX = 240;
const DRAG_ACTIVATION_PX = 10;
const DRAG_TO_CLOSE_PX = 80;

interface SheetContentProps {
  title: string;
  onClose: () => void;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

interface BottomSheetProps extends SheetContentProps {
  isVisible?: boolean;
  /** Asks for confirmation before the user closes the sheet. */
  isDirty?: boolean;
}

export function BottomSheet({
  isVisible = true,
  isDirty = false,
  onClose,
  children,
  ...contentProps
}: BottomSheetProps): ReactElement | null {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = isDirty ? () => setIsConfirmingDiscard(true) : onClose;

  function confirmDiscard(): void {
    setIsConfirmingDiscard(false);
    onClose();
  }

  if (!isVisible) {
    return null;
  }
  return (
    <ModalOverlay
      label={contentProps.title}
      justifyContent="flex-end"
      onClose={requestClose}
    >
      <SheetContent {...contentProps} onClose={requestClose}>
        {children}
        {isConfirmingDiscard && (
          <DiscardChangesDialog
            onConfirm={confirmDiscard}
            onCancel={() => setIsConfirmingDiscard(false)}
          />
        )}
      </SheetContent>
    </ModalOverlay>
  );
}

function SheetContent({
  title,
  onClose,
  footer,
  children,
}: SheetContentProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(INITIAL_OFFSET_PX);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));

  useEffect(() => {
    offsetY.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
  }, [offsetY]);

  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_ACTIVATION_PX,
    onUpdate: event => {
      'worklet';
      offsetY.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      offsetY.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
      if (event.translationY > DRAG_TO_CLOSE_PX) {
        scheduleOnRN(onClose);
      }
    },
  });

  return (
    <Animated.View
      style={[styles.sheet, { paddingBottom: insets.bottom }, offsetStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <Text
              role="heading"
              variant="title"
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t('common.close')}
              color="textSecondary"
              onPress={onClose}
            />
          </View>
        </View>
      </GestureDetector>
      <FormScrollView contentContainerStyle={styles.content}>
        {children}
      </FormScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radii.xxl,
    borderTopRightRadius: radii.xxl,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: sizes.gutter,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, padding: sizes.gutter, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
