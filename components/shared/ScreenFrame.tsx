import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenFrameProps {
  header?: ReactNode;
  children: ReactNode;
}

/** A screen whose content scrolls by itself, such as a list or a map. Otherwise use `Screen`. */
export default function ScreenFrame({ header, children }: ScreenFrameProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-canvas" style={{ paddingTop: Math.max(top, 8) }}>
      {header}
      {children}
    </View>
  );
}
