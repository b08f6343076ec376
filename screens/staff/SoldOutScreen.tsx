import { View } from 'react-native';

export default function SoldOutScreen() {
  return <View className="flex-1 bg-canvas" />;
}
