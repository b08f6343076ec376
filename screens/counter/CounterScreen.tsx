import { View } from 'react-native';

export default function CounterScreen() {
  return <View className="flex-1 bg-canvas" />;
}
