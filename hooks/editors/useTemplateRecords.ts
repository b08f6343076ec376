import { useInfiniteQuery } from '@tanstack/react-query';

import { createAdminQueryOptions } from '@/hooks/admin/adminQueries';
import { useApi } from '@/hooks/app/useApi';
import type { CouponTemplateRequest, RecordFilter } from '@/lib/api/editors';
import { createKeysetOptions } from '@/lib/api/pagination';

import { useRecordMutation, useRecordQuery } from './recordQueries';

export function useTemplateSearch(filter: RecordFilter) {
  const { editors } = useApi();
  return useInfiniteQuery({
    ...createAdminQueryOptions('couponTemplateSearch', filter),
    ...createKeysetOptions((cursor) => editors.searchTemplates(filter, cursor)),
  });
}

export function useTemplateRecord(id: string | undefined) {
  return useRecordQuery('couponTemplate', id, useApi().editors.getTemplate);
}

export function useTemplateMutations() {
  const { editors } = useApi();
  return {
    saveTemplate: useRecordMutation(({ id, body }: { id?: string; body: CouponTemplateRequest }) =>
      id ? editors.updateTemplate(id, body) : editors.createTemplate(body),
    ),
    archiveTemplate: useRecordMutation(editors.archiveTemplate),
    restoreTemplate: useRecordMutation(editors.restoreTemplate),
  };
}
