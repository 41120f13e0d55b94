import type { Locale } from '@frimas/domain/locale';
import { formatContinuedTitle } from './headingText';
import { getLinesHeight, type PdfCanvas, type StyledText } from './PdfCanvas';
import {
  CELL_PADDING_X,
  CELL_PADDING_Y,
  COLORS,
  CONTENT_BOTTOM,
  CONTENT_LEFT,
  CONTENT_WIDTH,
  RULE_WIDTH,
  TEXT_STYLES,
} from './theme';

export interface TableColumn {
  title: string;
  width: number;
}

export interface TableRow {
  /** The paragraphs of each column, all with the line height of `TEXT_STYLES.body`. */
  cells: StyledText[][];
  isHighlighted: boolean;
}

const LINE_HEIGHT = TEXT_STYLES.body.lineHeight;
const MIN_ROW_HEIGHT = LINE_HEIGHT + 2 * CELL_PADDING_Y;
/** A taller group of rows is split between pages rather than moved to the next. */
const MAX_UNSPLIT_HEIGHT = 160;
const MAX_CACHED_TEXT_COUNT = 4000;

function getRowHeight({ cells }: TableRow): number {
  return Math.max(...cells.map(getLinesHeight)) + 2 * CELL_PADDING_Y;
}

/** A table drawn row by row, which repeats its header and section title on each page. With no row, it draws nothing. */
export class PdfTable {
  private sectionTitle: string | null = null;
  private hasStarted = false;
  /** The wrapped lines of recent texts. Names, limits and values repeat on most rows. */
  private readonly lineCache = new Map<
    string,
    { width: number; lines: StyledText[] }
  >();

  constructor(
    private readonly canvas: PdfCanvas,
    private readonly title: StyledText,
    private readonly columns: TableColumn[],
    private readonly locale: Locale,
  ) {}

  private drawHeader(): void {
    const { canvas } = this;
    const title = this.hasStarted
      ? {
          text: formatContinuedTitle(this.title.text, this.locale),
          style: TEXT_STYLES.subheading,
        }
      : this.title;
    canvas.y =
      canvas.drawLines([title], CONTENT_LEFT, canvas.y) + CELL_PADDING_Y;
    this.hasStarted = true;
    this.drawCells(
      this.columns.map(column => [
        { text: column.title, style: TEXT_STYLES.label },
      ]),
    );
    canvas.y += MIN_ROW_HEIGHT;
    canvas.fillRectangle(
      CONTENT_LEFT,
      canvas.y - 1,
      CONTENT_WIDTH,
      1,
      COLORS.text,
    );
  }

  /** Draws rows that belong together, preceded by `sectionTitle` when it differs from the previous one. */
  drawRowGroup(rows: TableRow[], sectionTitle: string | null = null): void {
    const { canvas } = this;
    const wrappedRows = rows.map(row => this.wrapRow(row));
    const groupHeight = wrappedRows.reduce(
      (height, row) => height + getRowHeight(row),
      0,
    );
    const isNewSection = sectionTitle !== this.sectionTitle;
    this.sectionTitle = sectionTitle;

    const hasDrawnHeader = this.ensureSpace(
      Math.min(groupHeight, MAX_UNSPLIT_HEIGHT) +
        (isNewSection ? MIN_ROW_HEIGHT : 0),
    );
    if (isNewSection && !hasDrawnHeader) {
      this.drawSectionTitle();
    }
    for (const row of wrappedRows) {
      this.drawRow(row);
    }
    canvas.strokeRectangle(
      CONTENT_LEFT,
      canvas.y - RULE_WIDTH / 2,
      CONTENT_WIDTH,
      0,
    );
  }

  private wrapCellText(paragraph: StyledText, width: number): StyledText[] {
    const cached = this.lineCache.get(paragraph.text);
    if (cached?.width === width && cached.lines[0]?.style === paragraph.style) {
      return cached.lines;
    }
    if (this.lineCache.size >= MAX_CACHED_TEXT_COUNT) {
      this.lineCache.clear();
    }
    const lines = this.canvas.wrapText(paragraph, width - 2 * CELL_PADDING_X);
    this.lineCache.set(paragraph.text, { width, lines });
    return lines;
  }

  private wrapCell(paragraphs: StyledText[], width: number): StyledText[] {
    const lines: StyledText[] = [];
    for (const paragraph of paragraphs) {
      lines.push(...this.wrapCellText(paragraph, width));
    }
    return lines;
  }

  private wrapRow({ cells, isHighlighted }: TableRow): TableRow {
    return {
      isHighlighted,
      cells: this.columns.map(({ width }, columnIndex) =>
        this.wrapCell(cells[columnIndex] ?? [], width),
      ),
    };
  }

  /** Draws the header before the first row and on each new page. Returns whether it did. */
  private ensureSpace(height: number): boolean {
    const titleHeight = this.hasStarted
      ? 0
      : this.title.style.lineHeight + CELL_PADDING_Y + MIN_ROW_HEIGHT;
    const needsHeader =
      this.canvas.ensureSpace(titleHeight + height) || !this.hasStarted;
    if (needsHeader) {
      this.drawHeader();
      this.drawSectionTitle();
    }
    return needsHeader;
  }

  private drawSectionTitle(): void {
    const { canvas, sectionTitle } = this;
    if (sectionTitle !== null) {
      canvas.fillRectangle(
        CONTENT_LEFT,
        canvas.y,
        CONTENT_WIDTH,
        MIN_ROW_HEIGHT,
        COLORS.shading,
      );
      this.drawCells([[{ text: sectionTitle, style: TEXT_STYLES.strong }]]);
      canvas.y += MIN_ROW_HEIGHT;
    }
  }

  /** Draws the lines that fit on the page, and the rest on the next. */
  private drawRow(row: TableRow): void {
    const { canvas } = this;
    this.ensureSpace(MIN_ROW_HEIGHT);
    const lineCount = Math.floor(
      (CONTENT_BOTTOM - canvas.y - 2 * CELL_PADDING_Y) / LINE_HEIGHT,
    );
    if (row.cells.some(lines => lines.length > lineCount)) {
      this.drawRow({
        ...row,
        cells: row.cells.map(lines => lines.slice(0, lineCount)),
      });
      this.drawRow({
        ...row,
        cells: row.cells.map(lines => lines.slice(lineCount)),
      });
      return;
    }

    const height = getRowHeight(row);
    if (row.isHighlighted) {
      canvas.fillRectangle(
        CONTENT_LEFT,
        canvas.y,
        CONTENT_WIDTH,
        height,
        COLORS.dangerTint,
      );
      canvas.fillRectangle(CONTENT_LEFT, canvas.y, 2.5, height, COLORS.danger);
    }
    this.drawCells(row.cells);
    canvas.y += height;
  }

  private drawCells(cells: StyledText[][]): void {
    let x = CONTENT_LEFT + CELL_PADDING_X;
    this.columns.forEach(({ width }, columnIndex) => {
      this.canvas.drawLines(
        cells[columnIndex] ?? [],
        x,
        this.canvas.y + CELL_PADDING_Y,
      );
      x += width;
    });
  }
}
