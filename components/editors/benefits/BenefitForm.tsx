import { useTranslation } from 'react-i18next';

import { useBenefitMutations } from '@/hooks/editors/useBenefitRecords';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { LEVELS } from '@/lib/account/levels';
import type { LevelBenefit, LevelBenefitRequest } from '@/lib/api/editors';
import { REQUEST_LIMITS } from '@/lib/api/requestLimits';

import { EditorTextField } from '../editorFields';
import RecordForm from '../RecordForm';
import { useEditorForm } from '../useEditorForm';

const LIMITS = REQUEST_LIMITS.LevelBenefitInput;
const NEW_BENEFIT: LevelBenefitRequest = { level: 'BASIC', text: '', textEn: '' };
const LEVEL_OPTIONS = LEVELS.map((level) => ({ value: level, label: level }));

export default function BenefitForm({ benefit }: { benefit: LevelBenefit | null }) {
  const { t } = useTranslation();
  const { getLocalizedText } = useFormatters();
  const { saveBenefit, deleteBenefit } = useBenefitMutations();
  const { level, text, textEn } = benefit ?? NEW_BENEFIT;
  const form = useEditorForm({
    defaultValues: { level, text, textEn },
    saveValues: (body) => saveBenefit({ id: benefit?.id, body }),
  });
  return (
    <RecordForm
      form={form}
      resource="benefits"
      record={benefit && { id: benefit.id, name: getLocalizedText(benefit, 'text') }}
      removeRecord={deleteBenefit}
    >
      <form.AppField name="level">
        {(field) => (
          <field.ChoiceField
            label={t('admin.fields.level')}
            hint={t('editors.benefits.levelHint')}
            options={LEVEL_OPTIONS}
          />
        )}
      </form.AppField>
      <EditorTextField
        form={form}
        name="text"
        label={t('admin.fields.text')}
        limits={LIMITS.text}
        multiline
      />
      <EditorTextField
        form={form}
        name="textEn"
        label={t('admin.fields.textEn')}
        limits={LIMITS.textEn}
        multiline
      />
    </RecordForm>
  );
}
