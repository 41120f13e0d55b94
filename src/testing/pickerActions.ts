import { act, screen } from '@testing-library/react-native';
import type { renderApp } from './renderApp';
import type { TestDevice } from './testDevice';

/** Opens the date or time field named by `label` and confirms `value`, ignoring the picker's limits. */
export async function pickValue(
  user: Awaited<ReturnType<typeof renderApp>>,
  device: TestDevice,
  label: RegExp,
  value: string,
) {
  await user.press(await screen.findByLabelText(label));
  const picker = screen.UNSAFE_getByType(device.services.DatePicker);
  await act(async () => picker.props.onConfirm(value));
}
