type OrderMode = 'pickup' | 'drive' | 'delivery';

export type CatalogRoutes = {
  /** `mode` is how "Order here" orders; the default is pickup. */
  Stores: { view?: 'list' | 'map'; mode?: OrderMode } | undefined;
  StoreDetail: { storeId: string };
  /** The Order tab's choices on a stack screen. It leads to the menu, or back if `isChange`. */
  OrderSetup: { isChange?: boolean; mode?: OrderMode; storeId?: string } | undefined;
  DeliveryAddress: undefined;
  Menu: undefined;
  /** With `lineId`, edits that line of the cart. */
  ItemOptions: { menuItemId: string; lineId?: string };
};
