import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../components/ActionDialog';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useStackNavigation } from '../../navigation/stack';
import { deleteAccount } from '../../store/accountActions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';
import { selectIsOnline } from '../../store/syncSlice';
import { DeletionSummary } from './DeletionSummary';
import { DeletionWarnings } from './DeletionWarnings';
import { useIsLastOwner } from './useIsLastOwner';

function LastOwnerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Screen
      title={t('account.deleteAccount.title')}
      footer={
        <>
          <Button
            label={t('account.deleteAccount.lastOwner.chooseOwner')}
            onPress={() => navigation.navigate('Team')}
          />
          <Button
            variant="dangerTint"
            label={t('account.deleteRestaurant.title')}
            onPress={() => navigation.navigate('DeleteRestaurant')}
          />
        </>
      }
    >
      <EmptyState
        icon="storefront-outline"
        title={t('account.deleteAccount.lastOwner.title')}
        message={t('account.deleteAccount.lastOwner.message')}
      />
    </Screen>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const email = useAppSelector(selectUser)?.email;
  const isOnline = useAppSelector(selectIsOnline);
  const isLastOwner = useIsLastOwner();
  const [isConfirming, setIsConfirming] = useState(false);

  if (isLastOwner) {
    return <LastOwnerScreen />;
  }
  return (
    <Screen
      title={t('account.deleteAccount.title')}
      footer={
        <Button
          variant="danger"
          label={t('common.continue')}
          isDisabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <DeletionWarnings />
      <DeletionSummary
        deletedItems={[
          t('account.deleteAccount.deleted.email', { email }),
          t('account.deleteAccount.deleted.access'),
        ]}
        keptItem={t('account.deleteAccount.kept')}
      />
      {isConfirming && (
        <ActionDialog
          isDestructive
          icon="trash-outline"
          title={t('account.deleteAccount.question')}
          message={t('account.deletion.irreversible')}
          confirmLabel={t('account.deletion.confirm')}
          successMessage={t('account.deleteAccount.done')}
          runAction={() => dispatch(deleteAccount()).unwrap()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
