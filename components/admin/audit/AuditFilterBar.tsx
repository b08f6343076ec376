import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, FilterPillBar } from '@/components/shared';
import { AUDIT_RESOURCE_STYLES } from '@/constants/auditResources';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { AuditResource } from '@/lib/admin/auditText';
import type { Period } from '@/lib/admin/periods';
import type { NamedReference } from '@/types/navigation/admin';

export interface AuditSelection {
  resource?: AuditResource;
  period?: Period;
  actor?: NamedReference;
  target?: NamedReference;
}

interface AuditFilterBarProps {
  selection: AuditSelection;
  onChange: (selection: AuditSelection) => void;
}

export default function AuditFilterBar({ selection, onChange }: AuditFilterBarProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { period, actor, target } = selection;
  const chips = Object.entries({
    period: period && `${formatDate(period.startDate)} – ${formatDate(period.endDate)}`,
    actor: actor && t('admin.audit.actorChip', { name: actor.name }),
    target: target && t('admin.audit.targetChip', { name: target.name }),
  }).flatMap(([name, label]) => (label ? [{ name, label }] : []));
  const resources = ['all' as const, ...AUDIT_RESOURCE_STYLES.map(({ resource }) => resource)];
  return (
    <>
      <FilterPillBar
        accessibilityLabel={t('admin.audit.subject')}
        options={resources.map((value) => ({ value, label: t(`admin.audit.resources.${value}`) }))}
        value={selection.resource ?? 'all'}
        onChange={(value) =>
          onChange({ ...selection, resource: value === 'all' ? undefined : value })
        }
      />
      {chips.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {chips.map(({ name, label }) => (
            <Button
              key={name}
              label={label}
              accessibilityLabel={t('admin.audit.removeFilter', { label })}
              variant="soft"
              size="pill"
              trailingIcon="x"
              onPress={() => onChange({ ...selection, [name]: undefined })}
              className="max-w-full"
            />
          ))}
        </View>
      )}
    </>
  );
}
