import { MAX_CLOSED_DATE_COUNT } from '@frimas/domain/limits';
import {
  addClosure,
  MAX_CLOSURE_NOTICE_DAYS,
} from '@frimas/domain/schedule/closedDates';
import { addDays } from '@frimas/domain/time/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { createLimitedDateSchema } from '../../components/form/dateSchemas';
import { FormDateField } from '../../components/form/FormFields';
import { useSaveAction } from '../../components/form/useSaveAction';
import { useZodForm } from '../../components/form/useZodForm';
import { useLocale } from '../../i18n/useLocale';
import { useUpdateRestaurantMutation } from '../../store/restaurantApi';

interface ClosureSheetProps {
  closedDates: string[];
  currentDate: string;
  onClose: () => void;
}

export function ClosureSheet({
  closedDates,
  currentDate,
  onClose,
}: ClosureSheetProps): ReactElement {
  const { t } = useTranslation();
  const [updateRestaurant, { error }] = useUpdateRestaurantMutation();
  const runSave = useSaveAction();
  const dateLimits = {
    minimumDate: currentDate,
    maximumDate: addDays(currentDate, MAX_CLOSURE_NOTICE_DAYS),
  };
  const dateSchema = createLimitedDateSchema(dateLimits, useLocale());
  const closureSchema = z
    .object({ startDate: dateSchema, endDate: dateSchema.nullable() })
    .transform(({ startDate, endDate }) => ({
      startDate,
      endDate: endDate ?? startDate,
    }))
    .refine(({ startDate, endDate }) => startDate <= endDate, {
      path: ['endDate'],
      error: 'hours.closures.reversedRange',
    })
    .refine(
      closure =>
        addClosure(closedDates, closure, currentDate).length <=
        MAX_CLOSED_DATE_COUNT,
      {
        path: ['endDate'],
        error: 'hours.closures.tooManyDates',
        params: { limit: MAX_CLOSED_DATE_COUNT },
      },
    );
  const { control, formState, handleSubmit, watch } = useZodForm(
    closureSchema,
    {
      endDate: null,
    },
  );

  const submitClosure = handleSubmit(closure =>
    runSave({
      save: () =>
        updateRestaurant(stored => ({
          closedDates: addClosure(stored.closedDates, closure, currentDate),
        })),
      successMessage: t('hours.closures.added'),
      onSaved: onClose,
    }),
  );

  return (
    <BottomSheet
      title={t('hours.closures.add')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.add')} onPress={submitClosure} />}
    >
      <FailureBanner failure={error} />
      <FormDateField
        control={control}
        name="startDate"
        label={t('hours.closures.startDate')}
        initialDate={currentDate}
        {...dateLimits}
      />
      <FormDateField
        control={control}
        name="endDate"
        label={t('hours.closures.endDate')}
        hint={t('hours.closures.endDateHint')}
        initialDate={watch('startDate') ?? currentDate}
        isOptional
        {...dateLimits}
      />
    </BottomSheet>
  );
}
