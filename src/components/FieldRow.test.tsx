import { render, screen } from '@testing-library/react-native';
import { Dimensions, TextInput } from 'react-native';
import { FieldRow } from './FieldRow';

function renderRow(fontScale: number) {
  Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale } });
  render(
    <FieldRow>
      <TextInput />
      <TextInput />
    </FieldRow>,
  );
}

test('the fields share a row at the default font size', () => {
  renderRow(1);

  expect(screen.root).toHaveStyle({ flexDirection: 'row' });
});

test('the fields stack at 200 % font size', () => {
  renderRow(2);

  expect(screen.root).not.toHaveStyle({ flexDirection: 'row' });
});
