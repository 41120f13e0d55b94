import type { Change } from '@frimas/domain/records/entities';
import * as factories from '@frimas/domain/testing/factories';
import { formatChangeTitle, formatChangeType } from './describeChange';

const NAMES_BY_ID = {
  [factories.APPLIANCE_ID]: 'Walk-in',
  [factories.TASK_ID]: 'Sanitize counters',
};

test.each([
  [
    'reading',
    'Walk-in · −18.5\u00a0°C',
    factories.createReading({ valueC: -18.5 }),
  ],
  ['taskCompletion', 'Sanitize counters', factories.createTaskCompletion()],
  ['dish', 'Poutine', factories.createDish({ name: 'Poutine' })],
  ['member', 'Marie', factories.createMember({ displayName: 'Marie' })],
  [
    'menuPublication',
    'Menu unpublished',
    factories.createMenuPublication({ menuPublished: false }),
  ],
  ['delivery', 'Dairy', factories.createDelivery({ supplier: 'Dairy' })],
  [
    'lotAssignment',
    'Peanuts · L-2231',
    factories.createLotAssignment({
      ingredientName: 'Peanuts',
      lotOrOrigin: 'L-2231',
    }),
  ],
])('the title of a %s is "%s"', (entityType, expected, record) => {
  expect(
    formatChangeTitle({ entityType, record } as Change, NAMES_BY_ID, 'en'),
  ).toBe(expected);
});

test('a record with amendsId is labelled as a correction', () => {
  const record = factories.createReading({
    amendsId: factories.createReading().id,
  });

  expect(formatChangeType({ entityType: 'reading', record }, 'en')).toBe(
    'Reading (correction)',
  );
});
