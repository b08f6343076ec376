import { convertToRadians, EARTH_RADIUS_M } from '@/lib/catalog/distance';
import type { MapPin } from '@/lib/device/map/types';
import type { Coordinates } from '@/lib/device/types';

const TILE_SIZE = 512;
const CLUSTER_RADIUS = 44;

/** Web Mercator pixels from the top left of the world. */
export interface WorldPoint {
  x: number;
  y: number;
}

export interface PinCluster extends WorldPoint {
  firstPin: MapPin;
  count: number;
}

export function projectPoint({ lat, lng }: Coordinates, zoom: number): WorldPoint {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan(convertToRadians(lat)));
  return { x: (lng / 360 + 0.5) * worldSize, y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize };
}

export function unprojectPoint({ x, y }: WorldPoint, zoom: number): Coordinates {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const latRadians = Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI));
  return { lat: (latRadians * 180) / Math.PI, lng: (x / worldSize - 0.5) * 360 };
}

export function convertMetresToPixels(metres: number, lat: number, zoom: number): number {
  const circumferenceM = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(convertToRadians(lat));
  return (metres / circumferenceM) * TILE_SIZE * 2 ** zoom;
}

/** Adds each pin to the first cluster within reach, or starts a cluster with it. */
export function clusterPins(pins: MapPin[], zoom: number): PinCluster[] {
  const clusters: PinCluster[] = [];
  for (const pin of pins) {
    const point = projectPoint(pin, zoom);
    const cluster = clusters.find(
      ({ x, y }) => Math.hypot(x - point.x, y - point.y) < CLUSTER_RADIUS,
    );
    if (cluster) cluster.count += 1;
    else clusters.push({ ...point, firstPin: pin, count: 1 });
  }
  return clusters;
}
