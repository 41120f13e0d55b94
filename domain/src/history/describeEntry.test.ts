import type { Reading } from '../records/reading';
import {
  createDelivery,
  createMaintenanceEvent,
  createMember,
  createReading,
  OWNER_ID,
  STAFF_ID,
} from '../testing/factories';
import {
  createHistoryContext,
  getAuthorName,
  getSubjectName,
  getSubmitterName,
  listDetails,
} from './describeEntry';
import type { EntryVersion } from './historyEntry';

const context = createHistoryContext(
  {
    appliances: [],
    tasks: [],
    members: [
      createMember({ id: OWNER_ID, displayName: 'Test owner' }),
      createMember({ id: STAFF_ID, displayName: 'Test cook', active: false }),
    ],
  },
  'en',
);

const createReadingVersion = (fields: Partial<Reading>): EntryVersion => ({
  entityType: 'reading',
  record: createReading(fields),
});

test("a removed member's record keeps their name", () => {
  expect(getAuthorName(createReadingVersion({}), context)).toBe('Test cook');
});

test('a record received before a name change shows both names', () => {
  const member = createMember({
    id: STAFF_ID,
    displayName: 'Samuel',
    previousNames: [
      { displayName: 'Sam', endedAt: '2027-03-01T14:00:00.000Z' },
    ],
  });
  const version = createReadingVersion({
    receivedAt: '2027-02-01T14:00:00.000Z',
  });

  expect(
    getAuthorName(
      version,
      createHistoryContext(
        { appliances: [], tasks: [], members: [member] },
        'en',
      ),
    ),
  ).toBe('Sam (now Samuel)');
});

test('a record without an author is attributed to its submitter', () => {
  const record = createMaintenanceEvent({
    doneBy: null,
    submittedBy: OWNER_ID,
  });

  expect(
    getAuthorName({ entityType: 'maintenanceEvent', record }, context),
  ).toBe('Test owner');
});

test('the submitter is named when it is not the author', () => {
  expect(
    getSubmitterName(createReadingVersion({ submittedBy: OWNER_ID }), context),
  ).toBe('Test owner');
});

test('the submitter is null when it is the author', () => {
  expect(
    getSubmitterName(createReadingVersion({ submittedBy: STAFF_ID }), context),
  ).toBeNull();
});

test('an appliance that is not pulled yet is named Unknown', () => {
  expect(getSubjectName(createReadingVersion({}), context)).toBe('Unknown');
});

test('a corrective action is translated, followed by its free text', () => {
  const version = createReadingVersion({
    correctiveAction: 'foodMoved',
    correctiveActionText: 'Frigo 2',
  });

  expect(listDetails(version, 'fr')).toEqual([
    { label: 'Mesure corrective', value: 'Aliments déplacés – Frigo 2' },
  ]);
});

test('a delivery line includes its lot', () => {
  expect(
    listDetails({ entityType: 'delivery', record: createDelivery() }, 'en'),
  ).toEqual([
    { label: 'Product', value: 'Peanuts, 5 kg, lot or origin L-2231' },
  ]);
});
