import type { Coordinates } from '../types';

export interface MapPin extends Coordinates {
  id: string;
  label: string;
}

export interface MapViewProps {
  center: Coordinates;
  pins: MapPin[];
  selectedPinId?: string;
  onPinPress?: (pinId: string) => void;
  onMapPress?: (point: Coordinates) => void;
}
