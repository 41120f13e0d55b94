import { listAllergenHints } from '@frimas/domain/menu/allergenHints';
import { normalizeAllergens } from '@frimas/domain/menu/allergens';
import type { Allergen, Dish } from '@frimas/domain/records/dish';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconText } from '../../components/IconText';

interface UndeclaredAllergenNoteProps {
  dish: Dish;
  dinerAllergens: Allergen[];
}

/** For a dish that declares none of `dinerAllergens`, which does not make it safe. */
export function UndeclaredAllergenNote({
  dish,
  dinerAllergens,
}: UndeclaredAllergenNoteProps): ReactElement {
  const { t } = useTranslation();
  const hints = useMemo(() => listAllergenHints(dish), [dish]);
  const names = new Set(
    hints
      .filter(hint =>
        normalizeAllergens([hint.allergen]).some(allergen =>
          dinerAllergens.includes(allergen),
        ),
      )
      .flatMap(hint => hint.names),
  );

  return names.size > 0 ? (
    <IconText
      icon="warning"
      color="warning"
      text={t('menu.filter.suggested', { names: [...names].join(', ') })}
    />
  ) : (
    <IconText icon="help-circle-outline" text={t('menu.filter.undeclared')} />
  );
}
