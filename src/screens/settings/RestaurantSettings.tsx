import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { SettingsRow } from '../../components/SettingsRow';
import { useStackNavigation } from '../../navigation/stack';
import { useGetRestaurantQuery } from '../../store/recordsApi';

/** The owner's section for the restaurant's details, cleaning tasks, opening hours and closed dates. */
export function RestaurantSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openingHours = useGetRestaurantQuery().data?.openingHours;

  return (
    <>
      <SectionTitle title={t('account.restaurant.title')} />
      <RowGroup>
        <SettingsRow
          icon="storefront-outline"
          label={t('account.restaurant.settingsLabel')}
          detail={t('account.restaurant.settingsDetail')}
          onPress={() => navigation.navigate('RestaurantDetails')}
        />
        <SettingsRow
          icon="sparkles-outline"
          label={t('tasks.title')}
          detail={t('tasks.settingsDetail')}
          onPress={() => navigation.navigate('Tasks')}
        />
        <SettingsRow
          icon="time-outline"
          label={t('hours.title')}
          detail={
            openingHours
              ? t('hours.openDayCount', {
                  count: openingHours.filter(Boolean).length,
                })
              : t('hours.alwaysOpen')
          }
          onPress={() => navigation.navigate('OpeningHours')}
        />
        <SettingsRow
          icon="calendar-outline"
          label={t('hours.closures.title')}
          detail={t('hours.closures.settingsDetail')}
          onPress={() => navigation.navigate('ClosedDates')}
        />
      </RowGroup>
    </>
  );
}
