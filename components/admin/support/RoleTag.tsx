import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/shared';
import type { Schema } from '@/lib/api/types';

/** Draws nothing for a plain, active member. */
export default function RoleTag({ user: { role, status } }: { user: Schema<'User'> }) {
  const { t } = useTranslation();
  if (status !== 'active')
    return <Tag label={t(`admin.member.statuses.${status}`)} tone="danger" />;
  if (role === 'member') return null;
  return (
    <Tag label={t(`admin.roles.${role}`)} tone={role === 'operator' ? 'primary' : 'secondary'} />
  );
}
