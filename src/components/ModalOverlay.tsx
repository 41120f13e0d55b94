import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../theme/colors';
import { spacing } from '../theme/layout';
import { KeyboardAwareView } from './KeyboardAwareView';
import { ScreenModal } from './ScreenModal';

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
    <ScreenModal label={label} onClose={onClose}>
      <KeyboardAwareView
        bottomInset={insets.bottom}
        style={[
          styles.backdrop,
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
      </KeyboardAwareView>
    </ScreenModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
});
