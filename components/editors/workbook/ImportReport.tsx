import { useTranslation } from 'react-i18next';

import FigureTiles from '@/components/admin/FigureTiles';
import {
  EmptyStateView,
  InlineNotice,
  ListRow,
  PagedList,
  RowGroup,
  Tag,
} from '@/components/shared';
import type { StoreImportReport } from '@/lib/api/editors';

const COUNT_NAMES = ['createCount', 'updateCount', 'unchangedCount'] as const;
const STORE_FIELDS = [
  'name',
  'region',
  'address',
  'phone',
  'lat',
  'lng',
  'hours',
  'hasDriveThru',
  'deliveryRadiusM',
  'cardExcluded',
  'open',
  'preparationSecondsPerUnit',
] as const;

type RowError = StoreImportReport['errors'][number];
type RowChange = StoreImportReport['changes'][number];

interface ImportReportProps {
  fileName: string;
  report: StoreImportReport;
  /** Compares the same file with the stores again. */
  onRefresh: () => Promise<unknown>;
}

function ErrorRow({ error: { rowNumber, column, code, value } }: { error: RowError }) {
  const { t } = useTranslation();
  const title = [t('editors.workbook.row', { rowNumber }), column].filter(Boolean).join(' · ');
  return (
    <ListRow
      icon="alert-circle"
      tone="danger"
      title={title}
      subtitle={t(`editors.workbook.errors.${code}`, { value })}
    />
  );
}

function ChangeRow({ change: { rowNumber, name, action, changedFields } }: { change: RowChange }) {
  const { t } = useTranslation();
  const fieldNames = STORE_FIELDS.filter((field) => changedFields.includes(field)).map((field) =>
    t(`admin.fields.${field}`),
  );
  return (
    <ListRow
      title={name}
      subtitle={[t('editors.workbook.row', { rowNumber }), ...fieldNames].join(' · ')}
      trailing={
        <Tag
          label={t(`editors.workbook.counts.${action}Count`)}
          tone={action === 'create' ? 'success' : 'secondary'}
        />
      }
    />
  );
}

function ReportSummary({ fileName, report }: Omit<ImportReportProps, 'onRefresh'>) {
  const { t } = useTranslation();
  const figures = COUNT_NAMES.map((name) => ({
    label: t(`editors.workbook.counts.${name}`),
    value: report[name],
    unit: t('editors.workbook.unit'),
  }));
  return (
    <>
      <RowGroup>
        <ListRow
          icon="file-text"
          tone="success"
          title={fileName}
          subtitle={t('editors.workbook.previewOnly')}
        />
      </RowGroup>
      {report.errors.length > 0 ? (
        <InlineNotice
          tone="danger"
          title={t('editors.workbook.errorCount', { count: report.errors.length })}
          message={t('editors.workbook.allOrNothing')}
        />
      ) : (
        <FigureTiles figures={figures} />
      )}
      {report.ignoredColumns.length > 0 && (
        <InlineNotice
          message={t('editors.workbook.ignoredColumns', {
            columns: report.ignoredColumns.join(', '),
          })}
        />
      )}
    </>
  );
}

/** Lists the errors of a workbook or, if it has none, the changes that importing it would make. */
export default function ImportReport({ fileName, report, onRefresh }: ImportReportProps) {
  const { t } = useTranslation();
  const rows: (RowError | RowChange)[] = report.errors.length > 0 ? report.errors : report.changes;
  return (
    <PagedList
      query={{
        data: rows.map((row, index) => ({ id: index, row })),
        error: null,
        refetch: onRefresh,
      }}
      header={<ReportSummary fileName={fileName} report={report} />}
      renderItem={({ row }) =>
        'code' in row ? <ErrorRow error={row} /> : <ChangeRow change={row} />
      }
      empty={
        <EmptyStateView
          icon="check"
          title={t('editors.workbook.noChanges')}
          message={t('editors.workbook.noChangesMessage')}
        />
      }
    />
  );
}
