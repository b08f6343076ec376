import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

export function PanelSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-1.5">
      <Text className="text-[12px] text-white/70">{title}</Text>
      <View className="flex-row flex-wrap gap-1.5">{children}</View>
    </View>
  );
}

export function PanelText({ children }: { children: ReactNode }) {
  return (
    <Text selectable className="w-full text-[13px] text-white">
      {children}
    </Text>
  );
}

interface PanelButtonProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function PanelButton({ label, isSelected = false, onPress }: PanelButtonProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`rounded-[8px] px-3 py-2 ${isSelected ? 'bg-primary' : 'bg-white/20'}`}
    >
      <Text className="text-[13px] text-white">{label}</Text>
    </Pressable>
  );
}
