import { useTranslation } from 'react-i18next';

import LevelBenefitsCard from '@/components/account/LevelBenefitsCard';
import LevelPanel from '@/components/account/LevelPanel';
import RewardEntryRow from '@/components/account/RewardEntryRow';
import {
  AppText,
  EmptyStateView,
  PagedList,
  ScreenFrame,
  ScreenHeader,
  SectionHeader,
  StampGrid,
  SurfaceCard,
} from '@/components/shared';
import { STAMPS_PER_COUPON } from '@/constants/rewards';
import { useRewardEntries } from '@/hooks/account/useMembership';
import { useRefreshProfile } from '@/hooks/account/useProfile';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';

export default function MembershipScreen() {
  const { t } = useTranslation();
  const { stampCount } = useCurrentUser();
  const entries = useRewardEntries();

  const refreshProfile = useRefreshProfile();
  const header = (
    <>
      <LevelPanel className="rounded-panel" />
      <SurfaceCard className="gap-3">
        <AppText variant="bodyStrong">
          {t('account.level.stampsToCoupon', { count: STAMPS_PER_COUPON - stampCount })}
        </AppText>
        <StampGrid count={stampCount} />
      </SurfaceCard>
      <SectionHeader title={t('account.level.benefits')} />
      <LevelBenefitsCard />
      <SectionHeader title={t('account.level.history')} />
    </>
  );

  return (
    <ScreenFrame header={<ScreenHeader title={t('account.level.title')} />}>
      <PagedList
        query={entries}
        onRefresh={refreshProfile}
        header={header}
        renderItem={(entry) => <RewardEntryRow entry={entry} />}
        empty={
          <EmptyStateView
            icon="award"
            title={t('account.level.emptyTitle')}
            message={t('account.level.emptyMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}
