import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
          onPress={() => onChange(value - 1)}
        />
      )}
      <AppText variant="numeralXs" aria-live="polite" className="min-w-7 text-center">
        {value}
      </AppText>
      <IconButton
        {...buttonProps}
        icon="plus"
        variant="soft"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
