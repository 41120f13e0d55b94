import { BLACK, formatColor, mixColors, pickColor, type Color } from './colors';
import type { Panel } from './layOutPanel';
import {
  createBar,
  getBottom,
  getRight,
  moveMark,
  paintMarks,
  type Rectangle,
} from './marks';
import { paintHousing } from './paintSurroundings';
import type { Scene } from './scene';
import { setUnevenStyle } from './setUnevenStyle';

const REFLECTIVE_LCD_COLORS: Color[] = [
  [168, 178, 156],
  [182, 186, 182],
  [158, 164, 128],
  [200, 198, 176],
  [228, 230, 228],
  [140, 165, 165],
];
const BACKLIT_LCD_COLORS: Color[] = [
  [120, 190, 255],
  [190, 215, 255],
  [150, 220, 70],
  [255, 160, 40],
  [90, 220, 200],
  [250, 110, 90],
];

/** The bezel's shadow, along the top or a side of the window. */
function paintBezelShadow({ context, random }: Scene, window: Rectangle): void {
  const depth = random.getLogFloat(0.08, 0.6);
  const line = random.pickItem<[number, number, number, number]>([
    [0, window.y, 0, window.y + depth],
    [0, window.y, 0, window.y + depth],
    [0, getBottom(window), 0, getBottom(window) - depth],
    [window.x, 0, window.x + depth, 0],
    [getRight(window), 0, getRight(window) - depth, 0],
  ]);
  const gradient = context.createLinearGradient(...line);
  gradient.addColorStop(
    random.getFloat(0, 0.8),
    formatColor(BLACK, random.getFloat(0.15, 0.65)),
  );
  gradient.addColorStop(1, formatColor(BLACK, 0));
  context.fillStyle = gradient;
  createBar(window).draw(context);
}

/** Paints a device with dark characters on a reflective or backlit ground. */
export function paintLcd(scene: Scene, panel: Panel): void {
  const { context, random, difficulty } = scene;
  const tint = mixColors(
    random.pickItem(
      random.getBoolean(0.78) ? REFLECTIVE_LCD_COLORS : BACKLIT_LCD_COLORS,
    ),
    pickColor(random),
    random.getFloat(0, 0.15),
  );
  // A camera that exposes for a bright housing leaves the window dark.
  const darkness = random.getBoolean(0.2 * difficulty)
    ? random.getFloat(0.5, 0.82)
    : random.getFloat(0, 0.15 + 0.35 * difficulty);
  const windowColor = mixColors(tint, BLACK, darkness);
  const darkestInk = mixColors(
    random.getBoolean(0.15) ? [30, 20, 130] : [10, 12, 18],
    BLACK,
    darkness,
  );
  const inkColor = mixColors(
    windowColor,
    darkestInk,
    random.getFloat(0.85 - 0.6 * difficulty, 1),
  );
  const marks = [...panel.litMarks, ...panel.secondaryMarks];

  paintHousing(context, random, panel, windowColor);
  paintMarks(
    context,
    [createBar(panel.window, random.getLogFloat(0.02, 0.25))],
    formatColor(windowColor),
  );
  if (random.getBoolean(0.3)) {
    paintMarks(
      context,
      panel.unlitMarks,
      formatColor(
        inkColor,
        random.getLogFloat(0.025, 0.06 + 0.16 * difficulty),
      ),
    );
  }
  if (random.getBoolean(0.4)) {
    // Segments cast a shadow on the reflector behind them.
    const [offsetX, offsetY] = [
      random.getGaussian(0.022),
      random.getFloat(-0.02, 0.05),
    ];
    paintMarks(
      context,
      marks.map(mark => moveMark(mark, offsetX, offsetY)),
      formatColor(inkColor, random.getFloat(0.1, 0.4)),
    );
  }
  setUnevenStyle(context, scene, panel, inkColor);
  marks.forEach(mark => mark.draw(context));
  const shadowCount = random.getInteger(0, 2);
  for (let index = 0; index < shadowCount; index++) {
    paintBezelShadow(scene, panel.window);
  }
}
