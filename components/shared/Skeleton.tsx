import { View } from 'react-native';

/** One grey block inside a `SkeletonGroup`. `className` gives its size and radius. */
export default function Skeleton({ className }: { className: string }) {
  return <View className={`bg-border ${className}`} />;
}
