import { View } from 'react-native';

export default function CardListScreen() {
  return <View className="flex-1 bg-canvas" />;
}
