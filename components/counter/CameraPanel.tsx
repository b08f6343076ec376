import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared';
import { FIXED_BOX_FONT_SCALE } from '@/constants/typography';
import { useDeviceServices } from '@/hooks/app/useDeviceServices';
import type { ScannerMode } from '@/hooks/counter/useScannerMode';
import { useAnnouncement } from '@/hooks/shared/useAnnouncement';
import { createRepeatFilter, findBarcodeProblem } from '@/lib/counter/barcodes';

const CORNER_CLASS_NAMES = [
  'left-0 top-0 rounded-tl-field border-l-[3px] border-t-[3px]',
  'right-0 top-0 rounded-tr-field border-r-[3px] border-t-[3px]',
  'bottom-0 left-0 rounded-bl-field border-b-[3px] border-l-[3px]',
  'bottom-0 right-0 rounded-br-field border-b-[3px] border-r-[3px]',
];

interface CameraPanelProps {
  scannerMode: ScannerMode;
  /** Leaves room for the sale once a card is scanned. A coupon can still be scanned. */
  isCompact: boolean;
  isPaused: boolean;
  isScanning: boolean;
  onScan: (barcode: string) => void;
}

export default function CameraPanel({
  scannerMode,
  isCompact,
  isPaused,
  isScanning,
  onScan,
}: CameraPanelProps) {
  const { t } = useTranslation();
  const { scanner } = useDeviceServices();
  const isFocused = useIsFocused();
  const [isNewBarcode] = useState(createRepeatFilter);
  useAnnouncement(isScanning ? t('counter.scanner.checking') : undefined);

  // The filter also sees a barcode during a pause, so one that stays in view is not read again.
  function handleScan(barcode: string) {
    if (isNewBarcode(barcode) && !isPaused && !findBarcodeProblem(barcode)) onScan(barcode);
  }

  return (
    <View
      className={`overflow-hidden rounded-panel border border-border bg-ink ${isCompact ? 'h-[76px]' : 'h-[148px]'}`}
    >
      {isFocused && scannerMode.isCameraReady && (
        <scanner.View onScan={handleScan} onUnavailable={scannerMode.reportCameraFailure} />
      )}
      <View
        className="absolute inset-x-6 inset-y-2.5 items-center justify-end"
        style={{ pointerEvents: 'none' }}
      >
        {CORNER_CLASS_NAMES.map((className) => (
          <View key={className} className={`absolute h-6 w-6 border-reward ${className}`} />
        ))}
        {(isScanning || !isCompact) && (
          <View className="mx-4 rounded-full bg-ink/80 px-2.5 py-1">
            <AppText
              variant="caption"
              color="white"

              maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
              className="text-center"
            >
              {isScanning ? t('counter.scanner.checking') : t('counter.scanner.prompt')}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}
