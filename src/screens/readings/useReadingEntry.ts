import { getMissingCorrectiveField } from '@frimas/domain/readings/correctiveAction';
import { parseTemperature } from '@frimas/domain/readings/parseTemperature';
import { isInRange } from '@frimas/domain/readings/safeRange';
import {
  getSuspectedInputError,
  type SuspectedInputError,
} from '@frimas/domain/readings/suspectedInput';
import type { Appliance } from '@frimas/domain/records/appliance';
import type { CorrectiveAction, Reading } from '@frimas/domain/records/reading';
import { useCallback, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/Toast';
import { useServices } from '../../context/ServicesContext';
import { applyKey, type KeypadKey } from './keypadInput';

export interface ReadingFields {
  /** Uses the ASCII minus and point. */
  valueText: string;
  correctiveAction: CorrectiveAction | null;
  correctiveActionText: string;
  note: string;
}

export type ReadingValues = Pick<
  Reading,
  'valueC' | 'correctiveAction' | 'correctiveActionText' | 'note'
>;
export type MeasuredAppliance = Pick<
  Appliance,
  'name' | 'type' | 'minC' | 'maxC'
>;

type EntryStep =
  | { name: 'value' }
  | { name: 'question'; valueC: number; suspectedError: SuspectedInputError }
  | { name: 'correctiveAction'; valueC: number };

export interface ReadingEntry {
  appliance: MeasuredAppliance;
  form: UseFormReturn<ReadingFields>;
  step: EntryStep;
  pressKey: (key: KeypadKey) => void;
  /** Saves the value, after the question and the corrective action where they apply. */
  submitValue: () => void;
  keepValue: (valueC: number) => void;
  retypeValue: () => void;
  submitCorrectiveAction: (valueC: number) => void;
  returnToValue: () => void;
}

const EMPTY_FIELDS: ReadingFields = {
  valueText: '',
  correctiveAction: null,
  correctiveActionText: '',
  note: '',
};

/**
 * The state behind `ReadingEntryView`. `onSave` succeeds at most once. When it rejects,
 * or resolves to `deferred`, the fields are kept and can be submitted again.
 */
export function useReadingEntry(
  appliance: MeasuredAppliance,
  onSave: (values: ReadingValues) => Promise<'deferred' | void>,
  defaultValues: ReadingFields = EMPTY_FIELDS,
): ReadingEntry {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useToast();
  const form = useForm<ReadingFields>({ defaultValues });
  const { getValues, setValue, setError } = form;
  const [step, setStep] = useState<EntryStep>({ name: 'value' });
  // A ref, because the second tap of a double tap can arrive before a re-render.
  const isSaveStarted = useRef(false);

  const pressKey = useCallback(
    (key: KeypadKey) => {
      haptics.triggerFeedback('keyPress');
      setValue('valueText', applyKey(getValues('valueText'), key), {
        shouldDirty: true,
      });
    },
    [getValues, haptics, setValue],
  );

  function returnToValue(): void {
    setStep({ name: 'value' });
  }

  async function saveValues(
    values: Omit<ReadingValues, 'note'>,
  ): Promise<void> {
    if (isSaveStarted.current) {
      return;
    }
    isSaveStarted.current = true;
    returnToValue();
    try {
      const outcome = await onSave({ ...values, note: getValues('note') });
      if (outcome === 'deferred') {
        isSaveStarted.current = false;
      } else {
        haptics.triggerFeedback('success');
      }
    } catch {
      isSaveStarted.current = false;
      haptics.triggerFeedback('error');
      showToast(t('common.saveFailed'), 'danger');
    }
  }

  function submitValue(): void {
    const { valueC } = parseTemperature(getValues('valueText'));
    if (valueC === null) {
      haptics.triggerFeedback('error');
      return;
    }
    const suspectedError = getSuspectedInputError(valueC, appliance);
    if (suspectedError) {
      setStep({ name: 'question', valueC, suspectedError });
    } else {
      keepValue(valueC);
    }
  }

  function keepValue(valueC: number): void {
    if (isInRange(valueC, appliance)) {
      saveValues({
        valueC,
        correctiveAction: null,
        correctiveActionText: null,
      });
    } else {
      setStep({ name: 'correctiveAction', valueC });
    }
  }

  function retypeValue(): void {
    setValue('valueText', '', { shouldDirty: true });
    returnToValue();
  }

  function submitCorrectiveAction(valueC: number): void {
    const { correctiveAction, correctiveActionText } = getValues();
    const values = { valueC, correctiveAction, correctiveActionText };
    const missingField = getMissingCorrectiveField({ ...appliance, ...values });
    if (missingField) {
      haptics.triggerFeedback('error');
      setError(
        missingField,
        { message: t(`readings.missing.${missingField}`) },
        { shouldFocus: true },
      );
    } else {
      saveValues(values);
    }
  }

  return {
    appliance,
    form,
    step,
    pressKey,
    submitValue,
    keepValue,
    retypeValue,
    submitCorrectiveAction,
    returnToValue,
  };
}
