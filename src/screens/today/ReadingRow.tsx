import { joinLabels } from '@frimas/domain/format/joinLabels';
import type { ReadingItem } from '@frimas/domain/schedule/agenda';
import { getLocalDate } from '@frimas/domain/time/zonedTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRelativeTimeFormatter } from '../../i18n/useRelativeTimeFormatter';
import { useStackNavigation } from '../../navigation/stack';
import { APPLIANCE_ICONS } from '../appliances/applianceIcons';
import { ReadingValue } from '../readings/ReadingValue';
import { AgendaRow } from './AgendaRow';
import type { TodayProps } from './TodayProps';

export function ReadingRow({
  item,
  snapshot,
  agenda,
}: TodayProps & { item: ReadingItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { timezone } = snapshot.restaurant;
  const formatRelativeTime = useRelativeTimeFormatter(agenda.date, timezone);
  const { appliance, latestReading, status, dueAtMs } = item;
  const doneReading = status === 'done' ? latestReading : null;
  const isDueToday =
    dueAtMs !== null && getLocalDate(dueAtMs, timezone) === agenda.date;

  function getDetail(): string {
    if (doneReading) {
      return joinLabels(
        t('today.reading.takenAt', {
          time: formatRelativeTime(doneReading.effectiveAtMs),
        }),
        snapshot.memberNameById[doneReading.original.takenBy],
        isDueToday &&
          t('today.reading.nextAt', { time: formatRelativeTime(dueAtMs) }),
      );
    }
    if (dueAtMs === null) {
      return t('today.reading.neverDue');
    }
    return latestReading || status === 'upcoming'
      ? t('today.reading.dueAt', { time: formatRelativeTime(dueAtMs) })
      : t('today.reading.first');
  }

  return (
    <AgendaRow
      icon={APPLIANCE_ICONS[appliance.type]}
      iconTone={doneReading?.current.inRange === false ? 'danger' : undefined}
      title={appliance.name}
      detail={getDetail()}
      status={status}
      syncState={
        latestReading
          ? snapshot.syncStateById[latestReading.current.id]
          : undefined
      }
      trailing={doneReading && <ReadingValue reading={doneReading.current} />}
      onPress={() =>
        navigation.navigate('LogReading', { applianceId: appliance.id })
      }
    />
  );
}
