import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import {
  useListOutboxEntriesQuery,
  useListSupersededEditsQuery,
} from '../../store/syncApi';
import { ChangeHeader } from './ChangeHeader';
import { FailedRecordCard } from './FailedRecordCard';
import { SupersededEditCard } from './SupersededEditCard';
import { SyncNowButton } from './SyncNowButton';
import { SyncOverview } from './SyncOverview';
import { useQueuedCount } from './useQueuedCount';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    data: entries = [],
    isError,
    isFetching,
    refetch,
  } = useListOutboxEntriesQuery();
  const { data: supersededEdits = [] } = useListSupersededEditsQuery();
  const unlistedCount = (useQueuedCount() ?? 0) - entries.length;
  const failedEntries = entries.filter(entry => entry.syncState === 'failed');
  const pendingEntries = entries.filter(entry => entry.syncState === 'pending');

  return (
    <Screen
      title={t('sync.title')}
      footer={<SyncNowButton label={t('sync.syncNow')} />}
    >
      <SyncOverview />
      {isError && <ErrorState onRetry={refetch} />}

      {failedEntries.length > 0 && (
        <SectionTitle title={t('sync.sections.failed')} />
      )}
      {failedEntries.map(entry => (
        <FailedRecordCard key={entry.id} entry={entry} />
      ))}

      {supersededEdits.length > 0 && (
        <SectionTitle title={t('sync.sections.superseded')} />
      )}
      {supersededEdits.map(edit => (
        <SupersededEditCard key={edit.id} edit={edit} />
      ))}

      {pendingEntries.length > 0 && (
        <SectionTitle title={t('sync.sections.pending')} />
      )}
      {pendingEntries.map(({ id, change, queuedAt }) => (
        <Card key={id}>
          <ChangeHeader change={change} tone="warning" queuedAt={queuedAt} />
        </Card>
      ))}
      {!isFetching && unlistedCount > 0 && (
        <Text variant="bodyStrong" align="center">
          {t('sync.unlisted', { count: unlistedCount })}
        </Text>
      )}

      <Text variant="detail" color="textSecondary" align="center">
        {t('sync.explanation')}
      </Text>
    </Screen>
  );
}
