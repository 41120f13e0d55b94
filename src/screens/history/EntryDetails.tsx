import { getEntryVersion } from '@frimas/domain/history/historyEntry';
import { CELL_STATUS_LABELS } from '@frimas/domain/inspection/inspectionLabels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ChipRow } from '../../components/ChipRow';
import { SyncBadge } from '../../components/SyncBadge';
import { RecordPhoto } from '../photo/RecordPhoto';
import { DetailList } from './DetailList';
import { EntryHeading } from './EntryHeading';
import type { EntryProps } from './EntryProps';
import { FlagBadge } from './FlagBadge';
import { getMediaId } from './getMediaId';
import { listVersionDetails } from './listVersionDetails';
import { ResultText } from './ResultText';
import { VersionCard } from './VersionCard';

/** Everything stored about an entry, read-only: its current result, then each version if it was corrected. */
export function EntryDetails({ entry, context }: EntryProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = context;
  const current = getEntryVersion(entry, entry.current);
  const mediaId = getMediaId(entry.current);
  const isCorrected = entry.corrections.length > 0;
  const isInRange =
    entry.entityType === 'reading' &&
    entry.current.inRange &&
    !entry.current.isVoid;

  return (
    <>
      <Card>
        <EntryHeading entry={entry} context={context} />
        <ResultText
          version={current}
          variant={entry.entityType === 'reading' ? 'display' : 'title'}
          isReplaced={entry.current.isVoid}
        />
        <ChipRow>
          {isInRange && (
            <Badge
              icon="checkmark-circle"
              tone="success"
              label={CELL_STATUS_LABELS.inRange[locale]}
            />
          )}
          {entry.flags.map(flag => (
            <FlagBadge key={flag} flag={flag} />
          ))}
          <SyncBadge syncState={entry.syncState} />
        </ChipRow>
        {mediaId && <RecordPhoto mediaId={mediaId} />}
        {!isCorrected && (
          <DetailList details={listVersionDetails(current, context, t)} />
        )}
      </Card>
      {isCorrected &&
        [entry.original, ...entry.corrections].map(record => (
          <VersionCard
            key={record.id}
            entry={entry}
            context={context}
            record={record}
          />
        ))}
    </>
  );
}
