import { useTranslation } from 'react-i18next';

import FigureTiles from '@/components/admin/FigureTiles';
import MemberActions from '@/components/admin/support/MemberActions';
import MemberHistoryLinks from '@/components/admin/support/MemberHistoryLinks';
import MemberProfileCard from '@/components/admin/support/MemberProfileCard';
import SupportCardRow from '@/components/admin/support/SupportCardRow';
import {
  LabeledRowGroup,
  ListRow,
  QueryView,
  Screen,
  ScreenHeader,
  Skeleton,
} from '@/components/shared';
import { STAMPS_PER_COUPON } from '@/constants/rewards';
import { useMemberDetail } from '@/hooks/admin/useMembers';
import type { MemberDetail } from '@/lib/api/admin';
import type { RootScreenProps } from '@/types/navigation';

function MemberSections({ member }: { member: MemberDetail }) {
  const { t } = useTranslation();
  const { user, cards, activeCouponCount } = member;
  return (
    <>
      <MemberProfileCard member={member} />
      <FigureTiles
        figures={[
          { label: t('admin.member.tam'), value: user.tamTotal, unit: t('admin.units.tam') },
          {
            label: t('admin.member.stamps'),
            value: user.stampCount,
            unit: `/${STAMPS_PER_COUPON}`,
          },
          {
            label: t('admin.member.coupons'),
            value: activeCouponCount,
            unit: t('admin.units.coupons'),
          },
        ]}
      />
      <LabeledRowGroup label={t('admin.member.cards')}>
        {cards.map((card) => (
          <SupportCardRow key={card.id} card={card} />
        ))}
        {cards.length === 0 && (
          <ListRow title={t('admin.member.noCards')} titleColor="textMuted" icon="credit-card" />
        )}
      </LabeledRowGroup>
      <MemberActions user={user} />
      <MemberHistoryLinks user={user} />
    </>
  );
}

export default function AdminMemberDetailScreen({ route }: RootScreenProps<'AdminMemberDetail'>) {
  const { t } = useTranslation();
  const memberQuery = useMemberDetail(route.params.userId);
  return (
    <Screen
      header={<ScreenHeader title={t('admin.member.title')} />}
      onRefresh={memberQuery.refetch}
    >
      <QueryView query={memberQuery} skeleton={<Skeleton className="h-60 rounded-card" />}>
        {(member) => <MemberSections member={member} />}
      </QueryView>
    </Screen>
  );
}
