import type { Appliance } from '@frimas/domain/records/appliance';
import {
  getApplianceState,
  type ScheduleSnapshot,
} from '@frimas/domain/schedule/snapshot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { SectionTitle } from '../../components/SectionTitle';
import { useNowMs } from '../../context/useNowMs';
import { useStackNavigation } from '../../navigation/stack';
import { AddApplianceButton } from './AddApplianceButton';
import { ApplianceCard } from './ApplianceCard';
import { NoAppliancesState } from './NoAppliancesState';

type Row =
  | { kind: 'appliance'; appliance: Appliance }
  | { kind: 'addButton' }
  | { kind: 'archivedTitle' };

function listRows(appliances: Appliance[]): Row[] {
  const rows = appliances.map(appliance => ({
    kind: 'appliance' as const,
    appliance,
  }));
  const activeRows: Row[] = [
    ...rows.filter(({ appliance }) => !appliance.archived),
    { kind: 'addButton' },
  ];
  const archivedRows = rows.filter(({ appliance }) => appliance.archived);
  return archivedRows.length === 0
    ? activeRows
    : [...activeRows, { kind: 'archivedTitle' }, ...archivedRows];
}

function getRowKey(row: Row): string {
  return row.kind === 'appliance' ? row.appliance.id : row.kind;
}

export function ApplianceList({
  snapshot,
}: {
  snapshot: ScheduleSnapshot;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const nowMs = useNowMs();

  function renderRow(row: Row): ReactElement {
    if (row.kind === 'addButton') {
      return <AddApplianceButton appliances={snapshot.appliances} />;
    }
    if (row.kind === 'archivedTitle') {
      return <SectionTitle title={t('appliances.archivedSection')} />;
    }
    const applianceId = row.appliance.id;
    return (
      <ApplianceCard
        state={getApplianceState(snapshot, row.appliance)}
        restaurant={snapshot.restaurant}
        nowMs={nowMs}
        onPress={() => navigation.navigate('ApplianceDetail', { applianceId })}
      />
    );
  }

  if (snapshot.appliances.length === 0) {
    return <NoAppliancesState />;
  }
  return (
    <CardList
      rows={listRows(snapshot.appliances)}
      getRowKey={getRowKey}
      renderRow={renderRow}
    />
  );
}
