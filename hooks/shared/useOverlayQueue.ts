import { createContext, useContext, useEffect, useId } from 'react';
import { useStore } from 'zustand';

import { createOverlayQueue } from '@/stores/overlayQueue';

import { useIsScreenFocused } from './useIsScreenFocused';

export const OverlayQueueContext = createContext(createOverlayQueue());
/** True while the app is locked, because a modal would be drawn above the lock screen. */
export const OverlaySuspensionContext = createContext(false);

/** Enters the overlay in the queue while it is open and its screen is the one on show. */
export function useOverlayPresence(isOpen: boolean, isDeferred = false) {
  const id = useId();
  const queue = useContext(OverlayQueueContext);
  const isSuspended = useContext(OverlaySuspensionContext);
  const isScreenFocused = useIsScreenFocused();
  const isRequested = isOpen && isScreenFocused && !isSuspended;

  useEffect(() => {
    if (!isRequested) return;
    const { openOverlay, closeOverlay } = queue.getState();
    openOverlay(id, isDeferred);
    return () => closeOverlay(id);
  }, [id, isDeferred, isRequested, queue]);

  const isPresented = useStore(queue, (state) => state.presentedId === id) && !isSuspended;
  const isLeaving = useStore(queue, (state) => state.presentedId === id && state.isLeaving);
  return { isPresented, isLeaving };
}

/** True while a sheet or dialog covers the caller. */
export function useIsCoveredByOverlay(): boolean {
  return useStore(useContext(OverlayQueueContext), (state) => state.presentedId !== null);
}

/** True while the caller's screen is focused, with no sheet or lock screen over it. */
export function useIsScreenVisible(): boolean {
  const isScreenFocused = useIsScreenFocused();
  const isCovered = useIsCoveredByOverlay();
  const isSuspended = useContext(OverlaySuspensionContext);
  return isScreenFocused && !isCovered && !isSuspended;
}
