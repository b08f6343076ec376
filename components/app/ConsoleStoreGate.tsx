import { Fragment, type ReactNode } from 'react';

import { useStaffStoreId } from '@/hooks/app/useStaffStoreId';

/** Draws a store's tab once a store is chosen, and resets the tab when the store changes. */
export default function ConsoleStoreGate({ children }: { children: ReactNode }) {
  const storeId = useStaffStoreId();
  return storeId ? <Fragment key={storeId}>{children}</Fragment> : null;
}
