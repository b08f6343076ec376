export type OrdersRoutes = {
  Checkout: undefined;
  OrderStatus: { orderId: string };
  OrderHistory: undefined;
};
