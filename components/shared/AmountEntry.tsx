import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { HIDDEN_INPUT_STYLE } from '@/hooks/shared/useInputStyles';
import { useIsNarrowScreen } from '@/hooks/shared/useIsNarrowScreen';
import { useShakeStyle } from '@/hooks/shared/useShakeStyle';
import { formatNumber, parseAmount } from '@/lib/format';

import AmountText from './AmountText';
import FieldMessage from './FieldMessage';
import IconButton from './IconButton';

const MAX_TYPED_AMOUNT = 9_999_999;

export interface AmountEntryProps {
  label: string;
  /** 0 while the field is empty. */
  value: number;
  onChange: (amount: number) => void;
  /** The range of the two buttons. A typed amount may be outside it, for the form to refuse. */
  min: number;
  max: number;
  step?: number;
  error?: string;
  hint?: string;
  autoFocus?: boolean;
}

/** A large amount that can be typed, or stepped with the buttons at its sides. */
export default function AmountEntry({
  label,
  value,
  onChange,
  min,
  max,
  step = 1000,
  error,
  hint,
  autoFocus,
}: AmountEntryProps) {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const [isFocused, setIsFocused] = useState(false);
  const shakeStyle = useShakeStyle(Boolean(error));
  const isCompact = isNarrowScreen || value >= 1_000_000;
  const amountColor = value === 0 ? 'textMuted' : 'text';

  function stepTo(stepCount: number) {
    onChange(Math.min(max, Math.max(min, stepCount * step)));
  }

  function handleChangeText(text: string) {
    const amount = text === '' ? 0 : parseAmount(text);
    if (amount !== null && amount <= MAX_TYPED_AMOUNT) onChange(amount);
  }

  return (
    <View className="items-center gap-2">
      <View className="flex-row items-center justify-between self-stretch">
        <IconButton
          icon="minus"
          haptic="selection"
          label={t('common.decrease', { label })}
          isDisabled={value <= min}
          onPress={() => stepTo(Math.ceil(value / step) - 1)}
        />
        <Animated.View style={shakeStyle}>
          <View
            aria-hidden
            className={`min-w-28 items-center border-b-2 py-1 ${isFocused ? 'border-primary' : 'border-border'}`}
          >
            <AmountText
              amount={value}
              variant={isCompact ? 'numeralMd' : 'numeralLg'}
              color={error ? 'danger' : amountColor}
              allowFontScaling={false}
            />
          </View>
          <TextInput
            aria-label={label}
            value={value === 0 ? '' : formatNumber(value)}
            onChangeText={handleChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            autoFocus={autoFocus}
            inputMode="numeric"
            selectTextOnFocus
            caretHidden
            style={HIDDEN_INPUT_STYLE}
          />
        </Animated.View>
        <IconButton
          icon="plus"
          haptic="selection"
          label={t('common.increase', { label })}
          isDisabled={value >= max}
          onPress={() => stepTo(Math.floor(value / step) + 1)}
        />
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
