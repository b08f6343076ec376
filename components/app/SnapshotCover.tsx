import { View } from 'react-native';

import { Artwork, Wordmark } from '@/components/shared';

/** What the app switcher shows in place of a balance or a barcode. */
export default function SnapshotCover() {
  return (
    <View testID="snapshot-cover" className="absolute inset-0 items-center bg-feature pt-[45%]">
      <Artwork name="lockBackground" />
      <Wordmark fontSize={32} isWhite />
    </View>
  );
}
