import type { ClaimRequest, Group, Membership, MembershipChanges } from '@fullside/core/wire';
import { api } from '../api';

const buildMemberPath = ({ groupId, id }: Membership) => `/groups/${groupId}/members/${id}`;

export const fetchRemovedMembers = (groupId: string) =>
  api.get<Membership[]>(`/groups/${groupId}/removed-members`);

export const addPlayers = (groupId: string, names: string[]) =>
  api.post<Membership[]>(`/groups/${groupId}/members`, { names });

export const updateMember = (member: Membership, changes: MembershipChanges) =>
  api.patch<Membership>(buildMemberPath(member), changes);

export const removeMember = (member: Membership) => api.delete(buildMemberPath(member));

export const restoreMember = (member: Membership) =>
  api.post<Membership>(`${buildMemberPath(member)}/restore`);

export const mergeMembers = (member: Membership, duplicateId: string) =>
  api.post<Membership>(`${buildMemberPath(member)}/merge`, { duplicateId });

export const fetchClaimRequests = (groupId: string) =>
  api.get<ClaimRequest[]>(`/groups/${groupId}/claims`);

export type ClaimDecision = 'confirm' | 'decline';

export const decideClaim = (groupId: string, claimId: string, decision: ClaimDecision) =>
  api.post(`/groups/${groupId}/claims/${claimId}/${decision}`);

export const regenerateInviteCode = (groupId: string) =>
  api.post<Group>(`/groups/${groupId}/invite-code`);
