import { createBar, createSquare, groupMarks, type Mark } from './marks';
import type { Random } from './random';
import type { Typeface } from './typeface';

const COLUMN_COUNT = 5;
const ROW_COUNT = 7;
const FULL_BITMAP = '##### ##### ##### ##### ##### ##### #####';

/** Each character's forms, as seven rows from top to bottom. */
const CHARACTER_BITMAPS: Record<string, string[]> = {
  0: [
    '.###. #...# #..## #.#.# ##..# #...# .###.',
    '.###. #...# #...# #...# #...# #...# .###.',
  ],
  1: ['..#.. .##.. ..#.. ..#.. ..#.. ..#.. .###.'],
  2: [
    '.###. #...# ....# ...#. ..#.. .#... #####',
    '.###. #...# ....# .###. #.... #.... #####',
  ],
  3: [
    '##### ...#. ..#.. ...#. ....# #...# .###.',
    '.###. #...# ....# ..##. ....# #...# .###.',
  ],
  4: ['...#. ..##. .#.#. #..#. ##### ...#. ...#.'],
  5: ['##### #.... ####. ....# ....# #...# .###.'],
  6: [
    '..##. .#... #.... ####. #...# #...# .###.',
    '.###. #...# #.... ####. #...# #...# .###.',
  ],
  7: [
    '##### ....# ...#. ..#.. .#... .#... .#...',
    '##### ....# ....# ...#. ..#.. .#... #....',
  ],
  8: ['.###. #...# #...# .###. #...# #...# .###.'],
  9: [
    '.###. #...# #...# .#### ....# ...#. .##..',
    '.###. #...# #...# .#### ....# #...# .###.',
  ],
  '-': ['..... ..... ..... ##### ..... ..... .....'],
  '°': ['..### ..#.# ..### ..... ..... ..... .....'],
  C: ['.###. #...# #.... #.... #.... #...# .###.'],
  F: ['##### #.... #.... ####. #.... #.... #....'],
};

/** Draws numbers and unit signs, but no words. */
export function createDotMatrixTypeface(random: Random): Typeface {
  const pitchY = 1 / ROW_COUNT;
  const pitchX = pitchY * random.getFloat(0.75, 1);
  const dotSize = pitchY * random.getFloat(0.65, 1.05);
  const cornerRadius = random.getBoolean(0.35) ? dotSize / 2 : 0;

  function createBitmapMark(bitmap: string): Mark {
    return groupMarks(
      bitmap.split(' ').flatMap((row, rowIndex) =>
        [...row].flatMap((dot, columnIndex) => {
          const bounds = createSquare(
            (columnIndex + 0.5) * pitchX,
            (rowIndex + 0.5) * pitchY,
            dotSize,
          );
          return dot === '#' ? [createBar(bounds, cornerRadius)] : [];
        }),
      ),
    );
  }

  return {
    cellWidth: pitchX * COLUMN_COUNT,
    spacing: pitchX * random.getFloat(0.8, 1.6),
    strokeWidth: dotSize,
    slant: 0,
    unlitCell: createBitmapMark(FULL_BITMAP),
    createGlyph(character) {
      const bitmaps = CHARACTER_BITMAPS[character];
      if (!bitmaps) {
        throw new RangeError(`character "${character}" has no dot-matrix form`);
      }
      return createBitmapMark(random.pickItem(bitmaps));
    },
  };
}
