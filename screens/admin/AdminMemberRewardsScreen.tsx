import { useTranslation } from 'react-i18next';

import RewardEntryRow from '@/components/account/RewardEntryRow';
import { EmptyStateView, PagedList, ScreenFrame, ScreenHeader } from '@/components/shared';
import { useMemberRewards } from '@/hooks/admin/useMembers';
import type { RootScreenProps } from '@/types/navigation';

export default function AdminMemberRewardsScreen({ route }: RootScreenProps<'AdminMemberRewards'>) {
  const { t } = useTranslation();
  return (
    <ScreenFrame header={<ScreenHeader title={t('admin.member.rewards')} />}>
      <PagedList
        query={useMemberRewards(route.params.userId)}
        // An order's page opens only for its member, so the row gets no link to it.
        renderItem={(entry) => <RewardEntryRow entry={{ ...entry, orderId: null }} />}
        empty={
          <EmptyStateView
            icon="award"
            title={t('admin.member.noRewards')}
            message={t('admin.member.noRewardsMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}
