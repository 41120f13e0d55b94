import type { RotatedBox } from '../../server/src/photo-read/rotatedBox';
import type { DisplayContent } from './displayContent';
import { encodePhoto } from './encodePhoto';
import { createLayer, pickFraming, projectBox } from './framing';
import { layOutPanel } from './layOutPanel';
import { getRight } from './marks';
import { paintLcd } from './paintLcd';
import { paintLed, paintUnfilteredLed } from './paintLed';
import { paintLighting } from './paintLighting';
import { paintBackground, paintDial } from './paintSurroundings';
import { createRandom } from './random';
import type { Scene } from './scene';

const DEVICE_PAINTERS = {
  lcd: paintLcd,
  led: paintLed,
  'unfiltered-led': paintUnfilteredLed,
};

export interface DisplayPhotoOptions extends DisplayContent {
  /** Decides the device, the framing and the light. The same options give the same photo. */
  seed: number;
  /** From 0, a careful photo in good light (the default), to 1, with glare, condensation, blur and tilt. */
  difficulty?: number;
  /** By default a few hundred pixels, which is enough for the reader. */
  widthPx?: number;
}

export interface DisplayPhoto {
  jpeg: Buffer;
  /** Where the text is, or would be, in pixels. */
  box: RotatedBox;
  /** How far the unit sign extends to the right of `box`, in digit heights. */
  unitExtent: number;
}

/** Draws a photo of a thermometer or a controller panel that shows `options.text`. */
export async function generateDisplayPhoto(
  options: DisplayPhotoOptions,
): Promise<DisplayPhoto> {
  const random = createRandom(options.seed);
  const {
    difficulty = 0,
    technology = random.pickWeighted({ lcd: 55, led: 45 }),
  } = options;
  const panel = layOutPanel(random, options);
  const framing = pickFraming(
    random,
    panel.readingBounds,
    difficulty,
    options.widthPx,
  );
  const scene: Scene = {
    context: createLayer(framing),
    framing,
    random,
    difficulty,
  };

  paintBackground(scene.context, random);
  if (options.text !== null) {
    DEVICE_PAINTERS[technology](scene, panel);
  } else if (random.getBoolean(0.35)) {
    paintDial(scene.context, random);
  }
  paintLighting(scene);

  return {
    jpeg: await encodePhoto(scene),
    box: projectBox(framing, panel.textBounds),
    unitExtent: getRight(panel.readingBounds) - getRight(panel.textBounds),
  };
}
