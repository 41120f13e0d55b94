import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useStackNavigation } from '../../navigation/stack';
import { useAppSelector } from '../../store/hooks';
import { useGetScheduleSnapshotQuery } from '../../store/scheduleApi';
import { selectIsOwner } from '../../store/sessionSlice';
import { ApplianceList } from './ApplianceList';

export function AppliancesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOwner = useAppSelector(selectIsOwner);
  const query = useGetScheduleSnapshotQuery();

  return (
    <Screen
      title={t('appliances.title')}
      isScrollable={false}
      headerAction={
        isOwner && (
          <IconButton
            icon="add-circle"
            label={t('appliances.add')}
            color="primary"
            onPress={() => navigation.navigate('ApplianceEdit')}
          />
        )
      }
    >
      <QueryContent query={query}>
        {snapshot =>
          snapshot ? <ApplianceList snapshot={snapshot} /> : <LoadingState />
        }
      </QueryContent>
    </Screen>
  );
}
