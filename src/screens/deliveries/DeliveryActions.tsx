import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useStackNavigation } from '../../navigation/stack';
import { LotOfferCard } from './LotOfferCard';
import { WithdrawnLotNotice } from './WithdrawnLotNotice';

/** The delivery controls of Today. */
export function DeliveryActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <>
      <WithdrawnLotNotice />
      <Button
        isCompact
        variant="secondary"
        icon="cube-outline"
        label={t('deliveries.log')}
        onPress={() => navigation.navigate('Delivery')}
      />
      <LotOfferCard />
    </>
  );
}
