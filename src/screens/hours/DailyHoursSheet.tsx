import type { DailyHours } from '@frimas/domain/records/fields';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { FieldRow } from '../../components/FieldRow';
import { FormTimeField } from '../../components/form/FormFields';
import { useZodForm } from '../../components/form/useZodForm';
import { IconText } from '../../components/IconText';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLocale } from '../../i18n/useLocale';
import {
  convertToDailyHours,
  dailyHoursFormSchema,
  DAY_MODES,
  type DailyHoursFields,
} from './dailyHoursFormSchema';
import { describeDailyHours } from './describeDailyHours';
import { WeekdaysField } from './WeekdaysField';

interface DailyHoursSheetProps {
  initialFields: DailyHoursFields;
  onApply: (weekdayIndexes: number[], hours: DailyHours | null) => void;
  onClose: () => void;
}

/** Edits one day's hours, and copies them to every selected weekday. */
export function DailyHoursSheet({
  initialFields,
  onApply,
  onClose,
}: DailyHoursSheetProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { control, formState, handleSubmit, watch } = useZodForm(
    dailyHoursFormSchema,
    initialFields,
  );
  const modeField = useController({ control, name: 'mode' }).field;
  const weekdays = useController({ control, name: 'weekdayIndexes' });
  const [opensAt, closesAt] = watch(['opensAt', 'closesAt']);

  return (
    <BottomSheet
      title={t('hours.sheet.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('hours.sheet.apply')}
          onPress={handleSubmit(fields =>
            onApply(fields.weekdayIndexes, convertToDailyHours(fields)),
          )}
        />
      }
    >
      <WeekdaysField
        value={weekdays.field.value}
        onChange={weekdays.field.onChange}
        error={weekdays.fieldState.error?.message}
      />
      <SegmentedControl
        label={t('hours.sheet.mode')}
        options={DAY_MODES.map(value => ({
          value,
          label: t(`hours.modes.${value}`),
        }))}
        value={modeField.value}
        onChange={modeField.onChange}
      />
      {modeField.value === 'open' && (
        <>
          <FieldRow>
            <FormTimeField
              control={control}
              name="opensAt"
              label={t('hours.sheet.opensAt')}
            />
            <FormTimeField
              control={control}
              name="closesAt"
              label={t('hours.sheet.closesAt')}
            />
          </FieldRow>
          {closesAt < opensAt && (
            <IconText
              icon="moon-outline"
              color="primaryDark"
              text={describeDailyHours({ opensAt, closesAt }, locale, t)}
            />
          )}
        </>
      )}
    </BottomSheet>
  );
}
