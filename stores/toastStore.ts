import { create } from 'zustand';

import { DURATIONS } from '@/constants/motion';
import { playHaptic } from '@/lib/haptics';

type ToastKind = 'success' | 'error' | 'info';

export interface Toast {
  message: string;
  kind: ToastKind;
  /** Epoch milliseconds. A toast keeps its deadline when a sheet opens and redraws it. */
  expiresAt: number;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `message` in place of the current toast. A confirmation is shown for less time. */
export function showToast(message: string, kind: ToastKind = 'success'): void {
  const duration = kind === 'success' ? DURATIONS.toast : DURATIONS.longToast;
  if (kind === 'error') playHaptic('error');
  useToastStore.setState({ toast: { message, kind, expiresAt: Date.now() + duration } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
