import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useFieldBorderStyle, useInputProps } from '@/hooks/shared/useInputStyles';
import { countCharacters } from '@/lib/format';

import AppText from './AppText';
import FieldGroup from './FieldGroup';
import Icon, { type IconName } from './Icon';
import IconButton from './IconButton';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'maxLength' | 'secureTextEntry'
> {
  label: string;
  isLabelHidden?: boolean;
  value: string;
  onChangeText: (text: string) => void;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** A unit after the text, such as 원. */
  suffix?: string;
  trailing?: ReactNode;
  /** Shows a counter. It does not cut the text, which would break Hangul composition. */
  characterLimit?: number;
  /** Masks the text, with a button that reveals it. */
  isSecret?: boolean;
  ref?: Ref<TextInput>;
}

function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const count = countCharacters(text);
  return (
    <AppText variant="bodySmall" color={count > limit ? 'danger' : 'textMuted'}>
      {count} / {limit}
    </AppText>
  );
}

export default function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  suffix,
  trailing,
  characterLimit,
  isSecret = false,
  className,
  onFocus,
  onBlur,
  ...textInputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const inputProps = useInputProps();
  const borderStyle = useFieldBorderStyle(isFocused, Boolean(error));
  const { value, multiline, editable = true } = textInputProps;

  return (
    <FieldGroup
      label={isLabelHidden ? undefined : label}
      labelAccessory={
        characterLimit !== undefined && <CharacterCounter text={value} limit={characterLimit} />
      }
      hint={hint}
      error={error}
      className={className}
    >
      <View
        className={`flex-row items-center gap-2.5 rounded-field px-4 ${editable ? 'bg-surface' : 'bg-surface-muted'}`}
        style={borderStyle}
      >
        {icon && <Icon name={icon} size={18} color="textMuted" />}
        <TextInput
          aria-label={label}
          secureTextEntry={isSecret && !isRevealed}
          textAlignVertical={multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 px-0 ${multiline ? 'min-h-24 py-3.5' : 'min-h-[54px] py-2'}`}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
          {...textInputProps}
        />
        {suffix ? <AppText color="textMuted">{suffix}</AppText> : null}
        {isSecret && (
          <View className="-mr-2">
            <IconButton
              icon={isRevealed ? 'eye-off' : 'eye'}
              variant="plain"
              label={isRevealed ? t('common.hideText') : t('common.showText')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
        {trailing}
      </View>
    </FieldGroup>
  );
}
