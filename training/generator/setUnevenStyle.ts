import { formatColor, type Color } from './colors';
import type { Panel } from './layOutPanel';
import { getRight, type Context } from './marks';
import type { Scene } from './scene';

/** Sets a style that fades across the number, as a display does when it is lit unevenly or seen at an angle. */
export function setUnevenStyle(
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
