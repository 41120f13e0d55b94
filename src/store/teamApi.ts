import type { MemberDetails } from '@frimas/domain/api/members';
import type { Role } from '@frimas/domain/records/member';
import type { ApiClient } from '../api/apiClient';
import { deleteMember, getMembers, patchMember } from '../api/members';
import { postInviteCode } from '../api/restaurants';
import { baseApi, createQueryFn } from './baseApi';
import type { StoreContext } from './StoreContext';

/** Screens read members and the invite code from SQLite, so a change shows only after a pull. */
async function sendAndSync(
  { accountManager, syncScheduler }: StoreContext,
  sendRequest: (client: ApiClient) => Promise<unknown>,
): Promise<void> {
  await sendRequest(accountManager.getSession().restaurantClient);
  await syncScheduler.syncNow();
}

export const teamApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Read from the server: e-mail addresses and sync times are never stored on the device. */
    listMemberDetails: build.query<MemberDetails[], void>({
      queryFn: createQueryFn(async ({ accountManager }) => {
        const { members } = await getMembers(
          accountManager.getSession().restaurantClient,
        );
        return members;
      }),
      keepUnusedDataFor: 0,
    }),
    changeRole: build.mutation<void, { memberId: string; role: Role }>({
      queryFn: createQueryFn((context, { memberId, role }) =>
        sendAndSync(context, client => patchMember(client, memberId, { role })),
      ),
    }),
    removeMember: build.mutation<void, string>({
      queryFn: createQueryFn((context, memberId) =>
        sendAndSync(context, client => deleteMember(client, memberId)),
      ),
    }),
    rotateInviteCode: build.mutation<void, void>({
      queryFn: createQueryFn(context => sendAndSync(context, postInviteCode)),
    }),
  }),
});

export const {
  useListMemberDetailsQuery,
  useChangeRoleMutation,
  useRemoveMemberMutation,
  useRotateInviteCodeMutation,
} = teamApi;
