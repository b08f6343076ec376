import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import { useMoneyMutation } from '@/hooks/app/useMoneyMutation';
import type { Level } from '@/lib/api/admin';
import { createKeysetOptions } from '@/lib/api/pagination';

import { createAdminQueryOptions, useAdminRefetch } from './adminQueries';

const PROGRESS_POLL_INTERVAL_MS = 2000;

export function useCouponEvents() {
  const api = useApi();
  return useInfiniteQuery({
    ...createAdminQueryOptions('couponEvents'),
    ...createKeysetOptions(api.admin.listCouponEvents),
    refetchInterval: ({ state }) =>
      state.data?.pages.some(({ items }) => items.some(({ status }) => status === 'running'))
        ? PROGRESS_POLL_INTERVAL_MS
        : false,
  });
}

export function useIssuableTemplates() {
  const api = useApi();
  return useQuery({
    ...createAdminQueryOptions('issuableTemplates'),
    queryFn: async () => (await api.admin.listIssuableTemplates()).items,
  });
}

/** Counts the members of `level`, or all members without it. */
export function useAudienceSize(level: Level | undefined) {
  const api = useApi();
  return useQuery({
    ...createAdminQueryOptions('audienceSize', level),
    queryFn: async () => (await api.admin.countAudience(level)).recipientCount,
  });
}

export function useStartCouponEvent() {
  return useMoneyMutation({ ...useAdminRefetch(), mutationFn: useApi().admin.startCouponEvent });
}

export function useStopCouponEvent() {
  return useMutation({ ...useAdminRefetch(), mutationFn: useApi().admin.stopCouponEvent });
}
