import { formatDate } from '@frimas/domain/format/dateTime';
import {
  countOfferDishes,
  hasSupplierChange,
  type LotOffer,
} from '@frimas/domain/traceability/lotOffers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FailureBanner } from '../../components/FailureBanner';
import { IconText } from '../../components/IconText';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useLocale } from '../../i18n/useLocale';
import { useApplyLotOfferMutation } from '../../store/deliveriesApi';
import { useAsyncAction } from '../../store/useAsyncAction';
import { LotReplacementRow } from './LotReplacementRow';

interface LotOfferSheetProps {
  offer: LotOffer;
  onDismiss: () => void;
  onClose: () => void;
}

export function LotOfferSheet({
  offer,
  onDismiss,
  onClose,
}: LotOfferSheetProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const showToast = useToast();
  const [applyLotOffer] = useApplyLotOfferMutation();
  const count = countOfferDishes(offer);

  const applyAction = useAsyncAction(async () => {
    const outcome = await applyLotOffer(offer).unwrap();
    onClose();
    if (outcome === 'applied') {
      showToast(t('deliveries.offer.applied', { count }));
    } else {
      showToast(t('deliveries.offer.outdated'), 'danger');
    }
  });

  const footer = (
    <>
      {applyAction.failure?.kind === 'unreachable' ? (
        <Banner
          tone="danger"
          message={t('deliveries.offer.connectionRequired')}
        />
      ) : (
        <FailureBanner failure={applyAction.failure} />
      )}
      <ButtonRow>
        <Button
          variant="neutral"
          label={t('deliveries.offer.dismiss')}
          isDisabled={applyAction.isPending}
          onPress={() => {
            onDismiss();
            onClose();
          }}
        />
        <Button
          label={t('deliveries.offer.apply', { count })}
          isLoading={applyAction.isPending}
          onPress={applyAction.run}
        />
      </ButtonRow>
    </>
  );

  return (
    <BottomSheet
      title={t('deliveries.offer.title')}
      onClose={onClose}
      footer={footer}
    >
      <IconText
        icon="cube-outline"
        color="text"
        text={t('deliveries.offer.source', {
          supplier: offer.supplier,
          date: formatDate(offer.date, locale, 'short'),
        })}
      />
      <Text variant="detail" color="textSecondary">
        {t('deliveries.offer.explanation')}
      </Text>
      {hasSupplierChange(offer) && (
        <Banner tone="warning" message={t('deliveries.offer.supplierChange')} />
      )}
      {offer.replacements.map(replacement => (
        <LotReplacementRow
          key={`${replacement.dishId} ${replacement.ingredient.id}`}
          replacement={replacement}
        />
      ))}
    </BottomSheet>
  );
}
