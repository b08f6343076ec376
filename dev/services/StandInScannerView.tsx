import { useQuery } from '@tanstack/react-query';
import { Pressable, ScrollView, Text } from 'react-native';

import { Barcode } from '@/components/shared';
import type { ScannerViewProps } from '@/lib/device/scanner/types';

import { devHttp } from '../devApi';

const POLL_INTERVAL_MS = 3000;

interface LiveBarcode {
  barcode: string;
  label: string;
}

async function fetchLiveBarcodes(): Promise<LiveBarcode[]> {
  return (await devHttp.get<{ items: LiveBarcode[] }>('/dev/barcodes')).data.items;
}

/** A browser cannot point a camera at another tab, so a press on a live barcode scans it. */
export default function StandInScannerView({ onScan }: ScannerViewProps) {
  const { data = [] } = useQuery({
    queryKey: ['dev', 'barcodes'],
    queryFn: fetchLiveBarcodes,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
  return (
    <ScrollView horizontal contentContainerClassName="items-center gap-14 px-20">
      {data.map(({ barcode, label }) => (
        <Pressable
          key={barcode}
          role="button"
          onPress={() => onScan(barcode)}
          className="w-48 items-center rounded-[8px] bg-white px-1 pb-0.5 pt-1.5"
        >
          <Barcode digits={barcode} label={barcode} height={26} />
          <Text numberOfLines={1} className="font-[Pretendard-Bold] text-[12px] text-ink">
            {label}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}
