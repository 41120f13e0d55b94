import { ALLERGEN_LABELS } from '@frimas/domain/labels/recordLabels';
import type { Allergen } from '@frimas/domain/records/dish';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ChipRow } from '../../components/ChipRow';
import { useLocale } from '../../i18n/useLocale';

export function AllergenBadges({
  allergens,
}: {
  allergens: Allergen[];
}): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <ChipRow>
      {allergens.map(allergen => (
        <Badge
          key={allergen}
          icon="alert-circle-outline"
          tone="primary"
          label={ALLERGEN_LABELS[allergen][locale]}
        />
      ))}
      {allergens.length === 0 && (
        <Badge icon="information-circle-outline" label={t('menu.noAllergen')} />
      )}
    </ChipRow>
  );
}
