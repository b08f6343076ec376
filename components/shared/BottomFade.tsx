import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useColorTokens } from '@/hooks/shared/useColorTokens';

/** Hexadecimal alpha. `transparent` is black, which would turn the gradient grey on iOS. */
const ZERO_ALPHA = '00';

/** Fades content into the canvas behind a floating bar, so that none shows below the bar. */
export default function BottomFade({ height }: { height: number }) {
  const { canvas } = useColorTokens();
  return (
    <LinearGradient
      colors={[canvas + ZERO_ALPHA, canvas]}
      locations={[0, 0.45]}
      style={[styles.fade, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
