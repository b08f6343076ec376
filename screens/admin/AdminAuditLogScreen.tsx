import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AuditEntryDetails from '@/components/admin/audit/AuditEntryDetails';
import AuditEntryRow from '@/components/admin/audit/AuditEntryRow';
import AuditFilterBar, { type AuditSelection } from '@/components/admin/audit/AuditFilterBar';
import AuditPeriodSheet from '@/components/admin/audit/AuditPeriodSheet';
import {
  BottomSheet,
  EmptyStateView,
  IconButton,
  PagedList,
  ScreenFrame,
  ScreenHeader,
} from '@/components/shared';
import { useAuditLog } from '@/hooks/admin/useReports';
import type { AuditEntry } from '@/lib/api/admin';
import type { RootScreenProps } from '@/types/navigation';

export default function AdminAuditLogScreen({ route }: RootScreenProps<'AdminAuditLog'>) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<AuditSelection>(route.params ?? {});
  const [openEntry, setOpenEntry] = useState<AuditEntry | null>(null);
  const [isPeriodOpen, setIsPeriodOpen] = useState(false);
  const { resource, period, actor, target } = selection;
  const entriesQuery = useAuditLog({
    resource,
    ...period,
    actorId: actor?.id,
    targetId: target?.id,
  });
  const isFiltered = Object.values(selection).some(Boolean);

  function applyEntryFilter(filter: AuditSelection) {
    setOpenEntry(null);
    setSelection(filter);
  }

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={t('admin.menu.rows.AdminAuditLog')}
          actions={
            <IconButton
              icon="calendar"
              label={t('admin.audit.choosePeriod')}
              onPress={() => setIsPeriodOpen(true)}
            />
          }
        />
      }
    >
      <PagedList
        query={entriesQuery}
        header={<AuditFilterBar selection={selection} onChange={setSelection} />}
        renderItem={(entry) => <AuditEntryRow entry={entry} onPress={() => setOpenEntry(entry)} />}
        empty={
          <EmptyStateView
            title={t('admin.audit.empty')}
            message={t('admin.audit.emptyMessage')}
            action={
              isFiltered
                ? { label: t('admin.audit.clearFilters'), onPress: () => setSelection({}) }
                : undefined
            }
          />
        }
      />
      <BottomSheet
        isOpen={openEntry !== null}
        onClose={() => setOpenEntry(null)}
        title={t('admin.audit.details')}
      >
        {openEntry && <AuditEntryDetails entry={openEntry} onFilter={applyEntryFilter} />}
      </BottomSheet>
      <AuditPeriodSheet
        isOpen={isPeriodOpen}
        onClose={() => setIsPeriodOpen(false)}
        onApply={(chosenPeriod) => setSelection({ ...selection, period: chosenPeriod })}
      />
    </ScreenFrame>
  );
}
