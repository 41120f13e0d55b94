import { ENTITY_TYPES } from '@frimas/domain/records/entities';
import {
  createAppliance,
  createCleaningTask,
  createDish,
  createMenuPublication,
} from '@frimas/domain/testing/factories';
import fc from 'fast-check';
import { getInstant } from '../server/src/clock';
import {
  signIn,
  signUpOwner,
  type TestMember,
} from '../server/src/testing/accounts';
import { SMALL_PNG, uploadMedia } from '../server/src/testing/media';
import { pullPage, pushChanges, pushRecords } from '../server/src/testing/sync';
import {
  createTestServer,
  sendRequest,
  type TestServer,
} from '../server/src/testing/testServer';
import {
  generateChange,
  generateRequest,
  listRoutes,
} from './testing/requestArbitraries';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const REQUEST_COUNT = Number(process.env.BAD_INPUT_REQUEST_COUNT ?? 60);
/** The routes that refuse an account that already has a restaurant. */
const SIGN_UP_ROUTES = ['POST /restaurants', 'POST /restaurants/join'];
/** The errors that the server sends before a route's handler runs. */
const GUARD_ERROR_PATTERN =
  /^\{"errorCode":"(invalid_request|unauthenticated|forbidden|restaurant_required|membership_revoked|unsupported_media_type)"/;

jest.setTimeout(REQUEST_COUNT * 2000);

let testServer: TestServer;

beforeAll(async () => {
  testServer = await createTestServer({
    configuration: { eventsPollTimeoutMs: 1 },
  });
});
afterAll(() => testServer.close());

/** Returns the owner of a restaurant whose appliance, task, dish and photo all have the restaurant's id. */
async function createSeededOwner() {
  const owner = await signUpOwner(testServer);
  const { id } = owner.restaurant;
  await pushChanges(testServer, owner, [
    { entityType: 'appliance', record: createAppliance({ id }) },
    { entityType: 'cleaningTask', record: createCleaningTask({ id }) },
    { entityType: 'dish', record: createDish({ id }) },
  ]);
  await uploadMedia(testServer, owner, SMALL_PNG, id);
  return owner;
}

test("requests are generated for every one of the server's routes", async () => {
  await testServer.server.ready();

  expect(listRoutes()).toEqual(listRoutes(testServer.server.swagger().paths));
});

test.each(listRoutes())(
  '%s answers no generated request with a 5xx',
  async route => {
    const owner = await createSeededOwner();
    const caller = SIGN_UP_ROUTES.includes(route)
      ? await signIn(testServer)
      : owner;
    let handledCount = 0;

    await fc.assert(
      fc.asyncProperty(
        generateRequest(route, [owner.restaurant.id, owner.user.id]),
        async request => {
          const { statusCode, body } = await testServer.server.inject({
            ...request,
            headers: {
              ...request.headers,
              authorization: `Bearer ${caller.accessToken}`,
            },
          });
          handledCount += GUARD_ERROR_PATTERN.test(body) ? 0 : 1;
          expect(statusCode).toBeLessThan(500);
        },
      ),
      { seed: SEED, numRuns: REQUEST_COUNT, includeErrorInReport: true },
    );

    expect(handledCount).toBeGreaterThan(0);
  },
);

describe('a restaurant that holds generated records', () => {
  let owner: TestMember;

  beforeAll(async () => {
    owner = await createSeededOwner();
    const { id } = owner.restaurant;
    const changes = fc.sample(generateChange([id]), {
      seed: SEED,
      numRuns: 1000,
    });
    await pushChanges(testServer, owner, changes.slice(0, 500));
    await pushChanges(testServer, owner, changes.slice(500));
    testServer.clock.advanceTime(1);
    await pushRecords(testServer, owner, 'menuPublication', [
      createMenuPublication({ id, updatedAt: getInstant(testServer.clock) }),
    ]);
  });

  test('pulls records of every type', async () => {
    const { changes } = await pullPage(testServer, owner);

    expect(new Set(changes.map(({ entityType }) => entityType))).toEqual(
      new Set(ENTITY_TYPES),
    );
  });

  test.each(['GET /m/{menuSlug}', 'GET /menu/table-card', 'GET /members'])(
    'serves %s',
    async route => {
      const response = await sendRequest(
        testServer,
        owner,
        route.replace('{menuSlug}', owner.restaurant.menuSlug),
      );

      expect(response.statusCode).toBe(200);
    },
  );

  describe.each(['pdf', 'csv'])('exports a %s', format => {
    test.each([
      ['1900-01-01', '1900-01-02'],
      ['2026-03-01', '2026-03-03'],
      ['2999-12-30', '2999-12-31'],
    ])('from %s to %s', async (startDate, endDate) => {
      const response = await sendRequest(
        testServer,
        owner,
        `POST /exports/${format}`,
        { startDate, endDate, locale: 'fr' },
      );

      expect(response.statusCode).toBe(200);
    });
  });
});
