import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ChipRow } from '../../components/ChipRow';
import { Icon } from '../../components/Icon';
import { useStackNavigation } from '../../navigation/stack';
import { useAppSelector } from '../../store/hooks';
import { useGetRestaurantQuery } from '../../store/recordsApi';
import { selectUser } from '../../store/sessionSlice';
import { radii, shadows } from '../../theme/layout';
import { PersonHeading } from '../account/PersonHeading';

export function ProfileCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const user = useAppSelector(selectUser);
  const { data: restaurant } = useGetRestaurantQuery();
  if (!user) {
    return null;
  }
  return (
    <Card
      style={styles.card}
      accessibilityLabel={t('account.profile.edit', { name: user.displayName })}
      onPress={() => navigation.navigate('Profile')}
    >
      <PersonHeading
        name={user.displayName}
        detail={user.email}
        trailing={
          <Icon name="chevron-forward" size={20} color="controlOutline" />
        }
      />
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
});
