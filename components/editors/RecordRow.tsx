import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Icon, ScalePressable } from '@/components/shared';

interface RecordRowProps {
  leading?: ReactNode;
  title: string;
  subtitle: string;
  /** Tags, under the subtitle. */
  children?: ReactNode;
  onPress: () => void;
}

export default function RecordRow({ leading, title, subtitle, children, onPress }: RecordRowProps) {
  return (
    <ScalePressable role="button" onPress={onPress} className="flex-row items-center gap-3 py-3">
      {leading}
      <View className="flex-1 items-start">
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="bodySmall" color="textMuted" numberOfLines={2}>
          {subtitle}
        </AppText>
        {children ? <View className="w-full pt-1.5">{children}</View> : null}
      </View>
      <Icon name="chevron-right" size={18} color="textMuted" />
    </ScalePressable>
  );
}
