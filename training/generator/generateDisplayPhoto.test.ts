import sharp from 'sharp';
import { CONTENT_PICKERS } from './displayContent';
import { generateDisplayPhoto } from './generateDisplayPhoto';
import { layOutPanel } from './layOutPanel';
import { createRandom } from './random';

const OPTIONS = { text: '2.8', unit: 'C', seed: 1, difficulty: 1 } as const;

test('the same options give the same photo', async () => {
  expect(await generateDisplayPhoto(OPTIONS)).toEqual(
    await generateDisplayPhoto(OPTIONS),
  );
});

test('another seed gives another photo', async () => {
  expect(await generateDisplayPhoto({ ...OPTIONS, seed: 2 })).not.toEqual(
    await generateDisplayPhoto(OPTIONS),
  );
});

test('widthPx sets the width of the JPEG', async () => {
  const { jpeg } = await generateDisplayPhoto({ ...OPTIONS, widthPx: 640 });

  expect(await sharp(jpeg).metadata()).toMatchObject({
    format: 'jpeg',
    width: 640,
  });
});

test('every word of the no-value mix has glyphs', () => {
  const random = createRandom(1);
  const contents = Array.from({ length: 1000 }, () =>
    CONTENT_PICKERS['no-value'](random),
  );

  expect(() =>
    contents.forEach(content => layOutPanel(random, content)),
  ).not.toThrow();
});
