import type { LotReplacement } from '@frimas/domain/traceability/lotOffers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

export function LotReplacementRow({
  replacement: { dishName, ingredient, lotOrOrigin },
}: {
  replacement: LotReplacement;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.row}>
      <View style={styles.dish}>
        <Text variant="bodyStrong">{dishName}</Text>
        <Text variant="detail" color="textSecondary">
          {ingredient.name}
        </Text>
      </View>
      <View style={styles.lot}>
        <Text variant="bodyStrong" color="primary" align="right">
          {lotOrOrigin}
        </Text>
        <Text variant="detail" color="textSecondary" align="right">
          {ingredient.lotOrOrigin === ''
            ? t('deliveries.offer.noPreviousLot')
            : t('deliveries.offer.previousLot', {
                lot: ingredient.lotOrOrigin,
              })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  dish: { flex: 4 },
  lot: { flex: 3 },
});
