import type { EntityType } from '@frimas/domain/records/entities';
import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardHeader } from '../../components/CardHeader';
import type { StoredPhoto } from '../../database/photos';
import { useInstantFormatter } from './useInstantFormatter';

function getTitleKey(entityType: EntityType | null): ParseKeys {
  switch (entityType) {
    case 'reading':
      return 'photo.queue.readingPhoto';
    case 'delivery':
      return 'photo.queue.deliveryPhoto';
    default:
      return 'photo.title';
  }
}

export function PhotoHeader({ photo }: { photo: StoredPhoto }): ReactElement {
  const { t } = useTranslation();
  const formatInstant = useInstantFormatter();
  return (
    <CardHeader
      icon="image-outline"
      tone={photo.status === 'failed' ? 'danger' : 'warning'}
      title={t(getTitleKey(photo.entityType))}
      detail={formatInstant(photo.storedAt)}
    />
  );
}
