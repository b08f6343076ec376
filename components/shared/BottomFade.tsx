import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { makeTransparent } from '@/constants/colors';
import { useColorTokens } from '@/hooks/shared/useColorTokens';

/** Fades content into the canvas behind a floating bar, so that none shows below the bar. */
export default function BottomFade({ height }: { height: number }) {
  const { canvas } = useColorTokens();
  return (
    <LinearGradient
      colors={[makeTransparent(canvas), canvas]}
      locations={[0, 0.45]}
      style={[styles.fade, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
