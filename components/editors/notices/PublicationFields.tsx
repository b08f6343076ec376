import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/shared';
import { formatTypedDate, isCalendarDate } from '@/lib/admin/periods';
import { isHttpsUrl, type NoticeValues } from '@/lib/editors/noticeValues';

import { EditorTimeField } from '../editorFields';
import FieldRow from '../FieldRow';
import type { EditorForm } from '../useEditorForm';

const SWITCHES = [
  { name: 'isFeatured', icon: 'home', tone: 'reward' },
  { name: 'hasPublicationTime', icon: 'calendar', tone: 'secondary' },
] as const;

export default function PublicationFields({ form }: { form: EditorForm<NoticeValues> }) {
  const { t } = useTranslation();
  const hasPublicationTime = useStore(form.store, ({ values }) => values.hasPublicationTime);

  function validateLink({ value }: { value: string }) {
    return value.trim() === '' || isHttpsUrl(value) ? undefined : t('editors.notices.invalidLink');
  }

  function validateDate({ value }: { value: string }) {
    return isCalendarDate(value) ? undefined : t('editors.notices.invalidDate');
  }

  return (
    <>
      <form.AppField name="linkUrl" validators={{ onSubmit: validateLink }}>
        {(field) => (
          <field.TextField
            label={t('admin.fields.linkUrl')}
            hint={t('editors.notices.linkHint')}
            placeholder="https://"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </form.AppField>
      <RowGroup>
        {SWITCHES.map(({ name, ...iconProps }) => (
          <form.AppField key={name} name={name}>
            {(field) => (
              <field.SwitchField
                {...iconProps}
                title={t(`editors.notices.switches.${name}.title`)}
                subtitle={t(`editors.notices.switches.${name}.hint`)}
              />
            )}
          </form.AppField>
        ))}
      </RowGroup>
      {hasPublicationTime && (
        <FieldRow>
          <form.AppField name="publicationDate" validators={{ onSubmit: validateDate }}>
            {(field) => (
              <field.TextField
                label={t('editors.notices.date')}
                placeholder="YYYY-MM-DD"
                inputMode="numeric"
                formatText={formatTypedDate}
              />
            )}
          </form.AppField>
          <EditorTimeField form={form} name="publicationTime" label={t('editors.notices.time')} />
        </FieldRow>
      )}
    </>
  );
}
