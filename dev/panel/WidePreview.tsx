import { useState } from 'react';
import { View } from 'react-native';

import type { DeviceServices } from '@/lib/device/types';

import DevPanel from './DevPanel';

/** The app runs in a frame, so that its sheets and its window size are those of a phone. */
export default function WidePreview({ services }: { services: DeviceServices }) {
  const [appUrl] = useState(window.location.href);
  return (
    <View className="flex-1 flex-row items-center justify-center gap-6 bg-border p-4">
      <View className="h-full max-h-[844px] w-[390px] overflow-hidden rounded-[28px]">
        <iframe title="Hanjan" src={appUrl} style={{ height: '100%', border: 0 }} />
      </View>
      <View className="h-full max-h-[844px] w-[320px] overflow-hidden rounded-[16px]">
        <DevPanel services={services} />
      </View>
    </View>
  );
}
