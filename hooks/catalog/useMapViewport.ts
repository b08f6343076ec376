import { useState } from 'react';

import { COUNTRY_VIEWPORT } from '@/lib/catalog/storeLists';
import type { MapViewport } from '@/lib/device/map/types';

/** Shows the whole country until `initialViewport` is known or the viewport is set. */
export function useMapViewport(initialViewport: MapViewport | null | undefined) {
  const [viewport, setViewport] = useState<MapViewport | null>(initialViewport ?? null);
  if (!viewport && initialViewport) setViewport(initialViewport);
  return { viewport: viewport ?? COUNTRY_VIEWPORT, setViewport };
}
