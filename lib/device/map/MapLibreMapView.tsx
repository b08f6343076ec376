import { View } from 'react-native';

import type { MapViewProps } from './types';

export default function MapLibreMapView(props: MapViewProps) {
  return <View className="flex-1" />;
}
