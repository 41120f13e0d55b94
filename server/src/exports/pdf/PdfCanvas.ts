import { hasRightToLeftScript, listVisualRuns } from './bidiRuns';
import { BufferedPdfDocument } from './BufferedPdfDocument';
import { FONT_FILES, replaceMissingGlyphs } from './fonts';
import { createLayoutCachePolicy } from './layoutCachePolicy';
import {
  COLORS,
  CONTENT_BOTTOM,
  CONTENT_TOP,
  PAGE_HEIGHT,
  PAGE_WIDTH,
  RULE_WIDTH,
  type TextStyle,
} from './theme';
import { wrapParagraph } from './wrapParagraph';

export interface StyledText {
  text: string;
  style: TextStyle;
}

const LINE_BREAK_PATTERN = /[\n\r\u2028\u2029]+/;
const ALIGNMENT_OFFSETS = { center: 0.5, right: 1 };
/** With `features`, pdfkit lays the text out as a whole, not word by word from its cache. */
const UNCACHED_TEXT_OPTIONS = { lineBreak: false, features: [] };

export function getLinesHeight(lines: StyledText[]): number {
  return lines.reduce((height, { style }) => height + style.lineHeight, 0);
}

/** A pdfkit document with a vertical cursor. It holds one page in memory at a time. */
export class PdfCanvas {
  /** The top of the unused part of the page. */
  y = CONTENT_TOP;
  pageNumber = 0;

  private readonly document: BufferedPdfDocument;
  private readonly shouldCacheLayout = createLayoutCachePolicy();
  private fontStyle: TextStyle | null = null;
  private fillColor: string | null = null;

  /** `drawPageFrame` draws the header and footer of each new page. */
  constructor(
    options: PDFKit.PDFDocumentOptions,
    private readonly drawPageFrame: (canvas: PdfCanvas) => void,
  ) {
    this.document = new BufferedPdfDocument({
      ...options,
      size: [PAGE_WIDTH, PAGE_HEIGHT],
    });
    for (const [name, file] of Object.entries(FONT_FILES)) {
      this.document.registerFont(name, file);
    }
  }

  addPage(): void {
    this.document.addPage().lineWidth(RULE_WIDTH).strokeColor(COLORS.rule);
    this.pageNumber += 1;
    this.y = CONTENT_TOP;
    this.fillColor = null;
    this.drawPageFrame(this);
  }

  hasSpace(height: number): boolean {
    return this.y + height <= CONTENT_BOTTOM;
  }

  /** Adds a page unless `height` fits on the current one. Returns whether it did. */
  ensureSpace(height: number): boolean {
    const isPageFull = !this.hasSpace(height);
    if (isPageFull) {
      this.addPage();
    }
    return isPageFull;
  }

  /** Adds a bookmark to the current page. */
  addBookmark(title: string): void {
    this.document.outline.addItem(title);
  }

  measureWidth({ text, style }: StyledText): number {
    this.setFont(style);
    return this.document.widthOfString(text, this.getTextOptions(text));
  }

  /** Returns drawable lines of at most `width`. All user-entered text must pass through here. */
  wrapText({ text, style }: StyledText, width: number): StyledText[] {
    return text
      .replaceAll('\t', ' ')
      .split(LINE_BREAK_PATTERN)
      .flatMap(paragraph =>
        wrapParagraph(replaceMissingGlyphs(paragraph), width, part =>
          this.measureWidth({ text: part, style }),
        ),
      )
      .map(line => ({ text: line, style }));
  }

  /** Draws one line, whose top is at `y`. */
  drawText({ text, style }: StyledText, x: number, y: number): void {
    this.setFont(style);
    this.setFillColor(style.color);
    if (!hasRightToLeftScript(text)) {
      this.document.drawTextLine(text, x, y, this.getTextOptions(text));
      return;
    }
    let runX = x;
    for (const run of listVisualRuns(text)) {
      this.document.drawTextLine(run, runX, y, UNCACHED_TEXT_OPTIONS);
      runX += this.document.widthOfString(run, UNCACHED_TEXT_OPTIONS);
    }
  }

  drawAlignedText(
    line: StyledText,
    x: number,
    y: number,
    alignment: keyof typeof ALIGNMENT_OFFSETS,
  ): void {
    this.drawText(
      line,
      x - this.measureWidth(line) * ALIGNMENT_OFFSETS[alignment],
      y,
    );
  }

  /** Draws `lines` downward from `top`, and returns their bottom. */
  drawLines(lines: StyledText[], x: number, top: number): number {
    let y = top;
    for (const line of lines) {
      this.drawText(line, x, y);
      y += line.style.lineHeight;
    }
    return y;
  }

  fillRectangle(
    x: number,
    y: number,
    width: number,
    height: number,
    color: string,
  ): void {
    this.setFillColor(color);
    this.document.rect(x, y, width, height).fill();
  }

  strokeRectangle(x: number, y: number, width: number, height: number): void {
    this.document.rect(x, y, width, height).stroke();
  }

  fillPolygon(points: number[][], color: string): void {
    this.setFillColor(color);
    this.document.polygon(...points).fill();
  }

  /** Writes the last page, the fonts and the trailer without which the file is not a valid PDF. */
  endDocument(): void {
    this.document.end();
  }

  /** Yields the bytes written since the last call, if any. */
  *readOutput(): Generator<Buffer> {
    for (
      let chunk = this.document.read();
      chunk;
      chunk = this.document.read()
    ) {
      yield chunk as Buffer;
    }
  }

  private getTextOptions(text: string): PDFKit.Mixins.TextOptions {
    return this.shouldCacheLayout(text)
      ? { lineBreak: false }
      : UNCACHED_TEXT_OPTIONS;
  }

  private setFont(style: TextStyle): void {
    if (style !== this.fontStyle) {
      this.document.font(style.font, style.size);
      this.fontStyle = style;
    }
  }

  private setFillColor(color: string): void {
    if (color !== this.fillColor) {
      this.document.fillColor(color);
      this.fillColor = color;
    }
  }
}
