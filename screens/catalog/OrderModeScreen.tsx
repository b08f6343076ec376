import { View } from 'react-native';

export default function OrderModeScreen() {
  return <View className="flex-1 bg-canvas" />;
}
