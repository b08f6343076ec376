import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import Divider from './Divider';
import SurfaceCard from './SurfaceCard';

interface RowGroupProps {
  /** Omits the card, for rows that are already on a surface, such as a sheet. */
  isPlain?: boolean;
  className?: string;
  children: ReactNode;
}

/** Rows on one card, with a divider between each child and the next. */
export default function RowGroup({ isPlain = false, className = '', children }: RowGroupProps) {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));
  if (isPlain) return <View className={className}>{rows}</View>;
  return (
    <SurfaceCard isPadded={false} className={`px-4 py-0.5 ${className}`}>
      {rows}
    </SurfaceCard>
  );
}
