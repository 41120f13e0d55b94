import type { SKRSContext2D } from '@napi-rs/canvas';

export type Context = SKRSContext2D;

/** In digit heights. The main number spans y = 0 to y = 1. */
export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A one-colour shape: a character, an icon or a caption. */
export interface Mark extends Rectangle {
  /** Draws the shape at its position, in the context's current style. */
  draw(context: Context): void;
}

/** Scales `mark` about the origin, then translates it. */
export function moveMark(
  mark: Mark,
  offsetX: number,
  offsetY: number,
  scale = 1,
): Mark {
  return {
    x: offsetX + mark.x * scale,
    y: offsetY + mark.y * scale,
    width: mark.width * scale,
    height: mark.height * scale,
    draw(context) {
      context.save();
      context.transform(scale, 0, 0, scale, offsetX, offsetY);
      mark.draw(context);
      context.restore();
    },
  };
}

export function fadeMark(mark: Mark, opacity: number): Mark {
  return {
    ...mark,
    draw(context) {
      context.save();
      context.globalAlpha *= opacity;
      mark.draw(context);
      context.restore();
    },
  };
}

/** Thickens every stroke of `mark` by `extraWidth`. */
export function emboldenMark(mark: Mark, extraWidth: number): Mark {
  const offsets = [-extraWidth / 2, extraWidth / 2];
  return groupMarks(
    offsets.flatMap(x => offsets.map(y => moveMark(mark, x, y))),
  );
}

export function groupMarks(marks: Mark[]): Mark {
  const x = Math.min(...marks.map(mark => mark.x));
  const y = Math.min(...marks.map(mark => mark.y));
  return {
    x,
    y,
    width: Math.max(...marks.map(getRight)) - x,
    height: Math.max(...marks.map(getBottom)) - y,
    draw: context => marks.forEach(mark => mark.draw(context)),
  };
}

export function createBar(bounds: Rectangle, cornerRadius = 0): Mark {
  return {
    ...bounds,
    draw(context) {
      context.beginPath();
      context.roundRect(
        bounds.x,
        bounds.y,
        bounds.width,
        bounds.height,
        cornerRadius,
      );
      context.fill();
    },
  };
}

export function createOutline(
  bounds: Rectangle,
  cornerRadius: number,
  lineWidth: number,
): Mark {
  return {
    ...bounds,
    draw(context) {
      context.lineWidth = lineWidth;
      context.beginPath();
      context.roundRect(
        bounds.x,
        bounds.y,
        bounds.width,
        bounds.height,
        cornerRadius,
      );
      context.stroke();
    },
  };
}

export function paintMarks(
  context: Context,
  marks: Mark[],
  color: string,
): void {
  context.fillStyle = color;
  context.strokeStyle = color;
  marks.forEach(mark => mark.draw(context));
}

export function createSquare(
  centerX: number,
  centerY: number,
  side: number,
): Rectangle {
  return {
    x: centerX - side / 2,
    y: centerY - side / 2,
    width: side,
    height: side,
  };
}

export function getRight(rectangle: Rectangle): number {
  return rectangle.x + rectangle.width;
}

export function getBottom(rectangle: Rectangle): number {
  return rectangle.y + rectangle.height;
}

export function padRectangle(
  rectangle: Rectangle,
  left: number,
  top = left,
  right = left,
  bottom = top,
): Rectangle {
  return {
    x: rectangle.x - left,
    y: rectangle.y - top,
    width: rectangle.width + left + right,
    height: rectangle.height + top + bottom,
  };
}

export function hasOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < getRight(second) &&
    second.x < getRight(first) &&
    first.y < getBottom(second) &&
    second.y < getBottom(first)
  );
}
