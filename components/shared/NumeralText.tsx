import { Text } from 'react-native';

import { TEXT_VARIANTS, type NumeralVariant } from '@/constants/typography';

import AppText, { type AppTextProps } from './AppText';

export interface NumeralTextProps extends Omit<AppTextProps, 'variant' | 'children'> {
  value: string | number;
  /** Set in a smaller Pretendard span, because Epilogue has no Hangul: 원, 건, 탐. */
  unit?: string;
  variant?: NumeralVariant;
}

function getUnitStyle(variant: NumeralVariant) {
  return {
    fontFamily: TEXT_VARIANTS.bodyStrong.fontFamily,
    fontSize: Math.max(12, Math.round(TEXT_VARIANTS[variant].fontSize * 0.56)),
    letterSpacing: 0,
  };
}

export default function NumeralText({
  value,
  unit,
  variant = 'numeralXs',
  ...textProps
}: NumeralTextProps) {
  return (
    <AppText variant={variant} {...textProps}>
      {value}
      {unit ? <Text style={getUnitStyle(variant)}>{unit}</Text> : null}
    </AppText>
  );
}
