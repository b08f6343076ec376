import { type AnyFormApi, useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { InlineNotice, showSubmitError } from '@/components/shared';
import { useTemplateMutations } from '@/hooks/editors/useTemplateRecords';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { CouponTemplate } from '@/lib/api/editors';
import { REQUEST_LIMITS } from '@/lib/api/requestLimits';
import {
  createTemplateRequest,
  createTemplateValues,
  type TemplateValues,
} from '@/lib/editors/templateValues';

import { EditorNumberField, EditorTextField } from '../editorFields';
import FieldRow from '../FieldRow';
import RecordForm from '../RecordForm';
import { type EditorForm, useEditorForm } from '../useEditorForm';
import TemplateCard from './TemplateCard';

const LIMITS = REQUEST_LIMITS.CouponTemplateRequest;
const COUPON_KINDS = ['amount_off', 'free_drink'] as const;

interface TemplateFieldsProps {
  form: EditorForm<TemplateValues>;
  /** The stamp coupon is always a free drink, and belongs to no level. */
  isStampTemplate: boolean;
}

function TemplatePreview({ form, isStampTemplate }: TemplateFieldsProps) {
  const request = createTemplateRequest(useStore(form.store, ({ values }) => values));
  return (
    <TemplateCard
      template={{ ...request, level: request.level ?? null, isStampTemplate, archivedAt: null }}
    />
  );
}

function TermsFields({ form, isStampTemplate }: TemplateFieldsProps) {
  const { t } = useTranslation();
  const isFreeDrink = useStore(form.store, ({ values }) => values.kind === 'free_drink');
  const kinds = COUPON_KINDS.map((kind) => ({
    value: kind,
    label: t(`admin.kinds.${kind}`),
  }));
  const levels = [
    { value: 'none', label: t('editors.form.none') },
    { value: 'GOLD', label: 'GOLD' },
    { value: 'VIP', label: 'VIP' },
  ];
  return (
    <>
      {!isStampTemplate && (
        <form.AppField name="kind">
          {(field) => <field.ChoiceField label={t('admin.fields.kind')} options={kinds} />}
        </form.AppField>
      )}
      <FieldRow>
        <EditorNumberField
          form={form}
          name="value"
          label={t(isFreeDrink ? 'editors.templates.cap' : 'editors.templates.discount')}
          placeholder={isFreeDrink ? t('editors.templates.noCap') : undefined}
          suffix={t('editors.form.won')}
          limits={isFreeDrink ? LIMITS.value : { ...LIMITS.value, min: 1 }}
          isOptional={isFreeDrink}
        />
        <EditorNumberField
          form={form}
          name="validDayCount"
          label={t('editors.templates.validDays')}
          suffix={t('editors.templates.days')}
          limits={LIMITS.validDayCount}
        />
      </FieldRow>
      {!isStampTemplate && (
        <form.AppField name="level">
          {(field) => (
            <field.ChoiceField
              label={t('editors.templates.level')}
              hint={t('editors.templates.levelHint')}
              options={levels}
            />
          )}
        </form.AppField>
      )}
    </>
  );
}

export default function TemplateForm({ template }: { template: CouponTemplate | null }) {
  const { t } = useTranslation();
  const { getLocalizedText } = useFormatters();
  const { saveTemplate, archiveTemplate, restoreTemplate } = useTemplateMutations();
  const isStampTemplate = template?.isStampTemplate ?? false;

  function showError(formApi: AnyFormApi, error: unknown) {
    showSubmitError(formApi, error, { level: t('editors.templates.levelInUse') });
  }

  const form = useEditorForm({
    defaultValues: createTemplateValues(template),
    saveValues: (values) => saveTemplate({ id: template?.id, body: createTemplateRequest(values) }),
    showError,
  });
  return (
    <RecordForm
      form={form}
      resource="templates"
      record={template && { ...template, name: getLocalizedText(template, 'name') }}
      removeRecord={isStampTemplate ? undefined : archiveTemplate}
      restoreRecord={restoreTemplate}
      showError={showError}
    >
      <TemplatePreview form={form} isStampTemplate={isStampTemplate} />
      {isStampTemplate && (
        <InlineNotice tone="reward" message={t('editors.templates.stampNotice')} />
      )}
      <EditorTextField
        form={form}
        name="name"
        label={t('admin.fields.name')}
        limits={LIMITS.name}
      />
      <EditorTextField
        form={form}
        name="nameEn"
        label={t('admin.fields.nameEn')}
        limits={LIMITS.nameEn}
      />
      <TermsFields form={form} isStampTemplate={isStampTemplate} />
    </RecordForm>
  );
}
