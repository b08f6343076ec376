import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, ScreenHeader } from '@/components/shared';
import CodeEntry from '@/components/signIn/CodeEntry';
import { useChangeIdentifier } from '@/hooks/account/useProfile';
import { usePreventBack } from '@/hooks/shared/usePreventBack';
import { canSubmitCode } from '@/lib/account/codes';
import { getStringDetail } from '@/lib/api/errors';
import { showToast } from '@/stores/toastStore';

import type { SentCodes } from './NewIdentifierStep';

interface IdentifierCodeStepProps {
  sentCodes: SentCodes;
  /** Receives null when the member goes back to enter another identifier. */
  onSentCodesChange: (sentCodes: SentCodes | null) => void;
}

/** Takes the current identifier's code, if one was sent, and then the new identifier's. */
export default function IdentifierCodeStep({
  sentCodes,
  onSentCodesChange,
}: IdentifierCodeStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const change = useChangeIdentifier();
  const [step, setStep] = useState<keyof SentCodes>(sentCodes.current ? 'current' : 'new');
  const [codes, setCodes] = useState({ current: '', new: '' });

  usePreventBack(change.isIdle || change.isError, () => onSentCodesChange(null));

  function submitCode(code: string) {
    if (step === 'current') return setStep('new');
    if (change.isPending) return;
    const proof = sentCodes.current && {
      currentIdentifier: sentCodes.current.identifier,
      currentCode: codes.current,
    };
    change.mutate(
      { identifier: sentCodes.new.identifier, code, ...proof },
      {
        onSuccess() {
          showToast(t('account.identifier.saved'));
          navigation.goBack();
        },
        onError(error) {
          if (getStringDetail(error, 'field') === 'currentCode') setStep('current');
        },
      },
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t(`account.identifier.step.${step}`)} />}
      className="pt-4"
      footer={
        <Button
          label={t('common.confirm')}
          isDisabled={!canSubmitCode(codes[step], change.error)}
          isLoading={change.isPending}
          onPress={() => submitCode(codes[step])}
        />
      }
    >
      <CodeEntry
        key={step}
        sentCode={sentCodes[step] ?? sentCodes.new}
        code={codes[step]}
        error={change.error}
        onChange={(code) => {
          setCodes({ ...codes, [step]: code });
          if (change.isError) change.reset();
        }}
        onComplete={submitCode}
        onResent={(sentCode) => onSentCodesChange({ ...sentCodes, [step]: sentCode })}
      />
    </Screen>
  );
}
