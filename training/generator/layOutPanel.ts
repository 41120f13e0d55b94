import { pickNumber, pickTime, type DisplayContent } from './displayContent';
import { createDotMatrixTypeface } from './dotMatrixTypeface';
import { createCaption, createIcon } from './icons';
import { layOutRow } from './layOutRow';
import {
  createBar,
  getBottom,
  getRight,
  groupMarks,
  hasOverlap,
  moveMark,
  padRectangle,
  type Mark,
  type Rectangle,
} from './marks';
import { createPrintedTypeface } from './printedText';
import type { Random } from './random';
import { createSegmentTypeface } from './segmentTypeface';
import type { Typeface } from './typeface';
import { layOutUnitSign, type DisplayUnit } from './unitSign';

export interface Panel {
  /** The main number or word, with its minus sign and without its unit. */
  textBounds: Rectangle;
  /** `textBounds` together with the unit sign. */
  readingBounds: Rectangle;
  window: Rectangle;
  litMarks: Mark[];
  /** Icons, captions and other numbers, which an LED panel may light in another colour. */
  secondaryMarks: Mark[];
  unlitMarks: Mark[];
  housingMarks: Mark[];
}

function pickTypeface(random: Random, text: string): Typeface {
  const factories = {
    segment: createSegmentTypeface,
    printed: createPrintedTypeface,
    dotMatrix: createDotMatrixTypeface,
  };
  const isWord = /[a-z]/i.test(text);
  return factories[
    random.pickWeighted({ segment: 85, printed: 10, dotMatrix: isWord ? 0 : 5 })
  ](random);
}

/** A clock, a humidity or a second temperature. Only the first two may be as large as the main number. */
function createNeighbor(
  random: Random,
  typeface: Typeface,
  mainUnit: DisplayUnit | null,
): Mark {
  const { text, unit, maxScale } = random.pickItem([
    { text: pickTime(random), unit: null, maxScale: 0.9 },
    {
      text: String(random.getInteger(10, 99)),
      unit: '%' as const,
      maxScale: mainUnit === '%' ? 0.7 : 1.05,
    },
    { text: pickNumber(random), unit: mainUnit, maxScale: 0.78 },
  ]);
  const row = layOutRow(random, typeface, text);
  const unitMarks = unit
    ? [layOutUnitSign(random, typeface, row, unit).mark]
    : [];
  return moveMark(
    groupMarks([...row.litMarks, ...unitMarks]),
    0,
    0,
    random.getFloat(0.3, maxScale),
  );
}

type Side = 'left' | 'right' | 'above' | 'below';

/** Moves `mark` to a random position along one side of `anchor`, `gap` away from it. */
export function moveBeside(
  random: Random,
  mark: Mark,
  anchor: Rectangle,
  side: Side,
  gap: number,
): Mark {
  const alongX =
    anchor.x + random.getFloat(-0.4, anchor.width - mark.width + 0.4);
  const alongY =
    anchor.y + random.getFloat(-0.1, anchor.height - mark.height + 0.1);
  const { x, y } = {
    left: { x: anchor.x - gap - mark.width, y: alongY },
    right: { x: anchor.x + anchor.width + gap, y: alongY },
    above: { x: alongX, y: anchor.y - gap - mark.height },
    below: { x: alongX, y: anchor.y + anchor.height + gap },
  }[side];
  return moveMark(mark, x - mark.x, y - mark.y);
}

