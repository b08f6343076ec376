import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/shared';
import { useDevicePosition } from '@/hooks/catalog/useDevicePosition';
import type { Coordinates } from '@/lib/device/types';
import { showToast } from '@/stores/toastStore';

export default function LocateButton({ onLocate }: { onLocate: (position: Coordinates) => void }) {
  const { t } = useTranslation();
  const { requestPosition } = useDevicePosition();

  async function handlePress() {
    const result = await requestPosition();
    if (result.status === 'granted') onLocate(result.value);
    else showToast(t(`catalog.location.${result.status}`), 'info');
  }

  return (
    <IconButton
      icon="crosshair"
      color="primary"
      size={44}
      label={t('catalog.location.current')}
      onPress={handlePress}
    />
  );
}
