import { fireEvent, screen } from '@testing-library/react-native';

import { buildMenuItem, buildStoreState, DRINK_OPTIONS } from './fixtures/catalog';
import {
  APP_BARCODE,
  buildCardScan,
  buildPaymentReceipt,
  buildSaleQuote,
  buildTopupReceipt,
} from './fixtures/counter';
import { buildStaffUser } from './fixtures/users';
import { enterText, pressControl } from './interactions';
import { advanceTime, renderApp, type RenderAppOptions } from './renderApp';

export function renderCounter({ responses, ...options }: RenderAppOptions = {}) {
  return renderApp({
    user: buildStaffUser(),
    routes: [{ name: 'StaffTabs', params: { screen: 'Counter' } }],
    responses: {
      'GET /stores/{store_id}': buildStoreState(),
      'GET /menu': { items: [buildMenuItem({ options: DRINK_OPTIONS })] },
      'POST /staff/scans': buildCardScan(),
      'POST /staff/payments/quote': buildSaleQuote(),
      'POST /staff/payments': buildPaymentReceipt(),
      'POST /staff/topups': buildTopupReceipt(),
      ...responses,
    },
    ...options,
  });
}

export async function scanBarcode(barcode = APP_BARCODE) {
  fireEvent(await screen.findByTestId('scanner'), 'scan', barcode);
  await advanceTime(500);
}

export async function typeBarcode(text: string) {
  fireEvent(await screen.findByLabelText('바코드 번호'), 'submitEditing', {
    nativeEvent: { text },
  });
  await advanceTime(500);
}

export async function enterAmount(text: string) {
  await pressControl('금액 입력');
  await enterText('받을 금액', text);
}
