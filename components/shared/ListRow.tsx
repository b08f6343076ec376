import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import type { Tone } from '@/constants/tones';
import { useIsLargeText } from '@/hooks/shared/useIsLargeText';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import IconTile from './IconTile';
import ScalePressable from './ScalePressable';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorToken;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile: a thumbnail, a menu image or an avatar. */
  leading?: ReactNode;
  /** Muted text at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Defaults to true for a pressable row with no `trailing`. */
  hasChevron?: boolean;
  role?: 'button' | 'link' | 'switch' | 'radio' | 'checkbox';
  isChecked?: boolean;
}

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 py-3';

export default function ListRow({
  title,
  subtitle,
  titleColor = 'text',
  icon,
  tone,
  leading = icon && <IconTile icon={icon} tone={tone} size={subtitle ? 40 : 34} />,
  value,
  trailing,
  isDisabled = false,
  accessibilityLabel,
  onPress,
  hasChevron = onPress !== undefined && !trailing && !isDisabled,
  role = 'button',
  isChecked,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {leading && <View style={{ opacity: isDisabled ? 0.45 : 1 }}>{leading}</View>}
      {/* With large text, a value that leaves the title too little room wraps below it. */}
      <View
        className={`flex-1 flex-row items-center justify-end gap-x-3 gap-y-1 ${isLargeText ? 'flex-wrap' : ''}`}
      >
        <View className={isLargeText ? 'grow basis-3/5' : 'flex-1'}>
          <AppText variant="bodyStrong" color={isDisabled ? 'textMuted' : titleColor}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="bodySmall" color="textMuted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText
            variant="bodySmall"
            color="textMuted"
            className={isLargeText ? '' : 'max-w-[60%] text-right'}
          >
            {value}
          </AppText>
        ) : null}
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-right" size={18} color="textMuted" />}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <ScalePressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      haptic={isChecked === undefined ? undefined : 'selection'}
      disabled={isDisabled}
      onPress={onPress}
      className={ROW_CLASS_NAME}
    >
      {content}
    </ScalePressable>
  );
}
