/** The text of the owners' e-mails. They are plain text, so no name is read as markup. */
import { formatDateTime } from '@frimas/domain/format/dateTime';
import {
  formatSafeRange,
  formatTemperature,
} from '@frimas/domain/format/temperature';
import { formatCorrectiveAction } from '@frimas/domain/history/describeEntry';
import { LOGBOOK_LABEL } from '@frimas/domain/labels/regulatoryReferences';
import type { Locale } from '@frimas/domain/locale';
import type { Reading } from '@frimas/domain/records/reading';
import type { Restaurant } from '@frimas/domain/records/restaurant';
import type { AgendaItem } from '@frimas/domain/schedule/agenda';
import { MAIL_LABELS } from './mailLabels';

const MAX_LISTED_ITEM_COUNT = 20;

export interface MailContent {
  subject: string;
  text: string;
}

export interface AlertEntry {
  reading: Reading;
  takenAtMs: number;
  applianceName: string;
  authorName: string;
}

/** Keeps a line break in a user's text from starting a header or a line of its own. */
function removeLineBreaks(text: string): string {
  return text.replace(/[\p{Cc}\u2028\u2029]+/gu, ' ');
}

function createContent(
  subject: string,
  paragraphs: string[][],
  locale: Locale,
): MailContent {
  const footer = [
    `Frimas · ${LOGBOOK_LABEL[locale]}`,
    MAIL_LABELS[locale].optOut,
  ];
  return {
    subject: removeLineBreaks(subject),
    text: [...paragraphs, footer]
      .filter(lines => lines.length > 0)
      .map(lines => lines.map(removeLineBreaks).join('\n'))
      .join('\n\n'),
  };
}

function describeOmittedItems(itemCount: number, locale: Locale): string[] {
  return itemCount > MAX_LISTED_ITEM_COUNT
    ? [
        MAIL_LABELS[locale].formatOmittedCount(
          itemCount - MAX_LISTED_ITEM_COUNT,
        ),
      ]
    : [];
}

/** `entries` are newest first. */
export function createAlertContent(
  { name, timezone }: Restaurant,
  entries: AlertEntry[],
  locale: Locale,
): MailContent {
  const labels = MAIL_LABELS[locale];
  const formatResult = ({ applianceName, reading }: AlertEntry): string =>
    `${applianceName}, ${formatTemperature(reading.valueC, locale)}`;
  const heading = labels.formatAlertHeading(name, entries.length);
  const [firstEntry] = entries;

  return createContent(
    firstEntry && entries.length === 1
      ? `${heading} (${formatResult(firstEntry)})`
      : heading,
    [
      [heading],
      ...entries
        .slice(0, MAX_LISTED_ITEM_COUNT)
        .map(entry => [
          formatResult(entry),
          `${labels.safeRange} ${formatSafeRange(entry.reading, locale)}`,
          `${labels.correctiveAction} ${formatCorrectiveAction(entry.reading, locale)}`,
          `${entry.authorName}, ${formatDateTime(entry.takenAtMs, timezone, locale)}`,
        ]),
      describeOmittedItems(entries.length, locale),
    ],
    locale,
  );
}

export function createOverdueContent(
  { name }: Restaurant,
  items: AgendaItem[],
  locale: Locale,
): MailContent {
  const labels = MAIL_LABELS[locale];
  const heading = labels.formatOverdueHeading(name, items.length);
  const itemLines = items.slice(0, MAX_LISTED_ITEM_COUNT).map(item => {
    const target = item.kind === 'task' ? item.task : item.appliance;
    return `- ${labels.kinds[item.kind]} ${target.name}`;
  });
  return createContent(
    heading,
    [
      [heading],
      itemLines,
      describeOmittedItems(items.length, locale),
      [labels.offlineNotice],
    ],
    locale,
  );
}
