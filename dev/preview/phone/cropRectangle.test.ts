import { getCropRectangle } from './cropRectangle';

const PICTURE = { width: 800, height: 400 };
const VIEWFINDER = { width: 200, height: 200 };
const FULL_REGION = { x: 0, y: 0, width: 1, height: 1 };

test('the crop excludes the sides that overflow the viewfinder', () => {
  expect(getCropRectangle(PICTURE, VIEWFINDER, 1, FULL_REGION)).toEqual({
    x: 200,
    y: 0,
    width: 400,
    height: 400,
  });
});

test('zoomFactor narrows the crop around the center', () => {
  expect(getCropRectangle(PICTURE, VIEWFINDER, 2, FULL_REGION)).toEqual({
    x: 300,
    y: 100,
    width: 200,
    height: 200,
  });
});

test('cropRegion is relative to the viewfinder', () => {
  const cropRegion = { x: 0.25, y: 0.5, width: 0.5, height: 0.25 };

  expect(getCropRectangle(PICTURE, VIEWFINDER, 1, cropRegion)).toEqual({
    x: 300,
    y: 200,
    width: 200,
    height: 100,
  });
});
