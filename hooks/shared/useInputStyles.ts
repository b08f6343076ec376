import { Platform, type TextInputProps, type TextStyle, type ViewStyle } from 'react-native';

import { TEXT_VARIANTS } from '@/constants/typography';

import { useColorTokens } from './useColorTokens';

/** Lays an invisible input over its drawing. iOS sends no touches below an opacity of 0.01. */
export const HIDDEN_INPUT_STYLE: TextStyle = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  opacity: 0.02,
  color: 'transparent',
  // Tiny text makes a tap anywhere put the caret at its end.
  fontSize: 1,
  outlineStyle: 'solid',
  outlineWidth: 0,
};

/** The props that give a `TextInput` the app's type and colours. */
export function useInputProps() {
  const colors = useColorTokens();
  // No line height: iOS misplaces the text of a single-line input that has one.
  const style: TextStyle = {
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: 16,
    color: colors.text,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  };
  return {
    style,
    placeholderTextColor: colors.textMuted,
    // Android's caret; iOS takes the colour of its caret from the selection's.
    cursorColor: colors.primary,
    selectionColor: Platform.select({ ios: colors.primary }),
    maxFontSizeMultiplier: 2,
  } satisfies TextInputProps;
}

/** The border of a field. An inset shadow thickens it, so that the text does not move. */
export function useFieldBorderStyle(isFocused: boolean, hasError: boolean): ViewStyle {
  const colors = useColorTokens();
  if (!isFocused && !hasError) return { borderWidth: 1, borderColor: colors.borderStrong };
  const borderColor = hasError ? colors.danger : colors.primary;
  return {
    borderWidth: 1,
    borderColor,
    boxShadow: `inset 0 0 0 ${isFocused ? 1 : 0.5}px ${borderColor}`,
  };
}
