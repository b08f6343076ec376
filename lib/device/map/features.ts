import { convertToRadians, EARTH_RADIUS_M } from '@/lib/catalog/distance';

import type { Coordinates } from '../types';
import type { MapCircle, MapPin } from './types';

const CIRCLE_SEGMENT_COUNT = 64;
const METRES_PER_DEGREE = convertToRadians(1) * EARTH_RADIUS_M;

export function convertToLngLat({ lat, lng }: Coordinates): [number, number] {
  return [lng, lat];
}

export function createPinFeatures(pins: MapPin[]): GeoJSON.FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: pins.map((pin) => ({
      type: 'Feature',
      properties: { pinId: pin.id, isMuted: pin.isMuted },
      geometry: { type: 'Point', coordinates: convertToLngLat(pin) },
    })),
  };
}

/** Polygons, because the radius of a circle layer is in pixels instead of metres. */
export function createCircleFeatures(circles: MapCircle[]): GeoJSON.FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: circles.map((circle) => ({
      type: 'Feature',
      properties: {},
      geometry: { type: 'Polygon', coordinates: [createRing(circle)] },
    })),
  };
}

function createRing({ lat, lng, radiusM }: MapCircle): GeoJSON.Position[] {
  const latRadius = radiusM / METRES_PER_DEGREE;
  const lngRadius = latRadius / Math.cos(convertToRadians(lat));
  // A ring ends with its first position.
  return Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % CIRCLE_SEGMENT_COUNT)) / CIRCLE_SEGMENT_COUNT;
    return [lng + lngRadius * Math.cos(angle), lat + latRadius * Math.sin(angle)];
  });
}
