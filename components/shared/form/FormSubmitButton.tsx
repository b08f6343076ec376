import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import Button, { type ButtonProps } from '../Button';
import FieldMessage from '../FieldMessage';
import { useFormContext } from './formContexts';

interface FormSubmitButtonProps extends Omit<ButtonProps, 'onPress'> {
  /** For a long form: says above the button that a field, perhaps out of view, is invalid. */
  hasErrorSummary?: boolean;
}

/** It stays enabled on an invalid form, so that a press shows what is wrong. */
export default function FormSubmitButton({
  hasErrorSummary = false,
  isLoading = false,
  ...buttonProps
}: FormSubmitButtonProps) {
  const { t } = useTranslation();
  const form = useFormContext();
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  const isRejected = useStore(
    form.store,
    (state) => state.submissionAttempts > 0 && !state.isFieldsValid,
  );

  function submitForm() {
    Keyboard.dismiss();
    return form.handleSubmit();
  }

  return (
    <>
      {hasErrorSummary && isRejected && <FieldMessage error={t('common.invalidForm')} />}
      <Button {...buttonProps} isLoading={isLoading || isSubmitting} onPress={submitForm} />
    </>
  );
}
