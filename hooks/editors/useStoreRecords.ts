import { type MutationMeta, useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { createAdminQueryOptions, useAdminRefetch } from '@/hooks/admin/adminQueries';
import { useShareWorkbook } from '@/hooks/admin/useShareWorkbook';
import { useApi } from '@/hooks/app/useApi';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { RecordFilter, StoreRequest } from '@/lib/api/editors';
import { createKeysetOptions } from '@/lib/api/pagination';

import { useRecordMutation, useRecordQuery } from './recordQueries';

const META: MutationMeta = { topics: ['store'] };

export function useStoreSearch(filter: RecordFilter) {
  const { editors } = useApi();
  return useInfiniteQuery({
    ...createAdminQueryOptions('storeSearch', filter),
    ...createKeysetOptions((cursor) => editors.searchStores(filter, cursor)),
  });
}

export function useStoreRecord(id: string | undefined) {
  return useRecordQuery('store', id, useApi().editors.getStore);
}

export function useStoreMutations() {
  const { editors } = useApi();
  return {
    saveStore: useRecordMutation(
      ({ id, body }: { id?: string; body: StoreRequest }) =>
        id ? editors.updateStore(id, body) : editors.createStore(body),
      META,
    ),
    archiveStore: useRecordMutation(editors.archiveStore, META),
    restoreStore: useRecordMutation(editors.restoreStore, META),
  };
}

export function useStoreExport() {
  const { editors } = useApi();
  const { language } = useFormatters();
  const shareWorkbook = useShareWorkbook();
  return useMutation({
    mutationFn: async (fileName: string) =>
      shareWorkbook(fileName, await editors.exportStores(language)),
  });
}

export function useStoreImportPreview() {
  return useMutation({ mutationFn: useApi().editors.previewStoreImport });
}

export function useStoreImport() {
  const { editors } = useApi();
  return useMutation({ mutationFn: editors.importStores, meta: META, ...useAdminRefetch() });
}
