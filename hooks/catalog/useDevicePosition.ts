import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDeviceServices } from '@/hooks/app/useDeviceServices';
import type { Coordinates, PermissionResult } from '@/lib/device/types';

const POSITION_KEY = ['position'];

/** With `shouldPrompt`, asks for the permission, at most once while the app runs. */
export function useDevicePosition({ shouldPrompt = false } = {}) {
  const { location } = useDeviceServices();
  const queryClient = useQueryClient();

  const { data: result } = useQuery({
    queryKey: POSITION_KEY,
    queryFn: async (): Promise<PermissionResult<Coordinates>> =>
      (await location.hasPermission()) ? location.getPosition() : { status: 'denied' },
    // With location services off, Android shows a dialog on each read, so only the member retries.
    staleTime: ({ state }) => (state.data?.status === 'unavailable' ? 'static' : 0),
  });

  async function requestPosition() {
    const newResult = await location.getPosition();
    await queryClient.cancelQueries({ queryKey: POSITION_KEY });
    queryClient.setQueryData(POSITION_KEY, newResult);
    return newResult;
  }

  const prompt = useQuery({
    queryKey: ['position-prompt'],
    queryFn: async () => (await requestPosition()).status,
    enabled: shouldPrompt && result?.status === 'denied',
    staleTime: 'static',
  });

  const isLocating = !result || prompt.isLoading;
  return {
    position: result?.status === 'granted' ? result.value : null,
    failure: isLocating || result.status === 'granted' ? null : result.status,
    isLocating,
    requestPosition,
  };
}
