import { createContext, useContext, useEffect, useId } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { createOverlayQueue } from '@/stores/overlayQueue';

import { useIsScreenFocused } from './useIsScreenFocused';

export const OverlayQueueContext = createContext(createOverlayQueue());
/** True while the app is locked, because a modal would be drawn above the lock screen. */
export const OverlaySuspensionContext = createContext(false);

/**
 * True inside an overlay that is leaving. iOS cannot dismiss a modal together with one that it
 * presents, so a nested overlay unmounts at once, and its parent after the transition.
 */
export const ParentOverlayLeavingContext = createContext(false);

/** Enters the overlay in the queue while it is open and its screen is the one on show. */
export function useOverlayPresence(isOpen: boolean, isDeferred = false) {
  const id = useId();
  const queue = useContext(OverlayQueueContext);
  const isSuspended = useContext(OverlaySuspensionContext);
  const isParentLeaving = useContext(ParentOverlayLeavingContext);
  const isScreenFocused = useIsScreenFocused();
  const isRequested = isOpen && isScreenFocused && !isSuspended;

  useEffect(() => {
    if (!isRequested) return;
    const { presentedId, openOverlay, closeOverlay } = queue.getState();
    // The keyboard of a field underneath would cover the overlay.
    if (presentedId === null) Keyboard.dismiss();
    openOverlay(id, isDeferred);
    return () => closeOverlay(id);
  }, [id, isDeferred, isRequested, queue]);

  const isPresented = useStore(queue, (state) => state.presentedId === id) && !isParentLeaving;
  const isLeaving = useStore(queue, (state) => state.presentedId === id && state.isLeaving);
  return { isPresented, isLeaving, isSuspended };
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
