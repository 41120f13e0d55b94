import { applyKey, type KeypadKey } from './keypadInput';

test.each([
  ['minus 1 8 decimal 5', '-18.5'],
  ['1 8 minus', '-18'],
  ['minus 4 minus', '4'],
  ['decimal 5', '0.5'],
  ['3 decimal decimal 5', '3.5'],
  ['0 4', '4'],
  ['3 5 backspace', '3'],
  ['1 2 3 4 5 6 7', '123456'],
])('the keys "%s" produce %s', (keys, expected) => {
  expect((keys.split(' ') as KeypadKey[]).reduce(applyKey, '')).toBe(expected);
});
