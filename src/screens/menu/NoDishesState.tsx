import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useStackNavigation } from '../../navigation/stack';
import { useAppSelector } from '../../store/hooks';
import { selectIsOwner } from '../../store/sessionSlice';

export function NoDishesState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOwner = useAppSelector(selectIsOwner);
  return (
    <EmptyState
      icon="restaurant-outline"
      title={t('menu.empty.title')}
      message={t(
        isOwner ? 'menu.empty.ownerMessage' : 'menu.empty.staffMessage',
      )}
      action={
        isOwner
          ? {
              label: t('menu.empty.action'),
              icon: 'add',
              onPress: () => navigation.navigate('DishEdit'),
            }
          : undefined
      }
    />
  );
}
