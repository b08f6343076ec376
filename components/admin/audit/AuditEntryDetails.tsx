import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, ListRow, RowGroup } from '@/components/shared';
import { useAuditText } from '@/hooks/admin/useAuditText';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { ChangeText } from '@/lib/admin/auditText';
import type { AuditEntry } from '@/lib/api/admin';
import type { AdminRoutes } from '@/types/navigation/admin';

import SummaryBox from '../SummaryBox';

interface AuditEntryDetailsProps {
  entry: AuditEntry;
  onFilter: (filter: NonNullable<AdminRoutes['AdminAuditLog']>) => void;
}

function ChangeLine({ label, value, oldValue }: ChangeText) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={
        oldValue === null ? undefined : t('admin.audit.changed', { label, oldValue, value })
      }
      className="gap-0.5 py-2"
    >
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <View className="flex-row items-center gap-2">
        {oldValue !== null && (
          <>
            <AppText color="textMuted" className="shrink">
              {oldValue}
            </AppText>
            <Icon name="arrow-right" size={14} color="textMuted" />
          </>
        )}
        <AppText variant="bodyStrong" className="shrink">
          {value}
        </AppText>
      </View>
    </View>
  );
}

export default function AuditEntryDetails({ entry, onFilter }: AuditEntryDetailsProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { sentence, actorName, targetName, changes } = useAuditText(entry);
  const { actorId, targetId } = entry;
  return (
    <>
      <View>
        <AppText variant="heading3">{sentence}</AppText>
        <AppText
          variant="bodySmall"
          color="textMuted"
        >{`${actorName} · ${formatDateTime(entry.createdAt)}`}</AppText>
      </View>
      {changes.length > 0 && (
        <SummaryBox>
          {changes.map((change) => (
            <ChangeLine key={change.label} {...change} />
          ))}
        </SummaryBox>
      )}
      <RowGroup isPlain>
        <ListRow
          title={t('admin.audit.filterByActor', { name: actorName })}
          icon="user"
          onPress={() => onFilter({ actor: { id: actorId, name: actorName } })}
        />
        {targetId && (
          <ListRow
            title={t('admin.audit.filterByTarget')}
            icon="filter"
            onPress={() => onFilter({ target: { id: targetId, name: targetName } })}
          />
        )}
      </RowGroup>
    </>
  );
}
