// pdf2json reads this variable when it loads, and otherwise logs a warning for each file.
process.env.PDF2JSON_DISABLE_LOGS = '1';
const PDFParser: typeof import('pdf2json').default = require('pdf2json');

/** Returns the lines of text of each page, in drawing order, with no-break spaces as spaces. */
export function readPdfPages(file: Buffer): Promise<string[][]> {
  return new Promise((resolve, reject) => {
    const parser = new PDFParser();
    parser.on('pdfParser_dataError', reject);
    parser.on('pdfParser_dataReady', ({ Pages }) =>
      resolve(
        Pages.map(({ Texts }) =>
          Texts.flatMap(({ R }) =>
            R.map(({ T }) => T.replaceAll('\u00a0', ' ')),
          ),
        ),
      ),
    );
    parser.parseBuffer(file);
  });
}
