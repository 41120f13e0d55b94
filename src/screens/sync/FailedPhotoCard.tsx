import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StoredPhoto } from '../../database/photos';
import {
  useDiscardFailedPhotoMutation,
  useRetryPhotoMutation,
} from '../../store/photosApi';
import { FailedItemCard } from './FailedItemCard';
import { PhotoHeader } from './PhotoHeader';

export function FailedPhotoCard({
  photo,
}: {
  photo: StoredPhoto;
}): ReactElement {
  const { t } = useTranslation();
  const [retryPhoto] = useRetryPhotoMutation();
  const [discardFailedPhoto] = useDiscardFailedPhotoMutation();

  return (
    <FailedItemCard
      header={<PhotoHeader photo={photo} />}
      reason={photo.errorCode && t(`photo.queue.errors.${photo.errorCode}`)}
      discardTexts={{
        title: t('photo.queue.discardTitle'),
        message: t('photo.queue.discardMessage'),
        confirmLabel: t('photo.queue.discardConfirm'),
      }}
      onRetry={() => retryPhoto(photo.id).unwrap()}
      onDiscard={() => discardFailedPhoto(photo.id).unwrap()}
    />
  );
}
