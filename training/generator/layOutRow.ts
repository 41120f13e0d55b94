import {
  createBar,
  createSquare,
  emboldenMark,
  fadeMark,
  getRight,
  groupMarks,
  moveMark,
  type Mark,
} from './marks';
import type { Random } from './random';
import type { Typeface } from './typeface';

export interface Row {
  litMarks: Mark[];
  unlitMarks: Mark[];
  /** The decimal digit, where it is smaller than the others and leaves room above. */
  smallDigit: Mark | null;
}

/** From 0 (invisible) to 1 (as strong as the digits). */
export interface RowOpacities {
  pointOpacity?: number;
  minusOpacity?: number;
}

/** Returns the minus sign of a number whose first cell starts at x = 0. */
function createMinus(
  random: Random,
  typeface: Typeface,
  firstCharacter: string,
): Mark {
  const { cellWidth, spacing, strokeWidth } = typeface;
  const freeWidth = typeface.createGlyph(firstCharacter).x;
  const hasHalfEmptyCell = freeWidth > cellWidth / 2;
  const form = random.pickWeighted({
    ownCell: 4,
    narrow: 4,
    distantCell: typeface.unlitCell && !hasHalfEmptyCell ? 0.7 : 0,
    sharedCell: hasHalfEmptyCell ? 3 : 0,
  });
  if (form === 'ownCell' || form === 'distantCell') {
    const cellCount = form === 'ownCell' ? 1 : 2;
    return moveMark(
      typeface.createGlyph('-'),
      -cellCount * (cellWidth + spacing),
      0,
    );
  }
  const width = random.getFloat(0.15, 0.42);
  const height = Math.min(
    strokeWidth * random.getFloat(0.7, 1.1),
    width * 0.55,
  );
  const right =
    form === 'sharedCell'
      ? freeWidth - random.getFloat(0.02, 0.14)
      : -random.getFloat(0.04, 0.28);
  const centerY = random.getBoolean(0.85) ? 0.5 : random.getFloat(0.3, 0.6);
  return createBar(
    { x: right - width, y: centerY - height / 2, width, height },
    random.pickItem([0, height / 2]),
  );
}

/** Some fridge panels mark a value above zero. Only its vertical bar tells this sign from a minus. */
function createPlus(random: Random, { strokeWidth }: Typeface): Mark {
  const side = random.getFloat(0.26, 0.48);
  const thickness = Math.min(strokeWidth, side * 0.27);
  const centerX = -random.getFloat(0.05, 0.25) - side / 2;
  const square = createSquare(centerX, 0.5, side);
  return groupMarks([
    createBar({ ...square, y: 0.5 - thickness / 2, height: thickness }),
    createBar({ ...square, x: centerX - thickness / 2, width: thickness }),
  ]);
}

function createComma(point: Mark): Mark {
  const tail = createBar({
    x: point.x + point.width * 0.3,
    y: point.y + point.height * 0.8,
    width: point.width * 0.5,
    height: point.height,
  });
  return groupMarks([point, tail]);
}

/** Lays out a number, a time or a word, one unit high. */
export function layOutRow(
  random: Random,
  typeface: Typeface,
  text: string,
  { pointOpacity = 1, minusOpacity = 1 }: RowOpacities = {},
): Row {
  const { cellWidth, spacing, strokeWidth, slant, unlitCell } = typeface;
  const isNegative = /^-\d/.test(text);
  const characters = [...(isNegative ? text.slice(1) : text)];
  const lastDigitScale =
    /\.\d$/.test(text) && random.getBoolean(0.3)
      ? random.getLogFloat(0.4, 0.82)
      : 1;
  const isLastDigitRaised = random.getBoolean(0.06);
  const pointSize = random.getBoolean(0.6)
    ? Math.max(0.06, strokeWidth * random.getFloat(0.8, 1.35))
    : random.getFloat(0.056, 0.17);
  const pointRadius = random.getBoolean(0.6) ? pointSize / 2 : 0;
  const pointY =
    1 - pointSize / 2 + random.pickItem([0, 0, random.getFloat(-0.02, 0.07)]);
  const hasPointInEveryCell = spacing > pointSize && random.getBoolean(0.7);
  const pointGap = hasPointInEveryCell
    ? spacing
    : Math.max(spacing, pointSize + random.getLogFloat(0.02, 0.4) - 0.03);
  const pointShift =
    random.getFloat(-0.45, 0.1) * Math.max(0, pointGap - pointSize);

  const createDot = (gapStartX: number, y: number): Mark =>
    createBar(
      createSquare(
        gapStartX + pointGap / 2 + pointShift + slant * (0.5 - y),
        y,
        pointSize,
      ),
      pointRadius,
    );

  const row: Row = { litMarks: [], unlitMarks: [], smallDigit: null };

  function addUnlitCell(x: number, y: number, scale: number): void {
    if (unlitCell) {
      const cell = moveMark(unlitCell, x, y, scale);
      row.unlitMarks.push(
        cell,
        ...(hasPointInEveryCell ? [createDot(getRight(cell), pointY)] : []),
      );
    }
  }

  let cursorX = 0;
  characters.forEach((character, index) => {
    if (character === '.' || character === ':') {
      const dotYs = character === '.' ? [pointY] : [0.3, 0.7];
      const dots = groupMarks(dotYs.map(y => createDot(cursorX - spacing, y)));
      const isComma =
        character === '.' && random.getBoolean(unlitCell ? 0.02 : 0.2);
      row.litMarks.push(
        fadeMark(isComma ? createComma(dots) : dots, pointOpacity),
      );
      cursorX += pointGap - spacing;
      return;
    }
    const scale = index === characters.length - 1 ? lastDigitScale : 1;
    const y = isLastDigitRaised ? 0 : 1 - scale;
    const scaledGlyph = moveMark(
      typeface.createGlyph(character),
      cursorX,
      y,
      scale,
    );
    const glyph =
      scale < 1 && random.getBoolean(0.5)
        ? emboldenMark(
            scaledGlyph,
            strokeWidth * (1 - scale) * random.getFloat(0, 0.5),
          )
        : scaledGlyph;
    row.litMarks.push(glyph);
    addUnlitCell(cursorX, y, scale);
    if (y > 0) {
      row.smallDigit = { ...glyph, x: cursorX, width: cellWidth * scale };
    }
    if (
      unlitCell &&
      spacing > pointSize &&
      scale === 1 &&
      random.getBoolean(0.025)
    ) {
      // Some controllers light a status lamp between the tops of two digits.
      row.litMarks.push(createDot(cursorX - spacing, pointSize / 2));
    }
    cursorX += cellWidth * scale + spacing;
  });

  let leadingCellCount = random.pickItem([0, 0, 1, 1, 2]);
  if (isNegative) {
    const minus = createMinus(random, typeface, text.charAt(1));
    row.litMarks.push(fadeMark(minus, minusOpacity));
    const isInOwnCell = minus.width > cellWidth * 0.9;
    leadingCellCount = isInOwnCell
      ? Math.round(-minus.x / (cellWidth + spacing))
      : 0;
  } else if (/^[\d.]+$/.test(text) && random.getBoolean(0.04)) {
    row.litMarks.push(createPlus(random, typeface));
    leadingCellCount = 0;
  }
  for (let cellIndex = 1; cellIndex <= leadingCellCount; cellIndex++) {
    addUnlitCell(-cellIndex * (cellWidth + spacing), 0, 1);
  }
  return row;
}
