import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  InlineNotice,
  Screen,
  ScreenHeader,
  showSubmitError,
  useAppForm,
} from '@/components/shared';
import ConsentField, { type Consent, REQUIRED_CONSENTS } from '@/components/signIn/ConsentField';
import { useNicknameField } from '@/hooks/account/useNicknameField';
import { useSignIn } from '@/hooks/signIn/useSignIn';
import { hasErrorCode } from '@/lib/api/errors';
import type { RootScreenProps } from '@/types/navigation';

const DEFAULT_VALUES: { nickname: string; consents: Consent[] } = { nickname: '', consents: [] };

export default function SignUpScreen({ route, navigation }: RootScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const nicknameField = useNicknameField();

  const form = useAppForm({
    defaultValues: DEFAULT_VALUES,
    async onSubmit({ value, formApi }) {
      const nickname = value.nickname.trim();
      try {
        await signIn.mutateAsync({ ...route.params, nickname, hasAcceptedTerms: true });
      } catch (error) {
        if (!hasErrorCode(error, 'INVALID_CODE')) showSubmitError(formApi, error);
      }
    },
  });

  function validateConsents({ value }: { value: Consent[] }) {
    return value.length < REQUIRED_CONSENTS.length
      ? t('account.signUp.consentRequired')
      : undefined;
  }

  return (
    <form.AppForm>
      <Screen
        header={<ScreenHeader />}
        className="gap-5 pt-4"
        footer={<form.SubmitButton label={t('account.signUp.submit')} hasErrorSummary />}
      >
        <View className="gap-2">
          <AppText variant="heading1" role="heading">
            {t('account.signUp.title')}
          </AppText>
          <AppText color="textMuted">{t('account.signUp.subtitle')}</AppText>
        </View>
        {hasErrorCode(signIn.error, 'INVALID_CODE') && (
          <InlineNotice
            tone="danger"
            message={t('account.code.expired')}
            action={{ label: t('account.code.resend'), onPress: navigation.goBack }}
          />
        )}
        <form.AppField name="nickname" validators={nicknameField.validators}>
          {(field) => <field.TextField {...nicknameField.inputProps} />}
        </form.AppField>
        <form.AppField name="consents" validators={{ onSubmit: validateConsents }}>
          {() => <ConsentField />}
        </form.AppField>
      </Screen>
      <form.LeaveGuard />
    </form.AppForm>
  );
}
