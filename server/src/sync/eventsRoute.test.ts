import { createAppliance } from '@frimas/domain/testing/factories';
import { sql } from 'kysely';
import { createServer } from '../createServer';
import { signUpOwner, signUpStaff, type TestMember } from '../testing/accounts';
import { pullPage, pushRecords } from '../testing/sync';
import {
  createTestServer,
  requestJson,
  sendRequest,
  type TestServer,
} from '../testing/testServer';
import { waitForListener } from '../testing/waitUntil';

let testServer: TestServer;
let owner: TestMember;
let staff: TestMember;
let eventsRoute: string;

beforeEach(async () => {
  // Longer than the test timeout, so that a missed notification fails its test.
  testServer = await createTestServer({
    configuration: { eventsPollTimeoutMs: 600_000 },
  });
  owner = await signUpOwner(testServer);
  staff = await signUpStaff(testServer, owner);
  eventsRoute = `GET /events?since=${(await pullPage(testServer, staff)).cursor}`;
});
afterEach(() => testServer.close());

/** Returns the response body of a staff poll that is open while `action` runs. */
async function pollDuring(action: () => Promise<unknown>) {
  const [response] = await Promise.all([
    sendRequest(testServer, staff, eventsRoute),
    waitForListener(testServer.database).then(action),
  ]);
  return response.json();
}

function pushAppliance(server = testServer.server) {
  return pushRecords({ ...testServer, server }, owner, 'appliance', [
    createAppliance(),
  ]);
}

test('a poll behind the latest change answers at once', async () => {
  await pushAppliance();

  expect(await requestJson(testServer, staff, eventsRoute)).toMatchObject({
    hasChanges: true,
  });
});

test('a poll with no event ends at its timeout', async () => {
  const server = await createServer({
    ...testServer,
    configuration: { ...testServer.configuration, eventsPollTimeoutMs: 50 },
  });

  const events = await requestJson({ server }, staff, eventsRoute);
  await server.close();

  expect(events).toEqual({ hasChanges: false, reminders: [] });
});

test('a push to another instance ends an open poll', async () => {
  const otherInstance = await createServer(testServer);

  const events = await pollDuring(() => pushAppliance(otherInstance));
  await otherInstance.close();

  expect(events.hasChanges).toBe(true);
});

test('open polls can outnumber the database connections', async () => {
  const polls = Array.from({ length: 50 }, () =>
    requestJson(testServer, staff, eventsRoute),
  );

  await pollDuring(() => pushAppliance());

  expect(await Promise.all(polls)).toMatchObject(
    polls.map(() => ({ hasChanges: true })),
  );
});

test('a change made while the listener is disconnected ends an open poll', async () => {
  const events = await pollDuring(async () => {
    await sql`
      select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and query like 'listen %'
    `.execute(testServer.database);
    await pushAppliance();
  });

  expect(events.hasChanges).toBe(true);
});

test("removing a member ends that member's open poll", async () => {
  const error = await pollDuring(() =>
    sendRequest(testServer, owner, `DELETE /members/${staff.user.id}`),
  );

  expect(error.errorCode).toBe('membership_revoked');
});

test('deleting the restaurant ends an open poll', async () => {
  const error = await pollDuring(() =>
    sendRequest(testServer, owner, 'DELETE /restaurant'),
  );

  expect(error.errorCode).toBe('membership_revoked');
});

test('closing the server ends an open poll', async () => {
  const events = await pollDuring(() => testServer.server.close());

  expect(events.hasChanges).toBe(false);
});
