import { useRef } from 'react';

import { useApi } from '@/hooks/app/useApi';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { SentCode } from '@/types/navigation/signIn';

export type SendCode = (identifier: string) => Promise<SentCode>;

/**
 * Returns the function that sends a one-time code. Until `resendAt` the server would refuse another
 * one, so for a member who went back a step it resolves with the code that was already sent.
 */
export function useSendCode(): SendCode {
  const api = useApi();
  const { language } = useFormatters();
  const sentCodes = useRef(new Map<string, SentCode>());

  return async (identifier) => {
    const previousCode = sentCodes.current.get(identifier);
    if (previousCode && Date.now() < previousCode.resendAt) return previousCode;

    const limits = await api.account.requestCode({ identifier, language });
    const sentCode = {
      identifier,
      expiresAt: Date.now() + limits.expiresInSeconds * 1000,
      resendAt: Date.now() + limits.retryAfterSeconds * 1000,
    };
    sentCodes.current.set(identifier, sentCode);
    return sentCode;
  };
}
