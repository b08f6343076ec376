import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, ScalePressable } from '@/components/shared';
import { FIXED_BOX_FONT_SCALE } from '@/constants/typography';
import { useDeviceServices } from '@/hooks/app/useDeviceServices';

/** Rasterized, unaltered, from Mapbox GL JS 1.13.3; its licence is beside the file. */
const MAPBOX_LOGO = require('@/assets/map/mapbox-logo.png');
const LOGO_SIZE = { width: 88, height: 23 };

/** The logo and links that Mapbox's terms require on every map with its tiles. */
export default function MapAttribution() {
  const { t } = useTranslation();
  const { browser } = useDeviceServices();
  const links = [
    { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps' },
    { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
    { label: t('catalog.map.improve'), url: 'https://apps.mapbox.com/feedback/' },
  ];
  return (
    <View className="gap-1">
      <Image source={MAPBOX_LOGO} accessible accessibilityLabel="Mapbox" style={LOGO_SIZE} />
      <View className="flex-row flex-wrap gap-x-2 self-start rounded-tag bg-surface/90 px-2 py-1">
        {links.map(({ label, url }) => (
          <ScalePressable
            key={url}
            role="link"
            hitSlop={{ top: 15, bottom: 15 }}
            onPress={() => void browser.openPage(url)}
          >
            <AppText variant="label" color="textMuted" maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}>
              {label}
            </AppText>
          </ScalePressable>
        ))}
      </View>
    </View>
  );
}
