import { View } from 'react-native';

export default function MyPageScreen() {
  return <View className="flex-1 bg-canvas" />;
}
