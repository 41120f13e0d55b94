import {
  formatSafeRange,
  formatTemperature,
} from '@frimas/domain/format/temperature';
import { CORRECTIVE_ACTION_LABELS } from '@frimas/domain/labels/recordLabels';
import { MAX_NOTE_LENGTH } from '@frimas/domain/limits';
import { CORRECTIVE_ACTIONS_BY_TYPE } from '@frimas/domain/readings/correctiveAction';
import type { CorrectiveAction } from '@frimas/domain/records/reading';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { FormTextField } from '../../components/form/FormFields';
import { OptionRow } from '../../components/OptionRow';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useLocale';
import type { ReadingEntry } from './useReadingEntry';

interface CorrectiveActionSheetProps {
  entry: ReadingEntry;
  valueC: number;
}

export function CorrectiveActionSheet({
  entry,
  valueC,
}: CorrectiveActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { appliance, form } = entry;
  const { field, fieldState } = useController({
    control: form.control,
    name: 'correctiveAction',
  });

  function selectAction(action: CorrectiveAction): void {
    field.onChange(action);
    form.clearErrors();
    if (action === 'other') {
      form.setFocus('correctiveActionText');
    }
  }

  return (
    <BottomSheet
      title={t('readings.correctiveAction.title')}
      onClose={entry.returnToValue}
      footer={
        <>
          <FieldError message={fieldState.error?.message} />
          <Button
            label={t('common.save')}
            onPress={() => entry.submitCorrectiveAction(valueC)}
          />
        </>
      }
    >
      <Text variant="detailStrong" color="danger">
        {t('readings.correctiveAction.message', {
          value: formatTemperature(valueC, locale),
          range: formatSafeRange(appliance, locale),
        })}
      </Text>
      {CORRECTIVE_ACTIONS_BY_TYPE[appliance.type].map(action => (
        <OptionRow
          key={action}
          label={CORRECTIVE_ACTION_LABELS[action][locale]}
          isSelected={field.value === action}
          onPress={() => selectAction(action)}
        />
      ))}
      <FormTextField
        control={form.control}
        name="correctiveActionText"
        label={t('readings.correctiveAction.details')}
        isOptional={field.value !== 'other'}
        maxLength={MAX_NOTE_LENGTH}
      />
    </BottomSheet>
  );
}
