/** The text of a history entry, shared by the app and the exports. */

import { isAmendment } from '../corrections/resolveCorrections';
import { formatTemperature } from '../format/temperature';
import {
  CORRECTIVE_ACTION_LABELS,
  DELIVERY_STATUS_LABELS,
  MAINTENANCE_KIND_LABELS,
} from '../labels/recordLabels';
import type { Locale } from '../locale';
import { getNameAtReceipt } from '../members/memberNames';
import type { Appliance } from '../records/appliance';
import { getAuthorId } from '../records/author';
import type { CleaningTask } from '../records/cleaningTask';
import type { DeliveryLine } from '../records/delivery';
import type { Member } from '../records/member';
import type { Reading } from '../records/reading';
import type { EntryVersion } from './historyEntry';
import {
  ENTRY_TYPE_LABELS,
  HISTORY_LABELS,
  type CorrectionKind,
} from './historyLabels';

export interface HistoryContext {
  locale: Locale;
  applianceNames: Map<string, string>;
  taskNames: Map<string, string>;
  membersById: Map<string, Member>;
}

/** Archived appliances, inactive tasks and removed members are included, since their records remain. */
export interface NamedRecords {
  appliances: readonly Appliance[];
  tasks: readonly CleaningTask[];
  members: readonly Member[];
}

export interface EntryDetail {
  label: string;
  value: string;
}

export function createHistoryContext(
  { appliances, tasks, members }: NamedRecords,
  locale: Locale,
): HistoryContext {
  return {
    locale,
    applianceNames: new Map(appliances.map(({ id, name }) => [id, name])),
    // Tasks in different areas often share a name.
    taskNames: new Map(
      tasks.map(({ id, name, area }) => [
        id,
        area ? `${name} (${area})` : name,
      ]),
    ),
    membersById: new Map(members.map(member => [member.id, member])),
  };
}

function getName(
  names: Map<string, string>,
  id: string | null,
  locale: Locale,
): string {
  return (id && names.get(id)) || HISTORY_LABELS.unknownName[locale];
}

/** Returns the name of the appliance, task or supplier. */
export function getSubjectName(
  { entityType, record }: EntryVersion,
  { applianceNames, taskNames, locale }: HistoryContext,
): string {
  switch (entityType) {
    case 'reading':
    case 'maintenanceEvent':
      return getName(applianceNames, record.applianceId, locale);
    case 'taskCompletion':
      return getName(taskNames, record.taskId, locale);
    case 'delivery':
      return record.supplier;
  }
}

/** Returns the member's name at `receivedAt`, followed by the current one if it differs: `Sam (now Samuel)`. */
function formatMemberName(
  memberId: string | null,
  receivedAt: string | null,
  { membersById, locale }: HistoryContext,
): string {
  const member = memberId === null ? undefined : membersById.get(memberId);
  if (!member) {
    return HISTORY_LABELS.unknownName[locale];
  }
  const name = getNameAtReceipt(member, receivedAt);
  return name === member.displayName
    ? name
    : `${name} (${HISTORY_LABELS.currentName[locale]} ${member.displayName})`;
}

/** A record that names no author is attributed to the account that pushed it. */
export function getAuthorName(
  version: EntryVersion,
  context: HistoryContext,
): string {
  const { submittedBy, receivedAt } = version.record;
  const authorId = getAuthorId(version) ?? submittedBy;
  return formatMemberName(authorId, receivedAt, context);
}

/** Returns the name of the account that pushed the record, or `null` when it is the author or the record is pending. */
export function getSubmitterName(
  version: EntryVersion,
  context: HistoryContext,
): string | null {
  const { submittedBy, receivedAt } = version.record;
  const authorId = getAuthorId(version) ?? submittedBy;
  return submittedBy === null || submittedBy === authorId
    ? null
    : formatMemberName(submittedBy, receivedAt, context);
}

/** Returns the record's outcome: `3.5 °C`, `Task done`, `Maintenance done`, `Delivery refused`. */
export function formatResult(
  { entityType, record }: EntryVersion,
  locale: Locale,
): string {
  switch (entityType) {
    case 'reading':
      return formatTemperature(record.valueC, locale);
    case 'taskCompletion':
      return HISTORY_LABELS.taskDone[locale];
    case 'maintenanceEvent':
      return MAINTENANCE_KIND_LABELS[record.kind][locale];
    case 'delivery':
      return `${ENTRY_TYPE_LABELS.delivery[locale]} ${DELIVERY_STATUS_LABELS[record.status][locale].toLowerCase()}`;
  }
}

/** Returns the corrective action followed by its free text, or `''` when the reading has neither. */
export function formatCorrectiveAction(
  { correctiveAction, correctiveActionText }: Reading,
  locale: Locale,
): string {
  const label =
    correctiveAction && CORRECTIVE_ACTION_LABELS[correctiveAction][locale];
  return [label, correctiveActionText].filter(Boolean).join(' – ');
}

export function formatDeliveryLine(
  { product, quantity, lotOrOrigin }: DeliveryLine,
  locale: Locale,
): string {
  const lotText =
    lotOrOrigin && `${HISTORY_LABELS.lotOrOrigin[locale]} ${lotOrOrigin}`;
  return [product, quantity, lotText].filter(Boolean).join(', ');
}

/** Returns the record's non-empty values other than its subject, result, limits and photo. A void row has only its reason. */
export function listDetails(
  { entityType, record }: EntryVersion,
  locale: Locale,
): EntryDetail[] {
  const details: EntryDetail[] = [];
  const addDetail = (
    key: keyof typeof HISTORY_LABELS,
    value: string | null,
  ): void => {
    if (value) {
      details.push({ label: HISTORY_LABELS[key][locale], value });
    }
  };

  addDetail('reason', record.amendmentReason);
  if (record.isVoid) {
    return details;
  }
  if (entityType === 'maintenanceEvent') {
    addDetail('description', record.description);
    return details;
  }
  if (entityType === 'reading') {
    addDetail('correctiveAction', formatCorrectiveAction(record, locale));
  }
  if (entityType === 'delivery') {
    if (record.temperatureC !== null) {
      addDetail('temperature', formatTemperature(record.temperatureC, locale));
    }
    for (const line of record.lines) {
      addDetail('product', formatDeliveryLine(line, locale));
    }
  }
  addDetail('note', record.note);
  return details;
}

export function getCorrectionKind(
  original: EntryVersion['record'],
  correction: EntryVersion['record'],
): CorrectionKind {
  if (correction.isVoid) {
    return 'void';
  }
  return isAmendment(original, correction) ? 'amendment' : 'edit';
}
