import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';

const PREFERENCES_KEY = ['order-preferences'];
const NO_STORE_IDS: string[] = [];

/** The member's saved plates and addresses, and recently used stores. */
export function useOrderPreferences() {
  const api = useApi();
  return useQuery({
    queryKey: PREFERENCES_KEY,
    queryFn: api.catalog.getOrderPreferences,
    meta: { topics: ['order'] },
  });
}

export function useRecentStoreIds(): string[] {
  return useOrderPreferences().data?.recentStoreIds ?? NO_STORE_IDS;
}

function usePreferenceMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PREFERENCES_KEY }),
  });
}

/** Resolves with the plate in its normal spelling; the server refuses what is not a plate. */
export function useSavePlate() {
  return usePreferenceMutation(useApi().catalog.savePlate);
}

export function useDeletePlate() {
  return usePreferenceMutation(useApi().catalog.deletePlate);
}

export function useSaveAddress() {
  return usePreferenceMutation(useApi().catalog.saveAddress);
}

export function useDeleteAddress() {
  return usePreferenceMutation(useApi().catalog.deleteAddress);
}
