import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import { useMoneyMutation } from '@/hooks/app/useMoneyMutation';
import type { CardBatch } from '@/lib/api/admin';
import { createKeysetOptions } from '@/lib/api/pagination';
import { formatIsoDate } from '@/lib/format';

import { createAdminQueryOptions, useAdminRefetch } from './adminQueries';
import { useShareWorkbook } from './useShareWorkbook';

export function useCardBatches() {
  const api = useApi();
  return useInfiniteQuery({
    ...createAdminQueryOptions('cardBatches'),
    ...createKeysetOptions(api.admin.listCardBatches),
  });
}

export function useCreateCardBatch() {
  return useMoneyMutation({ ...useAdminRefetch(), mutationFn: useApi().admin.createCardBatch });
}

export function useExportCardBatch() {
  const api = useApi();
  const shareWorkbook = useShareWorkbook();
  return useMutation({
    ...useAdminRefetch(),
    mutationFn: async ({ id, createdAt }: CardBatch) =>
      shareWorkbook(
        `cards-${formatIsoDate(createdAt)}-${id.slice(-6)}`,
        await api.admin.exportCardBatch(id),
      ),
  });
}

export function useConfirmCardBatch() {
  return useMutation({ ...useAdminRefetch(), mutationFn: useApi().admin.confirmCardBatch });
}
