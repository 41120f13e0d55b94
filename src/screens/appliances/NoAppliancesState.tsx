import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { useStackNavigation } from '../../navigation/stack';
import { useAppSelector } from '../../store/hooks';
import { selectIsOwner } from '../../store/sessionSlice';

export function NoAppliancesState({
  children,
}: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOwner = useAppSelector(selectIsOwner);
  const addAction = {
    label: t('appliances.add'),
    onPress: () => navigation.navigate('ApplianceEdit'),
  };

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="thermometer-outline"
        title={t('today.empty.title')}
        message={t(
          isOwner ? 'today.empty.ownerMessage' : 'today.empty.staffMessage',
        )}
        action={isOwner ? addAction : undefined}
      >
        {children}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
