import { countOfferDishes } from '@frimas/domain/traceability/lotOffers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Icon } from '../../components/Icon';
import { IconText } from '../../components/IconText';
import { LotOfferSheet } from './LotOfferSheet';
import { useLotOffers } from './useLotOffers';

/** Shows the owner the newest delivery whose lots can be applied to dishes. */
export function LotOfferCard(): ReactElement | null {
  const { t } = useTranslation();
  const { offers, dismissOffer } = useLotOffers();
  const [openDeliveryId, setOpenDeliveryId] = useState<string | null>(null);
  const openOffer = offers.find(offer => offer.deliveryId === openDeliveryId);
  const [newestOffer, ...nextOffers] = offers;

  if (!newestOffer) {
    return null;
  }
  return (
    <>
      <Card onPress={() => setOpenDeliveryId(newestOffer.deliveryId)}>
        <CardHeader
          icon="pricetags-outline"
          title={t('deliveries.offer.title')}
          detail={t('deliveries.offer.summary', {
            count: countOfferDishes(newestOffer),
            supplier: newestOffer.supplier,
          })}
          trailing={
            <Icon name="chevron-forward" size={20} color="controlOutline" />
          }
        />
        {nextOffers.length > 0 && (
          <IconText
            icon="layers-outline"
            text={t('deliveries.offer.nextCount', { count: nextOffers.length })}
          />
        )}
      </Card>
      {openOffer && (
        <LotOfferSheet
          offer={openOffer}
          onDismiss={() => dismissOffer(openOffer)}
          onClose={() => setOpenDeliveryId(null)}
        />
      )}
    </>
  );
}
