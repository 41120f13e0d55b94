import { formatDate, formatTitleDate } from '@frimas/domain/format/dateTime';
import { LOGBOOK_LABEL } from '@frimas/domain/labels/regulatoryReferences';
import { LANGUAGE_TAGS, type Locale } from '@frimas/domain/locale';
import { EXPORT_LABELS, formatLabelledValue } from '../exportLabels';
import type { ExportSource } from '../exportSource';
import { listEntryColumns, listEntryRows } from './entryRows';
import { createPageFrameDrawer, drawTitleBlock } from './frontMatter';
import { drawGridPages } from './gridPages';
import { PdfCanvas } from './PdfCanvas';
import { PdfTable } from './PdfTable';
import { PAGE_HEIGHT, PAGE_WIDTH, SECTION_GAP, TEXT_STYLES } from './theme';

/** The totals let a reader check that a printed copy is complete. */
function drawEndMark(
  canvas: PdfCanvas,
  entryCount: number,
  locale: Locale,
): void {
  const { subheading, secondary } = TEXT_STYLES;
  canvas.ensureSpace(
    SECTION_GAP + subheading.lineHeight + secondary.lineHeight,
  );
  const title =
    EXPORT_LABELS[entryCount === 0 ? 'noRecords' : 'endOfLogbook'][locale];
  const totals = [
    formatLabelledValue(EXPORT_LABELS.recordCount[locale], entryCount, locale),
    formatLabelledValue(
      EXPORT_LABELS.pageCount[locale],
      canvas.pageNumber,
      locale,
    ),
  ].join(' · ');
  const top = canvas.y + SECTION_GAP;
  canvas.drawAlignedText(
    { text: title, style: subheading },
    PAGE_WIDTH / 2,
    top,
    'center',
  );
  canvas.drawAlignedText(
    { text: totals, style: secondary },
    PAGE_WIDTH / 2,
    top + subheading.lineHeight,
    'center',
  );
}

async function* drawEntryPages(
  canvas: PdfCanvas,
  source: ExportSource,
): AsyncGenerator<Buffer> {
  const { locale } = source;
  const title = EXPORT_LABELS.allRecords[locale];
  const table = new PdfTable(
    canvas,
    { text: title, style: TEXT_STYLES.heading },
    listEntryColumns(locale),
    locale,
  );
  let entryCount = 0;
  let day = { date: '', title: '' };

  for (const month of source.months) {
    const entries = await source.listEntries(month);
    if (entryCount === 0 && entries.length > 0) {
      canvas.ensureSpace(PAGE_HEIGHT / 3);
    }
    for (const entry of entries) {
      if (entry.date !== day.date) {
        day = {
          date: entry.date,
          title: formatTitleDate(entry.date, locale, 'full'),
        };
      }
      table.drawRowGroup(listEntryRows(entry, source), day.title);
      if (entry === entries[0]) {
        canvas.addBookmark(
          `${title}, ${formatDate(entry.date, locale, 'month')}`,
        );
      }
      for (const chunk of canvas.readOutput()) {
        yield chunk;
      }
    }
    entryCount += entries.length;
  }
  drawEndMark(canvas, entryCount, locale);
}

/** Yields the PDF, about one page at a time. */
export async function* generatePdf(
  source: ExportSource,
): AsyncGenerator<Buffer> {
  const { restaurant, locale, exportedAtMs } = source;
  const canvas = new PdfCanvas(
    {
      lang: LANGUAGE_TAGS[locale],
      displayTitle: true,
      info: {
        Title: `${LOGBOOK_LABEL[locale]} – ${restaurant.name}`,
        Creator: 'Frimas',
        CreationDate: new Date(exportedAtMs),
      },
    },
    createPageFrameDrawer(source),
  );
  canvas.addPage();
  drawTitleBlock(canvas, source);
  yield* drawGridPages(canvas, source);
  yield* drawEntryPages(canvas, source);
  canvas.endDocument();
  yield* canvas.readOutput();
}
