import {
  memberListResponseSchema,
  type MemberListResponse,
} from '@frimas/domain/api/members';
import type { Role } from '@frimas/domain/records/member';
import type { ApiClient } from './apiClient';

export function getMembers(client: ApiClient): Promise<MemberListResponse> {
  return client.sendRequest({
    method: 'GET',
    url: '/members',
    responseSchema: memberListResponseSchema,
  });
}

export function patchMember(
  client: ApiClient,
  memberId: string,
  data: { role: Role },
): Promise<void> {
  return client.sendRequest({
    method: 'PATCH',
    url: `/members/${memberId}`,
    data,
  });
}

export function deleteMember(
  client: ApiClient,
  memberId: string,
): Promise<void> {
  return client.sendRequest({ method: 'DELETE', url: `/members/${memberId}` });
}
