import { View } from 'react-native';

import { FIXED_BOX_FONT_SCALE } from '@/constants/typography';

import AppText from './AppText';

interface CountBadgeProps {
  count: number;
  className?: string;
}

/** Decorative, and absent at 0: the label of its control states the count. */
export default function CountBadge({ count, className = '' }: CountBadgeProps) {
  if (count <= 0) return null;
  return (
    <View
      aria-hidden
      className={`h-5 min-w-5 items-center justify-center rounded-full border-2 border-surface bg-primary px-1 ${className}`}
    >
      <AppText variant="label" color="onPrimary" maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}
