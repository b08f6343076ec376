import { useNavigation } from '@react-navigation/native';
import type { AnyFormApi } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { showSubmitError, useAppForm } from '@/components/shared';
import { showToast } from '@/stores/toastStore';

export type ShowFormError = (form: AnyFormApi, error: unknown) => void;

interface EditorFormOptions<Values> {
  defaultValues: Values;
  saveValues: (values: Values) => Promise<unknown>;
  showError?: ShowFormError;
}

/** A form that saves a record and goes back, or keeps its values and shows why it could not. */
export function useEditorForm<Values>({
  defaultValues,
  saveValues,
  showError = showSubmitError,
}: EditorFormOptions<Values>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useAppForm({
    defaultValues,
    onSubmit: async ({ value, formApi }) => {
      try {
        await saveValues(value);
        showToast(t('editors.form.saved'));
        if (navigation.isFocused()) navigation.goBack();
      } catch (error) {
        showError(formApi, error);
      }
    },
  });
}

export type EditorForm<Values> = ReturnType<typeof useEditorForm<Values>>;
