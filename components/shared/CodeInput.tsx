import { useState } from 'react';
import { TextInput, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { HIDDEN_INPUT_STYLE, useFieldBorderStyle } from '@/hooks/shared/useInputStyles';
import { useShakeStyle } from '@/hooks/shared/useShakeStyle';
import { extractDigits } from '@/lib/format';

import AppText from './AppText';

const CODE_LENGTH = 6;

interface CodeBoxProps {
  digit: string | undefined;
  isActive: boolean;
  hasError: boolean;
}

function CodeBox({ digit, isActive, hasError }: CodeBoxProps) {
  const borderStyle = useFieldBorderStyle(isActive, hasError);
  return (
    <View
      className="h-[62px] flex-1 items-center justify-center rounded-field bg-surface"
      style={borderStyle}
    >
      <AppText variant="numeralSm">{digit}</AppText>
    </View>
  );
}

interface CodeInputProps {
  label: string;
  value: string;
  onChange: (code: string) => void;
  /** Called when an edit gives the code all six digits. */
  onComplete?: (code: string) => void;
  hasError?: boolean;
}

/** Six boxes over one real input, so that paste and SMS autofill enter the whole code. */
export default function CodeInput({
  label,
  value,
  onChange,
  onComplete,
  hasError = false,
}: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const shakeStyle = useShakeStyle(hasError);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : -1;

  function handleChangeText(text: string) {
    const digits = extractDigits(text);
    // A pasted or autofilled code is appended to the typed digits, and replaces them.
    const startIndex = digits.length >= value.length + CODE_LENGTH ? value.length : 0;
    const code = digits.slice(startIndex, startIndex + CODE_LENGTH);
    if (code === value) return;
    onChange(code);
    if (code.length === CODE_LENGTH) onComplete?.(code);
  }

  return (
    <Animated.View style={shakeStyle}>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <CodeBox
            key={index}
            digit={value[index]}
            isActive={index === activeIndex}
            hasError={hasError}
          />
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        style={HIDDEN_INPUT_STYLE}
      />
    </Animated.View>
  );
}
