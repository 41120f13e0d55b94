import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';

const BADGE_PROPS = {
  pending: { icon: 'cloud-upload-outline', tone: 'warning' },
  synced: { icon: 'cloud-done-outline', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
} as const;

interface SyncBadgeProps {
  syncState: keyof typeof BADGE_PROPS;
}

export function SyncBadge({ syncState }: SyncBadgeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      {...BADGE_PROPS[syncState]}
      label={t(`common.syncState.${syncState}`)}
    />
  );
}
