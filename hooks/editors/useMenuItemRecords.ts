import { type MutationMeta, useInfiniteQuery } from '@tanstack/react-query';

import { createAdminQueryOptions } from '@/hooks/admin/adminQueries';
import { useApi } from '@/hooks/app/useApi';
import type { MenuItemRequest, RecordFilter } from '@/lib/api/editors';
import { createKeysetOptions } from '@/lib/api/pagination';

import { useRecordMutation, useRecordQuery } from './recordQueries';

const META: MutationMeta = { topics: ['menu'] };

export function useMenuItemSearch(filter: RecordFilter) {
  const { editors } = useApi();
  return useInfiniteQuery({
    ...createAdminQueryOptions('menuItemSearch', filter),
    ...createKeysetOptions((cursor) => editors.searchMenuItems(filter, cursor)),
  });
}

export function useMenuItemRecord(id: string | undefined) {
  return useRecordQuery('menuItem', id, useApi().editors.getMenuItem);
}

export function useMenuItemMutations() {
  const { editors } = useApi();
  return {
    saveMenuItem: useRecordMutation(
      ({ id, body }: { id?: string; body: MenuItemRequest }) =>
        id ? editors.updateMenuItem(id, body) : editors.createMenuItem(body),
      META,
    ),
    archiveMenuItem: useRecordMutation(editors.archiveMenuItem, META),
    restoreMenuItem: useRecordMutation(editors.restoreMenuItem, META),
  };
}

/** The upload changes no item: the form saves the returned `imageName`. */
export function useMenuImageUpload() {
  return useApi().editors.uploadMenuImage;
}
