import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import { usePreferencesStore } from '@/hooks/app/usePreferencesStore';
import { useSessionStore } from '@/hooks/app/useSessionStore';

const PREVIEW_QUERY_KEY = ['deletionPreview'];

export function useDeletionPreview() {
  return useQuery({
    queryKey: PREVIEW_QUERY_KEY,
    queryFn: useApi().account.getDeletionPreview,
    gcTime: 0,
    meta: { topics: ['card', 'order', 'gift', 'coupon'] },
  });
}

export function useDeleteAccount() {
  const queryClient = useQueryClient();
  const endSession = useSessionStore((state) => state.endSession);
  const updatePreferences = usePreferencesStore((state) => state.updatePreferences);
  return useMutation({
    mutationFn: useApi().account.deleteAccount,
    onSuccess({ status }) {
      updatePreferences({ deletionOutcome: status === 'deleted' ? status : 'deletion_pending' });
      endSession();
    },
    // A refusal means that the balance or a blocker has changed since the preview.
    onError: () => void queryClient.invalidateQueries({ queryKey: PREVIEW_QUERY_KEY }),
  });
}
