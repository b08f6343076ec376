import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, ScalePressable } from '@/components/shared';
import { useDeviceServices } from '@/hooks/app/useDeviceServices';

/** The links that Mapbox's terms require on every map with its tiles. */
export default function MapAttribution() {
  const { t } = useTranslation();
  const { browser } = useDeviceServices();
  const links = [
    { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps' },
    { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
    { label: t('catalog.map.improve'), url: 'https://apps.mapbox.com/feedback/' },
  ];
  return (
    <View className="flex-row flex-wrap gap-x-2 self-start rounded-tag bg-surface/90 px-2 py-1">
      {links.map(({ label, url }) => (
        <ScalePressable
          key={url}
          role="link"
          hitSlop={{ top: 15, bottom: 15 }}
          onPress={() => void browser.openPage(url)}
        >
          <AppText variant="label" color="textMuted">
            {label}
          </AppText>
        </ScalePressable>
      ))}
    </View>
  );
}
