import type { ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';

interface HorizontalListProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  /** Classes of the row, such as its gap. */
  className?: string;
  children: ReactNode;
}

/** A short row inside the screen margin that scrolls to the edges of the screen. */
export default function HorizontalList({ className = 'gap-2', ...rowProps }: HorizontalListProps) {
  return (
    // The padding leaves room for the shadows of cards, and the margin takes it back.
    <View className="-mx-5 -my-3">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className={`flex-row px-5 py-3 ${className}`} {...rowProps} />
      </ScrollView>
    </View>
  );
}
