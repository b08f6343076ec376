import { useMutation } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import { useDeviceServices } from '@/hooks/app/useDeviceServices';
import { useSessionStore } from '@/hooks/app/useSessionStore';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { RequestBody } from '@/lib/api/types';
import type { SentCode } from '@/types/navigation/signIn';

export function useSendCode() {
  const api = useApi();
  const { language } = useFormatters();
  return useMutation({
    async mutationFn(identifier: string): Promise<SentCode> {
      const limits = await api.account.requestCode({ identifier, language });
      return {
        identifier,
        expiresAt: Date.now() + limits.expiresInSeconds * 1000,
        resendAt: Date.now() + limits.retryAfterSeconds * 1000,
      };
    },
  });
}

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
