import { useTranslation } from 'react-i18next';

import { SectionHeader, showSubmitError } from '@/components/shared';
import { useNoticeMutations } from '@/hooks/editors/useNoticeRecords';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { AdminNotice } from '@/lib/api/editors';
import { createNoticeRequest, createNoticeValues } from '@/lib/editors/noticeValues';

import { EditorTextField } from '../editorFields';
import RecordForm from '../RecordForm';
import { useEditorForm } from '../useEditorForm';
import PublicationFields from './PublicationFields';

const TEXT_FIELDS = [
  { name: 'title', characterLimit: 100 },
  { name: 'body', characterLimit: 5_000, multiline: true },
  { name: 'titleEn', characterLimit: 100 },
  { name: 'bodyEn', characterLimit: 5_000, multiline: true },
] as const;

export default function NoticeForm({ notice }: { notice: AdminNotice | null }) {
  const { t } = useTranslation();
  const { getLocalizedText } = useFormatters();
  const { saveNotice, deleteNotice } = useNoticeMutations();
  const form = useEditorForm({
    defaultValues: createNoticeValues(notice),
    saveValues: (values) =>
      saveNotice({ id: notice?.id, body: createNoticeRequest(values, notice) }),
    showError: (formApi, error) =>
      showSubmitError(formApi, error, { linkUrl: t('editors.notices.invalidLink') }),
  });
  return (
    <RecordForm
      form={form}
      resource="notices"
      record={notice && { id: notice.id, name: getLocalizedText(notice, 'title') }}
      removeRecord={deleteNotice}
    >
      {TEXT_FIELDS.map((field) => (
        <EditorTextField
          key={field.name}
          form={form}
          label={t(`admin.audit.fields.${field.name}`)}
          {...field}
        />
      ))}
      <SectionHeader title={t('editors.notices.publication')} />
      <PublicationFields form={form} />
    </RecordForm>
  );
}
