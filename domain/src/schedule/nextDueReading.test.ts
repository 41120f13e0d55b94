import { createAppliance, CREATED_AT } from '../testing/factories';
import { createSnapshot } from '../testing/schedule';
import { computeAgenda } from './agenda';
import { findNextDueReading } from './nextDueReading';

test.each([
  [['a', 'b', 'c'], 'b', 'c'],
  [['a', 'b', 'c'], 'c', 'a'],
  [['a', 'b'], 'notDue', 'a'],
  [['a'], 'a', undefined],
])(
  'with %j due, the reading after %s is %s',
  (dueIds, applianceId, expected) => {
    const snapshot = createSnapshot({
      appliances: dueIds.map(id => createAppliance({ id })),
    });
    const { items } = computeAgenda(snapshot, Date.parse(CREATED_AT));

    expect(findNextDueReading(items, applianceId)?.appliance.id).toBe(expected);
  },
);
