import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, View, type ViewProps } from 'react-native';

/** Returns the window coordinate of the keyboard's top edge, or `undefined` while it is hidden. */
function useKeyboardTopY(): number | undefined {
  const [metrics, setMetrics] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics() : undefined,
  );

  useEffect(() => {
    // Only iOS emits the `keyboardWill` events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', event => {
        Keyboard.scheduleLayoutAnimation(event);
        setMetrics(event.endCoordinates);
      }),
      Keyboard.addListener('keyboardWillHide', event => {
        Keyboard.scheduleLayoutAnimation(event);
        setMetrics(undefined);
      }),
      Keyboard.addListener('keyboardDidShow', event =>
        setMetrics(event.endCoordinates),
      ),
      Keyboard.addListener('keyboardDidHide', () => setMetrics(undefined)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // With "Prefer Cross-Fade Transitions" on, iOS reports 0 for a keyboard that covers nothing.
  return metrics?.screenY || undefined;
}

interface KeyboardAwareViewProps extends Pick<ViewProps, 'children' | 'style'> {
  /** The safe-area padding under `children`, which the keyboard may cover. */
  bottomInset: number;
}

/**
 * Pads `children` clear of the keyboard. It must start at the top of the window. React Native's
 * `KeyboardAvoidingView` ignores a keyboard that is already open, as when one form replaces another.
 */
export function KeyboardAwareView({
  bottomInset,
  style,
  children,
}: KeyboardAwareViewProps): ReactElement {
  const [height, setHeight] = useState(0);
  const keyboardTopY = useKeyboardTopY() ?? height;
  const paddingBottom = Math.max(0, height - bottomInset - keyboardTopY);
  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[style, { paddingBottom }]}
    >
      {children}
    </View>
  );
}
