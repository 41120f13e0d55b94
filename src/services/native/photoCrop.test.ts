import fc from 'fast-check';
import {
  mapRegionToPhoto,
  planCrop,
  type ViewfinderGeometry,
} from './photoCrop';

const WHOLE_VIEW = { x: 0, y: 0, width: 1, height: 1 };
const photoSize = { width: 3000, height: 4000 };

function createGeometry(overrides: Partial<ViewfinderGeometry> = {}) {
  return {
    photoSize,
    streamSize: { width: 1440, height: 1080 },
    viewSize: { width: 300, height: 400 },
    ...overrides,
  };
}

describe('mapRegionToPhoto', () => {
  test('a view narrower than the photo excludes its sides', () => {
    const geometry = createGeometry({ viewSize: { width: 400, height: 800 } });

    expect(mapRegionToPhoto(WHOLE_VIEW, geometry)).toEqual({
      x: 500,
      y: 0,
      width: 2000,
      height: 4000,
    });
  });

  test('a view wider than the photo shows its vertical centre', () => {
    const geometry = createGeometry({ viewSize: { width: 300, height: 300 } });

    expect(mapRegionToPhoto(WHOLE_VIEW, geometry)).toEqual({
      x: 0,
      y: 500,
      width: 3000,
      height: 3000,
    });
  });

  test('a region is relative to the visible part of the photo', () => {
    const geometry = createGeometry({ viewSize: { width: 400, height: 800 } });
    const region = { x: 0.1, y: 0.25, width: 0.8, height: 0.2 };

    expect(mapRegionToPhoto(region, geometry)).toEqual({
      x: 700,
      y: 1000,
      width: 1600,
      height: 800,
    });
  });

  test('a 16:9 stream shrinks the visible part of a 4:3 photo', () => {
    const geometry = createGeometry({
      streamSize: { width: 1280, height: 720 },
    });

    expect(mapRegionToPhoto(WHOLE_VIEW, geometry)).toEqual({
      x: 375,
      y: 500,
      width: 2250,
      height: 3000,
    });
  });

  test('a landscape photo is mapped without rotating the stream', () => {
    const geometry = createGeometry({
      photoSize: { width: 4320, height: 3240 },
      viewSize: { width: 1080, height: 540 },
    });

    expect(mapRegionToPhoto(WHOLE_VIEW, geometry)).toEqual({
      x: 0,
      y: 540,
      width: 4320,
      height: 2160,
    });
  });
});

describe('planCrop', () => {
  test('a wide rectangle is scaled down to 1280 px', () => {
    const rectangle = { x: 200, y: 1000, width: 2560, height: 800 };

    expect(planCrop(photoSize, rectangle)).toEqual({
      resizedSize: { width: 1500, height: 2000 },
      rectangle: { x: 100, y: 500, width: 1280, height: 400 },
    });
  });

  test('a narrow rectangle is not scaled up', () => {
    const rectangle = { x: 200, y: 1000, width: 900, height: 400 };

    expect(planCrop(photoSize, rectangle)).toEqual({
      resizedSize: photoSize,
      rectangle,
    });
  });

  test('a rectangle at the far corner stays inside the resized photo', () => {
    const offset = fc.integer({ min: 0, max: 4000 }).map(value => value / 2);

    fc.assert(
      fc.property(offset, offset, (x, y) => {
        const { resizedSize, rectangle } = planCrop(photoSize, {
          x,
          y,
          width: 3000 - x,
          height: 4000 - y,
        });

        expect(rectangle.x + rectangle.width).toBeLessThanOrEqual(
          resizedSize.width,
        );
        expect(rectangle.y + rectangle.height).toBeLessThanOrEqual(
          resizedSize.height,
        );
      }),
      { seed: 1 },
    );
  });
});
