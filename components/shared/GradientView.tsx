import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { GRADIENTS, type GradientName } from '@/constants/colors';

interface GradientViewProps extends ViewProps {
  gradient: GradientName;
}

/** A view filled with a gradient that runs from its top left to its bottom right. */
export default function GradientView({
  gradient,
  className = '',
  children,
  ...viewProps
}: GradientViewProps) {
  return (
    <View className={`overflow-hidden ${className}`} {...viewProps}>
      <LinearGradient
        colors={GRADIENTS[gradient]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
