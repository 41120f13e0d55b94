import PDFDocument from 'pdfkit';

/**
 * Avoids two costs that pdfkit has for each line of text: it allocates a buffer for each of
 * eight operators, and it measures the line twice, for decorations and for its own cursor.
 */
export class BufferedPdfDocument extends PDFDocument {
  private operators: string[] = [];
  private isDrawingLine = false;

  constructor(options: PDFKit.PDFDocumentOptions) {
    // An automatic first page would be written before `operators` exists.
    super({ ...options, autoFirstPage: false });
  }

  /** Draws one left-aligned line with no link or underline. It leaves pdfkit's cursor at `x`. */
  drawTextLine(
    text: string,
    x: number,
    y: number,
    options: PDFKit.Mixins.TextOptions,
  ): void {
    this.isDrawingLine = true;
    this.text(text, x, y, options);
    this.isDrawingLine = false;
  }

  override widthOfString(
    text: string,
    options?: PDFKit.Mixins.TextOptions,
  ): number {
    return this.isDrawingLine ? 0 : super.widthOfString(text, options);
  }

  override addContent(operator: string): this {
    this.operators.push(operator);
    return this;
  }

  override addPage(): PDFKit.PDFDocument {
    this.flushOperators();
    return super.addPage();
  }

  override end(): void {
    this.flushOperators();
    super.end();
  }

  private flushOperators(): void {
    if (this.operators.length > 0) {
      super.addContent(Buffer.from(`${this.operators.join('\n')}\n`, 'latin1'));
      this.operators = [];
    }
  }
}
