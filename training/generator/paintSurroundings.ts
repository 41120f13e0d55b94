import {
  BLACK,
  formatColor,
  mixColors,
  pickContrastingColor,
  pickSurfaceColor,
  WHITE,
  type Color,
} from './colors';
import { createHousingCaption, createIcon } from './icons';
import { moveBeside, type Panel } from './layOutPanel';
import {
  createBar,
  createOutline,
  createSquare,
  groupMarks,
  hasOverlap,
  moveMark,
  padRectangle,
  paintMarks,
  type Context,
  type Mark,
} from './marks';
import { createText, pickFont } from './printedText';
import type { Random } from './random';

/** Larger than any framing. */
const SCENE_BOUNDS = createSquare(0, 0, 200);

/** A shelf, a grille, a container or a label: anything else in a kitchen. */
export function createClutter(random: Random): Mark {
  const bounds = {
    x: 0,
    y: 0,
    width: random.getLogFloat(0.05, 6),
    height: random.getLogFloat(0.05, 6),
  };
  const pitch = random.getLogFloat(0.12, 0.9);
  const factories = {
    solid: () => createBar(bounds, random.pickItem([0, 0.1, 3])),
    outline: () =>
      createOutline(
        bounds,
        random.pickItem([0, 0.2, 3]),
        random.getLogFloat(0.02, 0.2),
      ),
    grille: () =>
      groupMarks(
        Array.from({ length: random.getInteger(4, 14) }, (_, index) =>
          createBar({ ...bounds, x: index * pitch, width: pitch * 0.3 }),
        ),
      ),
    label: () =>
      moveMark(
        createHousingCaption(random),
        0,
        0,
        random.getLogFloat(0.12, 0.6),
      ),
    icon: () =>
      moveMark(createIcon(random), 0, 0, random.getLogFloat(0.2, 1.2)),
  };
  return factories[
    random.pickWeighted({
      solid: 6,
      outline: 2,
      grille: 1.5,
      label: 1,
      icon: 0.7,
    })
  ]();
}

/** Paints `mark` at a random position and angle, within about `spread` digit heights of the number. */
export function scatterMark(
  context: Context,
  random: Random,
  mark: Mark,
  color: string,
  spread: number,
): void {
  context.save();
  context.translate(
    1 + random.getGaussian(spread),
    0.5 + random.getGaussian(spread * 0.6),
  );
  context.rotate(
    random.pickItem([0, 0, Math.PI / 2, random.getFloat(-1.5, 1.5)]),
  );
  context.translate(-mark.width / 2, -mark.height / 2);
  paintMarks(context, [mark], color);
  context.restore();
}

export function paintBackground(context: Context, random: Random): void {
  paintMarks(
    context,
    [createBar(SCENE_BOUNDS)],
    formatColor(pickSurfaceColor(random)),
  );
  const clutterCount = random.pickItem([0, 4, 10, 20, 40]);
  for (let index = 0; index < clutterCount; index++) {
    scatterMark(
      context,
      random,
      createClutter(random),
      formatColor(pickSurfaceColor(random), random.getFloat(0.3, 1)),
      2.5,
    );
  }
  if (random.getBoolean(0.12)) {
    paintTexture(context, random);
  }
}

/** Fine, dense detail: frost, stains, small print or a patterned surface. */
function paintTexture(context: Context, random: Random): void {
  const colors = [pickSurfaceColor(random), pickSurfaceColor(random)];
  const maxSide = random.getLogFloat(0.1, 0.5);
  const fleckCount = random.getInteger(60, 300);
  for (let index = 0; index < fleckCount; index++) {
    const fleck = createBar({
      x: 1 + random.getGaussian(1.8),
      y: 0.5 + random.getGaussian(1),
      width: random.getLogFloat(0.02, maxSide),
      height: random.getLogFloat(0.02, maxSide),
    });
    paintMarks(context, [fleck], formatColor(random.pickItem(colors), 0.7));
  }
}

function createButton(random: Random): Mark {
  const face = random.getBoolean(0.7)
    ? createIcon(random)
    : moveMark(createHousingCaption(random), 0, 0, 0.6);
  return groupMarks([
    face,
    createOutline(
      padRectangle(face, 0.45),
      random.pickItem([0.1, 0.4, 2]),
      random.getFloat(0.04, 0.2),
    ),
  ]);
}

