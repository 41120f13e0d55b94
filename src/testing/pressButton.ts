import { screen, userEvent } from '@testing-library/react-native';

export async function pressButton(label: string | RegExp) {
  await userEvent.press(await screen.findByLabelText(label));
}
