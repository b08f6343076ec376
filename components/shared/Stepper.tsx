import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { COMPACT_FONT_SCALE } from '@/constants/typography';

import AppText from './AppText';
import IconButton from './IconButton';

interface StepperProps {
  /** What is counted; it completes the labels of the two buttons. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
  /** Turns the minus button into a remove button at `min`. */
  onRemove?: () => void;
}

export default function Stepper({ label, value, onChange, min = 0, max, onRemove }: StepperProps) {
  const { t } = useTranslation();
  const buttonProps = { size: 34, haptic: 'selection' } as const;

  function changeValue(nextValue: number) {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(`${label} ${nextValue}`);
  }

  return (
    <View className="flex-row items-center gap-1">
      {onRemove && value <= min ? (
        <IconButton
          {...buttonProps}
          icon="trash-2"
          variant="neutral"
          label={t('common.removeItem', { label })}
          onPress={onRemove}
        />
      ) : (
        <IconButton
          {...buttonProps}
          icon="minus"
          variant="neutral"
          label={t('common.decrease', { label })}
          isDisabled={value <= min}
          onPress={() => changeValue(value - 1)}
        />
      )}
      <AppText
        variant="numeralXs"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="min-w-7 text-center"
      >
        {value}
      </AppText>
      <IconButton
        {...buttonProps}
        icon="plus"
        variant="soft"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}
