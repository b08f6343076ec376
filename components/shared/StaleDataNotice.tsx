import { isConnectionError } from '@/lib/api/errors';

import ErrorNotice from './ErrorNotice';
import NetworkStatusBanner from './NetworkStatusBanner';

interface StaleDataNoticeProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Shown above cached data whose refetch failed. */
export default function StaleDataNotice({ error, onRetry }: StaleDataNoticeProps) {
  if (isConnectionError(error)) return <NetworkStatusBanner />;
  return <ErrorNotice error={error} onRetry={onRetry} />;
}
