import { formatDate } from '@frimas/domain/format/dateTime';
import { removeClosure } from '@frimas/domain/schedule/closedDates';
import { getDayDifference, type DateRange } from '@frimas/domain/time/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { useSaveAction } from '../../components/form/useSaveAction';
import { IconButton } from '../../components/IconButton';
import { SettingsRow } from '../../components/SettingsRow';
import { useLocale } from '../../i18n/useLocale';
import { useUpdateRestaurantMutation } from '../../store/restaurantApi';

interface ClosureRowProps {
  closure: DateRange;
  currentDate: string;
}

export function ClosureRow({
  closure,
  currentDate,
}: ClosureRowProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [updateRestaurant] = useUpdateRestaurantMutation();
  const runSave = useSaveAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const dayCount = getDayDifference(closure.startDate, closure.endDate) + 1;
  const dates =
    dayCount === 1
      ? formatDate(closure.startDate, locale, 'long')
      : t('hours.closures.range', {
          startDate: formatDate(closure.startDate, locale, 'short'),
          endDate: formatDate(closure.endDate, locale),
        });

  function confirmRemoval(): Promise<void> {
    setIsConfirming(false);
    return runSave({
      save: () =>
        updateRestaurant(({ closedDates }) => ({
          closedDates: removeClosure(closedDates, closure, currentDate),
        })),
      successMessage: t('hours.closures.removed'),
    });
  }

  return (
    <>
      <SettingsRow
        icon="calendar-outline"
        label={dates}
        detail={t('hours.closures.dayCount', { count: dayCount })}
        trailing={
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('hours.closures.remove', { dates })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <Dialog
        isVisible={isConfirming}
        isDestructive
        title={t('hours.closures.removeTitle')}
        message={dates}
        confirmLabel={t('hours.closures.removeConfirm')}
        onConfirm={confirmRemoval}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
