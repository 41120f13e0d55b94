import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { moveMark, type Mark } from './marks';
import type { Random } from './random';
import type { Typeface } from './typeface';

const FONT_SIZE_PX = 100;

const measuringContext = createCanvas(1, 1).getContext('2d');

/** Registers a font file from an npm package, and returns its CSS `font` value. */
function loadFont(modulePath: string): string {
  const family = modulePath.replace(/\W/g, '');
  GlobalFonts.registerFromPath(require.resolve(modulePath), family);
  return `${FONT_SIZE_PX}px ${family}`;
}

const FONT_WEIGHTS = {
  arimo: [400, 700],
  rajdhani: [500, 700],
  roboto: [300, 500, 900],
  'roboto-condensed': [300, 400, 700],
  tinos: [400],
};

const TEXT_FONTS = Object.entries(FONT_WEIGHTS).flatMap(([name, weights]) =>
  weights.map(weight =>
    loadFont(`@fontsource/${name}/files/${name}-latin-${weight}-normal.woff2`),
  ),
);

export const SYMBOL_FONT = loadFont('dejavu-fonts-ttf/ttf/DejaVuSans.ttf');

export function pickFont(random: Random): string {
  return random.pickItem([...TEXT_FONTS, SYMBOL_FONT]);
}

/** Returns `text` at the origin, with digits and capitals one unit high. */
export function createText(text: string, font: string, stretch = 1): Mark {
  measuringContext.font = font;
  const scale = 1 / measuringContext.measureText('8').actualBoundingBoxAscent;
  return {
    x: 0,
    y: 0,
    width: measuringContext.measureText(text).width * scale * stretch,
    height: 1,
    draw(context) {
      context.save();
      context.transform(scale * stretch, 0, 0, scale, 0, 1);
      context.font = font;
      context.fillText(text, 0, 0);
      context.restore();
    },
  };
}

export function createPrintedTypeface(random: Random): Typeface {
  const font = pickFont(random);
  const stretch = random.getFloat(0.75, 1.05);
  const cellWidth = createText('0', font, stretch).width;
  return {
    cellWidth,
    spacing: random.getFloat(0, 0.08),
    strokeWidth: random.getFloat(0.09, 0.17),
    slant: 0,
    unlitCell: null,
    createGlyph(character) {
      const glyph = createText(character, font, stretch);
      return moveMark(glyph, (cellWidth - glyph.width) / 2, 0);
    },
  };
}
