import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import { useMoneyMutation } from '@/hooks/app/useMoneyMutation';
import type { PhoneReplacement, RoleAssignment, StampAdjustment } from '@/lib/api/admin';
import { createKeysetOptions } from '@/lib/api/pagination';

import { createAdminQueryOptions, useAdminRefetch } from './adminQueries';

export function useMemberSearch(query: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...createAdminQueryOptions('members', query),
    ...createKeysetOptions((cursor) => api.admin.searchMembers(query, cursor)),
  });
}

export function useEmployeeSearch(query: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...createAdminQueryOptions('employees', query),
    ...createKeysetOptions((cursor) => api.admin.searchEmployees(query, cursor)),
  });
}

export function useMemberDetail(userId: string) {
  const api = useApi();
  return useQuery({
    ...createAdminQueryOptions('member', userId),
    queryFn: () => api.admin.getMember(userId),
  });
}

export function useMemberOrders(userId: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...createAdminQueryOptions('member', userId, 'orders'),
    ...createKeysetOptions((cursor) => api.admin.listMemberOrders(userId, cursor)),
  });
}

export function useMemberRewards(userId: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...createAdminQueryOptions('member', userId, 'rewards'),
    ...createKeysetOptions((cursor) => api.admin.listMemberRewards(userId, cursor)),
  });
}

export function useAssignRole(userId: string) {
  const api = useApi();
  return useMutation({
    ...useAdminRefetch(),
    mutationFn: (body: RoleAssignment) => api.admin.assignRole(userId, body),
    // An operator can change their own role.
    meta: { topics: ['user'] },
  });
}

export function useReplacePhone(userId: string) {
  const api = useApi();
  return useMutation({
    ...useAdminRefetch(),
    mutationFn: (body: PhoneReplacement) => api.admin.replacePhone(userId, body),
  });
}

export function useAdjustStamps(userId: string) {
  const api = useApi();
  return useMoneyMutation({
    ...useAdminRefetch(),
    mutationFn: (body: StampAdjustment, key) => api.admin.adjustStamps(userId, body, key),
  });
}
