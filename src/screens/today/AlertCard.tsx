import { joinLabels } from '@frimas/domain/format/joinLabels';
import { formatTemperature } from '@frimas/domain/format/temperature';
import { CORRECTIVE_ACTION_LABELS } from '@frimas/domain/labels/recordLabels';
import type { Alert } from '@frimas/domain/schedule/alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconText } from '../../components/IconText';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useLocale';
import { useRelativeTimeFormatter } from '../../i18n/useRelativeTimeFormatter';
import { useStackNavigation } from '../../navigation/stack';
import { useAppSelector } from '../../store/hooks';
import { selectIsOwner } from '../../store/sessionSlice';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import type { TodayProps } from './TodayProps';

export function AlertCard({
  alert,
  snapshot,
  agenda,
}: TodayProps & { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useStackNavigation();
  const isOwner = useAppSelector(selectIsOwner);
  const formatRelativeTime = useRelativeTimeFormatter(
    agenda.date,
    snapshot.restaurant.timezone,
  );
  const { appliance, reading, recheckAtMs } = alert;
  const { id, valueC, correctiveAction, correctiveActionText } =
    reading.current;
  const isRecheckDue = agenda.nowMs >= recheckAtMs;
  const recheckColor = isRecheckDue ? 'onPrimary' : 'danger';
  const details = [
    correctiveAction && CORRECTIVE_ACTION_LABELS[correctiveAction][locale],
    correctiveActionText,
    snapshot.memberNameById[reading.original.takenBy],
  ];

  return (
    <Card
      style={styles.card}
      onPress={() =>
        navigation.navigate('LogReading', { applianceId: appliance.id })
      }
    >
      <View style={styles.summary}>
        <View style={styles.row}>
          <Text variant="section" style={styles.label}>
            {appliance.name}
          </Text>
          <Text variant="title" color="danger">
            {formatTemperature(valueC, locale)}
          </Text>
        </View>
        <IconText
          icon="warning"
          color="danger"
          text={t('today.alert.summary', {
            time: formatRelativeTime(reading.effectiveAtMs),
          })}
        />
        <IconText
          icon="build-outline"
          color="text"
          numberOfLines={3}
          text={joinLabels(...details)}
        />
        {snapshot.syncStateById[id] !== 'synced' && (
          <IconText
            icon="cloud-offline-outline"
            color="text"
            text={t(
              isOwner
                ? 'today.alert.teamNotInformed'
                : 'today.alert.ownerNotInformed',
            )}
          />
        )}
      </View>
      <View
        style={[styles.row, styles.recheck, isRecheckDue && styles.recheckDue]}
      >
        <Icon name="timer-outline" size={20} color={recheckColor} />
        <Text variant="detailStrong" color={recheckColor} style={styles.label}>
          {isRecheckDue
            ? t('today.alert.recheckNow')
            : t('today.alert.recheckAt', {
                time: formatRelativeTime(recheckAtMs),
              })}
        </Text>
        <Icon name="chevron-forward" size={18} color={recheckColor} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  summary: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  recheck: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  recheckDue: { backgroundColor: colors.danger },
});
