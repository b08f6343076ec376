import { useStore } from '@tanstack/react-form';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import CardNumberPreview from '@/components/cards/CardNumberPreview';
import {
  Icon,
  NetworkStatusBanner,
  Screen,
  ScreenHeader,
  setFieldErrors,
  showSubmitError,
  useAppForm,
} from '@/components/shared';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { useIsOnline } from '@/hooks/app/useConnection';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import { useRegisterCard } from '@/hooks/cards/useCardMutations';
import { useCardNicknameField } from '@/hooks/cards/useCardValidators';
import { useShowCardResult } from '@/hooks/cards/useShowCardResult';
import { hasErrorCode } from '@/lib/api/errors';
import { CARD_NUMBER_LENGTH, isCardNumberValid, PIN_LENGTH } from '@/lib/cards/cardNumbers';
import { extractDigits, formatCardNumber } from '@/lib/format';

function useRegistrationForm() {
  const registration = useRegisterCard();
  const showResult = useShowCardResult();
  const getErrorMessage = useErrorMessage();
  return useAppForm({
    defaultValues: { number: '', pin: '', nickname: '' },
    // A refusal that is shown under one field can be fixed in another, or by waiting.
    canSubmitWhenInvalid: true,
    async onSubmit({ value, formApi }) {
      try {
        showResult('registration', await registration.mutateAsync(value));
      } catch (error) {
        if (hasErrorCode(error, 'INVALID_CARD_PIN')) {
          setFieldErrors(formApi, { pin: getErrorMessage(error) });
        } else if (hasErrorCode(error, 'CARD_ALREADY_REGISTERED', 'BALANCE_LIMIT_EXCEEDED')) {
          setFieldErrors(formApi, { number: getErrorMessage(error) });
        } else {
          showSubmitError(formApi, error);
        }
      }
    },
  });
}

export default function RegisterCardScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useRegistrationForm();
  const nicknameField = useCardNicknameField();
  const pinInput = useRef<TextInput>(null);
  const number = useStore(form.store, (state) => state.values.number);

  function validateNumber({ value }: { value: string }) {
    if (extractDigits(value).length !== CARD_NUMBER_LENGTH) {
      return t('cards.register.numberIncomplete');
    }
    if (!isCardNumberValid(value)) return t('cards.register.numberMistyped');
  }

  function validatePin({ value }: { value: string }) {
    if (value.length !== PIN_LENGTH) return t('cards.register.pinIncomplete');
  }

  /** The numeric keypad has no "next" key. */
  function focusPinAfterNumber({ value }: { value: string }) {
    if (isCardNumberValid(value)) pinInput.current?.focus();
  }

  return (
    <form.AppForm>
      <Screen
        header={<ScreenHeader title={t('cards.register.title')} />}
        footer={<form.SubmitButton label={t('cards.register.submit')} />}
      >
        {!isOnline && <NetworkStatusBanner />}
        <CardNumberPreview number={number} />
        <form.AppField
          name="number"
          validators={{ onSubmit: validateNumber }}
          listeners={{ onChange: focusPinAfterNumber }}
        >
          {(field) => (
            <field.TextField
              label={t('cards.register.number')}
              placeholder="0000 0000 0000 0000"
              inputMode="numeric"
              autoComplete="off"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              formatText={formatCardNumber}
              trailing={
                isCardNumberValid(number) && <Icon name="check-circle" size={20} color="success" />
              }
            />
          )}
        </form.AppField>
        <form.AppField name="pin" validators={{ onSubmit: validatePin }}>
          {(field) => (
            <field.TextField
              ref={pinInput}
              label={t('cards.register.pin')}
              hint={t('cards.register.pinHint')}
              inputMode="numeric"
              autoComplete="off"
              isSecret
              formatText={extractDigits}
            />
          )}
        </form.AppField>
        <form.AppField name="nickname" validators={nicknameField.validators}>
          {(field) => <field.TextField {...nicknameField.inputProps} />}
        </form.AppField>
      </Screen>
      <form.LeaveGuard />
    </form.AppForm>
  );
}
