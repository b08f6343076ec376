import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import RequestDialog from '@/components/admin/RequestDialog';
import {
  IconButton,
  InlineNotice,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  showSubmitError,
} from '@/components/shared';
import { showToast } from '@/stores/toastStore';

import { RESOURCES, type ResourceName } from './resources';
import type { EditorForm, ShowFormError } from './useEditorForm';

const REMOVAL_ICONS = { archive: 'archive', delete: 'trash-2' } as const;

interface SavedRecord {
  id: string;
  name: string;
  archivedAt?: string | null;
}

interface RecordFormProps<Values> {
  form: EditorForm<Values>;
  resource: ResourceName;
  /** Null for a new record. */
  record: SavedRecord | null;
  /** Archives or deletes the record. Omitted for a record that must stay. */
  removeRecord?: (id: string) => Promise<unknown>;
  restoreRecord?: (id: string) => Promise<unknown>;
  showError?: ShowFormError;
  children: ReactNode;
}

interface RemovalButtonProps {
  resource: ResourceName;
  record: SavedRecord;
  removeRecord: (id: string) => Promise<unknown>;
}

function RemovalButton({ resource, record, removeRecord }: RemovalButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { listRoute, removal } = RESOURCES[resource];
  const icon = REMOVAL_ICONS[removal];
  const label = t(`editors.${removal}.confirm`);
  return (
    <>
      <IconButton icon={icon} label={label} onPress={() => setIsDialogOpen(true)} />
      <RequestDialog
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        icon={icon}
        isDestructive
        title={t(`editors.${resource}.removalTitle`)}
        message={t(`editors.${resource}.removalMessage`)}
        confirmLabel={label}
        successMessage={t(`editors.${removal}.done`)}
        sendRequest={() => removeRecord(record.id)}
        onSuccess={() => navigation.dispatch(StackActions.popTo(listRoute))}
      />
    </>
  );
}

function HistoryLink({ record: { id, name } }: { record: SavedRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup className="mt-2.5">
      <ListRow
        icon="clock"
        tone="neutral"
        title={t('editors.form.history')}
        onPress={() => navigation.navigate('AdminAuditLog', { target: { id, name } })}
      />
    </RowGroup>
  );
}

/** The form screen of an editor: save, archive or delete, restore, history and the leave guard. */
export default function RecordForm<Values>({
  form,
  resource,
  record,
  removeRecord,
  restoreRecord,
  showError = showSubmitError,
  children,
}: RecordFormProps<Values>) {
  const { t } = useTranslation();

  async function handleRestore() {
    if (!record || !restoreRecord) return;
    try {
      await restoreRecord(record.id);
      showToast(t('editors.restore.done'));
    } catch (error) {
      showError(form, error);
    }
  }

  const removalButton = record && removeRecord && !record.archivedAt && (
    <RemovalButton resource={resource} record={record} removeRecord={removeRecord} />
  );
  return (
    <form.AppForm>
      <Screen
        header={
          <ScreenHeader
            title={t(`editors.${resource}.${record ? 'edit' : 'create'}`)}
            actions={removalButton}
          />
        }
        footer={<form.SubmitButton label={t('common.save')} hasErrorSummary />}
      >
        {record?.archivedAt && (
          <InlineNotice
            icon="archive"
            message={t('editors.restore.notice')}
            action={{ label: t('editors.restore.confirm'), onPress: handleRestore }}
          />
        )}
        {children}
        {record && <HistoryLink record={record} />}
      </Screen>
      <form.LeaveGuard />
    </form.AppForm>
  );
}
