import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, ScreenHeader } from '@/components/shared';
import CodeEntry from '@/components/signIn/CodeEntry';
import { useSignIn } from '@/hooks/signIn/useSignIn';
import { canSubmitCode } from '@/lib/account/codes';
import { hasErrorCode } from '@/lib/api/errors';
import type { RootScreenProps } from '@/types/navigation';

export default function VerifyCodeScreen({ route, navigation }: RootScreenProps<'VerifyCode'>) {
  const { identifier } = route.params;
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const signIn = useSignIn();

  function verifyCode(enteredCode: string) {
    if (signIn.isPending) return;
    const credentials = { identifier, code: enteredCode };
    signIn.mutate(credentials, {
      onError(error) {
        if (hasErrorCode(error, 'NICKNAME_REQUIRED')) navigation.navigate('SignUp', credentials);
      },
    });
  }

  return (
    <Screen
      header={<ScreenHeader />}
      className="pt-4"
      footer={
        <Button
          label={t('common.confirm')}
          isDisabled={!canSubmitCode(code, signIn.error)}
          isLoading={signIn.isPending}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <CodeEntry
        sentCode={route.params}
        code={code}
        error={hasErrorCode(signIn.error, 'NICKNAME_REQUIRED') ? null : signIn.error}
        onChange={(nextCode) => {
          setCode(nextCode);
          if (signIn.isError) signIn.reset();
        }}
        onComplete={verifyCode}
        onResent={navigation.setParams}
      />
    </Screen>
  );
}
