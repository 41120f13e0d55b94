import { parseTemperature } from '@frimas/domain/readings/parseTemperature';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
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
    <ButtonRow isSingleRow>
      <Button
        label={t('common.save')}
        variant={onSaveAndNext ? 'secondary' : 'primary'}
        isDisabled={isDisabled}
        onPress={onSave}
      />
      {onSaveAndNext && (
        <Button
          label={t('readings.saveAndNext')}
          isDisabled={isDisabled}
          onPress={onSaveAndNext}
        />
      )}
    </ButtonRow>
  );
}
