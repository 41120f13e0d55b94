import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useQueuedCount } from '../sync/useQueuedCount';
import { OfflineBanner } from './OfflineBanner';

export function DeletionWarnings(): ReactElement {
  const { t } = useTranslation();
  const queuedCount = useQueuedCount() ?? 0;
  return (
    <>
      <OfflineBanner message={t('account.deletion.offline')} />
      {queuedCount > 0 && (
        <Banner
          tone="danger"
          message={t('account.deletion.unsynced', { count: queuedCount })}
        />
      )}
    </>
  );
}
