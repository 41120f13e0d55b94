import { createCanvas, DOMMatrix } from '@napi-rs/canvas';
import type { RotatedBox } from '../../server/src/photo-read/rotatedBox';
import {
  getBottom,
  getRight,
  padRectangle,
  type Context,
  type Rectangle,
} from './marks';
import type { Random } from './random';

/** How the camera sees the panel. */
export interface Framing {
  widthPx: number;
  heightPx: number;
  digitHeightPx: number;
  /** From panel coordinates to pixels. */
  matrix: DOMMatrix;
}

function transformBounds(matrix: DOMMatrix, rectangle: Rectangle): Rectangle {
  const corners = [rectangle.x, getRight(rectangle)].flatMap(x =>
    [rectangle.y, getBottom(rectangle)].map(y =>
      matrix.transformPoint({ x, y }),
    ),
  );
  const xs = corners.map(corner => corner.x);
  const ys = corners.map(corner => corner.y);
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** Picks a tilted, off-centre view that contains `subject`. Without `widthPx`, it is small enough to draw quickly. */
export function pickFraming(
  random: Random,
  subject: Rectangle,
  difficulty: number,
  widthPx?: number,
): Framing {
  const tilt = 0.3 + 0.7 * difficulty;
  const angle = random.getGaussian(random.getBoolean(0.25) ? 0.2 : 0.06) * tilt;
  const shear = random.getGaussian(0.09) * tilt;
  const stretch = Math.exp(random.getGaussian(0.12) * tilt);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const pose = new DOMMatrix([
    stretch * cos,
    stretch * sin,
    shear * cos - sin,
    shear * sin + cos,
    0,
    0,
  ]);

  const bounds = transformBounds(
    pose,
    padRectangle(subject, 0.35, 0.06, 0.12, 0.06),
  );
  const aspectRatio = random.getBoolean(0.12 * difficulty)
    ? random.getFloat(0.75, 1.4)
    : random.getFloat(1.4, 2.7);
  const looseness = random.getBoolean(0.4 * difficulty)
    ? random.getLogFloat(1.6, 4)
    : random.getLogFloat(1.02, 1.8);
  const height =
    Math.max(bounds.height, bounds.width / aspectRatio) * looseness;
  const width = height * aspectRatio;
  const pickOffset = (slack: number): number =>
    (slack * (random.getFloat(0, 1) + random.getFloat(0, 1))) / 2;
  const left = bounds.x - pickOffset(width - bounds.width);
  const top = bounds.y - pickOffset(height - bounds.height);

  const defaultDigitHeightPx = Math.min(
    random.getFloat(44 - 24 * difficulty, 64),
    Math.max(18, 330 / Math.sqrt(width * height)),
  );
  const digitHeightPx = widthPx ? widthPx / width : defaultDigitHeightPx;
  const [a, b, c, d, e, f] = [pose.a, pose.b, pose.c, pose.d, -left, -top];
  return {
    widthPx: Math.round(width * digitHeightPx),
    heightPx: Math.round(height * digitHeightPx),
    digitHeightPx,
    matrix: new DOMMatrix(
      [a, b, c, d, e, f].map(value => value * digitHeightPx),
    ),
  };
}

/** Returns the box, in pixels, of a rectangle that is one digit high. */
export function projectBox(
  { matrix, digitHeightPx }: Framing,
  rectangle: Rectangle,
): RotatedBox {
  const center = matrix.transformPoint({
    x: rectangle.x + rectangle.width / 2,
    y: rectangle.y + rectangle.height / 2,
  });
  return {
    centerX: center.x,
    centerY: center.y,
    width: rectangle.width * Math.hypot(matrix.a, matrix.b),
    height: digitHeightPx,
    angle: Math.atan2(matrix.b, matrix.a),
  };
}

/** Returns a transparent canvas of the photo's size, set up to draw in panel coordinates. */
export function createLayer({ widthPx, heightPx, matrix }: Framing): Context {
  const context = createCanvas(widthPx, heightPx).getContext('2d');
  context.setTransform(
    matrix.a,
    matrix.b,
    matrix.c,
    matrix.d,
    matrix.e,
    matrix.f,
  );
  return context;
}
