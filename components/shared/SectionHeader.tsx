import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from './AppText';
import type { ButtonAction } from './Button';
import TextButton from './TextButton';

interface SectionHeaderProps {
  title: string;
  action?: Pick<ButtonAction, 'label' | 'onPress'>;
  trailing?: ReactNode;
  className?: string;
}

export default function SectionHeader({
  title,
  action,
  trailing,
  className = 'mt-2.5',
}: SectionHeaderProps) {
  return (
    <View className={`flex-row items-center gap-3 ${className}`}>
      <AppText variant="heading2" role="heading" className="flex-1">
        {title}
      </AppText>
      {action && <TextButton {...action} trailingIcon="chevron-right" className="-my-2" />}
      {trailing}
    </View>
  );
}
