import type { AnyFieldApi, DeepKeys, DeepKeysOfType } from '@tanstack/react-form';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BoundNumberField, BoundTextField } from '@/components/shared/form/boundFields';
import { parseClockTime } from '@/lib/editors/clockTime';
import { countCharacters } from '@/lib/format';

import type { EditorForm } from './useEditorForm';

/** `name` must be the path of a value of type `Value` in the form. */
interface FieldReference<Values, Value> {
  form: EditorForm<Values>;
  name: NoInfer<DeepKeys<Values> & DeepKeysOfType<Values, Value>>;
}

/** A field's entry in `REQUEST_LIMITS`. */
interface Limits {
  min: number;
  max: number;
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
  /** In characters. A `min` of 0 makes the field optional. */
  limits: Limits;
}

export function EditorTextField<Values>({
  form,
  name,
  limits: { min, max },
  ...inputProps
}: EditorTextFieldProps<Values>) {
  const { t } = useTranslation();

  function validateText(value: string) {
    const length = countCharacters(value.trim());
    if (length < min) return t('admin.form.required');
    return length > max ? t('admin.form.tooLong', { characterLimit: max }) : undefined;
  }

  return (
    <ValidatedField form={form} name={name} validateValue={validateText}>
      <BoundTextField characterLimit={inputProps.multiline ? max : undefined} {...inputProps} />
    </ValidatedField>
  );
}

interface EditorNumberFieldProps<Values>
  extends FieldReference<Values, number | null>, ComponentProps<typeof BoundNumberField> {
  limits: Limits;
  isOptional?: boolean;
}

export function EditorNumberField<Values>({
  form,
  name,
  limits: { min, max },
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
