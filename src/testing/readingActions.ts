import { screen, type userEvent } from '@testing-library/react-native';

const KEY_LABELS: Record<string, string> = {
  '-': 'Signe moins',
  ',': 'Virgule',
};

/** Presses one key of the app's keypad for each character of `text`. */
export async function typeTemperature(
  user: ReturnType<typeof userEvent.setup>,
  text: string,
) {
  for (const character of text) {
    await user.press(
      await screen.findByLabelText(KEY_LABELS[character] ?? character),
    );
  }
}
