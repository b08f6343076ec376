export type CounterRoutes = {
  StoreReceipts: undefined;
};
