import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import type { CashOutStatus } from '@/lib/api/admin';
import { createKeysetOptions } from '@/lib/api/pagination';

import { createAdminQueryOptions, useAdminRefetch } from './adminQueries';

export function useCashOutQueue(status: CashOutStatus) {
  const api = useApi();
  return useInfiniteQuery({
    ...createAdminQueryOptions('cashOuts', status),
    ...createKeysetOptions((cursor) => api.admin.listCashOuts(status, cursor)),
  });
}

export function usePayCashOut() {
  return useMutation({ ...useAdminRefetch(), mutationFn: useApi().admin.payCashOut });
}

export function useRejectCashOut(cashOutId: string) {
  const api = useApi();
  return useMutation({
    ...useAdminRefetch(),
    mutationFn: (reason: string) => api.admin.rejectCashOut(cashOutId, reason),
  });
}

export function useRefusedRefunds() {
  const api = useApi();
  return useInfiniteQuery({
    ...createAdminQueryOptions('refusedRefunds'),
    ...createKeysetOptions(api.admin.listRefusedRefunds),
  });
}

export function useRetryRefund() {
  return useMutation({ ...useAdminRefetch(), mutationFn: useApi().admin.retryRefund });
}

export function useRepayRefund() {
  return useMutation({ ...useAdminRefetch(), mutationFn: useApi().admin.repayRefund });
}
