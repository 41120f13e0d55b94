import { randomUUID } from 'node:crypto';
import {
  generateDisplayPhoto,
  type DisplayPhotoOptions,
} from '../../../training/generator/generateDisplayPhoto';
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

async function uploadDisplay(options: DisplayPhotoOptions): Promise<string> {
  const { jpeg } = await generateDisplayPhoto(options);
  return (await uploadMedia(testServer, owner, jpeg)).json().id;
}

test('an uploaded display is read', async () => {
  const mediaId = await uploadDisplay({ text: '2.8', unit: 'C', seed: 8 });

  expect(await requestRead(mediaId)).toMatchObject({ valueC: 2.8 });
});

test('the response for a °F display includes the displayed number', async () => {
  const mediaId = await uploadDisplay({ text: '38', unit: 'F', seed: 4 });

  expect(await requestRead(mediaId)).toMatchObject({
    valueC: 3.3,
    displayUnit: 'F',
    displayValue: 38,
  });
});

test('valueC is null for a photo with no display', async () => {
  const mediaId = await uploadDisplay({ text: null, unit: null, seed: 1 });

  expect(await requestRead(mediaId)).toMatchObject({ valueC: null });
});

test('an unknown mediaId is not_found', async () => {
  expect((await requestRead(randomUUID())).errorCode).toBe('not_found');
});
