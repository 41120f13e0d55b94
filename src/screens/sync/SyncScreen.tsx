import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useListQueuedPhotosQuery } from '../../store/photosApi';
import {
  useListOutboxEntriesQuery,
  useListSupersededEditsQuery,
} from '../../store/syncApi';
import { ChangeHeader } from './ChangeHeader';
import { FailedPhotoCard } from './FailedPhotoCard';
import { FailedRecordCard } from './FailedRecordCard';
import { PhotoHeader } from './PhotoHeader';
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
  const { data: photos = [], isFetching: isFetchingPhotos } =
    useListQueuedPhotosQuery();
  const unlistedCount =
    (useQueuedCount() ?? 0) - entries.length - photos.length;
  const failedEntries = entries.filter(entry => entry.syncState === 'failed');
  const pendingEntries = entries.filter(entry => entry.syncState === 'pending');
  const failedPhotos = photos.filter(photo => photo.status === 'failed');
  const pendingPhotos = photos.filter(photo => photo.status === 'pending');

  return (
    <Screen
      title={t('sync.title')}
      footer={<SyncNowButton label={t('sync.syncNow')} />}
    >
      <SyncOverview />
      {isError && <ErrorState onRetry={refetch} />}

      {failedEntries.length + failedPhotos.length > 0 && (
        <SectionTitle title={t('sync.sections.failed')} />
      )}
      {failedEntries.map(entry => (
        <FailedRecordCard key={entry.id} entry={entry} />
      ))}
      {failedPhotos.map(photo => (
        <FailedPhotoCard key={photo.id} photo={photo} />
      ))}

      {supersededEdits.length > 0 && (
        <SectionTitle title={t('sync.sections.superseded')} />
      )}
      {supersededEdits.map(edit => (
        <SupersededEditCard key={edit.id} edit={edit} />
      ))}

      {pendingEntries.length + pendingPhotos.length > 0 && (
        <SectionTitle title={t('sync.sections.pending')} />
      )}
      {pendingEntries.map(({ id, change, queuedAt }) => (
        <Card key={id}>
          <ChangeHeader change={change} tone="warning" queuedAt={queuedAt} />
        </Card>
      ))}
      {pendingPhotos.map(photo => (
        <Card key={photo.id}>
          <PhotoHeader photo={photo} />
        </Card>
      ))}
      {!isFetching && !isFetchingPhotos && unlistedCount > 0 && (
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
