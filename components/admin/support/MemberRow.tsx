import { Avatar, ListRow } from '@/components/shared';
import { useIsCompactLayout } from '@/hooks/shared/useIsCompactLayout';
import { useMemberName } from '@/hooks/admin/useMemberName';
import type { Schema } from '@/lib/api/types';
import { formatPhoneNumber } from '@/lib/format';

import RoleTag from './RoleTag';

interface MemberRowProps {
  user: Schema<'User'>;
  storeName?: string | null;
  onPress?: () => void;
}

export default function MemberRow({ user, storeName, onPress }: MemberRowProps) {
  const name = useMemberName()(user.nickname);
  const hasRoomForIcon = !useIsCompactLayout();
  const contact = user.phone ? formatPhoneNumber(user.phone) : user.email;
  return (
    <ListRow
      title={name}
      subtitle={[contact, storeName].filter(Boolean).join('\n')}
      leading={hasRoomForIcon && <Avatar name={name} photoUrl={user.photoUrl} />}
      trailing={<RoleTag user={user} />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
