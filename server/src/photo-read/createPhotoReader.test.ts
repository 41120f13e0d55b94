import sharp from 'sharp';
import {
  generateDisplayPhoto,
  type DisplayPhotoOptions,
} from '../../../training/generator/generateDisplayPhoto';
import {
  createPhotoReader,
  MAX_PENDING_READ_COUNT,
  PhotoReaderBusyError,
} from './createPhotoReader';

type Display = Omit<DisplayPhotoOptions, 'seed'>;

/** Each seed draws a different device. */
const SEEDS = [1, 2, 3, 4, 5];
/** The reader declines a few clean displays, such as one with an icon where a minus sign would be. */
const MIN_PROPOSAL_COUNT = SEEDS.length - 1;

const reader = createPhotoReader();

afterAll(() => reader.close());

/** Returns the values proposed for `display` on each device. A declined photo adds none. */
async function collectProposals(
  display: Display,
  editPhoto = async (jpeg: Buffer): Promise<Buffer> => jpeg,
): Promise<number[]> {
  const valuesC = [];
  for (const seed of SEEDS) {
    const { jpeg } = await generateDisplayPhoto({ ...display, seed });
    valuesC.push((await reader.readDisplay(await editPhoto(jpeg))).valueC);
  }
  return valuesC.filter(valueC => valueC !== null);
}

function expectNoWrongProposal(proposals: number[], expectedC: number): void {
  expect(proposals.filter(valueC => valueC !== expectedC)).toEqual([]);
}

test.each<[string, Display, number]>([
  ['an LCD', { text: '2.8', unit: 'C', technology: 'lcd' }, 2.8],
  ['an LED', { text: '2.8', unit: 'C', technology: 'led' }, 2.8],
  ['a minus sign', { text: '-18', unit: null }, -18],
  ['a °F display', { text: '38', unit: 'F' }, 3.3],
  ['a photo 1280 px wide', { text: '74.5', unit: 'C', widthPx: 1280 }, 74.5],
])('%s is read', async (_name, display, expectedC) => {
  const proposals = await collectProposals(display);

  expectNoWrongProposal(proposals, expectedC);
  expect(proposals.length).toBeGreaterThanOrEqual(MIN_PROPOSAL_COUNT);
});

test('a display that fills half of the width of the photo is read', async () => {
  const proposals = await collectProposals(
    { text: '2.8', unit: 'C', widthPx: 300 },
    jpeg => sharp(jpeg).extend(150).toBuffer(),
  );

  expectNoWrongProposal(proposals, 2.8);
  expect(proposals.length).toBeGreaterThanOrEqual(MIN_PROPOSAL_COUNT);
});

describe.each(['lcd', 'led'] as const)(
  'lost decimal point, on an %s',
  technology => {
    test('2.8 with a faint point is read exactly or declined', async () => {
      const proposals = await collectProposals({
        text: '2.8',
        unit: 'C',
        pointOpacity: 0.3,
        technology,
      });

      expectNoWrongProposal(proposals, 2.8);
    });

    test('-18.5 with a faint minus is read exactly or declined', async () => {
      const proposals = await collectProposals({
        text: '-18.5',
        unit: 'C',
        minusOpacity: 0.3,
        technology,
      });

      expectNoWrongProposal(proposals, -18.5);
    });
  },
);

test.each(['', 'Lo', 'Err', 'dEF'])(
  'a display showing "%s" gives no value',
  async text => {
    expect(await collectProposals({ text, unit: null })).toEqual([]);
  },
);

test('a photo with no display gives no value', async () => {
  expect(await collectProposals({ text: null, unit: null })).toEqual([]);
});

test('an upside-down 6.5 gives no value', async () => {
  const proposals = await collectProposals({ text: '6.5', unit: null }, jpeg =>
    sharp(jpeg).rotate(180).toBuffer(),
  );

  expect(proposals).toEqual([]);
});

test('a file that is not an image gives no value', async () => {
  expect((await reader.readDisplay(Buffer.from('2.8'))).valueC).toBeNull();
});

test('a read beyond MAX_PENDING_READ_COUNT is rejected', async () => {
  const image = Buffer.from('2.8');
  const pendingReads = Array.from({ length: MAX_PENDING_READ_COUNT }, () =>
    reader.readDisplay(image),
  );

  await expect(reader.readDisplay(image)).rejects.toThrow(PhotoReaderBusyError);
  await Promise.all(pendingReads);
});
