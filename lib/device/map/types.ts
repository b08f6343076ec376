import type { ReactElement } from 'react';

import type { ColorSchemeName } from '@/constants/colors';

import type { Coordinates } from '../types';

export interface MapViewport {
  center: Coordinates;
  /** 6 shows the country, 11 a city and 14 a neighbourhood. */
  zoom: number;
}

/** Drawn by the map itself and clustered, so there can be thousands. */
export interface MapPin extends Coordinates {
  id: string;
  label: string;
  isMuted: boolean;
}

export interface MapCircle extends Coordinates {
  id: string;
  radiusM: number;
}

/** One of a few views that are placed on the map, above its pins. */
export interface MapViewMarker extends Coordinates {
  id: string;
  anchor: 'center' | 'bottom';
  element: ReactElement;
}

export interface MapViewProps {
  /** The camera moves whenever this is a new object; in between, the member pans and zooms. */
  viewport: MapViewport;
  pins: MapPin[];
  circles: MapCircle[];
  markers: MapViewMarker[];
  colorScheme: ColorSchemeName;
  /** Empty for a map with no tiles, which still shows pins, circles and markers. */
  mapboxToken: string;
  onPinPress?: (pinId: string) => void;
  onMapPress?: (point: Coordinates) => void;
}
