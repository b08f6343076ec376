import { View } from 'react-native';

import type { ScannerViewProps } from '@/lib/device/scanner/types';

export default function StandInScannerView(props: ScannerViewProps) {
  return <View className="flex-1" />;
}
