import { ingredientSchema, type Ingredient } from '@frimas/domain/records/dish';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useZodForm } from '../../components/form/useZodForm';
import { IngredientFields, type IngredientInput } from './IngredientFields';

interface IngredientSheetProps {
  ingredient: IngredientInput;
  onSave: (ingredient: Ingredient) => void;
  onClose: () => void;
  /** Absent for a new ingredient. */
  onRemove?: () => void;
  onAddAnother?: () => void;
}

export function IngredientSheet({
  ingredient,
  onSave,
  onClose,
  onRemove,
  onAddAnother,
}: IngredientSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(ingredientSchema, ingredient);
  const {
    reset,
    formState: { isDirty },
  } = form;

  // A `key` would remount the modal, which iOS cannot present while it dismisses the previous one.
  useEffect(() => reset(ingredient), [reset, ingredient]);

  const saveAndClose = form.handleSubmit(values => {
    onSave(values);
    onClose();
  });
  const saveAndAddAnother = form.handleSubmit(values => {
    onSave(values);
    onAddAnother?.();
  });

  return (
    <BottomSheet
      title={t(
        onRemove ? 'menu.ingredient.editTitle' : 'menu.ingredient.newTitle',
      )}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <ButtonRow>
          {onAddAnother && (
            <Button
              label={t('menu.ingredient.saveAndAdd')}
              variant="secondary"
              onPress={saveAndAddAnother}
            />
          )}
          <Button
            label={t('common.done')}
            onPress={isDirty ? saveAndClose : onClose}
          />
        </ButtonRow>
      }
    >
      <IngredientFields key={ingredient.id} form={form} isNew={!onRemove} />
      {onRemove && (
        <Button
          label={t('menu.ingredient.remove')}
          variant="dangerTint"
          icon="trash-outline"
          isCompact
          onPress={onRemove}
        />
      )}
    </BottomSheet>
  );
}
