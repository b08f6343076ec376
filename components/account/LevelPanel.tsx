import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, GradientView, LevelBadge, ProgressBar, TextSpan } from '@/components/shared';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import { getNextLevel, type Level, LEVEL_TAM_THRESHOLDS } from '@/lib/account/levels';

const { GOLD, VIP } = LEVEL_TAM_THRESHOLDS;
const GOLD_POSITION = `${(GOLD / VIP) * 100}%` as const;

/** The member's level and their progress on the scale from BASIC to VIP. */
export default function LevelPanel({ className }: { className: string }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const nextLevel = getNextLevel(user);
  const getMarkColor = (level: Level) => (level === user.level ? 'featureLabel' : 'white');

  return (
    <GradientView gradient="feature" className={`overflow-hidden p-5 ${className}`}>
      <View className="mb-3 flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <AppText variant="overline" color="featureLabel">
            MY LEVEL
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
        <AppText variant="captionStrong" color={getMarkColor('BASIC')}>
          BASIC
        </AppText>
        <View className="absolute w-4/5 items-center">
          <AppText variant="captionStrong" color={getMarkColor('GOLD')}>
            GOLD {GOLD}
          </AppText>
        </View>
        <AppText variant="captionStrong" color={getMarkColor('VIP')}>
          VIP {VIP}
        </AppText>
      </View>
    </GradientView>
  );
}
