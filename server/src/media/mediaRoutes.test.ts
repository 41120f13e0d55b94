import { MAX_PHOTO_BYTES } from '@frimas/domain/limits';
import { randomUUID } from 'node:crypto';
import { PassThrough } from 'node:stream';
import sharp from 'sharp';
import { signUpOwner, signUpStaff, type TestMember } from '../testing/accounts';
import { createImage, createUploadForm, uploadMedia } from '../testing/media';
import {
  createTestServer,
  sendRequest,
  type TestServer,
} from '../testing/testServer';

const FORMATS = ['jpeg', 'png', 'webp'] as const;

let testServer: TestServer;
let owner: TestMember;
let jpeg: Buffer;

beforeAll(async () => {
  testServer = await createTestServer();
  owner = await signUpOwner(testServer);
  jpeg = await createImage().jpeg().toBuffer();
});
afterAll(() => testServer.close());

async function uploadFile(file: Buffer, id?: string) {
  return (await uploadMedia(testServer, owner, file, id)).json();
}

function downloadMedia(id: string, caller = owner) {
  return sendRequest(testServer, caller, `GET /media/${id}`);
}

async function readStoredMetadata(id: string, caller = owner) {
  return sharp((await downloadMedia(id, caller)).rawPayload).metadata();
}

function sendRawUpload(
  body: string | PassThrough,
  headers: Record<string, string> = {},
) {
  return testServer.server.inject({
    method: 'POST',
    url: '/media',
    headers: {
      authorization: `Bearer ${owner.accessToken}`,
      'content-type': 'multipart/form-data; boundary=b',
      ...headers,
    },
    body,
  });
}

describe('an accepted upload', () => {
  test.each(FORMATS)('in %s is served as a JPEG', async format => {
    const { id } = await uploadFile(
      await createImage(64, 48).toFormat(format).toBuffer(),
    );

    expect(await readStoredMetadata(id)).toMatchObject({
      format: 'jpeg',
      width: 64,
      height: 48,
    });
  });

  test('loses its location metadata', async () => {
    const file = await createImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect((await sharp(file).metadata()).exif).toBeDefined();

    const { id } = await uploadFile(file);

    expect((await readStoredMetadata(id)).exif).toBeUndefined();
  });

  test('is rotated as its orientation tag says', async () => {
    const { id } = await uploadFile(
      await createImage(64, 48)
        .withMetadata({ orientation: 6 })
        .jpeg()
        .toBuffer(),
    );

    expect(await readStoredMetadata(id)).toMatchObject({
      width: 48,
      height: 64,
    });
  });

  test('is scaled down to 2560 px', async () => {
    const { id } = await uploadFile(
      await createImage(4000, 3000).jpeg().toBuffer(),
    );

    expect(await readStoredMetadata(id)).toMatchObject({
      width: 2560,
      height: 1920,
    });
  });

  test('can be repeated concurrently', async () => {
    const id = randomUUID();

    const bodies = await Promise.all([
      uploadFile(jpeg, id),
      uploadFile(jpeg, id),
    ]);

    expect(bodies).toEqual([{ id }, { id }]);
  });

  test('is not replaced by another file with the same id', async () => {
    const { id } = await uploadFile(jpeg);

    await uploadFile(await createImage(10, 10).jpeg().toBuffer(), id);

    expect((await readStoredMetadata(id)).width).toBe(64);
  });

  test('is visible to a colleague', async () => {
    const { id } = await uploadFile(jpeg);

    const response = await downloadMedia(
      id,
      await signUpStaff(testServer, owner),
    );

    expect(response.headers['content-type']).toBe('image/jpeg');
  });

  test('does not reserve its id in another restaurant', async () => {
    const { id } = await uploadFile(jpeg);
    const otherOwner = await signUpOwner(testServer);

    await uploadMedia(
      testServer,
      otherOwner,
      await createImage(10, 10).jpeg().toBuffer(),
      id,
    );

    expect((await readStoredMetadata(id, otherOwner)).width).toBe(10);
  });

  test('is deleted with its restaurant', async () => {
    const otherOwner = await signUpOwner(testServer);
    const { id } = (await uploadMedia(testServer, otherOwner, jpeg)).json();

    await sendRequest(testServer, otherOwner, 'DELETE /restaurant');

    expect(
      await testServer.database.selectFrom('media').select('id').execute(),
    ).not.toContainEqual({ id });
  });
});

describe('a refused upload', () => {
  test.each(FORMATS)('a truncated %s is image_invalid', async format => {
    const file = await createImage(640, 480).toFormat(format).toBuffer();

    const body = await uploadFile(file.subarray(0, file.length * 0.8));

    expect(body.errorCode).toBe('image_invalid');
  });

  test.each([
    ['an empty file', ''],
    ['a PDF', '%PDF-1.7'],
    [
      'an SVG',
      '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>',
    ],
  ])('%s is unsupported_media_type', async (_description, content) => {
    expect(await uploadFile(Buffer.from(content))).toEqual({
      errorCode: 'unsupported_media_type',
      message: 'file must be a JPEG, PNG or WebP image',
    });
  });

  test('a file 1 byte over the limit is payload_too_large', async () => {
    expect(
      await uploadFile(Buffer.concat([jpeg], MAX_PHOTO_BYTES + 1)),
    ).toEqual({
      errorCode: 'payload_too_large',
      message: 'file must have at most 10485760 bytes',
    });
  });

  test('an oversized Content-Length is answered before the body arrives', async () => {
    const response = await sendRawUpload(new PassThrough(), {
      'content-length': String(2 * MAX_PHOTO_BYTES),
    });

    expect(response.statusCode).toBe(413);
  });

  test('a small file with too many pixels is payload_too_large', async () => {
    expect(
      await uploadFile(await createImage(6000, 5000).png().toBuffer()),
    ).toEqual({
      errorCode: 'payload_too_large',
      message: 'file must have at most 25000000 pixels, received 6000 x 5000',
    });
  });

  test('an id that is not a UUID is invalid_request', async () => {
    expect((await uploadFile(jpeg, '../1')).errorCode).toBe('invalid_request');
  });

  test('a multipart body that ends inside the file is invalid_request', async () => {
    const response = await sendRawUpload(
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\npartial',
    );

    expect(response.json().errorCode).toBe('invalid_request');
  });

  test('a JSON body is unsupported_media_type', async () => {
    const response = await sendRequest(testServer, owner, 'POST /media', {
      id: randomUUID(),
    });

    expect(response.json().errorCode).toBe('unsupported_media_type');
  });

  test('leaves its id free for a valid file', async () => {
    const id = randomUUID();
    await uploadFile(jpeg.subarray(0, 100), id);

    await uploadFile(jpeg, id);

    expect((await readStoredMetadata(id)).width).toBe(64);
  });
});

test('another route still refuses a multipart body', async () => {
  const response = await sendRequest(
    testServer,
    owner,
    'POST /sync/push',
    createUploadForm(randomUUID(), jpeg),
  );

  expect(response.statusCode).toBe(415);
});
