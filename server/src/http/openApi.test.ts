import committedDocument from '../../../docs/openapi.json';
import { createTestServer } from '../testing/testServer';

test('docs/openapi.json matches the output of `npm run generate:openapi`', async () => {
  const { server, close } = await createTestServer();
  await server.ready();
  const currentDocument = server.swagger();
  await close();

  expect(committedDocument).toEqual(currentDocument);
});
