import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Vibration } from 'react-native';

import { findBoardAlerts } from '@/lib/staff/board';
import { showToast } from '@/stores/toastStore';

import { useBoardOrders } from './useBoardOrders';

/** Longer than a haptic, so that a phone lying on the counter is heard. */
const ALERT_VIBRATION_PATTERN = [0, 400, 200, 400];

function raiseAlert(message: string): void {
  showToast(message, 'info');
  Vibration.vibrate(ALERT_VIBRATION_PATTERN);
}

/** Compares loads of the board, so that an order found by a poll alerts as a pushed one does. */
export function useBoardAlerts(): void {
  const { t } = useTranslation();
  const { data: orders } = useBoardOrders();
  const previousOrders = useRef(orders);

  useEffect(() => {
    const previous = previousOrders.current;
    previousOrders.current = orders;
    if (!previous || !orders) return;
    const { newOrders, arrivals } = findBoardAlerts(previous, orders);
    const messages = [
      newOrders.length > 0 &&
        t('staff.alert.newOrders', {
          count: newOrders.length,
          pickupNumbers: newOrders.map(({ pickupNo }) => pickupNo).join(', '),
        }),
      ...arrivals.map(({ pickupNo, plate }) => t('staff.alert.arrival', { pickupNo, plate })),
    ].filter(Boolean);
    if (messages.length > 0) raiseAlert(messages.join('\n'));
  }, [orders, t]);
}
