import { useRef, useState } from 'react';

/** Runs `action`; while a promise that it returned is pending, further calls are ignored. */
export function usePendingAction(action: (() => unknown) | undefined) {
  const [isPending, setIsPending] = useState(false);
  // State updates are asynchronous, so a second tap in the same frame needs the ref.
  const isRunning = useRef(false);

  function runAction() {
    if (isRunning.current) return;
    const result = action?.();
    if (!(result instanceof Promise)) return;
    isRunning.current = true;
    setIsPending(true);
    void result.finally(() => {
      isRunning.current = false;
      setIsPending(false);
    });
  }

  return { isPending, runAction };
}
