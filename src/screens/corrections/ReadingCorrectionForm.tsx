import { getSubjectName } from '@frimas/domain/history/describeEntry';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/Screen';
import { spacing } from '../../theme/layout';
import type { EntryProps } from '../history/EntryProps';
import type { KeypadKey } from '../readings/keypadInput';
import { ReadingEntryView } from '../readings/ReadingEntryView';
import { SaveButtons } from '../readings/SaveButtons';
import {
  useReadingEntry,
  type ReadingEntry,
} from '../readings/useReadingEntry';
import { useCorrectionForm } from './useCorrectionForm';

export function ReadingCorrectionForm({
  entry,
  context,
}: EntryProps<'reading'>): ReactElement {
  const { t } = useTranslation();
  const reading = entry.current;
  const appliance = context.appliances.find(
    ({ id }) => id === reading.applianceId,
  );
  const readingEntry: ReadingEntry = useReadingEntry(
    {
      name: getSubjectName({ entityType: 'reading', record: reading }, context),
      type: appliance?.type ?? 'other',
      minC: reading.minC,
      maxC: reading.maxC,
    },
    values => saveFields(values),
    {
      valueText: reading.valueC.toFixed(1),
      correctiveAction: reading.correctiveAction,
      correctiveActionText: reading.correctiveActionText ?? '',
      note: reading.note ?? '',
    },
  );
  const { saveFields, discardDialog } = useCorrectionForm(
    entry,
    readingEntry.form.formState.isDirty,
  );
  const isFirstKey = useRef(true);

  // As in a text field whose content is selected, the first key replaces the stored value.
  function pressKey(key: KeypadKey): void {
    if (isFirstKey.current && key !== 'backspace') {
      readingEntry.retypeValue();
    }
    isFirstKey.current = false;
    readingEntry.pressKey(key);
  }

  return (
    <Screen
      title={t('corrections.title')}
      backgroundColor="surface"
      contentStyle={styles.content}
      footer={
        <SaveButtons entry={readingEntry} onSave={readingEntry.submitValue} />
      }
    >
      <ReadingEntryView entry={{ ...readingEntry, pressKey }} />
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.sm },
});
