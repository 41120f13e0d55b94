import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/SettingsRow';
import type { LocalRecord } from '../../database/schema';
import { useStackNavigation } from '../../navigation/stack';

export function PublicationRow({
  publication,
}: {
  publication: LocalRecord<'menuPublication'>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isSynced = publication.syncState === 'synced';

  if (publication.menuPublished) {
    return (
      <SettingsRow
        icon="qr-code-outline"
        tone={isSynced ? 'success' : 'warning'}
        label={t(
          isSynced ? 'menu.publication.published' : 'menu.publication.pending',
        )}
        detail={t('menu.publication.publishedDetail')}
        onPress={() => navigation.navigate('MenuQrCode')}
      />
    );
  }
  return isSynced ? (
    <SettingsRow
      icon="eye-off-outline"
      tone="neutral"
      label={t('menu.publication.unpublished')}
      detail={t('menu.publication.unpublishedDetail')}
    />
  ) : (
    <SettingsRow
      icon="time-outline"
      tone="warning"
      label={t('menu.publication.unpublishPending')}
    />
  );
}
