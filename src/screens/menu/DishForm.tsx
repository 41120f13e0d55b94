import { toggleAllergen } from '@frimas/domain/menu/allergens';
import type { Allergen, Dish } from '@frimas/domain/records/dish';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { FormTextField } from '../../components/form/FormFields';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useServices } from '../../context/ServicesContext';
import { AllergenChips } from './AllergenChips';
import { AllergenConfirmationSheet } from './AllergenConfirmationSheet';
import { ArchiveDishButton } from './ArchiveDishButton';
import { IngredientsField } from './IngredientsField';
import { useDishEditor } from './useDishEditor';

/** `dish` is absent for a new dish. */
export function DishForm({ dish }: { dish?: Dish }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { haptics } = useServices();
  const editor = useDishEditor(dish, ({ name }) => {
    haptics.triggerFeedback('success');
    showToast(t('menu.edit.saved', { name }));
    closeScreen();
  });
  const { control, formState } = editor.form;
  const { discardDialog, closeScreen } = useDiscardGuard(formState.isDirty);
  const { field: allergens } = useController({ control, name: 'allergens' });
  const { field: visible } = useController({ control, name: 'visible' });

  function handleAllergenToggle(allergen: Allergen): void {
    allergens.onChange(toggleAllergen(allergens.value, allergen));
  }

  return (
    <Screen
      title={t(dish ? 'menu.edit.title' : 'menu.edit.newTitle')}
      backgroundColor="surface"
      footer={
        <>
          {!editor.confirmation && <FailureBanner failure={editor.failure} />}
          <Button
            label={t('common.save')}
            isLoading={editor.isSaving}
            onPress={editor.submitForm}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('menu.edit.name')}
        placeholder={t('menu.edit.namePlaceholder')}
        autoFocus={!dish}
        enterKeyHint="done"
      />
      <FormTextField
        control={control}
        name="description"
        label={t('menu.edit.description')}
        isOptional
        multiline
      />

      <SectionTitle title={t('menu.ingredient.section')} />
      <IngredientsField control={control} />

      <SectionTitle title={t('menu.edit.allergens')} />
      <AllergenChips
        selectedAllergens={allergens.value}
        onToggle={handleAllergenToggle}
      />
      <Text variant="detail" color="textSecondary">
        {t('menu.edit.allergensHint')}
      </Text>

      <SectionTitle title={t('menu.edit.english')} />
      <FormTextField
        control={control}
        name="nameEn"
        label={t('menu.edit.nameEn')}
        isOptional
        enterKeyHint="done"
      />
      <FormTextField
        control={control}
        name="descriptionEn"
        label={t('menu.edit.descriptionEn')}
        isOptional
        multiline
      />

      <SwitchRow
        label={t('menu.edit.visible')}
        detail={t('menu.edit.visibleDetail')}
        value={visible.value}
        onChange={visible.onChange}
      />
      {dish && !dish.archived && (
        <ArchiveDishButton dish={dish} onArchived={closeScreen} />
      )}
      {editor.confirmation && (
        <AllergenConfirmationSheet
          editor={editor}
          confirmation={editor.confirmation}
          allergens={allergens.value}
          onToggleAllergen={handleAllergenToggle}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
