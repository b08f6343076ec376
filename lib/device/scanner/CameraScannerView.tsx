import { CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { ScannerViewProps } from './types';

export default function CameraScannerView({ onScan, onUnavailable }: ScannerViewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['code128'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onUnavailable}
    />
  );
}
