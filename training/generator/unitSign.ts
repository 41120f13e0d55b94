import type { Row } from './layOutRow';
import {
  createBar,
  createOutline,
  createSquare,
  emboldenMark,
  getRight,
  groupMarks,
  moveMark,
  type Mark,
} from './marks';
import { createText, pickFont, SYMBOL_FONT } from './printedText';
import type { Random } from './random';
import { createSegmentTypeface } from './segmentTypeface';
import type { Typeface } from './typeface';

export type DisplayUnit = 'C' | 'F' | '%';

export interface UnitSign {
  mark: Mark;
  /** The sign is printed on the housing, beside the display window. */
  isOnHousing: boolean;
}

const MAX_SIGN_WIDTH = 1;

/** Signs that follow a number without naming a temperature scale. */
const OTHER_SYMBOLS = 'V A g m Ω Hz pH W Wh psi L h Pa bar s lb oz ppm'.split(
  ' ',
);
const OTHER_PREFIXES = ['', '', 'm', 'k', 'M'];

function createDegreeLetter(
  random: Random,
  typeface: Typeface,
  unit: 'C' | 'F',
): Mark {
  const form = random.pickWeighted({ printed: 4, segment: 4, block: 2 });
  if (form === 'printed' && random.getBoolean(0.6)) {
    return createText(`°${unit}`, pickFont(random), random.getFloat(0.75, 1.1));
  }
  const letter =
    form === 'printed'
      ? createText(unit, pickFont(random))
      : form === 'segment'
        ? random
            .pickItem([typeface, createSegmentTypeface(random)])
            .createGlyph(unit)
        : createBlockLetter(random, unit);
  if (random.getBoolean(0.1)) {
    return letter;
  }
  const size = random.getFloat(0.14, 0.36);
  const isAboveLetter = random.getBoolean(0.3);
  const bounds = createSquare(
    size / 2,
    isAboveLetter
      ? -size * random.getFloat(0.7, 1.2)
      : size * random.getFloat(0, 0.5),
    size,
  );
  const cornerRadius = random.pickItem([0, size / 2, size / 2]);
  const degree = random.getBoolean(0.6)
    ? createOutline(bounds, cornerRadius, size * 0.3)
    : createBar(bounds, cornerRadius);
  const sign = groupMarks([
    degree,
    moveMark(
      letter,
      size *
        (isAboveLetter ? random.getFloat(0, 1) : random.getFloat(1.1, 1.6)),
      0,
    ),
  ]);
  return moveMark(sign, 0, -sign.y / sign.height, 1 / sign.height);
}

/** The square letter of an LCD that switches one bar to turn C into F. */
function createBlockLetter(random: Random, unit: 'C' | 'F'): Mark {
  const width = random.getFloat(0.45, 0.8);
  const stroke = random.getFloat(0.1, 0.22);
  return groupMarks([
    createBar({ x: 0, y: 0, width: stroke, height: 1 }),
    createBar({ x: 0, y: 0, width, height: stroke }),
    createBar({
      x: random.pickItem([0, stroke * 1.25]),
      y: (1 - stroke) * (unit === 'C' ? 1 : 0.5),
      width: width * 0.8,
      height: stroke,
    }),
  ]);
}

function createSign(
  random: Random,
  typeface: Typeface,
  unit: DisplayUnit | null,
): Mark {
  if (unit === null) {
    const sign = random.getBoolean(0.2)
      ? '°'
      : random.pickItem(OTHER_PREFIXES) + random.pickItem(OTHER_SYMBOLS);
    const font = sign.includes('Ω') ? SYMBOL_FONT : pickFont(random);
    return emboldenMark(
      createText(sign, font, random.getFloat(0.6, 1)),
      random.getFloat(0, 0.08),
    );
  }
  return unit === '%'
    ? createText(random.pickItem(['%', '%', '%RH']), pickFont(random), 0.85)
    : createDegreeLetter(random, typeface, unit);
}

/** The unit in character cells of its own, as in "38F" or "4°C". */
function createFullSizeSign(
  random: Random,
  typeface: Typeface,
  unit: 'C' | 'F',
): Mark {
  const letter = typeface.createGlyph(unit);
  const form = random.pickWeighted({ letterOnly: 2, dot: 2, cell: 1 });
  if (form === 'letterOnly') {
    return letter;
  }
  const degree =
    form === 'cell'
      ? typeface.createGlyph('°')
      : createOutline(
          createSquare(0.08, 0.1, random.getFloat(0.06, 0.2)),
          0.1,
          0.07,
        );
  const gap = form === 'cell' ? typeface.spacing : 0.08;
  return groupMarks([degree, moveMark(letter, getRight(degree) + gap, 0)]);
}

/** Positions the sign of `unit` by `row`. A `unit` of `null` gives a sign that is no temperature scale. */
export function layOutUnitSign(
  random: Random,
  typeface: Typeface,
  row: Row,
  unit: DisplayUnit | null,
): UnitSign {
  const bounds = groupMarks(row.litMarks);
  const right = getRight(bounds);
  if (
    (unit === 'C' || unit === 'F') &&
    !row.smallDigit &&
    random.getBoolean(0.14)
  ) {
    const mark = moveMark(
      createFullSizeSign(random, typeface, unit),
      right + typeface.spacing,
      0,
    );
    return { mark, isOnHousing: false };
  }

  const sign = createSign(random, typeface, unit);
  if (row.smallDigit && row.smallDigit.y > 0.26 && random.getBoolean(0.75)) {
    const scale = (row.smallDigit.y - 0.05) * random.getFloat(0.65, 1);
    return {
      mark: moveMark(
        sign,
        row.smallDigit.x + random.getFloat(-0.04, 0.1),
        0,
        scale,
      ),
      isOnHousing: false,
    };
  }

  const height = Math.min(
    random.getFloat(0.2, random.pickItem([0.45, 0.85])),
    MAX_SIGN_WIDTH / sign.width,
  );
  const smallHeight = random.getFloat(0.18, 0.3);
  const x = right + random.getLogFloat(0.03, 0.45);
  const positions = {
    top: () =>
      moveMark(
        sign,
        x + typeface.slant / 2,
        random.getFloat(-0.1, 0.1),
        height,
      ),
    bottom: () =>
      moveMark(sign, x, 1 - height + random.getFloat(-0.06, 0.06), height),
    side: () => moveMark(sign, x, random.getFloat(0, 1 - height), height),
    above: () =>
      moveMark(
        sign,
        right + random.getFloat(-0.5, 0.2),
        -smallHeight - random.getFloat(0.03, 0.08),
        smallHeight,
      ),
    left: () =>
      moveMark(
        sign,
        bounds.x - sign.width * smallHeight - random.getFloat(0.08, 0.3),
        random.pickItem([0, 1 - smallHeight]),
        smallHeight,
      ),
    housing: () =>
      moveMark(
        sign,
        right + random.getFloat(0.35, 0.8),
        random.getFloat(0, 0.4),
        random.getFloat(0.3, 0.7),
      ),
  };
  const position = random.pickWeighted({
    top: 9,
    bottom: 7,
    side: 2,
    above: 1,
    left: 0.6,
    housing: 1.2,
  });
  return { mark: positions[position](), isOnHousing: position === 'housing' };
}
