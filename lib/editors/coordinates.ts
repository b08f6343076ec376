import { REQUEST_LIMITS } from '@/lib/api/requestLimits';
import { NEIGHBOURHOOD_ZOOM } from '@/lib/catalog/storeLists';
import type { Coordinates } from '@/lib/device/types';

/** What 100 points of the map cover at zoom 0, at Korea's latitude. Each level halves it. */
const ZOOM_0_RADIUS_M = 6_250_000;

export type CoordinateAxis = keyof Coordinates;
export type CoordinateTexts = Record<CoordinateAxis, string>;

/** Returns null unless `text` is a decimal number within the range of `axis`. */
export function parseCoordinate(text: string, axis: CoordinateAxis): number | null {
  // Some keypads have a decimal comma.
  const degrees = Number(text.normalize('NFKC').replace(',', '.'));
  const { min, max } = REQUEST_LIMITS.StoreRequest[axis];
  return degrees >= min && degrees <= max ? degrees : null;
}

export function parsePoint(texts: CoordinateTexts): Coordinates | null {
  const lat = parseCoordinate(texts.lat, 'lat');
  const lng = parseCoordinate(texts.lng, 'lng');
  return lat === null || lng === null ? null : { lat, lng };
}

/** Reads "37.5447, 127.0557", the form in which map apps copy a position. */
export function parsePastedPoint(text: string): Coordinates | null {
  const [lat = '', lng = ''] = text.match(/\d+\.\d+/g) ?? [];
  return parsePoint({ lat, lng });
}

/** Six decimals are about 10 cm. */
export function formatCoordinate(degrees: number): string {
  return String(Number(degrees.toFixed(6)));
}

/** The closest zoom at which a circle of `radiusM` fits the store form's map. */
export function getZoomForRadius(radiusM: number): number {
  return Math.min(NEIGHBOURHOOD_ZOOM, Math.floor(Math.log2(ZOOM_0_RADIUS_M / radiusM)));
}