function createSecondaryMarks(
  random: Random,
  typeface: Typeface,
  reading: Rectangle,
  content: DisplayContent,
): Mark[] {
  const marks: Mark[] = [];
  function addMark(mark: Mark, side: Side, gap: number): void {
    const movedMark = moveBeside(random, mark, reading, side, gap);
    // Blurred, a caption at this height is a minus sign, and would teach the recognizer to ignore one.
    const resemblesMinus =
      side === 'left' &&
      mark.width > 2 * mark.height &&
      movedMark.y > 0.2 &&
      getBottom(movedMark) < 0.75;
    if (!resemblesMinus && !marks.some(other => hasOverlap(other, movedMark))) {
      marks.push(movedMark);
    }
  }

  const neighborCount = content.text
    ? random.pickItem([0, 0, 0, 0, 1, 1, 2, 3])
    : 0;
  for (let index = 0; index < neighborCount; index++) {
    const side = random.pickWeighted({
      below: 6,
      above: 2.5,
      left: 0.6,
      right: 1,
    });
    const gap =
      side === 'left' || side === 'right'
        ? random.getFloat(0.5, 1.2)
        : random.getLogFloat(0.08, 0.6);
    addMark(createNeighbor(random, typeface, content.unit), side, gap);
  }
  if (random.getBoolean(0.2)) {
    const divider = createBar({
      x: 0,
      y: 0,
      width: reading.width + 1,
      height: random.getFloat(0.01, 0.04),
    });
    marks.push(
      moveBeside(
        random,
        divider,
        reading,
        random.pickItem(['above', 'below']),
        random.getFloat(0.05, 0.2),
      ),
    );
  }
  if (random.getBoolean(0.1)) {
    // A bar-shaped status lamp, which only its height tells from a minus sign.
    const width = random.getFloat(0.12, 0.35);
    const y = random.pickItem([
      random.getFloat(-0.05, 0.1),
      random.getFloat(0.78, 0.95),
    ]);
    marks.push(
      createBar({
        x: reading.x - width - random.getFloat(0.1, 0.7),
        y,
        width,
        height: random.getFloat(0.06, 0.13),
      }),
    );
  }
  const annunciatorCount = random.pickItem([0, 0, 1, 2, 3, 5, 8]);
  for (let index = 0; index < annunciatorCount; index++) {
    const annunciator = random.getBoolean(0.6)
      ? moveMark(createIcon(random), 0, 0, random.getFloat(0.16, 0.42))
      : moveMark(createCaption(random), 0, 0, random.getFloat(0.08, 0.2));
    addMark(
      annunciator,
      random.pickWeighted({ left: 4, right: 2, above: 2, below: 1.5 }),
      random.getLogFloat(0.08, 0.7),
    );
  }
  return marks;
}

/** Lays out everything that the display window shows. A blank display has the layout of a number, unlit. */
export function layOutPanel(random: Random, content: DisplayContent): Panel {
  const text = content.text || pickNumber(random);
  const typeface = pickTypeface(random, text);
  const row = layOutRow(random, typeface, text, content);
  const textMark = { ...groupMarks(row.litMarks), y: 0, height: 1 };
  const unitSign =
    content.unit || random.getBoolean(0.4)
      ? layOutUnitSign(random, typeface, row, content.unit)
      : null;
  const housingMarks = unitSign?.isOnHousing ? [unitSign.mark] : [];
  const litMarks =
    unitSign && !unitSign.isOnHousing ? [textMark, unitSign.mark] : [textMark];
  const readingBounds = groupMarks([...litMarks, ...housingMarks]);

  const maxRight = Math.min(...housingMarks.map(mark => mark.x - 0.15));
  const secondaryMarks = createSecondaryMarks(
    random,
    typeface,
    readingBounds,
    content,
  ).filter(mark => getRight(mark) < maxRight);
  const contentBounds = groupMarks([
    ...litMarks,
    ...secondaryMarks,
    ...row.unlitMarks,
  ]);
  const window = padRectangle(
    contentBounds,
    random.getLogFloat(0.1, 1.2),
    random.getLogFloat(0.05, 0.7) - 0.07,
    Math.min(random.getLogFloat(0.05, 1), maxRight - getRight(contentBounds)),
    random.getLogFloat(0.08, 0.7) - 0.05,
  );
  return {
    textBounds: textMark,
    readingBounds,
    window,
    litMarks: content.text ? litMarks : [],
    secondaryMarks,
    unlitMarks: row.unlitMarks,
    housingMarks,
  };
}
