import {
  BLACK,
  formatColor,
  mixColors,
  pickColor,
  WHITE,
  type Color,
} from './colors';
import { createBar } from './marks';
import { createClutter, scatterMark } from './paintSurroundings';
import type { Scene } from './scene';

/** Paints a soft-edged ellipse near the number. Radii are in digit heights. */
function paintSpot(
  { context, random }: Scene,
  color: Color,
  opacity: number,
  radiusX: number,
  radiusY: number,
): void {
  context.save();
  context.translate(1 + random.getGaussian(1.3), 0.5 + random.getGaussian(0.7));
  context.rotate(random.pickItem([0, random.getFloat(0, Math.PI)]));
  context.scale(radiusX, radiusY);
  const gradient = context.createRadialGradient(0, 0, 0, 0, 0, 1);
  gradient.addColorStop(random.getFloat(0, 0.7), formatColor(color, opacity));
  gradient.addColorStop(1, formatColor(color, 0));
  context.fillStyle = gradient;
  context.fillRect(-1, -1, 2, 2);
  context.restore();
}

function paintShadow(scene: Scene): void {
  const { random } = scene;
  paintSpot(
    scene,
    BLACK,
    random.getFloat(0.2, 0.65),
    random.getLogFloat(1.5, 8),
    random.getLogFloat(0.6, 3),
  );
}

function paintGlare(scene: Scene): void {
  const { random } = scene;
  const color = mixColors(WHITE, pickColor(random), random.getFloat(0, 0.2));
  paintSpot(
    scene,
    color,
    random.getFloat(0.1, 0.6),
    random.getLogFloat(0.8, 5),
    random.getLogFloat(0.3, 2.5),
  );
}

/** The mirror image of a lamp or of the phone's torch. */
function paintHighlights(scene: Scene): void {
  const { random } = scene;
  const highlightCount = random.getInteger(1, 3);
  for (let index = 0; index < highlightCount; index++) {
    const radius = random.getLogFloat(0.05, 0.35);
    paintSpot(
      scene,
      WHITE,
      random.getFloat(0.6, 1),
      radius * random.getLogFloat(1, 5),
      radius,
    );
  }
}

/** The room, mirrored in the cover glass. */
function paintReflections({ context, random }: Scene): void {
  const reflectionCount = random.getInteger(1, 6);
  for (let index = 0; index < reflectionCount; index++) {
    const color = formatColor(
      random.pickItem([WHITE, WHITE, BLACK, pickColor(random)]),
      random.getLogFloat(0.03, 0.2),
    );
    scatterMark(context, random, createClutter(random), color, 1.4);
  }
}

/** Mist, and droplets that each have a dark rim and a bright glint. */
function paintCondensation(scene: Scene): void {
  const { context, random } = scene;
  for (let index = 0; index < 3; index++) {
    paintSpot(
      scene,
      [215, 220, 225],
      random.getFloat(0.1, 0.35),
      random.getFloat(1, 4),
      random.getFloat(0.7, 2),
    );
  }
  const dropletCount = random.getInteger(15, 90);
  const maxRadius = random.getLogFloat(0.03, 0.14);
  const opacity = random.getFloat(0.1, 0.4);
  for (let index = 0; index < dropletCount; index++) {
    const [x, y] = [random.getFloat(-1.5, 3.5), random.getFloat(-0.7, 1.7)];
    const radius = random.getLogFloat(0.015, maxRadius);
    context.lineWidth = radius * 0.35;
    context.strokeStyle = formatColor(BLACK, opacity * 0.7);
    context.fillStyle = formatColor(WHITE, opacity * 0.4);
    context.beginPath();
    context.ellipse(
      x,
      y,
      radius,
      radius * random.getFloat(1, 1.5),
      0,
      0,
      2 * Math.PI,
    );
    context.fill();
    context.stroke();
    context.fillStyle = formatColor(WHITE, opacity * 2);
    context.fillRect(x - radius / 2, y - radius / 2, radius / 2, radius / 2);
  }
}

/** Scratches and specks of dirt. */
function paintWear({ context, random }: Scene): void {
  const blemishCount = random.getLogFloat(3, 150);
  const maxOpacity = random.getFloat(0.2, 0.55);
  for (let index = 0; index < blemishCount; index++) {
    const isScratch = random.getBoolean(0.35);
    const height = isScratch
      ? random.getFloat(0.005, 0.018)
      : random.getLogFloat(0.012, 0.05);
    const width = isScratch
      ? random.getLogFloat(0.1, 2)
      : height * random.getFloat(1, 1.6);
    const color = formatColor(
      random.pickItem([WHITE, BLACK]),
      random.getFloat(0.05, maxOpacity),
    );
    scatterMark(
      context,
      random,
      createBar({ x: 0, y: 0, width, height }, height),
      color,
      1.4,
    );
  }
}

/** Each effect's probability at a difficulty of 1. */
const EFFECTS = [
  { paintEffect: paintWear, probability: 0.35 },
  { paintEffect: paintShadow, probability: 0.55 },
  { paintEffect: paintReflections, probability: 0.45 },
  { paintEffect: paintCondensation, probability: 0.14 },
  { paintEffect: paintGlare, probability: 0.45 },
  { paintEffect: paintHighlights, probability: 0.3 },
];

/** Paints what lies between the display and the lens. */
export function paintLighting(scene: Scene): void {
  for (const { paintEffect, probability } of EFFECTS) {
    if (scene.random.getBoolean(probability * scene.difficulty)) {
      paintEffect(scene);
    }
  }
}
