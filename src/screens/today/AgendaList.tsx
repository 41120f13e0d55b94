import type { AgendaItem } from '@frimas/domain/schedule/agenda';
import type { DueStatus } from '@frimas/domain/schedule/dueStatus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { AddApplianceButton } from '../appliances/AddApplianceButton';
import { NoAppliancesState } from '../appliances/NoAppliancesState';
import { DeliveryActions } from '../deliveries/DeliveryActions';
import { HoursPrompt, useShouldPromptForHours } from '../hours/HoursPrompt';
import { MaintenanceRow } from '../maintenance/MaintenanceRow';
import { TaskRow } from '../tasks/TaskRow';
import { TasksLink } from '../tasks/TasksLink';
import { ReadingRow } from './ReadingRow';
import { TodayHeader } from './TodayHeader';
import type { TodayProps } from './TodayProps';
import { useScrollToNewAlert } from './useScrollToNewAlert';

type Row =
  | AgendaItem
  | { kind: 'section'; status: DueStatus; itemCount: number }
  | { kind: 'hoursPrompt' }
  | { kind: 'addAppliance' }
  | { kind: 'tasksLink' };

function listSectionRows(items: AgendaItem[], status: DueStatus): Row[] {
  const sectionItems = items.filter(item => item.status === status);
  return sectionItems.length === 0
    ? []
    : [
        { kind: 'section', status, itemCount: sectionItems.length },
        ...sectionItems,
      ];
}

function listRows(items: AgendaItem[], hasHoursPrompt: boolean): Row[] {
  return [
    ...listSectionRows(items, 'overdue'),
    ...listSectionRows(items, 'due'),
    ...(hasHoursPrompt ? [{ kind: 'hoursPrompt' as const }] : []),
    ...listSectionRows(items, 'upcoming'),
    ...listSectionRows(items, 'done'),
    { kind: 'addAppliance' },
    { kind: 'tasksLink' },
  ];
}

function getRowKey(row: Row): string {
  switch (row.kind) {
    case 'section':
      return row.status;
    case 'hoursPrompt':
    case 'addAppliance':
    case 'tasksLink':
      return row.kind;
    case 'task':
      return row.task.id;
    default:
      return `${row.kind} ${row.appliance.id}`;
  }
}

export function AgendaList(props: TodayProps): ReactElement {
  const { t } = useTranslation();
  const { snapshot, agenda } = props;
  const hasAppliances = snapshot.appliances.some(({ archived }) => !archived);
  const hasHoursPrompt = useShouldPromptForHours(snapshot.restaurant);
  const listRef = useScrollToNewAlert<Row>(agenda.alerts.length);

  function renderRow(row: Row): ReactElement {
    switch (row.kind) {
      case 'section':
        return (
          <SectionTitle
            title={t(`today.status.${row.status}`)}
            trailing={
              <Text variant="bodyStrong" color="textSecondary">
                {row.itemCount}
              </Text>
            }
          />
        );
      case 'reading':
        return <ReadingRow item={row} {...props} />;
      case 'task':
        return <TaskRow item={row} {...props} />;
      case 'maintenance':
        return <MaintenanceRow item={row} {...props} />;
      case 'hoursPrompt':
        return <HoursPrompt />;
      case 'addAppliance':
        return <AddApplianceButton appliances={snapshot.appliances} />;
      case 'tasksLink':
        return <TasksLink {...props} />;
    }
  }

  if (!hasAppliances && agenda.items.length === 0) {
    return (
      <NoAppliancesState>
        <DeliveryActions />
      </NoAppliancesState>
    );
  }
  return (
    <CardList
      listRef={listRef}
      rows={listRows(agenda.items, hasHoursPrompt)}
      getRowKey={getRowKey}
      renderRow={renderRow}
      header={<TodayHeader {...props} />}
    />
  );
}
