import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LabeledRowGroup, ListRow } from '@/components/shared';
import { useMemberName } from '@/hooks/admin/useMemberName';
import type { MemberDetail } from '@/lib/api/admin';

export default function MemberHistoryLinks({ user }: Pick<MemberDetail, 'user'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = user.id;
  const reference = { id: userId, name: useMemberName()(user.nickname) };
  return (
    <LabeledRowGroup label={t('admin.member.history')}>
      <ListRow
        title={t('admin.member.orders')}
        icon="coffee"
        onPress={() => navigation.navigate('AdminMemberOrders', { userId })}
      />
      <ListRow
        title={t('admin.member.rewards')}
        icon="award"
        onPress={() => navigation.navigate('AdminMemberRewards', { userId })}
      />
      <ListRow
        title={t('admin.member.accountChanges')}
        icon="file-text"
        onPress={() => navigation.navigate('AdminAuditLog', { target: reference })}
      />
      {user.role !== 'member' && (
        <ListRow
          title={t('admin.member.ownActions')}
          icon="clipboard"
          onPress={() => navigation.navigate('AdminAuditLog', { actor: reference })}
        />
      )}
    </LabeledRowGroup>
  );
}
