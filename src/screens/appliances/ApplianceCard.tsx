import { formatDate } from '@frimas/domain/format/dateTime';
import { formatSafeRange } from '@frimas/domain/format/temperature';
import { getMaintenanceStatus } from '@frimas/domain/schedule/maintenanceStatus';
import type { RestaurantHours } from '@frimas/domain/schedule/openingHours';
import { isOutOfService } from '@frimas/domain/schedule/outOfService';
import type { ApplianceState } from '@frimas/domain/schedule/snapshot';
import { getLocalDate } from '@frimas/domain/time/zonedTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { IconText } from '../../components/IconText';
import { useLocale } from '../../i18n/useLocale';
import { useRelativeTimeFormatter } from '../../i18n/useRelativeTimeFormatter';
import { spacing } from '../../theme/layout';
import { ReadingValue } from '../readings/ReadingValue';
import { APPLIANCE_ICONS } from './applianceIcons';

interface ApplianceCardProps {
  state: ApplianceState;
  restaurant: RestaurantHours;
  nowMs: number;
  onPress?: () => void;
}

export function ApplianceCard({
  state,
  restaurant,
  nowMs,
  onPress,
}: ApplianceCardProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { timezone } = restaurant;
  const formatRelativeTime = useRelativeTimeFormatter(
    getLocalDate(nowMs, timezone),
    timezone,
  );
  const { appliance, latestReading, nextMaintenanceDue } = state;
  const isInService = !isOutOfService(state.outOfServicePeriods);
  const isMaintenanceOverdue =
    getMaintenanceStatus(restaurant, state, nowMs) === 'overdue';

  return (
    <Card onPress={onPress}>
      <CardHeader
        icon={APPLIANCE_ICONS[appliance.type]}
        tone={isInService && !appliance.archived ? 'primary' : 'neutral'}
        title={appliance.name}
        detail={formatSafeRange(appliance, locale)}
        trailing={
          !appliance.archived &&
          latestReading && <ReadingValue reading={latestReading.current} />
        }
      />
      {!appliance.archived && (
        <View style={styles.details}>
          {!isInService && (
            <IconText
              icon="pause-circle-outline"
              color="warning"
              text={t('appliances.outOfService')}
            />
          )}
          <IconText
            icon="time-outline"
            text={
              latestReading
                ? t('appliances.lastReading', {
                    time: formatRelativeTime(latestReading.effectiveAtMs),
                  })
                : t('appliances.noReading')
            }
          />
          {nextMaintenanceDue !== null && (
            <IconText
              icon="construct-outline"
              color={isMaintenanceOverdue ? 'danger' : 'textSecondary'}
              text={t(
                isMaintenanceOverdue
                  ? 'appliances.maintenanceOverdue'
                  : 'appliances.nextMaintenance',
                { date: formatDate(nextMaintenanceDue, locale) },
              )}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xs },
});
