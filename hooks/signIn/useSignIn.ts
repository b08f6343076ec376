import { useMutation } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import { useDeviceServices } from '@/hooks/app/useDeviceServices';
import { useSessionStore } from '@/hooks/app/useSessionStore';
import type { RequestBody } from '@/lib/api/types';

/** Verifies the code and starts the session, which replaces the sign-in screens with the tabs. */
export function useSignIn() {
  const api = useApi();
  const { system } = useDeviceServices();
  const startSession = useSessionStore((state) => state.startSession);
  return useMutation({
    mutationFn: async (body: RequestBody<'POST /auth/verify'>) =>
      api.account.verifyCode({ ...body, ...(await system.getDeviceInfo()) }),
    onSuccess: (session) => startSession(session),
  });
}
