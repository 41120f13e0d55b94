import { listHistoryEntries } from '@frimas/domain/history/historyEntry';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import type { LocalSnapshot } from '../../database/scheduleSnapshot';
import { MaintenanceLogRow } from './MaintenanceLogRow';

const COLLAPSED_ENTRY_COUNT = 5;

interface MaintenanceLogProps {
  snapshot: LocalSnapshot;
  applianceId: string;
}

/** An appliance's maintenance events, newest first. */
export function MaintenanceLog({
  snapshot,
  applianceId,
}: MaintenanceLogProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const events = snapshot.maintenanceEvents.filter(
    event => event.applianceId === applianceId,
  );
  const entries = listHistoryEntries(
    { maintenanceEvent: events },
    snapshot.restaurant.timezone,
  )
    .filter(entry => entry.entityType === 'maintenanceEvent')
    .reverse();
  const visibleEntries = isExpanded
    ? entries
    : entries.slice(0, COLLAPSED_ENTRY_COUNT);

  return (
    <>
      <SectionTitle title={t('maintenance.logTitle')} />
      {entries.length === 0 ? (
        <Text color="textSecondary">{t('maintenance.emptyLog')}</Text>
      ) : (
        <RowGroup>
          {visibleEntries.map(entry => (
            <MaintenanceLogRow
              key={entry.id}
              entry={entry}
              snapshot={snapshot}
            />
          ))}
        </RowGroup>
      )}
      {visibleEntries.length < entries.length && (
        <Button
          label={t('maintenance.showAll', { eventCount: entries.length })}
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
