import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Avatar, Divider, KeyValueRow, SurfaceCard, Tag } from '@/components/shared';
import { useMemberName } from '@/hooks/admin/useMemberName';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { MemberDetail } from '@/lib/api/admin';
import { formatPhoneNumber } from '@/lib/format';

import RoleTag from './RoleTag';

export default function MemberProfileCard({ member }: { member: MemberDetail }) {
  const { t } = useTranslation();
  const { formatFullDate, formatWon } = useFormatters();
  const { user, storeName, totalBalance } = member;
  const name = useMemberName()(user.nickname);
  return (
    <SurfaceCard>
      <View className="flex-row items-center gap-3.5">
        <Avatar name={name} photoUrl={user.photoUrl} size={56} />
        <View className="flex-1 gap-1">
          <AppText variant="heading2">{name}</AppText>
          <View className="flex-row flex-wrap gap-1.5">
            <Tag label={user.level} tone="reward" />
            <RoleTag user={user} />
          </View>
        </View>
      </View>
      <Divider className="mb-2 mt-4" />
      {user.phone && (
        <KeyValueRow label={t('admin.member.phone')} value={formatPhoneNumber(user.phone)} />
      )}
      {user.email && <KeyValueRow label={t('admin.member.email')} value={user.email} />}
      {storeName && <KeyValueRow label={t('admin.store.label')} value={storeName} />}
      <KeyValueRow label={t('admin.member.joined')} value={formatFullDate(user.createdAt)} />
      <KeyValueRow label={t('admin.member.totalBalance')} value={formatWon(totalBalance)} />
    </SurfaceCard>
  );
}
