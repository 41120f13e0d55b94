import {
  BLACK,
  formatColor,
  mixColors,
  pickColor,
  WHITE,
  type Color,
} from './colors';
import { createLayer } from './framing';
import type { Panel } from './layOutPanel';
import { createBar, emboldenMark, paintMarks, type Context } from './marks';
import { paintHousing } from './paintSurroundings';
import type { Scene } from './scene';
import { setUnevenStyle } from './setUnevenStyle';

const RED: Color = [255, 12, 20];
const LED_COLORS: Color[] = [
  RED,
  RED,
  RED,
  [255, 10, 60],
  [255, 80, 20],
  [255, 170, 20],
  [25, 255, 30],
  [170, 255, 30],
  [40, 90, 255],
  [60, 160, 255],
  [70, 255, 230],
  [240, 245, 255],
  [205, 225, 255],
];

const BLUE_BACKLIGHT: Color = [20, 60, 230];

/** At the extreme, the glow saturates one colour channel between the strokes, and only the other two show the digits. */
const LED_EXPOSURES = {
  normal: {
    minGlow: 0,
    maxGlow: 0.8,
    maxUnlitOpacity: 0.27,
    minCoreWhiteness: null,
  },
  high: {
    minGlow: 0.3,
    maxGlow: 1,
    maxUnlitOpacity: 0.45,
    minCoreWhiteness: 0.45,
  },
  extreme: {
    minGlow: 1.8,
    maxGlow: 5,
    maxUnlitOpacity: 0.65,
    minCoreWhiteness: 0.85,
  },
};

function isWhite(color: Color): boolean {
  return Math.min(...color) > 150;
}

/** Adds `layer`, multiplied by `gain`, to the scene. `blur` is in digit heights. */
function addLight(
  { context, framing }: Scene,
  layer: Context,
  blur: number,
  gain: number,
): void {
  context.save();
  context.resetTransform();
  context.filter = `blur(${(blur * framing.digitHeightPx).toFixed(2)}px)`;
  context.globalCompositeOperation = 'lighter';
  for (let remainingGain = gain; remainingGain > 0; remainingGain--) {
    context.globalAlpha = Math.min(1, remainingGain);
    context.drawImage(layer.canvas, 0, 0);
  }
  context.restore();
}

/** The sensor saturates: strokes thicken, and their centres turn white or yellow. */
function paintBloom(
  scene: Scene,
  panel: Panel,
  light: Context,
  coreColor: Color,
): void {
  const { framing, random, difficulty } = scene;
  const bloom = random.getFloat(0.015, 0.03 + 0.03 * difficulty);
  addLight(scene, light, bloom, random.getInteger(1, 3));
  const core = createLayer(framing);
  const extraWidth = random.pickItem([0, random.getFloat(0, 0.04)]);
  paintMarks(
    core,
    [
      ...panel.litMarks.map(mark => emboldenMark(mark, extraWidth)),
      ...panel.secondaryMarks,
    ],
    formatColor(coreColor),
  );
  addLight(scene, core, bloom * random.getFloat(0, 0.5), 1);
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
  const windowColor =
    isWhite(color) && random.getBoolean(0.3)
      ? mixColors(BLUE_BACKLIGHT, pickColor(random), 0.25)
      : mixColors(BLACK, filterColor, random.getLogFloat(0.03, 0.36));
  const exposure =
    LED_EXPOSURES[
      random.pickWeighted({
        normal: 4.5,
        high: 3,
        extreme: isWhite(color) ? 0 : 1 + 3 * difficulty,
      })
    ];

  paintHousing(context, random, panel, windowColor);
  paintMarks(
    context,
    [createBar(panel.window, random.getLogFloat(0.02, 0.25))],
    formatColor(windowColor),
  );
  if (random.getBoolean(0.6)) {
    // Without a tinted filter, unlit segments show as pale plastic.
    const opacity =
      exposure.maxUnlitOpacity *
      random.getFloat(0.15, 0.5 + 0.5 * Math.sqrt(difficulty));
    paintMarks(
      context,
      panel.unlitMarks,
      formatColor(mixColors(color, WHITE, random.getFloat(0.1, 1)), opacity),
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
  addLight(scene, light, 0, 1);
  addLight(
    scene,
    light,
    random.getFloat(0.06, 0.32),
    random.getFloat(exposure.minGlow, exposure.maxGlow),
  );
  if (exposure.minCoreWhiteness !== null) {
    const saturatedColor = random.pickItem<Color>([
      WHITE,
      WHITE,
      [255, 240, 130],
    ]);
    paintBloom(
      scene,
      panel,
      light,
      mixColors(
        color,
        saturatedColor,
        random.getFloat(exposure.minCoreWhiteness, 1),
      ),
    );
  }
}

/** Paints an overexposed LED with no tinted filter: its colour fills the window, and its unlit segments are pale. */
export function paintUnfilteredLed(scene: Scene, panel: Panel): void {
  const { context, framing, random } = scene;
  const color = random.pickItem(LED_COLORS.filter(item => !isWhite(item)));
  const windowColor = mixColors(
    mixColors(BLACK, color, random.getFloat(0.15, 0.9)),
    WHITE,
    random.getFloat(0, 0.25),
  );

  paintHousing(context, random, panel, windowColor);
  paintMarks(context, [createBar(panel.window)], formatColor(windowColor));
  paintMarks(
    context,
    panel.unlitMarks,
    formatColor(WHITE, random.getFloat(0.1, 0.58)),
  );

  const light = createLayer(framing);
  paintMarks(
    light,
    [...panel.litMarks, ...panel.secondaryMarks],
    formatColor(color),
  );
  addLight(scene, light, random.getFloat(0.1, 0.5), random.getFloat(0.2, 1.5));
  paintBloom(
    scene,
    panel,
    light,
    mixColors(color, WHITE, random.getFloat(0.8, 1)),
  );
}
