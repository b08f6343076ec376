import type { OrderMode, OrderStatus } from '@/lib/api/orders';

import type { Tone } from './tones';

export const ORDER_MODE_STYLES = {
  pickup: { tone: 'primary', icon: 'shopping-bag' },
  drive: { tone: 'reward', icon: 'navigation' },
  delivery: { tone: 'secondary', icon: 'truck' },
} as const satisfies Record<OrderMode, { tone: Tone; icon: string }>;

export const ORDER_STATUS_TONES: Record<OrderStatus, Tone> = {
  placed: 'primary',
  accepted: 'secondary',
  ready: 'primarySolid',
  out_for_delivery: 'primarySolid',
  completed: 'success',
  delivered: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};
