import { type MutationMeta, useMutation, useQuery } from '@tanstack/react-query';

import { createAdminQueryOptions, useAdminRefetch } from '@/hooks/admin/adminQueries';

/** The record that a form starts from, never a cached copy. `data` is null without an `id`. */
export function useRecordQuery<Data>(
  resourceName: string,
  id: string | undefined,
  getRecord: (id: string) => Promise<Data>,
) {
  return useQuery({
    ...createAdminQueryOptions(resourceName, id),
    queryFn: () => (id ? getRecord(id) : null),
    gcTime: 0,
  });
}

/** Returns a function that sends the request, then refetches Admin screens and `meta.topics`. */
export function useRecordMutation<Input, Output>(
  sendRequest: (input: Input) => Promise<Output>,
  meta?: MutationMeta,
) {
  const { mutateAsync } = useMutation({ mutationFn: sendRequest, meta, ...useAdminRefetch() });
  return (input: Input) => mutateAsync(input);
}
