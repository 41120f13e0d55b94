import type { Restaurant } from '@frimas/domain/records/restaurant';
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

/** True for an owner who has neither set opening hours nor dismissed the prompt. */
export function useShouldPromptForHours({
  openingHours,
  previousOpeningHours,
}: Pick<Restaurant, 'openingHours' | 'previousOpeningHours'>): boolean {
  const isOwner = useAppSelector(selectIsOwner);
  const { isHoursPromptDismissed } = useAppSelector(selectPreferences);
  const hasSetHours = openingHours !== null || previousOpeningHours.length > 0;
  return isOwner && !hasSetHours && !isHoursPromptDismissed;
}

export function HoursPrompt(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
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
