import { View } from 'react-native';

import { AppText } from '@/components/shared';

export default function GiftMessage({ message }: { message: string }) {
  if (!message) return null;
  return (
    <View className="rounded-card bg-canvas px-5 py-4">
      <AppText variant="button">{message}</AppText>
    </View>
  );
}
