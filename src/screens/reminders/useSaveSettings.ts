import type { Restaurant } from '@frimas/domain/records/restaurant';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/Toast';
import type { Preferences } from '../../database/deviceState';
import { useAppDispatch } from '../../store/hooks';
import { updatePreferences } from '../../store/preferencesSlice';
import { useUpdateRestaurantMutation } from '../../store/restaurantApi';

function useFailureToast(): () => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return () => showToast(t('reminders.saveFailed'), 'danger');
}

export function useSavePreferences(): (update: Partial<Preferences>) => void {
  const dispatch = useAppDispatch();
  const showFailure = useFailureToast();
  return update =>
    dispatch(updatePreferences(update)).unwrap().catch(showFailure);
}

export function useSaveRestaurant(): (update: Partial<Restaurant>) => void {
  const [updateRestaurant] = useUpdateRestaurantMutation();
  const showFailure = useFailureToast();
  return update =>
    updateRestaurant(() => update)
      .unwrap()
      .catch(showFailure);
}
