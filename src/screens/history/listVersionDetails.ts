import { formatDate, formatDateTime } from '@frimas/domain/format/dateTime';
import { formatSafeRange } from '@frimas/domain/format/temperature';
import {
  getAuthorName,
  getSubmitterName,
  listDetails,
  type EntryDetail,
} from '@frimas/domain/history/describeEntry';
import type { EntryVersion } from '@frimas/domain/history/historyEntry';
import {
  HISTORY_FLAG_LABELS,
  HISTORY_LABELS,
} from '@frimas/domain/history/historyLabels';
import { MINUTE_MS } from '@frimas/domain/time/calendar';
import type { TFunction } from 'i18next';
import type { EntryContext } from './useEntryContext';

function formatClockSkew(clockSkewMs: number, t: TFunction): string {
  const totalMinutes = Math.round(Math.abs(clockSkewMs) / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const duration = t(
    hours > 0 ? 'history.entry.hours' : 'history.entry.minutes',
    {
      hours,
      minutes: totalMinutes % 60,
    },
  );
  return t(
    clockSkewMs > 0 ? 'history.entry.clockAhead' : 'history.entry.clockBehind',
    { duration },
  );
}

function listTypeDetails(
  { entityType, record }: EntryVersion,
  { locale }: EntryContext,
  t: TFunction,
): EntryDetail[] {
  if (record.isVoid || entityType === 'taskCompletion') {
    return [];
  }
  if (entityType === 'reading') {
    return [
      {
        label: t('history.entry.limits'),
        value: formatSafeRange(record, locale),
      },
      {
        label: t('history.entry.source'),
        value: t(`history.entry.sources.${record.source}`),
      },
    ];
  }
  const dateDetail = {
    label: HISTORY_LABELS.date[locale],
    value: formatDate(record.date, locale, 'long'),
  };
  return entityType === 'delivery'
    ? [
        { label: t('history.entry.supplier'), value: record.supplier },
        dateDetail,
      ]
    : [dateDetail];
}

/** Returns every stored value of one version other than its result and photo. */
export function listVersionDetails(
  version: EntryVersion,
  context: EntryContext,
  t: TFunction,
): EntryDetail[] {
  const { locale, timezone } = context;
  const { createdAt, receivedAt, clockSkewMs } = version.record;
  const formatInstant = (instant: string): string =>
    formatDateTime(Date.parse(instant), timezone, locale);

  return [
    ...listDetails(version, locale),
    ...listTypeDetails(version, context, t),
    {
      label: HISTORY_LABELS.author[locale],
      value: getAuthorName(version, context),
    },
    {
      label: HISTORY_LABELS.submittedBy[locale],
      value: getSubmitterName(version, context) ?? '',
    },
    {
      label: HISTORY_LABELS.createdAt[locale],
      value: formatInstant(createdAt),
    },
    {
      label: HISTORY_LABELS.receivedAt[locale],
      value: receivedAt
        ? formatInstant(receivedAt)
        : t('history.entry.notReceived'),
    },
    {
      label: HISTORY_FLAG_LABELS.clockSkew[locale],
      value: clockSkewMs === null ? '' : formatClockSkew(clockSkewMs, t),
    },
  ].filter(({ value }) => value !== '');
}
