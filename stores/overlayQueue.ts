import { createStore } from 'zustand';

import { DURATIONS } from '@/constants/motion';

/** The time that iOS needs to dismiss one view controller before it can present the next. */
const DISMISSAL_MS = 60;

interface OverlayQueueState {
  presentedId: string | null;
  isLeaving: boolean;
  /** A deferred overlay waits until the others have closed. */
  openOverlay: (id: string, isDeferred?: boolean) => void;
  closeOverlay: (id: string) => void;
}

/**
 * Presents the most recently opened of a set of sibling overlays. iOS refuses to present a modal
 * while a sibling is on screen, so the previous one leaves first, and returns if it is still open.
 */
export function createOverlayQueue() {
  let openIds: string[] = [];
  let isSwitching = false;

  return createStore<OverlayQueueState>((set, get) => {
    function finishSwitch() {
      isSwitching = false;
      advanceQueue();
    }

    function dismissPresented() {
      set({ presentedId: null, isLeaving: false });
      setTimeout(finishSwitch, DISMISSAL_MS);
    }

    function advanceQueue() {
      const nextId = openIds.at(-1) ?? null;
      const { presentedId } = get();
      if (isSwitching || nextId === presentedId) return;
      if (presentedId === null) return set({ presentedId: nextId });
      isSwitching = true;
      set({ isLeaving: true });
      setTimeout(dismissPresented, DURATIONS.overlay);
    }

    return {
      presentedId: null,
      isLeaving: false,
      openOverlay: (id, isDeferred = false) => {
        openIds = isDeferred ? [id, ...openIds] : [...openIds, id];
        advanceQueue();
      },
      closeOverlay: (id) => {
        openIds = openIds.filter((openId) => openId !== id);
        advanceQueue();
      },
    };
  });
}
