import type { ReactNode } from 'react';
import { View } from 'react-native';

interface HeaderBarProps {
  /** Round buttons at the end of the bar. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The base of every header. `Screen` keeps it below the status bar. */
export default function HeaderBar({ actions, children }: HeaderBarProps) {
  return (
    <View className="z-10 min-h-14 flex-row items-center gap-2 px-5 py-1">
      <View className="flex-1 flex-row items-center gap-3">{children}</View>
      {actions}
    </View>
  );
}
