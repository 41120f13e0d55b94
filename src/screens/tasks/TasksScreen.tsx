import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../../navigation/routes';
import { useGetScheduleSnapshotQuery } from '../../store/scheduleApi';
import { TaskList } from './TaskList';

export function TasksScreen({
  navigation,
}: StackScreenProps<'Tasks'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetScheduleSnapshotQuery();
  return (
    <Screen
      title={t('tasks.title')}
      footer={
        <Button
          label={t('tasks.add')}
          icon="add"
          onPress={() => navigation.navigate('TaskEdit')}
        />
      }
    >
      <QueryContent query={query}>
        {snapshot => <TaskList tasks={snapshot?.tasks ?? []} />}
      </QueryContent>
    </Screen>
  );
}
