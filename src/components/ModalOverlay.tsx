import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../theme/colors';
import { spacing } from '../theme/layout';

interface ModalOverlayProps {
  label: string;
  justifyContent: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/** The backdrop of `Dialog` and `BottomSheet`. A press on it, Android's back button and VoiceOver's escape gesture call `onClose`. */
export function ModalOverlay({
  label,
  justifyContent,
  onClose,
  children,
}: ModalOverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* An Android modal is a separate window, so it needs its own gesture root. */}
      <GestureHandlerRootView style={styles.backdrop}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            { justifyContent, paddingTop: insets.top + spacing.lg },
          ]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { flex: 1 },
});
