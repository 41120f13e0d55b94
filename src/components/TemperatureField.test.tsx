import { render, screen, userEvent } from '@testing-library/react-native';
import { LocaleProvider } from '../i18n/LocaleProvider';
import { TemperatureField } from './TemperatureField';

test.each([
  ['18,5', '−18,5'],
  ['−18', '18'],
  ['-18', '18'],
  ['', '−'],
])('the sign key changes %j to %j', async (value, expected) => {
  const onChangeText = jest.fn();
  render(
    <LocaleProvider locale="en">
      <TemperatureField
        label="Maximum"
        value={value}
        onChangeText={onChangeText}
      />
    </LocaleProvider>,
  );

  await userEvent.press(
    screen.getByRole('button', { name: 'Change sign: Maximum' }),
  );

  expect(onChangeText).toHaveBeenCalledWith(expected);
});
