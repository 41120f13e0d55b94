import {
  dishContentSchema,
  EMPTY_DISH_CONTENT,
  getDishContent,
  isAllergenConfirmationRequired,
  type DishContent,
} from '@frimas/domain/menu/dishContent';
import { mergeDishContent } from '@frimas/domain/menu/mergeDishContent';
import type { Dish } from '@frimas/domain/records/dish';
import { createRecordId } from '@frimas/domain/records/recordId';
import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { useZodForm } from '../../components/form/useZodForm';
import type { Failure } from '../../store/failure';
import { useSaveDishMutation } from '../../store/menuApi';
import { useAsyncAction } from '../../store/useAsyncAction';

export type DishFormApi = UseFormReturn<
  z.input<typeof dishContentSchema>,
  unknown,
  DishContent
>;

export interface Confirmation {
  content: DishContent;
  /** Set when `content` includes an edit that was stored while the form was open. */
  merge?: { overriddenTexts: string[] };
}

export interface DishEditor {
  form: DishFormApi;
  /** The edit that awaits the owner's confirmation of its allergens. */
  confirmation: Confirmation | null;
  isSaving: boolean;
  failure: Failure | null;
  submitForm: () => void;
  acceptConfirmation: () => void;
  closeConfirmation: () => void;
}

/** Runs a dish's save sequence: validation, allergen confirmation, and a merge if the stored dish has changed. */
export function useDishEditor(
  dish: Dish | undefined,
  onSaved: (content: DishContent) => void,
): DishEditor {
  const [dishId] = useState(() => dish?.id ?? createRecordId());
  const [baseContent, setBaseContent] = useState(() =>
    dish ? getDishContent(dish) : null,
  );
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const form = useZodForm(dishContentSchema, baseContent ?? EMPTY_DISH_CONTENT);
  const [saveDish] = useSaveDishMutation();
  const isSaved = useRef(false);

  const save = useAsyncAction(async (content: DishContent) => {
    // The form still takes taps during the closing transition.
    if (isSaved.current) {
      return;
    }
    const result = await saveDish({ dishId, baseContent, content }).unwrap();
    if (result.outcome === 'saved') {
      isSaved.current = true;
      setConfirmation(null);
      onSaved(content);
      return;
    }
    const { merged, overriddenTexts } = mergeDishContent({
      base: baseContent ?? EMPTY_DISH_CONTENT,
      local: content,
      remote: result.storedContent,
    });
    setBaseContent(result.storedContent);
    form.reset(merged, { keepDefaultValues: true });
    Keyboard.dismiss();
    setConfirmation({ content: merged, merge: { overriddenTexts } });
  });

  async function confirmOrSave(content: DishContent): Promise<void> {
    if (isAllergenConfirmationRequired(baseContent, content)) {
      Keyboard.dismiss();
      setConfirmation({ content });
    } else {
      await save.run(content);
    }
  }

  const closeConfirmation = (): void => setConfirmation(null);

  return {
    form,
    confirmation,
    isSaving: save.isPending,
    failure: save.failure,
    submitForm: form.handleSubmit(confirmOrSave),
    acceptConfirmation: form.handleSubmit(
      content => save.run(content),
      closeConfirmation,
    ),
    closeConfirmation,
  };
}
