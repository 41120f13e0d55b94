import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { KeyboardAwareView } from './KeyboardAwareView';

function emitKeyboardEvent(eventName: string, screenY = 640) {
  act(() =>
    DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY } }),
  );
}

function renderView() {
  render(<KeyboardAwareView bottomInset={16} />);
  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { height: 640 } },
  });
}

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

test.each(['keyboardWillShow', 'keyboardDidShow'])(
  '%s adds the overlap above the bottom inset as padding',
  eventName => {
    renderView();

    emitKeyboardEvent(eventName, 400);

    expect(screen.root).toHaveStyle({ paddingBottom: 224 });
  },
);

test.each(['keyboardWillHide', 'keyboardDidHide'])(
  '%s removes the padding',
  eventName => {
    renderView();
    emitKeyboardEvent('keyboardDidShow', 400);

    emitKeyboardEvent(eventName);

    expect(screen.root).toHaveStyle({ paddingBottom: 0 });
  },
);

test('a view that replaces another under an open keyboard is padded', () => {
  renderView();
  emitKeyboardEvent('keyboardDidShow', 400);
  screen.unmount();

  renderView();

  expect(screen.root).toHaveStyle({ paddingBottom: 224 });
});

test('a screenY of 0 adds no padding', () => {
  renderView();

  emitKeyboardEvent('keyboardWillShow', 0);

  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});
