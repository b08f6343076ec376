import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  GradientView,
  Hills,
  LevelBadge,
  ProgressBar,
  TextSpan,
} from '@/components/shared';
import { FIXED_BOX_FONT_SCALE } from '@/constants/typography';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import { getNextLevel, type Level, LEVEL_TAM_THRESHOLDS } from '@/lib/account/levels';

const { GOLD, VIP } = LEVEL_TAM_THRESHOLDS;
const GOLD_POSITION = `${(GOLD / VIP) * 100}%` as const;

function LevelMark({ level }: { level: Level }) {
  const isCurrent = useCurrentUser().level === level;
  const threshold = LEVEL_TAM_THRESHOLDS[level];
  return (
    <AppText
      variant="captionStrong"
      color={isCurrent ? 'featureLabel' : 'white'}
      maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
    >
      {threshold > 0 ? `${level} ${threshold}` : level}
    </AppText>
  );
}

/** The member's level and their progress on the scale from BASIC to VIP. */
export default function LevelPanel({ className }: { className: string }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const nextLevel = getNextLevel(user);

  return (
    <GradientView gradient="feature" className={`overflow-hidden p-5 ${className}`}>
      <Hills />
      <View className="mb-3 flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <AppText variant="overline" color="featureLabel">
            {t('account.level.overline')}
          </AppText>
          <AppText variant="numeralMd" color="white">
            {user.level}
          </AppText>
          <AppText variant="bodySmall" color="white">
            <Trans
              i18nKey={nextLevel ? 'account.level.progress' : 'account.level.highest'}
              values={{ tamTotal: user.tamTotal, ...nextLevel }}
              components={{ bold: <TextSpan isBold /> }}
            />
          </AppText>
        </View>
        <LevelBadge level={user.level} size={84} />
      </View>
      <View className="justify-center">
        <ProgressBar
          variant="feature"
          value={user.tamTotal}
          max={VIP}
          label={t('account.level.progressLabel')}
        />
        <View
          className="absolute -ml-0.5 size-1 rounded-full bg-feature"
          style={{ left: GOLD_POSITION }}
        />
      </View>
      <View className="mt-2 flex-row justify-between">
        <LevelMark level="BASIC" />
        <View className="absolute w-4/5 items-center">
          <LevelMark level="GOLD" />
        </View>
        <LevelMark level="VIP" />
      </View>
    </GradientView>
  );
}
