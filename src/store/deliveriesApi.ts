import { createRecordId } from '@frimas/domain/records/recordId';
import {
  includesOffer,
  listOfferChanges,
  type LotOffer,
} from '@frimas/domain/traceability/lotOffers';
import type { WithdrawnLot } from '@frimas/domain/traceability/withdrawnLots';
import { listRecords } from '../database/records';
import { loadLotOffers, loadWithdrawnLots } from '../database/deliveries';
import {
  loadDeliverySuggestions,
  type DeliverySuggestions,
} from '../database/deliverySuggestions';
import { readActor } from '../database/saveRecords';
import { baseApi, createQueryFn } from './baseApi';
import type { StoreContext } from './StoreContext';

type LotOfferOutcome = 'applied' | 'outdated';

/** Pulls first, so that a stale dish overwrites no other device's edit. Saves nothing if the pull changed the offer. */
async function applyLotOffer(
  { syncScheduler, saveRecords, services }: StoreContext,
  offer: LotOffer,
): Promise<LotOfferOutcome> {
  await syncScheduler.syncNow();
  const nowMs = services.clock.getNowMs();
  let outcome: LotOfferOutcome = 'outdated';
  await saveRecords(async transaction => {
    const currentOffers = await loadLotOffers(transaction, nowMs);
    if (!includesOffer(currentOffers, offer)) {
      return [];
    }
    outcome = 'applied';
    return listOfferChanges(offer, await listRecords(transaction, 'dish'), {
      assignedBy: (await readActor(transaction)).userId,
      createdAt: new Date(nowMs).toISOString(),
      createId: createRecordId,
    });
  });
  return outcome;
}

export const deliveriesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getDeliverySuggestions: build.query<DeliverySuggestions, void>({
      queryFn: createQueryFn(({ database }) =>
        loadDeliverySuggestions(database),
      ),
      providesTags: ['delivery', 'dish'],
    }),
    listLotOffers: build.query<LotOffer[], void>({
      queryFn: createQueryFn(({ database, services }) =>
        loadLotOffers(database, services.clock.getNowMs()),
      ),
      providesTags: ['restaurant', 'delivery', 'dish', 'lotAssignment'],
    }),
    listWithdrawnLots: build.query<WithdrawnLot[], void>({
      queryFn: createQueryFn(({ database }) => loadWithdrawnLots(database)),
      providesTags: ['delivery', 'dish', 'lotAssignment'],
    }),
    applyLotOffer: build.mutation<LotOfferOutcome, LotOffer>({
      queryFn: createQueryFn(applyLotOffer),
    }),
  }),
});

export const {
  useGetDeliverySuggestionsQuery,
  useListLotOffersQuery,
  useListWithdrawnLotsQuery,
  useApplyLotOfferMutation,
} = deliveriesApi;
