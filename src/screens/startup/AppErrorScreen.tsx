import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';

interface AppErrorScreenProps {
  cause: 'startupFailed' | 'renderFailed';
  onRetry: () => void;
}

export function AppErrorScreen({
  cause,
  onRetry,
}: AppErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen backgroundColor="surface">
      <ErrorState
        title={t(`errors.${cause}.title`)}
        message={t(`errors.${cause}.message`)}
        onRetry={onRetry}
      />
    </Screen>
  );
}
