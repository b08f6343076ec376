import { useEffect } from 'react';

import { hasErrorCode } from '@/lib/api/errors';

import { useApi } from './useApi';
import { useIsOnline } from './useConnection';
import { useSessionStore } from './useSessionStore';

/** Revokes signed-out sessions on the server. A failure is retried at the next connection. */
export function useSessionRevocation(): void {
  const api = useApi();
  const isOnline = useIsOnline();
  const accessToken = useSessionStore((state) => state.tokensToRevoke[0]);
  const removeRevokedToken = useSessionStore((state) => state.removeRevokedToken);

  useEffect(() => {
    if (!accessToken || !isOnline) return;
    api.account.signOut(accessToken).then(
      () => removeRevokedToken(accessToken),
      (error: unknown) => {
        if (hasErrorCode(error, 'UNAUTHENTICATED')) removeRevokedToken(accessToken);
      },
    );
  }, [api, accessToken, isOnline, removeRevokedToken]);
}
