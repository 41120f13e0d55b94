import { Path2D } from '@napi-rs/canvas';
import type { Mark } from './marks';
import type { Random } from './random';
import type { Typeface } from './typeface';

/** The conventional names: `a` to `f` clockwise from the top, and `g` in the middle. */
type Segment = 'a' | 'b' | 'c' | 'd' | 'e' | 'f' | 'g';
type Polygon = [x: number, y: number][];

/** Each character's forms. A repeated form is more frequent. */
// prettier-ignore
const CHARACTER_FORMS: Record<string, string[]> = {
  0: ['abcdef'], 1: ['bc'], 2: ['abdeg'], 3: ['abcdg'], 4: ['bcfg'], 5: ['acdfg'],
  6: ['acdefg', 'acdefg', 'acdefg', 'acdefg', 'acdefg', 'cdefg'],
  7: ['abc', 'abc', 'abcf'], 8: ['abcdefg'],
  9: ['abcdfg', 'abcdfg', 'abcdfg', 'abcdfg', 'abcdfg', 'abcfg'],
  '-': ['g'], A: ['abcefg'], C: ['adef'], E: ['adefg'], F: ['aefg'], H: ['bcefg'],
  L: ['def'], N: ['abcef'], P: ['abefg'], U: ['bcdef'], c: ['deg'], d: ['bcdeg'],
  h: ['cefg'], i: ['c', 'e'], n: ['ceg'], o: ['cdeg'], r: ['eg'], t: ['defg'],
  u: ['cde'], y: ['bcdfg'], I: ['bc', 'ef'], O: ['abcdef'], S: ['acdfg'], '°': ['abfg'],
};

interface Geometry {
  width: number;
  /** Thickness of the vertical segments. */
  strokeX: number;
  /** Thickness of the horizontal segments. */
  strokeY: number;
  gap: number;
}

/** The left half of `a` and of `g`, and the whole of `f`. The rest are their mirror images. */
interface BasePolygons {
  top: Polygon;
  side: Polygon;
  middle: Polygon;
}

/** Segments that meet diagonally: trapezoids with no chamfer, hexagons with a full one. */
function createMitredPolygons(
  random: Random,
  { strokeX, strokeY, gap }: Geometry,
): BasePolygons {
  const chamfer = random.pickItem([
    0,
    1,
    random.getFloat(0, 1),
    random.getFloat(0.5, 1.3),
  ]);
  const chamferX = chamfer * strokeX;
  const chamferY = chamfer * strokeY;
  const tipX = strokeX * random.pickItem([0.5, 0.5, random.getFloat(0, 0.7)]);
  const notch = random.pickItem([
    0,
    strokeY / 2,
    random.getFloat(0, strokeY / 2),
  ]);
  return {
    top: [
      [strokeX + gap, strokeY],
      [chamferX / 2 + gap, chamferY / 2],
      [chamferX + gap, 0],
    ],
    side: [
      [0, chamferY + gap],
      [chamferX / 2, chamferY / 2 + gap],
      [strokeX, strokeY + gap],
      [strokeX, 0.5 - strokeY / 2 - gap],
      [tipX, 0.5 - gap * 0.7],
      [0, 0.5 - notch - gap * 0.7],
    ],
    middle: [
      [strokeX + gap, 0.5 + strokeY / 2],
      [tipX + gap, 0.5],
      [strokeX + gap, 0.5 - strokeY / 2],
    ],
  };
}

/** Rectangular segments. A corner belongs to the vertical one, the horizontal one or neither. */
function createButtedPolygons(
  random: Random,
  { strokeX, strokeY, gap }: Geometry,
): BasePolygons {
  const [topStartX, sideStartY] = random.pickItem<[number, number]>([
    [strokeX + gap, 0],
    [strokeX + gap, strokeY / 2],
    [strokeX * random.getFloat(0, 0.5), strokeY + gap],
    [strokeX * 0.8 + gap / 2, strokeY * 0.8 + gap / 2],
  ]);
  const sideEndY = 0.5 - gap * 0.6;
  return {
    top: [
      [topStartX, strokeY],
      [topStartX, 0],
    ],
    side: [
      [0, sideStartY],
      [strokeX, sideStartY],
      [strokeX, sideEndY],
      [0, sideEndY],
    ],
    middle: [
      [strokeX + gap / 2, 0.5 + strokeY / 2],
      [strokeX + gap / 2, 0.5 - strokeY / 2],
    ],
  };
}

