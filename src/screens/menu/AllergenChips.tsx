import { ALLERGEN_LABELS } from '@frimas/domain/labels/recordLabels';
import { ALLERGENS, type Allergen } from '@frimas/domain/records/dish';
import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useLocale } from '../../i18n/useLocale';

interface AllergenChipsProps {
  selectedAllergens: Allergen[];
  isScrollable?: boolean;
  onToggle: (allergen: Allergen) => void;
}

export function AllergenChips({
  selectedAllergens,
  isScrollable,
  onToggle,
}: AllergenChipsProps): ReactElement {
  const locale = useLocale();
  return (
    <ChipRow isScrollable={isScrollable}>
      {ALLERGENS.map(allergen => {
        const isSelected = selectedAllergens.includes(allergen);
        return (
          <Chip
            key={allergen}
            role="checkbox"
            // Both states have an icon, so a tap never reflows the chips under the finger.
            icon={isSelected ? 'checkbox' : 'square-outline'}
            label={ALLERGEN_LABELS[allergen][locale]}
            isSelected={isSelected}
            onPress={() => onToggle(allergen)}
          />
        );
      })}
    </ChipRow>
  );
}
