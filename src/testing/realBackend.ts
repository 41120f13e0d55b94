import { CREATED_AT } from '@frimas/domain/testing/factories';
import axios from 'axios';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createTestServer } from '../../server/src/testing/testServer';

/** Starts the real server on loopback, with a PostgreSQL database of its own. It shares its clock with the devices. */
export async function startRealBackend(backup?: Buffer) {
  const clock = createFakeClock(Date.parse(CREATED_AT));
  const testServer = await createTestServer({
    backup,
    clock: {
      ...clock,
      setTime: instant =>
        clock.advanceTime(Date.parse(instant) - clock.getNowMs()),
    },
  });
  return {
    testServer,
    adapter: axios.getAdapter('fetch'),
    serverUrl: await testServer.server.listen({ host: '127.0.0.1', port: 0 }),
    clock,
    getSignInCode: testServer.mailer.getSignInCode,
    close: testServer.close,
  };
}

export type RealBackend = Awaited<ReturnType<typeof startRealBackend>>;
