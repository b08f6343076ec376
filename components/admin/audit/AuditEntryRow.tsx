import { ListRow } from '@/components/shared';
import { AUDIT_RESOURCE_STYLES } from '@/constants/auditResources';
import { useAuditText } from '@/hooks/admin/useAuditText';
import { useIsCompactLayout } from '@/hooks/shared/useIsCompactLayout';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { ChangeText } from '@/lib/admin/auditText';
import type { AuditEntry } from '@/lib/api/admin';

const MAX_PREVIEW_CHANGE_COUNT = 2;
const MAX_PREVIEW_LENGTH = 48;

function summarizeChange({ label, value, oldValue }: ChangeText): string {
  const line = oldValue === null ? `${label}: ${value}` : `${label}: ${oldValue} → ${value}`;
  return line.length > MAX_PREVIEW_LENGTH ? label : line;
}

export default function AuditEntryRow({
  entry,
  onPress,
}: {
  entry: AuditEntry;
  onPress: () => void;
}) {
  const { formatDateTime } = useFormatters();
  const { sentence, actorName, changes } = useAuditText(entry);
  const hasRoomForIcon = !useIsCompactLayout();
  const style = AUDIT_RESOURCE_STYLES.find(({ resource }) =>
    entry.action.startsWith(`${resource}.`),
  );
  const previewLines =
    changes.length <= MAX_PREVIEW_CHANGE_COUNT ? changes.map(summarizeChange) : [];
  return (
    <ListRow
      title={sentence}
      subtitle={[...previewLines, `${actorName} · ${formatDateTime(entry.createdAt)}`].join('\n')}
      icon={hasRoomForIcon ? style?.icon : undefined}
      tone={style?.tone}
      onPress={onPress}
    />
  );
}
