import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useStackNavigation } from '../../navigation/stack';
import {
  useGetMenuPublicationQuery,
  useListDishesQuery,
} from '../../store/menuApi';

/** Warns while the public page lacks a change made on this device. */
export function UnsyncedMenuNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { data: dishes = [] } = useListDishesQuery();
  const { data: publication } = useGetMenuPublicationQuery();
  const syncStates = [...dishes, publication].map(record => record?.syncState);
  const isUnpublishing =
    publication &&
    !publication.menuPublished &&
    publication.syncState !== 'synced';
  const title = t(
    isUnpublishing ? 'menu.unsynced.unpublishTitle' : 'menu.unsynced.title',
  );

  if (syncStates.includes('failed')) {
    return (
      <Banner
        tone="danger"
        title={title}
        message={t('menu.unsynced.failed')}
        action={{
          label: t('menu.unsynced.action'),
          onPress: () => navigation.navigate('Sync'),
        }}
      />
    );
  }
  return syncStates.includes('pending') ? (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      title={title}
      message={t('menu.unsynced.pending')}
    />
  ) : null;
}
