import type { LotOffer } from '@frimas/domain/traceability/lotOffers';
import { useListLotOffersQuery } from '../../store/deliveriesApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectPreferences,
  updatePreferences,
} from '../../store/preferencesSlice';
import { selectIsOwner } from '../../store/sessionSlice';

interface LotOffers {
  /** Newest first, without those dismissed on this device. Empty for staff. */
  offers: LotOffer[];
  dismissOffer: (offer: LotOffer) => void;
}

export function useLotOffers(): LotOffers {
  const dispatch = useAppDispatch();
  const isOwner = useAppSelector(selectIsOwner);
  const { dismissedLotOfferIds } = useAppSelector(selectPreferences);
  const { currentData: allOffers = [] } = useListLotOffersQuery(undefined, {
    skip: !isOwner,
  });

  function isDismissed({ id }: LotOffer): boolean {
    return dismissedLotOfferIds.includes(id);
  }

  function dismissOffer(offer: LotOffer): void {
    // Keeping only current offers bounds the stored list.
    const ids = [...allOffers.filter(isDismissed), offer].map(({ id }) => id);
    dispatch(updatePreferences({ dismissedLotOfferIds: ids }));
  }

  return {
    offers: allOffers.filter(offer => !isDismissed(offer)),
    dismissOffer,
  };
}
