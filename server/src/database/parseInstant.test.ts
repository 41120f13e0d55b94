import { parseInstant } from './parseInstant';

test.each([
  ['2027-03-01 14:05:09+00', '2027-03-01T14:05:09.000Z'],
  ['2027-03-01 14:05:09.05+00', '2027-03-01T14:05:09.050Z'],
  ['2027-03-01 14:05:09.123456+00', '2027-03-01T14:05:09.123Z'],
  ['2027-03-01 21:05:09.5-05', '2027-03-02T02:05:09.500Z'],
])('%s is the instant %s', (text, expected) => {
  expect(parseInstant(text)).toBe(expected);
});
