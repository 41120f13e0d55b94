import {
  BLACK,
  formatColor,
  mixColors,
  pickColor,
  WHITE,
  type Color,
} from './colors';
import { createLayer, type Framing } from './framing';
import type { Panel } from './layOutPanel';
import {
  createBar,
  getBottom,
  getRight,
  moveMark,
  paintMarks,
  type Context,
  type Rectangle,
} from './marks';
import { paintHousing } from './paintSurroundings';
import type { Random } from './random';

export interface Scene {
  context: Context;
  framing: Framing;
  random: Random;
  difficulty: number;
}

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

const RED: Color = [255, 25, 20];
const LED_COLORS: Color[] = [
  RED,
  RED,
  RED,
  [255, 20, 70],
  [255, 80, 20],
  [255, 170, 20],
  [50, 255, 50],
  [170, 255, 30],
  [40, 90, 255],
  [60, 160, 255],
  [70, 255, 230],
  [240, 245, 255],
  [205, 225, 255],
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

/** Sets a style that fades across the number, as a display does when it is lit unevenly or seen at an angle. */
function setUnevenStyle(
  context: Context,
  { random, difficulty }: Scene,
  panel: Panel,
  color: Color,
): void {
  const gradient = context.createLinearGradient(
    panel.textBounds.x,
    random.getFloat(-1, 2),
    getRight(panel.textBounds),
    random.getFloat(-1, 2),
  );
  const maxFade = random.getBoolean(0.4) ? 0.6 * difficulty : 0;
  for (const offset of [0, 0.33, 0.67, 1]) {
    gradient.addColorStop(
      offset,
      formatColor(color, 1 - random.getFloat(0, maxFade)),
    );
  }
  context.fillStyle = gradient;
  context.strokeStyle = gradient;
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
  const windowColor = mixColors(
    tint,
    BLACK,
    random.getFloat(0, 0.15 + 0.35 * difficulty),
  );
  const darkestInk: Color = random.getBoolean(0.15)
    ? [30, 20, 130]
    : [10, 12, 18];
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

/** Draws `layer` over the scene. `blur` is in digit heights. */
function compositeLayer(
  { context, framing }: Scene,
  layer: Context,
  blur: number,
  opacity: number,
  operation: 'lighter' | 'source-over',
): void {
  context.save();
  context.resetTransform();
  context.filter = `blur(${(blur * framing.digitHeightPx).toFixed(2)}px)`;
  context.globalAlpha = opacity;
  context.globalCompositeOperation = operation;
  context.drawImage(layer.canvas, 0, 0);
  context.restore();
}

/** Paints a device with luminous characters on a dark ground. */
export function paintLed(scene: Scene, panel: Panel): void {
  const { context, framing, random, difficulty } = scene;
  const color = mixColors(
    random.pickItem(LED_COLORS),
    pickColor(random),
    random.getFloat(0, 0.1),
  );
  const filterColor = random.pickItem([
    color,
    color,
    WHITE,
    WHITE,
    pickColor(random),
  ]);
  const isWhiteOnBlue =
    color[0] > 170 && color[2] > 200 && random.getBoolean(0.3);
  const windowColor = isWhiteOnBlue
    ? mixColors([20, 60, 230], pickColor(random), 0.25)
    : mixColors(BLACK, filterColor, random.getLogFloat(0.03, 0.36));

  paintHousing(context, random, panel, windowColor);
  paintMarks(
    context,
    [createBar(panel.window, random.getLogFloat(0.02, 0.25))],
    formatColor(windowColor),
  );
  const isOverexposed = random.getBoolean(0.25 + 0.35 * difficulty);
  if (random.getBoolean(0.45)) {
    // Without a tinted filter, unlit segments are pale plastic.
    const maxOpacity = 0.08 + difficulty * (isOverexposed ? 0.5 : 0.18);
    paintMarks(
      context,
      panel.unlitMarks,
      formatColor(
        mixColors(color, WHITE, random.getFloat(0, 1)),
        random.getFloat(0.03, maxOpacity),
      ),
    );
  }

  const light = createLayer(framing);
  paintMarks(
    light,
    panel.secondaryMarks,
    formatColor(random.getBoolean(0.6) ? color : random.pickItem(LED_COLORS)),
  );
  setUnevenStyle(light, scene, panel, color);
  panel.litMarks.forEach(mark => mark.draw(light));
  if (isOverexposed || random.getBoolean(0.5)) {
    compositeLayer(
      scene,
      light,
      random.getLogFloat(0.06, 0.35),
      random.getFloat(isOverexposed ? 0.5 : 0.15, 1),
      'lighter',
    );
  }
  const isFlooded = isOverexposed && random.getBoolean(0.45 * difficulty);
  if (isFlooded && Math.min(...color) < 100) {
    // The glow saturates one colour channel across the digits, so only the other two show their shape.
    const glowCount = random.getInteger(1, 3);
    for (let index = 0; index < glowCount; index++) {
      compositeLayer(scene, light, random.getFloat(0.08, 0.3), 1, 'lighter');
    }
  }
  compositeLayer(scene, light, 0, 1, 'source-over');
  if (isOverexposed) {
    // The sensor saturates: strokes thicken, and their centres turn white or yellow.
    const bloom = random.getFloat(0.015, 0.03 + 0.035 * difficulty);
    const bloomCount = random.getInteger(1, 3);
    for (let index = 0; index < bloomCount; index++) {
      compositeLayer(scene, light, bloom, 1, 'lighter');
    }
    const core = createLayer(framing);
    const coreColor = mixColors(
      color,
      random.pickItem([WHITE, WHITE, [255, 240, 130]]),
      random.getFloat(isFlooded ? 0.8 : 0.4, 1),
    );
    paintMarks(
      core,
      [...panel.litMarks, ...panel.secondaryMarks],
      formatColor(coreColor),
    );
    const coreCount = random.pickItem([1, 1, 2]);
    for (let index = 0; index < coreCount; index++) {
      compositeLayer(
        scene,
        core,
        bloom * random.getFloat(0, 0.55),
        1,
        'lighter',
      );
    }
  }
}
