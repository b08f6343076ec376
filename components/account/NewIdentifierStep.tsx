import { useTranslation } from 'react-i18next';

import { AppText, Screen, ScreenHeader, setFieldErrors, useAppForm } from '@/components/shared';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import { useIdentifierField } from '@/hooks/signIn/useIdentifierField';
import type { SendCode } from '@/hooks/signIn/useSendCode';
import { formatIdentifier, type IdentifierKind, parseIdentifier } from '@/lib/account/identifiers';
import type { SentCode } from '@/types/navigation/signIn';

export interface SentCodes {
  new: SentCode;
  /** Replacing an identifier also takes a code sent to one that the account has now. */
  current?: SentCode;
}

interface NewIdentifierStepProps {
  kind: IdentifierKind;
  sendCode: SendCode;
  onCodesSent: (sentCodes: SentCodes) => void;
}

export default function NewIdentifierStep({ kind, sendCode, onCodesSent }: NewIdentifierStepProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const user = useCurrentUser();
  const { inputProps, validators } = useIdentifierField(kind);
  const replacedIdentifier = formatIdentifier(user[kind] ?? '');
  const currentIdentifiers = [user.phone, user.email]
    .filter((value) => value !== null)
    .map(formatIdentifier);
  const mode = replacedIdentifier ? 'change' : 'add';

  async function sendCodes(identifier: string, currentIdentifier: string): Promise<SentCodes> {
    const current = currentIdentifier ? await sendCode(currentIdentifier) : undefined;
    return { current, new: await sendCode(identifier) };
  }

  const form = useAppForm({
    defaultValues: { identifier: '', currentIdentifier: replacedIdentifier },
    canSubmitWhenInvalid: true,
    async onSubmit({ value, formApi }) {
      const identifier = parseIdentifier(kind, value.identifier) ?? value.identifier;
      if (identifier === replacedIdentifier) {
        return setFieldErrors(formApi, { identifier: t('account.identifier.unchanged') });
      }
      await sendCodes(identifier, value.currentIdentifier).then(onCodesSent, (error) =>
        setFieldErrors(formApi, { identifier: getErrorMessage(error) }),
      );
    },
  });

  return (
    <form.AppForm>
      <Screen
        header={<ScreenHeader title={t(`account.identifier.${kind}.${mode}`)} />}
        className="gap-5"
        footer={<form.SubmitButton label={t('account.signIn.requestCode')} />}
      >
        <AppText color="textMuted">{t(`account.identifier.${mode}Hint`)}</AppText>
        <form.AppField name="identifier" validators={validators}>
          {(field) => (
            <field.TextField
              {...inputProps}
              label={t(`account.identifier.${kind}.new`)}
              autoFocus
              enterKeyHint="send"
              onSubmitEditing={() => form.handleSubmit()}
            />
          )}
        </form.AppField>
        {mode === 'change' && (
          <form.AppField name="currentIdentifier">
            {(field) => (
              <field.SelectField
                label={t('account.identifier.verifyWith')}
                options={currentIdentifiers.map((value) => ({ value, label: value }))}
              />
            )}
          </form.AppField>
        )}
      </Screen>
      <form.LeaveGuard />
    </form.AppForm>
  );
}
