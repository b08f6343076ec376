import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, CodeInput, FieldMessage } from '@/components/shared';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import { useCountdown } from '@/hooks/shared/useCountdown';
import { useSendCode } from '@/hooks/signIn/useSendCode';
import { formatIdentifier, getIdentifierKind } from '@/lib/account/identifiers';
import { formatCountdown } from '@/lib/format';
import { showToast } from '@/stores/toastStore';
import type { SentCode } from '@/types/navigation/signIn';

interface CodeEntryProps {
  sentCode: SentCode;
  code: string;
  error: unknown;
  onChange: (code: string) => void;
  onComplete: (code: string) => void;
  onResent: (sentCode: SentCode) => void;
}

/** Takes a one-time code, with its expiry countdown and a resend button. */
export default function CodeEntry(props: CodeEntryProps) {
  const { sentCode, code, error, onChange, onComplete, onResent } = props;
  const { identifier } = sentCode;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const sendCode = useSendCode();
  const secondsToExpiry = useCountdown(sentCode.expiresAt);
  const secondsToResend = useCountdown(sentCode.resendAt);
  const expiryMessage = secondsToExpiry === 0 ? t('account.code.expired') : undefined;

  async function resendCode() {
    try {
      onResent(await sendCode(identifier));
      onChange('');
      showToast(t('account.code.resent'));
    } catch (resendError) {
      showToast(getErrorMessage(resendError), 'error');
    }
  }

  return (
    <View>
      <AppText variant="heading1" role="heading">
        {t(`account.code.title.${getIdentifierKind(identifier)}`)}
      </AppText>
      <AppText color="textMuted" className="mb-6 mt-2">
        {t('account.code.sentTo', { identifier: formatIdentifier(identifier) })}
      </AppText>
      <CodeInput
        label={t('account.code.label')}
        value={code}
        hasError={Boolean(error)}
        onChange={onChange}
        onComplete={onComplete}
      />
      <View className="mb-6 mt-2.5 flex-row gap-3">
        <View className="flex-1">
          <FieldMessage error={expiryMessage ?? (error ? getErrorMessage(error) : undefined)} />
        </View>
        <AppText variant="bodySmallStrong" color="textMuted">
          {formatCountdown(secondsToExpiry)}
        </AppText>
      </View>
      <Button
        label={
          secondsToResend > 0
            ? t('account.code.resendIn', { seconds: secondsToResend })
            : t('account.code.resend')
        }
        icon="rotate-cw"
        variant="outline"
        size="pill"
        isDisabled={secondsToResend > 0}
        onPress={resendCode}
        className="self-start"
      />
    </View>
  );
}
