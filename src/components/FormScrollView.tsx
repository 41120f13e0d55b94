import {
  createContext,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

// Room for one line of hint or error, or a row of suggestions, under the input.
const INPUT_BOTTOM_MARGIN_PX = 64;

/** Where an `Input` stores its frame while it has focus. `null` outside a `FormScrollView`. */
export const FocusedInputContext = createContext<RefObject<View | null> | null>(
  null,
);

interface FormScrollViewProps extends Pick<
  ScrollViewProps,
  'alwaysBounceVertical' | 'contentContainerStyle' | 'refreshControl'
> {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A `ScrollView` that keeps the focused `Input` visible when the keyboard reduces its height. */
export function FormScrollView({
  ref,
  children,
  ...scrollViewProps
}: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const focusedInputRef = useRef<View>(null);
  const scrollOffsetY = useRef(0);
  useImperativeHandle(ref, () => scrollViewRef.current as ScrollView);

  function scrollToFocusedInput(): void {
    const scrollView = scrollViewRef.current;
    focusedInputRef.current?.measureInWindow(
      (_inputX, inputY, _inputWidth, inputHeight) => {
        scrollView
          ?.getNativeScrollRef()
          ?.measureInWindow((_x, viewportY, _width, viewportHeight) => {
            const overflowPx =
              inputY +
              inputHeight +
              INPUT_BOTTOM_MARGIN_PX -
              (viewportY + viewportHeight);
            // The input's top edge must stay inside the viewport.
            const distancePx = Math.min(overflowPx, inputY - viewportY);
            if (distancePx > 0) {
              scrollView.scrollTo({
                y: scrollOffsetY.current + distancePx,
                animated: false,
              });
            }
          });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => {
        scrollOffsetY.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={scrollToFocusedInput}
      {...scrollViewProps}
    >
      <FocusedInputContext value={focusedInputRef}>
        {children}
      </FocusedInputContext>
    </ScrollView>
  );
}