/** Paints the device around its window: body, bezel, buttons and captions. */
export function paintHousing(
  context: Context,
  random: Random,
  panel: Panel,
  windowColor: Color,
): void {
  const isFlush = random.getBoolean(0.25);
  const color = isFlush
    ? mixColors(windowColor, BLACK, random.getFloat(0, 0.2))
    : pickSurfaceColor(random);
  const face = groupMarks([createBar(panel.window), ...panel.housingMarks]);
  const body = padRectangle(
    face,
    random.getLogFloat(0.15, 3),
    random.getLogFloat(0.15, 2),
    random.getLogFloat(0.15, 3),
    random.getLogFloat(0.15, 4),
  );
  paintMarks(
    context,
    [createBar(body, random.getLogFloat(0.05, 1.5))],
    formatColor(color),
  );
  if (!isFlush && panel.housingMarks.length === 0 && random.getBoolean(0.12)) {
    paintTexture(context, random);
  }

  const bezelCount = isFlush ? 0 : random.getInteger(0, 2);
  for (let index = 0; index < bezelCount; index++) {
    const bezel = createOutline(
      padRectangle(panel.window, random.getFloat(0, 0.06)),
      random.getLogFloat(0.02, 0.3),
      random.getLogFloat(0.03, panel.housingMarks.length > 0 ? 0.15 : 0.6),
    );
    paintMarks(context, [bezel], formatColor(pickSurfaceColor(random)));
  }

  const marks = [...panel.housingMarks];
  const detailCount = random.getInteger(0, 6);
  for (let index = 0; index < detailCount; index++) {
    const createDetail = random.pickItem([
      createButton,
      createIcon,
      createHousingCaption,
      createHousingCaption,
    ]);
    const detail = moveMark(
      createDetail(random),
      0,
      0,
      random.getLogFloat(0.12, 0.42),
    );
    const movedDetail = moveBeside(
      random,
      detail,
      face,
      random.pickItem(['left', 'right', 'above', 'below']),
      random.getLogFloat(0.06, 0.7),
    );
    if (!marks.some(mark => hasOverlap(mark, movedDetail))) {
      marks.push(movedDetail);
    }
  }
  paintMarks(context, marks, formatColor(pickContrastingColor(random, color)));
}

/** Paints a dial thermometer, whose scale numbers are not readings. */
export function paintDial(context: Context, random: Random): void {
  const radius = random.getFloat(0.9, 2.8);
  const faceColor = mixColors(
    pickSurfaceColor(random),
    WHITE,
    random.getFloat(0.4, 1),
  );
  const inkColor = formatColor(pickContrastingColor(random, faceColor));
  const font = pickFont(random);
  const step = random.pickItem([5, 10, 20]);
  const labelHeight = radius * random.getFloat(0.08, 0.15);
  const face = createSquare(0, 0, radius * 2);

  context.save();
  context.translate(1, radius * random.getFloat(0.2, 0.6));
  paintMarks(context, [createBar(face, radius)], formatColor(faceColor));
  const labels = Array.from({ length: 9 }, (_, index) => {
    const label = moveMark(
      createText(String((index - 3) * step), font),
      0,
      0,
      labelHeight,
    );
    const angle = (index - 4) * 0.6;
    return moveMark(
      label,
      0.68 * radius * Math.sin(angle) - label.width / 2,
      -0.68 * radius * Math.cos(angle) - labelHeight / 2,
    );
  });
  const unit = moveMark(
    createText(random.pickItem(['°C', '°F']), font),
    -labelHeight,
    radius * 0.3,
    labelHeight,
  );
  paintMarks(
    context,
    [createOutline(face, radius, radius * 0.06), unit, ...labels],
    inkColor,
  );
  const tick = createBar({
    x: radius * 0.85,
    y: 0,
    width: radius * 0.1,
    height: radius * 0.015,
  });
  for (let index = 0; index < 50; index++) {
    context.rotate((2 * Math.PI) / 50);
    tick.draw(context);
  }
  context.rotate(random.getFloat(0, 2 * Math.PI));
  paintMarks(
    context,
    [
      createBar({
        x: -radius * 0.2,
        y: 0,
        width: radius,
        height: radius * 0.04,
      }),
    ],
    random.pickItem([inkColor, 'red']),
  );
  context.restore();
}
