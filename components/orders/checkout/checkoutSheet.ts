/** The overlays of checkout, of which one is open at a time. */
export type CheckoutSheet = 'card' | 'paymentMethod' | 'cardAmount' | 'topup' | 'farStore';
