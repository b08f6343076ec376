import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useColorTokens } from '@/hooks/shared/useColorTokens';

interface TextSpanProps {
  color?: ColorToken;
  isBold?: boolean;
  children?: ReactNode;
}

/** Emphasis inside an `AppText`, whose size it inherits. Also a component for `<Trans>`. */
export default function TextSpan({ color, isBold = false, children }: TextSpanProps) {
  const colors = useColorTokens();
  return (
    <Text
      style={[
        color && { color: colors[color] },
        isBold && { fontFamily: TEXT_VARIANTS.bodyStrong.fontFamily },
      ]}
    >
      {children}
    </Text>
  );
}
