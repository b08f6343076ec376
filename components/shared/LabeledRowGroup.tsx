import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from './AppText';
import RowGroup from './RowGroup';

interface LabeledRowGroupProps {
  label: string;
  children: ReactNode;
}

export default function LabeledRowGroup({ label, children }: LabeledRowGroupProps) {
  return (
    <View className="gap-2">
      <AppText variant="bodySmallStrong" color="textMuted" role="heading">
        {label}
      </AppText>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}
