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
        // Wrapping chips keep an icon in both states, so that a tap never reflows them.
        const icon = isSelected ? 'checkbox' : 'square-outline';
        return (
          <Chip
            key={allergen}
            role="checkbox"
            icon={isScrollable && !isSelected ? undefined : icon}
            label={ALLERGEN_LABELS[allergen][locale]}
            isSelected={isSelected}
            onPress={() => onToggle(allergen)}
          />
        );
      })}
    </ChipRow>
  );
}
