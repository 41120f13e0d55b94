import PDFDocument from 'pdfkit';

/** Writes each page's operators as one string. pdfkit allocates a buffer per write, and makes eight writes per line of text. */
export class BufferedPdfDocument extends PDFDocument {
  private operators: string[] = [];

  constructor(options: PDFKit.PDFDocumentOptions) {
    // An automatic first page would be written before `operators` exists.
    super({ ...options, autoFirstPage: false });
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
      super.addContent(this.operators.join('\n'));
      this.operators = [];
    }
  }
}
