import Animated from 'react-native-reanimated';

import type { ColorToken } from '@/constants/colors';
import { SELECTION_FADE } from '@/constants/motion';
import { useColorTokens } from '@/hooks/shared/useColorTokens';

import AppText, { type AppTextProps } from './AppText';

const AnimatedText = Animated.createAnimatedComponent(AppText);

interface SelectionLabelProps extends Omit<AppTextProps, 'style'> {
  color: ColorToken;
}

/** The text of a chip, pill or tab, which fades to a new `color`. */
export default function SelectionLabel({ color, ...textProps }: SelectionLabelProps) {
  const colors = useColorTokens();
  return <AnimatedText {...textProps} style={[SELECTION_FADE, { color: colors[color] }]} />;
}
