import type { AnyFormApi } from '@tanstack/react-form';

import { getInvalidFields } from '@/lib/api/errors';
import { i18n } from '@/lib/i18n';
import { translateError } from '@/lib/i18n/translateError';
import { showToast } from '@/stores/toastStore';

/** Shows a message under each named field, until that field is edited. */
export function setFieldErrors(form: AnyFormApi, messages: Record<string, string>): void {
  form.setErrorMap({ onSubmit: { fields: messages } });
}

/** The server writes `options.0.name` where the form writes `options[0].name`. */
function convertToFieldName(serverPath: string): string {
  return serverPath.replace(/\.(\d+)(?=\.|$)/g, '[$1]');
}

/**
 * Shows a failed submission: under each field that a 422 response names, or else in a toast.
 * `messages` gives a field a more exact text than the default.
 */
export function showSubmitError(
  form: AnyFormApi,
  error: unknown,
  messages: Record<string, string> = {},
): void {
  const fieldNames = getInvalidFields(error)
    .map(convertToFieldName)
    .filter((name) => form.getFieldMeta(name) !== undefined);
  if (fieldNames.length === 0) return showToast(translateError(i18n.t, error), 'error');

  const entries = fieldNames.map((name) => [name, messages[name] ?? i18n.t('common.invalidField')]);
  setFieldErrors(form, Object.fromEntries(entries));
}
