import { MAX_INGREDIENT_COUNT } from '@frimas/domain/limits';
import { createRecordId } from '@frimas/domain/records/recordId';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { IngredientRow } from './IngredientRow';
import type { IngredientInput } from './IngredientFields';
import { IngredientSheet } from './IngredientSheet';
import type { DishFormApi } from './useDishEditor';

function createBlankIngredient(): IngredientInput {
  return {
    id: createRecordId(),
    name: '',
    supplier: '',
    lotOrOrigin: '',
    receivedOn: null,
  };
}

export function IngredientsField({
  control,
}: Pick<DishFormApi, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'ingredients' });
  const ingredients = field.value;
  const [openIngredient, setOpenIngredient] = useState<IngredientInput | null>(
    null,
  );
  const isOpenIngredientNew = !ingredients.some(
    ({ id }) => id === openIngredient?.id,
  );

  function openSheet(ingredient: IngredientInput): void {
    Keyboard.dismiss();
    setOpenIngredient(ingredient);
  }

  function saveIngredient(saved: IngredientInput): void {
    field.onChange(
      isOpenIngredientNew
        ? [...ingredients, saved]
        : ingredients.map(ingredient =>
            ingredient.id === saved.id ? saved : ingredient,
          ),
    );
  }

  function removeOpenIngredient(): void {
    field.onChange(ingredients.filter(({ id }) => id !== openIngredient?.id));
    setOpenIngredient(null);
  }

  return (
    <>
      {ingredients.length > 0 && (
        <RowGroup>
          {ingredients.map(ingredient => (
            <IngredientRow
              key={ingredient.id}
              ingredient={ingredient}
              onPress={() => openSheet(ingredient)}
            />
          ))}
        </RowGroup>
      )}
      {ingredients.length < MAX_INGREDIENT_COUNT ? (
        <Button
          label={t('menu.ingredient.add')}
          variant="neutral"
          icon="add"
          isCompact
          onPress={() => openSheet(createBlankIngredient())}
        />
      ) : (
        <Banner
          tone={fieldState.invalid ? 'danger' : 'neutral'}
          message={t('menu.ingredient.limit', { limit: MAX_INGREDIENT_COUNT })}
        />
      )}
      {openIngredient && (
        <IngredientSheet
          ingredient={openIngredient}
          onSave={saveIngredient}
          onClose={() => setOpenIngredient(null)}
          onRemove={isOpenIngredientNew ? undefined : removeOpenIngredient}
          onAddAnother={
            isOpenIngredientNew && ingredients.length + 1 < MAX_INGREDIENT_COUNT
              ? () => setOpenIngredient(createBlankIngredient())
              : undefined
          }
        />
      )}
    </>
  );
}
