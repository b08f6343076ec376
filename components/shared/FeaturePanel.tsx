import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ARTWORK, type ArtworkName } from '@/constants/artwork';
import { useMediaUrl } from '@/hooks/app/useMediaUrl';

import Artwork from './Artwork';

interface FeaturePanelProps {
  /** A menu image from the server, drawn in front of the moon. */
  imageUrl?: string | null;
  /** Drawn when there is no `imageUrl`. */
  artwork?: ArtworkName;
  className?: string;
  children: ReactNode;
}

/** The indigo panel with a moon. Its text is white and stays in the left half. */
export default function FeaturePanel({
  imageUrl,
  artwork = 'latte',
  className = 'min-h-[204px]',
  children,
}: FeaturePanelProps) {
  const uri = useMediaUrl(imageUrl);
  return (
    <View className={`overflow-hidden rounded-panel bg-feature ${className}`}>
      <Artwork name="bannerBackground" contentPosition="bottom" />
      <Image
        source={uri ?? ARTWORK[artwork]}
        accessibilityLabel=""
        contentFit="contain"
        style={styles.drawing}
      />
      <View className="grow justify-between gap-3 p-5">{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', right: '-1%', bottom: 6, width: '49%', aspectRatio: 1 },
});
