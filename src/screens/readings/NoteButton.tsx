import { MAX_NOTE_LENGTH } from '@frimas/domain/limits';
import { useState, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/form/FormFields';
import type { ReadingFields } from './useReadingEntry';

export function NoteButton({
  control,
}: {
  control: Control<ReadingFields>;
}): ReactElement {
  const { t } = useTranslation();
  const hasNote = useWatch({ control, name: 'note' }).trim() !== '';
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);

  return (
    <>
      <Button
        isCompact
        variant={hasNote ? 'secondary' : 'neutral'}
        icon={hasNote ? 'checkmark-circle' : 'create-outline'}
        label={t('readings.note')}
        accessibilityLabel={t(hasNote ? 'readings.noteAdded' : 'readings.note')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('readings.addNote')}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <FormTextField
          control={control}
          name="note"
          label={t('readings.note')}
          isOptional
          autoFocus
          multiline
          maxLength={MAX_NOTE_LENGTH}
        />
      </BottomSheet>
    </>
  );
}
