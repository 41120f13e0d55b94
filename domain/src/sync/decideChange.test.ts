import type { Appliance } from '../records/appliance';
import type { Change } from '../records/entities';
import type { Reading } from '../records/reading';
import {
  decideTestPush,
  OWNER,
  RECEIVED_AT,
  STAFF,
} from '../testing/decideTestPush';
import {
  APPLIANCE_ID,
  createAppliance,
  createReading,
  createRestaurant,
} from '../testing/factories';

const appliance: Change<'appliance'> = {
  entityType: 'appliance',
  record: createAppliance({
    id: APPLIANCE_ID,
    updatedAt: '2026-03-02T16:00:00.000Z',
  }),
};

describe('append-only records', () => {
  function pushReading(record: Reading, storedChanges: Change[] = [appliance]) {
    return decideTestPush(
      STAFF,
      [{ entityType: 'reading', record }],
      storedChanges,
    );
  }

  test('a replay is accepted without a write', () => {
    const record = createReading();

    expect(
      pushReading(record, [{ entityType: 'reading', record }]),
    ).toMatchObject({ results: [{ status: 'accepted' }], writes: [] });
  });

  test('a stored id with another value is rejected', () => {
    const record = createReading();

    const { results } = pushReading({ ...record, valueC: 2 }, [
      { entityType: 'reading', record },
    ]);

    expect(results[0].errorCode).toBe('record_immutable');
  });

  test('a reading of an unknown appliance is rejected', () => {
    expect(pushReading(createReading(), []).results[0].errorCode).toBe(
      'parent_not_found',
    );
  });

  test('an out-of-range reading requires a corrective action', () => {
    expect(
      pushReading(createReading({ valueC: 4.1 })).results[0].errorCode,
    ).toBe('corrective_action_required');
  });

  test('the corrective action "other" requires text', () => {
    const record = createReading({
      valueC: 7,
      correctiveAction: 'other',
      correctiveActionText: ' ',
    });

    expect(pushReading(record).results[0].errorCode).toBe(
      'corrective_action_required',
    );
  });
});

describe('last-writer-wins records', () => {
  function pushEdit(overrides: Partial<Appliance>, sentAt = RECEIVED_AT) {
    const record = { ...appliance.record, name: 'Renamed', ...overrides };
    return decideTestPush(
      OWNER,
      [{ entityType: 'appliance', record }],
      [appliance],
      sentAt,
    ).results[0];
  }

  test.each([
    ['2026-03-02T16:00:00.001Z', 'accepted', 'Renamed'],
    ['2026-03-02T16:00:00.000Z', 'superseded', 'Walk-in'],
    ['2026-03-02T15:00:00.000Z', 'superseded', 'Walk-in'],
  ])(
    'an edit at %s of a version from 16:00 is %s',
    (updatedAt, status, name) => {
      expect(pushEdit({ updatedAt })).toMatchObject({
        status,
        record: { name },
      });
    },
  );

  test('a replay is accepted', () => {
    expect(pushEdit({ name: 'Walk-in' }).status).toBe('accepted');
  });

  test('a future updatedAt is stored as the server time', () => {
    expect(
      pushEdit({ updatedAt: '2030-01-01T00:00:00Z' }).record,
    ).toHaveProperty('updatedAt', RECEIVED_AT);
  });

  test('large clock skew is subtracted from updatedAt', () => {
    const result = pushEdit(
      { updatedAt: '2026-03-03T17:00:00Z' },
      '2026-03-03T20:00:00.000Z',
    );

    expect(result.record).toHaveProperty(
      'updatedAt',
      '2026-03-02T17:00:00.000Z',
    );
  });

  test('an edit cannot change createdAt', () => {
    const result = pushEdit({ createdAt: RECEIVED_AT, updatedAt: RECEIVED_AT });

    expect(result.record).toHaveProperty(
      'createdAt',
      '2026-03-02T14:00:00.000Z',
    );
  });

  test('a restaurant edit cannot change menuSlug', () => {
    const record = createRestaurant({
      menuSlug: 'zzzzzzzzzzzz',
      updatedAt: RECEIVED_AT,
    });

    const { writes } = decideTestPush(
      OWNER,
      [{ entityType: 'restaurant', record }],
      [{ entityType: 'restaurant', record: createRestaurant() }],
    );

    expect(writes[0].record).toHaveProperty('menuSlug', 'abcdefgh2345');
  });
});
