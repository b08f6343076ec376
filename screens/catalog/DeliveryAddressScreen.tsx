import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AddressPinPicker from '@/components/catalog/setup/AddressPinPicker';
import { Screen, ScreenHeader, showSubmitError, useAppForm } from '@/components/shared';
import { useCartStore } from '@/hooks/catalog/useCartStore';
import { useDevicePosition } from '@/hooks/catalog/useDevicePosition';
import { useSaveAddress } from '@/hooks/catalog/useOrderPreferences';
import { REQUEST_LIMITS } from '@/lib/api/requestLimits';
import type { Coordinates } from '@/lib/device/types';
import { countCharacters } from '@/lib/format';
import type { RootScreenProps } from '@/types/navigation';

const MAX_ADDRESS_LENGTH = REQUEST_LIMITS.SavedAddressRequest.address.max;

export default function DeliveryAddressScreen({ navigation }: RootScreenProps<'DeliveryAddress'>) {
  const { t } = useTranslation();
  const { position } = useDevicePosition({ shouldPrompt: true });
  const changeAddress = useCartStore((state) => state.changeAddress);
  const saveAddress = useSaveAddress();
  const [placedPoint, setPlacedPoint] = useState<Coordinates | null>(null);
  const [isPinErrorShown, setIsPinErrorShown] = useState(false);
  const point = placedPoint ?? position;

  const form = useAppForm({
    defaultValues: { address: '' },
    onSubmit: async ({ value, formApi }) => {
      if (!point) return setIsPinErrorShown(true);
      try {
        const { address, lat, lng } = await saveAddress.mutateAsync({ ...value, ...point });
        changeAddress({ address, lat, lng });
        navigation.goBack();
      } catch (error) {
        showSubmitError(formApi, error);
      }
    },
  });

  function validateAddress({ value }: { value: string }) {
    if (value.trim() === '') return t('catalog.address.required');
    return countCharacters(value) > MAX_ADDRESS_LENGTH
      ? t('catalog.address.tooLong', { max: MAX_ADDRESS_LENGTH })
      : undefined;
  }

  return (
    <form.AppForm>
      <Screen
        header={<ScreenHeader title={t('catalog.address.title')} />}
        footer={<form.SubmitButton label={t('catalog.address.submit')} />}
      >
        <form.AppField name="address" validators={{ onSubmit: validateAddress }}>
          {(field) => (
            <field.TextField
              label={t('catalog.address.label')}
              placeholder={t('catalog.address.placeholder')}
              icon="home"
              autoComplete="street-address"
              enterKeyHint="done"
            />
          )}
        </form.AppField>
        <AddressPinPicker
          point={point}
          error={isPinErrorShown && !point ? t('catalog.address.pinRequired') : undefined}
          onChange={setPlacedPoint}
        />
      </Screen>
      <form.LeaveGuard />
    </form.AppForm>
  );
}
