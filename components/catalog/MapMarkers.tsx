import { View } from 'react-native';

import { AppText, Artwork, Icon } from '@/components/shared';
import { FIXED_BOX_FONT_SCALE } from '@/constants/typography';

interface PinMarkerProps {
  label?: string;
  /** A store shows the logo; any other point, such as an address, a pin icon. */
  isStore: boolean;
}

/** A pin whose tip, at its bottom centre, is on the point. */
export function PinMarker({ label, isStore }: PinMarkerProps) {
  const colorClassName = isStore ? 'bg-primary' : 'bg-secondary';
  return (
    <View className="items-center pb-2">
      {label ? (
        <View className="mb-1.5 max-w-[220px] rounded-full bg-inverse px-3 py-1.5">
          <AppText
            variant="captionStrong"
            color="onInverse"
            numberOfLines={1}
            maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
          >
            {label}
          </AppText>
        </View>
      ) : null}
      <View className={`absolute bottom-1 h-4 w-4 rotate-45 rounded-sm ${colorClassName}`} />
      <View className={`h-12 w-12 items-center justify-center rounded-full ${colorClassName}`}>
        {isStore ? (
          <Artwork name="logoWhite" width={30} />
        ) : (
          <Icon name="map-pin" size={22} color="onSecondary" />
        )}
      </View>
    </View>
  );
}

export function PositionMarker() {
  return (
    <View className="h-14 w-14 items-center justify-center rounded-full bg-secondary/20">
      <View className="h-5 w-5 rounded-full border-[3px] border-white bg-on-secondary-soft" />
    </View>
  );
}
