import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ChipRow } from '../../components/ChipRow';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { useGetRestaurantQuery } from '../../store/recordsApi';
import { selectUser } from '../../store/sessionSlice';
import { radii, shadows, spacing } from '../../theme/layout';

export function ProfileCard(): ReactElement | null {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const { data: restaurant } = useGetRestaurantQuery();
  if (!user) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar name={user.displayName} isLarge />
        <View style={styles.labels}>
          <Text variant="title">{user.displayName}</Text>
          <Text variant="detail" color="textSecondary">
            {user.email}
          </Text>
        </View>
      </View>
      <ChipRow>
        {user.role && (
          <Badge
            icon="person-outline"
            tone="primary"
            label={t(`settings.roles.${user.role}`)}
          />
        )}
        {restaurant && (
          <Badge icon="storefront-outline" label={restaurant.name} />
        )}
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...shadows.raised, borderRadius: radii.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  labels: { flex: 1 },
});
