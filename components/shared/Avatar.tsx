import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useMediaUrl } from '@/hooks/app/useMediaUrl';

import AppText from './AppText';
import GradientView from './GradientView';

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

/** The photo covers the initial, which therefore shows while the photo loads or if it fails. */
export default function Avatar({ name, photoUrl, size = 40 }: AvatarProps) {
  const uri = useMediaUrl(photoUrl);
  const [initial = ''] = Array.from(name.trim());
  return (
    <GradientView
      aria-hidden
      gradient="avatar"
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size }}
    >
      <AppText
        variant="heading2"
        color="feature"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.56 }}
      >
        {initial.toUpperCase()}
      </AppText>
      {uri && (
        <Image
          source={uri}
          recyclingKey={uri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </GradientView>
  );
}
