import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, BottomSheet, Button, Icon, RowGroup, ScalePressable } from '@/components/shared';
import { useCartStore } from '@/hooks/catalog/useCartStore';
import { useDeleteAddress, useOrderPreferences } from '@/hooks/catalog/useOrderPreferences';
import type { DeliveryAddress } from '@/lib/catalog/types';

import SavedEntryRow from './SavedEntryRow';

/** Shows the delivery address, and opens the saved ones or the form for a new one. */
export default function AddressField({ value }: { value: DeliveryAddress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const savedAddresses = useOrderPreferences().data?.addresses ?? [];
  const changeAddress = useCartStore((state) => state.changeAddress);
  const deleteAddress = useDeleteAddress();

  function openAddressForm() {
    setIsSheetOpen(false);
    navigation.navigate('DeliveryAddress');
  }

  function selectAddress(address: DeliveryAddress) {
    changeAddress(address);
    setIsSheetOpen(false);
  }

  async function removeAddress(id: string, address: string) {
    await deleteAddress.mutateAsync(id);
    if (address === value.address) changeAddress(null);
  }

  return (
    <>
      <ScalePressable
        aria-label={t('catalog.address.change', { address: value.address })}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-14 flex-row items-center gap-2.5 rounded-field border border-border-strong bg-surface px-4 py-2"
      >
        <Icon name="map-pin" size={18} color="textMuted" />
        <AppText numberOfLines={2} className="flex-1">
          {value.address}
        </AppText>
        <Icon name="chevron-down" size={20} color="textMuted" />
      </ScalePressable>
      <BottomSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('catalog.address.saved')}
        footer={
          <Button
            label={t('catalog.address.add')}
            icon="plus"
            variant="soft"
            onPress={openAddressForm}
          />
        }
      >
        <RowGroup isPlain>
          {savedAddresses.map(({ id, ...address }) => (
            <SavedEntryRow
              key={id}
              title={address.address}
              icon="map-pin"
              isSelected={address.address === value.address}
              onSelect={() => selectAddress(address)}
              onDelete={() => removeAddress(id, address.address)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
