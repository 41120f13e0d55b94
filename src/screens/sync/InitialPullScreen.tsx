import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { describeFailure } from '../../i18n/describeFailure';
import { useAppSelector } from '../../store/hooks';
import { selectSyncStatus } from '../../store/syncSlice';
import { spacing } from '../../theme/layout';
import { SignOutButton } from '../auth/SignOutButton';
import { SyncNowButton } from './SyncNowButton';

export function InitialPullScreen(): ReactElement {
  const { t } = useTranslation();
  const { failure, pullProgress } = useAppSelector(selectSyncStatus);

  if (failure && pullProgress === null) {
    return (
      <Screen
        backgroundColor="surface"
        footer={
          <>
            <SyncNowButton label={t('common.retry')} />
            <SignOutButton variant="text" />
          </>
        }
      >
        <EmptyState
          icon="cloud-offline-outline"
          title={t('sync.initialPull.interrupted')}
          message={describeFailure(failure, t)}
        />
      </Screen>
    );
  }

  return (
    <Screen backgroundColor="surface">
      <EmptyState
        icon="cloud-download-outline"
        title={t('sync.initialPull.title')}
        message={t('sync.initialPull.message')}
      >
        <View style={styles.progress}>
          {pullProgress === null ? (
            <LoadingState />
          ) : (
            <ProgressBar
              progress={pullProgress}
              label={t('sync.initialPull.title')}
            />
          )}
        </View>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {
    justifyContent: 'center',
    height: 84,
    paddingHorizontal: spacing.xxl,
  },
});
