import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ErrorStateView,
  OfflineStateView,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonGroup,
} from '@/components/shared';
import { usePreventBackWhilePaying } from '@/hooks/app/useMoneyMutation';
import { useTopup } from '@/hooks/cards/useCardMutations';
import { useCheckout } from '@/hooks/orders/useCheckout';

import CheckoutFields from './CheckoutFields';
import CheckoutFooter from './CheckoutFooter';
import CheckoutSections from './CheckoutSections';
import type { CheckoutSheet } from './checkoutSheet';
import FarStoreDialog from './FarStoreDialog';
import OrderRefusalSheet from './OrderRefusalSheet';
import PaySourceSheets from './PaySourceSheets';
import ShortfallTopupSheet from './ShortfallTopupSheet';
import { useCheckoutForm } from './useCheckoutForm';

const SKELETON = (
  <SkeletonGroup>
    <Skeleton className="h-60 rounded-card" />
    <Skeleton className="h-36 rounded-card" />
    <Skeleton className="h-16 rounded-card" />
  </SkeletonGroup>
);

export default function CheckoutForm() {
  const { t } = useTranslation();
  const checkout = useCheckout();
  const topup = useTopup();
  const [openSheet, setOpenSheet] = useState<CheckoutSheet | null>(null);
  const { form, placement } = useCheckoutForm(checkout, () => setOpenSheet('farStore'));
  const { isOnline, loadError, isLoading, reload, quoteQuery } = checkout;
  const closeSheet = () => setOpenSheet(null);
  usePreventBackWhilePaying();

  function confirmStore() {
    closeSheet();
    void form.handleSubmit({ isStoreConfirmed: true });
  }

  function closeRefusal() {
    placement.reset();
    topup.reset();
  }

  function renderContent() {
    if (!isOnline)
      return <OfflineStateView message={t('orders.checkout.offline')} onRetry={reload} />;
    if (loadError) return <ErrorStateView error={loadError} onRetry={reload} />;
    if (isLoading) return SKELETON;
    return (
      <CheckoutSections checkout={checkout} onOpenSheet={setOpenSheet}>
        <CheckoutFields form={form} />
      </CheckoutSections>
    );
  }

  const footer = isOnline && !loadError && !isLoading && (
    <CheckoutFooter
      checkout={checkout}
      isPaying={placement.isPending}
      onTopup={() => setOpenSheet('topup')}
    >
      <form.SubmitButton
        label={t('orders.checkout.pay')}
        hasErrorSummary
        isLoading={placement.isPending || quoteQuery.isPlaceholderData}
      />
    </CheckoutFooter>
  );

  return (
    <form.AppForm>
      <Screen
        header={<ScreenHeader title={t('orders.checkout.title')} />}
        footer={footer}
        className="gap-3"
      >
        {renderContent()}
      </Screen>
      <PaySourceSheets checkout={checkout} openSheet={openSheet} onClose={closeSheet} />
      <ShortfallTopupSheet
        checkout={checkout}
        topup={topup}
        isOpen={openSheet === 'topup'}
        onClose={closeSheet}
      />
      <FarStoreDialog
        checkout={checkout}
        isOpen={openSheet === 'farStore'}
        onConfirm={confirmStore}
        onClose={closeSheet}
      />
      <OrderRefusalSheet
        error={placement.error ?? topup.error}
        expectedTotal={placement.variables?.expectedTotal}
        canTopUp={Boolean(checkout.quote?.topupAmount)}
        onPay={(expectedTotal) =>
          placement.variables && placement.mutate({ ...placement.variables, expectedTotal })
        }
        onOpenSheet={setOpenSheet}
        onClose={closeRefusal}
      />
    </form.AppForm>
  );
}
