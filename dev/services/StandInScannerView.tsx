import { useQuery } from '@tanstack/react-query';
import { Pressable, ScrollView, Text } from 'react-native';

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
    <ScrollView horizontal contentContainerClassName="items-start gap-3 px-12 pt-8">
      {data.map(({ barcode, label }) => (
        <Pressable
          key={barcode}
          role="button"
          onPress={() => onScan(barcode)}
          className="rounded-[8px] bg-[#FFF] px-3 py-2"
        >
          <Text className="text-[13px] font-bold text-[#211A15]">{label}</Text>
          <Text className="text-[11px] text-[#655D57]">{barcode}</Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}
