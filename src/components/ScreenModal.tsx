import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAnnouncement } from './useAnnouncement';

interface ModalLayer {
  label: string;
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

interface ModalHost {
  setNestedLayer: (layer: ModalLayer | null) => void;
  setIsPickerOpen: (isOpen: boolean) => void;
}

/** `null` outside a `ScreenModal`. */
export const ModalHostContext = createContext<ModalHost | null>(null);

/**
 * Covers the window with `children` while its screen has focus. One that is inside another shares
 * its native `Modal`: when two unmount together, iOS can leave the lower one blocking every touch.
 */
export function ScreenModal(layer: ModalLayer): ReactElement {
  const host = useContext(ModalHostContext);
  return host ? (
    <NestedModal host={host} layer={layer} />
  ) : (
    <HostModal layer={layer} />
  );
}

function HostModal({ layer }: { layer: ModalLayer }): ReactElement | null {
  const isFocused = useIsFocused();
  const [nestedLayer, setNestedLayer] = useState<ModalLayer | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const host = useMemo(() => ({ setNestedLayer, setIsPickerOpen }), []);
  const topLayer = nestedLayer ?? layer;

  // Under the native date picker, iOS would dismiss the picker instead of this modal.
  if (!isFocused && !isPickerOpen) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={topLayer.label}
      onRequestClose={topLayer.onClose}
    >
      {/* An Android modal is a separate window, so it needs its own gesture root. */}
      <GestureHandlerRootView
        // A flattened view has no native view to receive the escape gesture.
        collapsable={false}
        onAccessibilityEscape={topLayer.onClose}
      >
        <View
          aria-hidden={nestedLayer !== null}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <ModalHostContext value={host}>{layer.children}</ModalHostContext>
        </View>
        {nestedLayer && (
          <View style={StyleSheet.absoluteFill}>{nestedLayer.children}</View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

function NestedModal({
  host,
  layer,
}: {
  host: ModalHost;
  layer: ModalLayer;
}): null {
  // A screen reader announces a new native modal, but not a new layer.
  useAnnouncement(layer.label);

  // An input in the covered layer would keep the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  useLayoutEffect(() => {
    host.setNestedLayer(layer);
    return () => host.setNestedLayer(null);
  }, [host, layer]);

  return null;
}
