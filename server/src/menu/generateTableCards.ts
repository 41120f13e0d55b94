/** Lengths are in points. French comes first and is larger than English. */

import { getTableCardName } from '@frimas/domain/menu/tableCardName';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { create as createQrCode } from 'qrcode';
import { FONT_FILES, type FontName } from '../exports/pdf/fonts';
import { COLORS } from '../exports/pdf/theme';
import { MENU_LABELS } from './menuLabels';

// A quarter of a portrait Letter page.
const CARD_WIDTH = 306;
const CARD_HEIGHT = 396;
const FRAME_INSET = 20;
const TEXT_INSET = 32;
const TEXT_WIDTH = CARD_WIDTH - 2 * TEXT_INSET;
const QR_CODE_TOP = 142;
const QR_CODE_SIZE = 132;

interface TableCard {
  restaurantName: string;
  menuUrl: string;
}

interface TextBox {
  text: string;
  top: number;
  height: number;
  font: FontName;
  maxSize: number;
  color: string;
}

function listTextBoxes({ restaurantName, menuUrl }: TableCard): TextBox[] {
  const { fr, en } = MENU_LABELS;
  const strong = { font: 'bold', color: COLORS.text } as const;
  const accented = { font: 'bold', color: COLORS.primary } as const;
  const secondary = { font: 'regular', color: COLORS.secondaryText } as const;
  const name = getTableCardName(restaurantName).printedText;
  return [
    { ...strong, text: name, top: 34, height: 48, maxSize: 20 },
    { ...accented, text: fr.title, top: 86, height: 22, maxSize: 18 },
    { ...secondary, text: en.title, top: 109, height: 12, maxSize: 9 },
    { ...secondary, text: menuUrl, top: 291, height: 10, maxSize: 7 },
    { ...strong, text: fr.scanInstruction, top: 308, height: 13, maxSize: 10 },
    { ...strong, text: fr.noticeTitle, top: 321, height: 13, maxSize: 10 },
    {
      ...secondary,
      text: en.scanInstruction,
      top: 340,
      height: 10,
      maxSize: 8,
    },
    { ...secondary, text: en.noticeTitle, top: 350, height: 10, maxSize: 8 },
  ];
}

/** Centres the text in its box, at the largest size that fits. */
function drawTextBox(
  document: PDFKit.PDFDocument,
  { text, top, height, font, maxSize, color }: TextBox,
): void {
  const options = { width: TEXT_WIDTH, align: 'center' } as const;
  const measureHeight = (size: number): number =>
    document.font(font, size).heightOfString(text, options);
  let size = maxSize;
  while (measureHeight(size) > height) {
    size -= 0.5;
  }
  const textTop = top + (height - measureHeight(size)) / 2;
  document.fillColor(color).text(text, TEXT_INSET, textTop, options);
}

function drawQrCode(document: PDFKit.PDFDocument, menuUrl: string): void {
  // Level Q still decodes with about a quarter of the code stained.
  const { modules } = createQrCode(menuUrl, { errorCorrectionLevel: 'Q' });
  document
    .save()
    .translate((CARD_WIDTH - QR_CODE_SIZE) / 2, QR_CODE_TOP)
    .scale(QR_CODE_SIZE / modules.size);
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column)) {
        document.rect(column, row, 1, 1);
      }
    }
  }
  // One fill for all modules leaves no seams between them.
  document.fill('black').restore();
}

function drawCard(document: PDFKit.PDFDocument, card: TableCard): void {
  document
    .roundedRect(
      FRAME_INSET,
      FRAME_INSET,
      CARD_WIDTH - 2 * FRAME_INSET,
      CARD_HEIGHT - 2 * FRAME_INSET,
      16,
    )
    .lineWidth(1.5)
    .stroke(COLORS.primary);
  drawQrCode(document, card.menuUrl);
  for (const textBox of listTextBoxes(card)) {
    drawTextBox(document, textBox);
  }
}

function drawCutLines(document: PDFKit.PDFDocument): void {
  document
    .moveTo(CARD_WIDTH, 0)
    .lineTo(CARD_WIDTH, 2 * CARD_HEIGHT)
    .moveTo(0, CARD_HEIGHT)
    .lineTo(2 * CARD_WIDTH, CARD_HEIGHT)
    .lineWidth(0.5)
    .dash(4, { space: 4 })
    .stroke(COLORS.rule);
}

/** Returns a one-page PDF of four identical cards to cut apart. */
export function generateTableCards(card: TableCard): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'LETTER',
    margin: 0,
    lang: 'fr-CA',
    info: { Title: `${card.restaurantName} – ${MENU_LABELS.fr.title}` },
  });
  for (const [name, file] of Object.entries(FONT_FILES)) {
    document.registerFont(name, file);
  }
  for (const top of [0, CARD_HEIGHT]) {
    for (const left of [0, CARD_WIDTH]) {
      document.save().translate(left, top);
      drawCard(document, card);
      document.restore();
    }
  }
  drawCutLines(document);
  document.end();
  return buffer(document);
}
