import type { CleaningTask } from '@frimas/domain/records/cleaningTask';
import { createRecordId } from '@frimas/domain/records/recordId';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { SettingsRow } from '../../components/SettingsRow';
import { Text } from '../../components/Text';
import { useSaveAction } from '../../components/form/useSaveAction';
import { useServices } from '../../context/ServicesContext';
import { useLocale } from '../../i18n/useLocale';
import { useSaveRecordsMutation } from '../../store/recordsApi';
import { describeTask } from './describeTask';

const SUGGESTIONS = [
  { nameKey: 'counters', areaKey: 'kitchen', frequency: 'daily' },
  { nameKey: 'cuttingBoards', areaKey: 'preparation', frequency: 'daily' },
  { nameKey: 'floors', areaKey: 'kitchen', frequency: 'daily' },
  { nameKey: 'bins', areaKey: 'kitchen', frequency: 'daily' },
  { nameKey: 'fridges', areaKey: 'storage', frequency: 'weekly' },
  { nameKey: 'hoodFilters', areaKey: 'cooking', frequency: 'weekly' },
  { nameKey: 'iceMachine', areaKey: 'kitchen', frequency: 'monthly' },
] as const;

function SuggestionRow(
  fields: Pick<CleaningTask, 'name' | 'area' | 'frequency'>,
): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { clock } = useServices();
  const [saveRecords] = useSaveRecordsMutation();
  const runSave = useSaveAction();
  const [isAdded, setIsAdded] = useState(false);

  function addTask(): Promise<void> {
    const record = {
      ...fields,
      id: createRecordId(),
      active: true,
      createdAt: new Date(clock.getNowMs()).toISOString(),
    };
    return runSave({
      save: () => saveRecords([{ entityType: 'cleaningTask', record }]),
      successMessage: t('tasks.edit.saved', { name: fields.name }),
      onSaved: () => setIsAdded(true),
    });
  }

  return isAdded ? (
    <SettingsRow
      icon="sparkles-outline"
      tone="success"
      label={fields.name}
      detail={t('tasks.suggestions.added')}
      trailing={<Icon name="checkmark-circle" size={28} color="success" />}
    />
  ) : (
    <SettingsRow
      icon="sparkles-outline"
      label={fields.name}
      detail={describeTask(fields, locale)}
      trailing={<Icon name="add-circle-outline" size={28} color="primary" />}
      onPress={addTask}
    />
  );
}

export function TaskSuggestions(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View>
        <SectionTitle title={t('tasks.suggestions.title')} />
        <Text variant="detail" color="textSecondary">
          {t('tasks.suggestions.message')}
        </Text>
      </View>
      <RowGroup>
        {SUGGESTIONS.map(({ nameKey, areaKey, frequency }) => (
          <SuggestionRow
            key={nameKey}
            name={t(`tasks.suggestions.names.${nameKey}`)}
            area={t(`tasks.suggestions.areas.${areaKey}`)}
            frequency={frequency}
          />
        ))}
      </RowGroup>
    </>
  );
}
