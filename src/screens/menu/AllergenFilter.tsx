import { formatAllergens } from '@frimas/domain/menu/allergens';
import type { Allergen } from '@frimas/domain/records/dish';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Banner } from '../../components/Banner';
import { useLocale } from '../../i18n/useLocale';
import { sizes } from '../../theme/layout';
import { AllergenChips } from './AllergenChips';

interface AllergenFilterProps {
  selectedAllergens: Allergen[];
  onChange: (allergens: Allergen[]) => void;
}

/** Selects a diner's allergens. Here wheat does not imply gluten: a wheat allergy allows barley. */
export function AllergenFilter({
  selectedAllergens,
  onChange,
}: AllergenFilterProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { width: windowWidth } = useWindowDimensions();

  function handleToggle(allergen: Allergen): void {
    onChange(
      selectedAllergens.includes(allergen)
        ? selectedAllergens.filter(other => other !== allergen)
        : [...selectedAllergens, allergen],
    );
  }

  return (
    <>
      <AllergenChips
        isScrollable={windowWidth <= sizes.maxContentWidth}
        selectedAllergens={selectedAllergens}
        onToggle={handleToggle}
      />
      {selectedAllergens.length > 0 && (
        <Banner
          tone="warning"
          title={t('menu.filter.title', {
            allergens: formatAllergens(selectedAllergens, locale),
          })}
          message={t('menu.filter.warning')}
          onDismiss={() => onChange([])}
        />
      )}
    </>
  );
}
