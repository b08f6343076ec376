import { View } from 'react-native';

export default function OrderBoardScreen() {
  return <View className="flex-1 bg-canvas" />;
}
