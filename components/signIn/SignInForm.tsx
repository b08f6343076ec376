import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl, setFieldErrors, useAppForm } from '@/components/shared';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import { useIdentifierField } from '@/hooks/signIn/useIdentifierField';
import { useSendCode } from '@/hooks/signIn/useSendCode';
import { type IdentifierKind, parseIdentifier } from '@/lib/account/identifiers';

const KINDS = ['phone', 'email'] as const;

export default function SignInForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const sendCode = useSendCode();
  const [kind, setKind] = useState<IdentifierKind>('phone');
  const { inputProps, validators } = useIdentifierField(kind);

  const form = useAppForm({
    defaultValues: { phone: '', email: '' },
    // A refusal by the server, such as a rate limit, must not block sending the same text again.
    canSubmitWhenInvalid: true,
    async onSubmit({ value, formApi }) {
      const identifier = parseIdentifier(kind, value[kind]) ?? value[kind];
      try {
        navigation.navigate('VerifyCode', await sendCode(identifier));
      } catch (error) {
        setFieldErrors(formApi, { [kind]: getErrorMessage(error) });
      }
    },
  });

  return (
    <form.AppForm>
      <SegmentedControl
        accessibilityLabel={t('account.signIn.method')}
        options={KINDS.map((value) => ({ value, label: t(`account.identifier.${value}.label`) }))}
        value={kind}
        onChange={(nextKind) => {
          form.reset(form.store.state.values, { keepDefaultValues: true });
          setKind(nextKind);
        }}
      />
      <form.AppField key={kind} name={kind} validators={validators}>
        {(field) => (
          <field.TextField
            {...inputProps}
            isLabelHidden
            enterKeyHint="send"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      <form.SubmitButton label={t('account.signIn.requestCode')} />
    </form.AppForm>
  );
}
