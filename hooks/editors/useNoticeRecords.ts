import { type MutationMeta, useInfiniteQuery } from '@tanstack/react-query';

import { createAdminQueryOptions } from '@/hooks/admin/adminQueries';
import { useApi } from '@/hooks/app/useApi';
import type { NoticeRequest } from '@/lib/api/editors';
import { createKeysetOptions } from '@/lib/api/pagination';

import { useRecordMutation, useRecordQuery } from './recordQueries';

const META: MutationMeta = { topics: ['notice'] };

export function useNoticeSearch(query: string) {
  const { editors } = useApi();
  return useInfiniteQuery({
    ...createAdminQueryOptions('noticeSearch', query),
    ...createKeysetOptions((cursor) => editors.searchNotices(query, cursor)),
  });
}

export function useNoticeRecord(id: string | undefined) {
  return useRecordQuery('notice', id, useApi().editors.getNotice);
}

export function useNoticeMutations() {
  const { editors } = useApi();
  return {
    saveNotice: useRecordMutation(
      ({ id, body }: { id?: string; body: NoticeRequest }) =>
        id ? editors.updateNotice(id, body) : editors.createNotice(body),
      META,
    ),
    deleteNotice: useRecordMutation(editors.deleteNotice, META),
  };
}
