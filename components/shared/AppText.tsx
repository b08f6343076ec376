import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { getMaxFontScale, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { useColorTokens } from '@/hooks/shared/useColorTokens';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

/** All text. `className` is for layout and alignment; `variant` and `color` set the type. */
export default function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColorTokens();
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={getMaxFontScale(variantStyle.fontSize)}
      style={[variantStyle, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
