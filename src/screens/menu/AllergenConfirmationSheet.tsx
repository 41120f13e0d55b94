import { ALLERGEN_LABELS } from '@frimas/domain/labels/recordLabels';
import { listAllergenHints } from '@frimas/domain/menu/allergenHints';
import type { Allergen } from '@frimas/domain/records/dish';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { OptionRow } from '../../components/OptionRow';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useLocale';
import { AllergenBadges } from './AllergenBadges';
import type { Confirmation, DishEditor } from './useDishEditor';

interface AllergenConfirmationSheetProps {
  editor: DishEditor;
  confirmation: Confirmation;
  allergens: Allergen[];
  onToggleAllergen: (allergen: Allergen) => void;
}

export function AllergenConfirmationSheet({
  editor,
  confirmation: { content, merge },
  allergens,
  onToggleAllergen,
}: AllergenConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  // `content` is fixed while the sheet is open, so a ticked hint keeps its row.
  const hints = listAllergenHints(content);

  return (
    <BottomSheet
      title={t('menu.confirmation.title')}
      onClose={editor.closeConfirmation}
      footer={
        <>
          <FailureBanner failure={editor.failure} />
          <Button
            label={t('menu.confirmation.confirm')}
            isLoading={editor.isSaving}
            onPress={editor.acceptConfirmation}
          />
        </>
      }
    >
      {merge && (
        <Banner
          tone="primary"
          icon="git-merge-outline"
          title={t('menu.confirmation.mergedTitle')}
          message={t('menu.confirmation.mergedMessage')}
        />
      )}
      {merge && merge.overriddenTexts.length > 0 && (
        <Banner
          tone="danger"
          message={t('menu.confirmation.overridden', {
            texts: merge.overriddenTexts.join(', '),
          })}
        />
      )}
      <Text>{t('menu.confirmation.declared', { name: content.name })}</Text>
      <AllergenBadges allergens={allergens} />
      {hints.length > 0 && (
        <Banner
          tone="warning"
          title={t('menu.confirmation.hintsTitle')}
          message={t('menu.confirmation.hintsMessage')}
        />
      )}
      {hints.map(({ allergen, names }) => (
        <OptionRow
          key={allergen}
          role="checkbox"
          label={ALLERGEN_LABELS[allergen][locale]}
          detail={t('menu.confirmation.hint', { names: names.join(', ') })}
          isSelected={allergens.includes(allergen)}
          onPress={() => onToggleAllergen(allergen)}
        />
      ))}
      <Text variant="detail" color="textSecondary">
        {t('menu.confirmation.reminder')}
      </Text>
    </BottomSheet>
  );
}
