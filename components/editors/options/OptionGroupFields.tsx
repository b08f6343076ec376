import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/shared';
import { REQUEST_LIMITS } from '@/lib/api/requestLimits';
import { hasInvalidCondition, OPTION_CONTROLS } from '@/lib/editors/optionGroups';
import type { OptionGroupValues } from '@/types/optionValues';

import { EditorTextField } from '../editorFields';
import FieldRow from '../FieldRow';
import type { EditorForm } from '../useEditorForm';
import ChoiceList from './ChoiceList';
import ConditionField from './ConditionField';

const LIMITS = REQUEST_LIMITS.OptionGroupRequest;

interface OptionGroupFieldsProps {
  form: EditorForm<OptionGroupValues>;
  groups: OptionGroupValues[];
  groupId: string;
}

export default function OptionGroupFields({ form, groups, groupId }: OptionGroupFieldsProps) {
  const { t } = useTranslation();
  const controls = OPTION_CONTROLS.map((control) => ({
    value: control,
    label: t(`editors.options.controls.${control}.title`),
    description: t(`editors.options.controls.${control}.example`),
  }));

  function validateCondition({ value: condition }: { value: OptionGroupValues['condition'] }) {
    const isInvalid = hasInvalidCondition(groups, { id: groupId, condition });
    return isInvalid ? t('editors.options.invalidCondition') : undefined;
  }

  return (
    <>
      <FieldRow>
        <EditorTextField
          form={form}
          name="name"
          label={t('editors.options.name')}
          limits={LIMITS.name}
        />
        <EditorTextField
          form={form}
          name="nameEn"
          label={t('editors.options.nameEn')}
          limits={LIMITS.nameEn}
        />
      </FieldRow>
      <form.AppField name="control">
        {(field) => <field.ChoiceField label={t('editors.options.control')} options={controls} />}
      </form.AppField>
      <form.AppField name="condition" validators={{ onSubmit: validateCondition }}>
        {() => <ConditionField groups={groups} groupId={groupId} />}
      </form.AppField>
      <SectionHeader title={t('editors.options.choices')} />
      <ChoiceList form={form} />
    </>
  );
}
