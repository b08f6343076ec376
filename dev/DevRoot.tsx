import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import App from '@/App';
import type { DeviceServices } from '@/lib/device/types';

import { useDevStore } from './devStore';
import { devConfig, initialNavigationState, IS_BROWSER, isPanelEnabled } from './environment';
import CollapsiblePanel from './panel/CollapsiblePanel';
import WidePreview from './panel/WidePreview';
import { loadDevServices } from './services/loadDevServices';
import StandInBanner from './services/StandInBanner';

const WIDE_WINDOW_MIN_WIDTH = 760;

export default function DevRoot() {
  const [services, setServices] = useState<DeviceServices>();
  const restartCount = useDevStore((state) => state.restartCount);
  const isWideWindow = useWindowDimensions().width >= WIDE_WINDOW_MIN_WIDTH && IS_BROWSER;

  useEffect(() => {
    void loadDevServices().then(setServices);
  }, []);

  if (!services) return null;
  if (isPanelEnabled && isWideWindow) return <WidePreview services={services} />;
  return (
    <View className="flex-1">
      <App
        key={restartCount}
        config={devConfig}
        services={services}
        initialNavigationState={initialNavigationState}
      />
      <StandInBanner />
      {isPanelEnabled && <CollapsiblePanel services={services} />}
    </View>
  );
}
