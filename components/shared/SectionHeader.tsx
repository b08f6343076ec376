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
    <View className={`flex-row flex-wrap items-center gap-x-3 ${className}`}>
      <AppText variant="heading2" role="heading" className="grow">
        {title}
      </AppText>
      {action && <TextButton {...action} trailingIcon="chevron-right" className="-my-2" />}
      {trailing}
    </View>
  );
}
