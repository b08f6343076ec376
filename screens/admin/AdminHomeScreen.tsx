import { View } from 'react-native';

export default function AdminHomeScreen() {
  return <View className="flex-1 bg-canvas" />;
}
