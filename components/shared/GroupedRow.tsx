import type { ReactNode } from 'react';
import { View } from 'react-native';

import Divider from './Divider';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a card, for a virtualized list that cannot wrap its rows in a `RowGroup`. */
export default function GroupedRow({ isFirst, isLast, children }: GroupedRowProps) {
  return (
    <View
      className={`bg-surface px-4 ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}
    >
      {children}
      {!isLast && <Divider />}
    </View>
  );
}
