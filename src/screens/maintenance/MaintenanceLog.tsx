import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import type { LocalSnapshot } from '../../database/scheduleSnapshot';
import {
  INITIAL_MAINTENANCE_LIMIT,
  useGetMaintenanceLogQuery,
} from '../../store/historyApi';
import { MaintenanceLogRow } from './MaintenanceLogRow';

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
  const query = useGetMaintenanceLogQuery({
    applianceId,
    timezone: snapshot.restaurant.timezone,
    limit: isExpanded ? null : INITIAL_MAINTENANCE_LIMIT,
  });
  const entryCount = query.data?.entryCount ?? 0;
  const visibleCount = query.data?.entries.length ?? 0;

  return (
    <>
      <SectionTitle title={t('maintenance.logTitle')} />
      <QueryContent query={query}>
        {({ entries }) =>
          entries.length === 0 ? (
            <Text color="textSecondary">{t('maintenance.emptyLog')}</Text>
          ) : (
            <RowGroup>
              {entries.map(entry => (
                <MaintenanceLogRow
                  key={entry.id}
                  entry={entry}
                  snapshot={snapshot}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryContent>
      {visibleCount < entryCount && !query.isError && (
        <Button
          label={t('maintenance.showAll', { eventCount: entryCount })}
          variant="text"
          isLoading={isExpanded}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
