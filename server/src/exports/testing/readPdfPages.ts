import PDFParser from 'pdf2json';

const ERRORS_ONLY_VERBOSITY = 0;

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
    parser.parseBuffer(file, ERRORS_ONLY_VERBOSITY);
  });
}
