import { formatDateTime } from '@frimas/domain/format/dateTime';
import { formatTemperature } from '@frimas/domain/format/temperature';
import type { ReadingPoint } from '@frimas/domain/readings/readingSeries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../i18n/useLocale';
import { useStackNavigation } from '../../navigation/stack';
import { spacing } from '../../theme/layout';

interface SelectedReadingProps {
  reading: ReadingPoint;
  timezone: string;
}

/** The value of the touched point, above the chart where the finger does not cover it. */
export function SelectedReading({
  reading,
  timezone,
}: SelectedReadingProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useStackNavigation();
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('HistoryEntry', {
          entityType: 'reading',
          id: reading.id,
        })
      }
      style={styles.row}
    >
      <View style={styles.value}>
        <Text variant="heading" color={reading.inRange ? 'text' : 'danger'}>
          {formatTemperature(reading.valueC, locale)}
        </Text>
        <Text variant="detail" color="textSecondary">
          {formatDateTime(reading.timeMs, timezone, locale, 'short')}
        </Text>
      </View>
      <View>
        {reading.inRange ? (
          <Badge
            icon="checkmark-circle"
            tone="success"
            label={t('readings.inRange')}
          />
        ) : (
          <Badge
            icon="warning"
            tone="danger"
            label={t('readings.outOfRange')}
          />
        )}
      </View>
      <Icon name="chevron-forward" size={20} color="controlOutline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  value: { flexGrow: 1 },
});
