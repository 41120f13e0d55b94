import { isTextClipped } from './isTextClipped';

const PHOTO_WIDTH_PX = 400;
const BOX = { centerY: 100, width: 200, height: 100, angle: 0 };

test('centred text is not clipped', () => {
  expect(isTextClipped({ ...BOX, centerX: 200 }, PHOTO_WIDTH_PX)).toBe(false);
});

test('text with no margin for a minus sign on its left is clipped', () => {
  expect(isTextClipped({ ...BOX, centerX: 120 }, PHOTO_WIDTH_PX)).toBe(true);
});

test('text that touches the right edge is clipped', () => {
  expect(isTextClipped({ ...BOX, centerX: 300 }, PHOTO_WIDTH_PX)).toBe(true);
});
