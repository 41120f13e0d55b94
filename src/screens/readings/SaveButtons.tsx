import { parseTemperature } from '@frimas/domain/readings/parseTemperature';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { spacing } from '../../theme/layout';
import type { ReadingEntry } from './useReadingEntry';

interface SaveButtonsProps {
  entry: ReadingEntry;
  onSave: () => void;
  onSaveAndNext?: () => void;
}

export function SaveButtons({
  entry,
  onSave,
  onSaveAndNext,
}: SaveButtonsProps): ReactElement {
  const { t } = useTranslation();
  const isValueValid = useWatch({
    control: entry.form.control,
    name: 'valueText',
    compute: valueText => parseTemperature(valueText).error === null,
  });
  const isDisabled = !isValueValid || entry.step.name === 'question';

  return (
    <View style={styles.row}>
      <Button
        label={t('common.save')}
        variant={onSaveAndNext ? 'secondary' : 'primary'}
        isDisabled={isDisabled}
        onPress={onSave}
        style={styles.button}
      />
      {onSaveAndNext && (
        <Button
          label={t('readings.saveAndNext')}
          isDisabled={isDisabled}
          onPress={onSaveAndNext}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.xs },
});
