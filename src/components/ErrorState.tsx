import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title ?? t('common.loadFailed.title')}
      message={message ?? t('common.loadFailed.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
