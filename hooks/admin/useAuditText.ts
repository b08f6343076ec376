import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/shared/useFormatters';
import { describeChanges } from '@/lib/admin/auditText';
import type { AuditEntry } from '@/lib/api/admin';

import { useMemberName } from './useMemberName';

export function useAuditText(entry: AuditEntry) {
  const { t } = useTranslation();
  const { language, getLocalizedText } = useFormatters();
  const getMemberName = useMemberName();
  const actorName = getMemberName(entry.actorNickname);
  // Only a member's name can be empty.
  const targetName = entry.target
    ? getMemberName(getLocalizedText(entry.target, 'name'))
    : t('admin.audit.deletedTarget');
  return {
    actorName,
    targetName,
    sentence: t(`admin.audit.actions.${entry.action}`, { target: targetName }),
    changes: describeChanges(entry, { t, language }),
  };
}
