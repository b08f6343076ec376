import { View } from 'react-native';

export default function MemberHomeScreen() {
  return <View className="flex-1 bg-canvas" />;
}
