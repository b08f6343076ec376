import type { AnyFieldApi, DeepKeys, DeepKeysOfType } from '@tanstack/react-form';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BoundNumberField, BoundTextField } from '@/components/shared/form/boundFields';
import { useRequiredTextField } from '@/hooks/admin/useRequiredTextField';
import { parseClockTime } from '@/lib/editors/clockTime';

import type { EditorForm } from './useEditorForm';

/** `name` must be the path of a value of type `Value` in the form. */
interface FieldReference<Values, Value> {
  form: EditorForm<Values>;
  name: NoInfer<DeepKeys<Values> & DeepKeysOfType<Values, Value>>;
}

type TextInputProps = ComponentProps<typeof BoundTextField>;

interface ValidatedFieldProps<Values, Value> {
  form: EditorForm<Values>;
  name: DeepKeys<Values>;
  validateValue: (value: Value) => string | undefined;
  children: ReactNode;
}

function ValidatedField<Values, Value>({
  form,
  name,
  validateValue,
  children,
}: ValidatedFieldProps<Values, Value>) {
  const onSubmit = ({ fieldApi }: { fieldApi: AnyFieldApi }) => validateValue(fieldApi.state.value);
  return (
    <form.AppField name={name} validators={{ onSubmit }}>
      {() => children}
    </form.AppField>
  );
}

interface EditorTextFieldProps<Values> extends FieldReference<Values, string>, TextInputProps {
  characterLimit: number;
  isOptional?: boolean;
}

export function EditorTextField<Values>({
  form,
  name,
  characterLimit,
  isOptional = false,
  ...inputProps
}: EditorTextFieldProps<Values>) {
  const { validators } = useRequiredTextField(inputProps.label, characterLimit);

  function validateText(value: string) {
    return isOptional && value.trim() === '' ? undefined : validators.onSubmit({ value });
  }

  return (
    <ValidatedField form={form} name={name} validateValue={validateText}>
      <BoundTextField
        characterLimit={inputProps.multiline ? characterLimit : undefined}
        {...inputProps}
      />
    </ValidatedField>
  );
}

interface EditorNumberFieldProps<Values>
  extends FieldReference<Values, number | null>, ComponentProps<typeof BoundNumberField> {
  min?: number;
  max: number;
  isOptional?: boolean;
}

export function EditorNumberField<Values>({
  form,
  name,
  min = 0,
  max,
  isOptional = false,
  ...inputProps
}: EditorNumberFieldProps<Values>) {
  const { t } = useTranslation();

  function validateNumber(value: number | null) {
    if (value === null) return isOptional ? undefined : t('editors.form.numberRequired');
    return value < min || value > max ? t('editors.form.outOfRange', { min, max }) : undefined;
  }

  return (
    <ValidatedField form={form} name={name} validateValue={validateNumber}>
      <BoundNumberField {...inputProps} />
    </ValidatedField>
  );
}

/** Holds the text as typed; `parseClockTime` reads it. */
export function EditorTimeField<Values>({
  form,
  name,
  ...inputProps
}: FieldReference<Values, string> & TextInputProps) {
  const { t } = useTranslation();

  function validateTime(value: string) {
    return parseClockTime(value) ? undefined : t('editors.form.invalidTime');
  }

  return (
    <ValidatedField form={form} name={name} validateValue={validateTime}>
      <BoundTextField inputMode="numeric" selectTextOnFocus {...inputProps} />
    </ValidatedField>
  );
}
