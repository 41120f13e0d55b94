import { createMember } from '../testing/factories';
import { getNameAtReceipt } from './memberNames';

const member = createMember({
  displayName: 'Samuel Roy',
  previousNames: [
    { displayName: 'Sam', endedAt: '2027-03-01T14:00:00.000Z' },
    { displayName: 'Samuel', endedAt: '2027-04-01T14:00:00.000Z' },
  ],
});

test.each([
  ['2027-02-01T14:00:00.000Z', 'Sam'],
  ['2027-03-01T14:00:00.000Z', 'Sam'],
  ['2027-03-01T14:00:00.001Z', 'Samuel'],
  ['2027-05-01T14:00:00.000Z', 'Samuel Roy'],
  [null, 'Samuel Roy'],
])('the name for receivedAt %s is %s', (receivedAt, expectedName) => {
  expect(getNameAtReceipt(member, receivedAt)).toBe(expectedName);
});
