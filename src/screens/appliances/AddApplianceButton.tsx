import type { Appliance } from '@frimas/domain/records/appliance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useStackNavigation } from '../../navigation/stack';
import { useAppSelector } from '../../store/hooks';
import { selectIsOwner } from '../../store/sessionSlice';

/** With fewer appliances the kitchen is probably still being set up, so the button is more prominent. */
const MIN_USUAL_APPLIANCE_COUNT = 3;

/** Opens an empty Appliance Edit from the end of an owner's list. */
export function AddApplianceButton({
  appliances,
}: {
  appliances: Appliance[];
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOwner = useAppSelector(selectIsOwner);

  if (!isOwner) {
    return null;
  }
  return (
    <Button
      label={t('appliances.add')}
      variant={
        appliances.length < MIN_USUAL_APPLIANCE_COUNT ? 'secondary' : 'text'
      }
      icon="add"
      onPress={() => navigation.navigate('ApplianceEdit')}
    />
  );
}
