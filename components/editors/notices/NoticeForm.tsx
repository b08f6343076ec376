import { useTranslation } from 'react-i18next';

import { SectionHeader, showSubmitError } from '@/components/shared';
import { useNoticeMutations } from '@/hooks/editors/useNoticeRecords';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { AdminNotice } from '@/lib/api/editors';
import { REQUEST_LIMITS } from '@/lib/api/requestLimits';
import { createNoticeRequest, createNoticeValues } from '@/lib/editors/noticeValues';

import { EditorTextField } from '../editorFields';
import RecordForm from '../RecordForm';
import { useEditorForm } from '../useEditorForm';
import PublicationFields from './PublicationFields';

const TEXT_FIELDS = ['title', 'body', 'titleEn', 'bodyEn'] as const;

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
      {TEXT_FIELDS.map((name) => (
        <EditorTextField
          key={name}
          form={form}
          name={name}
          label={t(`admin.fields.${name}`)}
          limits={REQUEST_LIMITS.NoticeInput[name]}
          multiline={name.startsWith('body')}
        />
      ))}
      <SectionHeader title={t('editors.notices.publication')} />
      <PublicationFields form={form} />
    </RecordForm>
  );
}
