import type { DailyHours } from '@frimas/domain/records/fields';
import type { OpeningHours } from '@frimas/domain/records/restaurant';
import {
  changeOpeningHours,
  isSameOpeningHours,
} from '@frimas/domain/schedule/changeOpeningHours';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useSaveAction } from '../../components/form/useSaveAction';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { useLocale } from '../../i18n/useLocale';
import { useUpdateRestaurantMutation } from '../../store/restaurantApi';
import {
  getWeekdayFields,
  getWeekFields,
  type DailyHoursFields,
} from './dailyHoursFormSchema';
import { DailyHoursSheet } from './DailyHoursSheet';
import { listWeekdayNames } from './listWeekdayNames';
import { WeekdayRow } from './WeekdayRow';

export function OpeningHoursForm({
  storedHours,
}: {
  storedHours: OpeningHours;
}): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { clock } = useServices();
  const [updateRestaurant] = useUpdateRestaurantMutation();
  const runSave = useSaveAction();
  const [editedHours, setEditedHours] = useState<OpeningHours | null>(null);
  const [sheetFields, setSheetFields] = useState<DailyHoursFields | null>(null);
  const weeklyHours = editedHours ?? storedHours;
  const { discardDialog, closeScreen } = useDiscardGuard(
    !isSameOpeningHours(weeklyHours, storedHours),
  );

  function applyHours(
    weekdayIndexes: number[],
    hours: DailyHours | null,
  ): void {
    setEditedHours(
      weeklyHours.map((currentHours, index) =>
        weekdayIndexes.includes(index) ? hours : currentHours,
      ),
    );
    setSheetFields(null);
  }

  function saveHours(): Promise<void> {
    return runSave({
      save: () =>
        updateRestaurant(stored =>
          changeOpeningHours(stored, weeklyHours, clock.getNowMs()),
        ),
      successMessage: t('hours.saved'),
      onSaved: closeScreen,
    });
  }

  return (
    <Screen
      title={t('hours.title')}
      footer={<Button label={t('common.save')} onPress={saveHours} />}
    >
      <Button
        label={t('hours.setWeek')}
        variant="secondary"
        icon="calendar-outline"
        isCompact
        onPress={() => setSheetFields(getWeekFields(weeklyHours))}
      />
      <RowGroup>
        {listWeekdayNames(locale).map((name, index) => (
          <WeekdayRow
            key={name}
            name={name}
            hours={weeklyHours[index] ?? null}
            onPress={() => setSheetFields(getWeekdayFields(weeklyHours, index))}
          />
        ))}
      </RowGroup>
      <Text variant="detail" color="textSecondary">
        {t('hours.message')}
      </Text>
      {sheetFields && (
        <DailyHoursSheet
          initialFields={sheetFields}
          onApply={applyHours}
          onClose={() => setSheetFields(null)}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
