import { TASK_FREQUENCY_LABELS } from '@frimas/domain/labels/recordLabels';
import {
  TASK_FREQUENCIES,
  type CleaningTask,
} from '@frimas/domain/records/cleaningTask';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { SettingsRow } from '../../components/SettingsRow';
import { useLocale } from '../../i18n/useLocale';
import { useStackNavigation } from '../../navigation/stack';
import { TaskSuggestions } from './TaskSuggestions';

export function TaskList({ tasks }: { tasks: CleaningTask[] }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useStackNavigation();
  // Fixed at mount, so that the suggestions remain after the first one is added.
  const [hasSuggestions] = useState(tasks.length === 0);
  const sections = [
    ...TASK_FREQUENCIES.map(frequency => ({
      title: TASK_FREQUENCY_LABELS[frequency][locale],
      tasks: tasks.filter(task => task.active && task.frequency === frequency),
    })),
    {
      title: t('tasks.inactiveSection'),
      tasks: tasks.filter(task => !task.active),
    },
  ].filter(section => section.tasks.length > 0);

  return (
    <>
      {hasSuggestions && <TaskSuggestions />}
      {sections.map(section => (
        <Fragment key={section.title}>
          <SectionTitle title={section.title} />
          <RowGroup>
            {section.tasks.map(task => (
              <SettingsRow
                key={task.id}
                icon={task.active ? 'sparkles-outline' : 'pause-outline'}
                tone={task.active ? 'primary' : 'neutral'}
                label={task.name}
                detail={task.area}
                onPress={() =>
                  navigation.navigate('TaskEdit', { taskId: task.id })
                }
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </>
  );
}
