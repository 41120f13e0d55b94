import type { Restaurant } from '@frimas/domain/records/restaurant';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

const QR_CODE_SIZE_PX = 232;
const QUIET_ZONE_PX = 32;

export function QrCodeCard({
  restaurant,
}: {
  restaurant: Restaurant;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.content}>
        <Text variant="title" align="center">
          {restaurant.name}
        </Text>
        <View accessible role="img" aria-label={t('menu.qrCode.label')}>
          <QRCode
            value={restaurant.menuUrl}
            size={QR_CODE_SIZE_PX}
            quietZone={QUIET_ZONE_PX}
          />
        </View>
        <Text selectable variant="detail" color="textSecondary" align="center">
          {restaurant.menuUrl}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center' },
});
