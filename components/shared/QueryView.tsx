import type { ReactNode } from 'react';

import ErrorStateView from './ErrorStateView';
import SkeletonGroup from './SkeletonGroup';
import SkeletonRows from './SkeletonRows';
import StaleDataNotice from './StaleDataNotice';

/** The part of a TanStack Query result that decides which state is drawn. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** `Skeleton` blocks in the geometry of the content. */
  skeleton?: ReactNode;
  /** Drawn when `isEmpty` holds, which by default means an empty array. */
  empty?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  offlineMessage?: string;
  /** Omits the notice above stale data, where the screen has one already. */
  isStaleNoticeHidden?: boolean;
  children: (data: Data) => ReactNode;
}

function isEmptyArray(data: unknown): boolean {
  return Array.isArray(data) && data.length === 0;
}

/** Draws a query's loading, error, offline, empty or loaded state. */
export default function QueryView<Data>({
  query: { data, error, refetch },
  skeleton = <SkeletonRows />,
  empty,
  isEmpty = isEmptyArray,
  offlineMessage,
  isStaleNoticeHidden = false,
  children,
}: QueryViewProps<Data>) {
  if (data === undefined) {
    if (!error) return <SkeletonGroup>{skeleton}</SkeletonGroup>;
    return <ErrorStateView error={error} onRetry={refetch} offlineMessage={offlineMessage} />;
  }
  return (
    <>
      {!isStaleNoticeHidden && <StaleDataNotice error={error} onRetry={refetch} />}
      {empty && isEmpty(data) ? empty : children(data)}
    </>
  );
}
