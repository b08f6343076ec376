import { useQueryClient } from '@tanstack/react-query';

const ADMIN_KEY = 'admin';

/** No live message announces what other people change here, so a screen refetches as it opens. */
export function createAdminQueryOptions(...keyParts: unknown[]) {
  return { queryKey: [ADMIN_KEY, ...keyParts], staleTime: 0 };
}

/** Mutation options that refetch the Admin screens, also when another operator acted first. */
export function useAdminRefetch() {
  const queryClient = useQueryClient();
  return { onSettled: () => void queryClient.invalidateQueries({ queryKey: [ADMIN_KEY] }) };
}