function mirrorPolygons(
  { top, side, middle }: BasePolygons,
  width: number,
): Record<Segment, Polygon> {
  const flipX = (polygon: Polygon): Polygon =>
    polygon.toReversed().map(([x, y]) => [width - x, y]);
  const flipY = (polygon: Polygon): Polygon =>
    polygon.toReversed().map(([x, y]) => [x, 1 - y]);
  const wholeTop = [...top, ...flipX(top)];
  return {
    a: wholeTop,
    b: flipX(side),
    c: flipY(flipX(side)),
    d: flipY(wholeTop),
    e: flipY(side),
    f: side,
    g: [...middle, ...flipX(middle)],
  };
}

/** The outline of an 8 whose strokes bend around corners of `radius`. Its two holes need the even-odd rule. */
function createCurvedOutline(
  { width, strokeX, strokeY }: Geometry,
  radius: number,
): Path2D {
  const holeRadius = Math.max(0, radius - strokeX);
  const outline = new Path2D();
  outline.roundRect(0, 0, width, 1, radius);
  for (const y of [strokeY, 0.5 + strokeY / 2]) {
    outline.roundRect(
      strokeX,
      y,
      width - 2 * strokeX,
      0.5 - 1.5 * strokeY,
      holeRadius,
    );
  }
  return outline;
}

/** Returns the segments, and the outline that clips them. */
function pickSegmentShapes(
  random: Random,
  geometry: Geometry,
): { basePolygons: BasePolygons; outline: Path2D } {
  const { width, strokeX, strokeY } = geometry;
  const style = random.pickWeighted({ mitred: 68, butted: 18, curved: 14 });
  if (style === 'curved') {
    const radius = width * random.getFloat(0.22, 0.45);
    return {
      // The outline trims these thicker segments back to the stroke width.
      basePolygons: createMitredPolygons(random, {
        ...geometry,
        strokeX: strokeX + 0.25 * radius,
        strokeY: strokeY + 0.25 * radius,
      }),
      outline: createCurvedOutline(geometry, radius),
    };
  }
  const createPolygons =
    style === 'mitred' ? createMitredPolygons : createButtedPolygons;
  const outline = new Path2D();
  outline.roundRect(
    0,
    0,
    width,
    1,
    random.getBoolean(0.4) ? strokeX * random.getFloat(0.6, 1.6) : 0,
  );
  return { basePolygons: createPolygons(random, geometry), outline };
}

export function createSegmentTypeface(random: Random): Typeface {
  const width = (random.getFloat(0.28, 0.7) + random.getFloat(0.3, 0.7)) / 2;
  const strokeX = Math.min(random.getFloat(0.04, 0.18), width * 0.31);
  const geometry: Geometry = {
    width,
    strokeX,
    strokeY: Math.min(strokeX * random.getFloat(0.75, 1.15), 0.17),
    gap: random.getBoolean(0.12)
      ? 0
      : random.getFloat(0.006, width * random.pickItem([0.04, 0.09])),
  };
  const { basePolygons, outline } = pickSegmentShapes(random, geometry);
  const polygons = mirrorPolygons(basePolygons, width);
  const slant = random.getBoolean(0.35) ? 0 : random.getFloat(0.03, 0.2);

  function createSegmentMark(segments: string): Mark {
    const path = new Path2D();
    for (const segment of segments) {
      polygons[segment as Segment].forEach(([x, y], index) =>
        index === 0 ? path.moveTo(x, y) : path.lineTo(x, y),
      );
      path.closePath();
    }
    const left = segments === 'bc' ? width - strokeX : 0;
    return {
      x: left,
      y: 0,
      width: width - left,
      height: 1,
      draw(context) {
        context.save();
        context.transform(1, 0, -slant, 1, slant / 2, 0);
        context.clip(outline, 'evenodd');
        context.fill(path);
        context.restore();
      },
    };
  }

  return {
    cellWidth: width,
    spacing: random.getLogFloat(0.05, 0.38),
    strokeWidth: strokeX,
    slant,
    unlitCell: createSegmentMark('abcdefg'),
    createGlyph(character) {
      const forms = CHARACTER_FORMS[character];
      if (!forms) {
        throw new RangeError(
          `character "${character}" has no seven-segment form`,
        );
      }
      return createSegmentMark(random.pickItem(forms));
    },
  };
}
