import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useColorTokens, useShadowStyle } from '@/hooks/shared/useColorTokens';
import { useInputProps } from '@/hooks/shared/useInputStyles';

import Icon from './Icon';
import IconButton from './IconButton';

interface SearchBoxProps extends Pick<
  TextInputProps,
  'autoFocus' | 'onSubmitEditing' | 'inputMode'
> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the label that a screen reader announces. */
  placeholder: string;
  /** A muted fill in place of the shadow, for a sheet. */
  isOnSurface?: boolean;
}

export default function SearchBox({ isOnSurface = false, ...textInputProps }: SearchBoxProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const colors = useColorTokens();
  const shadowStyle = useShadowStyle('card');
  const inputProps = useInputProps();
  const { value, onChangeText, placeholder } = textInputProps;
  return (
    <View
      className={`flex-row items-center gap-2.5 rounded-field pl-4 pr-1 ${isOnSurface ? 'bg-surface-muted' : 'bg-surface'}`}
      style={
        isFocused ? { boxShadow: `inset 0 0 0 2px ${colors.primary}` } : !isOnSurface && shadowStyle
      }
    >
      <Icon name="search" size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 min-w-0 flex-1 px-0 py-2"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
        {...textInputProps}
      />
      {value !== '' && (
        <IconButton
          icon="x-circle"
          variant="plain"
          label={t('common.clearText')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
