import { randomUUID } from 'node:crypto';
import type { DisplayContent } from '../../../training/generator/displayContent';
import { generateDisplayPhoto } from '../../../training/generator/generateDisplayPhoto';
import { signUpOwner, type TestMember } from '../testing/accounts';
import { uploadMedia } from '../testing/media';
import {
  createTestServer,
  sendRequest,
  type TestServer,
} from '../testing/testServer';

let testServer: TestServer;
let owner: TestMember;

beforeAll(async () => {
  testServer = await createTestServer();
  owner = await signUpOwner(testServer);
});
afterAll(() => testServer.close());

async function requestRead(mediaId: string) {
  return (
    await sendRequest(testServer, owner, 'POST /readings/photo-read', {
      mediaId,
    })
  ).json();
}

async function uploadDisplay(content: DisplayContent): Promise<string> {
  const { jpeg } = await generateDisplayPhoto({ ...content, seed: 1 });
  return (await uploadMedia(testServer, owner, jpeg)).json().id;
}

test('an uploaded display is read', async () => {
  const mediaId = await uploadDisplay({ text: '2.8', unit: 'C' });

  expect(await requestRead(mediaId)).toMatchObject({ valueC: 2.8 });
});

test('the response for a °F display includes the displayed number', async () => {
  const mediaId = await uploadDisplay({ text: '38', unit: 'F' });

  expect(await requestRead(mediaId)).toMatchObject({
    valueC: 3.3,
    displayUnit: 'F',
    displayValue: 38,
  });
});

test('valueC is null for a photo with no display', async () => {
  const mediaId = await uploadDisplay({ text: null, unit: null });

  expect(await requestRead(mediaId)).toMatchObject({ valueC: null });
});

test('an unknown mediaId is not_found', async () => {
  expect((await requestRead(randomUUID())).errorCode).toBe('not_found');
});
