import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MIN_COLUMN_WIDTH = 120;

/** Fields side by side, which stack when large text leaves them too little room. */
export default function FieldRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-x-2.5 gap-y-3.5">
      {Children.map(children, (field) => (
        <View className="grow" style={{ flexBasis: MIN_COLUMN_WIDTH * fontScale }}>
          {field}
        </View>
      ))}
    </View>
  );
}
