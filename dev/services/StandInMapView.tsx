import { View } from 'react-native';

import type { MapViewProps } from '@/lib/device/map/types';

export default function StandInMapView(props: MapViewProps) {
  return <View className="flex-1" />;
}
