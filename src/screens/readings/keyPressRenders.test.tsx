import { fireEvent, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { renderApp, type TestUser } from '../../testing/renderApp';
import { createOwnerDevice } from '../../testing/testDevice';
import { saveAppliance } from '../../testing/testRecords';

let user: TestUser;

beforeEach(async () => {
  const device = await createOwnerDevice();
  await saveAppliance(device, { name: 'Chambre froide' });
  user = await renderApp(device);
  await user.press(await screen.findByText('Chambre froide'));
  await screen.findByText('Nouveau relevé');
});

/** Counts the renders of every `View` and `Text` in the app, which are classes under Jest. */
function countKeyPressRenders(label: string): number {
  const spies = [View, Text].map(({ prototype }) =>
    jest.spyOn(prototype, 'render'),
  );
  fireEvent.press(screen.getByLabelText(label));
  const renderCount = spies.flatMap(spy => spy.mock.calls).length;
  spies.forEach(spy => spy.mockRestore());
  return renderCount;
}

test('the first key press renders at most 90 components', () => {
  expect(countKeyPressRenders('3')).toBeLessThanOrEqual(90);
});

test('a later key press renders only the value display', () => {
  countKeyPressRenders('3');

  expect(countKeyPressRenders('5')).toBe(7);
});
