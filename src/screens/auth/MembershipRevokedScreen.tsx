import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../../navigation/routes';
import { DeleteAccountButton } from '../account/DeleteAccountButton';
import { useQueuedCount } from '../sync/useQueuedCount';
import { SignOutButton } from './SignOutButton';

export function MembershipRevokedScreen({
  navigation,
}: StackScreenProps<'MembershipRevoked'>): ReactElement {
  const { t } = useTranslation();
  const queuedCount = useQueuedCount() ?? 0;
  return (
    <Screen
      backgroundColor="surface"
      footer={
        <>
          <Button
            label={t('auth.revoked.enterCode')}
            onPress={() =>
              navigation.navigate('RestaurantSetup', { mode: 'join' })
            }
          />
          <SignOutButton variant="text" />
          <DeleteAccountButton variant="text" />
        </>
      }
    >
      <EmptyState
        icon="person-remove-outline"
        title={t('auth.revoked.title')}
        message={t('auth.revoked.message')}
      />
      {queuedCount > 0 && (
        <Banner
          tone="warning"
          message={t('auth.revoked.queued', { count: queuedCount })}
        />
      )}
    </Screen>
  );
}
