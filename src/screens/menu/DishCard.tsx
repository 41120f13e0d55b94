import {
  formatAllergens,
  normalizeAllergens,
} from '@frimas/domain/menu/allergens';
import { translateDish } from '@frimas/domain/menu/translateDish';
import type { Allergen } from '@frimas/domain/records/dish';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { SyncBadge } from '../../components/SyncBadge';
import { Text } from '../../components/Text';
import type { LocalRecord } from '../../database/schema';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AllergenBadges } from './AllergenBadges';
import { UndeclaredAllergenNote } from './UndeclaredAllergenNote';

interface DishCardProps {
  dish: LocalRecord<'dish'>;
  dinerAllergens: Allergen[];
  onPress?: () => void;
}

export function DishCard({
  dish,
  dinerAllergens,
  onPress,
}: DishCardProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { name, description } = translateDish(dish, locale);
  const allergens = normalizeAllergens(dish.allergens);
  const matches = allergens.filter(allergen =>
    dinerAllergens.includes(allergen),
  );
  const hasMatch = matches.length > 0;

  return (
    <Card onPress={onPress} style={hasMatch && styles.matchingCard}>
      {hasMatch && (
        <IconText
          icon="alert-circle"
          color="danger"
          text={t('menu.filter.contains', {
            allergens: formatAllergens(matches, locale),
          })}
        />
      )}
      {!hasMatch && dinerAllergens.length > 0 && (
        <UndeclaredAllergenNote dish={dish} dinerAllergens={dinerAllergens} />
      )}
      <View style={styles.heading}>
        <View style={styles.titleRow}>
          <Text variant="section" style={styles.name}>
            {name.text}
          </Text>
          {!dish.visible && (
            <Badge icon="eye-off-outline" label={t('menu.hidden')} />
          )}
          {dish.syncState !== 'synced' && (
            <SyncBadge syncState={dish.syncState} />
          )}
        </View>
        {description.text !== '' && (
          <Text variant="detail" color="textSecondary">
            {description.text}
          </Text>
        )}
      </View>
      <AllergenBadges allergens={allergens} />
      {dish.ingredients.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('menu.ingredientList', {
            names: dish.ingredients
              .map(ingredient => ingredient.name)
              .join(', '),
          })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  matchingCard: { borderColor: colors.danger },
  heading: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
});
