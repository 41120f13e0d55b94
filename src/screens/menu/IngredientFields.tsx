import { listRecentIngredients } from '@frimas/domain/menu/suggestions';
import type { Ingredient, ingredientSchema } from '@frimas/domain/records/dish';
import { getLocalDate } from '@frimas/domain/time/zonedTime';
import { useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormDateField, FormTextField } from '../../components/form/FormFields';
import { SuggestionChips } from '../../components/SuggestionChips';
import { useNowMs } from '../../context/useNowMs';
import { useGetDeliverySuggestionsQuery } from '../../store/deliveriesApi';
import { useListDishesQuery } from '../../store/menuApi';
import { useTimezone } from '../../store/useTimezone';

export type IngredientInput = z.input<typeof ingredientSchema>;

const USER_EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface IngredientFieldsProps {
  form: UseFormReturn<IngredientInput, unknown, Ingredient>;
  isNew: boolean;
}

export function IngredientFields({
  form: { control, setValue },
  isNew,
}: IngredientFieldsProps): ReactElement {
  const { t } = useTranslation();
  const currentDate = getLocalDate(useNowMs(), useTimezone());
  const { data: dishes } = useListDishesQuery();
  const { data: knownNames } = useGetDeliverySuggestionsQuery();
  const {
    name = '',
    supplier = '',
    lotOrOrigin,
    receivedOn,
  } = useWatch({ control });
  // Suggestions stay after a blur, so that the fields do not move under a finger.
  const [suggestedField, setSuggestedField] = useState<
    'name' | 'supplier' | null
  >(null);

  /** Also copies the ingredient's latest lot, unless part of another lot is already entered. */
  function selectName(selectedName: string): void {
    setValue('name', selectedName, USER_EDIT_OPTIONS);
    const latest = listRecentIngredients(dishes ?? []).find(
      ingredient => ingredient.name === selectedName,
    );
    if (latest && !supplier && !lotOrOrigin && !receivedOn) {
      setValue('supplier', latest.supplier, USER_EDIT_OPTIONS);
      setValue('lotOrOrigin', latest.lotOrOrigin, USER_EDIT_OPTIONS);
      setValue('receivedOn', latest.receivedOn, USER_EDIT_OPTIONS);
    }
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('menu.ingredient.name')}
        autoFocus={isNew}
        enterKeyHint="done"
        onFocus={() => setSuggestedField('name')}
      />
      {suggestedField === 'name' && (
        <SuggestionChips
          candidates={knownNames?.products ?? []}
          text={name}
          onSelect={selectName}
        />
      )}
      <FormTextField
        control={control}
        name="supplier"
        label={t('menu.ingredient.supplier')}
        isOptional
        autoCorrect={false}
        enterKeyHint="done"
        onFocus={() => setSuggestedField('supplier')}
      />
      {suggestedField === 'supplier' && (
        <SuggestionChips
          candidates={knownNames?.suppliers ?? []}
          text={supplier}
          onSelect={selected =>
            setValue('supplier', selected, USER_EDIT_OPTIONS)
          }
        />
      )}
      <FormTextField
        control={control}
        name="lotOrOrigin"
        label={t('menu.ingredient.lotOrOrigin')}
        placeholder={t('menu.ingredient.lotPlaceholder')}
        isOptional
        autoCorrect={false}
        enterKeyHint="done"
      />
      <FormDateField
        control={control}
        name="receivedOn"
        label={t('menu.ingredient.receivedOn')}
        isOptional
        initialDate={currentDate}
        maximumDate={currentDate}
      />
    </>
  );
}
