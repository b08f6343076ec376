import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import { Button, OfflineStateView, QueryView, Screen } from '@/components/shared';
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
import StoreConfirmation from './StoreConfirmation';
import StorePickerSheet from './StorePickerSheet';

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
  const { mode, address, storesQuery, selectedStore } = setup;
  const [plateError, setPlateError] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);
  const plateInputRef = useRef<TextInput>(null);

  function changePlate(plate: string) {
    setPlateError(undefined);
    setup.updateDraft({ plate });
  }

  async function handleConfirm(storeId: string) {
    try {
      await setup.confirmSetup(storeId);
      Keyboard.dismiss();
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
  const footer = selectedStore ? (
    <StoreConfirmation store={selectedStore} onConfirm={() => handleConfirm(selectedStore.id)} />
  ) : (
    setup.stores.length > 0 && (
      <Button label={t('catalog.setup.find')} icon="search" onPress={openPicker} />
    )
  );
  return (
    <Screen header={header} footer={footer} onRefresh={storesQuery.refetch}>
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
        {() => <StoreChoice setup={setup} hasMapLink={hasMapLink} onFindStore={openPicker} />}
      </QueryView>
      <StorePickerSheet
        setup={setup}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}
