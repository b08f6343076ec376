import type { Api } from '@/lib/api';

import { useAppRuntime } from './useAppRuntime';

export function useApi(): Api {
  return useAppRuntime().api;
}
