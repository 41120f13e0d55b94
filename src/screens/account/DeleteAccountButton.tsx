import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useStackNavigation } from '../../navigation/stack';

interface DeleteAccountButtonProps {
  variant: 'dangerTint' | 'text';
}

export function DeleteAccountButton({
  variant,
}: DeleteAccountButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Button
      isCompact
      variant={variant}
      icon="trash-outline"
      label={t('account.deleteAccount.title')}
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
