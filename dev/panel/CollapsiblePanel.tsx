import { useState } from 'react';
import { Pressable, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import type { DeviceServices } from '@/lib/device/types';

import DevPanel from './DevPanel';

/** A strip below the app. It takes its own space, so that it never covers a control. */
export default function CollapsiblePanel({ services }: { services: DeviceServices }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View
      className="max-h-[40%] bg-ink"
      style={{ paddingBottom: initialWindowMetrics?.insets.bottom }}
    >
      <Pressable role="button" aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <Text className="py-1.5 text-center text-[12px] text-white">
          {isOpen ? 'Close the dev panel' : 'Dev panel'}
        </Text>
      </Pressable>
      {isOpen && <DevPanel services={services} />}
    </View>
  );
}
