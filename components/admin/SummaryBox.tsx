import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Sets `KeyValueRow`s apart on a card, a sheet or a dialog. */
export default function SummaryBox({ children }: { children: ReactNode }) {
  return <View className="rounded-field bg-surface-muted px-3.5 py-2">{children}</View>;
}
