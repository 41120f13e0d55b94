import type { EntityType } from '@frimas/domain/records/entities';
import {
  createDish,
  createMenuPublication,
} from '@frimas/domain/testing/factories';
import { createIngredient } from '@frimas/domain/testing/ingredients';
import { gunzipSync } from 'node:zlib';
import { getInstant } from '../clock';
import { createServer } from '../createServer';
import { createDatabase } from '../database/createDatabase';
import { signUpOwner, type TestMember } from '../testing/accounts';
import { pushRecords } from '../testing/sync';
import {
  createTestServer,
  sendRequest,
  type TestServer,
} from '../testing/testServer';

let testServer: TestServer;
let owner: TestMember;

beforeAll(async () => {
  testServer = await createTestServer();
});
afterAll(() => testServer.close());

beforeEach(async () => {
  owner = await signUpOwner(testServer);
  await setPublished(true);
});

async function pushRecord(entityType: EntityType, record: object) {
  testServer.clock.advanceTime(1000);
  const { results } = await pushRecords(testServer, owner, entityType, [
    { ...record, updatedAt: getInstant(testServer.clock) },
  ]);
  return results[0];
}

function setPublished(menuPublished: boolean) {
  return pushRecord(
    'menuPublication',
    createMenuPublication({ id: owner.restaurant.id, menuPublished }),
  );
}

function requestPage(query = '', instance = testServer) {
  return sendRequest(
    instance,
    null,
    `GET /m/${owner.restaurant.menuSlug}${query}`,
  );
}

/** Returns the HTML of each dish, since the filter names every allergen. */
async function requestDishes(query?: string, instance?: TestServer) {
  const { body } = await requestPage(query, instance);
  return body.match(/<article.*?<\/article>/gs) ?? [];
}

describe('content', () => {
  test.each([
    'Pad thai',
    'Arachides',
    'Test supplier',
    'L-2231',
    '1er mars 2026',
  ])('a dish shows %s', async expectedText => {
    const ingredients = [createIngredient({ receivedOn: '2026-03-01' })];
    await pushRecord('dish', createDish({ ingredients }));

    expect(await requestDishes()).toEqual([
      expect.stringContaining(expectedText),
    ]);
  });

  test('dishes follow sortOrder', async () => {
    await pushRecord('dish', createDish({ name: 'Dessert', sortOrder: 2 }));
    await pushRecord('dish', createDish({ name: 'Soupe', sortOrder: 1 }));

    expect(await requestDishes()).toEqual([
      expect.stringContaining('Soupe'),
      expect.stringContaining('Dessert'),
    ]);
  });

  test.each([{ visible: false }, { archived: true }])(
    'a dish with %j is omitted',
    async fields => {
      await pushRecord('dish', createDish(fields));

      expect((await requestPage()).body).not.toContain('Pad thai');
    },
  );

  test('a dish pushed with wheat alone also shows gluten', async () => {
    await pushRecord('dish', createDish({ allergens: ['wheat'] }));

    expect((await requestDishes())[0]).toContain('Gluten');
  });

  test('a dish with no allergen reads "No allergen declared"', async () => {
    await pushRecord('dish', createDish({ allergens: [] }));

    expect((await requestDishes('?lang=en'))[0]).toContain(
      'No allergen declared',
    );
  });

  test.each(['fr', 'en'])('the %s page makes no safety claim', async locale => {
    await pushRecord('dish', createDish({ allergens: [] }));

    expect((await requestPage(`?lang=${locale}`)).body).not.toMatch(
      /safe|free|sans |sûr|sécuritaire|exempt/i,
    );
  });

  test.each([
    ['?lang=en', 'Pea soup', '<h3 lang="en">Pea soup'],
    ['?lang=en', null, '<h3 lang="fr">Soupe'],
    ['', 'Pea soup', '<h3 lang="fr">Soupe'],
    ['?lang=de', 'Pea soup', '<h3 lang="fr">Soupe'],
  ])('query "%s" with nameEn %s gives %s', async (query, nameEn, expected) => {
    await pushRecord('dish', createDish({ name: 'Soupe', nameEn }));

    expect((await requestPage(query)).body).toContain(expected);
  });

  test("the update time is in the restaurant's time zone", async () => {
    expect((await requestPage()).body).toMatch(/2 mars 2026, 9\sh\s0\d/);
  });

  test('the page holds no account or restaurant identifier', async () => {
    await pushRecord('dish', createDish());
    const { user, restaurant } = owner;

    const { body } = await requestPage();

    expect(
      [
        user.id,
        user.email,
        user.displayName,
        restaurant.id,
        restaurant.inviteCode!,
        restaurant.permitNumber,
      ].filter(value => body.includes(value)),
    ).toEqual([]);
  });

  test.each(['fr', 'en'])(
    'output escaping: markup in any field stays text in %s',
    async locale => {
      const markup = '"><script>alert(1)</script>';
      await pushRecord('restaurant', { ...owner.restaurant, name: markup });
      await pushRecord(
        'dish',
        createDish({
          name: markup,
          description: markup,
          nameEn: markup,
          descriptionEn: markup,
          ingredients: [
            createIngredient({
              name: markup,
              supplier: markup,
              lotOrOrigin: markup,
            }),
          ],
        }),
      );

      const { body } = await requestPage(`?lang=${locale}`);

      expect(body).not.toContain('<script');
      expect(body.match(/&quot;&gt;&lt;script&gt;/g)).toHaveLength(7);
    },
  );

  test.each([
    ['allergens', { allergens: ['peanuts', 'celery'] }],
    ['name', { name: 'x'.repeat(101) }],
    ['description', { description: 'x'.repeat(2001) }],
    [
      'lotOrOrigin',
      { ingredients: [createIngredient({ lotOrOrigin: 'x'.repeat(101) })] },
    ],
  ])(
    'a dish with invalid %s is rejected with a message that names the field',
    async (field, fields) => {
      expect(
        await pushRecord('dish', { ...createDish(), ...fields }),
      ).toMatchObject({
        status: 'rejected',
        errorCode: 'invalid_record',
        message: expect.stringContaining(field),
      });
    },
  );
});

