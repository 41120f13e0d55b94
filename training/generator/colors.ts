import type { Random } from './random';

/** Red, green and blue, from 0 to 255. */
export type Color = readonly [number, number, number];

export const BLACK: Color = [0, 0, 0];
export const WHITE: Color = [255, 255, 255];

export function formatColor(color: Color, opacity = 1): string {
  return `rgba(${color.map(Math.round).join(',')},${opacity.toFixed(3)})`;
}

/** A `fraction` of 0 gives `from`, and 1 gives `to`. */
export function mixColors(from: Color, to: Color, fraction: number): Color {
  const mixChannel = (index: 0 | 1 | 2): number =>
    from[index] + (to[index] - from[index]) * fraction;
  return [mixChannel(0), mixChannel(1), mixChannel(2)];
}

export function pickColor(random: Random): Color {
  return [
    random.getFloat(0, 255),
    random.getFloat(0, 255),
    random.getFloat(0, 255),
  ];
}

/** Mostly the greys of steel and plastic, sometimes a strong colour. */
export function pickSurfaceColor(random: Random): Color {
  const grey = mixColors(BLACK, WHITE, random.getFloat(0, 1));
  return mixColors(
    grey,
    pickColor(random),
    random.getFloat(0, random.getBoolean(0.25) ? 1 : 0.12),
  );
}

export function pickContrastingColor(random: Random, background: Color): Color {
  const extreme = background[1] > 120 ? BLACK : WHITE;
  return mixColors(pickSurfaceColor(random), extreme, random.getFloat(0.4, 1));
}
