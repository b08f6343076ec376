import { ActivityIndicator, View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { useColorTokens, useShadowStyle } from '@/hooks/shared/useColorTokens';
import { usePendingAction } from '@/hooks/shared/usePendingAction';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import ScalePressable from './ScalePressable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  soft: { className: 'bg-primary-soft', color: 'onPrimarySoft' },
  neutral: { className: 'bg-surface-muted', color: 'text' },
  secondary: { className: 'bg-secondary', color: 'onSecondary' },
  danger: { className: 'bg-danger', color: 'onPrimary' },
  dangerSoft: { className: 'bg-danger-soft', color: 'danger' },
  outline: { className: 'border border-border bg-surface', color: 'text' },
  white: { className: 'bg-white', color: 'feature' },
  glass: { className: 'border border-white/30 bg-white/15', color: 'white' },
} as const satisfies Record<string, { className: string; color: ColorToken }>;

const DISABLED_VARIANT = { className: 'bg-border', color: 'textMuted' } as const;

const SIZES = {
  large: { className: 'min-h-14 rounded-button px-4 py-2', text: 'button', iconSize: 18 },
  small: { className: 'min-h-11 rounded-control px-3.5 py-1.5', text: 'buttonSmall', iconSize: 16 },
  pill: { className: 'min-h-9 rounded-full px-3.5 py-1', text: 'bodySmallStrong', iconSize: 14 },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

/** A button described as data, for the components that lay out their own buttons. */
export interface ButtonAction {
  label: string;
  /** If it returns a promise, the button shows a spinner and ignores presses until it settles. */
  onPress: () => unknown;
  icon?: IconName;
  variant?: ButtonVariant;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export interface ButtonProps extends ButtonAction {
  size?: keyof typeof SIZES;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  className?: string;
}

export default function Button({
  label,
  onPress,
  icon,
  trailingIcon,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps) {
  const colors = useColorTokens();
  const shadowStyle = useShadowStyle('primary');
  const { isPending, runAction } = usePendingAction(onPress);
  const isBusy = isLoading || isPending;
  const isDimmed = isDisabled && !isBusy;
  // The disabled colours would be the brightest shape on artwork, so `glass` fades instead.
  const appearance = isDimmed && variant !== 'glass' ? DISABLED_VARIANT : VARIANTS[variant];
  const { className: sizeClassName, text, iconSize } = SIZES[size];

  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={size === 'pill' ? 4 : undefined}
      onPress={runAction}
      className={`items-center justify-center ${sizeClassName} ${appearance.className} ${className}`}
      style={[
        appearance === VARIANTS.primary && size === 'large' && shadowStyle,
        { opacity: isDimmed && variant === 'glass' ? 0.5 : 1 },
      ]}
    >
      <View
        className="max-w-full flex-row items-center gap-1.5"
        style={{ opacity: isBusy ? 0 : 1 }}
      >
        {icon && <Icon name={icon} size={iconSize} color={appearance.color} />}
        <AppText variant={text} color={appearance.color} className="shrink text-center">
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={appearance.color} />}
      </View>
      {isBusy && (
        <View className="absolute inset-0 items-center justify-center" aria-hidden>
          <ActivityIndicator color={colors[appearance.color]} />
        </View>
      )}
    </ScalePressable>
  );
}
