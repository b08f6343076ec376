import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { useIsLargeText } from '@/hooks/shared/useIsLargeText';

import AppText from './AppText';

interface KeyValueRowProps {
  label: string;
  /** Text, or an element such as `AmountText` or `Tag`. */
  value: ReactNode;
  valueColor?: ColorToken;
  /** For the total of a receipt. */
  isEmphasized?: boolean;
}

export default function KeyValueRow({
  label,
  value,
  valueColor = 'text',
  isEmphasized = false,
}: KeyValueRowProps) {
  const isLargeText = useIsLargeText();
  const isText = typeof value === 'string' || typeof value === 'number';
  return (
    <View
      className={`min-h-8 flex-row items-center justify-end gap-x-4 py-1 ${isLargeText ? 'flex-wrap' : ''}`}
    >
      <AppText
        variant={isEmphasized ? 'button' : 'body'}
        color={isEmphasized ? 'text' : 'textMuted'}
        className={`mr-auto ${isLargeText ? '' : 'max-w-[60%]'}`}
      >
        {label}
      </AppText>
      {isText ? (
        <AppText
          variant="bodyStrong"
          color={valueColor}
          className={`text-right ${isLargeText ? 'max-w-full' : 'min-w-0 flex-1'}`}
        >
          {value}
        </AppText>
      ) : (
        value
      )}
    </View>
  );
}
