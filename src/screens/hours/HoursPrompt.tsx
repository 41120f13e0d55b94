import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useStackNavigation } from '../../navigation/stack';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectPreferences,
  updatePreferences,
} from '../../store/preferencesSlice';
import { selectIsOwner } from '../../store/sessionSlice';
import type { TodayProps } from '../today/TodayProps';

/** Offers opening hours on Today to an owner who has never set them. */
export function HoursPrompt({ snapshot }: TodayProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const isOwner = useAppSelector(selectIsOwner);
  const { isHoursPromptDismissed } = useAppSelector(selectPreferences);
  const { openingHours, previousOpeningHours } = snapshot.restaurant;
  const hasSetHours = openingHours !== null || previousOpeningHours.length > 0;

  if (!isOwner || hasSetHours || isHoursPromptDismissed) {
    return null;
  }
  return (
    <Banner
      tone="primary"
      icon="moon-outline"
      title={t('hours.prompt.title')}
      message={t('hours.prompt.message')}
      action={{
        label: t('hours.prompt.action'),
        onPress: () => navigation.navigate('OpeningHours'),
      }}
      onDismiss={() =>
        dispatch(updatePreferences({ isHoursPromptDismissed: true }))
      }
    />
  );
}
