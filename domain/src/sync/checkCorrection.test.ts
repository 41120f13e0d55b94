import type { Change } from '../records/entities';
import type { Reading } from '../records/reading';
import { decideTestPush, OWNER, STAFF } from '../testing/decideTestPush';
import {
  APPLIANCE_ID,
  createAppliance,
  createReading,
  TASK_ID,
} from '../testing/factories';
import type { Actor } from './pushContext';

const OTHER_STAFF = {
  ...STAFF,
  userId: '00000000-0000-4000-8000-0000000000ff',
};
const INSIDE_WINDOW = '2026-03-02T14:14:59.999Z';
const AFTER_WINDOW = '2026-03-02T14:15:00.000Z';

const original = createReading();
const firstCorrection = createReading({ amendsId: original.id });
const storedChanges: Change[] = [
  { entityType: 'appliance', record: createAppliance({ id: APPLIANCE_ID }) },
  { entityType: 'reading', record: original },
  { entityType: 'reading', record: firstCorrection },
];

/** Returns the rejection code, or `accepted`. */
function pushCorrection(actor: Actor, overrides: Partial<Reading> = {}) {
  const record = createReading({
    amendsId: original.id,
    valueC: 2,
    takenBy: actor.userId,
    createdAt: INSIDE_WINDOW,
    ...overrides,
  });
  const [result] = decideTestPush(
    actor,
    [{ entityType: 'reading', record }],
    storedChanges,
  ).results;
  return result.errorCode ?? result.status;
}

test('an edit made inside the window is accepted hours later', () => {
  expect(pushCorrection(STAFF)).toBe('accepted');
});

test('an edit 15 minutes after the original requires a reason', () => {
  expect(pushCorrection(OWNER, { createdAt: AFTER_WINDOW })).toBe(
    'amendment_reason_required',
  );
});

test("an edit of a colleague's reading requires a reason", () => {
  expect(pushCorrection(OTHER_STAFF)).toBe('amendment_reason_required');
});

test('an owner can delete inside the window', () => {
  expect(pushCorrection(OWNER, { isVoid: true })).toBe('accepted');
});

test('staff cannot delete their own reading', () => {
  expect(pushCorrection(STAFF, { isVoid: true })).toBe(
    'amendment_reason_required',
  );
});

test('any member can amend after the window', () => {
  expect(
    pushCorrection(OTHER_STAFF, {
      createdAt: AFTER_WINDOW,
      amendmentReason: 'Typing error',
    }),
  ).toBe('accepted');
});

test('an out-of-range correction requires a corrective action', () => {
  expect(pushCorrection(STAFF, { valueC: 9 })).toBe(
    'corrective_action_required',
  );
});

test.each([{ maxC: 10 }, { takenAt: INSIDE_WINDOW }])(
  'a correction cannot change %j',
  overrides => {
    expect(pushCorrection(OWNER, overrides)).toBe('invalid_correction');
  },
);

test('amendsId cannot name another correction', () => {
  expect(pushCorrection(OWNER, { amendsId: firstCorrection.id })).toBe(
    'invalid_correction',
  );
});

test('amendsId must name a stored record', () => {
  expect(pushCorrection(OWNER, { amendsId: TASK_ID })).toBe('parent_not_found');
});

test('an original cannot be void', () => {
  expect(pushCorrection(OWNER, { amendsId: null, isVoid: true })).toBe(
    'invalid_correction',
  );
});
