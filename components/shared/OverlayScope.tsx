import { useState, type ReactNode } from 'react';

import { OverlayQueueContext, OverlaySuspensionContext } from '@/hooks/shared/useOverlayQueue';
import { createOverlayQueue } from '@/stores/overlayQueue';

import ToastHost from './ToastHost';

interface OverlayScopeProps {
  /** Hides the sheets, dialogs and toasts of its children, for the lock screen. */
  isSuspended?: boolean;
  toastEdge?: 'top' | 'bottom';
  children: ReactNode;
}

/** Orders the sheets and dialogs that its children open, and draws toasts above the children. */
export default function OverlayScope({
  isSuspended = false,
  toastEdge = 'bottom',
  children,
}: OverlayScopeProps) {
  const [queue] = useState(createOverlayQueue);
  return (
    <OverlayQueueContext value={queue}>
      <OverlaySuspensionContext value={isSuspended}>{children}</OverlaySuspensionContext>
      {!isSuspended && <ToastHost edge={toastEdge} />}
    </OverlayQueueContext>
  );
}
