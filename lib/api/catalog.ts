import type { HttpClient } from './httpClient';
import type { RequestBody } from './types';

export function createCatalogApi(http: HttpClient) {
  return {
    listStores: () => http.request('GET /stores', {}),
    getStoreState: (storeId: string) =>
      http.request('GET /stores/{store_id}', { path: { store_id: storeId } }),
    // Sold-out items come with the store's state, so that a toggle anywhere keeps the menu's ETag.
    getMenu: () => http.request('GET /menu', { query: { includeSoldOut: false } }),
    getOrderPreferences: () => http.request('GET /order-preferences'),
    savePlate: (plate: string) => http.request('POST /saved-plates', { body: { plate } }),
    deletePlate: (plateId: string) =>
      http.request('DELETE /saved-plates/{plate_id}', { path: { plate_id: plateId } }),
    saveAddress: (body: RequestBody<'POST /saved-addresses'>) =>
      http.request('POST /saved-addresses', { body }),
    deleteAddress: (addressId: string) =>
      http.request('DELETE /saved-addresses/{address_id}', { path: { address_id: addressId } }),
  };
}
