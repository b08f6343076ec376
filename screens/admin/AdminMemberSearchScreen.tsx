import { useTranslation } from 'react-i18next';

import SearchHeader from '@/components/admin/SearchHeader';
import MemberRow from '@/components/admin/support/MemberRow';
import SupportCardRow from '@/components/admin/support/SupportCardRow';
import { EmptyStateView, PagedList, ScreenFrame, SectionHeader } from '@/components/shared';
import { useMemberSearch } from '@/hooks/admin/useMembers';
import { useSearchText } from '@/hooks/admin/useSearchText';
import { useCardSearch } from '@/hooks/admin/useSupportCards';
import { findCardNumber } from '@/lib/admin/search';
import type { MemberSummary } from '@/lib/api/admin';
import type { RootScreenProps } from '@/types/navigation';

function CardResults({ cardNumber }: { cardNumber: string }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useCardSearch(cardNumber)}
      renderItem={({ card, owner }) => <SupportCardRow card={card} ownerName={owner?.nickname} />}
      empty={
        <EmptyStateView
          title={t('admin.search.noCard')}
          message={t('admin.search.noCardMessage')}
        />
      }
    />
  );
}

function MemberResults({
  query,
  onSelect,
}: {
  query: string;
  onSelect: (member: MemberSummary) => void;
}) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useMemberSearch(query)}
      header={query === '' && <SectionHeader title={t('admin.search.newest')} />}
      renderItem={(member) => <MemberRow user={member.user} onPress={() => onSelect(member)} />}
      empty={
        <EmptyStateView
          title={t('admin.search.noMember')}
          message={t('admin.search.noMemberMessage')}
        />
      }
    />
  );
}

export default function AdminMemberSearchScreen({
  route,
  navigation,
}: RootScreenProps<'AdminMemberSearch'>) {
  const { t } = useTranslation();
  const { query, searchBoxProps } = useSearchText();
  const purpose = route.params?.purpose;
  const cardNumber = purpose ? null : findCardNumber(query);

  function selectMember({ id, user }: MemberSummary) {
    if (purpose === 'role') navigation.replace('AdminRoleForm', { userId: id });
    else if (purpose === 'coupon')
      navigation.popTo('AdminCouponEventForm', { member: { id, name: user.nickname } });
    else navigation.navigate('AdminMemberDetail', { userId: id });
  }

  return (
    <ScreenFrame
      header={
        <SearchHeader
          {...searchBoxProps}
          title={t(purpose ? 'admin.search.choose' : 'admin.menu.rows.AdminMemberSearch')}
          placeholder={t(purpose ? 'admin.search.memberPlaceholder' : 'admin.search.placeholder')}
        />
      }
    >
      {cardNumber ? (
        <CardResults cardNumber={cardNumber} />
      ) : (
        <MemberResults query={query} onSelect={selectMember} />
      )}
    </ScreenFrame>
  );
}
