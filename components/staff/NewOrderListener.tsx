import { useEffect } from 'react';

import { useDeviceServices } from '@/hooks/app/useDeviceServices';
import { useStaffStoreId } from '@/hooks/app/useStaffStoreId';
import { useBoardAlerts } from '@/hooks/staff/useBoardAlerts';

function StoreListener() {
  const { keepAwake } = useDeviceServices();
  useBoardAlerts();
  // A sleeping phone would miss the alerts.
  useEffect(() => {
    void keepAwake.activate();
    return () => void keepAwake.deactivate();
  }, [keepAwake]);
  return null;
}

/** Alerts staff to new orders and arrivals on every tab of the console. */
export default function NewOrderListener() {
  const storeId = useStaffStoreId();
  return storeId ? <StoreListener key={storeId} /> : null;
}
