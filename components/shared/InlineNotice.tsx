import { View } from 'react-native';

import { TONES, type Tone } from '@/constants/tones';
import { useAnnouncement } from '@/hooks/shared/useAnnouncement';
import { useColorTokens } from '@/hooks/shared/useColorTokens';
import { useIsCompactLayout } from '@/hooks/shared/useIsCompactLayout';

import AppText from './AppText';
import type { ButtonAction } from './Button';
import FirstLineIcon from './FirstLineIcon';
import type { IconName } from './Icon';
import TextButton from './TextButton';

interface InlineNoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Pick<ButtonAction, 'label' | 'onPress'>;
  className?: string;
}

export default function InlineNotice({
  message,
  title,
  tone = 'secondary',
  icon = tone === 'danger' ? 'alert-circle' : 'info',
  action,
  className = '',
}: InlineNoticeProps) {
  const colors = useColorTokens();
  const isActionBelow = useIsCompactLayout();
  const { background, foreground } = TONES[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  const actionButton = action && (
    <TextButton
      {...action}
      color={foreground}
      trailingIcon="chevron-right"
      className={isActionBelow ? '-mb-3 -mt-2 self-start' : '-my-3 max-w-[45%]'}
    />
  );
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`flex-row items-center gap-3 rounded-field px-3.5 py-3 ${className}`}
      style={{ backgroundColor: colors[background] }}
    >
      <View className="flex-1 flex-row gap-2">
        <FirstLineIcon name={icon} size={16} color={foreground} />
        <View className="flex-1 gap-0.5">
          {title ? (
            <AppText variant="buttonSmall" color={foreground}>
              {title}
            </AppText>
          ) : null}
          <AppText variant={title ? 'bodySmall' : 'bodySmallStrong'} color={foreground}>
            {message}
          </AppText>
          {isActionBelow && actionButton}
        </View>
      </View>
      {!isActionBelow && actionButton}
    </View>
  );
}
