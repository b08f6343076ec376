import { useNavigation } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import AutoTopupFields, { getAutoTopupValues } from '@/components/cards/AutoTopupFields';
import PaymentMethodGate from '@/components/cards/PaymentMethodGate';
import PaymentMethodPicker from '@/components/cards/PaymentMethodPicker';
import {
  CardThumbnail,
  EmptyStateView,
  FieldGroup,
  InlineNotice,
  NetworkStatusBanner,
  QueryScreen,
  RowGroup,
  Screen,
  ScreenHeader,
  showSubmitError,
  useAppForm,
} from '@/components/shared';
import { useIsOnline } from '@/hooks/app/useConnection';
import { useSaveAutoTopup } from '@/hooks/cards/useCardMutations';
import { useCardName } from '@/hooks/cards/useCardName';
import { useCard } from '@/hooks/cards/useCards';
import { usePaymentMethodChoice } from '@/hooks/cards/usePaymentMethods';
import type { CardDetail } from '@/lib/api/cards';
import { showToast } from '@/stores/toastStore';
import type { RootScreenProps } from '@/types/navigation';

function useAutoTopupForm(card: CardDetail) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveAutoTopup = useSaveAutoTopup(card.id);
  const choice = usePaymentMethodChoice(card.autoTopup?.paymentMethodId);
  const form = useAppForm({
    defaultValues: getAutoTopupValues(card.autoTopup),
    async onSubmit({ value, formApi }) {
      if (!choice.paymentMethod) return;
      try {
        await saveAutoTopup.mutateAsync({ ...value, paymentMethodId: choice.paymentMethod.id });
        showToast(value.enabled ? t('cards.autoTopup.saved') : t('cards.autoTopup.turnedOff'));
        navigation.goBack();
      } catch (error) {
        showSubmitError(formApi, error);
      }
    },
  });
  return { form, choice };
}

function AutoTopupForm({ card }: { card: CardDetail }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getCardName = useCardName();
  const { form, choice } = useAutoTopupForm(card);
  const isEnabled = useStore(form.store, (state) => state.values.enabled);
  const isTurningOn = isEnabled && !card.autoTopup?.enabled;
  const failCount = card.autoTopup?.failCount ?? 0;
  return (
    <form.AppForm>
      <Screen
        header={<ScreenHeader title={t('cards.autoTopup.title')} />}
        className="gap-4"
        footer={
          <PaymentMethodGate choice={choice}>
            <form.SubmitButton
              label={isTurningOn ? t('cards.autoTopup.turnOn') : t('common.save')}
            />
          </PaymentMethodGate>
        }
      >
        {!isOnline && <NetworkStatusBanner />}
        <RowGroup>
          <form.AppField name="enabled">
            {(field) => (
              <field.SwitchField
                title={t('cards.autoTopup.enable')}
                subtitle={getCardName(card)}
                leading={<CardThumbnail design={card.design} />}
              />
            )}
          </form.AppField>
        </RowGroup>
        {failCount > 0 && (
          <InlineNotice
            tone="danger"
            message={t('cards.autoTopup.failures', { count: failCount })}
          />
        )}
        {isEnabled ? (
          <>
            <AutoTopupFields form={form} savedSetting={card.autoTopup} />
            <FieldGroup label={t('cards.paymentMethods.label')}>
              <PaymentMethodPicker choice={choice} />
            </FieldGroup>
            <InlineNotice message={t('cards.autoTopup.rules')} />
          </>
        ) : (
          <EmptyStateView
            icon="repeat"
            title={t('cards.autoTopup.off')}
            message={t('cards.autoTopup.offMessage')}
          />
        )}
      </Screen>
      <form.LeaveGuard />
    </form.AppForm>
  );
}

export default function AutoTopupScreen({ route }: RootScreenProps<'AutoTopup'>) {
  const { t } = useTranslation();
  const cardQuery = useCard(route.params.cardId);
  return (
    <QueryScreen title={t('cards.autoTopup.title')} query={cardQuery}>
      {(card) => <AutoTopupForm card={card} />}
    </QueryScreen>
  );
}
