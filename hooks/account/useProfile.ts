import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import { CURRENT_USER_QUERY_KEY } from '@/hooks/app/useSessionSync';
import { invalidateTopics } from '@/lib/api/queryClient';
import type { User } from '@/lib/api/types';
import type { PickedFile } from '@/lib/device/types';

/** A mutation that changes the user. Its result shows at once, without waiting for a refetch. */
function useUserMutation<Variables>(mutationFn: (variables: Variables) => Promise<Partial<User>>) {
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  return useMutation({
    mutationFn,
    onSuccess: (changes) =>
      queryClient.setQueryData(CURRENT_USER_QUERY_KEY, { ...user, ...changes }),
    meta: { topics: ['user'] },
  });
}

export function useUpdateProfile() {
  return useUserMutation(useApi().account.updateProfile);
}

export function useChangeIdentifier() {
  return useUserMutation(useApi().account.changeIdentifier);
}

/** Uploads a photo, or removes the current one when given null. */
export function useSavePhoto() {
  const { account } = useApi();
  return useUserMutation((photo: PickedFile | null) =>
    photo ? account.uploadPhoto(photo) : account.deletePhoto().then(() => ({ photoUrl: null })),
  );
}

/** Refetches all that My page and the membership screen show. */
export function useRefreshProfile(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateTopics(queryClient, ['user', 'reward', 'notice', 'notification']);
}
