import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useStackNavigation } from '../../navigation/stack';
import { useAppSelector } from '../../store/hooks';
import { selectSessionStatus } from '../../store/sessionSlice';
import { useSyncNowMutation } from '../../store/syncApi';

interface SyncNowButtonProps {
  label: string;
}

/** Starts a sync, or opens sign-in if the session has expired. */
export function SyncNowButton({ label }: SyncNowButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const sessionStatus = useAppSelector(selectSessionStatus);
  const [syncNow, { isLoading }] = useSyncNowMutation();

  if (sessionStatus === 'sessionExpired') {
    return (
      <Button
        label={t('sync.signInAgain')}
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }
  return (
    <Button
      icon="sync-outline"
      label={label}
      isLoading={isLoading}
      onPress={syncNow}
    />
  );
}
