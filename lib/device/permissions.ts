import { trackSystemUi } from './appState';
import type { PermissionResult, PermissionStatus } from './types';

type PermissionRequest = () => Promise<{ granted: boolean }>;

export async function requestPermission(request: PermissionRequest): Promise<PermissionStatus> {
  try {
    const { granted } = await trackSystemUi(request());
    return granted ? 'granted' : 'denied';
  } catch {
    return 'unavailable';
  }
}

/** Runs `read`, and reports its failure (no hardware, service turned off) as `unavailable`. */
export async function readFromDevice<Value>(
  read: () => Promise<Value>,
): Promise<PermissionResult<Value>> {
  try {
    return { status: 'granted', value: await read() };
  } catch {
    return { status: 'unavailable' };
  }
}

export async function readWithPermission<Value>(
  request: PermissionRequest,
  read: () => Promise<Value>,
): Promise<PermissionResult<Value>> {
  const status = await requestPermission(request);
  return status === 'granted' ? readFromDevice(read) : { status };
}
