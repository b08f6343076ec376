import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { OfflineStateView, QueryView, Screen } from '@/components/shared';
import { useIsOnline } from '@/hooks/app/useConnection';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import { type OrderDraft, useOrderSetup } from '@/hooks/catalog/useOrderSetup';
import { hasErrorCode } from '@/lib/api/errors';
import { playHaptic } from '@/lib/haptics';
import { showToast } from '@/stores/toastStore';

import { StoreCardSkeletons } from '../StoreCard';
import AddressField from './AddressField';
import NoStoreView from './NoStoreView';
import OrderModePicker from './OrderModePicker';
import PlateField from './PlateField';
import StoreChoice from './StoreChoice';

interface OrderSetupFormProps {
  header: ReactNode;
  initialDraft?: OrderDraft;
  hasMapLink: boolean;
  /** Called once the choices are in the cart. */
  onDone: () => void;
}

/** The choice of mode, store, and plate or address, as a whole screen. */
export default function OrderSetupForm({
  header,
  initialDraft = {},
  hasMapLink,
  onDone,
}: OrderSetupFormProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const setup = useOrderSetup(initialDraft);
  const { mode, address, storesQuery } = setup;
  const [plateError, setPlateError] = useState<string>();
  const plateInputRef = useRef<TextInput>(null);

  function changePlate(plate: string) {
    setPlateError(undefined);
    setup.updateDraft({ plate });
  }

  async function handleConfirm(storeId: string) {
    try {
      await setup.confirmSetup(storeId);
      onDone();
    } catch (error) {
      if (!hasErrorCode(error, 'INVALID_INPUT')) return showToast(getErrorMessage(error), 'error');
      setPlateError(t('catalog.plate.invalid'));
      playHaptic('error');
      plateInputRef.current?.focus();
    }
  }

  if (!isOnline) {
    return (
      <Screen header={header}>
        <OfflineStateView message={t('catalog.setup.offline')} onRetry={storesQuery.refetch} />
      </Screen>
    );
  }
  return (
    <Screen header={header} onRefresh={storesQuery.refetch}>
      <OrderModePicker value={mode} onChange={(newMode) => setup.updateDraft({ mode: newMode })} />
      {mode === 'drive' && (
        <PlateField
          ref={plateInputRef}
          value={setup.plate}
          error={plateError}
          onChange={changePlate}
        />
      )}
      {mode === 'delivery' && address && <AddressField value={address} />}
      <QueryView
        query={storesQuery}
        skeleton={<StoreCardSkeletons count={3} />}
        isEmpty={() => setup.stores.length === 0}
        empty={<NoStoreView setup={setup} />}
      >
        {() => <StoreChoice setup={setup} hasMapLink={hasMapLink} onConfirm={handleConfirm} />}
      </QueryView>
    </Screen>
  );
}
