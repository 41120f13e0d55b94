import type { Change, EntityType } from '../records/entities';
import type { Member } from '../records/member';
import { OWNER, STAFF } from '../testing/decideTestPush';
import {
  APPLIANCE_ID,
  createAppliance,
  createCleaningTask,
  createDelivery,
  createDish,
  createLotAssignment,
  createMaintenanceEvent,
  createMember,
  createMenuPublication,
  createReading,
  createRestaurant,
  createTaskCompletion,
} from '../testing/factories';
import { checkPermission } from './checkPermission';
import type { Actor } from './pushContext';

function isAllowed(
  actor: Actor,
  entityType: EntityType,
  record: Change['record'],
  storedMember?: Member,
) {
  const findChange = (): Change | undefined =>
    storedMember && { entityType: 'member', record: storedMember };
  return (
    checkPermission({ entityType, record } as Change, { actor, findChange }) ===
    null
  );
}

test.each([
  ['restaurant', createRestaurant()],
  ['appliance', createAppliance()],
  ['cleaningTask', createCleaningTask()],
  ['dish', createDish()],
  ['menuPublication', createMenuPublication()],
  ['lotAssignment', createLotAssignment({ assignedBy: STAFF.userId })],
] as const)('staff cannot push a %s', (entityType, record) => {
  expect(isAllowed(STAFF, entityType, record)).toBe(false);
});

test.each([
  ['reading', createReading()],
  ['taskCompletion', createTaskCompletion()],
  ['maintenanceEvent', createMaintenanceEvent()],
  ['delivery', createDelivery()],
  ['member', createMember()],
] as const)('staff can push a %s', (entityType, record) => {
  expect(isAllowed(STAFF, entityType, record)).toBe(true);
});

test('staff cannot schedule maintenance', () => {
  expect(
    isAllowed(
      STAFF,
      'maintenanceEvent',
      createMaintenanceEvent({ kind: 'scheduled' }),
    ),
  ).toBe(false);
});

test('staff can push the reading of a name-only member', () => {
  const member = createMember({ isNameOnly: true });

  expect(
    isAllowed(STAFF, 'reading', createReading({ takenBy: member.id }), member),
  ).toBe(true);
});

test('staff cannot push the reading of another account', () => {
  const member = createMember({ isNameOnly: false });

  expect(
    isAllowed(STAFF, 'reading', createReading({ takenBy: member.id }), member),
  ).toBe(false);
});

test('an owner can push the reading of another account', () => {
  expect(isAllowed(OWNER, 'reading', createReading())).toBe(true);
});

test('a push cannot create an owner', () => {
  expect(isAllowed(STAFF, 'member', createMember({ role: 'owner' }))).toBe(
    false,
  );
});

test('an owner cannot publish under another restaurant id', () => {
  expect(
    isAllowed(
      OWNER,
      'menuPublication',
      createMenuPublication({ id: APPLIANCE_ID }),
    ),
  ).toBe(false);
});
