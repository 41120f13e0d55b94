import { getClientKey } from './clientKey';

test.each([
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2'],
  ['203.0.113.1', '::ffff:203.0.113.1'],
])('%s is the same client as %s', (first, second) => {
  expect(getClientKey(first)).toBe(getClientKey(second));
});

test.each([
  ['2001:db8:0:1::1', '2001:db8:0:2::1'],
  ['::ffff:203.0.113.1', '::ffff:203.0.113.2'],
])('%s is not the same client as %s', (first, second) => {
  expect(getClientKey(first)).not.toBe(getClientKey(second));
});
