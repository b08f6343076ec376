import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  LevelBadge,
  QueryView,
  RowGroup,
  StaleDataNotice,
  Tag,
} from '@/components/shared';
import { useLevelBenefits } from '@/hooks/account/useMembership';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import { LEVEL_TAM_THRESHOLDS, LEVELS } from '@/lib/account/levels';

import BenefitList from './BenefitList';

export default function LevelBenefitsCard() {
  const { t } = useTranslation();
  const currentLevel = useCurrentUser().level;

  const query = useLevelBenefits();
  // The history below it has the full-size error state.
  if (query.isLoadingError) return <StaleDataNotice error={query.error} onRetry={query.refetch} />;

  return (
    <QueryView query={query} isStaleNoticeHidden>
      {(benefits) => (
        <RowGroup>
          {LEVELS.map((level) => (
            <View key={level} className="flex-row gap-3 py-3.5">
              <LevelBadge level={level} size={44} />
              <View className="flex-1 gap-1.5">
                <View className="flex-row flex-wrap items-center gap-x-2">
                  <AppText variant="numeralXs">{level}</AppText>
                  <AppText variant="caption" color="textMuted">
                    {t('account.level.threshold', { tam: LEVEL_TAM_THRESHOLDS[level] })}
                  </AppText>
                  {level === currentLevel && (
                    <Tag tone="primary" label={t('account.level.current')} />
                  )}
                </View>
                <BenefitList benefits={benefits.filter((benefit) => benefit.level === level)} />
              </View>
            </View>
          ))}
        </RowGroup>
      )}
    </QueryView>
  );
}
