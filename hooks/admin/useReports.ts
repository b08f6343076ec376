import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import { useStores } from '@/hooks/catalog/useStores';
import { useIsScreenFocused } from '@/hooks/shared/useIsScreenFocused';
import type { AuditFilter, SettlementQuery } from '@/lib/api/admin';
import { createKeysetOptions } from '@/lib/api/pagination';

import { createAdminQueryOptions } from './adminQueries';
import { useShareWorkbook } from './useShareWorkbook';

const DASHBOARD_POLL_INTERVAL_MS = 60_000;

/** It rests while its screen is covered, and refetches on return with the new counts. */
export function useDashboard(dayCount: number) {
  const api = useApi();
  return useQuery({
    ...createAdminQueryOptions('dashboard', dayCount),
    queryFn: () => api.admin.getDashboard(dayCount),
    enabled: useIsScreenFocused(),
    refetchInterval: DASHBOARD_POLL_INTERVAL_MS,
  });
}

export function useTopStores(dayCount: number) {
  const api = useApi();
  return useQuery({
    ...createAdminQueryOptions('topStores', dayCount),
    queryFn: async () => (await api.admin.listTopStores(dayCount)).items,
  });
}

export function useExportSettlement() {
  const api = useApi();
  const shareWorkbook = useShareWorkbook();
  const stores = useStores().data;
  return useMutation({
    async mutationFn(query: SettlementQuery) {
      const storeName = stores?.find(({ id }) => id === query.storeId)?.name;
      const nameParts = ['settlement', query.startDate, query.endDate, storeName].filter(Boolean);
      await shareWorkbook(nameParts.join('-'), await api.admin.exportSettlement(query));
    },
  });
}

export function useAuditLog(filter: AuditFilter) {
  const api = useApi();
  return useInfiniteQuery({
    ...createAdminQueryOptions('auditLog', filter),
    ...createKeysetOptions((cursor) => api.admin.searchAuditLog({ ...filter, cursor })),
  });
}