describe('freshness', () => {
  test('a changed allergen shows on the next request', async () => {
    const dish = createDish({ allergens: [] });
    await pushRecord('dish', dish);
    await requestPage();

    await pushRecord('dish', { ...dish, allergens: ['sesame'] });

    expect((await requestDishes())[0]).toContain('Sésame');
  });

  test('an unpublish shows on the next request', async () => {
    await requestPage();

    await setPublished(false);

    expect((await requestPage()).statusCode).toBe(404);
  });

  describe('on a second instance that has cached the page', () => {
    let instance: TestServer;

    beforeEach(async () => {
      const database = createDatabase(testServer.configuration.databaseUrl);
      instance = {
        ...testServer,
        database,
        server: await createServer({ ...testServer, database }),
      };
      await requestPage('', instance);
    });
    afterEach(async () => {
      await instance.server.close();
      await instance.database.destroy();
    });

    test('a change through the first instance shows on the next request', async () => {
      await pushRecord('dish', createDish());

      expect(await requestDishes('', instance)).toHaveLength(1);
    });

    test('a database failure gives the unavailable page, not the cached one', async () => {
      await instance.database.destroy();

      expect(await requestPage('', instance)).toMatchObject({
        statusCode: 503,
        body: expect.stringContaining('Menu unavailable'),
      });
    });
  });
});

describe('response', () => {
  test.each(['abcdefgh2345', '%00', 'caf%C3%A9'])(
    'unknown slug %s gives the same page as an unpublished menu',
    async menuSlug => {
      await setPublished(false);
      const { statusCode, body } = await requestPage();

      expect(
        await sendRequest(testServer, null, `GET /m/${menuSlug}`),
      ).toMatchObject({ statusCode, body });
    },
  );

  test('simultaneous requests each get their own language', async () => {
    const responses = await Promise.all([
      requestPage(),
      requestPage('?lang=en'),
    ]);

    expect(
      responses.map(({ body }) => body.match(/<html lang="(\w+)"/)?.[1]),
    ).toEqual(['fr', 'en']);
  });

  test('a slug typed in upper case opens the menu', async () => {
    const route = `GET /m/${owner.restaurant.menuSlug.toUpperCase()}`;

    expect((await sendRequest(testServer, null, route)).statusCode).toBe(200);
  });

  test.each([
    ['cache-control', 'no-store'],
    [
      'content-security-policy',
      expect.stringMatching(/^default-src 'none'; style-src 'sha256-/),
    ],
    ['set-cookie', undefined],
  ])('the %s header is %s', async (header, expected) => {
    expect((await requestPage()).headers[header]).toEqual(expected);
  });

  test('a client that accepts gzip gets the same page compressed', async () => {
    const { rawPayload } = await testServer.server.inject({
      url: `/m/${owner.restaurant.menuSlug}`,
      headers: { 'accept-encoding': 'gzip, br' },
    });

    expect(gunzipSync(rawPayload).toString()).toBe((await requestPage()).body);
  });
});
